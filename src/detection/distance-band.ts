export type DistanceBand = "far" | "mid" | "near" | "close";

/** Distances in metres at which the band changes. */
export const BAND_LIMITS_M = { close: 0.3, near: 0.7, mid: 2 } as const;

export function getDistanceBand(distanceM: number): DistanceBand {
  if (distanceM < BAND_LIMITS_M.close) return "close";
  if (distanceM < BAND_LIMITS_M.near) return "near";
  if (distanceM <= BAND_LIMITS_M.mid) return "mid";
  return "far";
}
