import type { WorkBudget } from "../work-budget";
import { correlateModules } from "./compare-modules";
import { decodeModules } from "./decode-modules";
import { deconvolveModules } from "./deconvolve";
import type { FinderTriple } from "./finder-triple";
import { fitWarp } from "./fit-warp";
import { createModuleGrid, sampleModules, type ModuleGrid } from "./module-grid";
import { getModuleLayout, type ModuleLayout } from "./module-layout";
import { normalizeModules } from "./normalize-modules";
import type { FrameContext } from "./sample-lattice";

export interface DecodedSymbol {
  payload: string;
  /** The deconvolved modules that gave the payload. */
  modules: Float32Array;
  /** The normalization that suited the symbol's lighting. */
  blockSize: number;
}

/** What one frame shows of a symbol. */
interface SymbolReading {
  grid: ModuleGrid;
  symbol: DecodedSymbol | null;
  /** `symbol` comes from the average of several frames, so this frame may show another. */
  isAveraged: boolean;
}

/** Reads successive frames of one symbol; a failed attempt helps the next. */
export type SymbolReader = (context: FrameContext, finders: FinderTriple) => SymbolReading;

/** Each failure moves on to the next: see `createSymbolWarp` and `normalizeModules`. */
const STRATEGIES = [
  // A can or a box.
  { flexibility: 1, blockSize: 5 },
  // A distant, blurred symbol, where each free parameter adds noise.
  { flexibility: 0.2, blockSize: 7 },
  // A hard shadow or a highlight.
  { flexibility: 1, blockSize: 2 },
  // A bag or a narrow bottle.
  { flexibility: 3, blockSize: 4 },
];
/** Later frames keep at least the reciprocal of this as their weight in the average. */
const MAX_AVERAGED_FRAME_COUNT = 6;
/** A frame that correlates less with the average shows another symbol, or a slipped grid. */
const MIN_AVERAGE_CORRELATION = 0.7;

interface ModuleAverage {
  values: Float32Array;
  frameCount: number;
}

/** Sensor noise, aliasing and grid error differ between frames, so they average out. */
function addToAverage(
  average: ModuleAverage | null,
  normalized: Float32Array,
  layout: ModuleLayout,
): ModuleAverage {
  if (
    average?.values.length !== normalized.length ||
    correlateModules(average.values, normalized, layout) < MIN_AVERAGE_CORRELATION
  ) {
    return { values: normalized, frameCount: 1 };
  }
  const { values } = average;
  const frameCount = Math.min(MAX_AVERAGED_FRAME_COUNT, average.frameCount + 1);
  for (let index = 0, count = values.length; index < count; index++) {
    values[index] += (normalized[index] - values[index]) / frameCount;
  }
  return { values, frameCount };
}

function decodeSymbol(
  normalized: Float32Array,
  layout: ModuleLayout,
  blockSize: number,
  budget: WorkBudget,
): DecodedSymbol | null {
  const modules = deconvolveModules(normalized, layout, budget);
  const payload = decodeModules(modules, layout, budget);
  return payload === null ? null : { payload, modules, blockSize };
}

export function createSymbolReader(): SymbolReader {
  let failureCount = 0;
  let average: ModuleAverage | null = null;

  return function readSymbol(context, finders) {
    const { budget } = context;
    const layout = getModuleLayout(finders.moduleCount);
    const { flexibility, blockSize } = STRATEGIES[failureCount % STRATEGIES.length];
    const grid = createModuleGrid(finders, fitWarp(context, finders, flexibility));
    const normalized = normalizeModules(sampleModules(context, grid, layout), layout, blockSize);
    const symbol = decodeSymbol(normalized, layout, blockSize, budget);
    if (symbol !== null) {
      average = null;
      return { grid, symbol, isAveraged: false };
    }
    failureCount++;
    average = addToAverage(average, normalized, layout);
    const isAveraged = average.frameCount > 1 && budget.remaining > 0;
    return {
      grid,
      symbol: isAveraged ? decodeSymbol(average.values, layout, blockSize, budget) : null,
      isAveraged,
    };
  };
}
