import type { i18n as I18n } from "i18next";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { AnnouncementQueue } from "@/feedback/announcement";
import type { Services } from "@/services/services";
import type { Settings } from "@/settings/settings";
import { getAllergenNotices } from "./allergen-notices";
import { getChangeNotices } from "./change-notices";
import { getContentErrorMessage } from "./content-error-message";
import { startHistoryAcquisition } from "./history-acquisition";
import { createHistoryRefresh, type RefreshOutcome, type RefreshStates } from "./history-refresh";
import { hasChanges, NO_CHANGES } from "./product-changes";
import { isAllergenMatch } from "./product-notice";
import type { ScanHistory } from "./product-resolution";
import {
  createRecordRepository,
  type RecordsState,
  type RecordUpdate,
  type WriteResult,
} from "./record-repository";
import { restoreRecord } from "./record-updates";
import type { ScanRecord } from "./scan-record";

export interface StorageFailure {
  kind: "save" | "blocked" | "delete" | "restore" | "clear";
  /** Null for an operation on several entries. */
  codeId: string | null;
}

/** Whether the failure belongs to a row's own action, and is shown in that row. */
export function isRowFailure({ kind }: StorageFailure): boolean {
  return kind === "delete" || kind === "restore";
}

interface HistoryStatus {
  /** The deletion that Undo would restore. */
  deletedRecord: ScanRecord | null;
  /** The latest failure, until it is dismissed or the same entry is written. */
  failure: StorageFailure | null;
}

/** No method rejects. One that resolves with false has announced why, and set `failure`. */
export interface History extends ScanHistory {
  records: StoreApi<RecordsState>;
  status: StoreApi<HistoryStatus>;
  refreshStates: StoreApi<RefreshStates>;
  loadRecords(): Promise<void>;
  deleteEntry(codeId: string): Promise<boolean>;
  undoDeletion(): Promise<boolean>;
  /** Removes every entry with its note, unreadable ones included. It cannot be undone. */
  clearEntries(): Promise<boolean>;
  removeUnreadableEntries(): Promise<boolean>;
  /** An empty `note` removes the note. */
  saveNote(codeId: string, note: string): Promise<boolean>;
  refreshEntry(codeId: string): Promise<RefreshOutcome | null>;
  markChangesSeen(codeId: string): Promise<void>;
  /** Ends Undo, and forgets failures and Refresh outcomes. */
  dismissMessages(): void;
}

export interface HistoryDependencies extends Pick<
  Services,
  "storage" | "clock" | "contentClient" | "createUuid"
> {
  settings: StoreApi<Settings>;
  i18n: I18n;
  announcements: Pick<AnnouncementQueue, "announce">;
}

/** Reads nothing until a scan or the History screen needs it. */
export function createHistory(dependencies: HistoryDependencies): History {
  const { storage, settings, i18n, announcements } = dependencies;
  const repository = createRecordRepository(storage);
  const status = createStore<HistoryStatus>(() => ({ deletedRecord: null, failure: null }));
  const refresh = createHistoryRefresh({ ...dependencies, repository, saveRecord });

  function announce(topic: string, delivery: "queue" | "interrupt", sentences: string[]): void {
    const utterances = sentences.map((text) => ({ text, language: i18n.language }));
    announcements.announce({
      topic,
      priority: "essential",
      delivery,
      getUtterances: () => utterances,
    });
  }

  function reportFailure(failure: StorageFailure): false {
    status.setState({ failure });
    announce("history-failure", "queue", [i18n.t(`history.failure.${failure.kind}`)]);
    return false;
  }

  function reportSuccess(message: string): true {
    status.setState({ failure: null });
    announce("history-action", "interrupt", [message]);
    return true;
  }

  /** Every write of scanned or typed data passes through here. */
  async function saveRecord(codeId: string, update: RecordUpdate): Promise<WriteResult> {
    if (!settings.getState().keepHistory) return "unchanged";
    let isNewRecord = false;
    const result = await repository.updateRecord(codeId, (record) => {
      isNewRecord = record === null;
      // The setting can change while this write waits for earlier ones.
      return settings.getState().keepHistory ? update(record) : null;
    });
    if (result === "failed") reportFailure({ kind: "save", codeId });
    if (result === "blocked") reportFailure({ kind: "blocked", codeId });
    if (result !== "written") return result;
    if (status.getState().failure?.codeId === codeId) status.setState({ failure: null });
    if (isNewRecord) await evictRecords(codeId);
    return result;
  }

  async function evictRecords(keptCodeId: string): Promise<void> {
    if (!(await repository.evictRecords(keptCodeId)))
      reportFailure({ kind: "clear", codeId: null });
  }

  async function deleteEntry(codeId: string): Promise<boolean> {
    const record = await repository.readRecord(codeId);
    if (record === null) return true;
    if (!(await repository.removeRecords([codeId])))
      return reportFailure({ kind: "delete", codeId });
    status.setState({ deletedRecord: record });
    return reportSuccess(i18n.t("history.deleted", { name: record.productName }));
  }

  async function undoDeletion(): Promise<boolean> {
    const { deletedRecord } = status.getState();
    if (deletedRecord === null) return true;
    const { codeId, productName } = deletedRecord;
    // Cleared first, so that a second press cannot restore the record into itself.
    status.setState({ deletedRecord: null });
    const result = await repository.updateRecord(codeId, (current) =>
      restoreRecord(deletedRecord, current),
    );
    if (result !== "written") {
      status.setState({ deletedRecord });
      return reportFailure({ kind: "restore", codeId });
    }
    reportSuccess(i18n.t("history.restored", { name: productName }));
    await evictRecords(codeId);
    return true;
  }

  async function clearEntries(): Promise<boolean> {
    status.setState({ deletedRecord: null });
    if (!(await repository.removeAllRecords()))
      return reportFailure({ kind: "clear", codeId: null });
    return reportSuccess(i18n.t("history.cleared"));
  }

  async function removeUnreadableEntries(): Promise<boolean> {
    const codeIds = [...repository.store.getState().unreadableCodeIds];
    if (!(await repository.removeRecords(codeIds))) {
      return reportFailure({ kind: "clear", codeId: null });
    }
    return reportSuccess(i18n.t("history.unreadable.removed"));
  }

  async function saveNote(codeId: string, typedNote: string): Promise<boolean> {
    const note = typedNote.trim().replace(/\s+/g, " ");
    const result = await saveRecord(codeId, (record) => record && { ...record, note });
    if (result !== "written") return reportFailure({ kind: "save", codeId });
    return reportSuccess(i18n.t(note === "" ? "details.note.removed" : "details.note.saved"));
  }

  function getRefreshSentences(outcome: RefreshOutcome): string[] {
    if (outcome.status === "failed") return [getContentErrorMessage(outcome.errorKind, i18n)];
    const { product, changes } = outcome.resolved;
    const allergenNotices = getAllergenNotices(product, settings.getState().allergenAlerts, i18n);
    const notices = [
      ...allergenNotices.filter(isAllergenMatch),
      ...getChangeNotices(changes, i18n),
    ];
    return [
      i18n.t("history.refreshedProduct", { name: product.name }),
      ...notices.map(({ text }) => text),
    ];
  }

  async function refreshEntry(codeId: string): Promise<RefreshOutcome | null> {
    const outcome = await refresh.refreshEntry(codeId);
    if (outcome !== null) announce(`refresh:${codeId}`, "queue", getRefreshSentences(outcome));
    return outcome;
  }

  async function markChangesSeen(codeId: string): Promise<void> {
    await saveRecord(codeId, (record) => {
      if (record === null || !hasChanges(record.unseenChanges)) return null;
      return { ...record, unseenChanges: NO_CHANGES };
    });
  }

  return {
    records: repository.store,
    status,
    refreshStates: refresh.store,
    startAcquisition: (code) =>
      startHistoryAcquisition(code, { ...dependencies, repository, saveRecord }),
    loadRecords: repository.loadRecords,
    deleteEntry,
    undoDeletion,
    clearEntries,
    removeUnreadableEntries,
    saveNote,
    refreshEntry,
    markChangesSeen,
    dismissMessages() {
      status.setState({ deletedRecord: null, failure: null });
      refresh.clearOutcomes();
    },
  };
}
