import { CATEGORY_KEYS, type CategoryKey } from "./category";
import { DOT_COUNT, DOTS_PER_SIDE } from "./marker-geometry";

/** The QR widths that a marker can state. */
export const WIDTH_CLASSES_MM = [15, 20, 25, 30, 35, 40, 50, 70] as const;

export type WidthClassMm = (typeof WIDTH_CLASSES_MM)[number];

/** What a marker tells the detector before the QR can be decoded. */
export interface MarkerContent {
  category: CategoryKey;
  widthMm: WidthClassMm;
}

export interface Codeword extends MarkerContent {
  /** Bit `i` is set when dots `i` and `i + 1` are joined. */
  linkPattern: number;
}

/**
 * One pattern per width class. Any two differ in at least 8 of their 28 links under every rotation
 * and mirroring, and each starts with dot, dot, dash. Printed labels depend on these values.
 */
const LINK_PATTERNS: Record<CategoryKey, readonly number[]> = {
  food: [0x4d5a34c, 0x5a8b4ac, 0x6b5258c, 0x56c658c, 0x6da2664, 0x62ad92c, 0x5589b64, 0x4da358c],
  drink: [0x6b1b164, 0x58d8b2c, 0x5ada8d4, 0x466cb54, 0x66b6cc4, 0x68965b4, 0x66d1a54, 0x6c8d4cc],
  household: [
    0x568da8c, 0x516ad8c, 0x5ab5644, 0x6369594, 0x51b58b4, 0x694c56c, 0x519a6cc, 0x591696c,
  ],
  personal_care: [
    0x4b651ac, 0x663632c, 0x634aab4, 0x5a33594, 0x6d13694, 0x4d8cda4, 0x5963564, 0x466b46c,
  ],
  medicine: [
    0x45b5554, 0x545b654, 0x6d3498c, 0x62d4aac, 0x59662cc, 0x651ac6c, 0x6a6296c, 0x6b2ac54,
  ],
  other: [0x5b46ca4, 0x46da6a4, 0x63456cc, 0x5acd164, 0x6cca98c, 0x55a2aac, 0x552c6d4, 0x6b2b28c],
};

export function getLinkPattern({ category, widthMm }: MarkerContent): number {
  return LINK_PATTERNS[category][WIDTH_CLASSES_MM.indexOf(widthMm)];
}

export const CODEWORDS: readonly Codeword[] = CATEGORY_KEYS.flatMap((category) =>
  WIDTH_CLASSES_MM.map((widthMm) => ({
    category,
    widthMm,
    linkPattern: getLinkPattern({ category, widthMm }),
  })),
);

/** The pattern that a label shows after `quarterTurns` (0 to 3) clockwise rotations. */
export function rotateLinkPattern(linkPattern: number, quarterTurns: number): number {
  const shift = quarterTurns * DOTS_PER_SIDE;
  return ((linkPattern << shift) | (linkPattern >>> (DOT_COUNT - shift))) & (2 ** DOT_COUNT - 1);
}
