import type { Label } from "./label";
import {
  DOT_COUNT,
  getRingPoint,
  hasLink,
  LABEL_HALF_WIDTH,
  RING_THICKNESS,
} from "./marker-geometry";

/** User units per QR width. */
const QR_WIDTH_UNITS = 1000;

function formatNumber(value: number): string {
  return String(Number(value.toFixed(4)));
}

function formatCoordinate(labelCoordinate: number): string {
  return formatNumber((labelCoordinate + LABEL_HALF_WIDTH) * QR_WIDTH_UNITS);
}

/** One path in module units, so that renderers leave no seam between adjacent modules. */
function createQrElement(modules: boolean[][]): string {
  const squares = modules.flatMap((row, y) =>
    row.flatMap((isInk, x) => (isInk ? [`M${x} ${y}h1v1h-1z`] : [])),
  );
  const origin = formatCoordinate(-0.5);
  const scale = formatNumber(QR_WIDTH_UNITS / modules.length);
  return `<path transform="translate(${origin} ${origin}) scale(${scale})" d="${squares.join("")}"/>`;
}

/** Filled shapes only, because print workflows may rescale or drop strokes. */
function createRingElements(linkPattern: number): string[] {
  const radius = (RING_THICKNESS / 2) * QR_WIDTH_UNITS;
  return Array.from({ length: DOT_COUNT }, (_, index) => {
    const start = getRingPoint(index);
    const end = hasLink(linkPattern, index) ? getRingPoint(index + 1) : start;
    const x = formatCoordinate(Math.min(start.u, end.u) - RING_THICKNESS / 2);
    const y = formatCoordinate(Math.min(start.v, end.v) - RING_THICKNESS / 2);
    const width = formatNumber(Math.abs(end.u - start.u) * QR_WIDTH_UNITS + 2 * radius);
    const height = formatNumber(Math.abs(end.v - start.v) * QR_WIDTH_UNITS + 2 * radius);
    return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"/>`;
  });
}

/** A print-ready, square SVG document whose `width` and `height` are in millimetres. */
export function createLabelSvg({ modules, linkPattern, widthMm }: Label): string {
  const sizeMm = formatNumber(2 * LABEL_HALF_WIDTH * widthMm);
  const size = formatCoordinate(LABEL_HALF_WIDTH);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${sizeMm}mm" height="${sizeMm}mm" viewBox="0 0 ${size} ${size}">`,
    `<rect width="${size}" height="${size}" fill="#fff"/>`,
    `<g fill="#000">`,
    createQrElement(modules),
    ...(linkPattern === null ? [] : createRingElements(linkPattern)),
    "</g>",
    "</svg>",
    "",
  ].join("\n");
}
