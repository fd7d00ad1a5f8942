import type { Quad } from "../geometry";
import { createHomography, projectPoint } from "../homography";
import { FINDER_INSET, getFinderQuad, type FinderTriple } from "./finder-triple";

/** A QR symbol that was located by its finder patterns. */
export interface PlainQr extends FinderTriple {
  /** Outer corners, clockwise from the top left. */
  corners: Quad;
}

export function createPlainQr(triple: FinderTriple): PlainQr {
  const homography = createHomography(getFinderQuad(triple));
  const low = -FINDER_INSET / (triple.moduleCount - 2 * FINDER_INSET);
  const high = 1 - low;
  const corners: Quad = [
    projectPoint(homography, low, low),
    projectPoint(homography, high, low),
    projectPoint(homography, high, high),
    projectPoint(homography, low, high),
  ];
  return { ...triple, corners };
}
