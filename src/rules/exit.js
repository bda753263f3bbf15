import { blindCause } from "./access";
import { freshFix, isGood } from "./fixes";
import { distanceM } from "./geo";
import { MINUTE, SECOND } from "./time";
import {
  changeVisit,
  confirmInside,
  leave,
  startOfRun,
  visitOf,
} from "./visits";
import { withEvent } from "./world";
import { borrowsSound, zoneEvent } from "./zones";

// Keeps a phone that sits on the edge from flapping.
const EXIT_MARGIN_M = 30;
// Fixes closer together than this share the same error, so confirm nothing.
const CONFIRMATION_GAP = 10 * SECOND;
// A vague fix can be out by twice its stated error, but hardly by this many times.
const SURELY_AWAY_ERRORS = 5;
// Longer than a phone clings to one wrongly mapped mast.
const VAGUELY_AWAY = 10 * MINUTE;
// Outlasts a router's restart, yet frees a phone that left with no signal.
export const WIFI_GRACE = 10 * MINUTE;

export function isClearOf(circle, fix) {
  const margin = Math.max(EXIT_MARGIN_M, fix.accuracy);
  return distanceM(circle, fix) > circle.radiusM + margin;
}

function judgeExit(world, zone, fix) {
  if (!isClearOf(zone, fix)) return confirmInside(world, zone, "gps");
  const leavingSince = startOfRun(visitOf(world, zone).leavingSince, fix);
  return fix.takenAt - leavingSince >= CONFIRMATION_GAP
    ? leave(world, zone, "moved")
    : changeVisit(world, zone, { leavingSince });
}

// One vague fix changes nothing, but a phone that gets no better must not stay silent.
function judgeVagueFix(world, zone, fix) {
  if (
    !isClearOf(zone, { ...fix, accuracy: fix.accuracy * SURELY_AWAY_ERRORS })
  ) {
    return changeVisit(world, zone, { vaguelyAwaySince: null });
  }
  const vaguelyAwaySince = visitOf(world, zone).vaguelyAwaySince ?? fix.takenAt;
  return borrowsSound(zone) && fix.takenAt - vaguelyAwaySince >= VAGUELY_AWAY
    ? leave(world, zone, "moved")
    : changeVisit(world, zone, { vaguelyAwaySince });
}

function watchAfterWifiLoss(world, zone, fix, { now, access }) {
  const wifiLostAt = visitOf(world, zone).wifiLostAt ?? now;
  let next = changeVisit(world, zone, { wifiLostAt });
  if (fix && fix.takenAt >= wifiLostAt) next = judgeExit(next, zone, fix);

  const isUnproven = visitOf(next, zone).wifiLostAt !== null;
  // Other zones can wait for a fix, unless this phone will never have one.
  const mustEnd = borrowsSound(zone) || !access.playServices;
  return isUnproven && mustEnd && now - wifiLostAt >= WIFI_GRACE
    ? leave(next, zone, "wifiGone")
    : next;
}

export function watchForExit(world, zone, { now, access }) {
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
    return watchAfterWifiLoss(world, zone, fix, { now, access });
  }
  if (fix) return judgeExit(world, zone, fix);
  return latest ? judgeVagueFix(world, zone, latest) : world;
}
