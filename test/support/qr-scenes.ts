import { encodeQR, type QrOpts } from "qr";
import type { LumaFrame } from "@/detection/detector";
import type { Point } from "@/detection/geometry";
import { getModuleLayout } from "@/detection/qr/module-layout";
import { createPlainQrSearch } from "@/detection/qr/plain-qr-search";
import type { Label } from "@/label-format/label";
import { createLabelProjection, type PlacedLabel } from "../../dev/simulation/label-projection";
import { createLargeBudget, placeLabel, SMALL_CAMERA } from "./label-scenes";

export const PASTA_PAYLOAD = "https://id.ab.example/01/09506000134352";

export function createSymbol(payload: string, options: QrOpts = {}): Label {
  const rows = encodeQR(payload, "raw", { ecc: "low", border: 1, ...options });
  const modules = rows.slice(1, -1).map((row) => row.slice(1, -1));
  return { modules, linkPattern: null, widthMm: 25 };
}

/** Places a plain QR, by default of 29 modules, so that each is `moduleSizePx` wide. */
export function placeSymbol(moduleSizePx: number, pose: Partial<PlacedLabel> = {}): PlacedLabel {
  const label = pose.label ?? createSymbol(PASTA_PAYLOAD);
  return placeLabel(moduleSizePx * label.modules.length, { ...pose, label });
}

/** The true frame position of module coordinates (u, v). */
export function projectModule(placed: PlacedLabel, u: number, v: number): Point {
  const moduleCount = placed.label.modules.length;
  const { toFrame } = createLabelProjection(placed, SMALL_CAMERA);
  return toFrame({ u: u / moduleCount - 0.5, v: v / moduleCount - 0.5 });
}

export function getDistancePx(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function createContext(frame: LumaFrame) {
  return { frame, budget: createLargeBudget() };
}

export function searchFrame(frame: LumaFrame) {
  return createPlainQrSearch().search(frame, [], createLargeBudget());
}

/** A symbol as a module array: 1 for light and -1 for dark. */
export function toModuleArray({ modules }: Label) {
  const layout = getModuleLayout(modules.length);
  const values = layout.fixedModules.slice();
  modules.flat().forEach((isDark, position) => {
    values[layout.symbolIndices[position]] = isDark ? -1 : 1;
  });
  return { layout, values };
}

/** Spreads each module over its eight neighbours, and scales the result to unit variance. */
export function blurModuleArray(values: Float32Array, size: number, weight: number): Float32Array {
  function blurAlong(source: Float32Array, offset: number) {
    return source.map((value, index) => {
      const neighbours = (source[index - offset] ?? 1) + (source[index + offset] ?? 1);
      return (value + weight * neighbours) / Math.sqrt(1 + 2 * weight ** 2);
    });
  }
  return blurAlong(blurAlong(values, 1), size);
}

export function mapLuma(frame: LumaFrame, getLuma: (luma: number, point: Point) => number) {
  const data = frame.data.map((luma, index) =>
    getLuma(luma, { x: index % frame.bytesPerRow, y: Math.floor(index / frame.bytesPerRow) }),
  );
  return { ...frame, data };
}
