import { describe, expect, it } from "vitest";
import { createLargeBudget, placeLabel, renderLabels } from "../../../test/support/label-scenes";
import { crossCheckChord } from "./cross-check";

/** Crosses an upright 20 px QR at the frame's centre, four rows above its middle. */
const CHORD = { left: 227, right: 253, y: 131.5, white: 230, qrLevel: 0.76 };

describe("crossCheckChord", () => {
  it("moves from an off-centre chord to the label's centre", () => {
    const { x, y } = crossCheckChord(renderLabels(placeLabel(20)), CHORD, createLargeBudget());
    expect(Math.hypot(x - 240, y - 135)).toBeLessThan(2);
  });

  it("rejects vertical stripes that have the label's horizontal profile", () => {
    const frame = renderLabels(placeLabel(20));
    const row = frame.data.slice(131 * frame.width, 132 * frame.width);
    for (let y = 0; y < frame.height; y++) frame.data.set(row, y * frame.width);
    expect(crossCheckChord(frame, CHORD, createLargeBudget())).toBeNull();
  });
});
