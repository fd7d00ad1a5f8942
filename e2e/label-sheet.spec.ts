import { expect, test } from "@playwright/test";
import { LABEL_HALF_WIDTH } from "@/label-format/marker-geometry";
import { createLabelSheet } from "../dev/label-sheet";
import { SAMPLE_LABELS } from "../dev/samples/sample-catalog";

const CSS_PIXELS_PER_MM = 96 / 25.4;

test("the label sheet lays out every sample label at its true size", async ({ page }) => {
  await page.emulateMedia({ media: "print" });
  await page.setContent(createLabelSheet());
  const widthsPx = await page
    .locator("svg")
    .evaluateAll((labels) => labels.map((label) => label.getBoundingClientRect().width));
  expect(widthsPx.map((widthPx) => widthPx / CSS_PIXELS_PER_MM)).toEqual(
    Object.values(SAMPLE_LABELS).map(({ widthMm }) =>
      expect.closeTo(2 * LABEL_HALF_WIDTH * widthMm, 1),
    ),
  );
});
