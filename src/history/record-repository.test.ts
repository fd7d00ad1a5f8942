import { describe, expect, it } from "vitest";
import { createFakeStorage } from "../../test/fakes/fake-storage";
import { createHistoryHarness, waitForStorage } from "../../test/history/history-harness";
import {
  createCode,
  createNumberedRecords,
  createProduct,
  createScanRecord,
  createStorageEntries,
} from "../../test/history/product-builders";
import { MAX_RECORD_COUNT, RECORD_KEY_PREFIX } from "./record-repository";

const OATS_KEY = `${RECORD_KEY_PREFIX}oats`;

function createHarness(recordCount, otherEntries = {}) {
  const entries = { ...createStorageEntries(createNumberedRecords(recordCount)), ...otherEntries };
  return createHistoryHarness({ storage: createFakeStorage(entries) });
}

describe("storage traffic", () => {
  it("is none at start-up", async () => {
    const { storage } = createHarness(20);
    await waitForStorage();
    expect(storage.calls).toEqual([]);
  });

  it("touches one value when a scan is saved", async () => {
    const { storage, scanAndOpen } = createHarness(20);
    await scanAndOpen();
    expect(new Set(storage.calls.flatMap(({ keys }) => keys))).toEqual(new Set([OATS_KEY]));
  });

  it("reads at most eight values in a call", async () => {
    const { history, storage } = createHarness(100);
    await history.loadRecords();
    expect(Math.max(...storage.calls.map(({ keys }) => keys.length))).toBe(8);
  });

  it("serves a scan before loading has finished", async () => {
    const { history } = createHarness(100);
    void history.loadRecords();
    await history.startAcquisition(createCode({ codeId: "item-99" }));
    expect(history.records.getState().loadStatus).toBe("loading");
  });
});

describe("the limit of 500 entries", () => {
  it("evicts the least recently scanned entry", async () => {
    const { storage, scanAndOpen, getStoredRecord } = createHarness(MAX_RECORD_COUNT);
    await scanAndOpen(createCode({ codeId: "item-0" }));
    await scanAndOpen();
    expect(storage.entries.size).toBe(MAX_RECORD_COUNT);
    expect(getStoredRecord("item-1")).toBeNull();
  });

  it("keeps the new entry when the clock has been set back", async () => {
    const records = createNumberedRecords(MAX_RECORD_COUNT);
    for (const record of records) record.lastScannedAt = "2040-01-01T00:00:00.000Z";
    const storage = createFakeStorage(createStorageEntries(records));
    await createHistoryHarness({ storage }).scanAndOpen();
    expect([storage.entries.has(OATS_KEY), storage.entries.size]).toEqual([true, MAX_RECORD_COUNT]);
  });

  it("evicts nothing when the new entry could not be written", async () => {
    const { storage, scanAndOpen } = createHarness(MAX_RECORD_COUNT);
    storage.setFailure(({ method }) => method === "setItem");
    await scanAndOpen();
    expect(storage.entries.size).toBe(MAX_RECORD_COUNT);
  });

  it("neither counts nor evicts an unreadable value", async () => {
    const { storage, scanAndOpen } = createHarness(MAX_RECORD_COUNT - 1, {
      [`${RECORD_KEY_PREFIX}damaged`]: "{",
    });
    await scanAndOpen();
    expect(storage.entries.size).toBe(MAX_RECORD_COUNT + 1);
  });
});

describe.each([
  ["truncated JSON", '{"formatVersion":1,"id":'],
  ["a wrong type", JSON.stringify({ ...createScanRecord(createProduct()), scanCount: "two" })],
  ["another codeId", JSON.stringify(createScanRecord(createProduct({ codeId: "tea" })))],
  ["a newer format", JSON.stringify({ ...createScanRecord(createProduct()), formatVersion: 2 })],
])("a value with %s", (_, value) => {
  it("hides no other entry, and is counted", async () => {
    const { history, getListedCodeIds } = createHarness(2, { [OATS_KEY]: value });
    await history.loadRecords();
    expect(getListedCodeIds()).toEqual(["item-0", "item-1"]);
    expect([...history.records.getState().unreadableCodeIds]).toEqual(["oats"]);
  });

  it("is not overwritten by a scan, which says so", async () => {
    const { storage, scanAndOpen, spokenTexts } = createHarness(0, { [OATS_KEY]: value });
    await scanAndOpen();
    expect(storage.entries.get(OATS_KEY)).toBe(value);
    expect(spokenTexts).toEqual([expect.stringMatching(/^Not saved\. History has an unreadable/)]);
  });

  it("is removed on request, alone", async () => {
    const { history, storage } = createHarness(1, { [OATS_KEY]: value });
    await history.loadRecords();
    await history.removeUnreadableEntries();
    expect([...storage.entries.keys()]).toEqual([`${RECORD_KEY_PREFIX}item-0`]);
  });
});

describe("a value that storage cannot return", () => {
  async function loadWithFailingKey() {
    const harness = createHarness(3);
    harness.storage.setFailure(({ keys }) => keys.includes(`${RECORD_KEY_PREFIX}item-1`));
    await harness.history.loadRecords();
    return harness;
  }

  it("hides no other entry of its batch", async () => {
    const { history, getListedCodeIds } = await loadWithFailingKey();
    expect(getListedCodeIds()).toEqual(["item-0", "item-2"]);
    expect(history.records.getState().loadStatus).toBe("failed");
  });

  it("is not offered for removal as damaged", async () => {
    const { history } = await loadWithFailingKey();
    expect(history.records.getState().unreadableCodeIds.size).toBe(0);
  });

  it("is listed after a successful retry", async () => {
    const { history, storage, getListedCodeIds } = await loadWithFailingKey();
    storage.setFailure(null);
    await history.loadRecords();
    expect(getListedCodeIds()).toEqual(["item-0", "item-1", "item-2"]);
  });
});

it("repairs a damaged saved copy at the next scan, and keeps its note", async () => {
  const record = createScanRecord(createProduct(), { contentJson: "{", note: "Top shelf" });
  const { scanAndOpen, getStoredRecord } = createHarness(0, createStorageEntries([record]));
  await scanAndOpen();
  expect(getStoredRecord()).toMatchObject({
    contentJson: JSON.stringify(createProduct()),
    note: "Top shelf",
  });
});
