/** The vertex of the parabola through three evenly spaced values, from -0.5 to 0.5 steps. */
export function getPeakOffset(before: number, peak: number, after: number): number {
  const curvature = 2 * peak - before - after;
  if (curvature <= 0) return 0;
  return Math.max(-0.5, Math.min(0.5, (after - before) / (2 * curvature)));
}
