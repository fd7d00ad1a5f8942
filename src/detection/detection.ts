import type { CategoryKey } from "@/label-format/category";
import { DEFAULT_QR_WIDTH_MM, type DecodedCode } from "@/label-format/decoded-code";
import { parsePayload } from "@/label-format/payload";
import type { BoundingBox, CodeObservation, FrameResult } from "./detector";
import { getDistanceBand, type DistanceBand } from "./distance-band";
import { getDefaultFocalLengthPx } from "./field-of-view";

/** A code's position relative to the user. */
export interface Detection {
  trackId: number;
  bbox: BoundingBox;
  frameWidth: number;
  frameHeight: number;
  /** -1 at the left edge of the frame, 1 at the right edge. */
  horizontalOffset: number;
  /** -1 at the top edge of the frame, 1 at the bottom edge. */
  verticalOffset: number;
  distanceM: number;
  band: DistanceBand;
  hasMarker: boolean;
  category: CategoryKey | null;
  rawPayload: string | null;
  /** Null while `rawPayload` is null, and for a payload that is not accessible. */
  code: DecodedCode | null;
}

function createDetection(observation: CodeObservation, frame: FrameResult): Detection {
  const { trackId, bbox, hasMarker, rawPayload } = observation;
  const code = rawPayload === null ? null : parsePayload(rawPayload);
  const widthMm = observation.markerWidthMm ?? code?.moduleSizeMm ?? DEFAULT_QR_WIDTH_MM;
  const focalLengthPx = frame.focalLengthPx ?? getDefaultFocalLengthPx(frame.width, frame.height);
  const distanceM = (widthMm * focalLengthPx) / (observation.sideLengthPx * 1000);
  return {
    trackId,
    bbox,
    frameWidth: frame.width,
    frameHeight: frame.height,
    horizontalOffset: getOffset(bbox.x + bbox.w / 2, frame.width),
    verticalOffset: getOffset(bbox.y + bbox.h / 2, frame.height),
    distanceM,
    band: getDistanceBand(distanceM),
    hasMarker,
    category: observation.category ?? code?.categoryHint ?? null,
    rawPayload,
    code,
  };
}

function getOffset(position: number, frameSize: number): number {
  return Math.max(-1, Math.min(1, (2 * position) / frameSize - 1));
}

export function createDetections(frame: FrameResult): Detection[] {
  return frame.codes.map((observation) => createDetection(observation, frame));
}
