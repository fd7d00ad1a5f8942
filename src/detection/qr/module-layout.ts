import { MIN_MODULE_COUNT } from "./finder-triple";

/** Quiet-zone modules around each module array, so that neighbours need no bounds check. */
export const MARGIN = 2;
export const LIGHT = 1;
export const DARK = -1;

/** How the module arrays of one symbol version are indexed: row by row, with the margin. */
export interface ModuleLayout {
  moduleCount: number;
  /** Elements in each row and column. */
  size: number;
  /** `LIGHT` or `DARK` where the standard fixes the module, else 0. */
  fixedModules: Float32Array;
  /** Indices of the modules inside the symbol. */
  symbolIndices: Int32Array;
  /** Indices of the modules that are not fixed. */
  dataIndices: Int32Array;
}

/** The fixed value of a module: quiet zone, finder, separator, timing or last alignment pattern. */
function getFixedModule(moduleCount: number, column: number, row: number): number {
  if (Math.min(column, row) < 0 || Math.max(column, row) >= moduleCount) return LIGHT;
  function getRadius(centerColumn: number, centerRow: number): number {
    return Math.max(Math.abs(column - centerColumn), Math.abs(row - centerRow));
  }
  const far = moduleCount - 4;
  const finderRadius = Math.min(getRadius(3, 3), getRadius(far, 3), getRadius(3, far));
  if (finderRadius <= 4) return finderRadius === 2 || finderRadius === 4 ? LIGHT : DARK;
  const alignmentRadius = getRadius(moduleCount - 7, moduleCount - 7);
  if (moduleCount > MIN_MODULE_COUNT && alignmentRadius <= 2) {
    return alignmentRadius === 1 ? LIGHT : DARK;
  }
  if (column === 6 || row === 6) return (column + row) % 2 === 0 ? DARK : LIGHT;
  return 0;
}

function createModuleLayout(moduleCount: number): ModuleLayout {
  const size = moduleCount + 2 * MARGIN;
  const fixedModules = new Float32Array(size * size).fill(LIGHT);
  const symbolIndices = new Int32Array(moduleCount * moduleCount);
  for (let row = 0; row < moduleCount; row++) {
    for (let column = 0; column < moduleCount; column++) {
      const index = (row + MARGIN) * size + column + MARGIN;
      fixedModules[index] = getFixedModule(moduleCount, column, row);
      symbolIndices[row * moduleCount + column] = index;
    }
  }
  const dataIndices = symbolIndices.filter((index) => fixedModules[index] === 0);
  return { moduleCount, size, fixedModules, symbolIndices, dataIndices };
}

/** At most one entry for each of the 40 versions. */
const layouts = new Map<number, ModuleLayout>();

export function getModuleLayout(moduleCount: number): ModuleLayout {
  const layout = layouts.get(moduleCount) ?? createModuleLayout(moduleCount);
  layouts.set(moduleCount, layout);
  return layout;
}
