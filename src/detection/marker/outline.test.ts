import { describe, expect, it } from "vitest";
import {
  createLargeBudget,
  getCornerErrorPx,
  placeLabel,
  renderLabels,
} from "../../../test/support/label-scenes";
import { findOutline } from "./outline";

const CANDIDATE = { x: 241, y: 134, radius: 21, white: 232, qrLevel: 0.74 };

describe("findOutline", () => {
  it.each([0, 8, 22, 45, 70])("follows a label that is rolled by %i°", (rollDegrees) => {
    const placed = placeLabel(30, { rollDegrees });
    const warp = findOutline(renderLabels(placed), CANDIDATE, createLargeBudget());
    expect(getCornerErrorPx(warp, placed)).toBeLessThan(3);
  });

  it("follows a label that yaw has sheared", () => {
    const placed = placeLabel(38, { rollDegrees: 40, yawDegrees: 55 });
    const warp = findOutline(renderLabels(placed), CANDIDATE, createLargeBudget());
    expect(getCornerErrorPx(warp, placed)).toBeLessThan(4);
  });

  it("finds no outline on an even surface", () => {
    expect(
      findOutline(renderLabels(), { ...CANDIDATE, white: 128 }, createLargeBudget()),
    ).toBeNull();
  });
});
