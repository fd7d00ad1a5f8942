import { act, fireEvent, renderRouter, within } from "expo-router/testing-library";
import { Profiler } from "react";
import { createAppModel } from "@/bootstrap/app-model";
import { AppProviders } from "@/bootstrap/app-providers";
import type { FrameResult } from "@/detection/detector";
import { createScriptedFrame } from "../../dev/fakes/fake-detector";
import { createFakeServices, type FakeServicesOptions } from "../fakes/fake-services";
import { getActiveRoot } from "./screen-reader";

const FRAME_INTERVAL_MS = 100;
/** Long enough for a delayed focus move. */
const SETTLE_MS = 600;

interface AppOptions extends FakeServicesOptions {
  url?: string;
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
      fireEvent.press(within(getActiveRoot()).getByRole(role, { name }));
      await settle();
    },
  };
}
