import type { StoreApi } from "zustand/vanilla";
import type { CancelTimer } from "@/time/clock";
import type { HapticImpact, Services } from "@/services/services";
import type { Settings } from "@/settings/settings";

export type HapticPatternName = "pulse" | "centredPulse" | "detected" | "ready" | "allergen";

interface HapticPattern {
  impacts: readonly HapticImpact[];
  spacingMs: number;
  /** Time after the last impact in which no pattern of a lower `rank` starts. */
  trailingSilenceMs: number;
  rank: number;
}

const HAPTIC_PATTERNS: Record<HapticPatternName, HapticPattern> = {
  pulse: { impacts: ["light"], spacingMs: 0, trailingSilenceMs: 0, rank: 0 },
  // Both impacts fit into the shortest tick interval, where they blend into a steady vibration.
  centredPulse: { impacts: ["medium", "medium"], spacingMs: 70, trailingSilenceMs: 0, rank: 0 },
  detected: { impacts: ["medium"], spacingMs: 0, trailingSilenceMs: 100, rank: 1 },
  ready: { impacts: ["light", "medium", "heavy"], spacingMs: 140, trailingSilenceMs: 400, rank: 2 },
  allergen: {
    impacts: ["heavy", "heavy", "heavy", "heavy", "heavy"],
    spacingMs: 260,
    trailingSilenceMs: 400,
    rank: 3,
  },
};

export interface HapticPlayer {
  /** Replaces a running pattern, unless that one is more important. */
  playPattern(name: HapticPatternName): void;
}

export interface HapticPlayerDependencies extends Pick<Services, "clock" | "haptics"> {
  settings: StoreApi<Settings>;
}

export function createHapticPlayer({
  clock,
  haptics,
  settings,
}: HapticPlayerDependencies): HapticPlayer {
  let running = { rank: 0, endMs: -Infinity };
  let cancelNextImpact: CancelTimer | null = null;

  function playImpact(pattern: HapticPattern, index: number): void {
    if (!settings.getState().haptics) return;
    haptics.playImpact(pattern.impacts[index]);
    if (index + 1 === pattern.impacts.length) return;
    cancelNextImpact = clock.setTimer(() => playImpact(pattern, index + 1), pattern.spacingMs);
  }

  return {
    playPattern(name) {
      const pattern = HAPTIC_PATTERNS[name];
      const nowMs = clock.getElapsedMs();
      if (nowMs < running.endMs && pattern.rank < running.rank) return;

      const durationMs = (pattern.impacts.length - 1) * pattern.spacingMs;
      running = { rank: pattern.rank, endMs: nowMs + durationMs + pattern.trailingSilenceMs };
      cancelNextImpact?.();
      playImpact(pattern, 0);
    },
  };
}
