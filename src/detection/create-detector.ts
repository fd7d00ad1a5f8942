import type { Detector, FrameObservation, LumaFrame } from "./detector";
import { getBoundingBox } from "./geometry";
import { createMarkerSearch } from "./marker/marker-search";
import { getMeanLuma } from "./mean-luma";
import { createPlainQrSearch } from "./qr/plain-qr-search";
import { createMarkerSighting, createQrSighting } from "./sighting";
import { toObservation, type Track } from "./track";
import { createTracker } from "./tracker";
import { spendPart, type WorkBudget } from "./work-budget";

/** About 25 ms on Hermes, whatever the frame's size. */
const FRAME_WORK = 900_000;
const MAX_FOLLOW_WORK = 500_000;
/** A decoding attempt runs to its end, so none starts without about this much work left. */
const DECODE_WORK = 150_000;
/** Searching goes on in every frame, however many codes wait to be decoded. */
const MIN_SEARCH_WORK = 200_000;
/** The marker search needs far more rows, because it finds codes at a quarter of the size. */
const MARKER_SEARCH_SHARE = 0.8;

/** Checks of decoded symbols come first; the others take turns, nearest first. */
function compareReadPriority(a: Track, b: Track): number {
  return (
    Number(b.hasBeenDecoded) - Number(a.hasBeenDecoded) ||
    b.unreadFrameCount - a.unreadFrameCount ||
    b.sighting.sideLengthPx - a.sighting.sideLengthPx
  );
}

export function createDetector(): Detector {
  const tracker = createTracker();
  const markerSearch = createMarkerSearch();
  const plainQrSearch = createPlainQrSearch();

  function readTracks(frame: LumaFrame, tracks: Track[], budget: WorkBudget): void {
    for (const track of tracks.sort(compareReadPriority)) {
      const { sighting, reader } = track;
      track.unreadFrameCount = budget.remaining > 0 ? 0 : track.unreadFrameCount + 1;
      const finders = sighting.kind === "plain" ? sighting.plainQr : undefined;
      const reading = reader.read(frame, sighting.corners, budget, finders);
      track.payload = reading.payload;
      track.hasBeenDecoded ||= reading.payload !== null;
      if (reading.isDifferentSymbol) tracker.restart(track);
    }
  }

  function searchMarkers(frame: LumaFrame, budget: WorkBudget): void {
    const markers = markerSearch.search(frame, tracker.getVisibleMarkers(), budget);
    tracker.add(markers.map((marker) => createMarkerSighting(frame, marker)));
  }

  function searchPlainQrs(frame: LumaFrame, budget: WorkBudget): void {
    const excluded = tracker
      .getVisibleTracks()
      .map(({ sighting }) => getBoundingBox(sighting.corners));
    const plainQrs = plainQrSearch.search(frame, excluded, budget);
    tracker.add(plainQrs.map((plainQr) => createQrSighting(frame, plainQr, budget)));
  }

  function detect(frame: LumaFrame): FrameObservation {
    const budget = { remaining: FRAME_WORK };
    spendPart(budget, MAX_FOLLOW_WORK, (part) => tracker.follow(frame, part));
    const followed = tracker.getVisibleTracks();
    spendPart(budget, budget.remaining - MIN_SEARCH_WORK - DECODE_WORK, (part) =>
      readTracks(frame, followed, part),
    );
    const searchWork = Math.max(MIN_SEARCH_WORK, budget.remaining - DECODE_WORK);
    const known = tracker.getVisibleTracks();
    spendPart(budget, searchWork * MARKER_SEARCH_SHARE, (part) => searchMarkers(frame, part));
    spendPart(budget, searchWork * (1 - MARKER_SEARCH_SHARE), (part) =>
      searchPlainQrs(frame, part),
    );
    const discovered = tracker.getVisibleTracks().filter((track) => !known.includes(track));
    spendPart(budget, budget.remaining - DECODE_WORK / 2, (part) =>
      readTracks(frame, discovered, part),
    );
    const codes = tracker.getVisibleTracks().flatMap((track) => toObservation(track) ?? []);
    return { codes, meanLuma: getMeanLuma(frame) };
  }

  function reset(): void {
    tracker.reset();
    markerSearch.reset();
    plainQrSearch.reset();
  }

  return { detect, reset };
}
