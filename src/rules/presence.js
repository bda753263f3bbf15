import { blindCause } from "./access";
import { freshFix, isGood } from "./fixes";
import { contains, distanceM } from "./geo";
import { MINUTE, SECOND } from "./time";
import { withEvent, without } from "./world";
import { borrowsSound, zoneEvent } from "./zones";

// A vaguer fix could as well be in the next street.
const ENTRY_FIX_M = 100;
// Keeps a phone that sits on the edge from flapping.
const EXIT_MARGIN_M = 30;
// A fix's accuracy is its 68% circle. This much wider is its 95% circle.
const ERROR_TO_95_PERCENT = 1.6;
// 25 km/h: anyone faster is probably riding past.
const VEHICLE_SPEED_MPS = 25 / 3.6;
// A vehicle that is still inside after this long is not just crossing.
export const PASSING_WAIT = MINUTE;
// Fixes closer together than this share the same error, so confirm nothing.
const CONFIRMATION_GAP = 10 * SECOND;
// Outlasts a router's restart, yet frees a phone that left with no signal.
export const WIFI_GRACE = 10 * MINUTE;

const OUTSIDE = {
  inside: false,
  source: null,
  enteredAt: null,
  // When the zone took effect: later than the entry if it waited for its hours.
  activeSince: null,
  // The first fix inside at vehicle speed.
  passingSince: null,
  // The first fix outside, not yet confirmed.
  leavingSince: null,
  wifiLostAt: null,
  saveMeFireAt: null,
  saveMeFired: false,
};

export function visitOf(world, zone) {
  return world.visits[zone.id] ?? OUTSIDE;
}

export function changeVisit(world, zone, changes) {
  const visit = { ...visitOf(world, zone), ...changes };
  return { ...world, visits: { ...world.visits, [zone.id]: visit } };
}

export function isOnLinkedWifi(zone, wifi) {
  return wifi.status === "named" && zone.ssids.includes(wifi.ssid);
}

export function canShowEntry(fix) {
  return fix.accuracy <= ENTRY_FIX_M;
}

export function isClearOf(circle, fix) {
  const margin = Math.max(EXIT_MARGIN_M, fix.accuracy * ERROR_TO_95_PERCENT);
  return distanceM(circle, fix) > circle.radiusM + margin;
}

function enter(world, zone, source, now) {
  const visit = { ...OUTSIDE, inside: true, source, enteredAt: now };
  return withEvent(
    changeVisit(world, zone, visit),
    zoneEvent("entered", zone, { source }),
  );
}

export function leave(world, zone, cause) {
  if (!(zone.id in world.visits)) return world;
  const next = { ...world, visits: without(world.visits, zone.id) };
  return visitOf(world, zone).inside
    ? withEvent(next, zoneEvent("left", zone, { cause }))
    : next;
}

function holdByWifi(world, zone, now) {
  return visitOf(world, zone).inside
    ? changeVisit(world, zone, {
        source: "wifi",
        wifiLostAt: null,
        leavingSince: null,
      })
    : enter(world, zone, "wifi", now);
}

function watchForEntry(world, zone, { now, access }) {
  const fix = freshFix(world, now);
  if (!fix || !canShowEntry(fix) || blindCause(access)) return world;
  if (!contains(zone, fix)) return leave(world, zone, "moved");

  const passingSince = visitOf(world, zone).passingSince ?? fix.takenAt;
  const isPassing =
    fix.speed > VEHICLE_SPEED_MPS && fix.takenAt - passingSince < PASSING_WAIT;
  return isPassing
    ? changeVisit(world, zone, { passingSince })
    : enter(world, zone, "gps", now);
}

function judgeExit(world, zone, fix) {
  if (!isClearOf(zone, fix)) {
    return changeVisit(world, zone, {
      source: "gps",
      wifiLostAt: null,
      leavingSince: null,
    });
  }
  const leavingSince = visitOf(world, zone).leavingSince ?? fix.takenAt;
  // The gap is negative if the clock was set back between the two fixes.
  return Math.abs(fix.takenAt - leavingSince) >= CONFIRMATION_GAP
    ? leave(world, zone, "moved")
    : changeVisit(world, zone, { leavingSince });
}

function watchAfterWifiLoss(world, zone, fix, now) {
  const wifiLostAt = visitOf(world, zone).wifiLostAt ?? now;
  let next = changeVisit(world, zone, { wifiLostAt });
  if (fix && fix.takenAt >= wifiLostAt) next = judgeExit(next, zone, fix);

  const isUnproven = visitOf(next, zone).wifiLostAt !== null;
  return isUnproven && borrowsSound(zone) && now - wifiLostAt >= WIFI_GRACE
    ? leave(next, zone, "wifiGone")
    : next;
}

function watchForExit(world, zone, { now, access }) {
  const cause = blindCause(access);
  if (cause && borrowsSound(zone)) {
    return withEvent(
      leave(world, zone, "blind"),
      zoneEvent("released", zone, { cause }),
    );
  }
  const latest = freshFix(world, now);
  const fix = latest && isGood(latest) ? latest : null;
  if (visitOf(world, zone).source === "wifi") {
    return watchAfterWifiLoss(world, zone, fix, now);
  }
  return fix ? judgeExit(world, zone, fix) : world;
}

function watchZone(world, zone, facts) {
  if (!zone.enabled) return leave(world, zone, "switchedOff");
  if (isOnLinkedWifi(zone, facts.wifi))
    return holdByWifi(world, zone, facts.now);
  return visitOf(world, zone).inside
    ? watchForExit(world, zone, facts)
    : watchForEntry(world, zone, facts);
}

export function updatePresence(world, facts) {
  return world.zones.reduce(
    (next, zone) => watchZone(next, zone, facts),
    world,
  );
}

export function zonesInside(world) {
  return world.zones.filter((zone) => visitOf(world, zone).inside);
}
