import { hex as contrast } from "wcag-contrast";

import looksFor from "./looks";
import { darkPalette, lightPalette } from "./palettes";

const TEXT_ON_GROUND = [
  ["onAppBar", "appBar"],
  ["onPrimary", "primary"],
  ["onPrimaryContainer", "primaryContainer"],
  ["onWarningContainer", "warningContainer"],
  ["onSurfaceVariant", "surfaceVariant"],
  ["inversePrimary", "inverseSurface"],
  ["inverseOnSurface", "inverseSurface"],
  ...["primary", "onSurface", "onSurfaceVariant", "error"].flatMap((text) => [
    [text, "surface"],
    [text, "background"],
  ]),
];

describe.each([
  ["light", lightPalette],
  ["dark", darkPalette],
])("in the %s theme", (name, palette) => {
  test.each(TEXT_ON_GROUND)(
    "%s on %s meets WCAG AA for text",
    (text, ground) => {
      expect(contrast(palette[text], palette[ground])).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );

  test.each(Object.entries(looksFor({ dark: name === "dark" })))(
    "the %s icon meets WCAG AA for graphics",
    (_, { color }) => {
      expect(contrast(color, palette.surface)).toBeGreaterThanOrEqual(3);
    },
  );
});
