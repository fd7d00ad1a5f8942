import type { LumaFrame } from "./detector";
import { getQuadCenter } from "./geometry";
import { fitMarker, type Marker } from "./marker/fit-marker";
import { searchRegion } from "./marker/marker-search";
import { translateWarp } from "./marker/warp";
import { followPlainQr } from "./qr/follow-plain-qr";
import { createMarkerSighting, createQrSighting, getShift, type Sighting } from "./sighting";
import {
  addMarker,
  continueTrack,
  createTrack,
  getMatchDistance,
  isTrackExpired,
  MAX_JUMP_PX,
  predictShift,
  type Track,
} from "./track";
import type { WorkBudget } from "./work-budget";

/** Gives the codes of each frame their identity. */
export interface Tracker {
  /** Starts a frame: finds the known codes again near their predicted positions. */
  follow(frame: LumaFrame, budget: WorkBudget): void;
  /** Continues a track that is missing from this frame with each sighting, or starts a new one. */
  add(sightings: readonly Sighting[]): void;
  /** Gives the track's latest sighting a new identity and no payload. */
  restart(track: Track): void;
  /** The tracks that have a sighting in the current frame. */
  getVisibleTracks(): Track[];
  getVisibleMarkers(): Marker[];
  reset(): void;
}

/** Following this many takes half of a frame's work. Beyond it, the nearest codes are kept. */
const MAX_TRACK_COUNT = 20;
/** On a shelf with more labels, equally distant ones would otherwise displace one another. */
const CLEARLY_NEARER_RATIO = 1.2;
/** After this many frames the prediction is no better than the search of the whole frame. */
const MAX_LOCAL_SEARCH_FRAME_COUNT = 3;

function followTrack(frame: LumaFrame, track: Track, budget: WorkBudget): Sighting | null {
  const { sighting } = track;
  if (sighting.kind === "plain") {
    const plainQr = followPlainQr(frame, sighting.plainQr, budget);
    return plainQr && createQrSighting(frame, plainQr, budget);
  }
  const marker = fitMarker(frame, translateWarp(sighting.marker.warp, predictShift(track)), budget);
  return marker && createMarkerSighting(frame, marker);
}

function getSearchWindow(track: Track) {
  const { corners, sideLengthPx } = track.sighting;
  const center = getQuadCenter(corners);
  const shift = predictShift(track);
  const reach = sideLengthPx + MAX_JUMP_PX;
  const [x, y] = [center.x + shift.x - reach, center.y + shift.y - reach];
  return { region: { x, y, w: 2 * reach, h: 2 * reach }, qrWidthPx: sideLengthPx };
}

/** Printed text can reach a doubtful reading by chance, so one may only continue a track. */
function canStartTrack(sighting: Sighting): boolean {
  return sighting.kind === "plain" || sighting.marker.isCertain;
}

function isSamePosition(a: Sighting, b: Sighting): boolean {
  const shift = getShift(a, b);
  return Math.hypot(shift.x, shift.y) < Math.min(a.sideLengthPx, b.sideLengthPx) / 2;
}

export function createTracker(): Tracker {
  let tracks: Track[] = [];
  let nextTrackId = 1;

  function getVisibleTracks(): Track[] {
    return tracks.filter((track) => track.missedFrameCount === 0);
  }

  function getMissingTracks(): Track[] {
    return tracks.filter((track) => track.missedFrameCount > 0);
  }

  function getVisibleMarkers(): Marker[] {
    return getVisibleTracks().flatMap(({ sighting }) =>
      sighting.kind === "marker" ? [sighting.marker] : [],
    );
  }

  function findOccupant(sighting: Sighting): Track | undefined {
    return getVisibleTracks().find((track) => isSamePosition(sighting, track.sighting));
  }

  function hasRoomFor({ sideLengthPx }: Sighting): boolean {
    const rivals = getVisibleTracks().filter(
      ({ sighting }) => sighting.sideLengthPx * CLEARLY_NEARER_RATIO > sideLengthPx,
    );
    return rivals.length < MAX_TRACK_COUNT;
  }

  function add(sightings: readonly Sighting[]): void {
    const matches = getMissingTracks().flatMap((track) =>
      sightings.flatMap((sighting) => {
        const distance = getMatchDistance(track, sighting);
        return distance === null ? [] : [{ track, sighting, distance }];
      }),
    );
    for (const { track, sighting } of matches.sort((a, b) => a.distance - b.distance)) {
      if (track.missedFrameCount > 0 && !findOccupant(sighting)) continueTrack(track, sighting);
    }
    for (const sighting of sightings) {
      const occupant = findOccupant(sighting);
      if (occupant !== undefined) addMarker(occupant, sighting);
      else if (canStartTrack(sighting) && hasRoomFor(sighting))
        tracks.push(createTrack(nextTrackId++, sighting));
    }
  }

  function follow(frame: LumaFrame, budget: WorkBudget): void {
    tracks = tracks
      .filter((track) => !isTrackExpired(track))
      .sort(
        (a, b) =>
          a.missedFrameCount - b.missedFrameCount ||
          b.sighting.sideLengthPx - a.sighting.sideLengthPx,
      )
      .slice(0, MAX_TRACK_COUNT);
    for (const track of tracks) track.missedFrameCount++;
    const recentTracks = tracks.filter(
      (track) => track.missedFrameCount <= MAX_LOCAL_SEARCH_FRAME_COUNT,
    );
    add(
      recentTracks
        .map((track) => (budget.remaining > 0 ? followTrack(frame, track, budget) : null))
        .filter((sighting) => sighting !== null),
    );
    // All local searches end before any assignment, so that each track gets its nearest marker.
    const known = getVisibleMarkers();
    const found: Marker[] = [];
    for (const track of recentTracks) {
      if (track.missedFrameCount === 0 || track.sighting.kind === "plain") continue;
      found.push(...searchRegion(frame, getSearchWindow(track), [...known, ...found], budget));
    }
    add(found.map((marker) => createMarkerSighting(frame, marker)));
  }

  function restart(track: Track): void {
    tracks[tracks.indexOf(track)] = createTrack(nextTrackId++, track.sighting);
  }

  function reset(): void {
    tracks = [];
  }

  return { follow, add, restart, getVisibleTracks, getVisibleMarkers, reset };
}
