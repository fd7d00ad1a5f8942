import { getDefaultFocalLengthPx } from "@/detection/field-of-view";
import type { ScriptedCode } from "../../fakes/fake-detector";
import { SAMPLE_LABELS } from "../../samples/sample-catalog";
import type { SceneConditions } from "../conditions";

/** An upright 1080p frame. */
export const FRAME_SIZE = { width: 1080, height: 1920 } as const;

/** The shelf is a grid of slots. Its origin is the first pack's label, and `y` points down. */
export const SLOT_SIZE_MM = { width: 166, height: 312 } as const;

const LABEL_KEYS = Object.keys(SAMPLE_LABELS);

export interface ShelfProjection {
  pixelsPerMm: number;
  /** Position of the shelf's origin in the frame. */
  originX: number;
  originY: number;
}

export function getShelfProjection(scene: SceneConditions): ShelfProjection {
  const { width, height } = FRAME_SIZE;
  return {
    pixelsPerMm: getDefaultFocalLengthPx(width, height) / (scene.distanceM * 1000),
    originX: ((scene.horizontalOffset + 1) * width) / 2,
    originY: ((scene.verticalOffset + 1) * height) / 2,
  };
}

/** Maps the indices of `SceneConditions.packs` to the columns 0, 1, -1, 2, -2 and so on. */
export function getPackColumn(packIndex: number): number {
  return packIndex % 2 === 1 ? (packIndex + 1) / 2 : 0 - packIndex / 2;
}

/** Returns the labels whose centres are in the frame, for the scripted detector. */
export function getVisibleCodes(scene: SceneConditions, isDecoded: boolean): ScriptedCode[] {
  const { pixelsPerMm } = getShelfProjection(scene);
  const offsetPerColumn = (2 * SLOT_SIZE_MM.width * pixelsPerMm) / FRAME_SIZE.width;
  return scene.packs
    .map((key, packIndex) => ({
      label: SAMPLE_LABELS[key],
      distanceM: scene.distanceM,
      horizontalOffset: scene.horizontalOffset + getPackColumn(packIndex) * offsetPerColumn,
      verticalOffset: scene.verticalOffset,
      isDecoded,
      // Another pack in the same slot is another physical code.
      trackId: packIndex * LABEL_KEYS.length + LABEL_KEYS.indexOf(key) + 1,
    }))
    .filter((code) => Math.abs(code.horizontalOffset) < 1 && Math.abs(code.verticalOffset) < 1);
}
