import { createStore } from "zustand";

export default function createAccessStore({ device, monitor, attempt }) {
  // Whatever the user chose there may change what the monitor can do.
  const openThenWake = (open) =>
    attempt("failed.open", async () => {
      await open();
      await monitor.wake({ promptsFix: true });
    });

  return createStore((set) => ({
    access: {},
    read: async () => ({ access: await device.access.read() }),
    // Resolves to the access as it stands after the user has answered.
    async request(name) {
      await openThenWake(() => device.access.request(name));
      const access = await device.access.read();
      set({ access });
      return access;
    },
    openSettings: (name) =>
      openThenWake(() => device.access.openSettings(name)),
    openAutoStart: () => openThenWake(device.maker.openAutoStart),
  }));
}
