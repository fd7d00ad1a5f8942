import {
  DOT_PITCH,
  DOTS_PER_SIDE,
  QR_HALF_WIDTH,
  RING_CENTER_HALF_WIDTH,
  RING_INNER_HALF_WIDTH,
} from "@/label-format/marker-geometry";
import type { LumaFrame } from "../detector";
import type { WorkBudget } from "../work-budget";
import {
  createSideLine,
  RING_LINE,
  SAMPLES_PER_DOT,
  sampleLine,
  type SampleLine,
} from "./line-sampling";
import { rotateWarp, type Warp } from "./warp";

const QUIET_LINE = createSideLine(
  RING_CENTER_HALF_WIDTH - DOT_PITCH,
  (QR_HALF_WIDTH + RING_INNER_HALF_WIDTH) / 2,
  DOTS_PER_SIDE - 1,
);
const QR_LINE = createSideLine(0.4, 0.31, 12);

// Levels are shares of the light of the same side's quiet zone, so that shading cancels.
const MAX_DOT_LEVEL = 0.7;
/** Glare or a fingertip may hide a few dots. */
const MAX_MISSING_DOT_COUNT = 3;
/** Mean deviation within the quiet zone: 0.03 on a label, 0.1 in deep shadow, 0.27 in clutter. */
const MAX_QUIET_DEVIATION = 0.16;
/** A QR is half ink. */
const MIN_QR_LEVEL = 0.3;
const MAX_QR_LEVEL = 0.8;
/** Limits the vote of one link, so that a sharp side does not outweigh a motion-blurred one. */
const MIN_GAP_LEVEL = -0.05;
const MAX_GAP_LEVEL = 0.28;

const READING_WORK = 2000;

const samples = new Float64Array(RING_LINE.sampleCount);

function sampleMean(frame: LumaFrame, warp: Warp, line: SampleLine): number {
  sampleLine(frame, warp, line, samples);
  let sum = 0;
  for (let index = 0; index < line.sampleCount; index++) sum += samples[index];
  return sum / line.sampleCount;
}

/**
 * How much brighter each link is than the dots beside it, clockwise from the warp's top left.
 * Null unless the picture has the parts that all labels share: dots, quiet zone and QR.
 */
export function readGapLevels(frame: LumaFrame, warp: Warp, budget: WorkBudget): number[] | null {
  budget.remaining -= READING_WORK;
  const gapLevels: number[] = [];
  let missingDotCount = 0;
  let quietDeviation = 0;
  let qrLevel = 0;
  for (let side = 0; side < 4; side++) {
    const sideWarp = rotateWarp(warp, side);
    const white = sampleMean(frame, sideWarp, QUIET_LINE) + 1;
    for (let index = 0; index < QUIET_LINE.sampleCount; index++) {
      quietDeviation += Math.abs(samples[index] / white - 1) / (4 * QUIET_LINE.sampleCount);
    }
    qrLevel += sampleMean(frame, sideWarp, QR_LINE) / white / 4;
    sampleLine(frame, sideWarp, RING_LINE, samples);
    for (let link = 0; link < DOTS_PER_SIDE; link++) {
      const dot = link * SAMPLES_PER_DOT;
      const dots = (samples[dot] + samples[dot + SAMPLES_PER_DOT]) / 2;
      const gap = (samples[dot + 1] + 2 * samples[dot + 2] + samples[dot + 3]) / 4;
      gapLevels.push(Math.max(MIN_GAP_LEVEL, Math.min(MAX_GAP_LEVEL, (gap - dots) / white)));
      if (samples[dot] > MAX_DOT_LEVEL * white) missingDotCount++;
    }
  }
  const isLabel =
    missingDotCount <= MAX_MISSING_DOT_COUNT &&
    quietDeviation <= MAX_QUIET_DEVIATION &&
    qrLevel >= MIN_QR_LEVEL &&
    qrLevel <= MAX_QR_LEVEL;
  return isLabel ? gapLevels : null;
}
