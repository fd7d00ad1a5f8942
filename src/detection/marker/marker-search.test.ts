import { describe, expect, it } from "vitest";
import {
  createDotGridFrame,
  createNoiseFrame,
} from "../../../scripts/detector-benchmark/stress-frames";
import { createLargeBudget, placeLabel, renderLabels } from "../../../test/support/label-scenes";
import { createMarkerSearch, searchRegion } from "./marker-search";

const LEFT = placeLabel(20, { center: { x: 100, y: 60 }, rollDegrees: 30 });
const RIGHT = placeLabel(70, { center: { x: 330, y: 160 }, rollDegrees: 100 });

function getCenterXs(markers) {
  return markers.map(({ warp }) => Math.round(warp.x[0])).sort((a, b) => a - b);
}

describe("marker search", () => {
  it("returns each label once, whatever its size", () => {
    const markers = createMarkerSearch().search(renderLabels(LEFT, RIGHT), [], createLargeBudget());
    expect(getCenterXs(markers)).toEqual([100, 330]);
  });

  it("skips known markers", () => {
    const search = createMarkerSearch();
    const known = search.search(renderLabels(LEFT), [], createLargeBudget());
    expect(
      getCenterXs(search.search(renderLabels(LEFT, RIGHT), known, createLargeBudget())),
    ).toEqual([330]);
  });

  it("resumes, so that many small budgets find what one does not", () => {
    const search = createMarkerSearch();
    const frame = renderLabels(placeLabel(20, { center: { x: 100, y: 200 } }));
    const counts = Array.from(
      { length: 30 },
      () => search.search(frame, [], { remaining: 1000 }).length,
    );
    expect(counts[0]).toBe(0);
    expect(counts).toContain(1);
  });

  it.each([
    ["noise", createNoiseFrame],
    ["a dot grid", createDotGridFrame],
  ])("overshoots its budget by less than a twentieth on %s", (_, createFrame) => {
    const budget = { remaining: 400_000 };
    expect(createMarkerSearch().search(createFrame(1920, 1080), [], budget)).toEqual([]);
    expect(budget.remaining).toBeGreaterThan(-20_000);
  });

  it("searches only the given region", () => {
    const window = { region: { x: -50, y: -50, w: 250, h: 250 }, qrWidthPx: 20 };
    expect(
      getCenterXs(searchRegion(renderLabels(LEFT, RIGHT), window, [], createLargeBudget())),
    ).toEqual([100]);
  });
});
