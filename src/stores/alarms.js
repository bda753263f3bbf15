import { createStore } from "zustand";

import { isAtStop } from "~/rules/arrival";

export default function createAlarmsStore({ device, attempt, send }) {
  const arm = (alarm, fix) =>
    send("armAlarm", alarm.id, fix ? { fixes: [fix] } : { promptsFix: true });

  return createStore((set, get) => ({
    alarms: [],
    latestFix: null,
    // An arming that waits for the user to accept its warnings.
    unconfirmed: null,
    read: ({ alarms, latestFix }) => ({ alarms, latestFix }),
    save: (alarm) => send("saveAlarm", alarm),
    remove: (id) => send("deleteAlarm", id),
    disarm: (id) => send("disarmAlarm", id),
    snooze: (id) => send("snoozeAlarm", id),
    preview: (sound) =>
      attempt("failed.play", () => device.sound.previewAlarm(sound)),

    askToArm: (alarm) =>
      attempt("failed.save", async () => {
        const [fix, { alarmsBlocked }] = await Promise.all([
          device.location.current(),
          device.system.read(),
        ]);
        const warnings = [
          isAtStop(alarm, fix) && "inside",
          alarmsBlocked && "blocked",
        ].filter(Boolean);
        if (warnings.length > 0) set({ unconfirmed: { alarm, fix, warnings } });
        else await arm(alarm, fix);
      }),
    cancelArming: () => set({ unconfirmed: null }),
    confirmArming() {
      const { alarm, fix } = get().unconfirmed;
      set({ unconfirmed: null });
      return arm(alarm, fix);
    },
  }));
}
