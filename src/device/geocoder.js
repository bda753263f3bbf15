import { geocodeAsync } from "expo-location";

// On Android a lookup blocks a thread that all Expo modules share. So one runs
// at a time, and those that a newer search has overtaken never start.
export default function createGeocoder() {
  let running = Promise.resolve();
  let newestQuery = null;

  async function lookUp(query) {
    const places = query === newestQuery ? await geocodeAsync(query) : [];
    // The phone returns positions with no names.
    return places.map(({ latitude, longitude }) => ({
      label: query,
      lat: latitude,
      lng: longitude,
    }));
  }

  return {
    geocode(query) {
      newestQuery = query;
      const result = running.then(() => lookUp(query));
      running = Promise.allSettled([result]);
      return result;
    },
  };
}
