import type { LumaFrame } from "@/detection/detector";
import type { Point } from "@/detection/geometry";
import type { CameraModel } from "./camera-model";
import { drawLabel } from "./draw-label";
import type { PlacedLabel } from "./label-projection";
import { createRandom, drawGaussian } from "./random";

export interface Scene {
  camera: CameraModel;
  labels: readonly PlacedLabel[];
  /** Repeated to fill the frame; mid-grey when omitted. It is taken as already blurred. */
  background?: LumaFrame;
  /** Moves the background right and down, rounded to whole pixels. */
  backgroundOffset?: Point;
  /** Selects the sensor noise; use another value for each frame. */
  seed?: number;
}

const MID_GREY = 128;
const NOISE_TABLE_SIZE = 2 ** 16;
const noiseRandom = createRandom(1);
/** Each row reads this table from a random index, which is far faster than drawing per pixel. */
const UNIT_NOISE = Float32Array.from({ length: NOISE_TABLE_SIZE }, () => drawGaussian(noiseRandom));

function wrapIndex(index: number, size: number): number {
  return ((Math.round(index) % size) + size) % size;
}

function drawBackground(frame: LumaFrame, background: LumaFrame, offset: Point): void {
  for (let y = 0; y < frame.height; y++) {
    const rowStart = wrapIndex(y - offset.y, background.height) * background.bytesPerRow;
    let x = 0;
    while (x < frame.width) {
      const sourceX = wrapIndex(x - offset.x, background.width);
      const length = Math.min(background.width - sourceX, frame.width - x);
      const source = background.data.subarray(rowStart + sourceX, rowStart + sourceX + length);
      frame.data.set(source, y * frame.bytesPerRow + x);
      x += length;
    }
  }
}

function addNoise({ data, width, height }: LumaFrame, sigma: number, seed: number): void {
  const random = createRandom(seed);
  const clamped = new Uint8ClampedArray(data.buffer);
  for (let y = 0; y < height; y++) {
    let noiseIndex = Math.floor(random() * (NOISE_TABLE_SIZE - width));
    for (let index = y * width; index < (y + 1) * width; index++) {
      clamped[index] = data[index] + sigma * UNIT_NOISE[noiseIndex++];
    }
  }
}

/** Later labels are drawn over earlier ones. */
export function renderFrame(scene: Scene): LumaFrame {
  const { camera, background, backgroundOffset = { x: 0, y: 0 }, seed = 0 } = scene;
  const { width, height } = camera;
  const frame = { data: new Uint8Array(width * height), width, height, bytesPerRow: width };
  if (background === undefined) frame.data.fill(MID_GREY);
  else drawBackground(frame, background, backgroundOffset);
  for (const placed of scene.labels) drawLabel(frame, placed, camera);
  if (camera.noiseSigma > 0) addNoise(frame, camera.noiseSigma, seed);
  return frame;
}
