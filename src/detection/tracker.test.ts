import { describe, expect, it } from "vitest";
import { createLabel, createPlainQrLabel } from "@/label-format/label";
import {
  detectSteadily,
  OATS_LABEL,
  OATS_PAYLOAD,
  placeLabel,
  renderLabels,
} from "../../test/support/label-scenes";
import { createDetector } from "./create-detector";

/** Has the marker of the oats, and a payload that differs in one character. */
const SIMILAR_PAYLOAD = OATS_PAYLOAD.replace("oats1", "oats2");
const SIMILAR_LABEL = createLabel({ payload: SIMILAR_PAYLOAD, category: "food", widthMm: 25 });
const DRINK_LABEL = createLabel({ payload: OATS_PAYLOAD, category: "drink", widthMm: 25 });

function placeAt(x, qrWidthPx, pose = {}) {
  return placeLabel(qrWidthPx, { center: { x, y: 135 }, ...pose });
}

/** The codes of each frame, for one detector. */
function detectClip(scenes, detector = createDetector()) {
  return scenes.map((labels) => detector.detect(renderLabels(...labels)).codes);
}

function getTrackIds(frames) {
  return [...new Set(frames.flat().map(({ trackId }) => trackId))];
}

describe("tracking", () => {
  it.each([3, 12, 30])("keeps one identity while a distant label moves %i px a frame", (speed) => {
    const frames = detectClip(Array.from({ length: 10 }, (_, i) => [placeAt(100 + speed * i, 20)]));
    expect(frames.map((codes) => codes.length)).toEqual(Array(10).fill(1));
    expect(getTrackIds(frames)).toHaveLength(1);
  });

  it("keeps the identity from the limit of range until the QR decodes", () => {
    const frames = detectClip(Array.from({ length: 20 }, (_, i) => [placeLabel(18 * 1.08 ** i)]));
    expect(getTrackIds(frames)).toHaveLength(1);
    expect(frames.at(-1)[0].rawPayload).toBe(OATS_PAYLOAD);
  });

  it("keeps the identity and the category when the ring leaves the frame", () => {
    const frames = detectClip(Array.from({ length: 8 }, (_, i) => [placeAt(100 - 6 * i, 100)]));
    expect(getTrackIds(frames)).toHaveLength(1);
    expect(frames.at(-1)).toMatchObject([{ category: "food", rawPayload: OATS_PAYLOAD }]);
  });

  it("reports nothing while a label is hidden, then the same identity", () => {
    const frames = detectClip([[placeLabel(60)], [], [], [placeLabel(60)]]);
    expect(frames.map((codes) => codes.length)).toEqual([1, 0, 0, 1]);
    expect(getTrackIds(frames)).toHaveLength(1);
  });

  it("gives each of two adjacent packs its own payload during a sweep", () => {
    const offsets = [0, 10, 30, 60, 100, 150, 200];
    const scenes = offsets.map((x) => [
      placeAt(60 + x, 60),
      placeAt(165 + x, 60, { label: SIMILAR_LABEL }),
    ]);
    const frames = detectClip(scenes);
    frames.forEach((codes, index) => {
      for (const { bbox, rawPayload } of codes) {
        const expected = bbox.x < 80 + offsets[index] ? OATS_PAYLOAD : SIMILAR_PAYLOAD;
        expect([null, expected]).toContain(rawPayload);
      }
    });
    expect(frames.at(-1).filter(({ rawPayload }) => rawPayload !== null)).toHaveLength(2);
  });

  it.each([42, 60, 120])(
    "drops the payload at once when a similar %i px pack replaces it",
    (width) => {
      const detector = createDetector();
      const [before] = detectSteadily(detector, renderLabels(placeLabel(width)));
      const after = detectClip(
        Array.from({ length: 4 }, () => [placeLabel(width, { label: SIMILAR_LABEL })]),
        detector,
      );
      expect(before.rawPayload).toBe(OATS_PAYLOAD);
      expect(after.flat().map(({ rawPayload }) => rawPayload)).not.toContain(OATS_PAYLOAD);
      expect(after.at(-1)[0].trackId).not.toBe(before.trackId);
    },
  );

  it("starts a new track when another marker appears at the same position", () => {
    const frames = detectClip([[placeLabel(20)], [placeLabel(20, { label: DRINK_LABEL })]]);
    expect(frames.flat().map(({ category }) => category)).toEqual(["food", "drink"]);
    expect(getTrackIds(frames)).toHaveLength(2);
  });

  it("does not pass a category to a plain QR that replaces the label", () => {
    const plain = placeLabel(90, { label: createPlainQrLabel(SIMILAR_PAYLOAD, 25) });
    const [, ...after] = detectClip([[placeLabel(90)], [plain], [plain], [plain]]);
    expect(after.flat().filter(({ hasMarker }) => hasMarker)).toEqual([]);
    expect(after.at(-1)).toMatchObject([{ rawPayload: SIMILAR_PAYLOAD }]);
  });

  it("forgets a payload that is too small to check once the label has been hidden", () => {
    const retreat = Array.from({ length: 12 }, (_, i) => [placeLabel(60 * 0.92 ** i)]);
    const frames = detectClip([...retreat, [], [], [], [], retreat.at(-1)]);
    expect(frames[11]).toMatchObject([{ rawPayload: OATS_PAYLOAD }]);
    expect(frames.at(-1)).toMatchObject([{ rawPayload: null }]);
  });

  it("keeps the same tracks on a shelf with more labels than it can follow", () => {
    const labels = Array.from({ length: 36 }, (_, index) =>
      placeLabel(20, { center: { x: 40 + 50 * (index % 9), y: 50 + 55 * Math.floor(index / 9) } }),
    );
    const frames = detectClip(Array.from({ length: 8 }, () => labels));
    expect(frames.at(-1)).toHaveLength(20);
    expect(getTrackIds(frames)).toHaveLength(20);
  });

  it("follows a marker with two misprinted links, but does not start a track from it", () => {
    const label = { ...OATS_LABEL, linkPattern: OATS_LABEL.linkPattern ^ 0b101 };
    const doubtful = [placeLabel(24, { label })];
    const frames = detectClip([doubtful, [placeLabel(24)], doubtful]);
    expect(frames.map((codes) => codes.length)).toEqual([0, 1, 1]);
  });

  it("does not reuse an identity after a reset", () => {
    const detector = createDetector();
    const before = detectClip([[placeLabel(30)]], detector);
    detector.reset();
    expect(getTrackIds([...before, ...detectClip([[placeLabel(30)]], detector)])).toHaveLength(2);
  });
});
