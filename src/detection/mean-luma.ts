import type { LumaFrame } from "./detector";

/** Samples along each axis; 576 in all give the mean to within a few levels. */
const GRID_SIZE = 24;

export function getMeanLuma({ data, width, height, bytesPerRow }: LumaFrame): number {
  if (width === 0 || height === 0) return 0;
  let sum = 0;
  for (let row = 0; row < GRID_SIZE; row++) {
    const rowStart = Math.floor(((row + 0.5) * height) / GRID_SIZE) * bytesPerRow;
    for (let column = 0; column < GRID_SIZE; column++) {
      sum += data[rowStart + Math.floor(((column + 0.5) * width) / GRID_SIZE)];
    }
  }
  return sum / (GRID_SIZE * GRID_SIZE);
}
