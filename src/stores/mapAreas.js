import uuid from "react-native-uuid";
import { createStore } from "zustand";

import mapAreasRepo from "~/db/mapAreasRepo";

export default function createMapAreasStore({ device, monitor, attempt }) {
  async function discard(id) {
    await device.offlineMaps.remove(id);
    await monitor.write((db) => mapAreasRepo.remove(db, id));
  }

  async function download(bounds, onProgress) {
    const area = { id: uuid.v4(), bounds };
    // Recorded first, so that "Erase all data" finds a half-finished pack too.
    await monitor.write((db) => mapAreasRepo.save(db, area));
    try {
      await device.offlineMaps.download(area, onProgress);
    } catch (error) {
      await discard(area.id);
      throw error;
    }
  }

  return createStore((set, get) => ({
    areas: [],
    // What the map provider holds. Asked for only here, to keep it unloaded elsewhere.
    packs: null,
    progress: null,
    read: async () => ({ areas: await monitor.read(mapAreasRepo.list) }),
    listPacks: () =>
      attempt("failed.read", async () =>
        set({ packs: await device.offlineMaps.list() }),
      ),
    async keep(bounds) {
      set({ progress: 0 });
      await attempt("failed.download", () =>
        download(bounds, (progress) => set({ progress })),
      );
      await get().listPacks();
      set({ progress: null });
    },
    remove: (id) => attempt("failed.save", () => discard(id)),
  }));
}
