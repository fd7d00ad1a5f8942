import { describe, expect, it } from "vitest";
import { renderLabels } from "../../../test/support/label-scenes";
import {
  createContext,
  placeSymbol,
  projectModule,
  searchFrame,
} from "../../../test/support/qr-scenes";
import { fitWarp } from "./fit-warp";
import { getModuleDistance } from "./module-basis";
import { getWarpBasis } from "./symbol-warp";

/** The largest error over the symbol, in modules. */
function measureWarpError(placed) {
  const frame = renderLabels(placed);
  const warp = fitWarp(createContext(frame), searchFrame(frame)[0], 1);
  const positions = [0.5, 7.5, 14.5, 21.5, 28.5];
  const errors = positions.flatMap((u) =>
    positions.map((v) => getModuleDistance(getWarpBasis(warp, u, v), projectModule(placed, u, v))),
  );
  return Math.max(...errors);
}

describe("fitWarp", () => {
  it("fits a plane under strong perspective", () => {
    expect(measureWarpError(placeSymbol(5, { rollDegrees: 15, yawDegrees: 45 }))).toBeLessThan(0.2);
  });

  it.each([0, 45, 90])("fits a can of 33 mm radius at a roll of %i°", (rollDegrees) => {
    const placed = placeSymbol(3, { rollDegrees, yawDegrees: 15, canRadiusMm: 33 });

    expect(measureWarpError(placed)).toBeLessThan(0.3);
  });

  it("fits modules of 1.7 pixels", () => {
    expect(measureWarpError(placeSymbol(1.7, { rollDegrees: 25 }))).toBeLessThan(0.2);
  });
});
