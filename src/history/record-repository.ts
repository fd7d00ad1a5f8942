import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStorage } from "@/services/services";
import { compareByLastScan, parseScanRecord, type ScanRecord } from "./scan-record";

export const MAX_RECORD_COUNT = 500;
export const RECORD_KEY_PREFIX = "packvoice:history:";

/** Eight records of 100 KB, doubled by JSON escaping, fit Android's 2 MB cursor window. */
const READ_BATCH_SIZE = 8;

export interface RecordsState {
  /** `failed` means that storage did not return every value; `records` holds the others. */
  loadStatus: "idle" | "loading" | "loaded" | "failed";
  /** By `codeId`. Before loading, it holds the records that were read singly. */
  records: ReadonlyMap<string, ScanRecord>;
  /** Values that are damaged or of a newer format. Only the user removes them. */
  unreadableCodeIds: ReadonlySet<string>;
}

/** `blocked` means that an unreadable value has this `codeId`, and was left as it is. */
export type WriteResult = "written" | "unchanged" | "blocked" | "failed";

/** Receives the stored record, or null. Returns the record to write, or null to write nothing. */
export type RecordUpdate = (record: ScanRecord | null) => ScanRecord | null;

/** Storage of records. No method rejects, and `store` shows only what storage has confirmed. */
export interface RecordRepository {
  store: StoreApi<RecordsState>;
  /** Reads every record once. After a failure, the next call tries again. */
  loadRecords(): Promise<void>;
  /** Resolves with null if the record is absent or unreadable. */
  readRecord(codeId: string): Promise<ScanRecord | null>;
  updateRecord(codeId: string, update: RecordUpdate): Promise<WriteResult>;
  /** These three resolve with false if a value remains. */
  removeRecords(codeIds: readonly string[]): Promise<boolean>;
  removeAllRecords(): Promise<boolean>;
  /** Removes the least recently scanned records past the limit, but never `keptCodeId`. */
  evictRecords(keptCodeId: string): Promise<boolean>;
}

type StoredRecord = ScanRecord | "unreadable" | null;

function parseStoredValue(codeId: string, value: string | null): StoredRecord {
  if (value === null) return null;
  const record = parseScanRecord(value);
  return record?.codeId === codeId ? record : "unreadable";
}

function getKey(codeId: string): string {
  return RECORD_KEY_PREFIX + codeId;
}

function getCodeId(key: string): string {
  return key.slice(RECORD_KEY_PREFIX.length);
}

function hasSucceeded(operation: Promise<unknown>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}

export function createRecordRepository(storage: KeyValueStorage): RecordRepository {
  const store = createStore<RecordsState>(() => ({
    loadStatus: "idle",
    records: new Map(),
    unreadableCodeIds: new Set(),
  }));
  let lastTask: Promise<unknown> = Promise.resolve();
  let loading: Promise<void> | null = null;

  /** Runs tasks one at a time, so that no read-modify-write overlaps another. */
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = hasSucceeded(result);
    return result;
  }

  function publishRecords(entries: readonly (readonly [string, StoredRecord])[]): void {
    const records = new Map(store.getState().records);
    const unreadableCodeIds = new Set(store.getState().unreadableCodeIds);
    for (const [codeId, stored] of entries) {
      records.delete(codeId);
      unreadableCodeIds.delete(codeId);
      if (stored === "unreadable") unreadableCodeIds.add(codeId);
      else if (stored !== null) records.set(codeId, stored);
    }
    store.setState({ records, unreadableCodeIds });
  }

  async function listCodeIds(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(RECORD_KEY_PREFIX)).map(getCodeId);
  }

  async function readValue(codeId: string): Promise<StoredRecord> {
    const stored = parseStoredValue(codeId, await storage.getItem(getKey(codeId)));
    publishRecords([[codeId, stored]]);
    return stored;
  }

  async function readBatch(codeIds: readonly string[]): Promise<void> {
    const pairs = await storage.multiGet(codeIds.map(getKey));
    const entries = pairs.map(([key, value]) => {
      const codeId = getCodeId(key);
      return [codeId, parseStoredValue(codeId, value)] as const;
    });
    publishRecords(entries);
  }

  async function removeValue(codeId: string): Promise<void> {
    await storage.removeItem(getKey(codeId));
    publishRecords([[codeId, null]]);
  }

  /** Continues after a failure, and resolves with whether every operation succeeded. */
  async function runForEach(
    codeIds: readonly string[],
    operation: (codeId: string) => Promise<unknown>,
  ): Promise<boolean> {
    const results = await Promise.all(codeIds.map((codeId) => hasSucceeded(operation(codeId))));
    return results.every(Boolean);
  }

  /** Each batch is its own task, so that a scan during loading waits for one batch at most. */
  async function readAllValues(): Promise<boolean> {
    const codeIds = await enqueueTask(listCodeIds);
    let isComplete = true;
    for (let index = 0; index < codeIds.length; index += READ_BATCH_SIZE) {
      const batch = codeIds.slice(index, index + READ_BATCH_SIZE);
      if (await hasSucceeded(enqueueTask(() => readBatch(batch)))) continue;
      // One value that storage cannot return fails its whole batch, and must hide no other.
      if (!(await enqueueTask(() => runForEach(batch, readValue)))) isComplete = false;
    }
    return isComplete;
  }

  async function runLoad(): Promise<void> {
    store.setState({ loadStatus: "loading" });
    const isComplete = await readAllValues().catch(() => false);
    if (!isComplete) loading = null;
    store.setState({ loadStatus: isComplete ? "loaded" : "failed" });
  }

  function loadRecords(): Promise<void> {
    loading ??= runLoad();
    return loading;
  }

  async function readRecord(codeId: string): Promise<ScanRecord | null> {
    await hasSucceeded(enqueueTask(() => readValue(codeId)));
    return store.getState().records.get(codeId) ?? null;
  }

  function updateRecord(codeId: string, update: RecordUpdate): Promise<WriteResult> {
    return enqueueTask(async () => {
      const stored = await readValue(codeId).catch(() => "failed" as const);
      if (stored === "failed") return "failed";
      const record = update(stored === "unreadable" ? null : stored);
      if (record === null) return "unchanged";
      if (stored === "unreadable") return "blocked";
      const write = storage.setItem(getKey(codeId), JSON.stringify(record));
      if (!(await hasSucceeded(write))) return "failed";
      publishRecords([[codeId, record]]);
      return "written";
    });
  }

  function removeRecords(codeIds: readonly string[]): Promise<boolean> {
    return enqueueTask(() => runForEach(codeIds, removeValue));
  }

  function removeAllRecords(): Promise<boolean> {
    const removal = enqueueTask(async () => runForEach(await listCodeIds(), removeValue));
    return removal.catch(() => false);
  }

  async function evictRecords(keptCodeId: string): Promise<boolean> {
    // Counting keys is cheap, so a History under its limit is not loaded for a scan.
    const codeIds = await enqueueTask(listCodeIds).catch(() => null);
    if (codeIds !== null && codeIds.length <= MAX_RECORD_COUNT) return true;
    await loadRecords();
    return enqueueTask(() => {
      const { records } = store.getState();
      const candidates = [...records.values()].filter(({ codeId }) => codeId !== keptCodeId);
      const capacity = MAX_RECORD_COUNT - (records.size - candidates.length);
      const evicted = candidates.sort(compareByLastScan).slice(capacity);
      return runForEach(
        evicted.map(({ codeId }) => codeId),
        removeValue,
      );
    });
  }

  return {
    store,
    loadRecords,
    readRecord,
    updateRecord,
    removeRecords,
    removeAllRecords,
    evictRecords,
  };
}
