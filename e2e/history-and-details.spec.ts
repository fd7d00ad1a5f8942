import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import { storeProducts } from "./support/saved-products";

const HISTORY_SETUP = {
  path: "/history",
  getStorage: storeProducts([{ key: "oats" }, { key: "juice", ageHours: 30 }]),
};

test("a leftward swipe deletes an entry, and Undo restores it", async ({ preview }) => {
  const app = await preview.launchApp(HISTORY_SETUP);
  const { mouse } = app.page;
  await (await app.waitForText("Drink, yesterday")).hover({ position: { x: 200, y: 5 } });
  const row = await app.page.getByRole("button", { name: "Orange juice" }).boundingBox();
  if (row === null) throw new Error("The row of Orange juice has no bounding box");
  await mouse.down();
  await mouse.move(row.x + 20, row.y + row.height / 2, { steps: 10 });
  await app.advanceTime(100);
  await mouse.up();
  await app.waitForText("Deleted: Orange juice");
  await app.press("Undo");
  await expect(await app.waitForText("Drink, yesterday")).toBeVisible();
});

test("a section jump scrolls its heading to the top", async ({ preview }) => {
  const conditions = { isReduceMotionEnabled: true };
  const app = await preview.launchApp({ ...HISTORY_SETUP, conditions });
  await app.press("Porridge oats");
  await app.press("Sections");
  await app.press("Allergens");
  const heading = await app.page.getByRole("heading", { name: "Allergens" }).boundingBox();
  expect(heading?.y).toBeGreaterThan(100);
  expect(heading?.y).toBeLessThan(150);
});
