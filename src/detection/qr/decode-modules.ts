import { decodeQR } from "qr/decode.js";
import type { WorkBudget } from "../work-budget";
import type { ModuleLayout } from "./module-layout";

/** The smallest scale at which `qr` finds the finders, since it scans every other row. */
const PIXELS_PER_MODULE = 2;
/** Work units, measured on Hermes. After a failure `qr` tries the adjacent versions too. */
const WORK_PER_MODULE = 45;
const WORK_PER_MODULE_OF_FAILURE = 55;

/** UTF-8, or ISO 8859-1 (the QR standard's default) when the bytes are not valid UTF-8. */
function decodeText(bytes: Uint8Array): string {
  const escaped = Array.from(bytes, (byte) => `%${byte.toString(16).padStart(2, "0")}`).join("");
  try {
    return decodeURIComponent(escaped);
  } catch {
    return String.fromCharCode(...bytes);
  }
}

/** Draws the symbol upright in black and white, with its fixed patterns restored. */
function drawSymbol(modules: Float32Array, { size, fixedModules }: ModuleLayout) {
  const width = size * PIXELS_PER_MODULE;
  const data = new Uint8Array(width * width);
  // One 16-bit element holds a module's two pixels in one row.
  const pixelPairs = new Uint16Array(data.buffer);
  for (let row = 0, index = 0; row < size; row++) {
    for (let pair = 2 * row * size, end = pair + size; pair < end; pair++, index++) {
      if ((fixedModules[index] || modules[index]) > 0) {
        pixelPairs[pair] = 0xffff;
        pixelPairs[pair + size] = 0xffff;
      }
    }
  }
  return { data, width, height: width };
}

/** The payload of the symbol whose light modules are positive; null if error correction fails. */
export function decodeModules(
  modules: Float32Array,
  layout: ModuleLayout,
  budget: WorkBudget,
): string | null {
  budget.remaining -= WORK_PER_MODULE * modules.length;
  const image = drawSymbol(modules, layout);
  try {
    return decodeQR(image, { format: "I420", effort: 1, textDecoder: decodeText }) || null;
  } catch {
    // `qr` reports an unreadable symbol by throwing.
    budget.remaining -= WORK_PER_MODULE_OF_FAILURE * modules.length;
    return null;
  }
}
