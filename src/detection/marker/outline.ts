import { RING_INNER_HALF_WIDTH } from "@/label-format/marker-geometry";
import type { LumaFrame } from "../detector";
import type { Point } from "../geometry";
import type { WorkBudget } from "../work-budget";
import type { Candidate } from "./cross-check";
import { getPeakOffset } from "./peak-offset";
import { createAffineWarp, type Warp } from "./warp";

/** The ring's inner edge along one normal. */
interface Side {
  distance: number;
  score: number;
}

/** Two parallel sides, whose normals point towards `angle` and away from it. */
interface SidePair {
  angle: number;
  /** Distances along the normal: from the candidate to the middle, and between the sides. */
  centerOffset: number;
  width: number;
  score: number;
}

/** Normals 15° apart: a side that is 7.5° off still stays inside the quiet zone. */
const DIRECTION_COUNT = 12;
/** Foreshortening narrows the angle between adjacent sides, but not below 45°. */
const MIN_DIRECTION_GAP = 3;
const SKEW_WEIGHT = 0.035;

// Lengths are in candidate radii. The range covers a label that is foreshortened by half.
const PROFILE_START = 0.25;
const PROFILE_STEP = 0.085;
const PROFILE_LENGTH = 14;
/** Averaging along the side evens out both the ring's gaps and the QR's modules. */
const LANE_COUNT = 5;
const LANE_SPACING = 0.2;

// Levels are shares of the quiet zone's luma.
const QUIET_ERROR_WEIGHT = 2.6;
/** The label's margin looks like a quiet zone, except that the ring inside it is darker than a QR. */
const MAX_QR_DIP = 0.1;
const DARK_QR_WEIGHT = 1.5;
/** The ring's inner edge lies this many steps beyond the quiet zone's outer sample. */
const EDGE_OFFSET = 0.3;
/** Four sides of a label score about 0.3 each, and less when blurred. */
const MIN_OUTLINE_SCORE = 0.35;

const OUTLINE_WORK = 5000;

const profile = new Float64Array(PROFILE_LENGTH);

/** Fills `profile` with the mean level at each distance along the normal. */
function sampleProfile(frame: LumaFrame, candidate: Candidate, angle: number): void {
  const { data, bytesPerRow } = frame;
  const normalX = Math.cos(angle) * candidate.radius;
  const normalY = Math.sin(angle) * candidate.radius;
  const laneX = -normalY * LANE_SPACING;
  const laneY = normalX * LANE_SPACING;
  const firstLaneX = candidate.x - (laneX * (LANE_COUNT - 1)) / 2;
  const firstLaneY = candidate.y - (laneY * (LANE_COUNT - 1)) / 2;
  for (let index = 0; index < PROFILE_LENGTH; index++) {
    const distance = PROFILE_START + index * PROFILE_STEP;
    let x = firstLaneX + normalX * distance;
    let y = firstLaneY + normalY * distance;
    let sum = 0;
    for (let lane = 0; lane < LANE_COUNT; lane++) {
      // Beyond the first or last row the sample is undefined, and counts as 0.
      sum += data[(y | 0) * bytesPerRow + (x | 0)] | 0;
      x += laneX;
      y += laneY;
    }
    profile[index] = sum / LANE_COUNT / candidate.white;
  }
}

function findSide(frame: LumaFrame, candidate: Candidate, angle: number): Side {
  sampleProfile(frame, candidate, angle);
  const minQrLevel = candidate.qrLevel - MAX_QR_DIP;
  let bestScore = -Infinity;
  let bestIndex = 0;
  // `index` is the outer of the quiet zone's two samples.
  for (let index = 3; index < PROFILE_LENGTH - 1; index++) {
    const quietError = Math.abs((profile[index - 1] + profile[index]) / 2 - 1);
    const qrDarkness = Math.max(0, minQrLevel - Math.min(profile[index - 3], profile[index - 2]));
    const ring = profile[index + 1];
    const score = 1 - ring - QUIET_ERROR_WEIGHT * quietError - DARK_QR_WEIGHT * qrDarkness;
    if (score > bestScore) {
      bestScore = score;
      bestIndex = index;
    }
  }
  const distance = (PROFILE_START + (bestIndex + EDGE_OFFSET) * PROFILE_STEP) * candidate.radius;
  return { distance, score: bestScore };
}

function findSidePair(frame: LumaFrame, candidate: Candidate, angle: number): SidePair {
  const ahead = findSide(frame, candidate, angle);
  const behind = findSide(frame, candidate, angle + Math.PI);
  return {
    angle,
    centerOffset: (ahead.distance - behind.distance) / 2,
    width: ahead.distance + behind.distance,
    score: ahead.score + behind.score,
  };
}

function refineAngle(pairs: SidePair[], index: number): SidePair {
  const before = pairs[(index + DIRECTION_COUNT - 1) % DIRECTION_COUNT];
  const after = pairs[(index + 1) % DIRECTION_COUNT];
  const pair = pairs[index];
  const offset = getPeakOffset(before.score, pair.score, after.score);
  return { ...pair, angle: pair.angle + (offset * Math.PI) / DIRECTION_COUNT };
}

function scalePoint({ x, y }: Point, factor: number): Point {
  return { x: x * factor, y: y * factor };
}

function intersectSidePairs(origin: Point, uPair: SidePair, vPair: SidePair): Warp {
  // Each step runs along the other pair's sides, and advances one pixel along its own normal.
  const determinant = Math.sin(vPair.angle - uPair.angle);
  const uStep = scalePoint(
    { x: Math.sin(vPair.angle), y: -Math.cos(vPair.angle) },
    1 / determinant,
  );
  const vStep = scalePoint(
    { x: -Math.sin(uPair.angle), y: Math.cos(uPair.angle) },
    1 / determinant,
  );
  return createAffineWarp(
    {
      x: origin.x + uStep.x * uPair.centerOffset + vStep.x * vPair.centerOffset,
      y: origin.y + uStep.y * uPair.centerOffset + vStep.y * vPair.centerOffset,
    },
    scalePoint(uStep, uPair.width / (2 * RING_INNER_HALF_WIDTH)),
    scalePoint(vStep, vPair.width / (2 * RING_INNER_HALF_WIDTH)),
  );
}

/** The parallelogram that best follows the ring's inner edge, to about 0.05 QR widths. */
export function findOutline(
  frame: LumaFrame,
  candidate: Candidate,
  budget: WorkBudget,
): Warp | null {
  budget.remaining -= OUTLINE_WORK;
  const pairs = Array.from({ length: DIRECTION_COUNT }, (_, index) =>
    findSidePair(frame, candidate, (index * Math.PI) / DIRECTION_COUNT),
  );
  let best = { uIndex: 0, vIndex: 0, score: -Infinity };
  for (let uIndex = 0; uIndex < DIRECTION_COUNT; uIndex++) {
    const lastIndex = Math.min(DIRECTION_COUNT - 1, uIndex + DIRECTION_COUNT - MIN_DIRECTION_GAP);
    for (let vIndex = uIndex + MIN_DIRECTION_GAP; vIndex <= lastIndex; vIndex++) {
      const skew = vIndex - uIndex - DIRECTION_COUNT / 2;
      const score = pairs[uIndex].score + pairs[vIndex].score - SKEW_WEIGHT * skew * skew;
      if (score > best.score) best = { uIndex, vIndex, score };
    }
  }
  if (best.score < MIN_OUTLINE_SCORE) return null;
  return intersectSidePairs(
    candidate,
    refineAngle(pairs, best.uIndex),
    refineAngle(pairs, best.vIndex),
  );
}
