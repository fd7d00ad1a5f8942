import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createContext } from "../../../test/support/qr-scenes";
import { sampleBilinear } from "../sampling";
import { translateBasis } from "./module-basis";
import { sampleLattice } from "./sample-lattice";

const data = Uint8Array.from({ length: 48 * 30 }, (_, index) => (index * 37) % 251);
const frame = { data, width: 40, height: 30, bytesPerRow: 48 };

describe("sampleLattice", () => {
  it("equals bilinear sampling, inside the frame and across its edges", () => {
    const position = fc.double({ min: -10, max: 50, noNaN: true });
    const step = fc.double({ min: -3, max: 3, noNaN: true });
    const bases = fc.record({ x: position, y: position, ux: step, uy: step, vx: step, vy: step });
    const property = fc.property(bases, (basis) => {
      const samples = sampleLattice(createContext(frame), basis, 4, 3);
      for (let index = 0; index < 12; index++) {
        const { x, y } = translateBasis(basis, index % 4, Math.floor(index / 4));
        expect(samples[index]).toBeCloseTo(sampleBilinear(frame, x, y), 2);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
