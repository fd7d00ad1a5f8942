import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useLayoutEffect } from "react";
import { UnistylesRuntime } from "react-native-unistyles";
import { useStore } from "zustand";
import { CrashScreen } from "@/recovery/crash-screen";
import { UnreadableSettingsScreen } from "@/recovery/unreadable-settings-screen";
import { useServices, useSystemState } from "@/services/services-context";
import { useSetting, useSettingsStore } from "@/settings/settings-context";
import { THEMES, type ThemeName } from "@/styles/themes";

function useThemeName(): ThemeName {
  const theme = useSetting("theme");
  const systemColorScheme = useSystemState((system) => system.colorScheme);
  return theme === "system" ? systemColorScheme : theme;
}

/** Renders nothing, under the splash screen, until the saved language and theme are known. */
export function RootLayout() {
  const { display } = useServices();
  const loadState = useStore(useSettingsStore().status, (status) => status.loadState);
  const isReduceMotionEnabled = useSystemState((system) => system.isReduceMotionEnabled);
  const themeName = useThemeName();
  const { colors, colorScheme } = THEMES[themeName];

  useLayoutEffect(() => {
    UnistylesRuntime.setTheme(themeName);
    UnistylesRuntime.setRootViewBackgroundColor(THEMES[themeName].colors.page);
  }, [themeName]);

  useLayoutEffect(() => {
    if (loadState !== "loading") display.hideSplashScreen();
  }, [display, loadState]);

  return (
    <>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      {loadState === "unreadable" && <UnreadableSettingsScreen />}
      {loadState === "ready" && (
        <Stack
          unstable_screenErrorBoundary={CrashScreen}
          screenOptions={{
            headerShown: false,
            animation: isReduceMotionEnabled ? "none" : "default",
            contentStyle: { backgroundColor: colors.page },
          }}
        />
      )}
    </>
  );
}
