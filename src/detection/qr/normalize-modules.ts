import { getBlockWindows, sumWindows } from "./block-windows";
import { LIGHT, type ModuleLayout } from "./module-layout";

/**
 * Removes uneven lighting: within each window the result has mean 0 and variance 1. Small blocks
 * follow a shadow's edge; large blocks are less disturbed by the symbol's own data.
 */
export function normalizeModules(
  samples: Float32Array,
  layout: ModuleLayout,
  blockSize: number,
): Float32Array {
  const { symbolIndices } = layout;
  const { size, blockIndices, weights } = getBlockWindows(layout, blockSize);
  const count = symbolIndices.length;
  const means = new Float32Array(size * size);
  const scales = new Float32Array(size * size);
  for (let position = 0; position < count; position++) {
    const sample = samples[symbolIndices[position]];
    const block = blockIndices[position];
    means[block] += sample;
    scales[block] += sample * sample;
  }
  sumWindows(means, size);
  sumWindows(scales, size);
  for (let block = size; block < size * (size - 1); block++) {
    const mean = means[block] / weights[block];
    const variance = scales[block] / weights[block] - mean * mean;
    means[block] = mean;
    scales[block] = variance > 1 ? variance ** -0.5 : 0;
  }
  const normalized = new Float32Array(samples.length).fill(LIGHT);
  for (let position = 0; position < count; position++) {
    const index = symbolIndices[position];
    const block = blockIndices[position];
    normalized[index] = (samples[index] - means[block]) * scales[block];
  }
  return normalized;
}
