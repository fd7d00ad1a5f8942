import type { Detection } from "@/detection/detection";
import { CENTRED_OFFSET } from "@/feedback/cue";

const DIRECTIONS = ["ahead", "left", "right", "up", "down"] as const;

export type Direction = (typeof DIRECTIONS)[number];

/** Wider than the horizontal limit: height matters less for reaching a pack, and has no pan. */
const VERTICALLY_CENTRED_OFFSET = 0.2;

/** Offset by which another direction must win, so that a shaking hand changes nothing. */
const HYSTERESIS_OFFSET = 0.04;

/** Returns the direction in which the code is farthest outside the centre of the frame. */
export function getDirection(
  { horizontalOffset, verticalOffset }: Pick<Detection, "horizontalOffset" | "verticalOffset">,
  previousDirection: Direction | null,
): Direction {
  const scores: Record<Direction, number> = {
    ahead: 0,
    left: -horizontalOffset - CENTRED_OFFSET,
    right: horizontalOffset - CENTRED_OFFSET,
    up: -verticalOffset - VERTICALLY_CENTRED_OFFSET,
    down: verticalOffset - VERTICALLY_CENTRED_OFFSET,
  };
  if (previousDirection) scores[previousDirection] += HYSTERESIS_OFFSET;
  return DIRECTIONS.reduce((best, direction) =>
    scores[direction] > scores[best] ? direction : best,
  );
}
