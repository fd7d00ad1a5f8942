import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useHistory } from "./history-context";
import { compareByLastScan, type ScanRecord } from "./scan-record";
import { searchRecords } from "./search-records";

export interface HistoryList {
  isLoading: boolean;
  /** Every readable entry, whatever the query. */
  entryCount: number;
  /** The entries that match the query, newest first. */
  matches: readonly ScanRecord[];
  /** `matches`, with the deleted record at its former position. */
  rows: readonly ScanRecord[];
  deletedRecord: ScanRecord | null;
}

/** Loads History for as long as its screen is mounted. */
export function useHistoryList(query: string): HistoryList {
  const { i18n } = useTranslation();
  const history = useHistory();
  // Batches arrive in key order, so a partial list would keep rearranging itself.
  const records = useStore(history.records, (state) =>
    state.loadStatus === "idle" || state.loadStatus === "loading" ? null : state.records,
  );
  const deletedRecord = useStore(history.status, (status) => status.deletedRecord);

  useEffect(() => {
    void history.loadRecords();
    return () => history.dismissMessages();
  }, [history]);

  const entries = useMemo(() => [...(records?.values() ?? [])].sort(compareByLastScan), [records]);
  return useMemo(() => {
    const matches = searchRecords(entries, query, i18n);
    const rows = deletedRecord ? [...matches, deletedRecord].sort(compareByLastScan) : matches;
    return {
      isLoading: records === null,
      entryCount: entries.length,
      matches,
      rows,
      deletedRecord,
    };
  }, [records, entries, query, i18n, deletedRecord]);
}
