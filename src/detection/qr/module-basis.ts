import type { Point } from "../geometry";

/** A position in the frame, and the pixel vectors of one module along the symbol's two axes. */
export interface ModuleBasis extends Point {
  ux: number;
  uy: number;
  vx: number;
  vy: number;
}

/** Moves the origin by `u` and `v` modules. */
export function translateBasis(basis: ModuleBasis, u: number, v: number): ModuleBasis {
  const { x, y, ux, uy, vx, vy } = basis;
  return { x: x + u * ux + v * vx, y: y + u * uy + v * vy, ux, uy, vx, vy };
}

export function scaleBasis(basis: ModuleBasis, scaleU: number, scaleV: number): ModuleBasis {
  const { x, y, ux, uy, vx, vy } = basis;
  return { x, y, ux: ux * scaleU, uy: uy * scaleU, vx: vx * scaleV, vy: vy * scaleV };
}

/** Turns the axes a quarter turn clockwise. */
export function rotateBasis({ x, y, ux, uy, vx, vy }: ModuleBasis): ModuleBasis {
  return { x, y, ux: vx, uy: vy, vx: -ux, vy: -uy };
}

export function transposeBasis({ x, y, ux, uy, vx, vy }: ModuleBasis): ModuleBasis {
  return { x, y, ux: vx, uy: vy, vx: ux, vy: uy };
}

/** Signed area of one module in pixels; positive when v is clockwise from u on screen. */
export function getModuleArea(basis: ModuleBasis): number {
  return basis.ux * basis.vy - basis.uy * basis.vx;
}

export function getModuleSize(basis: ModuleBasis): number {
  return Math.sqrt(Math.abs(getModuleArea(basis)));
}

/** The inverse of `translateBasis`. */
export function toModuleOffset(basis: ModuleBasis, point: Point): { u: number; v: number } {
  const area = getModuleArea(basis);
  const dx = point.x - basis.x;
  const dy = point.y - basis.y;
  return { u: (dx * basis.vy - dy * basis.vx) / area, v: (dy * basis.ux - dx * basis.uy) / area };
}

/** Distance from the origin of `basis` to `point`, in modules. */
export function getModuleDistance(basis: ModuleBasis, point: Point): number {
  const { u, v } = toModuleOffset(basis, point);
  return Math.sqrt(u * u + v * v);
}
