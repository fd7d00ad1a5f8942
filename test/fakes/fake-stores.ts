import { createStore } from "zustand/vanilla";
import type { SystemState } from "@/services/services";
import { DEFAULT_SETTINGS, type Settings } from "@/settings/settings";

export function createFakeSystem(overrides: Partial<SystemState> = {}) {
  return createStore<SystemState>(() => ({
    isForeground: true,
    isScreenReaderEnabled: false,
    isBoldTextEnabled: false,
    isReduceMotionEnabled: false,
    colorScheme: "light",
    fontScale: 1,
    localeTags: ["en-GB"],
    ...overrides,
  }));
}

export function createFakeSettings(overrides: Partial<Settings> = {}) {
  return createStore<Settings>(() => ({ ...DEFAULT_SETTINGS, ...overrides }));
}
