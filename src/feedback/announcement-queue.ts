import { createStore, type StoreApi } from "zustand/vanilla";
import type { CancelTimer } from "@/time/clock";
import type { Services, Utterance } from "@/services/services";
import type { Settings } from "@/settings/settings";
import type { Announcement, AnnouncementQueue, SpeechState } from "./announcement";
import { mergeUtterances } from "./join-sentences";

/** Minimum time between the starts of two queued announcements. */
export const ANNOUNCEMENT_INTERVAL_MS = 2000;

/** A platform can lose an utterance's end event. The timeout is about twice its usual length. */
const UTTERANCE_TIMEOUT_BASE_MS = 3000;
const UTTERANCE_TIMEOUT_PER_CHARACTER_MS = 140;

export interface AnnouncementQueueDependencies extends Pick<
  Services,
  "clock" | "textToSpeech" | "screenReader" | "system"
> {
  settings: StoreApi<Settings>;
}

interface Playback {
  /** Null for `readAloud`. */
  announcement: Announcement | null;
  utterances: readonly Utterance[];
  usesScreenReader: boolean;
  /** Whether the announcement is spoken again if it is cut off. */
  isResumable: boolean;
  cancelTimeout: CancelTimer | null;
}

export function createAnnouncementQueue({
  clock,
  textToSpeech,
  screenReader,
  system,
  settings,
}: AnnouncementQueueDependencies): AnnouncementQueue {
  const store = createStore<SpeechState>(() => ({ isSpeaking: false, readingIndex: null }));
  let waiting: Announcement[] = [];
  let playback: Playback | null = null;
  let lastStartMs = -Infinity;
  let cancelIntervalTimer: CancelTimer | null = null;

  function playUtterance(current: Playback, index: number): void {
    const utterance = current.utterances.at(index);
    if (!utterance) {
      endPlayback();
      current.announcement?.onSpoken?.();
      playNext();
      return;
    }
    let hasEnded = false;
    function advance(): void {
      if (hasEnded || playback !== current) return;
      hasEnded = true;
      current.cancelTimeout?.();
      playUtterance(current, index + 1);
    }
    const rate = current.usesScreenReader ? 1 : settings.getState().speechRate;
    const speechMs = (utterance.text.length * UTTERANCE_TIMEOUT_PER_CHARACTER_MS) / rate;
    current.cancelTimeout = clock.setTimer(advance, UTTERANCE_TIMEOUT_BASE_MS + speechMs);
    const completion = current.usesScreenReader
      ? screenReader.announce(utterance)
      : textToSpeech.speak(utterance, rate);
    void completion.then(advance);
    store.setState({ isSpeaking: true, readingIndex: current.announcement ? null : index });
  }

  function startPlayback(announcement: Announcement | null, utterances: readonly Utterance[]) {
    lastStartMs = clock.getElapsedMs();
    playback = {
      announcement,
      utterances,
      usesScreenReader: announcement !== null && system.getState().isScreenReaderEnabled,
      isResumable: announcement?.priority === "essential" && announcement.delivery === "queue",
      cancelTimeout: null,
    };
    playUtterance(playback, 0);
  }

  function endPlayback(): void {
    playback?.cancelTimeout?.();
    playback = null;
    store.setState({ isSpeaking: false, readingIndex: null });
  }

  function stopPlayback(): void {
    if (!playback) return;
    if (!playback.usesScreenReader) textToSpeech.stop();
    endPlayback();
  }

  /** Stops speech. A name or warning that it cuts off returns to the head of the queue. */
  function suspendPlayback(): void {
    if (playback?.announcement && playback.isResumable) waiting.unshift(playback.announcement);
    stopPlayback();
  }

  function playNext(): void {
    cancelIntervalTimer?.();
    cancelIntervalTimer = null;
    if (playback || waiting.length === 0 || !system.getState().isForeground) return;

    const next = waiting.find(({ priority }) => priority === "essential") ?? waiting[0];
    const startMs = Math.max(lastStartMs + ANNOUNCEMENT_INTERVAL_MS, next.earliestStartMs ?? 0);
    const delayMs = startMs - clock.getElapsedMs();
    if (delayMs > 0) {
      cancelIntervalTimer = clock.setTimer(playNext, delayMs);
      return;
    }
    waiting = waiting.filter((announcement) => announcement !== next);
    const utterances = mergeUtterances(next.getUtterances());
    if (utterances.length > 0) startPlayback(next, utterances);
    else playNext();
  }

  function removeTopic(topic: string): void {
    waiting = waiting.filter((announcement) => announcement.topic !== topic);
    if (playback?.announcement?.topic === topic) playback.isResumable = false;
  }

  function announce(announcement: Announcement): void {
    removeTopic(announcement.topic);
    if (announcement.delivery === "interrupt" && system.getState().isForeground) {
      const utterances = mergeUtterances(announcement.getUtterances());
      if (utterances.length > 0) {
        suspendPlayback();
        startPlayback(announcement, utterances);
      }
    } else {
      waiting.push(announcement);
    }
    playNext();
  }

  system.subscribe(({ isForeground }, previous) => {
    if (isForeground === previous.isForeground) return;
    if (!isForeground) {
      suspendPlayback();
      waiting = waiting.filter(({ priority }) => priority === "essential");
    }
    playNext();
  });

  return {
    store,
    announce,
    cancel(topic) {
      removeTopic(topic);
      playNext();
    },
    silence(topic) {
      if (playback?.announcement?.topic === topic) stopPlayback();
      removeTopic(topic);
      playNext();
    },
    readAloud(utterances) {
      suspendPlayback();
      startPlayback(null, utterances);
    },
    stopReading() {
      if (playback?.announcement !== null) return;
      stopPlayback();
      playNext();
    },
  };
}
