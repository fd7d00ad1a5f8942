import type { BoundingBox } from "./detector";

/** Continuous frame coordinates: the centre of pixel (i, j) is (i + 0.5, j + 0.5). */
export interface Point {
  x: number;
  y: number;
}

/** Corners in clockwise order on screen, from any start corner. */
export type Quad = readonly [Point, Point, Point, Point];

export function getBoundingBox([a, b, c, d]: Quad): BoundingBox {
  const x = Math.min(a.x, b.x, c.x, d.x);
  const y = Math.min(a.y, b.y, c.y, d.y);
  return { x, y, w: Math.max(a.x, b.x, c.x, d.x) - x, h: Math.max(a.y, b.y, c.y, d.y) - y };
}

export function getQuadCenter([a, b, c, d]: Quad): Point {
  return { x: (a.x + b.x + c.x + d.x) / 4, y: (a.y + b.y + c.y + d.y) / 4 };
}

export function containsPoint(box: BoundingBox, x: number, y: number): boolean {
  return x >= box.x && x <= box.x + box.w && y >= box.y && y <= box.y + box.h;
}
