import { z } from "zod";
import { CATEGORY_KEYS } from "@/label-format/category";
import { DEFAULT_QR_WIDTH_MM, type DecodedCode } from "@/label-format/decoded-code";
import { productInfoSchema, type ProductInfo } from "@/product/product-info";
import type { ResolvedProduct } from "./product-resolution";

export const RECORD_FORMAT_VERSION = 1;

/** In UTF-16 code units. A note is spoken with every scan of its product, so it stays short. */
export const MAX_NOTE_LENGTH = 200;

const scanRecordSchema = z.object({
  formatVersion: z.literal(RECORD_FORMAT_VERSION),
  id: z.string(),
  codeId: z.string(),
  contentUrl: z.string(),
  host: z.string(),
  productName: z.string(),
  category: z.enum(CATEGORY_KEYS),
  language: z.string(),
  firstScannedAt: z.iso.datetime(),
  lastScannedAt: z.iso.datetime(),
  scanCount: z.int().positive(),
  /** A `ProductInfo`. It is parsed on first use, because the list needs few of them. */
  contentJson: z.string(),
  contentFetchedAt: z.iso.datetime(),
  /** Dates of the pack that was scanned last. */
  packDates: z.object({ useBy: z.iso.date().nullable(), bestBefore: z.iso.date().nullable() }),
  note: z.string(),
  /** Changes that a rescan or Refresh has stored and that Details has not shown yet. */
  unseenChanges: z.object({ allergens: z.boolean(), warnings: z.boolean() }),
});

export type ScanRecord = z.infer<typeof scanRecordSchema>;

function parseJson<Value>(json: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.safeParse(JSON.parse(json)).data ?? null;
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}

/** Returns null for a damaged value, and for a format version that this release does not know. */
export function parseScanRecord(storedValue: string): ScanRecord | null {
  return parseJson(storedValue, scanRecordSchema);
}

const productCache = new WeakMap<ScanRecord, ProductInfo | null>();

/** Returns null when `record.contentJson` is damaged. A rescan or Refresh repairs that. */
export function getSavedProduct(record: ScanRecord): ProductInfo | null {
  if (!productCache.has(record)) {
    productCache.set(record, parseJson(record.contentJson, productInfoSchema));
  }
  return productCache.get(record) ?? null;
}

/** Rebuilds the last scanned code. Its payload is not stored, as it can hold a serial number. */
export function getSavedCode(record: ScanRecord): DecodedCode {
  return {
    rawPayload: record.contentUrl,
    contentUrl: record.contentUrl,
    host: record.host,
    codeId: record.codeId,
    moduleSizeMm: DEFAULT_QR_WIDTH_MM,
    categoryHint: record.category,
    packDates: record.packDates,
  };
}

export function resolveSavedCopy(record: ScanRecord, code: DecodedCode): ResolvedProduct | null {
  const product = getSavedProduct(record);
  if (product === null) return null;
  return {
    code,
    product,
    fetchedAt: record.contentFetchedAt,
    isSavedCopy: true,
    note: record.note,
    changes: record.unseenChanges,
    conflictingHost: null,
  };
}

/** Orders the most recently scanned record first. UTC times in ISO form sort as strings. */
export function compareByLastScan(first: ScanRecord, second: ScanRecord): number {
  if (first.lastScannedAt !== second.lastScannedAt) {
    return first.lastScannedAt > second.lastScannedAt ? -1 : 1;
  }
  return first.codeId < second.codeId ? -1 : 1;
}
