import {
  createFinderTriple,
  getFinderDistance,
  isConfirmed,
  selectBestTriple,
  type FinderTriple,
} from "./finder-triple";
import {
  getModuleArea,
  getModuleDistance,
  getModuleSize,
  rotateBasis,
  toModuleOffset,
  type ModuleBasis,
} from "./module-basis";
import { createFinder, refineFinder, type Finder } from "./refine-finder";
import type { FrameContext } from "./sample-lattice";

/** Modules between finders: 14 in version 1, less what perspective takes. */
const MIN_FINDER_DISTANCE = 9;
/** Perspective changes the module size between two finders by less than this factor. */
export const MAX_SIZE_RATIO = 1.8;
/** Both legs have the same number of modules, up to this factor. */
const MAX_LEG_RATIO = 1.25;
/** Cosine of the angle between the legs, as the corner finder's own axes measure it. */
const MAX_LEG_COSINE = 0.3;
/** Slope up to which a finder's axis counts as parallel to a leg; a can bends it this much. */
const MAX_AXIS_SLOPE = 0.6;
/** Limits the pairs of legs that are tried at one corner. */
const MAX_NEIGHBOUR_COUNT = 5;
const WORK_PER_COMPARISON = 60;

export function isSimilar(first: number, second: number, maxRatio: number): boolean {
  return first < maxRatio * second && second < maxRatio * first;
}

/** Relabels the axes of `finder` to follow those of `expected`; null if they are askew. */
function orientFinder(finder: Finder, expected: ModuleBasis): Finder | null {
  let basis: ModuleBasis = finder;
  for (let side = 0; side < 4; side++, basis = rotateBasis(basis)) {
    const { u, v } = toModuleOffset(basis, { x: basis.x + expected.ux, y: basis.y + expected.uy });
    if (Math.abs(v) < MAX_AXIS_SLOPE * u) {
      return createFinder(basis, finder.isInverted, finder.contrast);
    }
  }
  return null;
}

/** A round finder has no axes of its own, so it is fitted again with those of `expected`. */
function refitRoundFinder(context: FrameContext, finder: Finder, expected: ModuleBasis) {
  return refineFinder(context, { ...expected, x: finder.x, y: finder.y }, finder.isInverted);
}

function createTripleOfAll(context: FrameContext, finders: (Finder | null)[]) {
  return finders.every((finder) => finder !== null) ? createFinderTriple(context, finders) : null;
}

/** Null unless `right` and `below` form two equal legs at a right angle, in clockwise order. */
export function createTripleAtCorner(
  context: FrameContext,
  corner: Finder,
  right: Finder,
  below: Finder,
): FinderTriple | null {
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
  const finders = [corner, right, below];
  const triple = createTripleOfAll(
    context,
    finders.map((finder) => orientFinder(finder, legs)),
  );
  if (isConfirmed(triple)) return triple;
  const round = createTripleOfAll(
    context,
    finders.map((finder) => refitRoundFinder(context, finder, legs)),
  );
  return isConfirmed(round) ? round : triple;
}

/** The nearest of `finders` that could belong to the same symbol as `origin`, nearest first. */
export function listNeighbours(
  context: FrameContext,
  origin: Finder,
  finders: readonly Finder[],
): Finder[] {
  context.budget.remaining -= WORK_PER_COMPARISON * finders.length;
  return finders
    .filter(
      (finder) =>
        finder.isInverted === origin.isInverted &&
        isSimilar(getModuleSize(finder), getModuleSize(origin), MAX_SIZE_RATIO) &&
        getModuleDistance(origin, finder) > MIN_FINDER_DISTANCE,
    )
    .sort((first, second) => getModuleDistance(origin, first) - getModuleDistance(origin, second))
    .slice(0, MAX_NEIGHBOUR_COUNT);
}

/** The symbol that has `corner` at its top left and two more of `finders`. */
export function findTripleAtCorner(
  context: FrameContext,
  corner: Finder,
  finders: readonly Finder[],
): FinderTriple | null {
  const neighbours = listNeighbours(context, corner, finders);
  return selectBestTriple(neighbours, (right) =>
    selectBestTriple(neighbours, (below) => {
      if (right === below || context.budget.remaining <= 0) return null;
      context.budget.remaining -= WORK_PER_COMPARISON;
      return createTripleAtCorner(context, corner, right, below);
    }),
  );
}
