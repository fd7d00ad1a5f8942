import type { BoundingBox, LumaFrame } from "@/detection/detector";
import { createRandom, drawUniform, type Random } from "./random";

const SHELF_COUNT = 4;
const BACK_WALL_LUMA = 45;
const SHELF_EDGE_LUMA = 205;

function fillRectangle(frame: LumaFrame, { x, y, w, h }: BoundingBox, luma: number): void {
  const right = Math.min(frame.width, Math.round(x + w));
  const bottom = Math.min(frame.height, Math.round(y + h));
  for (let row = Math.round(y); row < bottom; row++) {
    const rowStart = row * frame.bytesPerRow;
    frame.data.fill(luma, rowStart + Math.round(x), rowStart + right);
  }
}

/** Rows of bars that stand for printed words. */
function drawText(frame: LumaFrame, area: BoundingBox, luma: number, random: Random): void {
  const lineHeight = area.h / Math.ceil(drawUniform(random, 2, 7));
  for (let y = area.y; y + lineHeight <= area.y + area.h + 1; y += lineHeight) {
    let x = area.x;
    while (x < area.x + area.w) {
      const w = Math.min(drawUniform(random, 0.2, 1.2) * lineHeight, area.x + area.w - x);
      fillRectangle(frame, { x, y, w, h: lineHeight * 0.6 }, luma);
      x += w + lineHeight * 0.3;
    }
  }
}

function drawPack(frame: LumaFrame, pack: BoundingBox, random: Random): void {
  const { x, y, w, h } = pack;
  const luma = drawUniform(random, 70, 235);
  const contrastLuma = luma > 150 ? luma - 110 : luma + 100;
  fillRectangle(frame, pack, luma);
  fillRectangle(frame, { x, y: y + h * 0.12, w, h: h * 0.26 }, contrastLuma);
  drawText(frame, { x: x + w * 0.12, y: y + h * 0.17, w: w * 0.76, h: h * 0.18 }, luma, random);
  const body = { x: x + w * 0.12, y: y + h * 0.5, w: w * 0.76, h: h * 0.36 };
  drawText(frame, body, contrastLuma, random);
}

/** Shelves of boxes with text-like print, for use when no photograph is given. */
export function createShelfBackground(width: number, height: number, seed = 1): LumaFrame {
  const random = createRandom(seed);
  const data = new Uint8Array(width * height).fill(BACK_WALL_LUMA);
  const frame = { data, width, height, bytesPerRow: width };
  const shelfHeight = height / SHELF_COUNT;
  for (let shelfIndex = 0; shelfIndex < SHELF_COUNT; shelfIndex++) {
    const floorY = (shelfIndex + 0.9) * shelfHeight;
    fillRectangle(frame, { x: 0, y: floorY, w: width, h: shelfHeight * 0.1 }, SHELF_EDGE_LUMA);
    let x = 0;
    while (x < width) {
      const w = drawUniform(random, 0.25, 0.6) * shelfHeight;
      const h = drawUniform(random, 0.5, 0.85) * shelfHeight;
      drawPack(frame, { x, y: floorY - h, w, h }, random);
      x += w + shelfHeight * 0.03;
    }
  }
  return frame;
}
