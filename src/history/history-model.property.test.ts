import * as fc from "fast-check";
import { expect, it } from "vitest";
import { createFakeStorage } from "../../test/fakes/fake-storage";
import { createHistoryHarness, waitForStorage } from "../../test/history/history-harness";
import {
  createCode,
  createNumberedRecords,
  createProduct,
  createStorageEntries,
} from "../../test/history/product-builders";
import { MAX_RECORD_COUNT } from "./record-repository";
import { compareByLastScan } from "./scan-record";

const codeId = fc.constantFrom("item-0", "item-1", "oats", "tea", "soup");
const host = fc.constantFrom("packs.example.com", "packs.example.com", "stickers.example.net");
const text = fc.constantFrom("A", "B", "C");

function createAction(type, fields = {}, weight = 1) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

const action = fc.oneof(
  createAction(
    "scan",
    { codeId, host, name: text, isOnline: fc.boolean(), opens: fc.boolean() },
    16,
  ),
  createAction("delete", { codeId }, 4),
  createAction("undo", {}, 3),
  createAction("note", { codeId, note: text }, 3),
  createAction("refresh", { codeId, name: text }, 2),
  createAction("restart", {}, 3),
  createAction("setKeepHistory", { keepHistory: fc.boolean() }, 2),
  createAction("clear"),
);

/** The rules of History on a plain array, newest first. */
function applyToModel(model, step, time) {
  const entry = model.entries.find((candidate) => candidate.codeId === step.codeId);
  const isWritable = model.keepHistory && entry !== undefined;
  if (step.type === "scan") applyScanToModel(model, step, entry, time);
  if (step.type === "note" && isWritable) entry.note = step.note;
  if (step.type === "refresh" && isWritable) entry.name = step.name;
  if (step.type === "delete" && entry) {
    model.entries = model.entries.filter((candidate) => candidate !== entry);
    model.deleted = entry;
  }
  if (step.type === "undo" && model.deleted) applyUndoToModel(model);
  if (step.type === "setKeepHistory") model.keepHistory = step.keepHistory;
  if (step.type === "clear") model.entries = [];
  if (step.type === "clear" || step.type === "restart") model.deleted = null;
}

function applyScanToModel(model, step, entry, time) {
  if (!model.keepHistory) return;
  if (entry?.host === step.host) {
    Object.assign(entry, { time, count: entry.count + 1 }, step.isOnline && { name: step.name });
    addToModel(model, entry);
  } else if (!entry && step.isOnline && step.opens) {
    const { name } = step;
    addToModel(model, { codeId: step.codeId, host: step.host, name, note: "", count: 1, time });
  }
}

function applyUndoToModel(model) {
  const { deleted } = model;
  const current = model.entries.find((entry) => entry.codeId === deleted.codeId);
  model.deleted = null;
  if (current?.host !== deleted.host) {
    addToModel(model, deleted);
    return;
  }
  current.count += deleted.count;
  current.note = `${deleted.note} ${current.note}`.trim();
}

function addToModel(model, entry) {
  const others = model.entries.filter((other) => other.codeId !== entry.codeId);
  model.entries = [entry, ...others.slice(0, MAX_RECORD_COUNT - 1)].sort(
    (first, second) => Date.parse(second.time) - Date.parse(first.time),
  );
}

async function scanCode({ history }, step) {
  const acquisition = await history.startAcquisition(createCode(step));
  const resolved = step.isOnline
    ? acquisition.resolveFetchedProduct(createProduct({ codeId: step.codeId, name: step.name }))
    : acquisition.savedCopy;
  if (resolved && step.opens) acquisition.saveOpenedProduct(resolved);
}

async function applyToHistory(harness, step) {
  const { history, storage, clock, settings } = harness;
  if (step.type === "restart") {
    return createHistoryHarness({ storage, clock, settings: settings.getState() });
  }
  if (step.type === "scan") await scanCode(harness, step);
  if (step.type === "note") await history.saveNote(step.codeId, step.note);
  if (step.type === "delete") await history.deleteEntry(step.codeId);
  if (step.type === "undo") await history.undoDeletion();
  if (step.type === "clear") await history.clearEntries();
  if (step.type === "setKeepHistory") settings.setState({ keepHistory: step.keepHistory });
  if (step.type === "refresh") {
    harness.host.response = createProduct({ codeId: step.codeId, name: step.name });
    await history.loadRecords();
    await history.refreshEntry(step.codeId);
  }
  await waitForStorage();
  return harness;
}

function createModelEntries(records) {
  return [...records].sort(compareByLastScan).map((record) => ({
    codeId: record.codeId,
    host: record.host,
    name: record.productName,
    note: record.note,
    count: record.scanCount,
    time: record.lastScannedAt,
  }));
}

async function listEntries({ history }) {
  await history.loadRecords();
  return createModelEntries(history.records.getState().records.values());
}

it.each([
  { recordCount: 2, numRuns: 200 },
  { recordCount: MAX_RECORD_COUNT - 1, numRuns: 25 },
])("agrees with a simple model from $recordCount entries", async ({ recordCount, numRuns }) => {
  const records = createNumberedRecords(recordCount);
  const steps = fc.array(action, { minLength: 10, maxLength: 40, size: "max" });
  const property = fc.asyncProperty(steps, async (sequence) => {
    const storage = createFakeStorage(createStorageEntries(records));
    const model = { entries: createModelEntries(records), deleted: null, keepHistory: true };
    let harness = createHistoryHarness({ storage });
    for (const step of sequence) {
      await harness.clock.advance(1000);
      applyToModel(model, step, harness.clock.getDate().toISOString());
      harness = await applyToHistory(harness, step);
    }
    expect(await listEntries(harness)).toEqual(model.entries);
    expect(await listEntries(createHistoryHarness({ storage }))).toEqual(model.entries);
  });
  await fc.assert(property, { seed: 20270110, numRuns });
});
