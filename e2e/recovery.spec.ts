import { expect, test } from "@playwright/test";
import { launchApp } from "./support/launch-app";

test("Restart leads from the crash screen back to scanning", async ({ page }) => {
  const app = await launchApp(page, { conditions: { cameraStatus: "crash", packs: ["oats"] } });
  await app.press("Restart");
  await expect(await app.waitForText("Porridge oats")).toBeVisible();
});

test("an unknown route leads back to scanning", async ({ page }) => {
  const app = await launchApp(page, { path: "/no-such-page" });
  await app.press("Scan a code");
  await expect(await app.waitForText("Searching")).toBeVisible();
});
