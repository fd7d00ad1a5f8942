import { expect, it } from "vitest";
import { createFakeStorage } from "../../test/fakes/fake-storage";
import { createHistoryHarness } from "../../test/history/history-harness";
import {
  createCode,
  createProduct,
  createResolvedProduct,
  createScanRecord,
  createSection,
  createStorageEntries,
} from "../../test/history/product-builders";
import { createDetailsStore } from "./details-store";

const REVISED_PRODUCT = createProduct({ sections: [createSection("allergens", ["Milk"])] });

async function createHarness(recordOverrides = {}) {
  const entries = createStorageEntries([createScanRecord(createProduct(), recordOverrides)]);
  const harness = createHistoryHarness({ storage: createFakeStorage(entries) });
  await harness.history.loadRecords();
  harness.host.response = REVISED_PRODUCT;
  const details = createDetailsStore(harness);
  return { ...harness, details, getResolved: () => details.store.getState().resolved };
}

it("opens a saved product without writing to storage", async () => {
  const { details, storage, getResolved } = await createHarness();
  details.showSavedProduct("oats");
  expect(getResolved()).toMatchObject({ product: createProduct(), isSavedCopy: true });
  expect(storage.calls.map(({ method }) => method)).not.toContain("setItem");
});

it("replaces a scan's saved copy with its fetched content", async () => {
  const { details, getResolved } = await createHarness();
  details.showScannedProduct(createResolvedProduct({ isSavedCopy: true }));
  details.updateScannedProduct(createResolvedProduct({ product: REVISED_PRODUCT }));
  expect(getResolved()).toMatchObject({ product: REVISED_PRODUCT, isSavedCopy: false });
});

it.each([{ codeId: "tea" }, { host: "stickers.example.net" }])(
  "ignores an update for %j",
  async (codeOverrides) => {
    const { details, getResolved } = await createHarness();
    details.showScannedProduct(createResolvedProduct());
    const code = createCode(codeOverrides);
    details.updateScannedProduct(createResolvedProduct({ code, product: REVISED_PRODUCT }));
    expect(getResolved().product).toEqual(createProduct());
  },
);

it("shows a note as soon as it is saved", async () => {
  const { details, history, getResolved } = await createHarness();
  details.showSavedProduct("oats");
  await history.saveNote("oats", "Top shelf");
  expect(getResolved().note).toBe("Top shelf");
});

it("does not show the entry's note on another host's product", async () => {
  const { details, getResolved } = await createHarness({ note: "Morning tablets" });
  details.showScannedProduct(createResolvedProduct({ code: createCode({ host: "example.net" }) }));
  expect(getResolved().note).toBe("");
});

it("keeps a change warning on screen after it has been marked as seen", async () => {
  const { details, history, getResolved } = await createHarness();
  details.showSavedProduct("oats");
  await details.refreshProduct();
  await history.markChangesSeen("oats");
  expect(getResolved()).toMatchObject({ product: REVISED_PRODUCT, changes: { allergens: true } });
});

it("shows refreshed content with Keep history off", async () => {
  const { details, settings, getResolved } = await createHarness();
  settings.setState({ keepHistory: false });
  details.showSavedProduct("oats");
  await details.refreshProduct();
  expect(getResolved()).toMatchObject({ product: REVISED_PRODUCT, changes: { allergens: true } });
});

it("opens the last scan with the content of a later Refresh", async () => {
  const { details, history, getResolved } = await createHarness();
  await history.refreshEntry("oats");
  details.showScannedProduct(createResolvedProduct());
  expect(getResolved().product).toEqual(REVISED_PRODUCT);
});

it("prefers fetched content to a saved copy that is dated in the future", async () => {
  const { details, getResolved } = await createHarness({
    contentFetchedAt: "2040-01-01T00:00:00Z",
  });
  details.showScannedProduct(createResolvedProduct({ product: REVISED_PRODUCT }));
  expect(getResolved().product).toEqual(REVISED_PRODUCT);
});

it("recovers from a damaged saved copy by Refresh", async () => {
  const { details } = await createHarness({ contentJson: "{" });
  details.showSavedProduct("oats");
  const statusBefore = details.store.getState().status;
  await details.refreshProduct();
  expect([statusBefore, details.store.getState().status]).toEqual(["damaged", "ready"]);
});
