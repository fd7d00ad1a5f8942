import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import type { LaunchSetup, PreviewPage } from "./support/preview-page";
import { storeProducts } from "./support/saved-products";
import type { Variant } from "./support/variants";

const DESKTOP: Variant = {
  viewport: { width: 1440, height: 900 },
  insets: { top: 0, bottom: 0 },
  language: "en",
  conditions: { detector: "real" },
};

async function startScenario(preview: PreviewPage, title: string, setup: LaunchSetup = {}) {
  const app = await preview.launchApp(setup, DESKTOP);
  await app.page.getByRole("complementary").getByRole("button", { name: title }).click();
  return app;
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
  test(`the scenario "${title}" puts "${expectedSpeech}" in the transcript`, async ({
    preview,
  }) => {
    const app = await startScenario(preview, title, setup);
    await app.waitForSpeech(expectedSpeech);
    await expect(app.page.getByRole("list", { name: "Transcript" })).toContainText(expectedSpeech);
  });
}

test("the torch lets the detector read a pack in the dark", async ({ preview }) => {
  const app = await startScenario(preview, "Dark cupboard");
  await app.waitForSpeech("Too dark");
  await app.press("Turn on torch");
  await app.waitForSpeech("Porridge oats");
  expect((await app.getOutput()).isTorchOn).toBe(true);
});

test("What is in view names each of several packs", async ({ preview }) => {
  const app = await startScenario(preview, "Several packs");
  await app.waitForSpeech("Double tap");
  await app.press("What is in view");
  await app.advanceTime(500);
  const description = (await app.getSpokenTexts()).at(-1);
  expect(description).toMatch(/Porridge oats|Food/);
  expect(description).toMatch(/Orange juice|Drink/);
});

test("a dialog stays inside the phone", async ({ preview }) => {
  const app = await preview.launchApp(
    {
      path: "/history",
      getStorage: storeProducts([{ key: "oats" }]),
    },
    DESKTOP,
  );
  await app.press("Clear all");
  await expect
    .poll(() => app.page.getByRole("dialog").boundingBox())
    .toEqual(await app.page.locator(".phone").boundingBox());
});

test("the status bar follows the app's theme", async ({ preview }) => {
  const { page } = await preview.launchApp({ settings: { theme: "yellowOnBlack" } }, DESKTOP);
  await expect(page.getByText("9:41")).toHaveCSS("color", "rgb(255, 230, 0)");
});

test("the font scale slider enlarges the app's text", async ({ preview }) => {
  const app = await preview.launchApp({ path: "/history" }, DESKTOP);
  await app.page.getByLabel("Font scale").fill("2");
  await expect(await app.waitForText("No scanned products yet")).toHaveCSS("font-size", "36px");
});
