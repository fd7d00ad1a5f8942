import { readdir } from "node:fs/promises";
import path from "node:path";
import sharp, { type ResizeOptions } from "sharp";
import type { LumaFrame } from "@/detection/detector";

const IMAGE_NAME_PATTERN = /^[^.].*\.(png|jpe?g)$/i;
const nameCollator = new Intl.Collator("en", { numeric: true });

/** The image as a viewer shows it: upright by its EXIF orientation, and on white if transparent. */
export async function loadLumaFrame(
  source: string | Buffer,
  resize?: ResizeOptions,
): Promise<LumaFrame> {
  const { data, info } = await sharp(source, { autoOrient: true, failOn: "error" })
    .resize(resize)
    .flatten({ background: "white" })
    .toColourspace("b-w")
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    // A plain Uint8Array, as the camera delivers.
    data: new Uint8Array(data.buffer, data.byteOffset, data.length),
    width: info.width,
    height: info.height,
    bytesPerRow: info.width,
  };
}

/** The PNG and JPEG files of a directory in name order, with frame-2 before frame-10. */
export async function listImagePaths(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { withFileTypes: true });
  return entries
    .filter((entry) => !entry.isDirectory() && IMAGE_NAME_PATTERN.test(entry.name))
    .map((entry) => entry.name)
    .sort(nameCollator.compare)
    .map((name) => path.join(directory, name));
}
