import { expect, test } from "vitest";
import { createDetections } from "@/detection/detection";
import { SAMPLE_LABELS } from "../samples/sample-catalog";
import { createFakeDetector, createScriptedFrame } from "./fake-detector";

const FRAME = { data: new Uint8Array(0), width: 1920, height: 1080, bytesPerRow: 1920 };

test("a scripted code is detected at its scripted position", () => {
  const code = { label: SAMPLE_LABELS.detergent, distanceM: 2, horizontalOffset: -0.5 };
  const [detection] = createDetections(createScriptedFrame([code]));
  expect(detection.distanceM).toBeCloseTo(2);
  expect(detection.horizontalOffset).toBeCloseTo(-0.5);
});

test("an undecoded code has a category and no payload", () => {
  const detector = createFakeDetector();
  detector.setScript([{ label: SAMPLE_LABELS.juice, distanceM: 1, isDecoded: false }]);
  expect(detector.detect(FRAME).codes).toMatchObject([{ category: "drink", rawPayload: null }]);
});

test("reset discards the scripted codes", () => {
  const detector = createFakeDetector();
  detector.setScript([{ label: SAMPLE_LABELS.oats, distanceM: 1 }]);
  detector.reset();
  expect(detector.detect(FRAME).codes).toEqual([]);
});
