import { getFocusedLabel, getReadingOrder } from "../support/screen-reader";
import { renderApp } from "../support/render-app";

function launchFreshInstall() {
  return renderApp({
    settings: null,
    permission: "undetermined",
    system: { isScreenReaderEnabled: true },
  });
}

test("the first page reads as Skip, heading, text and Next", async () => {
  await launchFreshInstall();
  expect(getReadingOrder()).toEqual([
    "button: Skip",
    "heading: Find packs by their code, Step 1 of 5",
    expect.stringMatching(/^text: An accessible code is a QR code/),
    "button: Next",
  ]);
});

test("Next moves focus to the new heading", async () => {
  const app = await launchFreshInstall();
  await app.press("Next");
  expect(getFocusedLabel(app)).toBe("Sweep slowly, Step 2 of 5");
});

test("Back returns to the previous page", async () => {
  const app = await launchFreshInstall();
  await app.press("Next");
  await app.press("Back");
  expect(getFocusedLabel(app)).toBe("Find packs by their code, Step 1 of 5");
});

test("Skip leads to the camera explanation, before any prompt", async () => {
  const app = await launchFreshInstall();
  await app.press("Skip");
  expect(getReadingOrder()).toEqual([
    "button: Back",
    "heading: Allow the camera",
    expect.stringMatching(/^text: PackVoice needs the camera/),
    "button: Continue",
  ]);
  expect(app.camera.state.promptCount).toBe(0);
});

test("refusing the camera still leads to Scan", async () => {
  const app = await launchFreshInstall();
  app.camera.state.promptAnswer = "denied";
  await app.press("Skip");
  await app.press("Continue");
  expect(app.getPathname()).toBe("/");
});

test("a restart after onboarding opens Scan", async () => {
  const firstRun = await launchFreshInstall();
  await firstRun.press("Skip");
  await firstRun.press("Continue");
  firstRun.unmount();
  const secondRun = await renderApp({ settings: null, storage: firstRun.storage });
  expect(secondRun.getPathname()).toBe("/");
});

test("a replay omits the camera explanation when the camera is allowed", async () => {
  const app = await renderApp({ url: "/settings" });
  await app.press("Replay onboarding");
  await app.press("Skip");
  expect(app.getPathname()).toBe("/");
});

test("Back on the first page of a replay returns to Settings", async () => {
  const app = await renderApp({ url: "/settings" });
  await app.press("Replay onboarding");
  await app.press("Back");
  expect(app.getPathname()).toBe("/settings");
});
