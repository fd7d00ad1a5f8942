import { encodeQR, type ErrorCorrection } from "qr";
import { getLinkPattern, type MarkerContent } from "./codebook";
import { MIN_MODULE_COUNT } from "./marker-geometry";

export interface LabelContent extends MarkerContent {
  /** The exact text of the QR. */
  payload: string;
}

/** Everything that is printed. */
export interface Label {
  /** `modules[row][column]` is true for ink. Excludes the quiet zone. */
  modules: boolean[][];
  /** Null for a plain QR without the marker. */
  linkPattern: number | null;
  /** Printed width of the QR without its quiet zone. */
  widthMm: number;
}

const MIN_VERSION = (MIN_MODULE_COUNT - 17) / 4;
const STRONGER_ERROR_CORRECTIONS: readonly ErrorCorrection[] = ["high", "quartile", "medium"];

function encodeModules(payload: string, ecc: ErrorCorrection, version?: number): boolean[][] {
  // `qr` requires a border of at least one module.
  const bordered = encodeQR(payload, "raw", { ecc, version, border: 1 });
  const modules = bordered.slice(1, -1).map((row) => row.slice(1, -1));
  return modules.length < MIN_MODULE_COUNT ? encodeModules(payload, ecc, MIN_VERSION) : modules;
}

/** The fewest modules decode from farthest away; spare capacity goes to error correction. */
function createModules(payload: string): boolean[][] {
  const smallest = encodeModules(payload, "low");
  for (const ecc of STRONGER_ERROR_CORRECTIONS) {
    const modules = encodeModules(payload, ecc);
    if (modules.length === smallest.length) return modules;
  }
  return smallest;
}

export function createLabel(content: LabelContent): Label {
  return {
    modules: createModules(content.payload),
    linkPattern: getLinkPattern(content),
    widthMm: content.widthMm,
  };
}

export function createPlainQrLabel(payload: string, widthMm: number): Label {
  return { modules: createModules(payload), linkPattern: null, widthMm };
}
