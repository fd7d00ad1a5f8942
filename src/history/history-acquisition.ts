import type { DecodedCode } from "@/label-format/decoded-code";
import type { ProductInfo } from "@/product/product-info";
import type { Clock } from "@/time/clock";
import { NO_CHANGES } from "./product-changes";
import type { HistoryAcquisition, ResolvedProduct } from "./product-resolution";
import type { RecordRepository, RecordUpdate, WriteResult } from "./record-repository";
import {
  addScan,
  createRecord,
  getUnseenChanges,
  replaceContent,
  type FetchedContent,
} from "./record-updates";
import { resolveSavedCopy, type ScanRecord } from "./scan-record";

interface AcquisitionDependencies {
  repository: RecordRepository;
  clock: Clock;
  createUuid(): string;
  /** Writes unless Keep history is off, and reports a failure to the user. */
  saveRecord(codeId: string, update: RecordUpdate): Promise<WriteResult>;
}

export async function startHistoryAcquisition(
  code: DecodedCode,
  { repository, clock, createUuid, saveRecord }: AcquisitionDependencies,
): Promise<HistoryAcquisition> {
  const scannedAt = clock.getDate().toISOString();
  const initialRecord = await repository.readRecord(code.codeId);
  let fetchedContent: FetchedContent | null = null;
  // What storage has confirmed. A later save repeats only the parts whose write failed.
  let isScanSaved = false;
  let savedContent: FetchedContent | null = null;
  let lastSave: Promise<void> = Promise.resolve();

  function updateExistingRecord(record: ScanRecord, content: FetchedContent | null) {
    const isContentNew = content !== null && content !== savedContent;
    if (record.host !== code.host || (isScanSaved && !isContentNew)) return null;
    const countedRecord = isScanSaved ? record : addScan(record, code, scannedAt);
    return isContentNew ? replaceContent(countedRecord, content) : countedRecord;
  }

  /** `initialContent` is the content of the entry to create if there is none. */
  async function saveAcquisition(initialContent: FetchedContent | null): Promise<void> {
    const content = fetchedContent;
    const result = await saveRecord(code.codeId, (record) => {
      if (record !== null) return updateExistingRecord(record, content);
      if (initialContent === null) return null;
      return createRecord({ id: createUuid(), code, content: initialContent, scannedAt });
    });
    if (result !== "written") return;
    isScanSaved = true;
    savedContent = content;
  }

  function enqueueSave(initialContent: FetchedContent | null): void {
    lastSave = lastSave.then(() => saveAcquisition(initialContent));
  }

  function resolveFetchedProduct(product: ProductInfo): ResolvedProduct {
    const fetchedAt = clock.getDate().toISOString();
    fetchedContent = { product, contentUrl: code.contentUrl, fetchedAt };
    const unsavedProduct: ResolvedProduct = {
      code,
      product,
      fetchedAt,
      isSavedCopy: false,
      note: "",
      changes: NO_CHANGES,
      conflictingHost: null,
    };
    const record = repository.store.getState().records.get(code.codeId);
    if (record === undefined) return unsavedProduct;
    if (record.host !== code.host) return { ...unsavedProduct, conflictingHost: record.host };
    enqueueSave(null);
    return { ...unsavedProduct, note: record.note, changes: getUnseenChanges(record, product) };
  }

  function saveOpenedProduct({ product, fetchedAt }: ResolvedProduct): void {
    enqueueSave(fetchedContent ?? { product, contentUrl: code.contentUrl, fetchedAt });
  }

  const isRescan = initialRecord?.host === code.host;
  if (isRescan) enqueueSave(null);
  return {
    savedCopy: isRescan ? resolveSavedCopy(initialRecord, code) : null,
    resolveFetchedProduct,
    saveOpenedProduct,
  };
}
