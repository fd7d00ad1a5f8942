import { createStore } from "zustand/vanilla";
import type { SystemState } from "@/services/services";
import { DEFAULT_SETTINGS, type Settings } from "@/settings/settings";
import { DEFAULT_SYSTEM_STATE } from "../../dev/fakes/default-system-state";

export function createFakeSystem(overrides: Partial<SystemState> = {}) {
  return createStore<SystemState>(() => ({ ...DEFAULT_SYSTEM_STATE, ...overrides }));
}

export function createFakeSettings(overrides: Partial<Settings> = {}) {
  return createStore<Settings>(() => ({ ...DEFAULT_SETTINGS, ...overrides }));
}
