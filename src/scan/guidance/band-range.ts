import { BAND_LIMITS_M, getDistanceBand, type DistanceBand } from "@/detection/distance-band";
import { roundDistance } from "./distance";

/** Exceeds the detector's 10 % distance error, and makes "far" start at "about 2.5 metres". */
const HYSTERESIS_RATIO = 1.125;

const BAND_BOUNDS_M: Record<DistanceBand, readonly [number, number]> = {
  close: [0, BAND_LIMITS_M.close],
  near: [BAND_LIMITS_M.close, BAND_LIMITS_M.near],
  mid: [BAND_LIMITS_M.near, BAND_LIMITS_M.mid],
  far: [BAND_LIMITS_M.mid, Infinity],
};

/** A band, and the distances between which a target stays in it. */
export interface BandRange {
  band: DistanceBand;
  minM: number;
  maxM: number;
}

/** The range surrounds `distanceM` too, which rounding can put outside the band's own bounds. */
function createBandRange(band: DistanceBand, distanceM: number): BandRange {
  const [lowerM, upperM] = BAND_BOUNDS_M[band];
  return {
    band,
    minM: Math.min(lowerM, distanceM) / HYSTERESIS_RATIO,
    maxM: Math.max(upperM, distanceM) * HYSTERESIS_RATIO,
  };
}

/** Uses the rounded distance, so that the band agrees with the distance that is announced. */
export function getInitialBandRange(distanceM: number): BandRange {
  return createBandRange(getDistanceBand(roundDistance(distanceM, "m")), distanceM);
}

export function updateBandRange(range: BandRange, distanceM: number): BandRange {
  if (distanceM >= range.minM && distanceM <= range.maxM) return range;
  return createBandRange(getDistanceBand(distanceM), distanceM);
}
