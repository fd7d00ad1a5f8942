import type { StoreApi } from "zustand/vanilla";
import type { Services } from "@/services/services";
import type { Settings } from "@/settings/settings";
import type { AnnouncementQueue } from "./announcement";
import { createAnnouncementQueue } from "./announcement-queue";
import { createCueScheduler, type CueScheduler } from "./cue-scheduler";
import { createHapticPlayer, type HapticPlayer } from "./haptic-player";

/** Everything that the user hears or feels. The app has one, for its whole lifetime. */
export interface Feedback {
  announcements: AnnouncementQueue;
  cues: CueScheduler;
  hapticPlayer: HapticPlayer;
}

export interface FeedbackDependencies extends Pick<
  Services,
  "clock" | "textToSpeech" | "screenReader" | "cuePlayer" | "haptics" | "system"
> {
  settings: StoreApi<Settings>;
}

export function createFeedback(dependencies: FeedbackDependencies): Feedback {
  const announcements = createAnnouncementQueue(dependencies);
  const hapticPlayer = createHapticPlayer(dependencies);
  const cues = createCueScheduler({ ...dependencies, hapticPlayer, speech: announcements.store });
  return { announcements, cues, hapticPlayer };
}
