import { describe, expect, it } from "vitest";
import { renderLabels } from "../../../test/support/label-scenes";
import {
  createContext,
  getDistancePx,
  placeSymbol,
  projectModule,
} from "../../../test/support/qr-scenes";
import { measureFinder } from "./measure-finder";
import { toModuleOffset } from "./module-basis";

function measureAt(placed, u, v) {
  const position = projectModule(placed, u, v);
  const candidate = { ...position, moduleSize: 3, isInverted: false, contrast: 120 };
  return measureFinder(createContext(renderLabels(placed)), candidate);
}

describe("measureFinder", () => {
  it.each([0, 20, 45, 200])(
    "fits centre and axes at a roll of %i° and a yaw of 40°",
    (rollDegrees) => {
      const placed = placeSymbol(3, { rollDegrees, yawDegrees: 40 });

      const finder = measureAt(placed, 4, 3.1);

      expect(getDistancePx(finder, projectModule(placed, 3.5, 3.5))).toBeLessThan(0.3);
      const corner = toModuleOffset(finder, projectModule(placed, 6.5, 6.5));
      expect(Math.abs(corner.u)).toBeCloseTo(3, 0);
      expect(Math.abs(corner.v)).toBeCloseTo(3, 0);
    },
  );

  it("rejects the alignment pattern", () => {
    expect(measureAt(placeSymbol(3), 22.5, 22.5)).toBeNull();
  });
});
