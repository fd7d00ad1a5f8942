import type { i18n as I18n } from "i18next";
import { formatNumber } from "@/i18n/formats";
import type { DistanceUnits } from "@/settings/settings";

const FEET_PER_METRE = 3.281;

/** Below `fineLimit`, a unit is rounded to `fineSteps` parts, and above it to `coarseSteps`. */
const ROUNDING = {
  m: { unitsPerMetre: 1, fineLimit: 1, fineSteps: 10, coarseSteps: 2 },
  ft: { unitsPerMetre: FEET_PER_METRE, fineLimit: 3, fineSteps: 2, coarseSteps: 1 },
} as const;

/** Returns the distance that the user is told, in `units`. It is never zero. */
export function roundDistance(distanceM: number, units: DistanceUnits): number {
  const { unitsPerMetre, fineLimit, fineSteps, coarseSteps } = ROUNDING[units];
  const distance = distanceM * unitsPerMetre;
  const stepCount = distance < fineLimit ? fineSteps : coarseSteps;
  return Math.max(1, Math.round(distance * stepCount)) / stepCount;
}

/** Spells out the unit, because speech engines read "2 m" as minutes. */
export function formatDistance(roundedDistance: number, units: DistanceUnits, i18n: I18n): string {
  const distance = formatNumber(roundedDistance, i18n.language);
  return i18n.t(`scan.distance.${units}`, { count: roundedDistance, distance });
}
