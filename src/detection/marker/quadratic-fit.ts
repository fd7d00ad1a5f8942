import type { Quadratic } from "./warp";

const TERM_COUNT = 6;
const COLUMN_COUNT = TERM_COUNT + 1;

/** The augmented normal equations of a weighted least-squares fit of a `Quadratic`. */
export type QuadraticFit = Float64Array;

const row = new Float64Array(COLUMN_COUNT);

export function createQuadraticFit(): QuadraticFit {
  return new Float64Array(TERM_COUNT * COLUMN_COUNT);
}

/** Starts a fit in which each term is pulled towards zero with the weight in `damping`. */
export function resetQuadraticFit(fit: QuadraticFit, damping: Quadratic): void {
  fit.fill(0);
  for (let term = 0; term < TERM_COUNT; term++) fit[term * COLUMN_COUNT + term] = damping[term];
}

export function addObservation(
  fit: QuadraticFit,
  u: number,
  v: number,
  value: number,
  weight: number,
): void {
  const terms = row;
  terms[0] = 1;
  terms[1] = u;
  terms[2] = v;
  terms[3] = u * u;
  terms[4] = u * v;
  terms[5] = v * v;
  terms[6] = value;
  // The matrix is symmetric, so only its upper triangle is kept.
  for (let i = 0; i < TERM_COUNT; i++) {
    const weighted = weight * terms[i];
    const rowStart = i * COLUMN_COUNT;
    for (let j = i; j < COLUMN_COUNT; j++) fit[rowStart + j] += weighted * terms[j];
  }
}

/** Gaussian elimination, in place. Positive damping makes pivoting unnecessary. */
export function solveQuadraticFit(fit: QuadraticFit): Quadratic {
  for (let pivot = 0; pivot < TERM_COUNT; pivot++) {
    const pivotStart = pivot * COLUMN_COUNT;
    for (let i = pivot + 1; i < TERM_COUNT; i++) {
      const factor = fit[pivotStart + i] / fit[pivotStart + pivot];
      for (let j = i; j < COLUMN_COUNT; j++)
        fit[i * COLUMN_COUNT + j] -= factor * fit[pivotStart + j];
    }
  }
  const solution = [0, 0, 0, 0, 0, 0];
  for (let i = TERM_COUNT - 1; i >= 0; i--) {
    let value = fit[i * COLUMN_COUNT + TERM_COUNT];
    for (let j = i + 1; j < TERM_COUNT; j++) value -= fit[i * COLUMN_COUNT + j] * solution[j];
    solution[i] = value / fit[i * COLUMN_COUNT + i];
  }
  return solution;
}
