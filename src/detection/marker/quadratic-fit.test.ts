import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { DOT_COUNT, getRingPoint } from "@/label-format/marker-geometry";
import {
  addObservation,
  createQuadraticFit,
  resetQuadraticFit,
  solveQuadraticFit,
} from "./quadratic-fit";
import { evaluateQuadratic } from "./warp";

describe("quadratic fit", () => {
  it("recovers any quadratic from its values on the ring", () => {
    const terms = fc.array(fc.integer({ min: -100, max: 100 }), { minLength: 6, maxLength: 6 });
    const property = fc.property(terms, (expected) => {
      const fit = createQuadraticFit();
      resetQuadraticFit(fit, Array(6).fill(1e-9));
      for (let index = 0; index < DOT_COUNT; index++) {
        const { u, v } = getRingPoint(index);
        addObservation(fit, u, v, evaluateQuadratic(expected, u, v), 1);
      }
      expect(solveQuadraticFit(fit)).toEqual(expected.map((term) => expect.closeTo(term, 3)));
    });
    fc.assert(property, { seed: 1, numRuns: 25 });
  });

  it("gives zeros without observations", () => {
    const fit = createQuadraticFit();
    resetQuadraticFit(fit, Array(6).fill(0.01));
    expect(solveQuadraticFit(fit)).toEqual([0, 0, 0, 0, 0, 0]);
  });
});
