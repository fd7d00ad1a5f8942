import { expect, test } from "vitest";
import { getFontWeight, getTextScale, TYPOGRAPHY } from "./typography";

const FONT_SCALES = [0.82, 1, 1.35, 2, 3.57];

function getFontSize(variant, fontScale) {
  return TYPOGRAPHY[variant].fontSize * getTextScale(variant, fontScale);
}

test.each(FONT_SCALES)("body text is not capped at font scale %s", (fontScale) => {
  expect(getTextScale("body", fontScale)).toBeCloseTo(fontScale);
});

test.each(FONT_SCALES)("no heading is smaller than body text at font scale %s", (fontScale) => {
  const sizes = ["status", "title", "heading"].map((variant) => getFontSize(variant, fontScale));
  expect(Math.min(...sizes)).toBeGreaterThanOrEqual(getFontSize("body", fontScale) - 1e-9);
});

test("titles grow less than body text at the largest font scale", () => {
  expect(getTextScale("title", 3.57)).toBeLessThan(getTextScale("body", 3.57));
});

test.each(Object.keys(TYPOGRAPHY))("bold text makes %s heavier", (variant) => {
  expect(Number(getFontWeight(variant, true))).toBeGreaterThan(
    Number(getFontWeight(variant, false)),
  );
});
