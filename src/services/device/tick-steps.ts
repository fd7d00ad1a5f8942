import type { TickCue } from "../services";

/** expo-audio cannot pan, so there is one sound file for each pan step and pitch step. */
export const TICK_PANS = [-1, -0.7, -0.4, 0, 0.4, 0.7, 1] as const;

/** C5 to E6 on the C major chord: steps that are easy to tell apart, and that small speakers play. */
export const TICK_FREQUENCIES_HZ = [523, 659, 784, 1047, 1319] as const;

/**
 * Upper bounds of `|pan|` for the centre step and the two after it. The centre step is no wider than
 * the range of the steady tone, so a code that is not yet centred is always heard to one side.
 */
const PAN_STEP_BOUNDS = [0.1, 0.35, 0.65];

/** Returns the indexes into `TICK_PANS` and `TICK_FREQUENCIES_HZ` that represent `cue`. */
export function getTickSteps({ pan, pitch }: TickCue): { panIndex: number; pitchIndex: number } {
  const stepsFromCentre = PAN_STEP_BOUNDS.filter((bound) => Math.abs(pan) > bound).length;
  return {
    panIndex: TICK_PANS.indexOf(0) + Math.sign(pan) * stepsFromCentre,
    pitchIndex: Math.round(pitch * (TICK_FREQUENCIES_HZ.length - 1)),
  };
}
