import * as fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { createLargeBudget } from "../../../test/support/label-scenes";
import { createSymbol, PASTA_PAYLOAD, toModuleArray } from "../../../test/support/qr-scenes";
import { decodeModules } from "./decode-modules";

function decode(label, changeModules = (values) => values) {
  const { layout, values } = toModuleArray(label);
  return decodeModules(changeModules(values, layout), layout, createLargeBudget());
}

describe("decodeModules", () => {
  it("decodes any Unicode text at any error correction level", () => {
    const texts = fc.string({ unit: "binary", minLength: 1, maxLength: 120, size: "max" });
    const levels = fc.constantFrom("low", "medium", "quartile", "high");
    const property = fc.property(texts, levels, (text, ecc) => {
      expect(decode(createSymbol(text, { ecc }))).toBe(text);
    });
    fc.assert(property, { seed: 1 });
  });

  it("reads bytes that are not UTF-8 as ISO 8859-1", () => {
    const label = createSymbol("crème 100%", {
      textEncoder: (text) => Buffer.from(text, "latin1"),
    });

    expect(decode(label)).toBe("crème 100%");
  });

  it("decodes without TextDecoder, as on the frame thread", () => {
    vi.stubGlobal("TextDecoder", undefined);
    const payload = decode(createSymbol("Größe"));
    vi.unstubAllGlobals();

    expect(payload).toBe("Größe");
  });

  it("restores damaged finder and timing patterns", () => {
    const payload = decode(createSymbol(PASTA_PAYLOAD), (values, { fixedModules }) =>
      values.map((value, index) => (fixedModules[index] === 0 ? value : -1)),
    );

    expect(payload).toBe(PASTA_PAYLOAD);
  });

  it("gives the payload or null, never other text, however many modules are wrong", () => {
    const label = createSymbol(PASTA_PAYLOAD);
    const positions = fc.array(fc.nat(584), { maxLength: 40, size: "max" });
    const property = fc.property(positions, (wrongPositions) => {
      const payload = decode(label, (values, { dataIndices }) => {
        for (const position of wrongPositions) values[dataIndices[position]] *= -1;
        return values;
      });
      expect([PASTA_PAYLOAD, null]).toContain(payload);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
