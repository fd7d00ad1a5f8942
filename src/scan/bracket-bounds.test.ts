import { expect, it } from "vitest";
import { getBracketBounds } from "./bracket-bounds";

const DETECTION = {
  bbox: { x: 170, y: 1340, w: 200, h: 200 },
  frameWidth: 1080,
  frameHeight: 1920,
  horizontalOffset: -0.5,
  verticalOffset: 0.5,
  hasMarker: true,
};

it("allows for the sides that a tall view crops", () => {
  const bounds = getBracketBounds(DETECTION, { width: 400, height: 960 });
  expect(bounds).toEqual({
    left: expect.closeTo(65 - 110),
    top: 720 - 110,
    width: expect.closeTo(220),
    height: expect.closeTo(220),
  });
});

it("allows for the top and bottom that a low view crops", () => {
  const bounds = getBracketBounds(DETECTION, { width: 540, height: 100 });
  expect(bounds).toMatchObject({ left: expect.closeTo(135 - 110), top: expect.closeTo(290 - 110) });
});
