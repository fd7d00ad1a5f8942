import * as fc from "fast-check";
import { expect, it } from "vitest";
import { getDistanceBand } from "@/detection/distance-band";
import { getInitialBandRange, updateBandRange } from "./band-range";

const distances = fc.double({ min: 0.05, max: 6, noNaN: true });

it.each([
  [2.2, "mid"],
  [2.3, "far"],
  [0.66, "mid"],
  [0.64, "near"],
  [0.26, "near"],
  [0.24, "close"],
])("starts a target at %d m in the %s band", (distanceM, expectedBand) => {
  expect(getInitialBandRange(distanceM).band).toBe(expectedBand);
});

it("keeps the band while the distance stays within 10 % of the first", () => {
  const factors = fc.array(fc.double({ min: 0.9, max: 1.1, noNaN: true }));
  const property = fc.property(distances, factors, (distanceM, errorFactors) => {
    const initialRange = getInitialBandRange(distanceM);
    const measurements = errorFactors.map((factor) => distanceM * factor);
    expect(measurements.reduce(updateBandRange, initialRange)).toBe(initialRange);
  });
  fc.assert(property, { seed: 1 });
});

it("is in the true band whenever the distance is well clear of every limit", () => {
  const property = fc.property(fc.array(distances, { minLength: 2 }), ([firstM, ...laterM]) => {
    const lastM = laterM.at(-1);
    fc.pre([0.3, 0.7, 2].every((limitM) => Math.abs(Math.log(lastM / limitM)) > 0.31));
    const range = laterM.reduce(updateBandRange, getInitialBandRange(firstM));
    expect(range.band).toBe(getDistanceBand(lastM));
  });
  fc.assert(property, { seed: 1 });
});
