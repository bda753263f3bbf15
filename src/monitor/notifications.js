import {
  describeAlert,
  describeEvent,
  describeSituation,
} from "~/i18n/sentences";
import { NOTICES, RESTORE_NOTICE, STALLED_NOTICE } from "~/rules/notices";
import { PAUSE_LENGTHS } from "~/rules/pause";
import { situationOf } from "~/rules/situation";

function statusButtons({ pause, hasSoundZones, isRestoring }, t) {
  if (pause) return [{ label: t("pause.resume"), command: "resume" }];
  if (!hasSoundZones) {
    return isRestoring
      ? [{ label: t("now.giveUp"), command: "giveUpRestore" }]
      : [];
  }
  return PAUSE_LENGTHS.map((length) => ({
    label: t(`pause.button.${length}`),
    command: "pause",
    argument: length,
  }));
}

// It can be read on the lock screen, so it never mentions a coming call.
export function statusNotification(world, words) {
  const situation = situationOf(world);
  const { headline, details } = describeSituation(situation, words);
  return {
    title: headline,
    body: details.join(" · "),
    buttons: statusButtons(situation, words.t),
  };
}

function alertButtons({ kind, id }, t) {
  if (kind === "call") {
    return [
      { label: t("call.decline"), command: "endCall" },
      { label: t("call.answer"), command: "answerCall", opensScreen: true },
    ];
  }
  return [
    { label: t("ringing.snooze"), command: "snoozeAlarm", argument: id },
    { label: t("ringing.stop"), command: "disarmAlarm", argument: id },
  ];
}

export function alertNotification(alert, words) {
  return {
    ...describeAlert(alert, words),
    kind: alert.kind,
    sound: alert.sound,
    buttons: alertButtons(alert, words.t),
  };
}

export function eventNotice(event, words) {
  return {
    ...NOTICES[event.type],
    title: words.t(`notices.${event.type}`),
    body: describeEvent(event, words),
  };
}

export function restoreNotice({ t }) {
  return {
    id: RESTORE_NOTICE,
    title: t("notices.restoreTitle"),
    body: t("notices.restoreBody"),
    buttons: [{ label: t("notices.restore"), command: "restoreSound" }],
  };
}

export function stalledNotice(error, { t }) {
  return {
    id: STALLED_NOTICE,
    title: t("notices.stalledTitle"),
    body: t("notices.stalledBody", { error: error.message }),
  };
}
