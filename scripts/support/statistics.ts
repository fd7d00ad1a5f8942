/** Nearest-rank percentile; NaN for no values. */
export function getPercentile(values: readonly number[], percent: number): number {
  const sorted = [...values].sort((a, b) => a - b);
  return sorted[Math.ceil((percent / 100) * sorted.length) - 1] ?? NaN;
}

export function getMedian(values: readonly number[]): number {
  return getPercentile(values, 50);
}
