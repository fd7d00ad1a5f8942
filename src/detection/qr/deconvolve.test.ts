import { describe, expect, it } from "vitest";
import { createLargeBudget } from "../../../test/support/label-scenes";
import {
  blurModuleArray,
  createSymbol,
  PASTA_PAYLOAD,
  toModuleArray,
} from "../../../test/support/qr-scenes";
import { deconvolveModules } from "./deconvolve";

const { layout, values } = toModuleArray(createSymbol(PASTA_PAYLOAD));

function countErrors(modules) {
  return layout.dataIndices.filter((index) => modules[index] * values[index] <= 0).length;
}

describe("deconvolveModules", () => {
  it("leaves a sharp symbol unchanged", () => {
    expect(countErrors(deconvolveModules(values, layout, createLargeBudget()))).toBe(0);
  });

  it("recovers modules that blur has moved across the threshold", () => {
    const blurred = blurModuleArray(values, layout.size, 0.38);

    expect(countErrors(blurred)).toBeGreaterThan(20);
    expect(countErrors(deconvolveModules(blurred, layout, createLargeBudget()))).toBe(0);
  });
});
