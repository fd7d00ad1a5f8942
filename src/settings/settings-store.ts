import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStorage } from "@/services/services";
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from "./settings";

export const SETTINGS_STORAGE_KEY = "packvoice:settings";
const FORMAT_VERSION = 1;

/** Values stay unparsed here, so that a write keeps those that this release does not know. */
const storedSettingsSchema = z.object({
  formatVersion: z.number(),
  settings: z.record(z.string(), z.unknown()),
});

/** The user may have switched history off, so nothing is saved while that cannot be known. */
const SETTINGS_AFTER_READ_FAILURE: Settings = { ...DEFAULT_SETTINGS, keepHistory: false };

interface SettingsStatus {
  loadState: "loading" | "unreadable" | "ready";
  hasSaveFailed: boolean;
}

export interface SettingsStore {
  values: StoreApi<Settings>;
  status: StoreApi<SettingsStatus>;
  load(): Promise<void>;
  /** Leaves the `unreadable` state without changing what is stored. */
  continueWithDefaults(): void;
  /** Applies `changes` at once, then saves them along with any whose save failed earlier. */
  update(changes: Partial<Settings>): Promise<void>;
}

/** Returns null when `json` is not a stored settings value. */
function parseStoredValues(json: string | null): Record<string, unknown> | null {
  if (json === null) return {};
  try {
    return storedSettingsSchema.parse(JSON.parse(json)).settings;
  } catch {
    return null;
  }
}

export function serializeSettings(settings: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, settings });
}

export function createSettingsStore({ storage }: { storage: KeyValueStorage }): SettingsStore {
  const values = createStore<Settings>(() => DEFAULT_SETTINGS);
  const status = createStore<SettingsStatus>(() => ({
    loadState: "loading",
    hasSaveFailed: false,
  }));
  let changesSinceStart: Partial<Settings> = {};
  let lastSave = Promise.resolve();

  async function load(): Promise<void> {
    const storedValues = await storage
      .getItem(SETTINGS_STORAGE_KEY)
      .then(parseStoredValues, () => null);
    if (storedValues === null) {
      values.setState(SETTINGS_AFTER_READ_FAILURE);
      status.setState({ loadState: "unreadable" });
      return;
    }
    values.setState(settingsSchema.parse(storedValues));
    status.setState({ loadState: "ready" });
  }

  /** Merges into the stored value, so that defaults never replace settings that failed to load. */
  async function saveChanges(): Promise<void> {
    try {
      const storedJson = await storage.getItem(SETTINGS_STORAGE_KEY);
      const storedValues = parseStoredValues(storedJson) ?? values.getState();
      const json = serializeSettings({ ...storedValues, ...changesSinceStart });
      await storage.setItem(SETTINGS_STORAGE_KEY, json);
      status.setState({ hasSaveFailed: false });
    } catch {
      status.setState({ hasSaveFailed: true });
    }
  }

  return {
    values,
    status,
    load,
    continueWithDefaults: () => status.setState({ loadState: "ready" }),
    update(changes) {
      values.setState(changes);
      changesSinceStart = { ...changesSinceStart, ...changes };
      lastSave = lastSave.then(saveChanges);
      return lastSave;
    },
  };
}
