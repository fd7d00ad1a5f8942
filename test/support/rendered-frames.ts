import { createDetector } from "@/detection/create-detector";
import type { FrameResult } from "@/detection/detector";
import { SAMPLE_PRODUCTS } from "../../dev/samples/sample-catalog";
import { createSampleLabel } from "../../dev/samples/sample-label";
import { CAMERA_1080P } from "../../dev/simulation/camera-model";
import { renderFrame } from "../../dev/simulation/render-frame";
import { createShelfBackground } from "../../dev/simulation/shelf-background";

/** An upright phone. */
const CAMERA = { ...CAMERA_1080P, width: CAMERA_1080P.height, height: CAMERA_1080P.width };

/** Returns a function that renders the oats label on a shelf and runs the real detector on it. */
export function createRenderedCamera() {
  const { width, height } = CAMERA;
  const detector = createDetector();
  const background = createShelfBackground(width, height, 1);
  const label = createSampleLabel(SAMPLE_PRODUCTS.oats);

  return function captureFrame(distanceM: number, horizontalOffset: number): FrameResult {
    const center = { x: (width * (1 + horizontalOffset)) / 2, y: height / 2 };
    const labels = [{ label, center, distanceM, rollDegrees: 12 }];
    const frame = renderFrame({ camera: CAMERA, background, labels });
    return { ...detector.detect(frame), width, height, focalLengthPx: null };
  };
}
