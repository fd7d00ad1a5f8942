import { alignFinder } from "./align-finder";
import { getFinderDistance, isConfirmed, type FinderTriple } from "./finder-triple";
import { createTripleAtCorner } from "./group-finders";
import { toModuleOffset, translateBasis, type ModuleBasis } from "./module-basis";
import { createFinder, refineFinder, type Finder } from "./refine-finder";
import type { FrameContext } from "./sample-lattice";

/** Two finders share a side when the smaller offset between them is below this share. */
const MAX_SIDE_SLOPE = 0.4;

function fitThirdFinder(context: FrameContext, known: Finder, prediction: ModuleBasis): Finder {
  const { isInverted, contrast } = known;
  const aligned = alignFinder(context, prediction, isInverted);
  return refineFinder(context, aligned, isInverted) ?? createFinder(aligned, isInverted, contrast);
}

/** The two positions of a third finder that make `corner` the corner. */
function predictFromCorner(corner: Finder, other: Finder): ModuleBasis[] {
  const { u, v } = toModuleOffset(corner, other);
  const distance = getFinderDistance(corner, other);
  return [distance, -distance].map((offset) =>
    Math.abs(u) > Math.abs(v)
      ? translateBasis(corner, 0, offset)
      : translateBasis(corner, offset, 0),
  );
}

/** Each arrangement lists its corner first. */
function listArrangements(context: FrameContext, first: Finder, second: Finder): Finder[][] {
  const { u, v } = toModuleOffset(first, second);
  if (Math.min(Math.abs(u / v), Math.abs(v / u)) > MAX_SIDE_SLOPE) {
    const predictions = [translateBasis(first, u, 0), translateBasis(first, 0, v)];
    return predictions.map((basis) => [fitThirdFinder(context, first, basis), first, second]);
  }
  return [
    [first, second],
    [second, first],
  ].flatMap(([corner, other]) =>
    predictFromCorner(corner, other).map((basis) => [
      corner,
      other,
      fitThirdFinder(context, corner, basis),
    ]),
  );
}

/** Finds a symbol from two of its finders, when a highlight or a crease hides the third. */
export function completePair(
  context: FrameContext,
  first: Finder,
  second: Finder,
): FinderTriple | null {
  let best: FinderTriple | null = null;
  for (const [corner, one, other] of listArrangements(context, first, second)) {
    const triple =
      createTripleAtCorner(context, corner, one, other) ??
      createTripleAtCorner(context, corner, other, one);
    if (triple && triple.timingCorrelation > (best?.timingCorrelation ?? 0)) best = triple;
  }
  // A predicted finder is no evidence, so both timing patterns must be present.
  return isConfirmed(best) ? best : null;
}
