import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { createDetections } from "@/detection/detection";
import { getTickCue } from "@/feedback/cue";
import { createLabel } from "@/label-format/label";
import { CAMERA_1080P } from "../../../dev/simulation/camera-model";
import { renderFrame } from "../../../dev/simulation/render-frame";
import {
  createBlankCameraFrame,
  createFakeCameraFrame,
} from "../../../test/fakes/fake-camera-frame";
import { processFrame } from "./frame-processor";

const PAYLOAD = "https://example.com/aqr/oats";
const CLIP_FRAME_COUNT = 8;
const LABEL_CENTER = { x: 270, y: 600 };

/** What the user sees: a portrait picture with a label left of and above its centre. */
const scene = renderFrame({
  camera: { ...CAMERA_1080P, width: 1080, height: 1920 },
  labels: [
    {
      label: createLabel({ payload: PAYLOAD, category: "food", widthMm: 25 }),
      center: LABEL_CENTER,
      distanceM: 0.3,
    },
  ],
});

/** The clockwise rotation that makes a buffer upright: CameraX's `rotationDegrees`. */
const ROTATION_DEGREES = { up: 0, left: 90, down: 180, right: 270 };

async function createSensorFrame(orientation) {
  const { data, info } = await sharp(scene.data, {
    raw: { width: scene.width, height: scene.height, channels: 1 },
  })
    .rotate(-ROTATION_DEGREES[orientation])
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return createFakeCameraFrame({ data, width: info.width, height: info.height }, orientation);
}

let activationCount = 0;

function processClip(frame) {
  activationCount += 1;
  return Array.from({ length: CLIP_FRAME_COUNT }, () => processFrame(frame, activationCount)).at(
    -1,
  );
}

describe.each(Object.keys(ROTATION_DEGREES))(
  "a padded buffer with orientation %s",
  (orientation) => {
    it("pans left for a code on the user's left", async () => {
      const [detection] = createDetections(processClip(await createSensorFrame(orientation)));
      expect(getTickCue(detection).pan).toBeCloseTo(-0.5, 1);
    });

    it("gives the code's position in the upright picture", async () => {
      const { width, height, codes } = processClip(await createSensorFrame(orientation));
      const { x, y, w, h } = codes[0].bbox;
      expect({ width, height }).toEqual({ width: 1080, height: 1920 });
      expect(Math.hypot(x + w / 2 - LABEL_CENTER.x, y + h / 2 - LABEL_CENTER.y)).toBeLessThan(3);
    });

    it("gives the payload and the distance", async () => {
      const [detection] = createDetections(processClip(await createSensorFrame(orientation)));
      expect(detection.rawPayload).toBe(PAYLOAD);
      expect(detection.distanceM).toBeCloseTo(0.3, 1);
    });
  },
);

describe("processFrame", () => {
  it("takes the focal length from the camera matrix", () => {
    const cameraIntrinsicMatrix = [2800, 0, 0, 0, 2800, 0, 1920, 1080, 1];
    const frame = { ...createBlankCameraFrame(), cameraIntrinsicMatrix };
    expect(processClip(frame).focalLengthPx).toBe(2800);
  });

  it("reports no focal length without a camera matrix", () => {
    expect(processClip(createBlankCameraFrame()).focalLengthPx).toBeNull();
  });

  it("keeps a track's id within an activation", async () => {
    const frame = await createSensorFrame("left");
    const { trackId } = processClip(frame).codes[0];
    expect(processFrame(frame, activationCount).codes[0].trackId).toBe(trackId);
  });

  it("continues no track in a new activation", async () => {
    const frame = await createSensorFrame("left");
    expect(processClip(frame).codes[0].trackId).not.toBe(processClip(frame).codes[0].trackId);
  });
});
