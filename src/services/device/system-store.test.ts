import { getLocales } from "expo-localization";
import { Appearance } from "react-native";
import { beforeEach, expect, it, vi } from "vitest";
import { flushMicrotasks } from "../../../dev/fakes/fake-clock";
import { createSystemStore } from "./system-store";

const listeners = vi.hoisted(() => ({}));

vi.mock("expo-localization", () => ({ getLocales: vi.fn() }));
vi.mock("react-native", () => ({
  AccessibilityInfo: {
    isScreenReaderEnabled: async () => true,
    isBoldTextEnabled: async () => false,
    isReduceMotionEnabled: async () => false,
    addEventListener: (eventName, listener) => (listeners[eventName] = listener),
  },
  AppState: {
    currentState: "active",
    addEventListener: (_eventName, listener) => (listeners.appState = listener),
  },
  Appearance: {
    getColorScheme: vi.fn(),
    addChangeListener: (listener) => (listeners.appearance = listener),
  },
  Dimensions: {
    get: () => ({ fontScale: 1.5 }),
    addEventListener: (_eventName, listener) => (listeners.dimensions = listener),
  },
}));

let store;

beforeEach(async () => {
  getLocales.mockReturnValue([{ languageTag: "nl-BE" }]);
  Appearance.getColorScheme.mockReturnValue(null);
  store = createSystemStore();
  await flushMicrotasks();
});

it("starts from the system's settings", () => {
  expect(store.getState()).toEqual({
    isForeground: true,
    isScreenReaderEnabled: true,
    isBoldTextEnabled: false,
    isReduceMotionEnabled: false,
    colorScheme: "light",
    fontScale: 1.5,
    localeTags: ["nl-BE"],
  });
});

it.each([
  ["screenReaderChanged", false, { isScreenReaderEnabled: false }],
  ["boldTextChanged", true, { isBoldTextEnabled: true }],
  ["reduceMotionChanged", true, { isReduceMotionEnabled: true }],
  ["appState", "background", { isForeground: false }],
  ["appState", "inactive", { isForeground: true }],
  ["dimensions", { window: { fontScale: 3.57 } }, { fontScale: 3.57 }],
])("follows the event %s with %j", (eventName, value, expected) => {
  listeners[eventName](value);
  expect(store.getState()).toMatchObject(expected);
});

it("follows the colour scheme", () => {
  Appearance.getColorScheme.mockReturnValue("dark");
  listeners.appearance();
  expect(store.getState().colorScheme).toBe("dark");
});

it("reads the system language again on return to the foreground", () => {
  getLocales.mockReturnValue([{ languageTag: "fr-BE" }]);
  listeners.appState("active");
  expect(store.getState().localeTags).toEqual(["fr-BE"]);
});

it("keeps the same locale list while it is unchanged", () => {
  const { localeTags } = store.getState();
  listeners.appState("active");
  expect(store.getState().localeTags).toBe(localeTags);
});
