import type { Detector, LumaFrame } from "@/detection/detector";
import type { Quad } from "@/detection/geometry";
import { createWarpFromCorners, getQrCorners, type Warp } from "@/detection/marker/warp";
import { createLabel } from "@/label-format/label";
import { CAMERA_1080P, type CameraModel } from "../../dev/simulation/camera-model";
import { createLabelProjection, type PlacedLabel } from "../../dev/simulation/label-projection";
import { renderFrame } from "../../dev/simulation/render-frame";

/** A quarter of 1080p in each direction, so that tests render quickly. */
export const SMALL_CAMERA: CameraModel = { ...CAMERA_1080P, width: 480, height: 270 };
const FRAME_CENTER = { x: 240, y: 135 };

export const OATS_PAYLOAD = "https://ab.example/aqr/oats1?w=25&c=food";
export const OATS_LABEL = createLabel({ payload: OATS_PAYLOAD, category: "food", widthMm: 25 });

/** Focal length of `SMALL_CAMERA` times 25 mm. */
const QR_WIDTH_PX_AT_ONE_METRE = 9.239;

/** Places a 25 mm label, by default at the centre, so that its QR is `qrWidthPx` wide. */
export function placeLabel(qrWidthPx: number, pose: Partial<PlacedLabel> = {}): PlacedLabel {
  const distanceM = QR_WIDTH_PX_AT_ONE_METRE / qrWidthPx;
  return { label: OATS_LABEL, center: FRAME_CENTER, distanceM, ...pose };
}

export function renderLabels(...labels: PlacedLabel[]): LumaFrame {
  return renderFrame({ camera: SMALL_CAMERA, labels });
}

export function getTrueCorners(placed: PlacedLabel): Quad {
  const { toFrame } = createLabelProjection(placed, SMALL_CAMERA);
  return [
    toFrame({ u: -0.5, v: -0.5 }),
    toFrame({ u: 0.5, v: -0.5 }),
    toFrame({ u: 0.5, v: 0.5 }),
    toFrame({ u: -0.5, v: 0.5 }),
  ];
}

export function getTrueWarp(placed: PlacedLabel): Warp {
  return createWarpFromCorners(getTrueCorners(placed));
}

/** The largest distance from a true corner of the QR to the nearest corner of `warp`. */
export function getCornerErrorPx(warp: Warp, placed: PlacedLabel): number {
  const corners = getQrCorners(warp);
  return Math.max(
    ...getTrueCorners(placed).map((expected) =>
      Math.min(...corners.map(({ x, y }) => Math.hypot(x - expected.x, y - expected.y))),
    ),
  );
}

export function createLargeBudget() {
  return { remaining: 10_000_000 };
}

/** Shows `frame` several times, and returns the codes of the last time. */
export function detectSteadily(detector: Detector, frame: LumaFrame) {
  detector.detect(frame);
  detector.detect(frame);
  return detector.detect(frame).codes;
}
