import type { KeyValueStorage } from "@/services/services";

export interface StorageCall {
  method: keyof KeyValueStorage;
  keys: readonly string[];
  /** Position among all calls on this storage, from 0. */
  index: number;
}

export function createFakeStorage(initialEntries: Record<string, string> = {}) {
  const entries = new Map(Object.entries(initialEntries));
  const calls: StorageCall[] = [];
  let shouldFail: ((call: StorageCall) => boolean) | null = null;

  async function runCall<T>(method: StorageCall["method"], keys: readonly string[], run: () => T) {
    const call = { method, keys, index: calls.length };
    calls.push(call);
    await Promise.resolve();
    if (shouldFail?.(call)) throw new Error(`Injected failure of ${method}, call ${call.index}.`);
    return run();
  }

  const storage: KeyValueStorage = {
    getItem: (key) => runCall("getItem", [key], () => entries.get(key) ?? null),
    setItem: (key, value) => runCall("setItem", [key], () => void entries.set(key, value)),
    removeItem: (key) => runCall("removeItem", [key], () => void entries.delete(key)),
    getAllKeys: () => runCall("getAllKeys", [], () => [...entries.keys()]),
    multiGet: (keys) =>
      runCall("multiGet", keys, () => keys.map((key) => [key, entries.get(key) ?? null] as const)),
  };

  return {
    ...storage,
    entries,
    calls,
    /** Rejects each later call that matches `predicate`. Null restores normal operation. */
    setFailure(predicate: typeof shouldFail) {
      shouldFail = predicate;
    },
  };
}

export type FakeStorage = ReturnType<typeof createFakeStorage>;
