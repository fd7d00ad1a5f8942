import type { HapticImpact, TickCue } from "@/services/services";
import type { Conditions } from "./conditions";

export interface TranscriptEntry {
  id: number;
  channel: "speech" | "screenReader" | "focus" | "system";
  text: string;
  language?: string;
}

/** What the app has done through `Services`. Each list holds its latest entries, oldest first. */
export interface Output {
  transcript: TranscriptEntry[];
  ticks: (TickCue & { elapsedMs: number })[];
  haptics: { impact: HapticImpact; elapsedMs: number }[];
  /** Null while the steady tone is off. */
  toneVolume: number | null;
  isTorchOn: boolean;
  isKeptAwake: boolean;
  isSplashHidden: boolean;
}

export const EMPTY_OUTPUT: Output = {
  transcript: [],
  ticks: [],
  haptics: [],
  toneVolume: null,
  isTorchOn: false,
  isKeptAwake: false,
  isSplashHidden: false,
};

declare global {
  interface Window {
    /** For the browser tests and the screenshot script. */
    packVoicePreview: {
      setConditions(changes: Partial<Conditions>): void;
      advanceTime(durationMs: number): Promise<void>;
      getOutput(): Output;
    };
  }
}
