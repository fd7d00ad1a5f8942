import type { Detector, FrameObservation, LumaFrame } from "./detector";
import { getBoundingBox } from "./geometry";
import { createMarkerSearch } from "./marker/marker-search";
import { getMeanLuma } from "./mean-luma";
import { createPlainQrSearch } from "./qr/plain-qr-search";
import { createMarkerSighting, createQrSighting } from "./sighting";
import { toObservation, type Track } from "./track";
import { createTracker } from "./tracker";
import { spendPart, type WorkBudget } from "./work-budget";

/** About 22 ms on Hermes, whatever the frame's size. */
const FRAME_WORK = 540_000;
const MAX_FOLLOW_WORK = 350_000;
/** A decoding attempt runs to its end once started, and takes about this much. */
const DECODE_WORK = 200_000;
/** Any positive budget starts one attempt, so decoding goes on however many codes are followed. */
const MIN_DECODE_BUDGET = 1;
/** Searching goes on too, however many codes wait to be decoded. */
const MIN_SEARCH_WORK = 170_000;
/** The marker search needs far more rows, because it finds codes at a quarter of the size. */
const MARKER_SEARCH_SHARE = 0.75;

/** Tracks take turns, nearest first. */
function compareReadPriority(a: Track, b: Track): number {
  return (
    b.unreadFrameCount - a.unreadFrameCount || b.sighting.sideLengthPx - a.sighting.sideLengthPx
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

  function readKnownTracks(frame: LumaFrame, budget: WorkBudget): void {
    const decoded = tracker.getVisibleTracks().filter((track) => track.hasBeenDecoded);
    const undecoded = tracker.getVisibleTracks().filter((track) => !track.hasBeenDecoded);
    readTracks(frame, decoded, budget);
    const decodeBudget = Math.max(MIN_DECODE_BUDGET, budget.remaining);
    spendPart(budget, decodeBudget, (part) => readTracks(frame, undecoded, part));
  }

  function findNewTracks(frame: LumaFrame, budget: WorkBudget): Track[] {
    const known = tracker.getVisibleTracks();
    const work = Math.max(MIN_SEARCH_WORK, budget.remaining);
    spendPart(budget, work * MARKER_SEARCH_SHARE, (part) => searchMarkers(frame, part));
    spendPart(budget, work * (1 - MARKER_SEARCH_SHARE), (part) => searchPlainQrs(frame, part));
    return tracker.getVisibleTracks().filter((track) => !known.includes(track));
  }

  function detect(frame: LumaFrame): FrameObservation {
    const budget = { remaining: FRAME_WORK };
    spendPart(budget, MAX_FOLLOW_WORK, (part) => tracker.follow(frame, part));
    // The reserve covers an attempt's overshoot, and still lets a failed one try the frame average.
    const readBudget = budget.remaining - MIN_SEARCH_WORK - DECODE_WORK / 2;
    spendPart(budget, readBudget, (part) => readKnownTracks(frame, part));
    const newTracks = findNewTracks(frame, budget);
    // Work remains only when the searches covered the whole frame. Otherwise reading starts in the next.
    spendPart(budget, budget.remaining - DECODE_WORK / 2, (part) =>
      readTracks(frame, newTracks, part),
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
