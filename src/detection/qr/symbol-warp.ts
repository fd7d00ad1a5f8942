import { createHomography, projectPoint, type Homography } from "../homography";
import { FINDER_INSET, getFinderQuad, type FinderTriple } from "./finder-triple";
import type { ModuleBasis } from "./module-basis";

/** A cubic polynomial's coefficients, and their covariance for a Kalman filter. */
interface Displacement {
  coefficients: Float64Array;
  covariance: Float64Array;
}

/**
 * Maps module coordinates to the frame: a cubic displacement along each axis, which models a can
 * or a bag, followed by a homography. The symbol covers 0 to `moduleCount` on both axes.
 */
export interface SymbolWarp {
  moduleCount: number;
  /** Maps the unit square to the finder centres. */
  homography: Homography;
  displacements: readonly [u: Displacement, v: Displacement];
}

/**
 * Prior standard deviation of each term, in symbol widths, where s runs from -1 to 1 along the
 * displaced axis and t across it: 1, s, t, s², st, t², s³, s²t, st², t³. A can's large terms are
 * s² and t² when it is seen from the side, and s³.
 */
const PRIOR_DEVIATIONS = [0.05, 0.05, 0.05, 0.025, 0.008, 0.02, 0.01, 0.004, 0.004, 0.004];
const TERM_COUNT = PRIOR_DEVIATIONS.length;
const AFFINE_TERM_COUNT = 3;

const terms = new Float64Array(TERM_COUNT);
const gains = new Float64Array(TERM_COUNT);

function createDisplacement(moduleCount: number, flexibility: number): Displacement {
  const covariance = new Float64Array(TERM_COUNT * TERM_COUNT);
  PRIOR_DEVIATIONS.forEach((deviation, index) => {
    const scale = index < AFFINE_TERM_COUNT ? moduleCount : moduleCount * flexibility;
    covariance[index * (TERM_COUNT + 1)] = (deviation * scale) ** 2;
  });
  return { coefficients: new Float64Array(TERM_COUNT), covariance };
}

/** `flexibility` scales the expected curvature: 0 is a plane, and 1 is a can. */
export function createSymbolWarp(triple: FinderTriple, flexibility: number): SymbolWarp {
  const { moduleCount } = triple;
  return {
    moduleCount,
    homography: createHomography(getFinderQuad(triple)),
    displacements: [
      createDisplacement(moduleCount, flexibility),
      createDisplacement(moduleCount, flexibility),
    ],
  };
}

function evaluateCubic(c: Float64Array, s: number, t: number): number {
  return (
    c[0] +
    t * (c[2] + t * (c[5] + t * c[9])) +
    s * (c[1] + t * (c[4] + t * c[8]) + s * (c[3] + t * c[7] + s * c[6]))
  );
}

function projectModule(
  { moduleCount, homography, displacements }: SymbolWarp,
  u: number,
  v: number,
) {
  const s = (2 * u) / moduleCount - 1;
  const t = (2 * v) / moduleCount - 1;
  const span = moduleCount - 2 * FINDER_INSET;
  return projectPoint(
    homography,
    (u + evaluateCubic(displacements[0].coefficients, s, t) - FINDER_INSET) / span,
    (v + evaluateCubic(displacements[1].coefficients, t, s) - FINDER_INSET) / span,
  );
}

/** The warp's linear approximation at (u, v). */
export function getWarpBasis(warp: SymbolWarp, u: number, v: number): ModuleBasis {
  const { x, y } = projectModule(warp, u, v);
  const right = projectModule(warp, u + 0.1, v);
  const below = projectModule(warp, u, v + 0.1);
  return {
    x,
    y,
    ux: 10 * (right.x - x),
    uy: 10 * (right.y - y),
    vx: 10 * (below.x - x),
    vy: 10 * (below.y - y),
  };
}

/** The symbol at (u, v) lies `offset` modules farther along `axis` than the warp says. */
export interface OffsetMeasurement {
  u: number;
  v: number;
  axis: 0 | 1;
  offset: number;
  variance: number;
}

/** One Kalman update. */
export function correctWarp(warp: SymbolWarp, measurement: OffsetMeasurement): void {
  const { u, v, axis, offset } = measurement;
  const { coefficients, covariance } = warp.displacements[axis];
  const s = (2 * (axis === 0 ? u : v)) / warp.moduleCount - 1;
  const t = (2 * (axis === 0 ? v : u)) / warp.moduleCount - 1;
  const count = TERM_COUNT;
  const h = terms;
  const gain = gains;
  h.set([1, s, t, s * s, s * t, t * t, s * s * s, s * s * t, s * t * t, t * t * t]);
  let variance = measurement.variance;
  for (let row = 0, index = 0; row < count; row++) {
    let sum = 0;
    for (let column = 0; column < count; column++) sum += covariance[index++] * h[column];
    gain[row] = sum;
    variance += sum * h[row];
  }
  for (let row = 0, index = 0; row < count; row++) {
    const scaledGain = gain[row] / variance;
    coefficients[row] += scaledGain * offset;
    for (let column = 0; column < count; column++) covariance[index++] -= scaledGain * gain[column];
  }
}
