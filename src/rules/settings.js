import { SAVE_ME_DEFAULTS } from "./zones";

export const DEFAULT_SETTINGS = {
  onboardingDone: false,
  batterySaver: true,
  batteryThreshold: 20,
  repeatCallers: false,
  theme: "system",
  // Who last rang through "Call me now", so that the next call is one tap.
  lastCaller: {
    callerName: SAVE_ME_DEFAULTS.fakeCallerName,
    callerLabel: SAVE_ME_DEFAULTS.fakeCallerLabel,
  },
};
