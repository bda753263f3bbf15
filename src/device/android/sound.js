import { PREVIEW_LENGTH } from "~/rules/alarms";

import { SoundControl } from "../../../modules/phone-control";

export default {
  hasDndAccess: () => SoundControl.hasDndAccess(),
  getState: () => SoundControl.getState(),
  setRinger: (mode, step) => SoundControl.setRinger(mode, step),
  setMedia: (step) => SoundControl.setMedia(step),
  setDnd: (on, allowStarred, allowRepeatCallers) =>
    on
      ? SoundControl.switchDndOn(allowStarred, allowRepeatCallers)
      : SoundControl.switchDndOff(),
  removeDndRules: () => SoundControl.removeDndRules(),
  playAlarm: (sound, { volume, length }) =>
    SoundControl.playAlarm(sound, volume, length),
  previewAlarm: (sound) => SoundControl.previewAlarm(sound, PREVIEW_LENGTH),
  stopAlarm: () => SoundControl.stopAlarm(),
};
