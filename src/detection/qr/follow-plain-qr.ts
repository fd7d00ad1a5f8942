import type { LumaFrame } from "../detector";
import { getBoundingBox, getQuadCenter } from "../geometry";
import type { WorkBudget } from "../work-budget";
import type { FinderTriple } from "./finder-triple";
import { getLenientCriteria } from "./finder-runs";
import { SAMPLES_PER_MODULE } from "./measure-finder";
import { getModuleDistance, getModuleSize } from "./module-basis";
import { createPlainQr, type PlainQr } from "./plain-qr";
import { refineFinder, SLIPPED_CONTRAST_RATIO, type Finder } from "./refine-finder";
import { createSearchState, searchRow } from "./row-search";
import type { FrameContext } from "./sample-lattice";

/** Motion between frames, in symbol widths. A neighbouring symbol is more than one width away. */
const MAX_MOTION = 0.6;
/** Rows are this many modules apart, so that one passes near the middle of each finder's core. */
const ROW_SPACING = 1.5;
/** Spent even beyond the frame's budget, since finding a lost symbol again costs more. */
const MAX_SEARCH_WORK = 60_000;

function refitFinder(context: FrameContext, previous: Finder): Finder | null {
  const finder = refineFinder(context, previous, previous.isInverted);
  return finder && finder.contrast > SLIPPED_CONTRAST_RATIO * previous.contrast ? finder : null;
}

/**
 * Follows a motion of up to half a module. One finder may be hidden by a highlight, and then
 * moves with the other two.
 */
function refitTriple(context: FrameContext, previous: FinderTriple): FinderTriple | null {
  const previousFinders = [previous.topLeft, previous.topRight, previous.bottomLeft];
  const finders = previousFinders.map((finder) => refitFinder(context, finder));
  const shifts = finders.flatMap((finder, index) =>
    finder
      ? { x: finder.x - previousFinders[index].x, y: finder.y - previousFinders[index].y }
      : [],
  );
  if (shifts.length < 2) return null;
  function moveWithOthers(finder: Finder): Finder {
    const x = finder.x + (shifts[0].x + shifts[1].x) / 2;
    const y = finder.y + (shifts[0].y + shifts[1].y) / 2;
    return { ...finder, x, y };
  }
  const [topLeft, topRight, bottomLeft] = previousFinders.map(
    (finder, index) => finders[index] ?? moveWithOthers(finder),
  );
  return { ...previous, topLeft, topRight, bottomLeft };
}

function isSameTrack(previous: PlainQr, code: PlainQr): boolean {
  const previousCenter = { ...previous.topLeft, ...getQuadCenter(previous.corners) };
  const motion = getModuleDistance(previousCenter, getQuadCenter(code.corners));
  return code.moduleCount === previous.moduleCount && motion < MAX_MOTION * code.moduleCount;
}

function searchNearby(context: FrameContext, previous: PlainQr): PlainQr | null {
  const { frame, budget } = context;
  const box = getBoundingBox(previous.corners);
  const moduleSize = getModuleSize(previous.topLeft);
  const margin = MAX_MOTION * previous.moduleCount * moduleSize;
  const left = Math.max(0, Math.floor(box.x - margin));
  const right = Math.min(frame.width, box.x + box.w + margin);
  const stride = Math.max(1, Math.floor(moduleSize / SAMPLES_PER_MODULE));
  const criteria = getLenientCriteria(previous.topLeft.contrast);
  const state = createSearchState([]);
  // Rows alternate above and below the top-left finder, nearest first.
  for (let index = 0; budget.remaining > 0; index++) {
    const distance = Math.ceil(index / 2) * ROW_SPACING * moduleSize;
    if (distance > margin + box.h / 2) break;
    const y = Math.floor(previous.topLeft.y + (index % 2 === 0 ? distance : -distance));
    if (y < 0 || y >= frame.height || right <= left) continue;
    searchRow(context, state, { y, left, right, stride, criteria });
    const code = state.codes.find((candidate) => isSameTrack(previous, candidate));
    if (code !== undefined) return code;
  }
  return null;
}

/** Finds a symbol again in the next frame; null when it is not near its previous position. */
export function followPlainQr(
  frame: LumaFrame,
  previous: PlainQr,
  budget: WorkBudget,
): PlainQr | null {
  const context = { frame, budget: { remaining: MAX_SEARCH_WORK } };
  const triple = refitTriple(context, previous);
  const code = triple === null ? searchNearby(context, previous) : createPlainQr(triple);
  budget.remaining -= MAX_SEARCH_WORK - context.budget.remaining;
  return code;
}
