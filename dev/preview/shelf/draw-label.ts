import type { Label } from "@/label-format/label";
import {
  DOT_COUNT,
  getRingPoint,
  hasLink,
  LABEL_HALF_WIDTH,
  QR_HALF_WIDTH,
  RING_THICKNESS,
} from "@/label-format/marker-geometry";
import { createSampleLabel } from "../../samples/sample-label";
import type { SampleLabel } from "../../samples/sample-product";

const labelCache = new Map<SampleLabel, Label>();

/** One path, so that no seam shows between adjacent modules. */
function drawModules(context: CanvasRenderingContext2D, modules: boolean[][]): void {
  const size = 1 / modules.length;
  context.beginPath();
  for (const [y, row] of modules.entries()) {
    for (const [x, isInk] of row.entries()) {
      if (isInk) context.rect(x * size - QR_HALF_WIDTH, y * size - QR_HALF_WIDTH, size, size);
    }
  }
  context.fill();
}

function drawRing(context: CanvasRenderingContext2D, linkPattern: number): void {
  context.lineWidth = RING_THICKNESS;
  for (let index = 0; index < DOT_COUNT; index++) {
    const dot = getRingPoint(index);
    context.beginPath();
    context.arc(dot.u, dot.v, RING_THICKNESS / 2, 0, 2 * Math.PI);
    context.fill();
    if (!hasLink(linkPattern, index)) continue;
    const nextDot = getRingPoint(index + 1);
    context.stroke(new Path2D(`M${dot.u} ${dot.v}L${nextDot.u} ${nextDot.v}`));
  }
}

/** Draws in millimetres, centred on the origin. */
export function drawLabel(context: CanvasRenderingContext2D, sample: SampleLabel): void {
  const label = labelCache.get(sample) ?? createSampleLabel(sample);
  labelCache.set(sample, label);
  const labelWidth = 2 * LABEL_HALF_WIDTH;
  context.save();
  context.scale(label.widthMm, label.widthMm);
  context.fillStyle = "#fff";
  context.fillRect(-LABEL_HALF_WIDTH, -LABEL_HALF_WIDTH, labelWidth, labelWidth);
  context.fillStyle = "#000";
  context.strokeStyle = "#000";
  drawModules(context, label.modules);
  if (label.linkPattern !== null) drawRing(context, label.linkPattern);
  context.restore();
}
