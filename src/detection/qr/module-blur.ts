import type { ModuleLayout } from "./module-layout";

/** How much a module adds to its own sample and to those of its neighbours. */
export interface BlurKernel {
  center: number;
  horizontal: number;
  vertical: number;
  diagonal: number;
}

/** A stronger correlation comes from the data or the lighting, and has no stable deconvolution. */
const MAX_AUTOCORRELATION = 0.62;

/** Correlation between the samples of data modules that are `offset` indices apart. */
function getAutocorrelation(samples: Float32Array, layout: ModuleLayout, offset: number): number {
  const { dataIndices, fixedModules } = layout;
  let product = 0;
  let energy = 1;
  for (let position = 0, count = dataIndices.length; position < count; position++) {
    const index = dataIndices[position];
    if (fixedModules[index + offset] !== 0) continue;
    const sample = samples[index];
    product += sample * samples[index + offset];
    energy += sample * sample;
  }
  return product / energy;
}

/** For independent modules, a neighbour weight k gives an autocorrelation of 2k / (1 + 2k²). */
function toNeighbourWeight(autocorrelation: number): number {
  const clamped = Math.max(0, Math.min(MAX_AUTOCORRELATION, autocorrelation));
  return clamped / (1 + Math.sqrt(1 - 2 * clamped * clamped));
}

/** Masking makes a symbol's modules nearly independent, so their correlation reveals the blur. */
export function estimateBlur(samples: Float32Array, layout: ModuleLayout): BlurKernel {
  const horizontal = toNeighbourWeight(getAutocorrelation(samples, layout, 1));
  const vertical = toNeighbourWeight(getAutocorrelation(samples, layout, layout.size));
  // The samples have unit variance, so the kernel has unit energy.
  const center = ((1 + 2 * horizontal ** 2) * (1 + 2 * vertical ** 2)) ** -0.5;
  return {
    center,
    horizontal: center * horizontal,
    vertical: center * vertical,
    diagonal: center * horizontal * vertical,
  };
}

/** What the neighbours of the module at `index` add to its sample. */
export function getSpill(
  modules: Float32Array,
  index: number,
  size: number,
  kernel: BlurKernel,
): number {
  const above = index - size;
  const below = index + size;
  return (
    kernel.horizontal * (modules[index - 1] + modules[index + 1]) +
    kernel.vertical * (modules[above] + modules[below]) +
    kernel.diagonal *
      (modules[above - 1] + modules[above + 1] + modules[below - 1] + modules[below + 1])
  );
}
