import { expect } from "@playwright/test";
import { SAMPLE_PRODUCTS } from "../dev/samples/sample-catalog";
import { test } from "./support/fixtures";

test("the real detector leads from Searching to a product that is read out", async ({
  preview,
}) => {
  const app = await preview.launchApp({
    conditions: { detector: "real", packs: ["oats"], distanceM: 1, horizontalOffset: -1.5 },
  });

  await test.step("no cue plays while the pack is out of view", async () => {
    await app.waitForText("Searching");
    await app.advanceTime(1500);
    expect((await app.getOutput()).ticks).toEqual([]);
  });

  await test.step("the pack is announced, with ticks on the left", async () => {
    await app.setConditions({ horizontalOffset: -0.5 });
    await app.waitForSpeech("Food, about 1 metre");
    const { ticks } = await app.getOutput();
    expect(ticks.at(-1)?.pan).toBeCloseTo(-0.5, 1);
  });

  await test.step("the name is announced within reach", async () => {
    await app.setConditions({ distanceM: 0.35, horizontalOffset: 0 });
    await app.waitForSpeech("Porridge oats");
    await app.waitForSpeech("Double tap to open details");
  });

  await test.step("Read all speaks the sections in their order", async () => {
    await app.press("Open");
    await expect(app.page.getByRole("heading", { name: "Porridge oats" })).toBeVisible();
    await app.press("Read all");
    await app.waitForSpeech("Granary Lane");
    const titles = SAMPLE_PRODUCTS.oats.translations[0].sections.map(({ title }) => title);
    expect((await app.getSpokenTexts()).join(" ")).toMatch(new RegExp(titles.join(".+")));
  });
});

test("ticks come from the right for a pack on the right", async ({ preview }) => {
  const app = await preview.launchApp({
    conditions: { detector: "real", packs: ["juice"], distanceM: 1, horizontalOffset: 0.5 },
  });
  await app.waitForSpeech("Drink, about 1 metre");
  expect((await app.getOutput()).ticks.at(-1)?.pan).toBeCloseTo(0.5, 1);
});

test("an ordinary QR is refused and offers nothing to open", async ({ preview }) => {
  const app = await preview.launchApp({
    conditions: { detector: "real", packs: ["website"], distanceM: 0.3 },
  });
  await app.waitForSpeech("This is not an accessible product code");
  await expect(app.page.getByRole("button", { name: "Open" })).toHaveCount(0);
});
