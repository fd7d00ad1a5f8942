import { CODEWORDS, rotateLinkPattern, type Codeword } from "@/label-format/codebook";
import { DOT_COUNT, DOTS_PER_SIDE, hasLink } from "@/label-format/marker-geometry";
import type { WorkBudget } from "../work-budget";

export interface CodewordMatch {
  codeword: Codeword;
  /** The side, clockwise from the first gap level, that is the label's top. */
  topSide: number;
  /** False when the category must not be reported from this reading alone. */
  isCertain: boolean;
}

/** Labels correlate by 0.95 or more, also at 2.5 m; one misread link costs 0.07. */
const MIN_CORRELATION = 0.8;
const MIN_CERTAIN_CORRELATION = 0.88;
/** The nearest other codeword is 8 links away, which is a margin of 0.55 in a clean reading. */
const MIN_CERTAIN_MARGIN = 0.28;
/** Standard deviation of the gap levels. Below it, a solid frame's noise could match a codeword. */
const MIN_GAP_DEVIATION = 0.04;

const MATCH_WORK = 1500;
const SIDE_PATTERN_COUNT = 2 ** DOTS_PER_SIDE;

const ORIENTED_CODEWORDS = CODEWORDS.flatMap((codeword) =>
  [0, 1, 2, 3].map((topSide) => {
    const linkPattern = rotateLinkPattern(codeword.linkPattern, topSide);
    const links = Array.from({ length: DOT_COUNT }, (_, index) => hasLink(linkPattern, index));
    const linkCount = links.filter(Boolean).length;
    const norm = Math.sqrt((linkCount * (DOT_COUNT - linkCount)) / DOT_COUNT);
    return { codeword, topSide, linkPattern, norm };
  }),
);

/** For each side, the sum over every subset of its links: four look-ups then score a codeword. */
const sideSums = [0, 1, 2, 3].map(() => new Float64Array(SIDE_PATTERN_COUNT));

function fillSideSums(linkEvidence: readonly number[]): void {
  sideSums.forEach((sums, side) => {
    for (let link = 0; link < DOTS_PER_SIDE; link++) {
      const bit = 1 << link;
      const evidence = linkEvidence[side * DOTS_PER_SIDE + link];
      for (let subset = 0; subset < bit; subset++) sums[bit + subset] = sums[subset] + evidence;
    }
  });
}

/** The codeword and rotation that correlate best with the gap levels, if any does well enough. */
export function matchCodeword(
  gapLevels: readonly number[],
  budget: WorkBudget,
): CodewordMatch | null {
  budget.remaining -= MATCH_WORK;
  const mean = gapLevels.reduce((sum, level) => sum + level) / DOT_COUNT;
  const norm = Math.hypot(...gapLevels.map((level) => level - mean));
  if (norm < MIN_GAP_DEVIATION * Math.sqrt(DOT_COUNT)) return null;
  fillSideSums(gapLevels.map((level) => (mean - level) / norm));
  const [top, right, bottom, left] = sideSums;
  const mask = SIDE_PATTERN_COUNT - 1;
  let best = ORIENTED_CODEWORDS[0];
  let bestCorrelation = -1;
  let secondCorrelation = -1;
  for (const oriented of ORIENTED_CODEWORDS) {
    const { linkPattern } = oriented;
    const sum =
      top[linkPattern & mask] +
      right[(linkPattern >> DOTS_PER_SIDE) & mask] +
      bottom[(linkPattern >> (2 * DOTS_PER_SIDE)) & mask] +
      left[linkPattern >> (3 * DOTS_PER_SIDE)];
    const correlation = sum / oriented.norm;
    if (correlation > bestCorrelation) {
      secondCorrelation = bestCorrelation;
      bestCorrelation = correlation;
      best = oriented;
    } else if (correlation > secondCorrelation) {
      secondCorrelation = correlation;
    }
  }
  if (bestCorrelation < MIN_CORRELATION) return null;
  const isCertain =
    bestCorrelation >= MIN_CERTAIN_CORRELATION &&
    bestCorrelation - secondCorrelation >= MIN_CERTAIN_MARGIN;
  return { codeword: best.codeword, topSide: best.topSide, isCertain };
}
