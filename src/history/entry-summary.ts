import type { i18n as I18n } from "i18next";
import { formatRelativeDate } from "@/i18n/formats";
import type { AllergenKey } from "@/product/allergen";
import { formatAllergenStatement, getAllergenNotices } from "./allergen-notices";
import { getChangeNotices } from "./change-notices";
import { getPackDateNotices } from "./pack-date-notices";
import { createNotice, getNoteNotices, type ProductNotice } from "./product-notice";
import { getSavedProduct, type ScanRecord } from "./scan-record";

/** What a History row says below the product's name, in order. */
export interface EntrySummary {
  warnings: ProductNotice[];
  /** Category and relative date of the last scan. */
  description: string;
  remarks: ProductNotice[];
}

interface SummaryContext {
  i18n: I18n;
  now: Date;
  allergenAlerts: readonly AllergenKey[];
}

function getRowAllergenNotices(record: ScanRecord, { allergenAlerts, i18n }: SummaryContext) {
  // Without alerts, a row does not need its content parsed.
  if (allergenAlerts.length === 0) return [];
  const product = getSavedProduct(record);
  if (product === null) {
    const text = formatAllergenStatement("incomplete", allergenAlerts, i18n);
    return [createNotice("allergen_unchecked", "warning", text)];
  }
  const notices = getAllergenNotices(product, allergenAlerts, i18n);
  return notices.filter(({ severity }) => severity !== "info");
}

/** Many products cannot be checked, and as warnings they would hide the matches in the list. */
function isWarning({ kind, severity }: ProductNotice): boolean {
  return severity !== "info" && kind !== "allergen_unchecked";
}

export function createEntrySummary(record: ScanRecord, context: SummaryContext): EntrySummary {
  const { i18n, now } = context;
  const category = i18n.t(`common.categories.${record.category}`);
  const relativeDate = formatRelativeDate(new Date(record.lastScannedAt), now, i18n.language);
  const notices = [
    ...getRowAllergenNotices(record, context),
    ...getPackDateNotices(record.packDates, { i18n, now, origin: "history" }),
    ...getChangeNotices(record.unseenChanges, i18n),
    ...getNoteNotices(record.note, i18n),
  ];
  return {
    warnings: notices.filter(isWarning),
    description: `${category}, ${relativeDate}`,
    remarks: notices.filter((notice) => !isWarning(notice)),
  };
}
