import type { Quad } from "../geometry";
import { createHomography, projectPoint, type Homography } from "../homography";
import { createFinderTriple, FINDER_INSET, type FinderTriple } from "./finder-triple";
import { scaleBasis, translateBasis, type ModuleBasis } from "./module-basis";
import { refineFinder, type Finder } from "./refine-finder";
import { sampleLattice, type FrameContext } from "./sample-lattice";

/** Assumed module counts, likeliest first. Each finds the versions within 12 % of it. */
const ASSUMED_MODULE_COUNTS = [31, 39, 49, 61];
/** The coarse search moves a finder by up to this many half modules each way. */
const MAX_SHIFT = 3;
const PATCH_RADIUS = MAX_SHIFT + 6;
const PATCH_SIZE = 2 * PATCH_RADIUS + 1;
const WORK_PER_COARSE_SEARCH = 2500;

/** Patch index offsets of eight points on the square that is `radius` half modules out. */
function getRingOffsets(radius: number): number[] {
  const offsets = [1, PATCH_SIZE - 1, PATCH_SIZE, PATCH_SIZE + 1];
  return offsets.flatMap((offset) => [radius * offset, -radius * offset]);
}

const CORE_OFFSETS = getRingOffsets(2);
const INNER_RING_OFFSETS = getRingOffsets(4);
const OUTER_RING_OFFSETS = getRingOffsets(6);

/** Moves `estimate` to the half-module position that resembles a finder most. */
function searchCoarsely(context: FrameContext, estimate: ModuleBasis): ModuleBasis {
  const halfModules = scaleBasis(estimate, 0.5, 0.5);
  const origin = translateBasis(halfModules, -PATCH_RADIUS, -PATCH_RADIUS);
  const patch = sampleLattice(context, origin, PATCH_SIZE, PATCH_SIZE);
  context.budget.remaining -= WORK_PER_COARSE_SEARCH;
  let best = estimate;
  let bestScore = -Infinity;
  for (let shiftV = -MAX_SHIFT; shiftV <= MAX_SHIFT; shiftV++) {
    for (let shiftU = -MAX_SHIFT; shiftU <= MAX_SHIFT; shiftU++) {
      const center = (PATCH_RADIUS + shiftV) * PATCH_SIZE + PATCH_RADIUS + shiftU;
      let score = 0;
      for (let index = 0; index < CORE_OFFSETS.length; index++) {
        score += 2 * patch[center + INNER_RING_OFFSETS[index]];
        score -= patch[center + CORE_OFFSETS[index]] + patch[center + OUTER_RING_OFFSETS[index]];
      }
      if (score > bestScore) {
        bestScore = score;
        best = translateBasis(estimate, shiftU / 2, shiftV / 2);
      }
    }
  }
  return best;
}

function getBasisAt(homography: Homography, moduleCount: number, u: number, v: number) {
  const { x, y } = projectPoint(homography, u / moduleCount, v / moduleCount);
  const right = projectPoint(homography, (u + 1) / moduleCount, v / moduleCount);
  const below = projectPoint(homography, u / moduleCount, (v + 1) / moduleCount);
  return { x, y, ux: right.x - x, uy: right.y - y, vx: below.x - x, vy: below.y - y };
}

function fitTriple(
  context: FrameContext,
  homography: Homography,
  moduleCount: number,
  fitFinder: (estimate: ModuleBasis) => Finder | null,
): FinderTriple | null {
  const far = moduleCount - FINDER_INSET;
  const topLeft = fitFinder(getBasisAt(homography, moduleCount, FINDER_INSET, FINDER_INSET));
  const topRight = topLeft && fitFinder(getBasisAt(homography, moduleCount, far, FINDER_INSET));
  const bottomLeft = topRight && fitFinder(getBasisAt(homography, moduleCount, FINDER_INSET, far));
  if (!topLeft || !topRight || !bottomLeft) return null;
  return createFinderTriple(context, [topLeft, topRight, bottomLeft]);
}

/**
 * Fits the finders of a dark-on-light symbol whose `corners`, from the top left, are known to
 * within 1.5 modules. `expectedModuleCount`, from an earlier decode, saves the coarse search.
 */
export function locateFinders(
  context: FrameContext,
  corners: Quad,
  expectedModuleCount: number | null,
): FinderTriple | null {
  const homography = createHomography(corners);
  if (expectedModuleCount !== null) {
    const triple = fitTriple(context, homography, expectedModuleCount, (estimate) =>
      refineFinder(context, estimate, false),
    );
    if (triple?.moduleCount === expectedModuleCount) return triple;
  }
  for (const moduleCount of ASSUMED_MODULE_COUNTS) {
    const triple = fitTriple(context, homography, moduleCount, (estimate) =>
      refineFinder(context, searchCoarsely(context, estimate), false),
    );
    if (triple !== null) return triple;
    if (context.budget.remaining <= 0) break;
  }
  return null;
}
