import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { CODEWORDS, rotateLinkPattern } from "@/label-format/codebook";
import { DOT_COUNT, hasLink } from "@/label-format/marker-geometry";
import { createLargeBudget } from "../../../test/support/label-scenes";
import { matchCodeword } from "./codeword-match";

function toGapLevels(linkPattern, gapLevel = 0.25) {
  return Array.from({ length: DOT_COUNT }, (_, index) =>
    hasLink(linkPattern, index) ? 0 : gapLevel,
  );
}

function matchLevels(gapLevels) {
  return matchCodeword(gapLevels, createLargeBudget());
}

describe("matchCodeword", () => {
  it("identifies every codeword in every rotation", () => {
    for (const codeword of CODEWORDS) {
      for (const topSide of [0, 1, 2, 3]) {
        const levels = toGapLevels(rotateLinkPattern(codeword.linkPattern, topSide));
        expect(matchLevels(levels)).toEqual({ codeword, topSide, isCertain: true });
      }
    }
  });

  it("stays certain with one misread link", () => {
    const [codeword] = CODEWORDS;
    expect(matchLevels(toGapLevels(codeword.linkPattern ^ 1))).toMatchObject({
      codeword,
      isCertain: true,
    });
  });

  it("is never certain of another codeword with up to six misread links", () => {
    const links = fc.uniqueArray(fc.nat(DOT_COUNT - 1), { maxLength: 6 });
    const property = fc.property(fc.constantFrom(...CODEWORDS), links, (codeword, misread) => {
      const linkPattern = misread.reduce(
        (pattern, link) => pattern ^ (1 << link),
        codeword.linkPattern,
      );
      const match = matchLevels(toGapLevels(linkPattern));
      return !match?.isCertain || match.codeword === codeword;
    });
    expect(fc.check(property, { seed: 1, numRuns: 3000 }).counterexample).toBeNull();
  });

  it("matches no mirrored label", () => {
    const matches = CODEWORDS.map(({ linkPattern }) =>
      matchLevels(toGapLevels(linkPattern).reverse()),
    );
    expect(matches.filter(Boolean)).toEqual([]);
  });

  it("matches no pattern that is as faint as noise", () => {
    expect(matchLevels(toGapLevels(CODEWORDS[0].linkPattern, 0.03))).toBeNull();
  });
});
