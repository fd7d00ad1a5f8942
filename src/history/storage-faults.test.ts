import { describe, expect, it } from "vitest";
import { createFakeStorage } from "../../test/fakes/fake-storage";
import { createHistoryHarness } from "../../test/history/history-harness";
import {
  createCode,
  createNumberedRecords,
  createProduct,
  createStorageEntries,
} from "../../test/history/product-builders";
import { MAX_RECORD_COUNT, RECORD_KEY_PREFIX } from "./record-repository";
import { parseScanRecord } from "./scan-record";

/** `changedCodeIds` are the only entries that the operation may write or remove. */
const OPERATIONS = [
  { name: "loading", changedCodeIds: [], run: ({ history }) => history.loadRecords() },
  { name: "a first scan", changedCodeIds: ["oats"], run: ({ scanAndOpen }) => scanAndOpen() },
  {
    name: "a scan at the limit",
    recordCount: MAX_RECORD_COUNT,
    changedCodeIds: ["oats", "item-0"],
    run: ({ scanAndOpen }) => scanAndOpen(),
  },
  {
    name: "a rescan",
    changedCodeIds: ["item-1"],
    run: ({ scanAndOpen }) => scanAndOpen(createCode({ codeId: "item-1" })),
  },
  {
    name: "saving a note",
    changedCodeIds: ["item-1"],
    run: ({ history }) => history.saveNote("item-1", "Top shelf"),
  },
  {
    name: "Refresh",
    changedCodeIds: ["item-1"],
    async run({ history, host }) {
      host.response = createProduct({ codeId: "item-1" });
      await history.loadRecords();
      await history.refreshEntry("item-1");
    },
  },
  {
    name: "deletion",
    changedCodeIds: ["item-1"],
    async run({ history }) {
      await history.loadRecords();
      await history.deleteEntry("item-1");
    },
  },
  {
    name: "deletion and Undo",
    changedCodeIds: ["item-1"],
    async run({ history }) {
      await history.loadRecords();
      await history.deleteEntry("item-1");
      await history.undoDeletion();
    },
  },
  {
    name: "Clear all",
    changedCodeIds: ["item-0", "item-1", "item-2"],
    run: ({ history }) => history.clearEntries(),
  },
];

const FAULTS = [
  { name: "fails", createPredicate: (faultIndex) => (call) => call.index === faultIndex },
  // After the process has been killed, no later call reaches storage either.
  { name: "is the last", createPredicate: (faultIndex) => (call) => call.index >= faultIndex },
];

describe.each(OPERATIONS)("$name", ({ recordCount = 3, changedCodeIds, run }) => {
  const initialEntries = createStorageEntries(createNumberedRecords(recordCount));
  const changedKeys = new Set(changedCodeIds.map((codeId) => RECORD_KEY_PREFIX + codeId));

  async function runOperation(shouldFail) {
    const harness = createHistoryHarness({ storage: createFakeStorage(initialEntries) });
    harness.storage.setFailure(shouldFail);
    await run(harness);
    return harness;
  }

  /** Runs the operation once without a fault, then once for each of its storage calls. */
  async function runWithEachFault(createPredicate) {
    const expected = await runOperation(null);
    const results = [];
    for (const { index } of expected.storage.calls) {
      results.push(await runOperation(createPredicate(index)));
    }
    return { expected, results };
  }

  describe.each(FAULTS)("when each storage call in turn $name", ({ createPredicate }) => {
    it("leaves other entries intact and its own readable", async () => {
      const { results } = await runWithEachFault(createPredicate);
      const untouchedEntries = Object.entries(initialEntries).filter(
        ([key]) => !changedKeys.has(key),
      );
      for (const { storage } of results) {
        const entries = [...storage.entries];
        expect(entries.filter(([key]) => !changedKeys.has(key))).toEqual(untouchedEntries);
        const ownValues = entries.filter(([key]) => changedKeys.has(key)).map(([, value]) => value);
        expect(ownValues.map(parseScanRecord)).not.toContain(null);
      }
    });

    it("reaches the usual result or tells the user", async () => {
      const { expected, results } = await runWithEachFault(createPredicate);
      for (const { history, storage, spokenTexts } of results) {
        const hasUsualResult = [...changedKeys].every(
          (key) => storage.entries.get(key) === expected.storage.entries.get(key),
        );
        const isFailureSpoken = spokenTexts.some((text) => /could not/i.test(text));
        const isFailureShown = history.status.getState().failure !== null;
        const hasLoadFailed = history.records.getState().loadStatus === "failed";
        expect(hasUsualResult || (isFailureSpoken && isFailureShown) || hasLoadFailed).toBe(true);
      }
    });
  });
});
