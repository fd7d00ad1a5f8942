import { LABEL_HALF_WIDTH, QR_HALF_WIDTH } from "@/label-format/marker-geometry";
import type { Point, Quad } from "../geometry";

/** Coefficients of the terms 1, u, v, u², uv and v². */
export type Quadratic = readonly number[];

/**
 * Maps label coordinates to the frame. The second-order terms describe both perspective and a
 * label that is wrapped around a can.
 */
export interface Warp {
  x: Quadratic;
  y: Quadratic;
}

export function evaluateQuadratic(terms: Quadratic, u: number, v: number): number {
  return terms[0] + u * (terms[1] + u * terms[3] + v * terms[4]) + v * (terms[2] + v * terms[5]);
}

export function createAffineWarp(center: Point, uAxis: Point, vAxis: Point): Warp {
  return { x: [center.x, uAxis.x, vAxis.x, 0, 0, 0], y: [center.y, uAxis.y, vAxis.y, 0, 0, 0] };
}

/** The bilinear warp that takes the QR's corners, clockwise from top left, to `corners`. */
export function createWarpFromCorners(corners: Quad): Warp {
  function getTerms(axis: keyof Point): Quadratic {
    const [a, b, c, d] = corners.map((corner) => corner[axis]);
    return [(a + b + c + d) / 4, (b + c - a - d) / 2, (c + d - a - b) / 2, 0, a + c - b - d, 0];
  }
  return { x: getTerms("x"), y: getTerms("y") };
}

function applyWarp(warp: Warp, u: number, v: number): Point {
  return { x: evaluateQuadratic(warp.x, u, v), y: evaluateQuadratic(warp.y, u, v) };
}

export function getQrCorners(warp: Warp): Quad {
  return [
    applyWarp(warp, -QR_HALF_WIDTH, -QR_HALF_WIDTH),
    applyWarp(warp, QR_HALF_WIDTH, -QR_HALF_WIDTH),
    applyWarp(warp, QR_HALF_WIDTH, QR_HALF_WIDTH),
    applyWarp(warp, -QR_HALF_WIDTH, QR_HALF_WIDTH),
  ];
}

/** Ignores the second-order terms. */
export function isInsideLabel({ x, y }: Warp, pointX: number, pointY: number): boolean {
  const dx = pointX - x[0];
  const dy = pointY - y[0];
  const limit = LABEL_HALF_WIDTH * Math.abs(x[1] * y[2] - x[2] * y[1]);
  return Math.abs(dx * y[2] - dy * x[2]) < limit && Math.abs(dy * x[1] - dx * y[1]) < limit;
}

export function translateWarp({ x, y }: Warp, shift: Point): Warp {
  return { x: [x[0] + shift.x, ...x.slice(1)], y: [y[0] + shift.y, ...y.slice(1)] };
}

function rotateQuadratic(terms: Quadratic): Quadratic {
  return [terms[0], terms[2], -terms[1], terms[5], -terms[4], terms[3]];
}

/** The warp whose top side is the side `quarterTurns` steps clockwise from the top of `warp`. */
export function rotateWarp(warp: Warp, quarterTurns: number): Warp {
  if (quarterTurns === 0) return warp;
  return rotateWarp({ x: rotateQuadratic(warp.x), y: rotateQuadratic(warp.y) }, quarterTurns - 1);
}

/** Applies a small displacement field that is given in label coordinates. */
export function displaceWarp(warp: Warp, uShift: Quadratic, vShift: Quadratic): Warp {
  function displace(terms: Quadratic): Quadratic {
    return terms.map((term, index) => term + terms[1] * uShift[index] + terms[2] * vShift[index]);
  }
  return { x: displace(warp.x), y: displace(warp.y) };
}
