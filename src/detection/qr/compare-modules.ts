import type { WorkBudget } from "../work-budget";
import { estimateBlur, getSpill } from "./module-blur";
import type { ModuleLayout } from "./module-layout";

/** Includes the normalization of the samples. */
const WORK_PER_MODULE = 18;

/** Correlation over the data modules of two arrays whose means are close to 0. */
export function correlateModules(first: Float32Array, second: Float32Array, layout: ModuleLayout) {
  const { dataIndices } = layout;
  let product = 0;
  let firstEnergy = 0;
  let secondEnergy = 0;
  for (let position = 0, count = dataIndices.length; position < count; position++) {
    const firstValue = first[dataIndices[position]];
    const secondValue = second[dataIndices[position]];
    product += firstValue * secondValue;
    firstEnergy += firstValue * firstValue;
    secondEnergy += secondValue * secondValue;
  }
  return product / (Math.sqrt(firstEnergy * secondEnergy) || 1);
}

/**
 * Correlation between normalized `samples` and known `modules` under the samples' own blur, so
 * that a symbol stays similar to itself when it moves away or out of focus.
 */
export function getSimilarity(
  modules: Float32Array,
  samples: Float32Array,
  layout: ModuleLayout,
  budget: WorkBudget,
): number {
  const { size, dataIndices } = layout;
  budget.remaining -= WORK_PER_MODULE * dataIndices.length;
  const kernel = estimateBlur(samples, layout);
  const blurred = new Float32Array(modules.length);
  for (let position = 0, count = dataIndices.length; position < count; position++) {
    const index = dataIndices[position];
    blurred[index] = kernel.center * modules[index] + getSpill(modules, index, size, kernel);
  }
  return correlateModules(blurred, samples, layout);
}
