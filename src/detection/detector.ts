import type { CategoryKey } from "@/label-format/category";

/** An 8-bit luma plane. Row `y` starts at index `y * bytesPerRow`. */
export interface LumaFrame {
  data: Uint8Array;
  width: number;
  height: number;
  bytesPerRow: number;
}

/** Axis-aligned rectangle in frame pixels. */
export interface BoundingBox {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** One code in one frame. */
export interface CodeObservation {
  /** Constant while the detector follows the same physical code; not reused, also after `reset`. */
  trackId: number;
  /** Bounds of the QR alone, without quiet zone or marker. */
  bbox: BoundingBox;
  /** Side length of the QR, corrected for roll and foreshortening. */
  sideLengthPx: number;
  hasMarker: boolean;
  /** Null without a marker, or while its codeword is doubtful. */
  category: CategoryKey | null;
  /** The marker's width class. Null whenever `category` is null. */
  markerWidthMm: number | null;
  /** Null until the QR is decoded, then repeated in every frame of the track. */
  rawPayload: string | null;
}

export interface FrameObservation {
  codes: CodeObservation[];
  /** Mean of a sparse sample of the luma plane, 0 to 255. */
  meanLuma: number;
}

/** Stateful across frames: it follows known codes and resumes its search in the next frame. */
export interface Detector {
  detect(frame: LumaFrame): FrameObservation;
  /** Discards all tracks. */
  reset(): void;
}

/** A frame's observation with its geometry, rotated so that `x` grows to the user's right. */
export interface FrameResult extends FrameObservation {
  width: number;
  height: number;
  /** Null when the camera does not report it. */
  focalLengthPx: number | null;
}
