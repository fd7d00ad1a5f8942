import { createRecord } from "@/history/record-updates";
import type { ScanRecord } from "@/history/scan-record";
import type { Language } from "@/i18n/language";
import { parsePayload } from "@/label-format/payload";
import { selectTranslation } from "../../dev/fakes/fake-content-client";
import { SAMPLE_PRODUCTS, type SampleProductKey } from "../../dev/samples/sample-catalog";
import { createStorageEntries } from "../../test/history/product-builders";
import { LAUNCH_DATE } from "./preview-page";

const MS_PER_HOUR = 3_600_000;

export interface SavedProduct extends Partial<ScanRecord> {
  key: SampleProductKey;
  /** Time since the last scan. */
  ageHours?: number;
}

/** Returns a `getStorage` function that puts `savedProducts` in History. */
export function storeProducts(savedProducts: SavedProduct[]) {
  return (language: Language): Record<string, string> => {
    const records = savedProducts.map(({ key, ageHours = 2, ...recordChanges }) => {
      const sample = SAMPLE_PRODUCTS[key];
      const code = parsePayload(sample.payload);
      if (!code) throw new Error(`The payload of sample "${key}" is not accessible`);
      const scannedAt = new Date(LAUNCH_DATE.getTime() - ageHours * MS_PER_HOUR).toISOString();
      const product = selectTranslation(sample, language);
      const content = { product, contentUrl: code.contentUrl, fetchedAt: scannedAt };
      return { ...createRecord({ id: key, code, content, scannedAt }), ...recordChanges };
    });
    return createStorageEntries(records);
  };
}
