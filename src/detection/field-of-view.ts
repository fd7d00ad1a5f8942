/** Assumed across the frame's longer side when the camera reports no focal length. */
const DEFAULT_FIELD_OF_VIEW_DEGREES = 66;

export function getDefaultFocalLengthPx(width: number, height: number): number {
  const halfAngle = (DEFAULT_FIELD_OF_VIEW_DEGREES / 2) * (Math.PI / 180);
  return Math.max(width, height) / 2 / Math.tan(halfAngle);
}
