import { describe, expect, it } from "vitest";
import { createSymbol, PASTA_PAYLOAD, toModuleArray } from "../../../test/support/qr-scenes";
import { normalizeModules } from "./normalize-modules";

const { layout, values } = toModuleArray(createSymbol(PASTA_PAYLOAD));

describe("normalizeModules", () => {
  it("separates ink from paper when shaded paper is darker than lit ink", () => {
    const samples = values.map(
      (value, index) => (3 + 2 * value) * 100 * 1.08 ** (index % layout.size),
    );

    const normalized = normalizeModules(samples, layout, 4);

    const wrongIndices = layout.dataIndices.filter(
      (index) => normalized[index] * values[index] <= 0,
    );
    expect(wrongIndices).toHaveLength(0);
  });

  it("gives 0 for a featureless region", () => {
    const normalized = normalizeModules(
      values.map(() => 100),
      layout,
      4,
    );

    expect(layout.dataIndices.every((index) => normalized[index] === 0)).toBe(true);
  });
});
