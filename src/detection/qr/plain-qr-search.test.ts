import { describe, expect, it } from "vitest";
import {
  createLargeBudget,
  getTrueCorners,
  renderLabels,
} from "../../../test/support/label-scenes";
import {
  createSymbol,
  getDistancePx,
  mapLuma,
  placeSymbol,
  projectModule,
  searchFrame,
} from "../../../test/support/qr-scenes";
import { getBoundingBox } from "../geometry";
import { MAX_SYMBOL_WORK } from "./find-symbol";
import { createPlainQrSearch } from "./plain-qr-search";

function expectSymbolAt(code, placed, tolerancePx = 3) {
  expect(code.moduleCount).toBe(placed.label.modules.length);
  getTrueCorners(placed).forEach((corner, index) => {
    expect(getDistancePx(code.corners[index], corner)).toBeLessThan(tolerancePx);
  });
}

describe("createPlainQrSearch", () => {
  it.each([0, 33, 90, 135, 180, 301])(
    "gives corners from the top left at a roll of %i°",
    (rollDegrees) => {
      const placed = placeSymbol(3, { rollDegrees, yawDegrees: 20 });

      const codes = searchFrame(renderLabels(placed));

      expect(codes).toHaveLength(1);
      expectSymbolAt(codes[0], placed);
    },
  );

  it.each([1, 2, 7, 15, 20])("finds version %i", (version) => {
    const placed = placeSymbol(2.2, { label: createSymbol("pasta", { version }), rollDegrees: 8 });

    expectSymbolAt(searchFrame(renderLabels(placed))[0], placed, 4);
  });

  it("finds a light symbol on a dark ground", () => {
    const placed = placeSymbol(3, { reflectance: { ink: 0.8, paper: 0.05 } });

    expectSymbolAt(searchFrame(renderLabels(placed))[0], placed);
  });

  it("finds a symbol whose finders are round", () => {
    const placed = placeSymbol(5, { rollDegrees: 10 });
    const centers = [
      [3.5, 3.5],
      [25.5, 3.5],
      [3.5, 25.5],
    ].map(([u, v]) => projectModule(placed, u, v));
    const frame = mapLuma(renderLabels(placed), (luma, { x, y }) => {
      const pixel = { x: x + 0.5, y: y + 0.5 };
      const radius = Math.min(...centers.map((center) => getDistancePx(center, pixel))) / 5;
      if (radius > 4.5) return luma;
      return radius < 1.5 || (radius > 2.5 && radius < 3.5) ? 60 : 230;
    });

    expectSymbolAt(searchFrame(frame)[0], placed, 8);
  });

  it.each([
    [3.5, 3.5],
    [25.5, 3.5],
  ])("finds a symbol with a highlight on the finder at (%d, %d)", (u, v) => {
    const placed = placeSymbol(4, { rollDegrees: 20 });
    const highlight = projectModule(placed, u + 1.5, v - 1.5);
    const frame = mapLuma(renderLabels(placed), (luma, point) =>
      getDistancePx(point, highlight) < 9 ? 255 : luma,
    );

    expectSymbolAt(searchFrame(frame)[0], placed, 6);
  });

  it.each([100, 110, 125])(
    "does not mix the finders of symbols that are %i pixels apart",
    (pitch) => {
      const placements = [0, 1, 2, 3].map((index) =>
        placeSymbol(2.5, {
          center: { x: 190 + pitch * (index % 2), y: 70 + pitch * Math.floor(index / 2) },
        }),
      );

      const codes = searchFrame(renderLabels(...placements));

      expect(codes).toHaveLength(4);
      for (const placed of placements) {
        const [corner] = getTrueCorners(placed);
        expectSymbolAt(
          codes.find((code) => getDistancePx(code.corners[0], corner) < 10),
          placed,
        );
      }
    },
  );

  it("ignores a symbol in an excluded region", () => {
    const placed = placeSymbol(3);
    const excluded = [getBoundingBox(getTrueCorners(placed))];

    expect(
      createPlainQrSearch().search(renderLabels(placed), excluded, createLargeBudget()),
    ).toEqual([]);
  });

  it("resumes in the next frame when the budget covers only a few rows", () => {
    const frame = renderLabels(placeSymbol(3, { center: { x: 240, y: 200 } }));
    const { search } = createPlainQrSearch();

    const counts = Array.from({ length: 12 }, () => search(frame, [], { remaining: 2000 }).length);

    expect(counts[0]).toBe(0);
    expect(counts).toContain(1);
  });

  it("stays near its budget in a frame that is tiled with finder patterns", () => {
    const frame = mapLuma(renderLabels(), (_luma, { x, y }) => {
      const radius = Math.max(...[x, y].map((value) => Math.abs((Math.floor(value / 2) % 9) - 4)));
      return radius === 2 || radius === 4 ? 230 : 30;
    });
    const budget = { remaining: 100_000 };

    createPlainQrSearch().search(frame, [], budget);

    expect(budget.remaining).toBeGreaterThan(-1.5 * MAX_SYMBOL_WORK);
  });
});
