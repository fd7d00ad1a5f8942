import type { Detection } from "@/detection/detection";

/** A code counts as lost when the running camera has not seen it for this long. */
export const LOSS_TIMEOUT_MS = 1500;

/** A code that the detector misses for less than this still counts as in view. */
export const IN_VIEW_TIMEOUT_MS = 500;

const SMOOTHING_TIME_CONSTANT_MS = 150;

/** Limits within which a new detector track is taken for a code that has just gone missing. */
const REASSOCIATION_MAX_OFFSET = 0.3;
const REASSOCIATION_MAX_DISTANCE_RATIO = 1.3;

/** A code that the camera has seen within `LOSS_TIMEOUT_MS`. */
export interface Track {
  /** Unlike `detection.trackId`, this survives when the detector drops a code and finds it again. */
  id: number;
  detection: Detection;
  /** Smoothed. */
  distanceM: number;
  firstSeenMs: number;
  lastSeenMs: number;
}

function getRatio(first: number, second: number): number {
  return Math.max(first / second, second / first);
}

function areCompatible<Value>(first: Value | null, second: Value | null): boolean {
  return first === null || second === null || first === second;
}

function getOffsetBetween(first: Detection, second: Detection): number {
  return Math.hypot(
    first.horizontalOffset - second.horizontalOffset,
    first.verticalOffset - second.verticalOffset,
  );
}

function couldBeSameCode(previous: Detection, next: Detection): boolean {
  if (previous.rawPayload !== null && next.rawPayload !== null) {
    return previous.rawPayload === next.rawPayload;
  }
  return (
    areCompatible(previous.category, next.category) &&
    getOffsetBetween(previous, next) <= REASSOCIATION_MAX_OFFSET &&
    getRatio(previous.distanceM, next.distanceM) <= REASSOCIATION_MAX_DISTANCE_RATIO
  );
}

function findMissingTrack(missingTracks: Iterable<Track>, detection: Detection): Track | undefined {
  return [...missingTracks]
    .filter((track) => couldBeSameCode(track.detection, detection))
    .sort(
      (first, second) =>
        getOffsetBetween(first.detection, detection) -
        getOffsetBetween(second.detection, detection),
    )[0];
}

function createTrack(detection: Detection, nowMs: number): Track {
  const { trackId: id, distanceM } = detection;
  return { id, detection, distanceM, firstSeenMs: nowMs, lastSeenMs: nowMs };
}

function extendTrack(track: Track, detection: Detection, nowMs: number): Track {
  // The printed width arrives with the category. Until then, distance assumes the default width.
  const hasLearnedWidth = track.detection.category === null && detection.category !== null;
  const weight = hasLearnedWidth
    ? 1
    : 1 - Math.exp((track.lastSeenMs - nowMs) / SMOOTHING_TIME_CONSTANT_MS);
  // Smoothed geometrically, because the error of a distance is proportional to it.
  const distanceM = track.distanceM * (detection.distanceM / track.distanceM) ** weight;
  return { ...track, detection, distanceM, lastSeenMs: nowMs };
}

/** Adds one frame's detections and removes lost tracks. Only a detection gives a track a payload. */
export function updateTracks(
  tracks: readonly Track[],
  detections: readonly Detection[],
  nowMs: number,
): Track[] {
  const missingTracks = new Map<number, Track>();
  for (const track of tracks) {
    if (nowMs - track.lastSeenMs < LOSS_TIMEOUT_MS) {
      missingTracks.set(track.detection.trackId, track);
    }
  }

  const followedTracks = detections.map(({ trackId }) => missingTracks.get(trackId));
  for (const { trackId } of detections) missingTracks.delete(trackId);

  const seenTracks = detections.map((detection, index) => {
    const track = followedTracks[index] ?? findMissingTrack(missingTracks.values(), detection);
    if (!track) return createTrack(detection, nowMs);
    missingTracks.delete(track.detection.trackId);
    return extendTrack(track, detection, nowMs);
  });
  return [...seenTracks, ...missingTracks.values()];
}

export function isInView(track: Track, nowMs: number): boolean {
  return nowMs - track.lastSeenMs < IN_VIEW_TIMEOUT_MS;
}

export function isOrdinaryCode({ detection }: Track): boolean {
  return detection.rawPayload !== null && detection.code === null;
}

/** A plain QR is a product code only once it has decoded as one. */
export function isProductCode(track: Track): boolean {
  return track.detection.code !== null || (track.detection.hasMarker && !isOrdinaryCode(track));
}

export function sortByDistance(tracks: readonly Track[]): Track[] {
  return [...tracks].sort((first, second) => first.distanceM - second.distanceM);
}

/** Equal for packs of one product. An undecoded code could be any product, so it has its own. */
function getProductKey({ id, detection: { code } }: Track): string {
  return code ? `${code.host}/${code.codeId}` : String(id);
}

/** Keeps the first pack of each product. */
export function removeIdenticalPacks(tracks: readonly Track[]): Track[] {
  const productKeys = tracks.map(getProductKey);
  return tracks.filter((_, index) => productKeys.indexOf(productKeys[index]) === index);
}
