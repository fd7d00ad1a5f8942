import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { Profiler } from "react";
import { createAppModel } from "@/bootstrap/app-model";
import { AppProviders } from "@/bootstrap/app-providers";
import type { FrameResult } from "@/detection/detector";
import type { CameraPermission, SystemState } from "@/services/services";
import type { Settings } from "@/settings/settings";
import { serializeSettings, SETTINGS_STORAGE_KEY } from "@/settings/settings-store";
import { createFakeContentClient } from "../../dev/fakes/fake-content-client";
import { createScriptedFrame } from "../../dev/fakes/fake-detector";
import { createFakeCamera } from "../fakes/fake-camera";
import { createFakeClock } from "../../dev/fakes/fake-clock";
import { createFakeOutputs } from "../fakes/fake-outputs";
import { createFakeStorage, type FakeStorage } from "../fakes/fake-storage";
import { createFakeSystem } from "../fakes/fake-stores";

export const FRAME_INTERVAL_MS = 100;
/** Long enough for a delayed focus move. */
const SETTLE_MS = 600;

interface AppOptions {
  url?: string;
  /** Stored before the start, with onboarding done. Null is a fresh install. */
  settings?: Partial<Settings> | null;
  system?: Partial<SystemState>;
  permission?: CameraPermission;
  /** The storage of an earlier run. Settings that it holds take precedence over `settings`. */
  storage?: FakeStorage;
}

function createFakeServices(options: AppOptions) {
  const { settings = {}, storage = createFakeStorage(), permission = "granted" } = options;
  if (settings !== null && !storage.entries.has(SETTINGS_STORAGE_KEY)) {
    const storedSettings = serializeSettings({ onboardingDone: true, ...settings });
    storage.entries.set(SETTINGS_STORAGE_KEY, storedSettings);
  }
  const clock = createFakeClock();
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
  let uuidCount = 0;
  return {
    ...createFakeOutputs(clock),
    clock,
    storage,
    display,
    camera: createFakeCamera(permission),
    contentClient: createFakeContentClient({ clock }),
    system: createFakeSystem(options.system),
    appVersion: "1.2.3",
    createUuid: () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, "0")}`,
  };
}

/** Starts the real routes on fake services, and returns those with the user's actions. */
export async function renderApp(options: AppOptions = {}) {
  const services = createFakeServices(options);
  const model = createAppModel(services);
  let commitCount = 0;
  const { getPathname, unmount } = renderRouter("./src/app", {
    initialUrl: options.url ?? "/",
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={() => commitCount++}>
        <AppProviders model={model}>{children}</AppProviders>
      </Profiler>
    ),
  });

  async function advance(durationMs: number) {
    await act(() => services.clock.advance(durationMs));
    // Navigation and list virtualisation run on React Native's timers, not on the app's clock.
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
  }

  async function settle() {
    await advance(0);
    await advance(SETTLE_MS);
  }

  async function showFrames(getFrame: (index: number) => FrameResult, durationMs: number) {
    for (let index = 0; index * FRAME_INTERVAL_MS < durationMs; index++) {
      await act(async () => services.camera.emitFrame(getFrame(index)));
      await advance(FRAME_INTERVAL_MS);
    }
  }

  await settle();
  return {
    ...services,
    model,
    /** How many times React has committed a render. */
    getCommitCount: () => commitCount,
    getPathname,
    unmount,
    advance,
    settle,
    showFrames,
    /** Keeps scripted codes in the camera's view for `durationMs`. */
    showCodes: (codes: Parameters<typeof createScriptedFrame>[0], durationMs = 3000) =>
      showFrames(() => createScriptedFrame(codes), durationMs),
    async press(name: string | RegExp, role = "button") {
      fireEvent.press(screen.getByRole(role, { name }));
      await settle();
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;
