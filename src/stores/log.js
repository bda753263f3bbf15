import { createStore } from "zustand";

import logRepo from "~/db/logRepo";

export default function createLogStore({ monitor, attempt }) {
  return createStore(() => ({
    events: [],
    read: async () => ({ events: await monitor.read(logRepo.list) }),
    clear: () => attempt("failed.save", () => monitor.write(logRepo.clear)),
  }));
}
