import {
  getModuleArea,
  getModuleDistance,
  rotateBasis,
  scaleBasis,
  translateBasis,
  type ModuleBasis,
} from "./module-basis";
import { sampleLattice, type FrameContext } from "./sample-lattice";

/** A finder pattern; the origin is its centre. */
export interface Finder extends ModuleBasis {
  /** True for light modules on a dark ground. */
  isInverted: boolean;
  /** Luma difference between the pattern's two rings. */
  contrast: number;
}

/** Distance from the centre to the middle of the outer ring, in modules. */
export const RING_RADIUS = 3;
/** A fit with one side on the wrong ring keeps less than this share of the true contrast. */
export const SLIPPED_CONTRAST_RATIO = 0.8;
/** Each side is probed at its middle and this many modules to either side. */
const PROBE_SPACING = 1.6;
/** The phase is linear in the offset, so a true finder converges in two or three. */
const MAX_ITERATION_COUNT = 4;
/** An iteration that moves no side by more than this many modules is the last. */
const CONVERGED_OFFSET = 0.08;
/** A fit that still moves a side by this many modules has not found a ring. */
const DIVERGED_OFFSET = 0.35;
/** A fit that ends more modules than this from its estimate has left the pattern. */
const MAX_DISPLACEMENT = 1.5;
/** Luma levels; less is indistinguishable from sensor noise. */
const MIN_CONTRAST = 5;
/** A core printed in a brand colour keeps this share of the ring's contrast. */
const MIN_CORE_CONTRAST_RATIO = 0.3;
/** Modules from the centre; the core ends at 1.5. */
const CORE_PROBE_RADIUS = 0.9;
const WORK_PER_SIDE = 200;

interface SideMeasurement {
  /** Outward displacement of the ring, in modules. */
  offset: number;
  /** Change of `offset` for each module along the side. */
  slope: number;
  contrast: number;
  innerRingLuma: number;
}

/** Across a side, luma is close to a sinusoid with a period of two modules; this reads its phase. */
function measureSide(context: FrameContext, basis: ModuleBasis, sign: number): SideMeasurement {
  const origin = translateBasis(basis, RING_RADIUS - 1, -PROBE_SPACING);
  const samples = sampleLattice(context, scaleBasis(origin, 0.5, PROBE_SPACING), 5, 3);
  context.budget.remaining -= WORK_PER_SIDE;
  const [first, middle, last] = [0, 5, 10].map((index) => ({
    cosine: sign * ((samples[index] + samples[index + 4]) / 2 - samples[index + 2]),
    sine: sign * (samples[index + 1] - samples[index + 3]),
  }));
  const cosine = first.cosine + middle.cosine + last.cosine;
  const sine = first.sine + middle.sine + last.sine;
  const outerPower = (first.cosine ** 2 + first.sine ** 2 + last.cosine ** 2 + last.sine ** 2) / 2;
  const meanPower = (cosine * cosine + sine * sine) / 9;
  // The sine of the outer probes' phase difference. A probe without contrast makes it small.
  const phaseDifference =
    (last.sine * first.cosine - last.cosine * first.sine) / Math.max(1, outerPower, meanPower);
  return {
    offset: Math.atan2(sine, cosine) / Math.PI,
    slope: phaseDifference / (2 * Math.PI * PROBE_SPACING),
    contrast: cosine / 3,
    innerRingLuma: (samples[0] + samples[5] + samples[10]) / 3,
  };
}

function measureSides(context: FrameContext, basis: ModuleBasis, sign: number) {
  const sides: SideMeasurement[] = [];
  for (let side = basis; sides.length < 4; side = rotateBasis(side)) {
    sides.push(measureSide(context, side, sign));
  }
  return sides;
}

function moveToSides(basis: ModuleBasis, [right, bottom, left, top]: SideMeasurement[]) {
  const { ux, uy, vx, vy } = basis;
  const center = translateBasis(
    basis,
    (right.offset - left.offset) / 2,
    (bottom.offset - top.offset) / 2,
  );
  const scaleU = 1 + (right.offset + left.offset) / (2 * RING_RADIUS);
  const scaleV = 1 + (bottom.offset + top.offset) / (2 * RING_RADIUS);
  const shearU = -(bottom.slope + top.slope) / 2;
  const shearV = (right.slope + left.slope) / 2;
  return {
    x: center.x,
    y: center.y,
    ux: scaleU * ux + shearU * vx,
    uy: scaleU * uy + shearU * vy,
    vx: scaleV * vx + shearV * ux,
    vy: scaleV * vy + shearV * uy,
  };
}

/** The weakest of five points. A fit that has slipped by a module has one on the inner ring. */
function measureCoreContrast(
  context: FrameContext,
  basis: ModuleBasis,
  sign: number,
  innerRingLuma: number,
): number {
  const lattice = translateBasis(scaleBasis(basis, CORE_PROBE_RADIUS, CORE_PROBE_RADIUS), -1, -1);
  const samples = sampleLattice(context, lattice, 3, 3);
  return Math.min(...[1, 3, 4, 5, 7].map((index) => sign * (innerRingLuma - samples[index])));
}

/** Fits position and axes to the outer ring, from an estimate that is within 0.7 modules. */
export function refineFinder(
  context: FrameContext,
  estimate: ModuleBasis,
  isInverted: boolean,
): Finder | null {
  const sign = isInverted ? -1 : 1;
  let basis = estimate;
  let sides: SideMeasurement[] = [];
  let largestOffset = Infinity;
  for (let count = 0; count < MAX_ITERATION_COUNT && largestOffset > CONVERGED_OFFSET; count++) {
    sides = measureSides(context, basis, sign);
    basis = moveToSides(basis, sides);
    largestOffset = Math.max(...sides.map((side) => Math.abs(side.offset)));
  }
  const contrast = sides.reduce((sum, side) => sum + side.contrast, 0) / 4;
  const innerRingLuma = sides.reduce((sum, side) => sum + side.innerRingLuma, 0) / 4;
  const coreContrast = measureCoreContrast(context, basis, sign, innerRingLuma);
  const isFinder =
    largestOffset < DIVERGED_OFFSET &&
    contrast > MIN_CONTRAST &&
    coreContrast > MIN_CORE_CONTRAST_RATIO * contrast &&
    getModuleArea(basis) > 0 &&
    getModuleDistance(estimate, basis) < MAX_DISPLACEMENT;
  return isFinder ? createFinder(basis, isInverted, contrast) : null;
}

export function createFinder(basis: ModuleBasis, isInverted: boolean, contrast: number): Finder {
  const { x, y, ux, uy, vx, vy } = basis;
  return { x, y, ux, uy, vx, vy, isInverted, contrast };
}
