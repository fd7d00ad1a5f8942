import type { LumaFrame } from "./detector";

/** Luma at continuous coordinates (see `Point`), clamped at the frame's edge. */
export function sampleBilinear(frame: LumaFrame, x: number, y: number): number {
  const { data, bytesPerRow } = frame;
  const clampedX = Math.max(0, Math.min(frame.width - 1.001, x - 0.5));
  const clampedY = Math.max(0, Math.min(frame.height - 1.001, y - 0.5));
  const column = clampedX | 0;
  const row = clampedY | 0;
  const fractionX = clampedX - column;
  const index = row * bytesPerRow + column;
  const top = data[index] + (data[index + 1] - data[index]) * fractionX;
  const below = index + bytesPerRow;
  const bottom = data[below] + (data[below + 1] - data[below]) * fractionX;
  return top + (bottom - top) * (clampedY - row);
}
