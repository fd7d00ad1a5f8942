import type { CameraPermission, Services, SystemState } from "@/services/services";
import type { Settings } from "@/settings/settings";
import { serializeSettings, SETTINGS_STORAGE_KEY } from "@/settings/settings-store";
import { createFakeClock } from "../../dev/fakes/fake-clock";
import { createFakeContentClient } from "../../dev/fakes/fake-content-client";
import { createFakeCamera } from "./fake-camera";
import { createFakeOutputs } from "./fake-outputs";
import { createFakeStorage, type FakeStorage } from "./fake-storage";
import { createFakeSystem } from "./fake-stores";

export interface FakeServicesOptions {
  /** Stored before the start, with onboarding done. Null is a fresh install. */
  settings?: Partial<Settings> | null;
  system?: Partial<SystemState>;
  permission?: CameraPermission;
  /** The storage of an earlier run. Settings that it holds take precedence over `settings`. */
  storage?: FakeStorage;
}

function createFakeDisplay() {
  const display = {
    isAwake: false,
    isSplashVisible: true,
    setKeepAwake(isEnabled: boolean) {
      display.isAwake = isEnabled;
    },
    hideSplashScreen() {
      display.isSplashVisible = false;
    },
  };
  return display;
}

export function createFakeServices(options: FakeServicesOptions) {
  const { settings = {}, storage = createFakeStorage(), permission = "granted" } = options;
  if (settings !== null && !storage.entries.has(SETTINGS_STORAGE_KEY)) {
    const storedSettings = serializeSettings({ onboardingDone: true, ...settings });
    storage.entries.set(SETTINGS_STORAGE_KEY, storedSettings);
  }
  const clock = createFakeClock();
  let uuidCount = 0;
  return {
    ...createFakeOutputs(clock),
    clock,
    storage,
    display: createFakeDisplay(),
    camera: createFakeCamera(permission),
    contentClient: createFakeContentClient({ clock }),
    system: createFakeSystem(options.system),
    appVersion: "1.2.3",
    createUuid: () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, "0")}`,
  } satisfies Services;
}
