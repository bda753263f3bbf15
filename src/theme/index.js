import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { MD3DarkTheme, MD3LightTheme, useTheme } from "react-native-paper";

import { REGULAR, SEMIBOLD, typeScale } from "./fonts";
import looksFor from "./looks";
import { darkPalette, lightPalette } from "./palettes";

function buildTheme(base, palette) {
  const { surface } = palette;
  return {
    ...base,
    roundness: 3,
    fonts: typeScale,
    looks: looksFor(base),
    colors: {
      ...base.colors,
      ...palette,
      onBackground: palette.onSurface,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      backdrop: "rgba(0, 0, 0, 0.5)",
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const THEMES = {
  light: buildTheme(MD3LightTheme, lightPalette),
  dark: buildTheme(MD3DarkTheme, darkPalette),
};

export function toNavigationTheme({ dark, colors }) {
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
    fonts: {
      regular: REGULAR,
      medium: SEMIBOLD,
      bold: SEMIBOLD,
      heavy: SEMIBOLD,
    },
  };
}

export function themedStyles(stylesFor) {
  return function useStyles() {
    const theme = useTheme();
    return useMemo(() => StyleSheet.create(stylesFor(theme)), [theme]);
  };
}
