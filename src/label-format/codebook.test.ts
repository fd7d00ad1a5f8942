import { createHash } from "node:crypto";
import { describe, expect, it } from "vitest";
import { CODEWORDS, rotateLinkPattern } from "./codebook";
import { DOT_COUNT, hasLink } from "./marker-geometry";

function getLinks(linkPattern) {
  return Array.from({ length: DOT_COUNT }, (_, index) => hasLink(linkPattern, index));
}

function getRotationsAndMirrorImages(linkPattern) {
  return [0, 1, 2, 3].flatMap((quarterTurns) => {
    const links = getLinks(rotateLinkPattern(linkPattern, quarterTurns));
    return [links, [...links].reverse()];
  });
}

describe("codebook", () => {
  it("keeps all rotations and mirror images of all codewords at least 8 links apart", () => {
    const patterns = CODEWORDS.flatMap(({ linkPattern }) =>
      getRotationsAndMirrorImages(linkPattern),
    );
    const minDistances = patterns
      .slice(1)
      .map((links, index) =>
        Math.min(
          ...patterns
            .slice(0, index + 1)
            .map((other) => other.filter((link, i) => link !== links[i]).length),
        ),
      );
    expect(Math.min(...minDistances)).toBe(8);
  });

  it("starts every codeword with dot, dot, dash at the top left corner", () => {
    for (const { linkPattern } of CODEWORDS) {
      const links = getLinks(linkPattern);
      expect([links.at(-1), ...links.slice(0, 3)]).toEqual([false, false, false, true]);
    }
  });

  it("never changes, because printed labels depend on it", () => {
    const text = CODEWORDS.map((word) => `${word.category} ${word.widthMm} ${word.linkPattern}`);
    expect(createHash("sha256").update(text.join("\n")).digest("hex").slice(0, 16)).toBe(
      "5eac2c88aca43523",
    );
  });
});
