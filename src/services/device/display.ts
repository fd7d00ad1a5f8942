import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as SplashScreen from "expo-splash-screen";
import type { Display } from "../services";
import { createErrorLogger } from "./error-logger";

/** Holds the splash screen until `hideSplashScreen`, so it must be called before the first render. */
export function createDisplay(): Display {
  SplashScreen.preventAutoHideAsync().catch(createErrorLogger("preventAutoHideAsync"));
  return {
    setKeepAwake(isEnabled) {
      // Android rejects both calls while the app has no activity.
      const update = isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake();
      update.catch(createErrorLogger("setKeepAwake"));
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
