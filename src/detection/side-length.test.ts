import { describe, expect, it } from "vitest";
import { getTrueCorners, placeLabel, SMALL_CAMERA } from "../../test/support/label-scenes";
import { getSideLengthPx } from "./side-length";

function measureSide(pose) {
  return getSideLengthPx(getTrueCorners(placeLabel(20, pose)), SMALL_CAMERA);
}

describe("getSideLengthPx", () => {
  it.each([
    { rollDegrees: 45 },
    { yawDegrees: 55 },
    { rollDegrees: 30, yawDegrees: -55, packRollDegrees: 70 },
  ])("is unaffected by %j", (pose) => {
    expect(measureSide(pose)).toBeCloseTo(20, 1);
  });

  it("stays within 8 % for a label that faces the camera from the frame's edge", () => {
    expect(measureSide({ center: { x: 450, y: 135 }, yawDegrees: -30 }) / 20).toBeLessThan(1.08);
  });
});
