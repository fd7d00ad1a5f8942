import type { KeyValueStorage } from "@/services/services";
import { conditionsStore } from "../preview-store";

async function accessStorage<T>(access: "read" | "write", operation: () => T): Promise<T> {
  const { storageFailure } = conditionsStore.getState();
  if (storageFailure === "pending") return new Promise(() => {});
  if (storageFailure === access) throw new Error(`Simulated storage ${access} failure`);
  return operation();
}

export const browserStorage: KeyValueStorage = {
  getItem: (key) => accessStorage("read", () => localStorage.getItem(key)),
  setItem: (key, value) => accessStorage("write", () => localStorage.setItem(key, value)),
  removeItem: (key) => accessStorage("write", () => localStorage.removeItem(key)),
  getAllKeys: () => accessStorage("read", () => Object.keys(localStorage)),
  multiGet: (keys) =>
    accessStorage("read", () => keys.map((key) => [key, localStorage.getItem(key)] as const)),
};
