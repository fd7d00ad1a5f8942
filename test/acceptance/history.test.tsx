import { screen } from "@testing-library/react-native";
import { RECORD_KEY_PREFIX } from "@/history/record-repository";
import { renderApp } from "../support/render-app";
import { saveProduct, showLabel } from "../support/scan-product";
import { getFocusedLabel, performAccessibilityAction } from "../support/screen-reader";

const EMPTY_TEXT = "No scanned products yet. Scan a code to save it here.";

function getStoredRecords({ storage }) {
  return [...storage.entries]
    .filter(([key]) => key.startsWith(RECORD_KEY_PREFIX))
    .map(([, value]) => JSON.parse(value));
}

/** A row's label ends with its relative date. */
function queryRows() {
  return screen.queryAllByRole("button", { name: /today/i });
}

test("check 6: after Details, History has one entry with scanCount 1", async () => {
  const app = await renderApp();
  await saveProduct(app, "oats");

  await app.press("History");

  expect(queryRows()).toHaveLength(1);
  expect(queryRows()[0]).toHaveAccessibleName(/Porridge oats.*Food/);
  expect(getStoredRecords(app)).toMatchObject([{ productName: "Porridge oats", scanCount: 1 }]);
});

test("check 7: a second scan keeps one entry, with scanCount 2 and a later time", async () => {
  const app = await renderApp();
  await saveProduct(app, "oats");
  const [firstRecord] = getStoredRecords(app);
  await app.press("History");
  await app.press("Back");

  await showLabel(app, "oats");
  await app.press("History");

  const records = getStoredRecords(app);
  expect(queryRows()).toHaveLength(1);
  expect(records).toMatchObject([{ id: firstRecord.id, scanCount: 2 }]);
  expect(records[0].lastScannedAt > firstRecord.lastScannedAt).toBe(true);
});

test("check 12: deleting one of three and clearing all reads the empty-state text", async () => {
  const app = await renderApp({ system: { isScreenReaderEnabled: true } });
  for (const labelKey of ["oats", "juice", "shampoo"] as const) await saveProduct(app, labelKey);
  await app.press("History");
  expect(queryRows()).toHaveLength(3);

  await performAccessibilityAction(app, queryRows()[0], "delete");
  expect(queryRows()).toHaveLength(2);

  await app.press("Clear all");
  expect(getFocusedLabel(app)).toBe("Clear all of History?");
  await app.press("Clear all");

  expect(queryRows()).toHaveLength(0);
  expect(getFocusedLabel(app)).toBe(EMPTY_TEXT);
  expect(getStoredRecords(app)).toEqual([]);
});
