import logRepo from "~/db/logRepo";
import { fromOffset } from "~/rules/geo";
import { WEEKDAYS } from "~/rules/hours";
import {
  MAX_ALARMS,
  MAX_LOG_EVENTS,
  MAX_NETWORKS_PER_ZONE,
  MAX_ZONES,
} from "~/rules/limits";
import { HOUR } from "~/rules/time";
import { PRESET_NAMES } from "~/rules/zones";

import saveRecords from "./records";

const times = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));

// The heaviest that the app can be: zones that all overlap at `centre`, each
// with hours and five networks, every alarm armed, and a full log.
export default async function fillToLimits(
  { monitor, phone },
  centre,
  zoneCount = MAX_ZONES,
) {
  await monitor.command("forgetEverything");
  await saveRecords(monitor, phone, {
    zones: times(zoneCount, (index) => ({
      name: `Zone ${index + 1}`,
      preset: PRESET_NAMES[index % PRESET_NAMES.length],
      radiusM: 2000,
      hours: { days: WEEKDAYS, start: 6 * 60, end: 23 * 60 },
      ssids: times(
        MAX_NETWORKS_PER_ZONE,
        (network) => `Network ${index}.${network}`,
      ),
      ...fromOffset(centre, {
        east: 8 * index * Math.cos(index),
        north: 8 * index * Math.sin(index),
      }),
    })),
    alarms: times(MAX_ALARMS, (index) => ({
      label: `Stop ${index + 1}`,
      ...fromOffset(centre, { east: index * 1000, north: 30000 }),
    })),
  });
  await monitor.write(async (db) => {
    for (let age = MAX_LOG_EVENTS; age > 0; age -= 1) {
      await logRepo.add(
        db,
        { type: "entered", name: "Zone 1", look: "office" },
        phone.state.now - age * HOUR,
      );
    }
  });
}
