import type { WorkBudget } from "../work-budget";
import { estimateBlur, getSpill } from "./module-blur";
import { DARK, LIGHT, type ModuleLayout } from "./module-layout";

/** One sweep for each. A gain above 1 pushes undecided modules towards ink or paper. */
const SWEEP_GAINS = [0.8, 1, 1.1, 1.2, 1.3, 1.4];
const WORK_PER_MODULE = 55;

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
  const kernel = estimateBlur(samples, layout);
  const modules = layout.fixedModules.slice();
  for (const gain of SWEEP_GAINS) {
    const scale = gain / kernel.center;
    for (let position = 0, count = dataIndices.length; position < count; position++) {
      const index = dataIndices[position];
      const value = scale * (samples[index] - getSpill(modules, index, size, kernel));
      if (value > LIGHT) modules[index] = LIGHT;
      else modules[index] = value < DARK ? DARK : value;
    }
  }
  return modules;
}
