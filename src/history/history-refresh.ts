import type { i18n as I18n } from "i18next";
import { createStore, type StoreApi } from "zustand/vanilla";
import { getAppLanguage } from "@/i18n/language";
import { ContentError, type ContentErrorKind } from "@/product/content-error";
import type { Services } from "@/services/services";
import { getContentErrorMessage } from "./content-error-message";
import type { RecordRepository, RecordUpdate, WriteResult } from "./record-repository";
import { getUnseenChanges, replaceContent } from "./record-updates";
import type { ResolvedProduct } from "./product-resolution";
import { getSavedCode, type ScanRecord } from "./scan-record";

export type RefreshOutcome =
  | { status: "refreshed"; resolved: ResolvedProduct }
  | { status: "failed"; errorKind: ContentErrorKind };

export type RefreshState = { status: "refreshing" } | RefreshOutcome;

/** By `codeId`. */
export type RefreshStates = ReadonlyMap<string, RefreshState>;

export interface HistoryRefresh {
  store: StoreApi<RefreshStates>;
  /** Resolves with null if there is no such entry, or if its Refresh is already running. */
  refreshEntry(codeId: string): Promise<RefreshOutcome | null>;
  /** Forgets finished outcomes, which apply only while their screen is open. */
  clearOutcomes(): void;
}

interface RefreshDependencies extends Pick<Services, "clock" | "contentClient"> {
  i18n: I18n;
  repository: RecordRepository;
  saveRecord(codeId: string, update: RecordUpdate): Promise<WriteResult>;
}

export function formatRefreshState(state: RefreshState, i18n: I18n): string {
  if (state.status === "failed") return getContentErrorMessage(state.errorKind, i18n);
  return i18n.t(`history.${state.status}`);
}

export function createHistoryRefresh(dependencies: RefreshDependencies): HistoryRefresh {
  const { clock, contentClient, i18n, repository, saveRecord } = dependencies;
  const store = createStore<RefreshStates>(() => new Map());

  function setRefreshState(codeId: string, state: RefreshState): void {
    store.setState(new Map(store.getState()).set(codeId, state), true);
  }

  async function fetchAndSave(record: ScanRecord): Promise<RefreshOutcome> {
    const code = getSavedCode(record);
    const language = getAppLanguage(i18n);
    // The request ends by its own timeout, and its result is worth saving after the screen closes.
    const { signal } = new AbortController();
    const product = await contentClient.fetchProduct({ code, language, signal });
    const fetchedAt = clock.getDate().toISOString();
    await saveRecord(code.codeId, (current) => {
      if (current?.host !== code.host) return null;
      return replaceContent(current, { product, contentUrl: code.contentUrl, fetchedAt });
    });
    const resolved: ResolvedProduct = {
      code,
      product,
      fetchedAt,
      isSavedCopy: false,
      note: record.note,
      changes: getUnseenChanges(record, product),
      conflictingHost: null,
    };
    return { status: "refreshed", resolved };
  }

  async function refreshEntry(codeId: string): Promise<RefreshOutcome | null> {
    const record = repository.store.getState().records.get(codeId);
    if (!record || store.getState().get(codeId)?.status === "refreshing") return null;
    setRefreshState(codeId, { status: "refreshing" });
    const outcome = await fetchAndSave(record).catch((error: unknown): RefreshOutcome => {
      if (error instanceof ContentError) return { status: "failed", errorKind: error.kind };
      throw error;
    });
    setRefreshState(codeId, outcome);
    return outcome;
  }

  function clearOutcomes(): void {
    const running = [...store.getState()].filter(([, { status }]) => status === "refreshing");
    store.setState(new Map(running), true);
  }

  return { store, refreshEntry, clearOutcomes };
}
