import type { AnnouncementQueue } from "@/feedback/announcement";
import { ANNOUNCEMENT_INTERVAL_MS } from "@/feedback/announcement-queue";
import type { Clock } from "@/time/clock";

const TOPIC = "scan.statusLabel";

/**
 * A screen reader speaks a focused element again when its label changes. So the status line's label
 * follows its text only when the queue could start an announcement, and at the queue's rate.
 */
export interface StatusLabelLimiter {
  /** Asks for one call of `updateLabel`. Call it again for as long as the label is out of date. */
  requestUpdate(): void;
  cancel(): void;
}

export interface StatusLabelDependencies {
  announcements: AnnouncementQueue;
  clock: Clock;
  updateLabel(): void;
}

export function createStatusLabelLimiter({
  announcements,
  clock,
  updateLabel,
}: StatusLabelDependencies): StatusLabelLimiter {
  let lastUpdateMs = -Infinity;
  let isWaiting = false;

  /** Says nothing, so the label never delays a product name. */
  function takeTurn() {
    isWaiting = false;
    lastUpdateMs = clock.getElapsedMs();
    updateLabel();
    return [];
  }

  return {
    requestUpdate() {
      if (isWaiting || clock.getElapsedMs() - lastUpdateMs < ANNOUNCEMENT_INTERVAL_MS) return;
      isWaiting = true;
      announcements.announce({
        topic: TOPIC,
        priority: "guidance",
        delivery: "queue",
        getUtterances: takeTurn,
      });
    },
    cancel() {
      if (isWaiting) announcements.cancel(TOPIC);
      isWaiting = false;
    },
  };
}
