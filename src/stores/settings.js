import { createStore } from "zustand";

import settingsRepo from "~/db/settingsRepo";
import { DEFAULT_SETTINGS } from "~/rules/settings";

export default function createSettingsStore({ device, monitor, attempt, say }) {
  return createStore(() => ({
    ...DEFAULT_SETTINGS,
    read: () => settingsRepo.load(device.flags),
    change: (changes) =>
      attempt("failed.save", async () => {
        await monitor.write(() => settingsRepo.change(device.flags, changes));
        await monitor.wake();
      }),
    eraseAll: () =>
      attempt("failed.erase", async () => {
        const { starsLeft } = await monitor.eraseAll();
        say(starsLeft > 0 ? "settings.erasedButStars" : "settings.erased");
      }),
  }));
}
