import { expect, test, type Page } from "@playwright/test";
import type { LaunchSetup } from "./support/launch-app";
import { launchApp } from "./support/launch-app";
import { storeProducts } from "./support/saved-products";

test.use({ viewport: { width: 1440, height: 900 } });

async function startScenario(page: Page, title: string, setup: LaunchSetup = {}) {
  const app = await launchApp(page, { ...setup, conditions: { detector: "real" } });
  await page.getByRole("complementary").getByRole("button", { name: title }).click();
  return app;
}

async function expectInTranscript(page: Page, text: string) {
  await expect(page.getByRole("list", { name: "Transcript" })).toContainText(text);
}

const SPOKEN_SCENARIOS: { title: string; setup?: LaunchSetup; expectedSpeech: string }[] = [
  {
    title: "Allergen alert",
    setup: { settings: { allergenAlerts: ["peanuts"] } },
    expectedSpeech: "May contain peanuts",
  },
  { title: "Use-by date passed", expectedSpeech: "Use-by date passed on" },
  {
    title: "Guidance without headphones",
    setup: { settings: { spokenDirections: true } },
    expectedSpeech: "right",
  },
  { title: "Nothing found", expectedSpeech: "Sweep slowly" },
  {
    title: "Personal note",
    setup: { getStorage: storeProducts([{ key: "paracetamol", note: "morning tablets" }]) },
    expectedSpeech: "morning tablets",
  },
  { title: "Offline", expectedSpeech: "No connection" },
];

for (const { title, setup, expectedSpeech } of SPOKEN_SCENARIOS) {
  test(`the scenario "${title}" puts "${expectedSpeech}" in the transcript`, async ({ page }) => {
    const app = await startScenario(page, title, setup);
    await app.waitForSpeech(expectedSpeech);
    await expectInTranscript(page, expectedSpeech);
  });
}

test("the torch lets the detector read a pack in the dark", async ({ page }) => {
  const app = await startScenario(page, "Dark cupboard");
  await app.waitForSpeech("Too dark");
  await app.press("Turn on torch");
  await app.waitForSpeech("Porridge oats");
  expect((await app.getOutput()).isTorchOn).toBe(true);
});

test("What is in view names each of several packs", async ({ page }) => {
  const app = await startScenario(page, "Several packs");
  await app.waitForSpeech("Double tap");
  await app.press("What is in view");
  await app.advanceTime(500);
  const description = (await app.getSpokenTexts()).at(-1);
  expect(description).toMatch(/Porridge oats|Food/);
  expect(description).toMatch(/Orange juice|Drink/);
});

test("a dialog stays inside the phone", async ({ page }) => {
  const app = await launchApp(page, {
    path: "/history",
    getStorage: storeProducts([{ key: "oats" }]),
  });
  await app.press("Edit");
  await app.press("Clear all");
  await expect
    .poll(() => page.getByRole("dialog").boundingBox())
    .toEqual(await page.locator(".phone").boundingBox());
});

test("the font scale slider enlarges the app's text", async ({ page }) => {
  const app = await launchApp(page, { path: "/history" });
  await page.getByLabel("Font scale").fill("2");
  await expect(await app.waitForText("No scanned products yet")).toHaveCSS("font-size", "36px");
});
