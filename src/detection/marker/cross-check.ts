import type { LumaFrame } from "../detector";
import type { Point } from "../geometry";
import type { WorkBudget } from "../work-budget";
import type { Chord } from "./chord-scan";
import { getModuleVisibility } from "./module-visibility";

/** A position that the quiet zone and the ring appear to surround. */
export interface Candidate extends Point {
  /** Mean distance from the centre to the ring's inner edge. */
  radius: number;
  /** Luma of the quiet zone. */
  white: number;
  /** Expected mean luma of the QR, as a share of `white`. */
  qrLevel: number;
}

/** Where rays start, and the luma levels that they expect. */
interface RayOrigin extends Point {
  white: number;
  qrLevel: number;
  /** No three adjacent samples inside the QR average less. */
  darkest: number;
}

interface RayHit {
  /** Distance to the ring's inner edge, in steps. */
  stepCount: number;
  /** About 0.4 for a label; 0 if the ray met nothing like the quiet zone. */
  score: number;
}

/** Makes the quiet zone and the ring two samples wide each. */
const STEPS_PER_CHORD = 20;
/** A chord near a corner is shorter than the label is high. */
const MAX_VERTICAL_STEP_COUNT = 36;
const MAX_CENTERED_STEP_COUNT = 22;
/** A tilt of 55° leaves 0.57. It can lie along either axis, since buffers are in sensor orientation. */
const MIN_HEIGHT_PER_LENGTH = 0.5;

// Levels and scores are shares of the quiet zone's luma.
const MAX_LEVEL = 1.1;
const NOISE_ALLOWANCE = 8;
/** How far three adjacent samples of a QR may fall below its mean. */
const BLURRED_QR_DIP = 0.3;
const RESOLVED_QR_DIP = 0.5;
/** Four samples above this are blank paper, which is wider than the quiet zone. */
const BLANK_LEVEL = 0.95;
const QUIET_LEVEL = 0.95;
/** A chord's few samples give the QR's level only while its modules are blurred. */
const TYPICAL_QR_LEVEL = 0.69;
const BLURRED_CHORD_TRUST = 0.75;
/** Contrast beyond this counts less, so that a sharp module does not beat a gap in the ring. */
const FULL_EDGE_SCORE = 0.22;
const EXCESS_EDGE_WEIGHT = 0.3;
const FULL_RIDGE_SCORE = 0.12;
const DIM_QUIET_WEIGHT = 1.9;
const QR_LEVEL_WEIGHT = 1.4;
/** A ray stops after an edge this good, before it can take the label's margin for the quiet zone. */
const CONCLUSIVE_SCORE = 0.42;
/** One ray may pass through a gap in the ring, so only sums of rays face a high threshold. */
const MIN_RAY_SCORE = 0.07;
const MIN_SCORE_PER_AXIS = 0.34;
const MIN_TOTAL_SCORE = 1.6;
const ASYMMETRY_WEIGHT = 0.6;

const WORK = { ray: 20, sample: 6 };

/** Horizontal comes last, because the chord itself has already tested that direction. */
const CENTERED_AXES: readonly Point[] = [
  { x: Math.SQRT1_2, y: Math.SQRT1_2 },
  { x: Math.SQRT1_2, y: -Math.SQRT1_2 },
  { x: 1, y: 0 },
];

/** Arguments are levels: the ring, the quiet zone, the QR just inside it, and the whole ray's error. */
function scoreEdge(ring: number, quiet: number, inner: number, qrError: number): number {
  const edge = quiet - ring;
  const excess = edge > FULL_EDGE_SCORE ? edge - FULL_EDGE_SCORE : 0;
  const ridge = quiet - inner < FULL_RIDGE_SCORE ? quiet - inner : FULL_RIDGE_SCORE;
  const dimness = quiet < QUIET_LEVEL ? QUIET_LEVEL - quiet : 0;
  const penalty = DIM_QUIET_WEIGHT * dimness + QR_LEVEL_WEIGHT * (qrError < 0 ? -qrError : qrError);
  return edge - (1 - EXCESS_EDGE_WEIGHT) * excess + ridge - penalty;
}

/** Walks outwards until the picture cannot be the inside of a label, and returns the best edge. */
function castRay(
  frame: LumaFrame,
  origin: RayOrigin,
  step: Point,
  maxStepCount: number,
  budget: WorkBudget,
): RayHit {
  const { data, width, height, bytesPerRow } = frame;
  const { white, qrLevel } = origin;
  const { x: stepX, y: stepY } = step;
  const brightest = white * MAX_LEVEL + NOISE_ALLOWANCE;
  const darkestSum = 3 * origin.darkest;
  const blankSum = 4 * white * BLANK_LEVEL;
  let { x, y } = origin;
  // The last six samples, oldest first: three of the QR, two of the quiet zone, one of the ring.
  let inner2 = white * qrLevel;
  let inner1 = inner2;
  let inner0 = inner2;
  let quiet1 = inner2;
  let quiet0 = inner2;
  let ring1 = inner2;
  let innerSum = 0;
  let bestScore = 0;
  let bestIndex = 0;
  let index = 0;
  for (; index < maxStepCount && x >= 0 && y >= 0 && x < width && y < height; index++) {
    const ring0 = data[(y | 0) * bytesPerRow + (x | 0)];
    if (ring0 > brightest) break;
    const quiet = quiet1 + quiet0;
    innerSum += inner0;
    if (quiet > ring1 + ring0 && index >= 3) {
      const score = scoreEdge(
        (ring1 + ring0) / 2 / white,
        quiet / 2 / white,
        (inner2 + inner1 + inner0) / 3 / white,
        innerSum / (index + 1) / white - qrLevel,
      );
      if (score > bestScore) {
        bestScore = score;
        bestIndex = index;
      }
    } else if (bestScore > CONCLUSIVE_SCORE) break;
    if (inner0 + quiet < darkestSum || inner0 + quiet + inner1 > blankSum) break;
    inner2 = inner1;
    inner1 = inner0;
    inner0 = quiet1;
    quiet1 = quiet0;
    quiet0 = ring1;
    ring1 = ring0;
    x += stepX;
    y += stepY;
  }
  budget.remaining -= WORK.ray + WORK.sample * index;
  // The edge lies between the second and third newest samples.
  return { stepCount: bestIndex - 1.5, score: bestScore };
}

/** Looks for the ring's inner edge in eight directions, and gives up at the first that lacks it. */
export function crossCheckChord(
  frame: LumaFrame,
  chord: Chord,
  budget: WorkBudget,
): Candidate | null {
  const { white } = chord;
  const length = chord.right - chord.left;
  const visibility = getModuleVisibility(length);
  const trust = BLURRED_CHORD_TRUST * (1 - visibility);
  const qrLevel = TYPICAL_QR_LEVEL + (chord.qrLevel - TYPICAL_QR_LEVEL) * trust;
  const dip = BLURRED_QR_DIP + (RESOLVED_QR_DIP - BLURRED_QR_DIP) * visibility;
  const darkest = white * (qrLevel - dip);
  const origin = { x: chord.left + length / 2, y: chord.y, white, qrLevel, darkest };
  const verticalStep = length / STEPS_PER_CHORD;
  const up = castRay(frame, origin, { x: 0, y: -verticalStep }, MAX_VERTICAL_STEP_COUNT, budget);
  if (up.score < MIN_RAY_SCORE) return null;
  const down = castRay(frame, origin, { x: 0, y: verticalStep }, MAX_VERTICAL_STEP_COUNT, budget);
  const height = (up.stepCount + down.stepCount) * verticalStep;
  if (down.score < MIN_RAY_SCORE || height < length * MIN_HEIGHT_PER_LENGTH) return null;

  origin.y += ((down.stepCount - up.stepCount) * verticalStep) / 2;
  const step = (length + height) / 2 / STEPS_PER_CHORD;
  let score = up.score + down.score;
  let diameterSum = height;
  let axisCount = 1;
  for (const axis of CENTERED_AXES) {
    const forward = { x: axis.x * step, y: axis.y * step };
    const backward = { x: -forward.x, y: -forward.y };
    const ahead = castRay(frame, origin, forward, MAX_CENTERED_STEP_COUNT, budget);
    const behind = castRay(frame, origin, backward, MAX_CENTERED_STEP_COUNT, budget);
    const stepCount = ahead.stepCount + behind.stepCount;
    if (stepCount < STEPS_PER_CHORD / 2) return null;
    const asymmetry = Math.abs(ahead.stepCount - behind.stepCount) / stepCount;
    score += ahead.score + behind.score - ASYMMETRY_WEIGHT * asymmetry;
    axisCount++;
    if (score < MIN_SCORE_PER_AXIS * axisCount) return null;
    diameterSum += stepCount * step;
  }
  if (score < MIN_TOTAL_SCORE) return null;
  return { x: origin.x, y: origin.y, radius: diameterSum / axisCount / 2, white, qrLevel };
}
