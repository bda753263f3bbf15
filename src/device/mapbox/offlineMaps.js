import { STYLE_URL, toLngLat } from "./common";

// Vector tiles at this zoom hold every street, and are drawn larger beyond it.
const MAX_ZOOM = 14;

export default function createOfflineMaps(mapbox) {
  return {
    async download({ id, bounds }, onProgress) {
      const { offlineManager } = await mapbox();
      const pack = {
        name: id,
        styleURL: STYLE_URL,
        bounds: [toLngLat(bounds.northEast), toLngLat(bounds.southWest)],
        minZoom: 0,
        maxZoom: MAX_ZOOM,
      };
      // `createPack` resolves when the download starts. Only progress shows its end.
      await new Promise((resolve, reject) => {
        const report = (_, { percentage }) =>
          percentage >= 100 ? resolve() : onProgress((percentage || 0) / 100);
        offlineManager
          .createPack(pack, report, (_, { message }) =>
            reject(new Error(message)),
          )
          .catch(reject);
      });
    },

    async list() {
      const { offlineManager } = await mapbox();
      const packs = await offlineManager.getPacks();
      return Promise.all(
        packs.map(async (pack) => {
          const { percentage, completedResourceSize } = await pack.status();
          return {
            id: pack.name,
            bytes: completedResourceSize,
            isComplete: percentage >= 100,
          };
        }),
      );
    },

    async remove(id) {
      const { offlineManager } = await mapbox();
      await offlineManager.deletePack(id);
    },
  };
}
