import type { Point } from "../geometry";
import { findFinderRunsAlong, type FinderRun } from "./finder-runs";
import type { ModuleBasis } from "./module-basis";
import { refineFinder, type Finder } from "./refine-finder";
import type { FrameContext } from "./sample-lattice";

/** A finder profile seen in one direction. `moduleSize` is in pixels. */
export interface FinderCandidate extends Point {
  moduleSize: number;
  isInverted: boolean;
  contrast: number;
}

/** Chord directions, 22.5° apart. Each is far from the one before, so the centre settles early. */
const DIRECTIONS = [2, 6, 0, 4, 1, 5, 3, 7].map((index) => ({
  x: Math.cos((index * Math.PI) / 8),
  y: Math.sin((index * Math.PI) / 8),
}));
/** A scratch or a highlight may spoil this many chords. */
const MAX_MISSING_CHORD_COUNT = 2;
/** Enough to place an edge, and still above 1 where the pattern is foreshortened by half. */
export const SAMPLES_PER_MODULE = 2.5;
/** Ten modules each way cover the diagonal of a pattern that is foreshortened by 65°. */
const CHORD_STEPS = [-25, 25] as const;
/** Mean of 1 / r² around a square of half-width 1. */
const SQUARE_MEAN_INVERSE_RADIUS_SQUARED = 0.5 + 1 / Math.PI;
const WORK_PER_SHAPE = 600;

/** The run of the candidate's polarity whose core contains position 0. */
export function selectCentralRun(runs: FinderRun[], isInverted: boolean): FinderRun | undefined {
  return runs.find(
    (run) => run.isInverted === isInverted && Math.abs(run.center) < 1.5 * run.moduleSize,
  );
}

/** Each radius is a vector of one module along its chord. */
function fitParallelogram(center: Point, radii: Point[]): ModuleBasis | null {
  // The ellipse 1 / r² = mean + cosine × cos 2θ + sine × sin 2θ gives the foreshortening.
  const inverseSquares = radii.map(({ x, y }) => 1 / (x * x + y * y));
  const mean = inverseSquares.reduce((sum, value) => sum + value, 0) / radii.length;
  let cosine = 0;
  let sine = 0;
  radii.forEach(({ x, y }, index) => {
    const weight = (2 * (inverseSquares[index] - mean) * inverseSquares[index]) / radii.length;
    cosine += weight * (x * x - y * y);
    sine += weight * 2 * x * y;
  });
  const determinant = mean * mean - cosine * cosine - sine * sine;
  if (determinant <= 0) return null;
  // The symmetric matrix [xx xy; xy yy] maps that ellipse to the unit circle.
  const rootDeterminant = Math.sqrt(determinant);
  const norm = Math.sqrt(2 * (mean + rootDeterminant));
  const xx = (mean + cosine + rootDeterminant) / norm;
  const yy = (mean - cosine + rootDeterminant) / norm;
  const xy = sine / norm;
  // What remains is a square, whose fourth harmonic points at the middles of its sides.
  let harmonicCosine = 0;
  let harmonicSine = 0;
  for (const radius of radii) {
    const x = xx * radius.x + xy * radius.y;
    const y = xy * radius.x + yy * radius.y;
    const weight = 1 / (x * x + y * y) - 1;
    harmonicCosine += weight * Math.cos(4 * Math.atan2(y, x));
    harmonicSine += weight * Math.sin(4 * Math.atan2(y, x));
  }
  const angle = Math.atan2(harmonicSine, harmonicCosine) / 4;
  const scale = Math.sqrt(SQUARE_MEAN_INVERSE_RADIUS_SQUARED) / rootDeterminant;
  const axisX = scale * Math.cos(angle);
  const axisY = scale * Math.sin(angle);
  return {
    x: center.x,
    y: center.y,
    ux: yy * axisX - xy * axisY,
    uy: xx * axisY - xy * axisX,
    vx: -yy * axisY - xy * axisX,
    vy: xx * axisX + xy * axisY,
  };
}

/** Confirms a candidate in eight directions, and fits its position and axes. */
export function measureFinder(context: FrameContext, candidate: FinderCandidate): Finder | null {
  const step = candidate.moduleSize / SAMPLES_PER_MODULE;
  const radii: Point[] = [];
  let { x, y } = candidate;
  let missingCount = 0;
  for (const direction of DIRECTIONS) {
    const chord = { x, y, ux: step * direction.x, uy: step * direction.y, vx: 0, vy: 0 };
    const runs = findFinderRunsAlong(context, chord, CHORD_STEPS, candidate.contrast);
    const run = selectCentralRun(runs, candidate.isInverted);
    if (run === undefined) {
      // Most false candidates fail on both diagonals, which come first.
      if (++missingCount > (radii.length === 0 ? 1 : MAX_MISSING_CHORD_COUNT)) return null;
      continue;
    }
    x += run.center * chord.ux;
    y += run.center * chord.uy;
    radii.push({ x: run.moduleSize * chord.ux, y: run.moduleSize * chord.uy });
  }
  context.budget.remaining -= WORK_PER_SHAPE;
  const estimate = fitParallelogram({ x, y }, radii);
  return estimate && refineFinder(context, estimate, candidate.isInverted);
}
