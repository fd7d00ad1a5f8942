import path from "node:path";
import { expect, test } from "vitest";
import { createPlainQrLabel } from "@/label-format/label";
import { renderFrame } from "../../dev/simulation/render-frame";
import { createShelfBackground } from "../../dev/simulation/shelf-background";
import { runOnHermes } from "../../scripts/hermes/run-on-hermes";
import { scanFrames } from "../../scripts/images/scan-frames";
import { OATS_PAYLOAD, placeLabel, SMALL_CAMERA } from "../support/label-scenes";

const modulePath = path.join(__dirname, "../../scripts/images/scan-frames.ts");
const PLAIN_PAYLOAD = "https://ab.example/01/09506000134352";

/** The engines' trigonometric functions may differ in the last bit. */
function getRoundedDetections(reports) {
  const json = JSON.stringify(reports.map(({ detections }) => detections));
  return JSON.parse(json, (_key, value) => (typeof value === "number" ? value.toFixed(6) : value));
}

function renderClip() {
  const background = createShelfBackground(SMALL_CAMERA.width, SMALL_CAMERA.height, 1);
  const plainLabel = createPlainQrLabel(PLAIN_PAYLOAD, 25);
  return [0, 1, 2, 3].map((index) => {
    const labels = [
      placeLabel(22, { center: { x: 40 + index, y: 60 }, rollDegrees: 30 }),
      placeLabel(90, { center: { x: 180 + index, y: 140 }, rollDegrees: 10, yawDegrees: 15 }),
      placeLabel(100, { center: { x: 380 + index, y: 130 }, rollDegrees: -8, label: plainLabel }),
    ];
    return renderFrame({ camera: SMALL_CAMERA, background, labels, seed: index });
  });
}

test("Hermes tracks a far label, a near label and a plain QR as Node does", async () => {
  const frames = renderClip();

  const reports = await runOnHermes({ modulePath, entry: scanFrames, input: frames });

  const payloads = reports.at(-1).detections.map(({ rawPayload }) => rawPayload);
  expect(new Set(payloads)).toEqual(new Set([null, OATS_PAYLOAD, PLAIN_PAYLOAD]));
  expect(getRoundedDetections(reports)).toEqual(getRoundedDetections(scanFrames(frames)));
});
