import type { Clock } from "@/time/clock";
import type { HapticImpact, Services, TickCue, Utterance } from "@/services/services";

export const FAKE_UTTERANCE_DURATION_MS = 500;

export interface SpokenUtterance extends Utterance {
  channel: "textToSpeech" | "screenReader";
  rate: number | null;
  timeMs: number;
}

type Outputs = Pick<Services, "textToSpeech" | "screenReader" | "cuePlayer" | "haptics">;

/** Speech, cue and haptic services that record what the user would hear and feel. */
export function createFakeOutputs(clock: Clock) {
  const log = {
    speech: [] as SpokenUtterance[],
    ticks: [] as (TickCue & { timeMs: number })[],
    impacts: [] as { impact: HapticImpact; timeMs: number }[],
    focusedElements: [] as unknown[],
    toneVolume: null as number | null,
    speechStopCount: 0,
  };
  const pendingFinishes = new Set<() => void>();

  function recordUtterance(utterance: Omit<SpokenUtterance, "timeMs">) {
    log.speech.push({ ...utterance, timeMs: clock.getElapsedMs() });
    return new Promise<void>((resolve) => {
      const cancelTimer = clock.setTimer(finishUtterance, FAKE_UTTERANCE_DURATION_MS);
      function finishUtterance() {
        cancelTimer();
        pendingFinishes.delete(finishUtterance);
        resolve();
      }
      if (utterance.channel === "textToSpeech") pendingFinishes.add(finishUtterance);
    });
  }

  const outputs: Outputs = {
    textToSpeech: {
      speak: (utterance, rate) => recordUtterance({ ...utterance, channel: "textToSpeech", rate }),
      stop() {
        log.speechStopCount++;
        for (const finishUtterance of pendingFinishes) finishUtterance();
      },
    },
    screenReader: {
      announce: (utterance) =>
        recordUtterance({ ...utterance, channel: "screenReader", rate: null }),
      moveFocus: (element) => void log.focusedElements.push(element),
    },
    cuePlayer: {
      playTick: (cue) => void log.ticks.push({ ...cue, timeMs: clock.getElapsedMs() }),
      startTone(volume) {
        log.toneVolume = volume;
      },
      stopTone() {
        log.toneVolume = null;
      },
    },
    haptics: {
      playImpact: (impact) => void log.impacts.push({ impact, timeMs: clock.getElapsedMs() }),
    },
  };

  return { ...outputs, log, getSpokenTexts: () => log.speech.map(({ text }) => text) };
}
