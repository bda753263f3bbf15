import { wantedLevel } from "./levels";

const phone = {
  ringerMode: "normal",
  ringerMax: 7,
  mediaMax: 25,
  mediaStep: 9,
  output: "speaker",
};
const soundWith = (profile) => ({
  profile,
  snapshot: null,
  owed: {},
  progress: {},
});

test.each([
  [80, 6],
  [5, 1],
  [0, 1],
])("a normal ringer at %d%% is step %d of 7", (ringerVol, step) => {
  expect(wantedLevel(soundWith({ ringerVol }), "ringerStep", phone)).toBe(step);
});

test.each([
  [60, 15],
  [1, 1],
  [0, 0],
])("media at %d%% is step %d of 25", (mediaVol, step) => {
  expect(wantedLevel(soundWith({ mediaVol }), "speaker", phone)).toBe(step);
});
