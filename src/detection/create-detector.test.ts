import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { CODEWORDS } from "@/label-format/codebook";
import { createPlainQrLabel } from "@/label-format/label";
import { measureMemoryGrowthBytes } from "../../scripts/detector-benchmark/measure-memory";
import { renderFrame } from "../../dev/simulation/render-frame";
import {
  detectSteadily,
  OATS_LABEL,
  OATS_PAYLOAD,
  placeLabel,
  renderLabels,
  SMALL_CAMERA,
} from "../../test/support/label-scenes";
import { createDetector } from "./create-detector";

function padRows({ data, width, height }, padding) {
  const bytesPerRow = width + padding;
  const padded = new Uint8Array(bytesPerRow * height).fill(255);
  for (let y = 0; y < height; y++)
    padded.set(data.subarray(y * width, (y + 1) * width), y * bytesPerRow);
  return { data: padded, width, height, bytesPerRow };
}

/** Within about 1.5 px. */
function expectNear(pixels) {
  return expect.closeTo(pixels, -0.5);
}

describe("createDetector", () => {
  it("describes the QR of a label, without its marker", () => {
    const [code] = detectSteadily(createDetector(), renderLabels(placeLabel(80)));
    expect(code).toEqual({
      trackId: 1,
      bbox: { x: expectNear(200), y: expectNear(95), w: expectNear(80), h: expectNear(80) },
      sideLengthPx: expectNear(80),
      hasMarker: true,
      category: "food",
      markerWidthMm: 25,
      rawPayload: OATS_PAYLOAD,
    });
  });

  it.each([0, 45, 90])("finds a label tilted by 55° about an axis at %i°", (packRollDegrees) => {
    const frame = renderLabels(placeLabel(37, { yawDegrees: 55, packRollDegrees }));
    expect(detectSteadily(createDetector(), frame)).toMatchObject([{ category: "food" }]);
  });

  it("reads every category and width class from a QR that is 18 px wide", () => {
    CODEWORDS.forEach(({ category, widthMm, linkPattern }, index) => {
      const placed = placeLabel(18, {
        label: { ...OATS_LABEL, linkPattern },
        rollDegrees: 37 * index,
      });
      expect(createDetector().detect(renderLabels(placed)).codes).toMatchObject([
        { category, markerWidthMm: widthMm },
      ]);
    });
  });

  it("reports a plain QR with its payload and no category", () => {
    const label = createPlainQrLabel("https://example.com/", 25);
    expect(
      detectSteadily(createDetector(), renderLabels(placeLabel(100, { label }))),
    ).toMatchObject([{ hasMarker: false, category: null, rawPayload: "https://example.com/" }]);
  });

  it("gives the same result with padded rows", () => {
    const frame = renderLabels(placeLabel(50, { rollDegrees: 25 }));
    expect(createDetector().detect(padRows(frame, 32))).toEqual(createDetector().detect(frame));
  });

  it("reports the mean luma", () => {
    expect(createDetector().detect(renderLabels()).meanLuma).toBeCloseTo(128, 0);
  });

  it("reports no code in a tiny frame of any content", () => {
    const size = fc.integer({ min: 0, max: 24 });
    const pixels = fc.uint8Array({ minLength: 576, maxLength: 576 });
    const property = fc.property(size, size, pixels, (width, height, bytes) => {
      const frame = { data: bytes.subarray(0, width * height), width, height, bytesPerRow: width };
      expect(createDetector().detect(frame).codes).toEqual([]);
    });
    fc.assert(property, { seed: 1 });
  });

  it("retains no more memory after 10,000 frames in which tracks start and end", async () => {
    const camera = { ...SMALL_CAMERA, width: 160, height: 48 };
    const frames = CODEWORDS.slice(0, 20).map(({ linkPattern }) => {
      const label = { ...OATS_LABEL, linkPattern };
      return renderFrame({
        camera,
        labels: [{ label, center: { x: 80, y: 24 }, distanceM: 0.15 }],
      });
    });
    expect(await measureMemoryGrowthBytes(frames, 10_000)).toBeLessThan(500_000);
  });
});
