import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { UnistylesRuntime } from "react-native-unistyles";
import { renderApp } from "../support/render-app";
import {
  getFocusedLabel,
  getReadingOrder,
  performAccessibilityAction,
} from "../support/screen-reader";
import { selectPickerOption } from "../support/select-picker-option";

function openSettings(options = {}) {
  return renderApp({ url: "/settings", system: { isScreenReaderEnabled: true }, ...options });
}

function describePicker(label, value) {
  return Platform.OS === "ios" ? `button: ${label}, ${value} (collapsed)` : `combobox: ${label}`;
}

function adjustSpeechRate(app, actionName) {
  const slider = screen.getByRole("adjustable", { name: "Speech rate" });
  return performAccessibilityAction(app, slider, actionName);
}

test("each setting is one element with its state", async () => {
  await openSettings();
  expect(getReadingOrder()).toEqual([
    "button: Back",
    "heading: Settings",
    "heading: Products",
    "button: Allergen alerts, Off",
    "switch: Auto-open details (unchecked)",
    "switch: Keep history (checked)",
    "heading: Guidance",
    "switch: Cue sound (checked)",
    "switch: Haptics (checked)",
    "switch: Spoken directions (unchecked)",
    describePicker("Distance units", "Metres"),
    "heading: Speech and display",
    describePicker("Language", "System"),
    "adjustable: Speech rate (Normal)",
    "button: Theme, System",
    "heading: Help",
    "button: Practise the cues",
    "button: Replay onboarding",
    "button: About PackVoice",
  ]);
});

test("focus goes to the heading after navigation", async () => {
  const app = await openSettings();
  await app.press("About PackVoice");
  expect(getFocusedLabel(app)).toBe("About PackVoice");
});

test("focus returns to the row that was pressed", async () => {
  const app = await openSettings();
  await app.press("Theme, System");
  await app.press("Back");
  expect(getFocusedLabel(app)).toBe("Theme, System");
});

test.each([
  ["Auto-open details", "checked"],
  ["Keep history", "unchecked"],
  ["Cue sound", "unchecked"],
  ["Haptics", "unchecked"],
  ["Spoken directions", "checked"],
])("%s stays %s after a restart", async (label, expectedState) => {
  const firstRun = await openSettings();
  await firstRun.press(label, "switch");
  firstRun.unmount();
  await openSettings({ storage: firstRun.storage });
  expect(getReadingOrder()).toContain(`switch: ${label} (${expectedState})`);
});

test("choosing a language translates the screen at once", async () => {
  const app = await openSettings();
  await selectPickerOption(app, "Language", "Deutsch");
  expect(screen.getByRole("heading", { name: "Einstellungen" })).toBeOnTheScreen();
});

test("choosing feet changes the distance units", async () => {
  const app = await openSettings();
  await selectPickerOption(app, "Distance units", "Feet");
  expect(app.model.settings.values.getState().units).toBe("ft");
});

test("the language follows a change of the system locale", async () => {
  const app = await openSettings();
  await act(async () => app.system.setState({ localeTags: ["pt-BR"] }));
  expect(screen.getByRole("heading", { name: "Definições" })).toBeOnTheScreen();
});

test("a swipe up raises the speech rate by one step", async () => {
  const app = await openSettings();
  await adjustSpeechRate(app, "increment");
  expect(getReadingOrder()).toContain("adjustable: Speech rate (1.25 times normal)");
});

test("the speech rate stops at its minimum", async () => {
  const app = await openSettings({ settings: { speechRate: 0.5 } });
  await adjustSpeechRate(app, "decrement");
  expect(getReadingOrder()).toContain("adjustable: Speech rate (0.5 times normal)");
});

test("the allergen row lists the chosen alerts", async () => {
  const app = await openSettings();
  await app.press("Allergen alerts, Off");
  await app.press("Tree nuts", "checkbox");
  await app.press("Milk", "checkbox");
  await app.press("Back");
  expect(getReadingOrder()).toContain("button: Allergen alerts, Milk and tree nuts");
});

test("the allergen page has one checkbox for each of the 14 allergens", async () => {
  await openSettings({ url: "/settings/allergens", settings: { allergenAlerts: ["gluten"] } });
  const checkboxes = getReadingOrder().slice(3);
  expect(checkboxes).toHaveLength(14);
  expect(checkboxes.slice(0, 2)).toEqual([
    "checkbox: Gluten (checked)",
    "checkbox: Crustaceans (unchecked)",
  ]);
});

test("the theme page reads as four radio buttons", async () => {
  await openSettings({ url: "/settings/theme" });
  expect(getReadingOrder().slice(1, 6)).toEqual([
    "heading: Theme",
    "radio: System (checked)",
    "radio: Light (unchecked)",
    "radio: Dark (unchecked)",
    "radio: Yellow on black (unchecked)",
  ]);
});

test("choosing a theme applies it at once", async () => {
  const setTheme = jest.spyOn(UnistylesRuntime, "setTheme");
  const app = await openSettings({ url: "/settings/theme" });
  await app.press("Yellow on black", "radio");
  expect(setTheme).toHaveBeenLastCalledWith("yellowOnBlack");
});

test("About says that no data is collected, and what the maker's website sees", async () => {
  await openSettings({ url: "/settings/about" });
  expect(getReadingOrder().slice(1, 6)).toEqual([
    "heading: About PackVoice",
    "heading: No data is collected",
    expect.stringContaining("no accounts"),
    "heading: What the maker sees",
    expect.stringContaining("your network address, the product and your language"),
  ]);
});

test("a failed save is spoken and shown", async () => {
  const message = "Settings could not be saved. Your changes last until the app closes.";
  const app = await openSettings();
  app.storage.setFailure(() => true);
  await app.press("Haptics", "switch");
  expect(app.getSpokenTexts()).toEqual([message]);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test("Retry saves the change and removes the warning", async () => {
  const app = await openSettings();
  app.storage.setFailure(() => true);
  await app.press("Haptics", "switch");
  app.storage.setFailure(null);
  await app.press("Retry");
  expect(screen.queryByText(/could not be saved/)).toBeNull();
});

test("large text has soft hyphens on screen, but not in its label", async () => {
  await openSettings({ system: { fontScale: 3.57, localeTags: ["de-DE"] } });
  expect(screen.getByLabelText("Einstellungen")).toHaveTextContent(
    "Ein\u00adstel\u00adlun\u00adgen",
  );
});
