import { describe, expect, it } from "vitest";
import {
  createLargeBudget,
  getTrueCorners,
  getTrueWarp,
  OATS_LABEL,
  placeLabel,
  renderLabels,
} from "../../../test/support/label-scenes";
import { fitMarker } from "./fit-marker";
import { getQrCorners, rotateWarp, translateWarp } from "./warp";

describe("fitMarker", () => {
  it.each([0, 1, 2, 3])(
    "returns an upright warp from an estimate %i quarter turns off",
    (turns) => {
      const placed = placeLabel(40, { rollDegrees: 200, yawDegrees: 25 });
      const estimate = translateWarp(rotateWarp(getTrueWarp(placed), turns), { x: 2, y: -2 });
      const [topLeft] = getQrCorners(
        fitMarker(renderLabels(placed), estimate, createLargeBudget()).warp,
      );
      const [expected] = getTrueCorners(placed);
      expect(Math.hypot(topLeft.x - expected.x, topLeft.y - expected.y)).toBeLessThan(0.7);
    },
  );

  it.each([
    ["solid", 2 ** 28 - 1],
    ["dotted", 0],
    ["evenly dashed", 0x5555555],
  ])("does not take a %s border for a marker", (_, linkPattern) => {
    const placed = placeLabel(40, { label: { ...OATS_LABEL, linkPattern } });
    expect(fitMarker(renderLabels(placed), getTrueWarp(placed), createLargeBudget())).toBeNull();
  });
});
