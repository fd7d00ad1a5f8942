/**
 * Label coordinates are in QR widths: the origin is the QR's centre, `u` grows to the right and
 * `v` downwards, so the QR covers -0.5 to 0.5 on both axes.
 */
export interface LabelPoint {
  u: number;
  v: number;
}

export const QR_HALF_WIDTH = 0.5;
/** Leaves the four-module quiet zone free for every QR of `MIN_MODULE_COUNT` modules or more. */
export const RING_INNER_HALF_WIDTH = 0.64;
export const MIN_MODULE_COUNT = 29;
/** Diameter of a dot and thickness of a dash. */
export const RING_THICKNESS = 0.15;
export const RING_CENTER_HALF_WIDTH = RING_INNER_HALF_WIDTH + RING_THICKNESS / 2;
/** Includes the unprinted margin around the ring. */
export const LABEL_HALF_WIDTH = 0.85;

export const DOTS_PER_SIDE = 7;
export const DOT_COUNT = 4 * DOTS_PER_SIDE;
export const DOT_PITCH = (2 * RING_CENTER_HALF_WIDTH) / DOTS_PER_SIDE;

/**
 * A point on the ring's centre line. `position` counts dots clockwise from the top left corner,
 * so link `i`, which may join dots `i` and `i + 1` into a dash, is at `i + 0.5`.
 */
export function getRingPoint(position: number): LabelPoint {
  const sideIndex = Math.floor(position / DOTS_PER_SIDE) % 4;
  const along = (position % DOTS_PER_SIDE) * DOT_PITCH - RING_CENTER_HALF_WIDTH;
  return rotateLabelPoint({ u: along, v: -RING_CENTER_HALF_WIDTH }, sideIndex);
}

/** Rotates clockwise about the label's centre. */
export function rotateLabelPoint(point: LabelPoint, quarterTurns: number): LabelPoint {
  if (quarterTurns === 0) return point;
  return rotateLabelPoint({ u: -point.v, v: point.u }, quarterTurns - 1);
}

/** Bit `i` of a link pattern is set when link `i` is printed. */
export function hasLink(linkPattern: number, linkIndex: number): boolean {
  return ((linkPattern >> linkIndex) & 1) === 1;
}

/** Distance from a point to the ring's printed centre line; ink is within half of `RING_THICKNESS`. */
export function getDistanceToRing(linkPattern: number, u: number, v: number): number {
  const isHorizontalSide = Math.abs(v) >= Math.abs(u);
  const normal = isHorizontalSide ? v : u;
  const sideIndex = isHorizontalSide ? 1 + Math.sign(v) : 2 - Math.sign(u);
  const along = Math.sign(normal) * (isHorizontalSide ? -u : v);
  const position = (along + RING_CENTER_HALF_WIDTH) / DOT_PITCH;
  const linkOnSide = Math.max(0, Math.min(DOTS_PER_SIDE - 1, Math.floor(position)));
  const nearestDot = Math.max(0, Math.min(DOTS_PER_SIDE, Math.round(position)));
  const isOnDash =
    position > 0 &&
    position < DOTS_PER_SIDE &&
    hasLink(linkPattern, sideIndex * DOTS_PER_SIDE + linkOnSide);
  const alongDistance = isOnDash ? 0 : (position - nearestDot) * DOT_PITCH;
  const acrossDistance = Math.abs(normal) - RING_CENTER_HALF_WIDTH;
  return Math.sqrt(alongDistance * alongDistance + acrossDistance * acrossDistance);
}
