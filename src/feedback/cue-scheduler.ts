import type { StoreApi } from "zustand/vanilla";
import type { CancelTimer } from "@/time/clock";
import type { Services } from "@/services/services";
import type { Settings } from "@/settings/settings";
import type { SpeechState } from "./announcement";
import { getTickCue, getTickIntervalMs, isCentred, type CueTarget } from "./cue";
import type { HapticPlayer } from "./haptic-player";

export const TONE_VOLUME = { normal: 0.8, underSpeech: 0.2 } as const;

export interface CueScheduler {
  /** Guides towards `target` until the next call. Null stops every cue. */
  setTarget(target: CueTarget | null): void;
}

export interface CueSchedulerDependencies extends Pick<Services, "clock" | "cuePlayer"> {
  hapticPlayer: HapticPlayer;
  settings: StoreApi<Settings>;
  speech: StoreApi<SpeechState>;
}

export function createCueScheduler({
  clock,
  cuePlayer,
  hapticPlayer,
  settings,
  speech,
}: CueSchedulerDependencies): CueScheduler {
  let target: CueTarget | null = null;
  let lastTickMs = -Infinity;
  let cancelTickTimer: CancelTimer | null = null;
  let toneVolume: number | null = null;

  function getToneVolume(): number | null {
    const isOnTarget = target !== null && target.band === "close" && isCentred(target);
    if (!isOnTarget || !settings.getState().cueSound) return null;
    return speech.getState().isSpeaking ? TONE_VOLUME.underSpeech : TONE_VOLUME.normal;
  }

  function updateTone(): void {
    const volume = getToneVolume();
    if (volume === toneVolume) return;
    toneVolume = volume;
    if (volume === null) cuePlayer.stopTone();
    else cuePlayer.startTone(volume);
  }

  function playTick(tickTarget: CueTarget): void {
    lastTickMs = clock.getElapsedMs();
    if (settings.getState().cueSound) cuePlayer.playTick(getTickCue(tickTarget));
    else hapticPlayer.playPattern(isCentred(tickTarget) ? "centredPulse" : "pulse");
  }

  /** The interval counts from the last tick, so a change of distance takes effect at once. */
  function updateCues(): void {
    cancelTickTimer?.();
    cancelTickTimer = null;
    updateTone();
    if (target === null || toneVolume !== null) return;

    const intervalMs = Math.round(getTickIntervalMs(target.distanceM));
    if (clock.getElapsedMs() >= lastTickMs + intervalMs) playTick(target);
    cancelTickTimer = clock.setTimer(updateCues, lastTickMs + intervalMs - clock.getElapsedMs());
  }

  settings.subscribe(updateCues);
  speech.subscribe(updateTone);

  return {
    setTarget(nextTarget) {
      target = nextTarget;
      if (target === null) lastTickMs = -Infinity;
      updateCues();
    },
  };
}
