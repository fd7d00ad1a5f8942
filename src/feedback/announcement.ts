import type { StoreApi } from "zustand/vanilla";
import type { Utterance } from "@/services/services";

export interface Announcement {
  /** A waiting announcement is replaced only by a later one with the same topic. */
  topic: string;
  /** `essential` (names, warnings, errors) waits ahead of `guidance` and is never dropped. */
  priority: "essential" | "guidance";
  /** `interrupt` answers a user's action: it stops current speech and skips the rate limit. */
  delivery: "queue" | "interrupt";
  /**
   * Called when the announcement is spoken, so that its wording is current. Each part is spoken
   * in its own language. No parts means that it no longer applies.
   */
  getUtterances(): Utterance[];
  /** Clock time before which a queued announcement does not start. Those behind it wait too. */
  earliestStartMs?: number;
  /** Called when the last part has been spoken, and not when the announcement is cut off. */
  onSpoken?(): void;
}

export interface SpeechState {
  isSpeaking: boolean;
  /** Index of the utterance that `readAloud` is speaking, or null. */
  readingIndex: number | null;
}

/** The only source of speech. It uses the screen reader when that is on, else text-to-speech. */
export interface AnnouncementQueue {
  store: StoreApi<SpeechState>;
  announce(announcement: Announcement): void;
  /** Removes the waiting announcement with this topic, if there is one. */
  cancel(topic: string): void;
  /** Like `cancel`, and also stops the announcement with this topic that is being spoken. */
  silence(topic: string): void;
  /** Speaks a long text by text-to-speech, screen reader or not. Announcements wait for its end. */
  readAloud(utterances: readonly Utterance[]): void;
  stopReading(): void;
}
