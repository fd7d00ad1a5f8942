import { decodeModules } from "./decode-modules";
import { deconvolveModules } from "./deconvolve";
import type { FinderTriple } from "./finder-triple";
import { fitWarp } from "./fit-warp";
import { createModuleGrid, sampleModules, type ModuleGrid } from "./module-grid";
import { getModuleLayout, type ModuleLayout } from "./module-layout";
import { correlateModules, normalizeModules } from "./normalize-modules";
import type { FrameContext } from "./sample-lattice";

/** What one frame shows of a symbol. */
export interface SymbolReading {
  grid: ModuleGrid;
  /** As `sampleModules` returns them. */
  samples: Float32Array;
  payload: string | null;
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

export function createSymbolReader(): SymbolReader {
  let failureCount = 0;
  let average: ModuleAverage | null = null;

  return function readSymbol(context, finders) {
    const { budget } = context;
    const layout = getModuleLayout(finders.moduleCount);
    const { flexibility, blockSize } = STRATEGIES[failureCount % STRATEGIES.length];
    const grid = createModuleGrid(finders, fitWarp(context, finders, flexibility));
    const samples = sampleModules(context, grid, layout);
    const normalized = normalizeModules(samples, layout, blockSize);
    let payload = decodeModules(deconvolveModules(normalized, layout, budget), layout, budget);
    if (payload === null) {
      average = addToAverage(average, normalized, layout);
      if (average.frameCount > 1) {
        payload = decodeModules(deconvolveModules(average.values, layout, budget), layout, budget);
      }
    }
    if (payload === null) {
      failureCount++;
    } else {
      average = null;
    }
    return { grid, samples, payload };
  };
}
