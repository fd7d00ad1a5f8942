import { toRadians, type CameraModel } from "./camera-model";

/** A rectangle of linear-light values, row by row. */
export interface LightPatch {
  values: Float32Array;
  width: number;
  height: number;
}

interface Tap {
  dx: number;
  dy: number;
  weight: number;
}

const MOTION_STEP_COUNT = 12;
const MIN_TAP_WEIGHT = 0.001;

export function getBlurRadiusPx(camera: CameraModel): number {
  return Math.ceil(3 * camera.blurSigmaPx + camera.motionBlurPx / 2);
}

/** The lens's Gaussian, averaged along the motion path. */
function createKernel(camera: CameraModel): Tap[] {
  const radius = getBlurRadiusPx(camera);
  const direction = toRadians(camera.motionDegrees);
  const variance = Math.max(camera.blurSigmaPx, 0.3) ** 2;
  const taps: Tap[] = [];
  for (let dy = -radius; dy <= radius; dy++) {
    for (let dx = -radius; dx <= radius; dx++) {
      let weight = 0;
      for (let step = 0; step < MOTION_STEP_COUNT; step++) {
        const shift = ((step + 0.5) / MOTION_STEP_COUNT - 0.5) * camera.motionBlurPx;
        const distance = Math.hypot(
          dx - shift * Math.cos(direction),
          dy - shift * Math.sin(direction),
        );
        weight += Math.exp(-(distance ** 2) / (2 * variance)) / MOTION_STEP_COUNT;
      }
      if (weight > MIN_TAP_WEIGHT) taps.push({ dx, dy, weight });
    }
  }
  const total = taps.reduce((sum, tap) => sum + tap.weight, 0);
  return taps.map(({ dx, dy, weight }) => ({ dx, dy, weight: weight / total }));
}

/** Leaves a border of `getBlurRadiusPx(camera)` pixels at zero. */
export function blurPatch({ values, width, height }: LightPatch, camera: CameraModel): LightPatch {
  const radius = getBlurRadiusPx(camera);
  const blurred = new Float32Array(values.length);
  for (const { dx, dy, weight } of createKernel(camera)) {
    const offset = dy * width + dx;
    for (let y = radius; y < height - radius; y++) {
      const end = (y + 1) * width - radius;
      for (let index = y * width + radius; index < end; index++) {
        blurred[index] += weight * values[index + offset];
      }
    }
  }
  return { values: blurred, width, height };
}
