// The app reads, remembers and writes five settings, one at a time: the two of
// the ringer, and a media volume for each kind of output.
export const RINGER_SETTINGS = ["ringerMode", "ringerStep"];
export const MEDIA_SETTINGS = ["speaker", "wired", "bluetooth"];

// A setting's level in the phone's sound state, or null while it is hidden.
export function levelOf(setting, phone) {
  if (MEDIA_SETTINGS.includes(setting)) {
    return phone.output === setting ? phone.mediaStep : null;
  }
  // Any Do Not Disturb makes the ringer read as silent, whatever it really is.
  if (phone.dndOn) return null;
  if (setting === "ringerMode") return phone.ringerMode;
  return phone.ringerMode === "normal" ? phone.ringerStep : null;
}

function toStep(percent, maxStep) {
  const nearest = Math.round((percent * maxStep) / 100);
  return percent > 0 ? Math.max(1, nearest) : 0;
}

function usersOwnLevel({ snapshot, owed }, setting) {
  return snapshot?.levels[setting] ?? owed[setting] ?? null;
}

export function targetRingerMode(sound) {
  if (sound.progress.dndOn === "failed") return "vibrate";
  return sound.profile?.ringerMode ?? usersOwnLevel(sound, "ringerMode");
}

// Asking Android for silent would switch on the user's own Do Not Disturb. So
// their mute is kept where it can be, and comes back as vibrate where it cannot.
function wantedRingerMode(sound, phone) {
  const mode = targetRingerMode(sound);
  const keepsMute = mode === "silent" || sound.profile?.isQuiet;
  if (phone.ringerMode === "silent" && keepsMute) return null;
  return mode === "silent" ? "vibrate" : mode;
}

function wantedRingerStep(sound, phone) {
  const percent = sound.profile?.ringerVol ?? null;
  if (percent === null) return usersOwnLevel(sound, "ringerStep");
  // Step 0 would select vibrate.
  return Math.max(1, toStep(percent, phone.ringerMax));
}

function wantedMediaStep(sound, phone) {
  const percent = sound.profile?.mediaVol ?? null;
  const step =
    percent === null
      ? usersOwnLevel(sound, phone.output)
      : toStep(percent, phone.mediaMax);
  // Only a restore may turn headphones up, and only to where they were.
  const raisesHeadphones = phone.output !== "speaker" && step > phone.mediaStep;
  return raisesHeadphones ? (sound.owed[phone.output] ?? null) : step;
}

// The level that a setting should have, or null to leave it as it is.
export function wantedLevel(sound, setting, phone) {
  if (setting === "ringerMode") return wantedRingerMode(sound, phone);
  if (setting === "ringerStep") return wantedRingerStep(sound, phone);
  return wantedMediaStep(sound, phone);
}
