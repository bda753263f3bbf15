import { MD3LightTheme } from "react-native-paper";

export const REGULAR = { fontFamily: "OpenSans-Regular", fontWeight: "normal" };
export const SEMIBOLD = {
  fontFamily: "OpenSans-SemiBold",
  fontWeight: "normal",
};

export const FONT_FILES = {
  [REGULAR.fontFamily]: require("~/assets/fonts/OpenSans-Regular.ttf"),
  [SEMIBOLD.fontFamily]: require("~/assets/fonts/OpenSans-SemiBold.ttf"),
};

// Material's type scale in Open Sans, which is wide enough without extra spacing.
export const typeScale = Object.fromEntries(
  Object.entries(MD3LightTheme.fonts).map(([variant, style]) => [
    variant,
    {
      ...style,
      ...(/^(body|default)/.test(variant) ? REGULAR : SEMIBOLD),
      letterSpacing: 0,
    },
  ]),
);
