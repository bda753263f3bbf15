import { createStore } from "zustand";

export default function createWifiStore({ monitor }) {
  return createStore((set) => ({
    wifi: { status: "none" },
    read: async () => ({ wifi: await monitor.readWifi() }),
    async readAfresh() {
      const wifi = await monitor.readWifi();
      set({ wifi });
      return wifi;
    },
  }));
}
