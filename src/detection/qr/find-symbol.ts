import { addNeighbours, FAR_RAYS, NEAR_RAYS, type RayFan } from "./cast-rays";
import { completePair } from "./complete-pair";
import { selectBestTriple, type FinderTriple } from "./finder-triple";
import { findTripleAtCorner, listNeighbours } from "./group-finders";
import type { Finder } from "./refine-finder";
import type { FrameContext } from "./sample-lattice";

/** Enough for version 40. It is spent even beyond the frame's budget, since finders are rare. */
export const MAX_SYMBOL_WORK = 150_000;
/** The nearest finder may belong to an adjacent symbol, so the second is tried too. */
const MAX_PAIR_COUNT = 2;

/** The symbol that `finder` forms with two more of `finders`. */
function findTriple(context: FrameContext, finder: Finder, finders: Finder[]): FinderTriple | null {
  if (finders.length < 3) return null;
  const corners = [finder, ...listNeighbours(context, finder, finders)];
  return selectBestTriple(corners, (corner) => findTripleAtCorner(context, corner, finders));
}

/** Casts rays from `finder`, then from its neighbours, and last predicts the third finder. */
function findTripleWithRays(context: FrameContext, finder: Finder, finders: Finder[], fan: RayFan) {
  addNeighbours(context, finder, finders, fan);
  const neighbours = listNeighbours(context, finder, finders).slice(0, MAX_PAIR_COUNT);
  return selectBestTriple([finder, ...neighbours], (origin) => {
    if (origin === finder) return findTriple(context, finder, finders);
    if (context.budget.remaining <= 0) return null;
    addNeighbours(context, origin, finders, fan);
    return findTriple(context, finder, finders) ?? completePair(context, finder, origin);
  });
}

/** Looks for the rest of the symbol of `finder`. The finders that it meets are added to `finders`. */
export function findSymbol(
  { frame, budget }: FrameContext,
  finder: Finder,
  finders: Finder[],
): FinderTriple | null {
  const context = { frame, budget: { remaining: MAX_SYMBOL_WORK } };
  const triple =
    findTripleWithRays(context, finder, finders, NEAR_RAYS) ??
    findTripleWithRays(context, finder, finders, FAR_RAYS);
  budget.remaining -= MAX_SYMBOL_WORK - context.budget.remaining;
  return triple;
}
