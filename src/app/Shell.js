import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import ErrorBoundary from "react-native-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { useStore } from "zustand";

import Failure from "~/scenes/Failure";
import { StoresContext } from "~/stores";
import createStores from "~/stores/createStores";
import { THEMES } from "~/theme";
import { FONT_FILES } from "~/theme/fonts";

import useLoadedStores from "./useLoadedStores";

// What both React roots need: stores, words, theme and an error boundary.
export default function Shell({ device, monitor, onReady, children }) {
  const [stores] = useState(() => createStores(device, monitor));
  const data = useLoadedStores(stores, monitor);
  // If the fonts fail, the system's will do: an alarm must still show.
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isReady = data.isSettled && (hasFonts || fontError !== null);

  const choice = useStore(stores.settings, (settings) => settings.theme);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const theme = THEMES[choice === "system" ? systemScheme : choice];

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoresContext value={stores}>
          <I18nextProvider i18n={stores.words.i18n}>
            <PaperProvider theme={theme}>
              <ErrorBoundary FallbackComponent={Failure}>
                {data.error ? (
                  <Failure
                    kind="data"
                    error={data.error}
                    resetError={data.retry}
                  />
                ) : (
                  children
                )}
              </ErrorBoundary>
            </PaperProvider>
          </I18nextProvider>
        </StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
