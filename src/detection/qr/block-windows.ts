import type { ModuleLayout } from "./module-layout";

/** Divides a symbol into square blocks. A block's window is itself and its eight neighbours. */
export interface BlockWindows {
  /** Blocks in each row and column, with one empty block at each end. */
  size: number;
  /** The block of each of the layout's `symbolIndices`. */
  blockIndices: Int32Array;
  /** Weighted number of modules in each window. */
  weights: Float32Array;
}

/** Replaces each block's sum by its window's, with weights 1, 2, 1 along both axes. */
export function sumWindows(blockSums: Float32Array, size: number): Float32Array {
  const end = size * (size - 1);
  const rowSums = new Float32Array(size * size);
  for (let index = size; index < end; index++) {
    rowSums[index] = blockSums[index - 1] + 2 * blockSums[index] + blockSums[index + 1];
  }
  for (let index = size; index < end; index++) {
    blockSums[index] = rowSums[index - size] + 2 * rowSums[index] + rowSums[index + size];
  }
  return blockSums;
}

function createBlockWindows({ moduleCount }: ModuleLayout, blockSize: number): BlockWindows {
  const blockCount = Math.round(moduleCount / blockSize);
  const size = blockCount + 2;
  const blockIndices = new Int32Array(moduleCount * moduleCount);
  const counts = new Float32Array(size * size);
  const scale = blockCount / moduleCount;
  for (let row = 0; row < moduleCount; row++) {
    for (let column = 0; column < moduleCount; column++) {
      const blockIndex =
        (((row + 0.5) * scale + 1) | 0) * size + (((column + 0.5) * scale + 1) | 0);
      blockIndices[row * moduleCount + column] = blockIndex;
      counts[blockIndex]++;
    }
  }
  return { size, blockIndices, weights: sumWindows(counts, size) };
}

/** At most one entry for each version and each of the few block sizes. */
const windowsByKey = new Map<string, BlockWindows>();

export function getBlockWindows(layout: ModuleLayout, blockSize: number): BlockWindows {
  const key = `${layout.moduleCount}/${blockSize}`;
  const windows = windowsByKey.get(key) ?? createBlockWindows(layout, blockSize);
  windowsByKey.set(key, windows);
  return windows;
}
