import type { DecodedCode } from "@/label-format/decoded-code";
import type { ProductInfo } from "@/product/product-info";
import { compareProducts, mergeChanges, NO_CHANGES, type ProductChanges } from "./product-changes";
import { getSavedProduct, RECORD_FORMAT_VERSION, type ScanRecord } from "./scan-record";

export interface FetchedContent {
  product: ProductInfo;
  contentUrl: string;
  fetchedAt: string;
}

interface NewRecord {
  id: string;
  code: DecodedCode;
  content: FetchedContent;
  scannedAt: string;
}

function getContentFields({ product, contentUrl, fetchedAt }: FetchedContent) {
  return {
    contentUrl,
    productName: product.name,
    category: product.category,
    language: product.language,
    contentJson: JSON.stringify(product),
    contentFetchedAt: fetchedAt,
  };
}

export function createRecord({ id, code, content, scannedAt }: NewRecord): ScanRecord {
  return {
    formatVersion: RECORD_FORMAT_VERSION,
    id,
    codeId: code.codeId,
    host: code.host,
    ...getContentFields(content),
    firstScannedAt: scannedAt,
    lastScannedAt: scannedAt,
    scanCount: 1,
    packDates: code.packDates,
    note: "",
    unseenChanges: NO_CHANGES,
  };
}

export function addScan(record: ScanRecord, code: DecodedCode, scannedAt: string): ScanRecord {
  return {
    ...record,
    lastScannedAt: scannedAt,
    scanCount: record.scanCount + 1,
    packDates: code.packDates,
  };
}

/** Returns what `product` changes in `record`, with earlier changes that the user has not seen. */
export function getUnseenChanges(record: ScanRecord, product: ProductInfo): ProductChanges {
  // Most rescans bring identical content, which needs no allergen check.
  if (JSON.stringify(product) === record.contentJson) return record.unseenChanges;
  const savedProduct = getSavedProduct(record);
  if (savedProduct === null) return record.unseenChanges;
  return mergeChanges(record.unseenChanges, compareProducts(savedProduct, product));
}

export function replaceContent(record: ScanRecord, content: FetchedContent): ScanRecord {
  return {
    ...record,
    ...getContentFields(content),
    unseenChanges: getUnseenChanges(record, content.product),
  };
}

/** Undoes a deletion. `current` exists if the code was saved again since. */
export function restoreRecord(deleted: ScanRecord, current: ScanRecord | null): ScanRecord {
  if (current === null || current.host !== deleted.host) return deleted;
  return {
    ...current,
    id: deleted.id,
    firstScannedAt: deleted.firstScannedAt,
    scanCount: deleted.scanCount + current.scanCount,
    note: [deleted.note, current.note].filter((note) => note !== "").join(" "),
  };
}
