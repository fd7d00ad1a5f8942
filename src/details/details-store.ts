import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { History } from "@/history/history";
import type { ProductOrigin } from "@/history/pack-date-notices";
import { mergeChanges } from "@/history/product-changes";
import type { ResolvedProduct } from "@/history/product-resolution";
import { getSavedCode, resolveSavedCopy, type ScanRecord } from "@/history/scan-record";
import type { DecodedCode } from "@/label-format/decoded-code";
import type { Clock } from "@/time/clock";

type DetailsState =
  | { status: "empty" }
  /** The entry is listed in History, but its saved copy is damaged. */
  | { status: "damaged"; code: DecodedCode; productName: string }
  | { status: "ready"; origin: ProductOrigin; resolved: ResolvedProduct };

/** The product that the Details route shows. Callers navigate after a `show` call. */
export interface DetailsStore {
  store: StoreApi<DetailsState>;
  showScannedProduct(resolved: ResolvedProduct): void;
  /** Does nothing unless Details shows a scan of the same code from the same host. */
  updateScannedProduct(resolved: ResolvedProduct): void;
  showSavedProduct(codeId: string): void;
  refreshProduct(): Promise<void>;
}

function isSameCode(first: DecodedCode, second: DecodedCode): boolean {
  return first.codeId === second.codeId && first.host === second.host;
}

function getShownCode(state: DetailsState): DecodedCode | null {
  if (state.status === "empty") return null;
  return state.status === "ready" ? state.resolved.code : state.code;
}

/** Returns the History entry of `code`. An entry from another host is another product's. */
export function findEntry(
  records: ReadonlyMap<string, ScanRecord>,
  code: DecodedCode,
): ScanRecord | null {
  const record = records.get(code.codeId);
  return record?.host === code.host ? record : null;
}

interface DetailsDependencies {
  history: History;
  clock: Clock;
}

export function createDetailsStore({ history, clock }: DetailsDependencies): DetailsStore {
  const store = createStore<DetailsState>(() => ({ status: "empty" }));

  /** Adds what History has learnt since `resolved` was made: newer content, a note, changes. */
  function addEntryState(resolved: ResolvedProduct): ResolvedProduct {
    const entry = findEntry(history.records.getState().records, resolved.code);
    if (entry === null) return resolved.note === "" ? resolved : { ...resolved, note: "" };
    const { contentFetchedAt } = entry;
    // A time in the future comes from a clock that was wrong, and says nothing about the order.
    const isEntryNewer =
      contentFetchedAt > resolved.fetchedAt && new Date(contentFetchedAt) <= clock.getDate();
    const changes = mergeChanges(resolved.changes, entry.unseenChanges);
    const isCurrent = entry.note === resolved.note && shallow(changes, resolved.changes);
    if (isCurrent && !isEntryNewer) return resolved;
    const newerCopy = isEntryNewer ? resolveSavedCopy(entry, resolved.code) : null;
    return { ...(newerCopy ?? resolved), note: entry.note, changes };
  }

  function showProduct(origin: ProductOrigin, resolved: ResolvedProduct): void {
    store.setState({ status: "ready", origin, resolved: addEntryState(resolved) }, true);
  }

  /** Keeps the pack's dates, and any change warning that is already on screen. */
  function replaceContent(resolved: ResolvedProduct): void {
    const state = store.getState();
    const shownCode = getShownCode(state);
    if (shownCode === null || !isSameCode(shownCode, resolved.code)) return;
    if (state.status !== "ready") {
      showProduct("history", resolved);
      return;
    }
    const changes = mergeChanges(state.resolved.changes, resolved.changes);
    showProduct(state.origin, { ...resolved, code: shownCode, changes });
  }

  function showSavedProduct(codeId: string): void {
    const record = history.records.getState().records.get(codeId);
    if (record === undefined) {
      store.setState({ status: "empty" }, true);
      return;
    }
    const code = getSavedCode(record);
    const resolved = resolveSavedCopy(record, code);
    if (resolved !== null) showProduct("history", resolved);
    else store.setState({ status: "damaged", code, productName: record.productName }, true);
  }

  async function refreshProduct(): Promise<void> {
    const code = getShownCode(store.getState());
    if (code === null || findEntry(history.records.getState().records, code) === null) return;
    const outcome = await history.refreshEntry(code.codeId);
    if (outcome?.status === "refreshed") replaceContent(outcome.resolved);
  }

  history.records.subscribe(() => {
    const state = store.getState();
    if (state.status !== "ready") return;
    const resolved = addEntryState(state.resolved);
    if (resolved !== state.resolved) store.setState({ ...state, resolved }, true);
  });

  return {
    store,
    showScannedProduct: (resolved) => showProduct("scan", resolved),
    updateScannedProduct(resolved) {
      const state = store.getState();
      if (state.status === "ready" && state.origin === "scan") replaceContent(resolved);
    },
    showSavedProduct,
    refreshProduct,
  };
}
