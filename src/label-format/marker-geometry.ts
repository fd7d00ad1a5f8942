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

/** `along` runs clockwise from the middle of the side, and `outward` from the label's centre. */
function isSideInk(
  linkPattern: number,
  sideIndex: number,
  along: number,
  outward: number,
): boolean {
  const across = outward - RING_CENTER_HALF_WIDTH;
  if (Math.abs(across) >= RING_THICKNESS / 2) return false;
  const position = (along + RING_CENTER_HALF_WIDTH) / DOT_PITCH;
  const isBetweenCorners = position > 0 && position < DOTS_PER_SIDE;
  const linkIndex = sideIndex * DOTS_PER_SIDE + Math.floor(position);
  if (isBetweenCorners && hasLink(linkPattern, linkIndex)) return true;
  const nearestDot = Math.max(0, Math.min(DOTS_PER_SIDE, Math.round(position)));
  return ((position - nearestDot) * DOT_PITCH) ** 2 + across ** 2 < (RING_THICKNESS / 2) ** 2;
}

export function isRingInk(linkPattern: number, u: number, v: number): boolean {
  return (
    isSideInk(linkPattern, 0, u, -v) ||
    isSideInk(linkPattern, 1, v, u) ||
    isSideInk(linkPattern, 2, -u, v) ||
    isSideInk(linkPattern, 3, -v, -u)
  );
}
