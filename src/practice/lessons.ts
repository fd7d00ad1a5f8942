import { getDistanceBand } from "@/detection/distance-band";
import type { CueTarget } from "@/feedback/cue";
import type { HapticPatternName } from "@/feedback/haptic-player";

/** Where the imagined code is at `timeMs`. It moves in a straight line to the next keyframe. */
interface Keyframe {
  timeMs: number;
  horizontalOffset: number;
  distanceM: number;
}

export type Lesson =
  | { kind: "cue"; name: "side" | "aim" | "distance" | "tone"; keyframes: readonly Keyframe[] }
  | { kind: "haptic"; name: Extract<HapticPatternName, "ready" | "allergen"> };

/** Each cue lesson changes one thing only, so that the user hears what it means. */
export const LESSONS: readonly Lesson[] = [
  {
    kind: "cue",
    name: "side",
    keyframes: [
      { timeMs: 0, horizontalOffset: -0.8, distanceM: 1.2 },
      { timeMs: 2000, horizontalOffset: -0.8, distanceM: 1.2 },
      { timeMs: 2100, horizontalOffset: 0.8, distanceM: 1.2 },
      { timeMs: 4200, horizontalOffset: 0.8, distanceM: 1.2 },
    ],
  },
  {
    kind: "cue",
    name: "aim",
    keyframes: [
      { timeMs: 0, horizontalOffset: -0.9, distanceM: 0.8 },
      { timeMs: 3500, horizontalOffset: 0, distanceM: 0.8 },
      { timeMs: 4700, horizontalOffset: 0, distanceM: 0.8 },
    ],
  },
  {
    kind: "cue",
    name: "distance",
    keyframes: [
      { timeMs: 0, horizontalOffset: 0, distanceM: 3 },
      { timeMs: 5000, horizontalOffset: 0, distanceM: 0.35 },
      { timeMs: 6000, horizontalOffset: 0, distanceM: 0.35 },
    ],
  },
  {
    kind: "cue",
    name: "tone",
    keyframes: [
      { timeMs: 0, horizontalOffset: 0.3, distanceM: 0.5 },
      { timeMs: 2000, horizontalOffset: 0, distanceM: 0.25 },
      { timeMs: 3600, horizontalOffset: 0, distanceM: 0.25 },
    ],
  },
  { kind: "haptic", name: "ready" },
  { kind: "haptic", name: "allergen" },
];

/** Returns null from the last keyframe on. */
export function getCueTarget(keyframes: readonly Keyframe[], timeMs: number): CueTarget | null {
  const endIndex = keyframes.findIndex((keyframe) => keyframe.timeMs > timeMs);
  if (endIndex === -1) return null;
  const start = keyframes[endIndex - 1];
  const end = keyframes[endIndex];
  const fraction = (timeMs - start.timeMs) / (end.timeMs - start.timeMs);
  const distanceM = start.distanceM + (end.distanceM - start.distanceM) * fraction;
  return {
    horizontalOffset:
      start.horizontalOffset + (end.horizontalOffset - start.horizontalOffset) * fraction,
    verticalOffset: 0,
    distanceM,
    band: getDistanceBand(distanceM),
  };
}
