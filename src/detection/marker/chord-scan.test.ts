import { describe, expect, it } from "vitest";
import { createLargeBudget, placeLabel, renderLabels } from "../../../test/support/label-scenes";
import { findChords } from "./chord-scan";

function findChordsInRows(frame, top, bottom, maxChordLength = 500) {
  return Array.from({ length: bottom - top }, (_, index) => {
    const span = { y: top + index, left: 0, right: frame.width, maxChordLength };
    return findChords(frame, span, createLargeBudget());
  });
}

describe("findChords", () => {
  it.each([18, 40, 120])("spans the ring's inner edges on most rows of a %i px QR", (width) => {
    const rows = findChordsInRows(renderLabels(placeLabel(width, { rollDegrees: 5 })), 129, 141);
    const halfLength = 0.64 * width;
    const tolerance = 1 + 0.08 * width;
    const hits = rows.filter((chords) =>
      chords.some(
        ({ left, right }) =>
          Math.abs(240 - halfLength - left) < tolerance &&
          Math.abs(240 + halfLength - right) < tolerance,
      ),
    );
    expect(hits.length).toBeGreaterThanOrEqual(4);
  });

  it("finds nothing in sensor noise", () => {
    expect(findChordsInRows(renderLabels(), 0, 270).flat()).toEqual([]);
  });

  it("returns no chord longer than maxChordLength", () => {
    const chords = findChordsInRows(renderLabels(placeLabel(120)), 100, 170, 62).flat();
    expect(chords.filter(({ left, right }) => right - left > 63)).toEqual([]);
  });

  it("stops at both ends of the buffer when a bright run reaches them", () => {
    const data = Uint8Array.from({ length: 40 }, (_, x) => (x > 10 && x < 30 ? 20 : 220));
    expect(findChordsInRows({ data, width: 40, height: 1, bytesPerRow: 40 }, 0, 1)).toEqual([[]]);
  });
});
