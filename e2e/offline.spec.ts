import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

const ONBOARDING_PAGE_COUNT = 5;

test("a product saved after the first launch opens offline after a reload", async ({ preview }) => {
  const app = await preview.launchApp({
    settings: { onboardingDone: false },
    conditions: { permission: "undetermined", detector: "real", distanceM: 0.35 },
  });

  await test.step("onboarding leads to Scan", async () => {
    for (let index = 0; index < ONBOARDING_PAGE_COUNT; index++) await app.press("Next");
    await app.press("Continue");
    await app.waitForText("Searching");
  });

  await test.step("opening a scanned product saves it", async () => {
    await app.setConditions({ packs: ["oats"] });
    await app.press("Open Porridge oats");
    await app.waitForText("Wholegrain oat flakes");
  });

  await test.step("History opens it after a reload, without a network", async () => {
    await app.setConditions({ packs: [], errorKind: "network" });
    await app.restart();
    await app.press("History");
    await app.press("Porridge oats");
    await expect(await app.waitForText("Wholegrain oat flakes")).toBeVisible();
  });

  await test.step("scanning it without a network opens the saved copy", async () => {
    await app.restart();
    await app.setConditions({ packs: ["oats"] });
    await expect(await app.waitForText(/Saved copy from .*2027/)).toBeVisible();
    await expect(app.page.getByRole("heading", { name: "Porridge oats" })).toBeVisible();
  });
});
