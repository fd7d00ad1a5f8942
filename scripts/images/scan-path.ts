import { stat } from "node:fs/promises";
import path from "node:path";
import type { LumaFrame } from "@/detection/detector";
import { MAX_BINARY_INPUT_BYTES, runOnHermes } from "../hermes/run-on-hermes";
import { getErrorMessage } from "../support/error-message";
import { listImagePaths, loadLumaFrame } from "./load-image";
import { createFrameScanner, scanFrames, type FrameReport } from "./scan-frames";

export const ENGINES = ["node", "hermes"] as const;
export type Engine = (typeof ENGINES)[number];

/** One line of output. `error` is present, and `frames` empty, when the path was not scanned. */
export interface PathReport {
  path: string;
  frames: FrameReport[];
  error?: string;
}

/** A single image is shown this many times, as a phone held still would see it. */
const STILL_FRAME_COUNT = 8;

async function loadFrame(imagePath: string): Promise<LumaFrame> {
  try {
    return await loadLumaFrame(imagePath);
  } catch (error) {
    const reason = getErrorMessage(error);
    throw new Error(`${imagePath} is not a readable PNG or JPEG: ${reason}`, { cause: error });
  }
}

async function* loadFrames(inputPath: string): AsyncIterable<LumaFrame> {
  if (!(await stat(inputPath)).isDirectory()) {
    yield* Array<LumaFrame>(STILL_FRAME_COUNT).fill(await loadFrame(inputPath));
    return;
  }
  const imagePaths = await listImagePaths(inputPath);
  if (imagePaths.length === 0) throw new Error(`${inputPath} contains no PNG or JPEG file`);
  for (const imagePath of imagePaths) yield loadFrame(imagePath);
}

/** Holds one frame at a time, so a clip may have any length. */
async function scanOnNode(frames: AsyncIterable<LumaFrame>): Promise<FrameReport[]> {
  const scanFrame = createFrameScanner(() => performance.now());
  const reports: FrameReport[] = [];
  for await (const frame of frames) reports.push(scanFrame(frame));
  return reports;
}

async function scanOnHermes(frames: AsyncIterable<LumaFrame>): Promise<FrameReport[]> {
  const input: LumaFrame[] = [];
  let pixelCount = 0;
  for await (const frame of frames) {
    if (frame !== input.at(-1)) pixelCount += frame.data.length;
    if (pixelCount > MAX_BINARY_INPUT_BYTES) {
      throw new Error(
        `The clip exceeds the hermes engine's limit of ${MAX_BINARY_INPUT_BYTES} pixels ` +
          `at frame ${input.length + 1}. Use fewer frames or --engine node`,
      );
    }
    input.push(frame);
  }
  const modulePath = path.join(__dirname, "scan-frames.ts");
  return runOnHermes({ modulePath, entry: scanFrames, input });
}

/** Scans an image, or a directory of frames, with a new detector. Never rejects. */
export async function scanPath(inputPath: string, engine: Engine): Promise<PathReport> {
  const scan = engine === "hermes" ? scanOnHermes : scanOnNode;
  try {
    return { path: inputPath, frames: await scan(loadFrames(inputPath)) };
  } catch (error) {
    return { path: inputPath, frames: [], error: getErrorMessage(error) };
  }
}
