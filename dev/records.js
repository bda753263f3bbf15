import uuid from "react-native-uuid";
import { ALARM_DEFAULTS } from "~/rules/alarms";
import { compileCheck } from "~/rules/input/checks";
import { PRESETS, ZONE_DEFAULTS } from "~/rules/zones";

const checkZone = compileCheck("zone");
const checkAlarm = compileCheck("alarm");

function complete(check, inputs, listName) {
  return inputs.reduce((records, input, index) => {
    const { values, problems } = check(input, records);
    if (problems.length > 0) {
      throw new Error(
        `${listName}/${index}/${problems[0].field} ${problems[0].message}`,
      );
    }
    return [...records, { ...values, id: input.id ?? uuid.v4() }];
  }, []);
}

// As in the editor: a preset fills in the sound, and a change to it makes it custom.
function withZoneDefaults(input) {
  const preset = PRESETS[input.preset ?? ZONE_DEFAULTS.preset];
  const zone = { ...ZONE_DEFAULTS, ...preset, ...input };
  const keepsPreset =
    preset &&
    Object.keys(preset).every((field) => zone[field] === preset[field]);
  return keepsPreset ? zone : { ...zone, preset: "custom" };
}

// Saves partly written records as the editors would, and arms the alarms.
export default async function saveRecords(
  monitor,
  phone,
  { zones = [], alarms = [], vips = [] },
) {
  for (const vip of vips) await monitor.addVip(phone.addContact(vip));

  for (const zone of complete(
    checkZone,
    zones.map(withZoneDefaults),
    "zones",
  )) {
    await monitor.command("saveZone", zone);
  }

  const fullAlarms = alarms.map((alarm) => ({ ...ALARM_DEFAULTS, ...alarm }));
  for (const [index, alarm] of complete(
    checkAlarm,
    fullAlarms,
    "alarms",
  ).entries()) {
    await monitor.command("saveAlarm", alarm);
    if (alarms[index].state !== "disarmed") {
      await monitor.command("armAlarm", alarm.id);
    }
  }
}
