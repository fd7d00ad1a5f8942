import type { Point, Quad } from "../geometry";
import {
  getModuleArea,
  getModuleDistance,
  translateBasis,
  transposeBasis,
  type ModuleBasis,
} from "./module-basis";
import { RING_RADIUS, type Finder } from "./refine-finder";
import { sampleLattice, type FrameContext } from "./sample-lattice";

/** A symbol's three finder patterns, each with u towards the right and v towards the bottom. */
export interface FinderTriple {
  topLeft: Finder;
  topRight: Finder;
  bottomLeft: Finder;
  moduleCount: number;
  /** Correlation with the two timing patterns, from -1 to 1. */
  timingCorrelation: number;
}

/** Distance from a finder pattern's centre to the symbol's edge, in modules. */
export const FINDER_INSET = 3.5;
export const MIN_MODULE_COUNT = 21;
const MAX_MODULE_COUNT = 177;
const MODULES_PER_VERSION = 4;
/** Relative error of the module size that a finder pattern gives. */
const MODULE_SIZE_TOLERANCE = 0.13;
/** Heavy blur or damage lowers a true symbol's correlation to this. */
const MIN_TIMING_CORRELATION = 0.35;
/** One timing pattern alone gives 0.5, and random modules in place of the other add little. */
const CONFIRMED_TIMING_CORRELATION = 0.7;
/** The finders' distance decides between module counts whose correlations are this close. */
const DISTANCE_ERROR_WEIGHT = 0.25;
/** Modules over which a timing pattern is taken as straight. */
const TIMING_SEGMENT_LENGTH = 5;
/** At this distance between opposite finders, measured perspective equals its own noise. */
const PERSPECTIVE_DIAGONAL_PX = 100;
/** Keeps the fourth corner in front of the camera, however wrong the finders' heights are. */
const MIN_RELATIVE_DEPTH = 0.7;

/** The point at `t` of the cubic from `start` to `end` whose tangents are their u axes. */
function interpolateCurve(start: ModuleBasis, end: ModuleBasis, length: number, t: number): Point {
  const endWeight = t * t * (3 - 2 * t);
  const startTangent = length * t * (1 - t) * (1 - t);
  const endTangent = -length * t * t * (1 - t);
  return {
    x: start.x + endWeight * (end.x - start.x) + startTangent * start.ux + endTangent * end.ux,
    y: start.y + endWeight * (end.y - start.y) + startTangent * start.uy + endTangent * end.uy,
  };
}

/** Samples the timing pattern between two finders, from one separator to the other. */
function sampleTimingPattern(
  context: FrameContext,
  first: ModuleBasis,
  second: ModuleBasis,
  moduleCount: number,
): number[] {
  const start = translateBasis(first, 0, RING_RADIUS);
  const end = translateBasis(second, 0, RING_RADIUS);
  const length = moduleCount - 2 * FINDER_INSET;
  const lastIndex = length - RING_RADIUS - 1;
  const values: number[] = [];
  for (let index = RING_RADIUS + 1; index <= lastIndex; index += TIMING_SEGMENT_LENGTH) {
    const { x, y } = interpolateCurve(start, end, length, index / length);
    const next = interpolateCurve(start, end, length, (index + TIMING_SEGMENT_LENGTH) / length);
    const ux = (next.x - x) / TIMING_SEGMENT_LENGTH;
    const uy = (next.y - y) / TIMING_SEGMENT_LENGTH;
    const count = Math.min(TIMING_SEGMENT_LENGTH, lastIndex - index + 1);
    const samples = sampleLattice(context, { x, y, ux, uy, vx: 0, vy: 0 }, count, 1);
    for (let offset = 0; offset < count; offset++) values.push(samples[offset]);
  }
  return values;
}

/** Correlation of successive differences with light, dark, light. Differences remove lighting. */
function correlateWithTiming(values: number[]): number {
  let product = 0;
  let energy = 1;
  for (let index = 1; index < values.length; index++) {
    const difference = values[index] - values[index - 1];
    product += index % 2 === 0 ? difference : -difference;
    energy += difference * difference;
  }
  return product / Math.sqrt((values.length - 1) * energy);
}

function getTimingCorrelation(
  context: FrameContext,
  [topLeft, topRight, bottomLeft]: readonly Finder[],
  moduleCount: number,
): number {
  const lines = [
    sampleTimingPattern(context, topLeft, topRight, moduleCount),
    sampleTimingPattern(context, transposeBasis(topLeft), transposeBasis(bottomLeft), moduleCount),
  ];
  const correlation = (correlateWithTiming(lines[0]) + correlateWithTiming(lines[1])) / 2;
  return topLeft.isInverted ? -correlation : correlation;
}

/** Modules between two finders. The geometric mean is exact under perspective. */
export function getFinderDistance(first: ModuleBasis, second: ModuleBasis): number {
  return Math.sqrt(getModuleDistance(first, second) * getModuleDistance(second, first));
}

/** Chooses the module count that the timing patterns confirm; null if they confirm none. */
export function createFinderTriple(
  context: FrameContext,
  finders: readonly Finder[],
): FinderTriple | null {
  const [topLeft, topRight, bottomLeft] = finders;
  const distance =
    (getFinderDistance(topLeft, topRight) + getFinderDistance(topLeft, bottomLeft)) / 2;
  const tolerance = Math.max(MODULES_PER_VERSION, MODULE_SIZE_TOLERANCE * distance);
  let best: FinderTriple | null = null;
  let bestScore = -Infinity;
  for (let count = MIN_MODULE_COUNT; count <= MAX_MODULE_COUNT; count += MODULES_PER_VERSION) {
    const error = Math.abs(count - 2 * FINDER_INSET - distance);
    if (error > tolerance) continue;
    const timingCorrelation = getTimingCorrelation(context, finders, count);
    const score = timingCorrelation - DISTANCE_ERROR_WEIGHT * (error / tolerance) ** 2;
    if (score > bestScore && timingCorrelation > MIN_TIMING_CORRELATION) {
      best = { topLeft, topRight, bottomLeft, moduleCount: count, timingCorrelation };
      bestScore = score;
    }
  }
  return best;
}

/** Whether both timing patterns are present. Finders of adjacent symbols can pass a weaker test. */
export function isConfirmed(triple: FinderTriple | null): boolean {
  return triple !== null && triple.timingCorrelation > CONFIRMED_TIMING_CORRELATION;
}

/** Runs `attempts` until one gives a confirmed triple, else returns the best of them. */
export function selectBestTriple<Attempt>(
  attempts: readonly Attempt[],
  createTriple: (attempt: Attempt) => FinderTriple | null,
): FinderTriple | null {
  let best: FinderTriple | null = null;
  for (const attempt of attempts) {
    const triple = createTriple(attempt);
    if (isConfirmed(triple)) return triple;
    if (triple && triple.timingCorrelation > (best?.timingCorrelation ?? 0)) best = triple;
  }
  return best;
}

/** Depth of `finder` relative to `topLeft`, from their heights across the line that joins them. */
function getRelativeDepth(topLeft: ModuleBasis, finder: ModuleBasis): number {
  function getHeight(basis: ModuleBasis): number {
    return getModuleArea(basis) / Math.hypot(basis.ux, basis.uy);
  }
  return Math.max(MIN_RELATIVE_DEPTH, getHeight(topLeft) / getHeight(finder));
}

/** The three finder centres, and the centre that a fourth finder would have, clockwise. */
export function getFinderQuad({ topLeft, topRight, bottomLeft }: FinderTriple): Quad {
  const sidePx = Math.hypot(topRight.x - bottomLeft.x, topRight.y - bottomLeft.y);
  // A small symbol has little perspective, and its finders' heights are mostly noise.
  const trust = sidePx ** 2 / (sidePx ** 2 + PERSPECTIVE_DIAGONAL_PX ** 2);
  const rightDepth = getRelativeDepth(topLeft, topRight) ** trust;
  const bottomDepth =
    getRelativeDepth(transposeBasis(topLeft), transposeBasis(bottomLeft)) ** trust;
  const depth = rightDepth + bottomDepth - 1;
  const bottomRight = {
    x: (rightDepth * topRight.x + bottomDepth * bottomLeft.x - topLeft.x) / depth,
    y: (rightDepth * topRight.y + bottomDepth * bottomLeft.y - topLeft.y) / depth,
  };
  return [topLeft, topRight, bottomRight, bottomLeft];
}
