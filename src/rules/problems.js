import { blindCause } from "./access";
import { usesDnd } from "./sound/profile";

// Each of these is pointless until the one before it is mended, so one is named.
function locationProblems(access) {
  const lacking = ["playServices", "backgroundLocation"].find(
    (name) => !access[name],
  );
  const problem = blindCause(access) ?? lacking;
  return problem ? [problem] : [];
}

export function ringingProblems(access) {
  const needs = ["notifications", "exactAlarms"];
  if (access.notifications) needs.push("fullScreen");
  return needs.filter((name) => !access[name]);
}

// What is refused or switched off, of the things that these zones rely on.
export function zoneAccessProblems(zones, access) {
  const enabled = zones.filter((zone) => zone.enabled);
  const needsDnd = enabled.some(
    (zone) => zone.kind === "sound" && usesDnd(zone),
  );
  const rings = enabled.some((zone) => zone.kind === "saveme");
  return [
    ...locationProblems(access),
    ...(needsDnd && !access.dnd ? ["dnd"] : []),
    ...ringingProblems(access).filter(
      (name) => rings || name === "notifications",
    ),
  ];
}

export function alarmAccessProblems(access) {
  return [...locationProblems(access), ...ringingProblems(access)];
}
