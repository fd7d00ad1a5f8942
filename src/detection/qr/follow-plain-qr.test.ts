import { describe, expect, it } from "vitest";
import {
  createLargeBudget,
  getTrueCorners,
  renderLabels,
} from "../../../test/support/label-scenes";
import { getDistancePx, placeSymbol, searchFrame } from "../../../test/support/qr-scenes";
import { followPlainQr } from "./follow-plain-qr";

const [previous] = searchFrame(renderLabels(placeSymbol(3, { rollDegrees: 20 })));

function placeMoved(shiftPx) {
  return placeSymbol(3, { rollDegrees: 21, center: { x: 240 + shiftPx, y: 135 - shiftPx / 2 } });
}

describe("followPlainQr", () => {
  it.each([0.5, 2, 3, 5, 7, 12, 35])("follows a symbol that has moved by %d pixels", (shiftPx) => {
    const placed = placeMoved(shiftPx);

    const code = followPlainQr(renderLabels(placed), previous, createLargeBudget());

    expect(getDistancePx(code.corners[0], getTrueCorners(placed)[0])).toBeLessThan(1);
  });

  it("does not jump to a neighbouring symbol", () => {
    expect(followPlainQr(renderLabels(placeMoved(100)), previous, createLargeBudget())).toBeNull();
  });

  it("returns null when the symbol has gone", () => {
    expect(followPlainQr(renderLabels(), previous, createLargeBudget())).toBeNull();
  });
});
