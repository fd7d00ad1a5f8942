import { createDetector } from "@/detection/create-detector";
import { createDetections, type Detection } from "@/detection/detection";
import type { LumaFrame } from "@/detection/detector";

/** One frame in the output of `scan:images`. */
export interface FrameReport {
  durationMs: number;
  detections: ReturnType<typeof toDetectionReport>[];
}

function toDetectionReport(detection: Detection) {
  const { bbox, horizontalOffset, distanceM, band, hasMarker, category, rawPayload } = detection;
  const codeId = detection.code?.codeId ?? null;
  return { bbox, horizontalOffset, distanceM, band, hasMarker, category, rawPayload, codeId };
}

/** Returns a function that gives the frames of one clip, in order, to a new detector. */
export function createFrameScanner(getTimeMs: () => number): (frame: LumaFrame) => FrameReport {
  const detector = createDetector();
  return function scanFrame(frame) {
    const { width, height } = frame;
    const startMs = getTimeMs();
    const result = { ...detector.detect(frame), width, height, focalLengthPx: null };
    const detections = createDetections(result).map(toDetectionReport);
    return { durationMs: getTimeMs() - startMs, detections };
  };
}

/** The entry for Hermes, whose only clock counts whole milliseconds. */
export function scanFrames(frames: LumaFrame[]): FrameReport[] {
  return frames.map(createFrameScanner(Date.now));
}
