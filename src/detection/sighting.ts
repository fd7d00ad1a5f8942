import type { LumaFrame } from "./detector";
import { getQuadCenter, type Point, type Quad } from "./geometry";
import { fitMarker, type Marker } from "./marker/fit-marker";
import { createWarpFromCorners, getQrCorners } from "./marker/warp";
import type { PlainQr } from "./qr/plain-qr";
import { getSideLengthPx } from "./side-length";
import type { WorkBudget } from "./work-budget";

/** One code in one frame, before it is assigned to a track. */
export type Sighting = {
  /** The QR's corners, clockwise from its top left. */
  corners: Quad;
  sideLengthPx: number;
} & ({ kind: "marker"; marker: Marker } | { kind: "plain"; plainQr: PlainQr });

export function createMarkerSighting(frame: LumaFrame, marker: Marker): Sighting {
  const corners = getQrCorners(marker.warp);
  return { kind: "marker", marker, corners, sideLengthPx: getSideLengthPx(corners, frame) };
}

/** A QR that was found by its finder patterns may still have a marker around it. */
export function createQrSighting(frame: LumaFrame, plainQr: PlainQr, budget: WorkBudget): Sighting {
  const { corners } = plainQr;
  const marker = fitMarker(frame, createWarpFromCorners(corners), budget);
  if (marker?.isCertain) return createMarkerSighting(frame, marker);
  return { kind: "plain", plainQr, corners, sideLengthPx: getSideLengthPx(corners, frame) };
}

export function getShift(from: Sighting, to: Sighting): Point {
  const start = getQuadCenter(from.corners);
  const end = getQuadCenter(to.corners);
  return { x: end.x - start.x, y: end.y - start.y };
}
