import { NO_CHANGES } from "@/history/product-changes";
import type { ResolvedProduct } from "@/history/product-resolution";
import { RECORD_KEY_PREFIX } from "@/history/record-repository";
import { createRecord } from "@/history/record-updates";
import type { ScanRecord } from "@/history/scan-record";
import type { DecodedCode } from "@/label-format/decoded-code";
import type { ProductInfo, Section } from "@/product/product-info";

const DEFAULT_TIME = "2027-03-12T10:00:00.000Z";

export function createCode(overrides: Partial<DecodedCode> = {}): DecodedCode {
  const { codeId = "oats", host = "packs.example.com" } = overrides;
  const contentUrl = `https://${host}/aqr/${codeId}`;
  return {
    rawPayload: contentUrl,
    contentUrl,
    host,
    codeId,
    moduleSizeMm: 25,
    categoryHint: null,
    packDates: { useBy: null, bestBefore: null },
    ...overrides,
  };
}

export function createSection(key: string, body: string | string[]): Section {
  const title = key[0].toUpperCase() + key.slice(1);
  return typeof body === "string"
    ? { key, title, kind: "text", body }
    : { key, title, kind: "list", body };
}

export function createProduct(overrides: Partial<ProductInfo> = {}): ProductInfo {
  return {
    codeId: "oats",
    language: "en",
    name: "Rolled oats",
    brand: "Mill Lane",
    category: "food",
    packSize: "500 g",
    sections: [createSection("allergens", ["Contains gluten"])],
    updatedAt: null,
    ...overrides,
  };
}

export function createResolvedProduct(overrides: Partial<ResolvedProduct> = {}): ResolvedProduct {
  return {
    code: createCode(),
    product: createProduct(),
    fetchedAt: DEFAULT_TIME,
    isSavedCopy: false,
    note: "",
    changes: NO_CHANGES,
    conflictingHost: null,
    ...overrides,
  };
}

export function createScanRecord(
  product: ProductInfo,
  overrides: Partial<ScanRecord> = {},
): ScanRecord {
  const code = createCode({ codeId: product.codeId });
  const content = { product, contentUrl: code.contentUrl, fetchedAt: DEFAULT_TIME };
  const record = createRecord({ id: `id-${code.codeId}`, code, content, scannedAt: DEFAULT_TIME });
  return { ...record, ...overrides };
}

export function createStorageEntries(records: readonly ScanRecord[]): Record<string, string> {
  return Object.fromEntries(
    records.map((record) => [RECORD_KEY_PREFIX + record.codeId, JSON.stringify(record)]),
  );
}

/** Records `item-0` to `item-<count - 1>`, scanned a minute apart, the first one earliest. */
export function createNumberedRecords(count: number): ScanRecord[] {
  return Array.from({ length: count }, (_, index) =>
    createScanRecord(createProduct({ codeId: `item-${index}`, name: `Item ${index}` }), {
      lastScannedAt: new Date(Date.parse(DEFAULT_TIME) + index * 60_000).toISOString(),
    }),
  );
}
