import type { Codeword } from "@/label-format/codebook";
import type { LumaFrame } from "../detector";
import type { WorkBudget } from "../work-budget";
import { matchCodeword } from "./codeword-match";
import { alignRing, COARSE_PASS, FINE_PASS } from "./ring-alignment";
import { readGapLevels } from "./ring-reading";
import { rotateWarp, type Warp } from "./warp";

/** A marker in one frame. */
export interface Marker {
  /** Upright: the label's top left is at negative `u` and `v`. */
  warp: Warp;
  codeword: Codeword;
  /** False when the category must not be reported from this reading alone. */
  isCertain: boolean;
}

/** The ring's edge keeps 0.4 at the limit of range. */
const MIN_CONTRAST = 0.3;
/** A label's error falls at each step until it is small; that of printed text does not. */
const MAX_ERROR_RATIO = 0.85;
const MAX_RESIDUAL_ERROR = 0.018;

/** Each pass repeats until its error is `settledError`, and fails when it exceeds `maxError`. */
const SCHEDULE = [
  { pass: COARSE_PASS, maxStepCount: 2, settledError: 0.05, maxError: 0.09 },
  { pass: FINE_PASS, maxStepCount: 4, settledError: 0.012, maxError: 0.028 },
];

function alignWarp(frame: LumaFrame, estimate: Warp, budget: WorkBudget): Warp | null {
  let warp = estimate;
  for (const { pass, maxStepCount, settledError, maxError } of SCHEDULE) {
    let error = Infinity;
    for (let step = 0; step < maxStepCount && error > settledError; step++) {
      const alignment = alignRing(frame, warp, pass, budget);
      const hasStalled = alignment.error > Math.max(MAX_RESIDUAL_ERROR, error * MAX_ERROR_RATIO);
      if (alignment.contrast < MIN_CONTRAST || alignment.error > maxError || hasStalled)
        return null;
      ({ warp, error } = alignment);
    }
  }
  return warp;
}

/** Aligns and reads the marker that lies within about 0.1 QR widths of `estimate`. */
export function fitMarker(frame: LumaFrame, estimate: Warp, budget: WorkBudget): Marker | null {
  const warp = alignWarp(frame, estimate, budget);
  if (warp === null) return null;
  const gapLevels = readGapLevels(frame, warp, budget);
  const match = gapLevels && matchCodeword(gapLevels, budget);
  if (match === null) return null;
  const { codeword, topSide, isCertain } = match;
  return { warp: rotateWarp(warp, topSide), codeword, isCertain };
}
