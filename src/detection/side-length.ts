import { getDefaultFocalLengthPx } from "./field-of-view";
import { getQuadCenter, type Point, type Quad } from "./geometry";

/**
 * A pinhole camera stretches objects near the frame's edge along the radius, by 19 % at the edge of
 * a 66° view. The detector does not know the true field of view, which may be far narrower, so it
 * removes half of that stretch.
 */
const STRETCH_CORRECTION = 0.5;

/**
 * The QR's side length without roll and foreshortening. A tilted square keeps its length along the
 * axis of the tilt, which is the largest singular value of its projection.
 */
export function getSideLengthPx(corners: Quad, frame: { width: number; height: number }): number {
  const center = getQuadCenter(corners);
  const focalLength = getDefaultFocalLengthPx(frame.width, frame.height);
  const offset = { x: center.x - frame.width / 2, y: center.y - frame.height / 2 };
  const direction = Math.atan2(offset.y, offset.x);
  const stretch = Math.hypot(1, Math.hypot(offset.x, offset.y) / focalLength) ** STRETCH_CORRECTION;

  function toRadialAxes(x: number, y: number): Point {
    const [cos, sin] = [Math.cos(direction), Math.sin(direction)];
    return { x: (x * cos + y * sin) / stretch, y: y * cos - x * sin };
  }

  const [a, b, c, d] = corners;
  const u = toRadialAxes((b.x + c.x - a.x - d.x) / 2, (b.y + c.y - a.y - d.y) / 2);
  const v = toRadialAxes((c.x + d.x - a.x - b.x) / 2, (c.y + d.y - a.y - b.y) / 2);
  return (Math.hypot(u.x + v.y, u.y - v.x) + Math.hypot(u.x - v.y, u.y + v.x)) / 2;
}
