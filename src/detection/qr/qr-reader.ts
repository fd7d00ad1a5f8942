import type { LumaFrame } from "../detector";
import type { Quad } from "../geometry";
import type { WorkBudget } from "../work-budget";
import { getSimilarity } from "./compare-modules";
import type { FinderTriple } from "./finder-triple";
import { locateFinders } from "./locate-finders";
import { moveModuleGrid, sampleModules, type ModuleGrid } from "./module-grid";
import { getModuleLayout } from "./module-layout";
import { normalizeModules } from "./normalize-modules";
import { createSymbolReader, type DecodedSymbol } from "./read-symbol";
import type { FrameContext } from "./sample-lattice";

interface QrReading {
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

/** A decoded symbol, and its grid in the last frame that was fitted. */
interface Reference {
  symbol: DecodedSymbol;
  grid: ModuleGrid;
}

/** A label's 29 modules need about 1.05 pixels each; below that, no attempt is made. */
const MIN_SIDE_PX = 30;
/** Error correction makes any two payloads differ in about 50 modules or more. */
const MAX_DIFFERING_MODULE_COUNT = 32;
/** Applies to versions 1 and 2, whose payloads can differ in fewer modules. */
const MIN_SAME_SYMBOL_SIMILARITY = 0.89;
/** Blur and noise alone keep the similarity above this; unrelated symbols stay below. */
const UNRELATED_SYMBOL_SIMILARITY = 0.5;
/** A slipped grid can look unrelated too, but rarely in this many frames in a row. */
const MAX_UNRELATED_FRAME_COUNT = 3;

const NO_PAYLOAD: QrReading = { payload: null, isDifferentSymbol: false };
const DIFFERENT_SYMBOL: QrReading = { payload: null, isDifferentSymbol: true };

function getShortestSide(corners: Quad): number {
  const sides = corners.map(({ x, y }, index) => {
    const next = corners[(index + 1) % corners.length];
    return Math.hypot(next.x - x, next.y - y);
  });
  return Math.min(...sides);
}

/** Each differing module lowers the similarity by 2 / the number of data modules. */
function getSameSymbolSimilarity(moduleCount: number): number {
  const dataModuleCount = getModuleLayout(moduleCount).dataIndices.length;
  return Math.max(
    MIN_SAME_SYMBOL_SIMILARITY,
    1 - (2 * MAX_DIFFERING_MODULE_COUNT) / dataModuleCount,
  );
}

function compareWithSymbol(context: FrameContext, symbol: DecodedSymbol, grid: ModuleGrid): number {
  const layout = getModuleLayout(grid.finders.moduleCount);
  if (layout.fixedModules.length !== symbol.modules.length) return 0;
  const samples = normalizeModules(sampleModules(context, grid, layout), layout, symbol.blockSize);
  return getSimilarity(symbol.modules, samples, layout, context.budget);
}

/** Compares without fitting a new grid, at a fifth of the work of decoding. */
function isUnchanged(context: FrameContext, { symbol, grid }: Reference, finders: FinderTriple) {
  return (
    finders.moduleCount === grid.finders.moduleCount &&
    compareWithSymbol(context, symbol, moveModuleGrid(grid, finders)) >=
      getSameSymbolSimilarity(finders.moduleCount)
  );
}

export function createQrReader(): QrReader {
  const readSymbol = createSymbolReader();
  let reference: Reference | null = null;
  let unrelatedFrameCount = 0;

  function confirmReference(confirmed: Reference): QrReading {
    reference = confirmed;
    unrelatedFrameCount = 0;
    return { payload: confirmed.symbol.payload, isDifferentSymbol: false };
  }

  function decodeFrame(context: FrameContext, finders: FinderTriple): QrReading {
    const { grid, symbol: decoded, isAveraged } = readSymbol(context, finders);
    if (decoded && reference && decoded.payload !== reference.symbol.payload)
      return DIFFERENT_SYMBOL;
    if (decoded && !isAveraged) return confirmReference({ symbol: decoded, grid });
    const symbol = decoded ?? reference?.symbol;
    if (symbol === undefined) return NO_PAYLOAD;
    const similarity = compareWithSymbol(context, symbol, grid);
    if (similarity >= getSameSymbolSimilarity(finders.moduleCount))
      return confirmReference({ symbol, grid });
    unrelatedFrameCount = similarity < UNRELATED_SYMBOL_SIMILARITY ? unrelatedFrameCount + 1 : 0;
    return unrelatedFrameCount < MAX_UNRELATED_FRAME_COUNT ? NO_PAYLOAD : DIFFERENT_SYMBOL;
  }

  function read(frame: LumaFrame, corners: Quad, budget: WorkBudget, knownFinders?: FinderTriple) {
    const hasBudget = budget.remaining > 0;
    if (reference === null && !hasBudget) return NO_PAYLOAD;
    const context = { frame, budget };
    const moduleCount = reference?.grid.finders.moduleCount ?? null;
    const finders =
      knownFinders ??
      (getShortestSide(corners) < MIN_SIDE_PX
        ? null
        : locateFinders(context, corners, moduleCount));
    // A symbol that is too small or blurred to check keeps its payload for as long as its track.
    if (finders === null) return reference === null ? NO_PAYLOAD : confirmReference(reference);
    if (reference !== null && isUnchanged(context, reference, finders))
      return confirmReference(reference);
    return hasBudget ? decodeFrame(context, finders) : NO_PAYLOAD;
  }

  return { read };
}
