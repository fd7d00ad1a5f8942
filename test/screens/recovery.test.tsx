import { screen } from "@testing-library/react-native";
import { createFakeStorage } from "../fakes/fake-storage";
import { renderApp } from "../support/render-app";
import { getFocusedLabel, getReadingOrder } from "../support/screen-reader";

const system = { isScreenReaderEnabled: true };

function launchWithUnreadableSettings() {
  const storage = createFakeStorage();
  storage.setFailure(() => true);
  return renderApp({ storage, system, settings: { allergenAlerts: ["milk"] } });
}

async function crashAboutScreen() {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const app = await renderApp({ url: "/settings", system });
  Object.defineProperty(app.model.services, "appVersion", {
    // Only About reads the property by name; models that spread the services skip it.
    enumerable: false,
    get() {
      throw new Error("Injected failure of appVersion.");
    },
  });
  await app.press("About PackVoice");
  return app;
}

afterEach(() => jest.restoreAllMocks());

test("an unknown route reads as heading, explanation and one action", async () => {
  await renderApp({ url: "/unknown", system });
  expect(getReadingOrder()).toEqual([
    "heading: Page not found",
    "text: This link leads to no page in PackVoice.",
    "button: Scan a code",
  ]);
});

test("an unknown route leads to Scan", async () => {
  const app = await renderApp({ url: "/unknown" });
  await app.press("Scan a code");
  expect(app.getPathname()).toBe("/");
});

test("a crash moves focus to the crash screen's heading", async () => {
  const app = await crashAboutScreen();
  expect(getFocusedLabel(app)).toBe("PackVoice stopped");
});

test("Restart leaves a screen that keeps crashing, for Scan", async () => {
  const app = await crashAboutScreen();
  await app.press("Restart");
  expect(screen.getByRole("button", { name: "History" })).toBeOnTheScreen();
});

test("unreadable settings warn that allergen alerts are off", async () => {
  await launchWithUnreadableSettings();
  expect(getReadingOrder()).toEqual([
    "heading: Settings could not be read",
    expect.stringContaining("allergen alerts and history are off"),
    "button: Retry",
    "button: Continue",
  ]);
});

test("Retry loads the settings once storage works again", async () => {
  const app = await launchWithUnreadableSettings();
  app.storage.setFailure(null);
  await app.press("Retry");
  expect(app.model.settings.values.getState().allergenAlerts).toEqual(["milk"]);
});
