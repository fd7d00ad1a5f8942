import type { Detection } from "@/detection/detection";
import type { TickCue } from "@/services/services";

/** A code counts as centred within this horizontal offset. */
export const CENTRED_OFFSET = 0.1;

const TICK_INTERVAL_MS = { min: 150, max: 1200, perMetre: 250 } as const;

export type CueTarget = Pick<
  Detection,
  "horizontalOffset" | "verticalOffset" | "distanceM" | "band"
>;

export function getTickIntervalMs(distanceM: number): number {
  const { min, max, perMetre } = TICK_INTERVAL_MS;
  return Math.min(max, min + distanceM * perMetre);
}

/** Pan gives only left and right, so the pitch also follows the vertical offset. */
export function getTickCue({ horizontalOffset, verticalOffset }: CueTarget): TickCue {
  const distanceFromCentre = Math.hypot(horizontalOffset, verticalOffset);
  return { pan: horizontalOffset, pitch: Math.max(0, 1 - distanceFromCentre) };
}

export function isCentred({ horizontalOffset }: CueTarget): boolean {
  return Math.abs(horizontalOffset) <= CENTRED_OFFSET;
}
