import type { Frame } from "react-native-vision-camera";
import { createDetector } from "@/detection/create-detector";
import type { CodeObservation, Detector, FrameResult, LumaFrame } from "@/detection/detector";
import { getUprightSize, rotateBoxUpright } from "./frame-rotation";

/**
 * A remounted camera view gets a new runtime, whose detector counts tracks from the start again.
 * Each activation has its own range of ids, so that a new pack never inherits an earlier track.
 */
const TRACK_IDS_PER_ACTIVATION = 2 ** 32;

// This state belongs to the frame runtime. The JavaScript thread cannot reach it, and requests a
// reset by passing a new `activationId`.
let detector: Detector | null = null;
let currentActivationId: number | null = null;

function getLumaFrame(frame: Frame): LumaFrame {
  const lumaPlane = frame.getPlanes()[0];
  // On Android, the plane's `width` includes the row padding and the frame's `bytesPerRow` is 0.
  return {
    data: new Uint8Array(lumaPlane.getPixelBuffer()),
    width: frame.width,
    height: frame.height,
    bytesPerRow: lumaPlane.bytesPerRow,
  };
}

/** Detects codes in the buffer as the sensor delivers it, and rotates only the results. */
export function processFrame(frame: Frame, activationId: number): FrameResult {
  detector ??= createDetector();
  if (activationId !== currentActivationId) detector.reset();
  currentActivationId = activationId;

  const lumaFrame = getLumaFrame(frame);
  const { orientation } = frame;
  const { codes, meanLuma } = detector.detect(lumaFrame);

  function createUprightCode(code: CodeObservation): CodeObservation {
    return {
      ...code,
      trackId: activationId * TRACK_IDS_PER_ACTIVATION + code.trackId,
      bbox: rotateBoxUpright(code.bbox, lumaFrame, orientation),
    };
  }

  return {
    ...getUprightSize(lumaFrame, orientation),
    // Only iOS delivers the matrix. Pixels are square, so its first element holds for both axes.
    focalLengthPx: frame.cameraIntrinsicMatrix?.[0] ?? null,
    meanLuma,
    codes: codes.map(createUprightCode),
  };
}
