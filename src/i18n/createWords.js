import { createInstance } from "i18next";
import { DateTime, Duration } from "luxon";

import { HOUR, SECOND } from "~/rules/time";

import en from "./en.json";

const LANGUAGE = "en";

// The app's words, with times and distances in the phone's own style.
export default function createWords({ locale, clock }) {
  const i18n = createInstance();
  i18n.init({
    lng: LANGUAGE,
    resources: { en: { translation: en } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  const { t } = i18n;

  const local = (time) =>
    DateTime.fromMillis(time, { zone: clock.timeZone(), locale: LANGUAGE });
  const onClock = (dateTime) =>
    dateTime.toFormat(locale.uses24HourClock() ? "HH:mm" : "h:mm a");

  return {
    i18n,
    t,
    time: (time) => onClock(local(time)),
    timeOfDay: (minutes) =>
      onClock(
        DateTime.utc({ locale: LANGUAGE }).startOf("day").plus({ minutes }),
      ),
    startOfDay: (time) => local(time).startOf("day").toMillis(),
    day(time) {
      const today = local(clock.now());
      if (local(time).hasSame(today, "day")) return t("days.today");
      if (local(time).hasSame(today.minus({ days: 1 }), "day")) {
        return t("days.yesterday");
      }
      return local(time).toFormat(t("days.format"));
    },
    stopwatch(length) {
      const rounded = Math.max(0, Math.round(length / SECOND)) * SECOND;
      return Duration.fromMillis(rounded).toFormat(
        rounded < HOUR ? "mm:ss" : "h:mm:ss",
      );
    },
    place: ({ lat, lng }) => `${lat.toFixed(4)},\u00a0${lng.toFixed(4)}`,
    distance(metres) {
      const tens = Math.round(metres / 10) * 10;
      if (tens < 1000) return t("units.metres", { metres: tens });
      const km = (metres / 1000).toLocaleString(locale.languageTag(), {
        maximumFractionDigits: 1,
      });
      return t("units.kilometres", { km });
    },
  };
}
