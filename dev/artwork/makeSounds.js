import fs from "fs";
import path from "path";

import { WaveFile } from "wavefile";

// Android reads the folder above this one as resources, hence the name.
const FOLDER = path.join(__dirname, "../../src/assets/sounds/raw");
const SAMPLES_PER_SECOND = 16000;
const LOUDEST_SAMPLE = 31000;

const sine = (cycles) => Math.sin(2 * Math.PI * cycles);
const sum = (values) => values.reduce((total, value) => total + value, 0);

// Fades the ends of a note over 5 ms, so that it does not click.
const gate = (t, length) =>
  Math.max(0, Math.min(1, t / 0.005, (length - t) / 0.005));

// A struck object: each partial is [ratio to the pitch, loudness, decay rate].
function strike(t, hertz, partials) {
  if (t < 0) return 0;
  const tones = partials.map(
    ([ratio, level, decay]) =>
      level * Math.exp(-decay * t) * sine(hertz * ratio * t),
  );
  return gate(t, Infinity) * sum(tones);
}

const BELL = [
  [1, 1, 3],
  [2, 0.6, 4],
  [2.76, 0.5, 5],
  [5.4, 0.25, 9],
];
const MARIMBA = [
  [1, 1, 7],
  [4, 0.3, 20],
];
const RINGTONE_HERTZ = [
  784, 988, 1175, 988, 1319, 1175, 988, 1175, 784, 988, 1175, 1568,
];

// Each gives the signal at `t` seconds. All are pitched for a phone's small
// speaker, and end where they began so that they loop.
const SOUNDS = {
  siren(t) {
    const cycles = 1100 * t + (400 / (2 * Math.PI)) * sine(t);
    return sine(cycles) + sine(3 * cycles) / 3;
  },
  bell: (t) =>
    gate(t % 0.5, 0.5) * strike(t % 0.5, t % 1 < 0.5 ? 1047 : 831, BELL),
  beep: (t) => (t % 1 < 0.56 ? gate((t % 1) % 0.14, 0.08) * sine(2048 * t) : 0),
  ringtone: (t) =>
    sum(
      RINGTONE_HERTZ.map((hertz, beat) =>
        strike(t - beat * 0.18, hertz, MARIMBA),
      ),
    ),
};
const SECONDS = 4;

for (const [name, signalAt] of Object.entries(SOUNDS)) {
  const signal = Array.from(
    { length: SECONDS * SAMPLES_PER_SECOND },
    (_, index) => signalAt(index / SAMPLES_PER_SECOND),
  );
  const peak = signal.reduce(
    (highest, value) => Math.max(highest, Math.abs(value)),
    0,
  );

  const wave = new WaveFile();
  wave.fromScratch(
    1,
    SAMPLES_PER_SECOND,
    "16",
    signal.map((value) => Math.round((value / peak) * LOUDEST_SAMPLE)),
  );
  fs.writeFileSync(path.join(FOLDER, `${name}.wav`), wave.toBuffer());
}
