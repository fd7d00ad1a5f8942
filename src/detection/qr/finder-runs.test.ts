import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { findFinderRuns } from "./finder-runs";

const CRITERIA = { minSwing: 20, maxAsymmetry: 0.3 };

/** Alternating light and dark runs of the given lengths. */
function createRuns(lengths, [light, dark] = [200, 40]) {
  return lengths.flatMap((length, index) => Array(length).fill(index % 2 === 0 ? light : dark));
}

function findRuns(values, criteria = CRITERIA) {
  const line = { data: Uint8Array.from(values), start: 0, stride: 1, count: values.length };
  return findFinderRuns(line, criteria, { remaining: 0 });
}

describe("findFinderRuns", () => {
  it("gives the centre and module size of a 1:1:3:1:1 profile at any scale", () => {
    const quietLength = fc.integer({ min: 2, max: 30 });
    const property = fc.property(fc.integer({ min: 2, max: 40 }), quietLength, (size, quiet) => {
      const runs = findRuns(createRuns([quiet, size, size, 3 * size, size, size, quiet]));
      const center = quiet + 3.5 * size - 0.5;
      expect(runs).toEqual([{ center, moduleSize: size, isInverted: false, contrast: 160 }]);
    });
    fc.assert(property, { seed: 1 });
  });

  it("marks a light profile on a dark ground as inverted", () => {
    const runs = findRuns(createRuns([9, 4, 4, 12, 4, 4, 9], [40, 200]));

    expect(runs).toMatchObject([{ isInverted: true, moduleSize: 4 }]);
  });

  it("measures the same module size when the ink has spread", () => {
    expect(findRuns(createRuns([9, 7, 3, 17, 3, 7, 9]))).toMatchObject([{ moduleSize: 5 }]);
  });

  it("ignores regular stripes", () => {
    expect(findRuns(createRuns(Array(21).fill(5)))).toEqual([]);
  });

  it("ignores swings below minSwing", () => {
    expect(findRuns(createRuns([9, 4, 4, 12, 4, 4, 9], [110, 95]))).toEqual([]);
  });

  it("accepts a half-shaded profile only when asymmetry is allowed", () => {
    const values = createRuns([9, 4, 4, 12, 4, 4, 9]).map((luma, index) =>
      index > 28 && luma === 200 ? 130 : luma,
    );

    expect(findRuns(values)).toEqual([]);
    expect(findRuns(values, { minSwing: 20, maxAsymmetry: Infinity })).toHaveLength(1);
  });

  it("reports only positions on the line, whatever its content", () => {
    const property = fc.property(fc.uint8Array({ maxLength: 300, size: "max" }), (values) => {
      const runs = findRuns(values);
      return runs.every(({ center }) => center > 0 && center < values.length);
    });
    fc.assert(property, { seed: 1 });
  });
});
