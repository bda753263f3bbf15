import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Vibration } from "react-native";

import { PREVIEW_LENGTH } from "~/rules/alarms";
import { SECOND } from "~/rules/time";

const FILES = {
  siren: require("~/assets/sounds/raw/siren.wav"),
  bell: require("~/assets/sounds/raw/bell.wav"),
  beep: require("~/assets/sounds/raw/beep.wav"),
  ringtone: require("~/assets/sounds/raw/ringtone.wav"),
};

// Rings while the app is in view. Out of view, notifications carry the sound.
export default function createPlayer() {
  let player = null;
  let timer;

  function stop() {
    clearTimeout(timer);
    Vibration.cancel();
    player?.pause();
    player?.release();
    player = null;
  }

  async function loop(sound, length) {
    await setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: "doNotMix",
    });
    stop();
    player = createAudioPlayer(FILES[sound]);
    player.loop = true;
    player.play();
    timer = setTimeout(stop, length);
  }

  return {
    async playAlarm(sound, { length }) {
      await loop(sound, length);
      Vibration.vibrate([0, SECOND], true);
    },
    previewAlarm: (sound) => loop(sound, PREVIEW_LENGTH),
    stopAlarm: stop,
  };
}
