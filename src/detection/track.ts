import type { Codeword } from "@/label-format/codebook";
import type { CodeObservation } from "./detector";
import { getBoundingBox, type Point } from "./geometry";
import { createQrReader, type QrReader } from "./qr/qr-reader";
import { getShift, type Sighting } from "./sighting";

/** One physical code over consecutive frames. */
export interface Track {
  id: number;
  /** The latest sighting, which is from the current frame when `missedFrameCount` is 0. */
  sighting: Sighting;
  missedFrameCount: number;
  sightingCount: number;
  /** Pixels per frame. */
  velocity: Point;
  /** Set by the first certain reading of the marker. */
  codeword: Codeword | null;
  reader: QrReader;
  /** The reader's result in the latest frame. */
  payload: string | null;
  hasBeenDecoded: boolean;
  /** Frames since the reader last had work available for this track. */
  unreadFrameCount: number;
}

/** Half a second at 30 frames a second. */
const MAX_MISSED_FRAME_COUNT = 15;
/** Three finder-like shapes that never decode are not a QR. */
const MAX_UNDECODED_PLAIN_SIGHTING_COUNT = 8;
/** Labels are 1.7 QR widths wide, so a sighting this near cannot be the neighbouring label. */
const MAX_OFFSET_QR_WIDTHS = 0.8;
/** The first frames of a fast sweep, before the velocity is known. */
export const MAX_JUMP_PX = 48;
/** Rotation and scale change little: corners move this far at most, relative to the centre. */
const MAX_DEFORMATION_QR_WIDTHS = 0.3;
/** Below this size the reader cannot check that the symbol is still the decoded one... */
const MIN_VERIFIABLE_SIDE_PX = 40;
/** ...so a payload then survives only a gap that is too short for packs to change places. */
const MAX_UNVERIFIED_MISSED_FRAME_COUNT = 3;
/** A hand changes direction, so the velocity predicts only the next few frames. */
const MAX_PREDICTED_FRAME_COUNT = 3;

function getCertainCodeword(sighting: Sighting): Codeword | null {
  return sighting.kind === "marker" && sighting.marker.isCertain ? sighting.marker.codeword : null;
}

export function createTrack(id: number, sighting: Sighting): Track {
  return {
    id,
    sighting,
    missedFrameCount: 0,
    sightingCount: 1,
    velocity: { x: 0, y: 0 },
    codeword: getCertainCodeword(sighting),
    reader: createQrReader(),
    payload: null,
    hasBeenDecoded: false,
    unreadFrameCount: 0,
  };
}

/** The expected movement since the latest sighting. */
export function predictShift({ velocity, missedFrameCount }: Track): Point {
  const frameCount = Math.min(missedFrameCount, MAX_PREDICTED_FRAME_COUNT);
  return { x: velocity.x * frameCount, y: velocity.y * frameCount };
}

/** The distance of `sighting` from the track's predicted position, or null if it is another code. */
export function getMatchDistance(track: Track, sighting: Sighting): number | null {
  const codeword = sighting.kind === "marker" ? sighting.marker.codeword : null;
  if (track.codeword !== null && codeword !== null && codeword !== track.codeword) return null;

  const { corners, sideLengthPx } = track.sighting;
  const shift = getShift(track.sighting, sighting);
  const deformations = sighting.corners.map(({ x, y }, index) =>
    Math.hypot(x - shift.x - corners[index].x, y - shift.y - corners[index].y),
  );
  if (Math.max(...deformations) > MAX_DEFORMATION_QR_WIDTHS * sideLengthPx) return null;

  const isUnverifiable = track.hasBeenDecoded && sighting.sideLengthPx < MIN_VERIFIABLE_SIDE_PX;
  if (isUnverifiable && track.missedFrameCount > MAX_UNVERIFIED_MISSED_FRAME_COUNT) return null;

  const predicted = predictShift(track);
  const distance = Math.hypot(shift.x - predicted.x, shift.y - predicted.y);
  // Only a track without a payload may jump: if it lands on a neighbour, nothing false is said.
  const maxJumpPx = track.hasBeenDecoded ? 0 : MAX_JUMP_PX;
  return distance <= Math.max(MAX_OFFSET_QR_WIDTHS * sideLengthPx, maxJumpPx) ? distance : null;
}

export function continueTrack(track: Track, sighting: Sighting): void {
  const shift = getShift(track.sighting, sighting);
  track.velocity = { x: shift.x / track.missedFrameCount, y: shift.y / track.missedFrameCount };
  // With the ring hidden, only an already decoded symbol shows that this is still the same label.
  const isCodewordStale = sighting.kind === "plain" && !track.hasBeenDecoded;
  track.codeword = isCodewordStale ? null : (track.codeword ?? getCertainCodeword(sighting));
  track.sighting = sighting;
  track.missedFrameCount = 0;
  track.sightingCount++;
}

/** The marker search may find the marker of a code that this frame has so far seen as a plain QR. */
export function addMarker(track: Track, sighting: Sighting): void {
  const isUpgrade = track.sighting.kind === "plain" && sighting.kind === "marker";
  if (!isUpgrade || getMatchDistance(track, sighting) === null) return;
  track.sighting = sighting;
  track.codeword ??= getCertainCodeword(sighting);
}

export function isTrackExpired(track: Track): boolean {
  if (track.sighting.kind === "plain" && !track.hasBeenDecoded) {
    return track.missedFrameCount > 0 || track.sightingCount > MAX_UNDECODED_PLAIN_SIGHTING_COUNT;
  }
  return track.missedFrameCount > MAX_MISSED_FRAME_COUNT;
}

/** Null unless the code is in the current frame, and proven by its marker or by its payload. */
export function toObservation(track: Track): CodeObservation | null {
  const { id, sighting, codeword, payload } = track;
  if (track.missedFrameCount > 0 || (sighting.kind === "plain" && payload === null)) return null;
  return {
    trackId: id,
    bbox: getBoundingBox(sighting.corners),
    sideLengthPx: sighting.sideLengthPx,
    hasMarker: sighting.kind === "marker" || codeword !== null,
    category: codeword?.category ?? null,
    markerWidthMm: codeword?.widthMm ?? null,
    rawPayload: payload,
  };
}
