import { describe, expect, it } from "vitest";
import {
  DOT_COUNT,
  getRingPoint,
  isRingInk,
  LABEL_HALF_WIDTH,
  MIN_MODULE_COUNT,
  QR_HALF_WIDTH,
  RING_INNER_HALF_WIDTH,
} from "./marker-geometry";

const DOT_INDEXES = Array.from({ length: DOT_COUNT }, (_, index) => index);

function isInkAt(linkPattern, position) {
  const { u, v } = getRingPoint(position);
  return isRingInk(linkPattern, u, v);
}

describe("marker geometry", () => {
  it("leaves a quiet zone of four modules around the coarsest QR", () => {
    expect((RING_INNER_HALF_WIDTH - QR_HALF_WIDTH) * MIN_MODULE_COUNT).toBeGreaterThanOrEqual(4);
  });

  it("keeps the label within 1.7 QR widths", () => {
    expect(2 * LABEL_HALF_WIDTH).toBeLessThanOrEqual(1.7);
  });

  it("prints every dot whatever the links", () => {
    expect(DOT_INDEXES.every((index) => isInkAt(0, index))).toBe(true);
  });

  it("prints exactly the link whose bit is set", () => {
    for (const link of DOT_INDEXES) {
      expect(DOT_INDEXES.filter((index) => isInkAt(1 << link, index + 0.5))).toEqual([link]);
    }
  });
});
