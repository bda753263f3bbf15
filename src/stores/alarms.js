import { createStore } from "zustand";

import { isAtStop } from "~/rules/arrival";
import { freshFix } from "~/rules/fixes";

export default function createAlarmsStore({ device, attempt, say, send }) {
  const arm = (alarm, fix) =>
    send("armAlarm", alarm.id, fix ? { fixes: [fix] } : { promptsFix: true });

  // An alarm must arm even if the phone cannot say where it is.
  const locate = () =>
    device.location.current().catch((error) => {
      say("failed.locate", { error: error.message });
      return null;
    });

  return createStore((set, get) => ({
    alarms: [],
    latestFix: null,
    isFixFresh: false,
    // An arming that waits for the user to accept its warnings.
    unconfirmed: null,
    read: (world) => ({
      alarms: world.alarms,
      latestFix: world.latestFix,
      isFixFresh: freshFix(world, device.clock.now()) !== null,
    }),
    save: (alarm) => send("saveAlarm", alarm),
    remove: (id) => send("deleteAlarm", id),
    disarm: (id) => send("disarmAlarm", id),
    snooze: (id) => send("snoozeAlarm", id),
    preview: (sound) =>
      attempt("failed.play", () => device.sound.previewAlarm(sound)),

    askToArm: (alarm) =>
      attempt("failed.save", async () => {
        const [fix, { alarmsBlocked }] = await Promise.all([
          locate(),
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
