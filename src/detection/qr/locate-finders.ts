import type { Quad } from "../geometry";
import { createHomography, projectPoint, type Homography } from "../homography";
import { createFinderTriple, FINDER_INSET, type FinderTriple } from "./finder-triple";
import { alignFinder } from "./align-finder";
import type { ModuleBasis } from "./module-basis";
import { refineFinder, SLIPPED_CONTRAST_RATIO, type Finder } from "./refine-finder";
import type { FrameContext } from "./sample-lattice";

/** Assumed module counts, likeliest first. Each finds the versions within 12 % of it. */
const ASSUMED_MODULE_COUNTS = [31, 39, 49, 61];

function hasEvenContrast({ topLeft, topRight, bottomLeft }: FinderTriple): boolean {
  const contrasts = [topLeft.contrast, topRight.contrast, bottomLeft.contrast];
  return Math.min(...contrasts) > SLIPPED_CONTRAST_RATIO * Math.max(...contrasts);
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
    if (triple?.moduleCount === expectedModuleCount && hasEvenContrast(triple)) return triple;
  }
  for (const moduleCount of ASSUMED_MODULE_COUNTS) {
    const triple = fitTriple(context, homography, moduleCount, (estimate) =>
      refineFinder(context, alignFinder(context, estimate, false), false),
    );
    if (triple !== null) return triple;
    if (context.budget.remaining <= 0) break;
  }
  return null;
}
