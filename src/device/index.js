import AsyncStorage from "@react-native-async-storage/async-storage";
import { openDatabaseAsync } from "expo-sqlite";

import createAccess from "./access";
import createApp from "./app";
import battery from "./battery";
import createContacts from "./contacts";
import createGeocoder from "./geocoder";
import locale from "./locale";
import createLocation from "./location";
import createMapParts from "./map";
import createNetworkParts from "./network";
import createPlatform from "./platform";

// The real phone. docs/architecture.md lists its parts, and dev/phone simulates each.
export default function createDevice() {
  let wakeMonitor;
  const wake = (input) => wakeMonitor(input);

  const platform = createPlatform(wake);
  const { location, locationTasks } = createLocation(wake, platform);

  return {
    ...platform.parts,
    ...createNetworkParts(wake, platform),
    ...createMapParts(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
    access: createAccess(platform),
    app: createApp(wake),
    battery,
    clock: { now: Date.now, timeZone: platform.timeZone },
    contacts: createContacts(platform),
    database: {
      open: () =>
        openDatabaseAsync("hearabouts.db", { useNewConnection: true }),
    },
    flags: AsyncStorage,
    geocoder: createGeocoder(),
    locale,
    location,
    backgroundTasks: { ...locationTasks, ...platform.backgroundTasks },
    onWake(listener) {
      wakeMonitor = listener;
    },
  };
}
