import { getCalendars, getLocales } from "expo-localization";

export default {
  languageTag: () => getLocales()[0].languageTag,
  region: () => getLocales()[0].regionCode,
  uses24HourClock: () => getCalendars()[0].uses24hourClock,
};
