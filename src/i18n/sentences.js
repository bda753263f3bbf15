import { WEEKDAYS } from "~/rules/hours";

const MOST_NAMES = 3;

// The field of an event that picks among its wordings.
const VARIANT_FIELDS = {
  entered: "source",
  left: "cause",
  applied: "shortfall",
  reminded: "ringerMode",
  paused: "length",
  alarm: "reason",
};

function eventValues(event, t) {
  switch (event.type) {
    case "released":
    case "alarmsBlind":
      return { why: t(`log.blind.${event.cause}`) };
    case "soundFailed":
      return { task: t(`tasks.${event.task}`) };
    case "fault":
      return { task: t(`tasks.${event.part}`) };
    case "gap":
      return { hours: event.hours };
    default:
      return { intervalS: event.intervalS };
  }
}

export function describeEvent(event, { t }) {
  const sentence = t(`log.events.${event.type}`, {
    context: event[VARIANT_FIELDS[event.type]],
    name: event.name,
    ...eventValues(event, t),
  });
  return event.blocked ? t("log.blocked", { sentence }) : sentence;
}

export function describeAlert({ kind, name, callerLabel, reason }, { t }) {
  if (kind === "call") {
    return {
      title: name,
      body: [t("call.incoming"), callerLabel].filter(Boolean).join(" · "),
    };
  }
  return {
    title: name ?? t("ringing.trialName"),
    body: t(`ringing.reasons.${reason}`),
  };
}

function headlineOf({ inForce, pause, isRestoring }, { t, time }) {
  if (pause) {
    return pause.until
      ? t("now.pausedUntil", { time: time(pause.until) })
      : t("now.paused");
  }
  if (!inForce) return t(isRestoring ? "now.restoring" : "now.noZone");
  return t("now.inForce", {
    name: inForce.zone.name,
    ringer: t(`now.ringer.${inForce.ringer}`),
    time: time(inForce.since),
    source: t(`now.source.${inForce.source}`),
  });
}

function listSome(names, t) {
  const shown = names.slice(0, MOST_NAMES).join(", ");
  const more = names.length - MOST_NAMES;
  return more > 0 ? t("common.andMore", { names: shown, more }) : shown;
}

export function describeSituation(situation, words) {
  const { outranked, armedLabels } = situation;
  const details = [
    outranked.length > 0 &&
      words.t("now.outranked", {
        names: listSome(
          outranked.map((zone) => zone.name),
          words.t,
        ),
      }),
    armedLabels.length > 0 &&
      words.t("now.armed", { names: listSome(armedLabels, words.t) }),
  ];
  return {
    headline: headlineOf(situation, words),
    details: details.filter(Boolean),
  };
}

export function describeProfile(
  { ringerMode, ringerVol, mediaVol, dnd },
  { t },
) {
  return [
    t(`profile.${ringerMode}`, { percent: ringerVol }),
    mediaVol !== null &&
      t(mediaVol === 0 ? "profile.mediaOff" : "profile.media", {
        percent: mediaVol,
      }),
    dnd && t("profile.dnd"),
  ]
    .filter(Boolean)
    .join(" · ");
}

function describeDays(days, t) {
  if (days.length === WEEKDAYS.length) return t("days.every");
  const sorted = WEEKDAYS.filter((day) => days.includes(day));
  const names = sorted.map((day) => t(`days.short.${day}`));
  const isRun =
    sorted.length > 2 && sorted.at(-1) - sorted[0] === sorted.length - 1;
  return isRun ? `${names[0]}–${names.at(-1)}` : names.join(", ");
}

export function describeHours({ days, start, end }, { t, timeOfDay }) {
  return `${describeDays(days, t)} ${timeOfDay(start)}–${timeOfDay(end)}`;
}
