import type { BoundingBox } from "../detector";
import { containsPoint, getBoundingBox } from "../geometry";
import { findFinderRuns, type FinderRun } from "./finder-runs";
import { addNeighbours, findTripleAtCorner, isKnownFinder } from "./group-finders";
import {
  measureFinder,
  MIN_SWING_SHARE,
  SAMPLES_PER_MODULE,
  selectCentralRun,
  type FinderCandidate,
} from "./measure-finder";
import { createPlainQr, type PlainQr } from "./plain-qr";
import type { Finder } from "./refine-finder";
import type { FrameContext } from "./sample-lattice";

/** What a search has found in one frame. */
export interface SearchState {
  /** Finders that belong to no symbol yet. */
  finders: Finder[];
  codes: PlainQr[];
  /** Regions in which finders are ignored; each found symbol adds its own. */
  excluded: BoundingBox[];
}

/** Pixels `left` to `right` (exclusive) of row `y`, of which every `stride`th is read. */
export interface SearchRow {
  y: number;
  left: number;
  right: number;
  stride: number;
  /** Smaller luma swings count as noise. */
  minSwing: number;
}

/** The column that checks a candidate extends this many modules each way. */
const COLUMN_REACH = 7;
/** Samples for each module below which a profile is indistinguishable from noise. */
const MIN_MODULE_SAMPLE_COUNT = 1.2;
/** Rays from a finder, and from the finders that they hit, reach all three of a symbol. */
const MAX_RAY_ORIGIN_COUNT = 3;
const WORK_PER_CANDIDATE = 60;

/** Checks the column through a row's profile, which rejects most text and all bar codes. */
function checkColumn({ frame, budget }: FrameContext, row: SearchRow, run: FinderRun) {
  const x = row.left + run.center * row.stride + 0.5;
  const moduleSize = run.moduleSize * row.stride;
  const step = Math.max(1, Math.floor(moduleSize / SAMPLES_PER_MODULE));
  const reach = COLUMN_REACH * moduleSize;
  const aboveCount = Math.floor(Math.min(reach, row.y) / step);
  const belowCount = Math.floor(Math.min(reach, frame.height - 1 - row.y) / step);
  const line = {
    data: frame.data,
    start: (row.y - aboveCount * step) * frame.bytesPerRow + Math.floor(x),
    stride: step * frame.bytesPerRow,
    count: aboveCount + belowCount + 1,
  };
  const runs = findFinderRuns(line, MIN_SWING_SHARE * run.contrast, budget);
  for (const columnRun of runs) columnRun.center -= aboveCount;
  const central = selectCentralRun(runs, run.isInverted);
  if (central === undefined) return null;
  const candidate: FinderCandidate = {
    x,
    y: row.y + central.center * step + 0.5,
    moduleSize: Math.sqrt(moduleSize * central.moduleSize * step),
    isInverted: run.isInverted,
    contrast: Math.min(run.contrast, central.contrast),
  };
  return candidate;
}

function isExcluded(state: SearchState, x: number, y: number): boolean {
  return state.excluded.some((box) => containsPoint(box, x, y));
}

/** Moves three of `state.finders` into `state.codes`, if some form a symbol. */
function extractCode(context: FrameContext, state: SearchState): boolean {
  state.finders = state.finders.filter(({ x, y }) => !isExcluded(state, x, y));
  if (state.finders.length < 3) return false;
  for (const corner of state.finders) {
    const triple = findTripleAtCorner(context, corner, state.finders);
    if (triple === null) continue;
    const code = createPlainQr(triple);
    state.codes.push(code);
    state.excluded.push(getBoundingBox(code.corners));
    return true;
  }
  return false;
}

/** Adds a finder, looks for the other two of its symbol, and records the symbol if complete. */
export function addFinder(context: FrameContext, state: SearchState, finder: Finder): void {
  const origins = [finder];
  state.finders.push(finder);
  if (extractCode(context, state)) return;
  for (let index = 0; index < origins.length && index < MAX_RAY_ORIGIN_COUNT; index++) {
    const knownCount = state.finders.length;
    addNeighbours(context, origins[index], state.finders);
    if (state.finders.length === knownCount) continue;
    origins.push(...state.finders.slice(knownCount));
    if (extractCode(context, state)) return;
  }
}

export function searchRow(context: FrameContext, state: SearchState, row: SearchRow): void {
  const { frame, budget } = context;
  const line = {
    data: frame.data,
    start: row.y * frame.bytesPerRow + row.left,
    stride: row.stride,
    count: Math.floor((row.right - row.left) / row.stride),
  };
  for (const run of findFinderRuns(line, row.minSwing, budget)) {
    if (budget.remaining <= 0) return;
    if (run.moduleSize < MIN_MODULE_SAMPLE_COUNT) continue;
    budget.remaining -= WORK_PER_CANDIDATE;
    const candidate = checkColumn(context, row, run);
    if (candidate === null) continue;
    const { x, y } = candidate;
    if (isExcluded(state, x, y) || isKnownFinder(state.finders, x, y)) continue;
    const finder = measureFinder(context, candidate);
    if (finder !== null) addFinder(context, state, finder);
  }
}
