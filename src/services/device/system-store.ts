import { getLocales } from "expo-localization";
import { AccessibilityInfo, Appearance, AppState, Dimensions } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { SystemState } from "../services";
import { createErrorLogger } from "./error-logger";

/** Each key names both the `SystemState` field and the `AccessibilityInfo` query. */
const ACCESSIBILITY_SETTINGS = [
  { key: "isScreenReaderEnabled", eventName: "screenReaderChanged" },
  { key: "isBoldTextEnabled", eventName: "boldTextChanged" },
  { key: "isReduceMotionEnabled", eventName: "reduceMotionChanged" },
] as const;

/** iOS is "inactive" under a permission prompt or Control Centre, where the app is still shown. */
function isForegroundState(appState: string): boolean {
  return appState !== "background";
}

function getColorScheme(): SystemState["colorScheme"] {
  return Appearance.getColorScheme() === "dark" ? "dark" : "light";
}

function getLocaleTags(): string[] {
  return getLocales().map((locale) => locale.languageTag);
}

export function createSystemStore(): StoreApi<SystemState> {
  const store = createStore<SystemState>(() => ({
    isForeground: isForegroundState(AppState.currentState),
    isScreenReaderEnabled: false,
    isBoldTextEnabled: false,
    isReduceMotionEnabled: false,
    colorScheme: getColorScheme(),
    fontScale: Dimensions.get("window").fontScale,
    localeTags: getLocaleTags(),
  }));

  for (const { key, eventName } of ACCESSIBILITY_SETTINGS) {
    function setIsEnabled(isEnabled: boolean): void {
      store.setState({ [key]: isEnabled });
    }
    AccessibilityInfo[key]().then(setIsEnabled, createErrorLogger(key));
    AccessibilityInfo.addEventListener(eventName, setIsEnabled);
  }

  AppState.addEventListener("change", (appState) => {
    store.setState({ isForeground: isForegroundState(appState) });
    // Android keeps the app running while the user changes the system language.
    const localeTags = getLocaleTags();
    if (!shallow(localeTags, store.getState().localeTags)) store.setState({ localeTags });
  });
  Appearance.addChangeListener(() => store.setState({ colorScheme: getColorScheme() }));
  Dimensions.addEventListener("change", ({ window }) => {
    store.setState({ fontScale: window.fontScale });
  });

  return store;
}
