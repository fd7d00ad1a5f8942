import { describe, expect, it } from "vitest";
import { createHistoryHarness } from "../../test/history/history-harness";
import { createCode, createProduct, createSection } from "../../test/history/product-builders";

async function createHarnessWithNote(options = {}) {
  const harness = createHistoryHarness(options);
  await harness.scanAndOpen();
  await harness.history.saveNote("oats", "For porridge");
  harness.spokenTexts.length = 0;
  return harness;
}

function delayResponse(host) {
  let sendResponse;
  host.response = new Promise((resolve) => {
    sendResponse = resolve;
  });
  return sendResponse;
}

describe("deletion", () => {
  it("removes the value from storage at once, and says so", async () => {
    const { history, storage, spokenTexts } = await createHarnessWithNote();
    await history.deleteEntry("oats");
    expect(storage.entries.size).toBe(0);
    expect(spokenTexts).toEqual(["Deleted: Rolled oats"]);
  });

  it("is undone to the identical record, also by two presses", async () => {
    const { history, getStoredRecord } = await createHarnessWithNote();
    const expectedRecord = getStoredRecord();
    await history.deleteEntry("oats");
    await Promise.all([history.undoDeletion(), history.undoDeletion()]);
    expect(getStoredRecord()).toEqual(expectedRecord);
  });

  it("keeps the note when Undo meets a new entry for the code", async () => {
    const { history, scanAndOpen, getStoredRecord } = await createHarnessWithNote();
    await history.deleteEntry("oats");
    await scanAndOpen();
    await history.undoDeletion();
    expect(getStoredRecord()).toMatchObject({ note: "For porridge", scanCount: 2 });
  });

  it("offers Undo again after Undo has failed", async () => {
    const { history, storage, getStoredRecord } = await createHarnessWithNote();
    await history.deleteEntry("oats");
    storage.setFailure(({ method }) => method === "setItem");
    await history.undoDeletion();
    storage.setFailure(null);
    await history.undoDeletion();
    expect(getStoredRecord().note).toBe("For porridge");
  });
});

describe("Clear all", () => {
  it("removes every entry and no other value", async () => {
    const { history, storage } = await createHarnessWithNote();
    storage.entries.set("packvoice:history:damaged", "{");
    storage.entries.set("packvoice:settings", "{}");
    await history.clearEntries();
    expect([...storage.entries.keys()]).toEqual(["packvoice:settings"]);
  });

  it("ends Undo", async () => {
    const { history, storage } = await createHarnessWithNote();
    await history.deleteEntry("oats");
    await history.clearEntries();
    await history.undoDeletion();
    expect(storage.entries.size).toBe(0);
  });
});

describe("a note", () => {
  it("is stored without surplus whitespace", async () => {
    const { history, getStoredRecord } = await createHarnessWithNote();
    await history.saveNote("oats", "  Morning\n tablets ");
    expect(getStoredRecord().note).toBe("Morning tablets");
  });

  it("is refused for a product without an entry", async () => {
    const { history } = createHistoryHarness();
    expect(await history.saveNote("oats", "Top shelf")).toBe(false);
  });
});

describe("Refresh", () => {
  const revisedProduct = createProduct({
    name: "Jumbo oats",
    sections: [createSection("allergens", ["Contains gluten and milk"])],
  });

  it("replaces the content, and keeps the note and scan data", async () => {
    const { history, host, clock, getStoredRecord } = await createHarnessWithNote();
    host.response = revisedProduct;
    await clock.advance(60_000);
    await history.refreshEntry("oats");
    expect(getStoredRecord()).toMatchObject({
      productName: "Jumbo oats",
      contentFetchedAt: "2027-03-15T10:02:00.000Z",
      lastScannedAt: "2027-03-15T10:01:00.000Z",
      scanCount: 1,
      note: "For porridge",
    });
  });

  it("announces an allergen match and the change", async () => {
    const { history, host, spokenTexts } = await createHarnessWithNote({
      settings: { allergenAlerts: ["milk"] },
    });
    host.response = revisedProduct;
    await history.refreshEntry("oats");
    expect(spokenTexts).toEqual([
      "Refreshed: Jumbo oats",
      "Contains milk",
      "The allergen information has changed since you saved this product",
    ]);
  });

  it("keeps the saved copy when the fetch fails, and says why", async () => {
    const { history, spokenTexts, getStoredRecord } = await createHarnessWithNote();
    const expectedRecord = getStoredRecord();
    await history.refreshEntry("oats");
    expect(getStoredRecord()).toEqual(expectedRecord);
    expect(spokenTexts).toEqual(["No connection. Product details need internet"]);
  });

  it("does not recreate an entry that was deleted during the fetch", async () => {
    const { history, host, storage } = await createHarnessWithNote();
    const sendResponse = delayResponse(host);
    const refresh = history.refreshEntry("oats");
    await history.deleteEntry("oats");
    sendResponse(revisedProduct);
    await refresh;
    expect(storage.entries.size).toBe(0);
  });

  it("keeps a note that was saved during the fetch", async () => {
    const { history, host, getStoredRecord } = await createHarnessWithNote();
    const sendResponse = delayResponse(host);
    const refresh = history.refreshEntry("oats");
    await history.saveNote("oats", "Top shelf");
    sendResponse(revisedProduct);
    await refresh;
    expect(getStoredRecord().note).toBe("Top shelf");
  });

  it("keeps the last pack's dates", async () => {
    const { history, host, scanAndOpen, getStoredRecord } = createHistoryHarness();
    await scanAndOpen(createCode({ packDates: { useBy: "2027-04-01", bestBefore: null } }));
    host.response = revisedProduct;
    await history.refreshEntry("oats");
    expect(getStoredRecord().packDates.useBy).toBe("2027-04-01");
  });
});
