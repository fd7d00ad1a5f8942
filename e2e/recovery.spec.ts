import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

test("Restart leads from the crash screen back to scanning", async ({ preview }) => {
  const app = await preview.launchApp({ conditions: { cameraStatus: "crash", packs: ["oats"] } });
  await app.press("Restart");
  await expect(await app.waitForText("Porridge oats")).toBeVisible();
});

test("an unknown route leads back to scanning", async ({ preview }) => {
  const app = await preview.launchApp({ path: "/no-such-page" });
  await app.press("Scan a code");
  await expect(await app.waitForText("Searching")).toBeVisible();
});
