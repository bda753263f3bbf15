import settingsRepo from "~/db/settingsRepo";

import { DND_RULE_DROPPED_AT } from "./reportFailedWake";

// What the rules are told when a reading fails. Neither can end a zone at once.
const UNKNOWN_WIFI = { status: "hidden" };
const UNKNOWN_BATTERY = { percent: null, charging: false };

export function readWifi({ device, faults }) {
  return faults.attempt("wifi", device.wifi.read, UNKNOWN_WIFI);
}

// All that the rules know of the phone at this moment.
export default async function readFacts({ device, faults }) {
  const [settings, access, system, wifi, battery] = await Promise.all([
    settingsRepo.load(device.flags),
    device.access.read(),
    device.system.read(),
    readWifi({ device, faults }),
    faults.attempt("battery", device.battery.read, UNKNOWN_BATTERY),
  ]);
  return {
    now: device.clock.now(),
    timeZone: device.clock.timeZone(),
    inFront: device.app.isInFront(),
    settings,
    access,
    wifi,
    battery,
    dndRuleDroppedAt: Number(
      device.processMemory.get(DND_RULE_DROPPED_AT) ?? 0,
    ),
    audioOutput: system.audioOutput,
    isRingerNormal: system.isRingerNormal,
    inCall: system.inCall,
    alarmsBlocked: system.alarmsBlocked,
    restartedAt: system.restartedAt,
    canControlSound: device.abilities.canControlSound,
    runsOwnService: device.abilities.runsOwnService,
    geofenceLimit: device.abilities.geofenceLimit,
  };
}
