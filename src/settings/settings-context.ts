import { useStore } from "zustand";
import { createRequiredContext } from "@/services/required-context";
import type { Settings } from "./settings";
import type { SettingsStore } from "./settings-store";

export const [SettingsContext, useSettingsStore] =
  createRequiredContext<SettingsStore>("SettingsContext");

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useSettingsStore().values, (settings) => settings[key]);
}
