import { describe, expect, it } from "vitest";
import {
  createLargeBudget,
  getCornerErrorPx,
  getTrueWarp,
  placeLabel,
  renderLabels,
} from "../../../test/support/label-scenes";
import { alignRing, COARSE_PASS, FINE_PASS } from "./ring-alignment";
import { translateWarp } from "./warp";

describe("alignRing", () => {
  it("removes most of an offset of 0.1 QR widths in one coarse pass", () => {
    const placed = placeLabel(40, { rollDegrees: 30 });
    const estimate = translateWarp(getTrueWarp(placed), { x: 4, y: 0 });
    const { warp } = alignRing(renderLabels(placed), estimate, COARSE_PASS, createLargeBudget());
    expect(getCornerErrorPx(warp, placed)).toBeLessThan(1.2);
  });

  it("bends onto a can, so that the QR's centre is right too", () => {
    const placed = placeLabel(100, { canRadiusMm: 33, yawDegrees: 20 });
    const frame = renderLabels(placed);
    let warp = getTrueWarp(placed);
    expect(Math.abs(warp.x[0] - 240)).toBeGreaterThan(3);
    for (let step = 0; step < 4; step++)
      ({ warp } = alignRing(frame, warp, FINE_PASS, createLargeBudget()));
    expect(Math.abs(warp.x[0] - 240)).toBeLessThan(1.5);
  });

  it("reports no contrast outside the frame", () => {
    const estimate = translateWarp(getTrueWarp(placeLabel(40)), { x: -1000, y: 0 });
    expect(alignRing(renderLabels(), estimate, FINE_PASS, createLargeBudget()).contrast).toBe(0);
  });
});
