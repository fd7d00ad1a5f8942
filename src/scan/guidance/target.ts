import { getInitialBandRange, updateBandRange, type BandRange } from "./band-range";
import { getDirection, type Direction } from "./direction";
import type { Track } from "./tracks";

/** The stated distance follows only larger changes, so it does not flicker where rounding steps. */
const STATED_DISTANCE_TOLERANCE = 0.04;

/** A QR of 29 modules decodes from about 1.7 pixels per module. It has to shrink to stop counting. */
const DECODABLE_SIZE_PX = { enter: 50, leave: 44 } as const;

/** A close code that has not decoded after this long is probably too near for the lens to focus. */
const MOVE_BACK_DELAY_MS = 2000;

export type DecodingAdvice = "holdSteady" | "moveBack";

/** The track that the user is guided to, with the values that have hysteresis. */
export interface Target {
  track: Track;
  bandRange: BandRange;
  direction: Direction;
  statedDistanceM: number;
  advice: DecodingAdvice | null;
  /** When the code became both close and undecoded, or null if it is not. */
  undecodedSinceMs: number | null;
}

function getAdvice(
  { track, bandRange, undecodedSinceMs }: Omit<Target, "advice">,
  previousAdvice: DecodingAdvice | null,
  nowMs: number,
): DecodingAdvice | null {
  if (undecodedSinceMs !== null && nowMs - undecodedSinceMs >= MOVE_BACK_DELAY_MS) {
    return "moveBack";
  }
  const { code, bbox } = track.detection;
  const isWithinReach = bandRange.band === "near" || bandRange.band === "close";
  const minSizePx = previousAdvice ? DECODABLE_SIZE_PX.leave : DECODABLE_SIZE_PX.enter;
  const isDecodable = isWithinReach && Math.max(bbox.w, bbox.h) >= minSizePx;
  return code === null && isDecodable ? "holdSteady" : null;
}

function getStatedDistanceM(distanceM: number, previous: Target | null): number {
  if (previous === null) return distanceM;
  const change = Math.abs(distanceM / previous.statedDistanceM - 1);
  return change > STATED_DISTANCE_TOLERANCE ? distanceM : previous.statedDistanceM;
}

/** Continues `previousTarget` if it is the same track, else starts a new target. */
export function updateTarget(previousTarget: Target | null, track: Track, nowMs: number): Target {
  const previous = previousTarget?.track.id === track.id ? previousTarget : null;
  const bandRange = previous
    ? updateBandRange(previous.bandRange, track.distanceM)
    : getInitialBandRange(track.distanceM);
  const isCloseAndUndecoded = bandRange.band === "close" && track.detection.code === null;
  const position = {
    track,
    bandRange,
    direction: getDirection(track.detection, previous?.direction ?? null),
    statedDistanceM: getStatedDistanceM(track.distanceM, previous),
    undecodedSinceMs: isCloseAndUndecoded ? (previous?.undecodedSinceMs ?? nowMs) : null,
  };
  return { ...position, advice: getAdvice(position, previous?.advice ?? null, nowMs) };
}
