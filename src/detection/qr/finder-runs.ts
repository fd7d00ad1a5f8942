import type { WorkBudget } from "../work-budget";
import { translateBasis, type ModuleBasis } from "./module-basis";
import { sampleLattice, type FrameContext } from "./sample-lattice";

/** `count` luma values of `data`, `stride` apart. */
export interface ScanLine {
  data: Uint8Array;
  start: number;
  stride: number;
  count: number;
}

/** A finder pattern's 1:1:3:1:1 profile on a line, in units of the line's samples. */
export interface FinderRun {
  /** 0 is the line's first sample. */
  center: number;
  moduleSize: number;
  /** True for light modules on a dark ground. */
  isInverted: boolean;
  /** Luma difference between the pattern's two rings. */
  contrast: number;
}

export interface RunCriteria {
  /** Smaller luma swings count as noise. */
  minSwing: number;
  /** Luma difference between the two sides of a ring, over the core's swing. */
  maxAsymmetry: number;
}

/** The outer ring's swing over the core's. Blur lowers it; a core in a brand colour raises it. */
const MIN_SWING_RATIO = 0.22;
const MAX_SWING_RATIO = 3;
/** Swings below this share of a known pattern's contrast are ignored near it. */
const MIN_SWING_SHARE = 0.4;
/** Span of the inner ring over that of the outer: 4 / 6, against 1 / 2 for regular stripes. */
const MIN_RING_SPAN_RATIO = 0.52;
/** Allowed error of each edge-to-similar-edge distance, in modules. */
const EDGE_TOLERANCE = 0.6;
/** Work units beyond one for each sample, measured on Hermes. */
const WORK_PER_EXTREMUM = 7;
const WORK_PER_EDGE_MEASUREMENT = 70;
const WORK_PER_LINE = 20;

/** A row of a 2160p frame has fewer, even in pure noise. Further extrema are ignored. */
const MAX_EXTREMUM_COUNT = 4096;
const extremumIndices = new Int32Array(MAX_EXTREMUM_COUNT);
const lineBuffer = new Uint8Array(1024);

/** Fills `extremumIndices` with alternating minima and maxima, starting with a minimum. */
function findExtrema({ data, start, stride, count }: ScanLine, minSwing: number): number {
  const indices = extremumIndices;
  const end = start + count * stride;
  let extremumCount = 0;
  let index = start;
  while (index < end && extremumCount < MAX_EXTREMUM_COUNT) {
    let extremumIndex = index;
    let extremum = data[index];
    for (let limit = extremum + minSwing; index < end; index += stride) {
      const value = data[index];
      if (value < extremum) {
        extremum = value;
        extremumIndex = index;
        limit = value + minSwing;
      } else if (value > limit) break;
    }
    if (index >= end) break;
    indices[extremumCount++] = extremumIndex;
    extremum = -1;
    for (let limit = -1; index < end; index += stride) {
      const value = data[index];
      if (value > extremum) {
        extremum = value;
        extremumIndex = index;
        limit = value - minSwing;
      } else if (value < limit) break;
    }
    if (index < end) indices[extremumCount++] = extremumIndex;
  }
  return extremumCount;
}

/** Index, with fraction, at which luma first crosses `level`; NaN if not within `maxStepCount`. */
function findCrossing(
  data: Uint8Array,
  startIndex: number,
  step: number,
  level: number,
  maxStepCount: number,
): number {
  let previous = data[startIndex] - level;
  for (let stepCount = 1; stepCount <= maxStepCount; stepCount++) {
    const current = data[startIndex + stepCount * step] - level;
    if (current * previous <= 0) {
      return startIndex + step * (stepCount - current / (current - previous));
    }
    previous = current;
  }
  return NaN;
}

/** The rings' level, unless the core is too weak to cross it clearly. */
function getCoreLevel(innerRing: number, ringLevel: number, core: number): number {
  const halfSwing = (core - innerRing) / 2;
  return halfSwing * halfSwing < (ringLevel - innerRing) ** 2 ? innerRing + halfSwing : ringLevel;
}

/** Measures the six edges around the five extrema that start at `first`. */
function measureRun({ data, start, stride, count }: ScanLine, first: number): FinderRun | null {
  const outerLeft = extremumIndices[first];
  const innerLeft = extremumIndices[first + 1];
  const innerRight = extremumIndices[first + 3];
  const outerRight = extremumIndices[first + 4];
  const leftLevel = (data[outerLeft] + data[innerLeft]) / 2;
  const rightLevel = (data[outerRight] + data[innerRight]) / 2;
  const reach = (outerRight - outerLeft) / stride / 2;
  const edge1 = findCrossing(data, outerLeft, stride, leftLevel, reach);
  const core = data[extremumIndices[first + 2]];
  const edge2 = findCrossing(
    data,
    innerLeft,
    stride,
    getCoreLevel(data[innerLeft], leftLevel, core),
    reach,
  );
  const edge3 = findCrossing(
    data,
    innerRight,
    -stride,
    getCoreLevel(data[innerRight], rightLevel, core),
    reach,
  );
  const edge4 = findCrossing(data, outerRight, -stride, rightLevel, reach);
  // Distances between similar edges do not depend on ink spread or the threshold.
  const innerModuleSize = (edge3 - edge1 + edge4 - edge2) / 8;
  const tolerance = EDGE_TOLERANCE * innerModuleSize;
  if (!(Math.abs(edge3 - edge1 - 4 * innerModuleSize) < tolerance)) return null;
  const leftCount = (outerLeft - start) / stride;
  const rightCount = count - 1 - (outerRight - start) / stride;
  const edge0 = findCrossing(data, outerLeft, -stride, leftLevel, Math.min(reach, leftCount));
  if (!(Math.abs(edge2 - edge0 - 2 * innerModuleSize) < tolerance)) return null;
  const edge5 = findCrossing(data, outerRight, stride, rightLevel, Math.min(reach, rightCount));
  if (!(Math.abs(edge5 - edge3 - 2 * innerModuleSize) < tolerance)) return null;
  return {
    center: ((edge0 + edge1 + edge4 + edge5) / 4 - start) / stride,
    moduleSize: (edge4 + edge5 - edge0 - edge1) / 12 / stride,
    isInverted: first % 2 === 1,
    contrast: Math.abs(leftLevel + rightLevel - data[outerLeft] - data[outerRight]),
  };
}

/** For lines near a pattern of known `contrast`, where a shadow or highlight is tolerated. */
export function getLenientCriteria(contrast: number): RunCriteria {
  return { minSwing: MIN_SWING_SHARE * contrast, maxAsymmetry: Infinity };
}

/** Finds finder profiles of both polarities. */
export function findFinderRuns(
  line: ScanLine,
  criteria: RunCriteria,
  budget: WorkBudget,
): FinderRun[] {
  const maxSquaredAsymmetry = criteria.maxAsymmetry ** 2;
  const { data } = line;
  const indices = extremumIndices;
  const extremumCount = findExtrema(line, criteria.minSwing);
  budget.remaining -= WORK_PER_LINE + line.count + WORK_PER_EXTREMUM * extremumCount;
  const runs: FinderRun[] = [];
  for (let first = 0; first + 4 < extremumCount; first++) {
    const innerLeftIndex = indices[first + 1];
    const innerRightIndex = indices[first + 3];
    const outerSpan = indices[first + 4] - indices[first];
    if (innerRightIndex - innerLeftIndex < MIN_RING_SPAN_RATIO * outerSpan) continue;
    const innerLeft = data[innerLeftIndex];
    const innerRight = data[innerRightIndex];
    const coreSwing = (innerLeft + innerRight) / 2 - data[indices[first + 2]];
    const innerAsymmetry = (innerLeft - innerRight) / coreSwing;
    if (innerAsymmetry * innerAsymmetry > maxSquaredAsymmetry) continue;
    const outerLeft = data[indices[first]];
    const outerRight = data[indices[first + 4]];
    const outerAsymmetry = (outerLeft - outerRight) / coreSwing;
    if (outerAsymmetry * outerAsymmetry > maxSquaredAsymmetry) continue;
    const swingRatio = (innerLeft + innerRight - outerLeft - outerRight) / (2 * coreSwing);
    if (swingRatio < MIN_SWING_RATIO || swingRatio > MAX_SWING_RATIO) continue;
    budget.remaining -= WORK_PER_EDGE_MEASUREMENT;
    const run = measureRun(line, first);
    if (run !== null) runs.push(run);
  }
  return runs;
}

/** Finds profiles near a known `contrast`, between two steps along the u axis of `basis`. */
export function findFinderRunsAlong(
  context: FrameContext,
  basis: ModuleBasis,
  [firstStep, lastStep]: readonly [number, number],
  contrast: number,
): FinderRun[] {
  const count = lastStep - firstStep + 1;
  const samples = sampleLattice(context, translateBasis(basis, firstStep, 0), count, 1);
  const data = lineBuffer;
  for (let index = 0; index < count; index++) data[index] = samples[index];
  const runs = findFinderRuns(
    { data, start: 0, stride: 1, count },
    getLenientCriteria(contrast),
    context.budget,
  );
  for (const run of runs) run.center += firstStep;
  return runs;
}
