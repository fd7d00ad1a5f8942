import type { Detection } from "@/detection/detection";
import { updateTarget, type Target } from "./target";
import {
  isInView,
  isOrdinaryCode,
  isProductCode,
  removeIdenticalPacks,
  sortByDistance,
  updateTracks,
  type Track,
} from "./tracks";

/** Two estimates can each be 10 % off, so a smaller difference does not show which is nearer. */
const CLEARLY_NEARER_RATIO = 0.8;

/** Packs on one shelf front differ by less than this, and only noise would rank them. */
const EQUAL_DISTANCE_RATIO = 1.05;

/** A newly found code needs this long for its width and its smoothed distance to be known. */
const CHALLENGER_MIN_AGE_MS = 300;

/** What the camera sees, reduced to what guidance needs. */
export interface Scene {
  target: Target | null;
  /** One track per product in view, nearest first. The target stands for its product. */
  products: Track[];
  /** The tracks that are not lost, of product codes and of ordinary QR codes. */
  productTracks: Track[];
  ordinaryTracks: Track[];
}

export const EMPTY_SCENE: Scene = {
  target: null,
  products: [],
  productTracks: [],
  ordinaryTracks: [],
};

export interface TargetSelector {
  getScene(): Scene;
  /** Takes a frame's detections, or none when only time has passed. */
  update(detections: readonly Detection[], nowMs: number): void;
  /** Returns false, and changes nothing, when no other product is in view. */
  selectNextProduct(nowMs: number): boolean;
  reset(): void;
}

function isClearlyNearer(challenger: Track, current: Track): boolean {
  return (
    challenger.lastSeenMs - challenger.firstSeenMs >= CHALLENGER_MIN_AGE_MS &&
    challenger.distanceM < current.distanceM * CLEARLY_NEARER_RATIO
  );
}

function getOffsetFromCentre({ detection }: Track): number {
  return Math.hypot(detection.horizontalOffset, detection.verticalOffset);
}

/** Among tracks at the same distance, returns the one that the user is pointing at. */
function findNearestTrack(tracks: readonly Track[]): Track | undefined {
  const minDistanceM = Math.min(...tracks.map(({ distanceM }) => distanceM));
  return tracks
    .filter(({ distanceM }) => distanceM <= minDistanceM * EQUAL_DISTANCE_RATIO)
    .sort((first, second) => getOffsetFromCentre(first) - getOffsetFromCentre(second))
    .at(0);
}

export function createTargetSelector(): TargetSelector {
  let tracks: Track[] = [];
  let scene = EMPTY_SCENE;
  /** Track ids in the order of Next code. While it has any, the target is the user's choice. */
  let cycleOrder: number[] = [];

  function setScene(chosenTrack: Track | undefined, nowMs: number): void {
    const productTracks = sortByDistance(tracks.filter(isProductCode));
    const tracksInView = productTracks.filter((track) => isInView(track, nowMs));
    const products = chosenTrack ? removeIdenticalPacks([chosenTrack, ...tracksInView]) : [];
    scene = {
      target: chosenTrack ? updateTarget(scene.target, chosenTrack, nowMs) : null,
      products: sortByDistance(products),
      productTracks,
      ordinaryTracks: tracks.filter(isOrdinaryCode),
    };
  }

  return {
    getScene: () => scene,

    update(detections, nowMs) {
      tracks = updateTracks(tracks, detections, nowMs);
      const candidates = tracks.filter(isProductCode);
      const nearest = findNearestTrack(candidates.filter((track) => isInView(track, nowMs)));
      const current = candidates.find(({ id }) => id === scene.target?.track.id);
      if (!current) cycleOrder = [];

      const isUserChoice = cycleOrder.length > 0;
      const isReplaced = current && nearest && !isUserChoice && isClearlyNearer(nearest, current);
      setScene(current && !isReplaced ? current : nearest, nowMs);
    },

    selectNextProduct(nowMs) {
      const { target, products } = scene;
      if (!target || products.length < 2) return false;

      const productIds = products.map(({ id }) => id);
      const orderedIds = new Set([...cycleOrder, target.track.id, ...productIds]);
      cycleOrder = [...orderedIds].filter((id) => productIds.includes(id));
      const nextId = cycleOrder[(cycleOrder.indexOf(target.track.id) + 1) % cycleOrder.length];
      setScene(
        products.find(({ id }) => id === nextId),
        nowMs,
      );
      return true;
    },

    reset() {
      tracks = [];
      scene = EMPTY_SCENE;
      cycleOrder = [];
    },
  };
}
