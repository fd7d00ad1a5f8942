import type { AppDriver } from "./app-driver";
import type { LaunchSetup, PreviewPage } from "./preview-page";
import type { Variant } from "./variants";

/** One thing that a screen can show, and how to get there in any language. */
export interface AppState extends LaunchSetup {
  /** Kebab case, starting with the screen's name. Used in file names and test titles. */
  name: string;
  /** Ends by waiting for something that only this state shows. */
  runSteps(app: AppDriver): Promise<unknown>;
}

/** Long enough for layout callbacks and for a list to render its rows. */
const SETTLE_TIME_MS = 100;

export async function openState(
  preview: PreviewPage,
  state: AppState,
  variant: Variant,
): Promise<AppDriver> {
  const app = await preview.launchApp(state, variant);
  await state.runSteps(app);
  // react-native-web gives a modal its role when its fade ends, which takes real time.
  const fadingModal = app.page.locator("[aria-modal]:not([role=dialog])");
  await fadingModal.waitFor({ state: "detached" });
  // A finger leaves no hover state behind.
  await app.page.mouse.move(0, 0);
  await app.advanceTime(SETTLE_TIME_MS);
  return app;
}
