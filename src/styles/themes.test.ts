import { describe, expect, test } from "vitest";
import { THEMES } from "./themes";

/** WCAG 2 relative luminance of `#rrggbb`. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = Number.parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES_BY_TONE = {
  text: ["page", "card", "pressed", "accentSurface", "warningSurface"],
  secondaryText: ["page", "card", "pressed", "accentSurface", "warningSurface"],
  accent: ["page", "card", "accentSurface"],
  warning: ["page", "card", "pressed", "warningSurface"],
  onAccent: ["accent", "accentPressed"],
  onWarning: ["warning", "warningPressed"],
};

const TEXT_PAIRS = Object.entries(SURFACES_BY_TONE).flatMap(([tone, surfaces]) =>
  surfaces.map((surface) => [tone, surface]),
);

describe.each(Object.entries(THEMES))("%s theme", (_, { colors }) => {
  test.each(TEXT_PAIRS)("%s on %s has a contrast of 7:1", (tone, surface) => {
    expect(getContrastRatio(colors[tone], colors[surface])).toBeGreaterThanOrEqual(7);
  });

  test.each(["page", "card", "pressed"])(
    "a control border on %s has a contrast of 3:1",
    (surface) => {
      expect(getContrastRatio(colors.controlBorder, colors[surface])).toBeGreaterThanOrEqual(3);
    },
  );
});
