import { DARK, LIGHT, type ModuleLayout } from "./module-layout";

/** How much a module adds to its own sample and to those of its neighbours. Point-symmetric. */
export interface BlurKernel {
  center: number;
  horizontal: number;
  vertical: number;
  /** Upper left and lower right. */
  diagonal: number;
  antidiagonal: number;
}

/** The working state of one deconvolution. Both arrays follow `layout`. */
export interface Deconvolution {
  layout: ModuleLayout;
  /** Modelled as `kernel` applied to `modules`; lighting and grid errors are removed in place. */
  samples: Float32Array;
  /** From `DARK` to `LIGHT`; a value near 0 is undecided. */
  modules: Float32Array;
  kernel: BlurKernel;
}

/** Correlation between the samples of modules that are `offset` indices apart. */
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

/** For independent modules, a neighbour weight k gives a correlation of 2k / (1 + 2k²). */
function toNeighbourWeight(autocorrelation: number): number {
  const clamped = Math.max(0.01, Math.min(0.62, autocorrelation));
  return (1 - Math.sqrt(1 - 2 * clamped * clamped)) / (2 * clamped);
}

/** Starts from normalized samples, with the blur that their autocorrelation implies. */
export function createDeconvolution(normalized: Float32Array, layout: ModuleLayout): Deconvolution {
  const horizontal = toNeighbourWeight(getAutocorrelation(normalized, layout, 1));
  const vertical = toNeighbourWeight(getAutocorrelation(normalized, layout, layout.size));
  const center = ((1 + 2 * horizontal ** 2) * (1 + 2 * vertical ** 2)) ** -0.5;
  const diagonal = center * horizontal * vertical;
  const kernel = {
    center,
    horizontal: center * horizontal,
    vertical: center * vertical,
    diagonal,
    antidiagonal: diagonal,
  };
  return { layout, samples: normalized.slice(), modules: layout.fixedModules.slice(), kernel };
}

/**
 * One Gauss-Seidel sweep: each module takes the value that explains its sample, given its
 * neighbours. Clamping to the range of ink and paper recovers detail that a linear filter cannot,
 * and a `gain` above 1 pushes undecided modules towards one of the two.
 */
export function sharpenModules({ layout, samples, modules, kernel }: Deconvolution, gain: number) {
  const { size, dataIndices } = layout;
  const { horizontal, vertical, diagonal, antidiagonal } = kernel;
  const scale = gain / kernel.center;
  for (let position = 0, count = dataIndices.length; position < count; position++) {
    const index = dataIndices[position];
    const above = index - size;
    const below = index + size;
    const value =
      scale *
      (samples[index] -
        horizontal * (modules[index - 1] + modules[index + 1]) -
        vertical * (modules[above] + modules[below]) -
        diagonal * (modules[above - 1] + modules[below + 1]) -
        antidiagonal * (modules[above + 1] + modules[below - 1]));
    if (value > LIGHT) modules[index] = LIGHT;
    else modules[index] = value < DARK ? DARK : value;
  }
}

export function deconvolveModules(normalized: Float32Array, layout: ModuleLayout): Float32Array {
  const state = createDeconvolution(normalized, layout);
  for (const gain of [1, 1, 1, 1.1]) sharpenModules(state, gain);
  return state.modules;
}
