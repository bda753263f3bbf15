import { MAX_ALARMS, MAX_ZONES } from "~/rules/limits";
import { useAlarms, useMessages, useZones } from "~/stores";

// Returns a function that runs an action if one more zone or alarm would fit,
// and otherwise says why not.
export default function useRoomFor(purpose) {
  const say = useMessages((messages) => messages.say);
  const zoneCount = useZones(({ zones }) => zones.length);
  const alarmCount = useAlarms(({ alarms }) => alarms.length);
  const [count, limit] =
    purpose === "zone" ? [zoneCount, MAX_ZONES] : [alarmCount, MAX_ALARMS];

  return (action) =>
    count < limit ? action() : say(`limits.${purpose}`, { limit });
}
