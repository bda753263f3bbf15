import { createStore } from "zustand";

import { situationOf } from "~/rules/situation";
import { failedTasks } from "~/rules/sound/outcome";

export default function createStatusStore({ monitor, send }) {
  return createStore(() => ({
    situation: null,
    checkedAt: null,
    gap: null,
    failures: [],
    read: (world) => ({
      situation: situationOf(world),
      checkedAt: world.health?.checkedAt ?? null,
      gap: world.health?.gap ?? null,
      failures: [...failedTasks(world.sound), ...monitor.failingParts()],
    }),
    checkNow: () => monitor.wake({ promptsFix: true }),
    pause: (length) => send("pause", length),
    resume: () => send("resume"),
    dismissGap: () => send("dismissGap"),
  }));
}
