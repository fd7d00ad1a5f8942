import { SAMPLE_LABELS, type SampleLabelKey } from "../../samples/sample-catalog";
import type { SceneConditions } from "../conditions";
import { drawLabel } from "./draw-label";
import { BAND_HEIGHT_MM, drawPack } from "./draw-pack";
import { PACK_DESIGNS } from "./pack-designs";
import { FRAME_SIZE, getPackColumn, getShelfProjection, SLOT_SIZE_MM } from "./shelf-geometry";

/** The packs' base, below the labels' centres. */
const BASE_Y_MM = BAND_HEIGHT_MM / 2 - 2;
const BOARD_HEIGHT_MM = 34;
const SLOT_TOP_MM = BASE_Y_MM + BOARD_HEIGHT_MM - SLOT_SIZE_MM.height;

/** Packs without a label fill the other slots, two of each side by side. */
// prettier-ignore
const FILLER_PACKS: SampleLabelKey[] = [
  "pasta", "soup", "crispbread", "pesto", "tea", "juice", "chocolate", "yoghurt", "unlisted",
  "shampoo", "detergent",
];

function getFillerPack(row: number, column: number): SampleLabelKey {
  return FILLER_PACKS.at((Math.floor(column / 2) + row * 4) % FILLER_PACKS.length) ?? "pasta";
}

function getBrand(key: SampleLabelKey): string {
  const label = SAMPLE_LABELS[key];
  return "translations" in label ? label.translations[0].brand : "";
}

function drawBoard(context: CanvasRenderingContext2D, leftMm: number, widthMm: number): void {
  const wall = context.createLinearGradient(0, SLOT_TOP_MM, 0, BASE_Y_MM);
  wall.addColorStop(0, "#4b463f");
  wall.addColorStop(0.3, "#8d867b");
  wall.addColorStop(1, "#a39c90");
  context.fillStyle = wall;
  context.fillRect(leftMm, SLOT_TOP_MM - 1, widthMm, SLOT_SIZE_MM.height);
  context.fillStyle = "#dcd8cf";
  context.fillRect(leftMm, BASE_Y_MM, widthMm, BOARD_HEIGHT_MM);
  context.fillStyle = "#b9b4a9";
  context.fillRect(leftMm, BASE_Y_MM, widthMm, 3);
}

function drawSlot(context: CanvasRenderingContext2D, key: SampleLabelKey): void {
  const design = PACK_DESIGNS[key];
  context.translate(0, BASE_Y_MM);
  drawPack(context, design, getBrand(key));
  context.fillStyle = "#faf9f5";
  context.fillRect(-32, 7, 64, 23);
  context.fillStyle = "#3b3a36";
  context.font = "bold 13px Arial, sans-serif";
  context.fillText(`€${(design.heightMm / 70).toFixed(1)}9`, 0, 23.5);
  context.translate(0, -BASE_Y_MM);
}

/** Returns the indices of the slots of `slotSizePx` that overlap 0 to `frameSizePx`. */
function getVisibleIndices(originPx: number, frameSizePx: number, slotSizePx: number): number[] {
  const firstIndex = Math.floor(-originPx / slotSizePx);
  const lastIndex = Math.ceil((frameSizePx - originPx) / slotSizePx);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => firstIndex + index);
}

/** Draws the camera's view on a canvas of `FRAME_SIZE`. */
export function drawShelf(context: CanvasRenderingContext2D, scene: SceneConditions): void {
  const { pixelsPerMm, originX, originY } = getShelfProjection(scene);
  const slotWidthPx = SLOT_SIZE_MM.width * pixelsPerMm;
  const slotHeightPx = SLOT_SIZE_MM.height * pixelsPerMm;
  const packsByColumn = new Map(scene.packs.map((key, index) => [getPackColumn(index), key]));

  for (const row of getVisibleIndices(originY, FRAME_SIZE.height, slotHeightPx)) {
    const rowY = originY + row * slotHeightPx;
    context.setTransform(pixelsPerMm, 0, 0, pixelsPerMm, 0, rowY);
    drawBoard(context, 0, FRAME_SIZE.width / pixelsPerMm);
    for (const column of getVisibleIndices(originX, FRAME_SIZE.width, slotWidthPx)) {
      const labelledPack = row === 0 ? packsByColumn.get(column) : undefined;
      context.setTransform(pixelsPerMm, 0, 0, pixelsPerMm, originX + column * slotWidthPx, rowY);
      drawSlot(context, labelledPack ?? getFillerPack(row, column));
      if (labelledPack) drawLabel(context, SAMPLE_LABELS[labelledPack]);
    }
  }

  context.resetTransform();
  context.fillStyle = `rgb(0 0 0 / ${1 - scene.illumination})`;
  context.fillRect(0, 0, FRAME_SIZE.width, FRAME_SIZE.height);
}
