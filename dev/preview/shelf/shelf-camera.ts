import { shallow } from "zustand/shallow";
import { createDetector } from "@/detection/create-detector";
import type { Detector, FrameResult, LumaFrame } from "@/detection/detector";
import { createFakeDetector } from "../../fakes/fake-detector";
import type { Conditions, SceneConditions } from "../conditions";
import { drawShelf } from "./draw-shelf";
import { FRAME_SIZE, getVisibleCodes } from "./shelf-geometry";

const TORCH_ILLUMINATION = 0.7;
/** Mean luma of the drawn shelf at an illumination of 1. */
const SHELF_MEAN_LUMA = 140;

export interface ShelfCamera {
  captureFrame(conditions: Conditions, isTorchOn: boolean): FrameResult;
  /** Discards the detector's tracks. */
  reset(): void;
}

function selectScene(conditions: Conditions, isTorchOn: boolean): SceneConditions {
  const { packs, distanceM, horizontalOffset, verticalOffset } = conditions;
  const illumination = Math.max(conditions.illumination, isTorchOn ? TORCH_ILLUMINATION : 0);
  return { packs, distanceM, horizontalOffset, verticalOffset, illumination };
}

function readLuma(context: CanvasRenderingContext2D, luma: Uint8Array): void {
  const { data } = context.getImageData(0, 0, FRAME_SIZE.width, FRAME_SIZE.height);
  for (let index = 0; index < luma.length; index++) {
    // BT.601 weights, in 256ths.
    luma[index] =
      (77 * data[4 * index] + 150 * data[4 * index + 1] + 29 * data[4 * index + 2]) >> 8;
  }
}

/** Draws the shelf on `context` and runs a detector on it. An unchanged scene is not drawn again. */
export function createShelfCamera(context: CanvasRenderingContext2D): ShelfCamera {
  const { width, height } = FRAME_SIZE;
  const frame: LumaFrame = {
    data: new Uint8Array(width * height),
    width,
    height,
    bytesPerRow: width,
  };
  const scriptedDetector = createFakeDetector();
  let realDetector: Detector | null = null;
  let drawnScene: SceneConditions | null = null;
  let isLumaCurrent = false;

  function prepareDetector(conditions: Conditions, scene: SceneConditions): Detector {
    if (conditions.detector === "scripted") {
      const codes = getVisibleCodes(scene, conditions.isDecoded);
      scriptedDetector.setScript(codes, SHELF_MEAN_LUMA * scene.illumination);
      return scriptedDetector;
    }
    if (!isLumaCurrent) readLuma(context, frame.data);
    isLumaCurrent = true;
    realDetector ??= createDetector();
    return realDetector;
  }

  return {
    captureFrame(conditions, isTorchOn) {
      const scene = selectScene(conditions, isTorchOn);
      if (!shallow(scene, drawnScene)) {
        // Real packs cannot be exchanged between two frames, so a track would keep its payload.
        if (scene.packs !== drawnScene?.packs) realDetector?.reset();
        drawShelf(context, scene);
        drawnScene = scene;
        isLumaCurrent = false;
      }
      const observation = prepareDetector(conditions, scene).detect(frame);
      return { ...observation, width, height, focalLengthPx: null };
    },
    reset: () => realDetector?.reset(),
  };
}
