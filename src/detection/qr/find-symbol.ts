import { addNeighbours, FAR_RAYS, NEAR_RAYS, type RayFan } from "./cast-rays";
import { completePair } from "./complete-pair";
import type { FinderTriple } from "./finder-triple";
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
  for (const corner of [finder, ...listNeighbours(context, finder, finders)]) {
    const triple = findTripleAtCorner(context, corner, finders);
    if (triple !== null) return triple;
  }
  return null;
}

function findTripleWithRays(context: FrameContext, finder: Finder, finders: Finder[], fan: RayFan) {
  addNeighbours(context, finder, finders, fan);
  let triple = findTriple(context, finder, finders);
  for (const neighbour of listNeighbours(context, finder, finders).slice(0, MAX_PAIR_COUNT)) {
    if (triple !== null || context.budget.remaining <= 0) break;
    addNeighbours(context, neighbour, finders, fan);
    triple = findTriple(context, finder, finders) ?? completePair(context, finder, neighbour);
  }
  return triple;
}

/** Looks for the rest of the symbol of `finder`. The finders that it meets are added to `finders`. */
export function findSymbol(
  { frame, budget }: FrameContext,
  finder: Finder,
  finders: Finder[],
): FinderTriple | null {
  const context = { frame, budget: { remaining: MAX_SYMBOL_WORK } };
  const triple =
    findTriple(context, finder, finders) ??
    findTripleWithRays(context, finder, finders, NEAR_RAYS) ??
    findTripleWithRays(context, finder, finders, FAR_RAYS);
  budget.remaining -= MAX_SYMBOL_WORK - context.budget.remaining;
  return triple;
}
