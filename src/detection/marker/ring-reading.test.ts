import { describe, expect, it } from "vitest";
import { hasLink } from "@/label-format/marker-geometry";
import {
  createLargeBudget,
  getTrueWarp,
  OATS_LABEL,
  placeLabel,
  renderLabels,
} from "../../../test/support/label-scenes";
import { readGapLevels } from "./ring-reading";

function readLabel(placed) {
  return readGapLevels(renderLabels(placed), getTrueWarp(placed), createLargeBudget());
}

describe("readGapLevels", () => {
  it("separates gaps from links when the QR is 18 px wide", () => {
    const levels = readLabel(placeLabel(18, { rollDegrees: 20 }));
    const expected = levels.map((_, index) => hasLink(OATS_LABEL.linkPattern, index));
    expect(levels.map((level) => level < 0.1)).toEqual(expected);
  });

  it("rejects a QR without a ring", () => {
    expect(readLabel(placeLabel(40, { label: { ...OATS_LABEL, linkPattern: null } }))).toBeNull();
  });

  it("rejects a ring without a QR", () => {
    expect(readLabel(placeLabel(40, { label: { ...OATS_LABEL, modules: [[false]] } }))).toBeNull();
  });
});
