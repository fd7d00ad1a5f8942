import type { BoundingBox, LumaFrame } from "@/detection/detector";
import type { Label } from "@/label-format/label";
import {
  DOT_COUNT,
  getRingPoint,
  isRingInk,
  LABEL_HALF_WIDTH,
  QR_HALF_WIDTH,
  RING_CENTER_HALF_WIDTH,
  type LabelPoint,
} from "@/label-format/marker-geometry";
import { blurPatch, getBlurRadiusPx } from "./blur";
import type { CameraModel } from "./camera-model";
import { createLabelProjection, type LabelProjection, type PlacedLabel } from "./label-projection";

const GAMMA = 2.2;
const DEFAULT_REFLECTANCE = { ink: 0.04, paper: 0.85 };
const LINEAR_LIGHT = Float32Array.from({ length: 256 }, (_, luma) => (luma / 255) ** GAMMA);
/** Subsamples across a label; enough to integrate each module over each pixel. */
const SUBSAMPLES_PER_LABEL = 400;
const MAX_SUBSAMPLES_PER_PIXEL = 6;

function isInk({ modules, linkPattern }: Label, { u, v }: LabelPoint): boolean {
  if (Math.abs(u) < QR_HALF_WIDTH && Math.abs(v) < QR_HALF_WIDTH) {
    const row = Math.floor((v + QR_HALF_WIDTH) * modules.length);
    return modules[row][Math.floor((u + QR_HALF_WIDTH) * modules.length)];
  }
  return linkPattern !== null && isRingInk(linkPattern, u, v);
}

/** Whole-pixel bounds of the label plus `padding`, cut to the frame. */
function getPatchBounds(
  projection: LabelProjection,
  frame: LumaFrame,
  padding: number,
): BoundingBox {
  const scale = LABEL_HALF_WIDTH / RING_CENTER_HALF_WIDTH;
  const outline = Array.from({ length: DOT_COUNT }, (_, index) => {
    const { u, v } = getRingPoint(index);
    return projection.toFrame({ u: u * scale, v: v * scale });
  });
  const xs = outline.map((point) => point.x);
  const ys = outline.map((point) => point.y);
  const x = Math.max(0, Math.floor(Math.min(...xs)) - padding);
  const y = Math.max(0, Math.floor(Math.min(...ys)) - padding);
  const right = Math.min(frame.width, Math.ceil(Math.max(...xs)) + padding);
  const bottom = Math.min(frame.height, Math.ceil(Math.max(...ys)) + padding);
  return { x, y, w: right - x, h: bottom - y };
}

/** Composites the label over `frame` and blurs it, both in linear light. */
export function drawLabel(frame: LumaFrame, placed: PlacedLabel, camera: CameraModel): void {
  const projection = createLabelProjection(placed, camera);
  const radius = getBlurRadiusPx(camera);
  const { x: left, y: top, w, h } = getPatchBounds(projection, frame, 2 * radius);
  if (!(w > 0 && h > 0)) return;
  const { ink, paper } = placed.reflectance ?? DEFAULT_REFLECTANCE;
  const illumination = placed.illumination ?? 1;
  const steps = Math.min(
    MAX_SUBSAMPLES_PER_PIXEL,
    Math.ceil(SUBSAMPLES_PER_LABEL / Math.max(w, h)),
  );

  function getPixelLight(x: number, y: number): number {
    const background = LINEAR_LIGHT[frame.data[y * frame.bytesPerRow + x]];
    let sum = 0;
    for (let index = 0; index < steps * steps; index++) {
      const point = projection.toLabel(
        x + ((index % steps) + 0.5) / steps,
        y + (Math.floor(index / steps) + 0.5) / steps,
      );
      if (point === null || Math.max(Math.abs(point.u), Math.abs(point.v)) > LABEL_HALF_WIDTH) {
        sum += background;
      } else {
        sum += illumination * (isInk(placed.label, point) ? ink : paper);
      }
    }
    return sum / (steps * steps);
  }

  const values = new Float32Array(w * h);
  for (let y = 0; y < h; y++) {
    for (let x = 0; x < w; x++) values[y * w + x] = getPixelLight(left + x, top + y);
  }
  const blurred = blurPatch({ values, width: w, height: h }, camera).values;
  for (let y = radius; y < h - radius; y++) {
    for (let x = radius; x < w - radius; x++) {
      const luma = 255 * Math.min(1, blurred[y * w + x]) ** (1 / GAMMA);
      frame.data[(top + y) * frame.bytesPerRow + left + x] = Math.round(luma);
    }
  }
}
