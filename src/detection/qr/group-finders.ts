import { findFinderRunsAlong } from "./finder-runs";
import { createFinderTriple, getFinderDistance, type FinderTriple } from "./finder-triple";
import { measureFinder, MIN_SWING_SHARE, SAMPLES_PER_MODULE } from "./measure-finder";
import {
  getModuleArea,
  getModuleDistance,
  getModuleSize,
  rotateBasis,
  scaleBasis,
  toModuleOffset,
  translateBasis,
  type ModuleBasis,
} from "./module-basis";
import { createFinder, refineFinder, type Finder } from "./refine-finder";
import type { FrameContext } from "./sample-lattice";

/** Modules between finders: 14 in version 1, less the error of the module size. */
const MIN_FINDER_DISTANCE = 11;
/** Rays reach version 11. Larger symbols have all their finders on the searched rows. */
const RAY_STEPS = [6 * SAMPLES_PER_MODULE, 60 * SAMPLES_PER_MODULE] as const;
/** Sideways slopes of the rays. They cover the error of a finder's axes, and a curved pack. */
const RAY_SLOPES = [0, 0.07, -0.07];
/** Perspective changes the module size between two finders by less than this factor. */
const MAX_SIZE_RATIO = 1.8;
/** Both legs have the same number of modules, up to this factor. */
const MAX_LEG_RATIO = 1.25;
/** Cosine of the angle between the legs, as the corner finder's own axes measure it. */
const MAX_LEG_COSINE = 0.3;
/** Sine of the angle up to which a finder's axis counts as parallel to a leg. */
const MAX_AXIS_SINE = 0.3;
/** Limits the pairs of legs that are tried at one corner. */
const MAX_NEIGHBOUR_COUNT = 5;
const WORK_PER_COMPARISON = 30;

/** Whether a point lies within one of `finders`. */
export function isKnownFinder(finders: readonly Finder[], x: number, y: number): boolean {
  return finders.some((finder) => getModuleDistance(finder, { x, y }) < 3);
}

/** Adds to `finders` the nearest one along the u axis of `origin`; reports whether there is one. */
function castRay(context: FrameContext, origin: Finder, ray: ModuleBasis, finders: Finder[]) {
  const steps = scaleBasis(ray, 1 / SAMPLES_PER_MODULE, 0);
  const runs = findFinderRunsAlong(context, steps, RAY_STEPS, MIN_SWING_SHARE * origin.contrast);
  for (const { center, moduleSize, isInverted, contrast } of runs) {
    const sizeRatio = moduleSize / SAMPLES_PER_MODULE;
    if (isInverted !== origin.isInverted || !isSimilar(sizeRatio, 1, MAX_SIZE_RATIO)) continue;
    const { x, y } = translateBasis(steps, center, 0);
    if (isKnownFinder(finders, x, y)) return true;
    const candidate = { x, y, moduleSize: sizeRatio * getModuleSize(origin), isInverted, contrast };
    const finder = measureFinder(context, candidate);
    if (finder === null) continue;
    finders.push(finder);
    return true;
  }
  return false;
}

/** Looks along the four axes of `origin` for the symbol's other finders, and adds them. */
export function addNeighbours(context: FrameContext, origin: Finder, finders: Finder[]): void {
  let basis: ModuleBasis = origin;
  for (let side = 0; side < 4; side++, basis = rotateBasis(basis)) {
    const { x, y, ux, uy, vx, vy } = basis;
    for (const slope of RAY_SLOPES) {
      const ray = { x, y, ux: ux + slope * vx, uy: uy + slope * vy, vx, vy };
      if (castRay(context, origin, ray, finders)) break;
    }
  }
}

function isSimilar(first: number, second: number, maxRatio: number): boolean {
  return first < maxRatio * second && second < maxRatio * first;
}

/** Relabels the axes of `finder` to follow `expected`. A round finder has none, and is refitted. */
function orientFinder(context: FrameContext, finder: Finder, expected: ModuleBasis): Finder | null {
  let basis: ModuleBasis = finder;
  for (let side = 0; side < 4; side++, basis = rotateBasis(basis)) {
    const { u, v } = toModuleOffset(basis, { x: basis.x + expected.ux, y: basis.y + expected.uy });
    if (Math.abs(v) < 2 * MAX_AXIS_SINE * u) {
      return createFinder(basis, finder.isInverted, finder.contrast);
    }
  }
  return refineFinder(context, { ...expected, x: finder.x, y: finder.y }, finder.isInverted);
}

function createTripleAtCorner(context: FrameContext, corner: Finder, right: Finder, below: Finder) {
  const rightDistance = getFinderDistance(corner, right);
  const belowDistance = getFinderDistance(corner, below);
  const legs = {
    x: corner.x,
    y: corner.y,
    ux: (right.x - corner.x) / rightDistance,
    uy: (right.y - corner.y) / rightDistance,
    vx: (below.x - corner.x) / belowDistance,
    vy: (below.y - corner.y) / belowDistance,
  };
  if (getModuleArea(legs) <= 0 || !isSimilar(rightDistance, belowDistance, MAX_LEG_RATIO)) {
    return null;
  }
  const first = toModuleOffset(corner, right);
  const second = toModuleOffset(corner, below);
  const lengths = Math.hypot(first.u, first.v) * Math.hypot(second.u, second.v);
  if (Math.abs(first.u * second.u + first.v * second.v) > MAX_LEG_COSINE * lengths) return null;
  const finders = [corner, right, below].map((finder) => orientFinder(context, finder, legs));
  return finders.every((finder) => finder !== null) ? createFinderTriple(context, finders) : null;
}

/** The smallest symbol that has `corner` at its top left and two more of `finders`. */
export function findTripleAtCorner(
  context: FrameContext,
  corner: Finder,
  finders: readonly Finder[],
): FinderTriple | null {
  context.budget.remaining -= WORK_PER_COMPARISON * finders.length;
  const neighbours = finders
    .filter(
      (finder) =>
        finder.isInverted === corner.isInverted &&
        isSimilar(getModuleSize(finder), getModuleSize(corner), MAX_SIZE_RATIO) &&
        getModuleDistance(corner, finder) > MIN_FINDER_DISTANCE / MAX_LEG_RATIO,
    )
    .sort((first, second) => getModuleDistance(corner, first) - getModuleDistance(corner, second))
    .slice(0, MAX_NEIGHBOUR_COUNT);
  for (const right of neighbours) {
    for (const below of neighbours) {
      context.budget.remaining -= WORK_PER_COMPARISON;
      const triple = right === below ? null : createTripleAtCorner(context, corner, right, below);
      if (triple !== null) return triple;
    }
  }
  return null;
}
