import { createStore } from "zustand/vanilla";
import { CONDITIONS_STORAGE_KEY, DEFAULT_CONDITIONS, type Conditions } from "./conditions";
import { EMPTY_OUTPUT, type Output, type TranscriptEntry } from "./output";

const MAX_LOG_LENGTH = 200;

export const conditionsStore = createStore<Conditions>(() => ({
  ...DEFAULT_CONDITIONS,
  ...JSON.parse(sessionStorage.getItem(CONDITIONS_STORAGE_KEY) ?? "{}"),
}));

export const outputStore = createStore<Output>(() => EMPTY_OUTPUT);

export function setConditions(changes: Partial<Conditions>): void {
  conditionsStore.setState(changes);
  sessionStorage.setItem(CONDITIONS_STORAGE_KEY, JSON.stringify(conditionsStore.getState()));
}

export function appendToLog<T>(log: readonly T[], entry: T): T[] {
  return [...log, entry].slice(-MAX_LOG_LENGTH);
}

export function addTranscriptEntry(entry: Omit<TranscriptEntry, "id">): void {
  outputStore.setState(({ transcript }) => ({
    transcript: appendToLog(transcript, { ...entry, id: (transcript.at(-1)?.id ?? 0) + 1 }),
  }));
}
