import type { BoundingBox } from "../detector";
import { containsPoint, getBoundingBox, type Point } from "../geometry";
import { findFinderAt } from "./cast-rays";
import { findSymbol } from "./find-symbol";
import {
  findFinderRuns,
  getLenientCriteria,
  type FinderRun,
  type RunCriteria,
} from "./finder-runs";
import type { FinderTriple } from "./finder-triple";
import {
  measureFinder,
  SAMPLES_PER_MODULE,
  selectCentralRun,
  type FinderCandidate,
} from "./measure-finder";
import { createPlainQr, type PlainQr } from "./plain-qr";
import type { Finder } from "./refine-finder";
import type { FrameContext } from "./sample-lattice";

/** What a search has found in one frame. */
interface SearchState {
  /** Finders that belong to no symbol yet. */
  finders: Finder[];
  /** Finders from which the search for a symbol has failed. */
  failedFinders: Finder[];
  codes: PlainQr[];
  /** Regions in which finders are ignored; each found symbol adds its own. */
  excluded: BoundingBox[];
}

/** Pixels `left` to `right` (exclusive) of row `y`, of which every `stride`th is read. */
interface SearchRow {
  y: number;
  left: number;
  right: number;
  stride: number;
  criteria: RunCriteria;
}

/** The column that checks a candidate extends this many modules each way. */
const COLUMN_REACH = 9;
/** Samples for each module below which a profile is indistinguishable from noise. */
const MIN_MODULE_SAMPLE_COUNT = 1.05;
const WORK_PER_CANDIDATE = 60;

export function createSearchState(excluded: readonly BoundingBox[]): SearchState {
  return { finders: [], failedFinders: [], codes: [], excluded: [...excluded] };
}

/** Checks the column through a row's profile, which rejects most text and all bar codes. */
function checkColumn(
  { frame, budget }: FrameContext,
  row: SearchRow,
  run: FinderRun,
): FinderCandidate | null {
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
  const runs = findFinderRuns(line, getLenientCriteria(run.contrast), budget);
  for (const columnRun of runs) columnRun.center -= aboveCount;
  const central = selectCentralRun(runs, run.isInverted);
  if (central === undefined) return null;
  return {
    x,
    y: row.y + central.center * step + 0.5,
    moduleSize: Math.sqrt(moduleSize * central.moduleSize * step),
    isInverted: run.isInverted,
    contrast: Math.min(run.contrast, central.contrast),
  };
}

function isExcluded(state: SearchState, { x, y }: Point): boolean {
  return state.excluded.some((box) => containsPoint(box, x, y));
}

function addCode(state: SearchState, triple: FinderTriple): boolean {
  // A ray can lead from one symbol into an excluded neighbour.
  if (isExcluded(state, triple.topLeft)) return false;
  const code = createPlainQr(triple);
  state.codes.push(code);
  state.excluded.push(getBoundingBox(code.corners));
  state.finders = state.finders.filter((finder) => !isExcluded(state, finder));
  return true;
}

export function searchRow(context: FrameContext, state: SearchState, row: SearchRow): void {
  const { frame, budget } = context;
  const line = {
    data: frame.data,
    start: row.y * frame.bytesPerRow + row.left,
    stride: row.stride,
    count: Math.floor((row.right - row.left) / row.stride),
  };
  for (const run of findFinderRuns(line, row.criteria, budget)) {
    if (budget.remaining <= 0) return;
    if (run.moduleSize < MIN_MODULE_SAMPLE_COUNT) continue;
    budget.remaining -= WORK_PER_CANDIDATE;
    const candidate = checkColumn(context, row, run);
    if (candidate === null) continue;
    if (isExcluded(state, candidate) || findFinderAt(state.failedFinders, candidate)) continue;
    const finder = findFinderAt(state.finders, candidate) ?? measureFinder(context, candidate);
    if (finder === null) continue;
    if (!state.finders.includes(finder)) state.finders.push(finder);
    const triple = findSymbol(context, finder, state.finders);
    if (triple === null || !addCode(state, triple)) state.failedFinders.push(finder);
  }
}
