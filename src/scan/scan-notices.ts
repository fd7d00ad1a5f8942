import type { i18n as I18n } from "i18next";
import { findEntry } from "@/details/details-store";
import { getProductNotices } from "@/details/product-notices";
import type { ProductNotice } from "@/history/product-notice";
import type { ScanRecord } from "@/history/scan-record";
import type { AllergenKey } from "@/product/allergen";
import type { ReadyProgress } from "./acquisition/acquisition";

export interface ScanNoticeContext {
  i18n: I18n;
  allergenAlerts: readonly AllergenKey[];
  records: ReadonlyMap<string, ScanRecord>;
  now: Date;
}

/** Returns the notices that Scan speaks after the product's name and shows below it. */
export function getScanNotices(
  { resolved, source }: ReadyProgress,
  { records, ...context }: ScanNoticeContext,
): ProductNotice[] {
  // The user can edit the note in Details while Scan still holds the product.
  const note = findEntry(records, resolved.code)?.note ?? "";
  return getProductNotices({ ...resolved, note }, { ...context, origin: "scan" }).filter(
    ({ kind, isSpokenWithName }) =>
      isSpokenWithName || (kind === "saved_copy" && source === "fallback"),
  );
}
