import { describe, expect, it } from "vitest";
import { getTrueCorners, renderLabels } from "../../../test/support/label-scenes";
import {
  createContext,
  createSymbol,
  getDistancePx,
  placeSymbol,
  projectModule,
} from "../../../test/support/qr-scenes";
import { locateFinders } from "./locate-finders";

describe("locateFinders", () => {
  it.each([3, 4, 5, 7, 10])("counts the modules of version %i", (version) => {
    const placed = placeSymbol(2, { label: createSymbol("pasta", { version }), rollDegrees: 30 });

    const triple = locateFinders(createContext(renderLabels(placed)), getTrueCorners(placed), null);

    expect(triple.moduleCount).toBe(17 + 4 * version);
  });

  it.each([null, 29, 37])(
    "corrects corners that are a module off, expecting a count of %s",
    (count) => {
      const placed = placeSymbol(2, { rollDegrees: 70 });
      const corners = getTrueCorners(placed).map(({ x, y }) => ({ x: x + 2, y: y - 1 }));

      const triple = locateFinders(createContext(renderLabels(placed)), corners, count);

      expect(getDistancePx(triple.topRight, projectModule(placed, 25.5, 3.5))).toBeLessThan(0.2);
    },
  );

  it("returns null where there is no symbol", () => {
    const corners = getTrueCorners(placeSymbol(2));

    expect(locateFinders(createContext(renderLabels()), corners, null)).toBeNull();
  });
});
