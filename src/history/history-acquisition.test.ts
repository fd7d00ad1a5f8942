import { describe, expect, it } from "vitest";
import { createHistoryHarness, waitForStorage } from "../../test/history/history-harness";
import { createCode, createProduct, createSection } from "../../test/history/product-builders";

const REVISED_PRODUCT = createProduct({
  sections: [createSection("allergens", ["Contains gluten", "May contain peanuts"])],
});

describe("a first scan", () => {
  it("stores nothing until Details opens", async () => {
    const { history, storage } = createHistoryHarness();
    const acquisition = await history.startAcquisition(createCode());
    acquisition.resolveFetchedProduct(createProduct());
    await waitForStorage();
    expect(storage.entries.size).toBe(0);
  });

  it("creates one entry with scanCount 1, however often Details opens", async () => {
    const { history, getStoredRecord } = createHistoryHarness();
    const acquisition = await history.startAcquisition(createCode());
    const resolved = acquisition.resolveFetchedProduct(createProduct());
    acquisition.saveOpenedProduct(resolved);
    acquisition.saveOpenedProduct(resolved);
    await waitForStorage();
    expect(getStoredRecord()).toMatchObject({ productName: "Rolled oats", scanCount: 1 });
  });

  it("gives one entry when two acquisitions save concurrently", async () => {
    const { storage, scanAndOpen, getStoredRecord } = createHistoryHarness();
    await Promise.all([scanAndOpen(), scanAndOpen()]);
    expect(storage.entries.size).toBe(1);
    expect(getStoredRecord().scanCount).toBe(2);
  });

  it("does not store the payload, which can hold a serial number", async () => {
    const { storage, scanAndOpen } = createHistoryHarness();
    await scanAndOpen(createCode({ rawPayload: "https://packs.example.com/01/1/21/SERIAL42" }));
    expect([...storage.entries.values()].join()).not.toContain("SERIAL42");
  });

  it.each(["__proto__", "constructor", "settings", "OATS", "a:b/c"])(
    "keeps codeId %s apart from other entries",
    async (codeId) => {
      const { storage, scanAndOpen } = createHistoryHarness();
      await scanAndOpen();
      await scanAndOpen(createCode({ codeId }));
      const restarted = createHistoryHarness({ storage });
      await restarted.history.loadRecords();
      expect(restarted.getListedCodeIds()).toEqual([codeId, "oats"].sort());
    },
  );
});

describe("a rescan", () => {
  it("adds one to scanCount and updates lastScannedAt", async () => {
    const { scanAndOpen, getStoredRecord } = createHistoryHarness();
    await scanAndOpen();
    await scanAndOpen();
    expect(getStoredRecord()).toMatchObject({
      scanCount: 2,
      firstScannedAt: "2027-03-15T10:01:00.000Z",
      lastScannedAt: "2027-03-15T10:02:00.000Z",
    });
  });

  it("counts while offline, and offers the saved copy", async () => {
    const { history, scanAndOpen, getStoredRecord } = createHistoryHarness();
    await scanAndOpen();
    const { savedCopy } = await history.startAcquisition(createCode());
    await waitForStorage();
    expect(savedCopy).toMatchObject({ product: createProduct(), isSavedCopy: true });
    expect(getStoredRecord().scanCount).toBe(2);
  });

  it("keeps the note, and gives it with the fetched product", async () => {
    const { history, scanAndOpen, getStoredRecord } = createHistoryHarness();
    await scanAndOpen();
    await history.saveNote("oats", "For porridge");
    const resolved = await scanAndOpen(createCode(), REVISED_PRODUCT);
    expect([resolved.note, getStoredRecord().note]).toEqual(["For porridge", "For porridge"]);
  });

  it("replaces the previous pack's dates, also with none", async () => {
    const { scanAndOpen, getStoredRecord } = createHistoryHarness();
    await scanAndOpen(createCode({ packDates: { useBy: "2027-01-01", bestBefore: null } }));
    await scanAndOpen();
    expect(getStoredRecord().packDates.useBy).toBeNull();
  });

  it("reports changed allergens on later scans too, until Details has shown them", async () => {
    const { history, scanAndOpen } = createHistoryHarness();
    await scanAndOpen();
    const first = await scanAndOpen(createCode(), REVISED_PRODUCT);
    const second = await scanAndOpen(createCode(), REVISED_PRODUCT);
    await history.markChangesSeen("oats");
    const third = await scanAndOpen(createCode(), REVISED_PRODUCT);
    expect([first, second, third].map(({ changes }) => changes.allergens)).toEqual([
      true,
      true,
      false,
    ]);
  });

  it("does not put the saved copy back when Details opens from it after the fetch", async () => {
    const { history, scanAndOpen, getStoredRecord } = createHistoryHarness();
    await scanAndOpen();
    const acquisition = await history.startAcquisition(createCode());
    acquisition.resolveFetchedProduct(REVISED_PRODUCT);
    acquisition.saveOpenedProduct(acquisition.savedCopy);
    await waitForStorage();
    expect(JSON.parse(getStoredRecord().contentJson)).toEqual(REVISED_PRODUCT);
  });
});

describe("another host's code with a saved codeId", () => {
  const stickerCode = createCode({ host: "stickers.example.net" });

  it("gets no saved copy", async () => {
    const { history, scanAndOpen } = createHistoryHarness();
    await scanAndOpen();
    expect((await history.startAcquisition(stickerCode)).savedCopy).toBeNull();
  });

  it("names the saved host, and does not borrow the note", async () => {
    const { history, scanAndOpen } = createHistoryHarness();
    await scanAndOpen();
    await history.saveNote("oats", "Morning tablets");
    expect(await scanAndOpen(stickerCode)).toMatchObject({
      conflictingHost: "packs.example.com",
      note: "",
    });
  });

  it("leaves the entry as it is", async () => {
    const { scanAndOpen, getStoredRecord } = createHistoryHarness();
    await scanAndOpen();
    const expectedRecord = getStoredRecord();
    await scanAndOpen(stickerCode, REVISED_PRODUCT);
    expect(getStoredRecord()).toEqual(expectedRecord);
  });
});

describe("with Keep history off", () => {
  async function createHarnessWithEntry() {
    const harness = createHistoryHarness();
    await harness.scanAndOpen();
    harness.settings.setState({ keepHistory: false });
    harness.storage.calls.length = 0;
    return harness;
  }

  it("no scan, rescan, Refresh or note writes to storage", async () => {
    const { history, storage, host, scanAndOpen } = await createHarnessWithEntry();
    host.response = REVISED_PRODUCT;
    await scanAndOpen(createCode({ codeId: "tea" }));
    await scanAndOpen(createCode(), REVISED_PRODUCT);
    await history.refreshEntry("oats");
    await history.saveNote("oats", "Top shelf");
    await history.markChangesSeen("oats");
    expect(new Set(storage.calls.map(({ method }) => method))).toEqual(new Set(["getItem"]));
  });

  it("the saved copy is still read and compared", async () => {
    const { scanAndOpen } = await createHarnessWithEntry();
    expect((await scanAndOpen(createCode(), REVISED_PRODUCT)).changes.allergens).toBe(true);
  });

  it("entries can still be cleared", async () => {
    const { history, storage } = await createHarnessWithEntry();
    await history.clearEntries();
    expect(storage.entries.size).toBe(0);
  });
});
