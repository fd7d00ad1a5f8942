import {
  DOTS_PER_SIDE,
  RING_CENTER_HALF_WIDTH,
  type LabelPoint,
} from "@/label-format/marker-geometry";
import type { LumaFrame } from "../detector";
import { evaluateQuadratic, type Warp } from "./warp";

/** Evenly spaced points of a straight line in label coordinates, both ends included. */
export interface SampleLine {
  start: LabelPoint;
  end: LabelPoint;
  sampleCount: number;
}

/** A line parallel to the top side, `outward` from the label's centre. */
export function createSideLine(
  halfLength: number,
  outward: number,
  sampleCount: number,
): SampleLine {
  return {
    start: { u: -halfLength, v: -outward },
    end: { u: halfLength, v: -outward },
    sampleCount,
  };
}

export const SAMPLES_PER_DOT = 4;

/** The top side's centre line, from the centre of one corner dot to the other. */
export const RING_LINE = createSideLine(
  RING_CENTER_HALF_WIDTH,
  RING_CENTER_HALF_WIDTH,
  DOTS_PER_SIDE * SAMPLES_PER_DOT + 1,
);

/**
 * Writes the line's bilinear samples to `output`, squared to approximate linear light, in which
 * blur does not move an edge. Points outside the frame give 0.
 */
export function sampleLine(
  frame: LumaFrame,
  warp: Warp,
  line: SampleLine,
  output: Float64Array,
): void {
  const { data, bytesPerRow } = frame;
  const { start, end, sampleCount } = line;
  const maxX = frame.width - 1;
  const maxY = frame.height - 1;
  const stepU = (end.u - start.u) / (sampleCount - 1);
  const stepV = (end.v - start.v) / (sampleCount - 1);
  // Along a line the warp is a parabola, so forward differences replace its evaluation.
  let x = evaluateQuadratic(warp.x, start.u, start.v);
  let y = evaluateQuadratic(warp.y, start.u, start.v);
  let stepX = evaluateQuadratic(warp.x, start.u + stepU, start.v + stepV) - x;
  let stepY = evaluateQuadratic(warp.y, start.u + stepU, start.v + stepV) - y;
  const bendX =
    2 * (warp.x[3] * stepU * stepU + warp.x[4] * stepU * stepV + warp.x[5] * stepV * stepV);
  const bendY =
    2 * (warp.y[3] * stepU * stepU + warp.y[4] * stepU * stepV + warp.y[5] * stepV * stepV);
  x -= 0.5;
  y -= 0.5;
  for (let sample = 0; sample < sampleCount; sample++) {
    let luma = 0;
    if (x >= 0 && y >= 0 && x < maxX && y < maxY) {
      const column = x | 0;
      const row = y | 0;
      const index = row * bytesPerRow + column;
      const fraction = x - column;
      const topLeft = data[index];
      const bottomLeft = data[index + bytesPerRow];
      const top = topLeft + (data[index + 1] - topLeft) * fraction;
      const bottom = bottomLeft + (data[index + bytesPerRow + 1] - bottomLeft) * fraction;
      luma = top + (bottom - top) * (y - row);
    }
    output[sample] = luma * luma;
    x += stepX;
    y += stepY;
    stepX += bendX;
    stepY += bendY;
  }
}
