import type { WorkBudget } from "../work-budget";
import { DARK, LIGHT, type ModuleLayout } from "./module-layout";

/** How much a module adds to its own sample and to those of its neighbours. */
interface BlurKernel {
  center: number;
  horizontal: number;
  vertical: number;
  diagonal: number;
}

/** One sweep for each. A gain above 1 pushes undecided modules towards ink or paper. */
const SWEEP_GAINS = [0.8, 1, 1.1, 1.2, 1.3, 1.4];
/** A stronger correlation comes from the data or the lighting, and would make sweeps diverge. */
const MAX_AUTOCORRELATION = 0.62;
const WORK_PER_MODULE = 36;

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
function estimateBlur(samples: Float32Array, layout: ModuleLayout): BlurKernel {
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

/**
 * Removes blur from normalized samples; the result runs from `DARK` to `LIGHT`. In each
 * Gauss-Seidel sweep a module takes the value that explains its sample, given its neighbours.
 * Clamping to the range of ink and paper recovers detail that a linear filter cannot.
 */
export function deconvolveModules(
  samples: Float32Array,
  layout: ModuleLayout,
  budget: WorkBudget,
): Float32Array {
  const { size, dataIndices } = layout;
  budget.remaining -= WORK_PER_MODULE * dataIndices.length;
  const { center, horizontal, vertical, diagonal } = estimateBlur(samples, layout);
  const modules = layout.fixedModules.slice();
  for (const gain of SWEEP_GAINS) {
    const scale = gain / center;
    for (let position = 0, count = dataIndices.length; position < count; position++) {
      const index = dataIndices[position];
      const above = index - size;
      const below = index + size;
      const spill =
        horizontal * (modules[index - 1] + modules[index + 1]) +
        vertical * (modules[above] + modules[below]) +
        diagonal *
          (modules[above - 1] + modules[above + 1] + modules[below - 1] + modules[below + 1]);
      const value = scale * (samples[index] - spill);
      if (value > LIGHT) modules[index] = LIGHT;
      else modules[index] = value < DARK ? DARK : value;
    }
  }
  return modules;
}
