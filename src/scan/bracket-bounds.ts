import type { Detection } from "@/detection/detection";

/** The brackets enclose the whole label, or a plain QR's quiet zone. */
const SIZE_PER_QR_WIDTH = { label: 2.2, plainCode: 1.6 } as const;

/** Keeps the four corners apart around a distant code. */
const MIN_SIZE_PT = 72;

export interface Size {
  width: number;
  height: number;
}

export interface Bounds extends Size {
  left: number;
  top: number;
}

/** The phone is held sideways: the frame is upright for the user, but the screen is not. */
export function isSideways({ frameWidth, frameHeight }: Detection): boolean {
  return frameWidth > frameHeight;
}

/** Maps a detection into a view that the centred camera picture covers. */
export function getBracketBounds(detection: Detection, view: Size): Bounds {
  const { bbox, frameWidth, frameHeight, hasMarker } = detection;
  const scale = Math.max(view.width / frameWidth, view.height / frameHeight);
  const sizePerQrWidth = hasMarker ? SIZE_PER_QR_WIDTH.label : SIZE_PER_QR_WIDTH.plainCode;
  const size = Math.max(MIN_SIZE_PT, Math.max(bbox.w, bbox.h) * scale * sizePerQrWidth);
  return {
    left: (view.width + detection.horizontalOffset * frameWidth * scale - size) / 2,
    top: (view.height + detection.verticalOffset * frameHeight * scale - size) / 2,
    width: size,
    height: size,
  };
}
