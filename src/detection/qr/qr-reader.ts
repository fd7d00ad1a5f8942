import type { LumaFrame } from "../detector";
import type { Quad } from "../geometry";
import type { WorkBudget } from "../work-budget";
import type { FinderTriple } from "./finder-triple";
import { locateFinders } from "./locate-finders";
import { moveModuleGrid, sampleModules, type ModuleGrid } from "./module-grid";
import { getModuleLayout } from "./module-layout";
import { correlateModules, normalizeModules } from "./normalize-modules";
import { createSymbolReader, type SymbolReading } from "./read-symbol";
import type { FrameContext } from "./sample-lattice";

export interface QrReading {
  /** Null until the symbol is decoded, and in a frame that seems to show another symbol. */
  payload: string | null;
  /** The track has moved to another symbol, and must be replaced together with its reader. */
  isDifferentSymbol: boolean;
}

/** Decodes one track's symbol, then checks in each frame that it is still the same. */
export interface QrReader {
  /** `corners` start at the top left. `finders`, which a `PlainQr` has, saves locating them. */
  read(frame: LumaFrame, corners: Quad, budget: WorkBudget, finders?: FinderTriple): QrReading;
}

/** The last frame in which the symbol was decoded. */
interface DecodedSymbol {
  payload: string;
  grid: ModuleGrid;
  normalized: Float32Array;
}

/** A label's 29 modules need about 1.05 pixels each; below that, no attempt is made. */
const MIN_SIDE_PX = 30;
/** Two payloads differ in 7 % of the data modules or more, which correlates by 0.87 at most. */
const SAME_SYMBOL_CORRELATION = 0.92;
/** Blur and noise alone keep the correlation above this; unrelated symbols stay below. */
const UNRELATED_SYMBOL_CORRELATION = 0.5;
/** A slipped grid can look unrelated too, but rarely in this many frames in a row. */
const MAX_UNRELATED_FRAME_COUNT = 3;
const COMPARISON_BLOCK_SIZE = 4;

function getShortestSide(corners: Quad): number {
  const sides = corners.map(({ x, y }, index) => {
    const next = corners[(index + 1) % corners.length];
    return Math.hypot(next.x - x, next.y - y);
  });
  return Math.min(...sides);
}

function toDecodedSymbol({ payload, grid, samples }: SymbolReading): DecodedSymbol | null {
  if (payload === null) return null;
  const layout = getModuleLayout(grid.finders.moduleCount);
  return { payload, grid, normalized: normalizeModules(samples, layout, COMPARISON_BLOCK_SIZE) };
}

function compareSamples(decoded: DecodedSymbol, samples: Float32Array): number {
  if (samples.length !== decoded.normalized.length) return 0;
  const layout = getModuleLayout(decoded.grid.finders.moduleCount);
  const normalized = normalizeModules(samples, layout, COMPARISON_BLOCK_SIZE);
  return correlateModules(decoded.normalized, normalized, layout);
}

/** Compares without fitting a new grid, at a fifth of the work of decoding. */
function compareQuickly(context: FrameContext, decoded: DecodedSymbol, finders: FinderTriple) {
  if (finders.moduleCount !== decoded.grid.finders.moduleCount) return 0;
  const grid = moveModuleGrid(decoded.grid, finders);
  return compareSamples(
    decoded,
    sampleModules(context, grid, getModuleLayout(finders.moduleCount)),
  );
}

export function createQrReader(): QrReader {
  const readSymbol = createSymbolReader();
  let decoded: DecodedSymbol | null = null;
  let unrelatedFrameCount = 0;

  function verify(context: FrameContext, previous: DecodedSymbol, finders: FinderTriple) {
    const sameReading = { payload: previous.payload, isDifferentSymbol: false };
    if (compareQuickly(context, previous, finders) >= SAME_SYMBOL_CORRELATION) {
      unrelatedFrameCount = 0;
      return sameReading;
    }
    if (context.budget.remaining <= 0) return { payload: null, isDifferentSymbol: false };
    const reading = readSymbol(context, finders);
    if (reading.payload !== null && reading.payload !== previous.payload) {
      return { payload: null, isDifferentSymbol: true };
    }
    decoded = toDecodedSymbol(reading) ?? previous;
    if (compareSamples(decoded, reading.samples) >= UNRELATED_SYMBOL_CORRELATION) {
      unrelatedFrameCount = 0;
      return sameReading;
    }
    unrelatedFrameCount++;
    return { payload: null, isDifferentSymbol: unrelatedFrameCount >= MAX_UNRELATED_FRAME_COUNT };
  }

  function read(frame: LumaFrame, corners: Quad, budget: WorkBudget, knownFinders?: FinderTriple) {
    const context = { frame, budget };
    const isDue = decoded !== null || budget.remaining > 0;
    const isLargeEnough = knownFinders !== undefined || getShortestSide(corners) >= MIN_SIDE_PX;
    if (isDue && isLargeEnough) {
      const moduleCount = decoded?.grid.finders.moduleCount ?? null;
      const finders = knownFinders ?? locateFinders(context, corners, moduleCount);
      if (finders !== null && decoded !== null) return verify(context, decoded, finders);
      if (finders !== null) decoded = toDecodedSymbol(readSymbol(context, finders));
    }
    return { payload: decoded?.payload ?? null, isDifferentSymbol: false };
  }

  return { read };
}
