import type { i18n as I18n } from "i18next";
import { formatCalendarDate } from "@/i18n/formats";
import type { PackDates } from "@/label-format/decoded-code";
import { createDetailsOnlyNotice, createNotice, type ProductNotice } from "./product-notice";

/** Where the user met the product. Only after a scan is its pack the one in the user's hand. */
export type ProductOrigin = "scan" | "history";

export interface PackDateContext {
  i18n: I18n;
  now: Date;
  origin: ProductOrigin;
}

/** A pack can be used until the end of its use-by day, in local time. */
function hasDatePassed(isoDate: string, now: Date): boolean {
  return Date.parse(isoDate) < Date.UTC(now.getFullYear(), now.getMonth(), now.getDate());
}

export function getPackDateNotices(
  { useBy, bestBefore }: PackDates,
  { i18n, now, origin }: PackDateContext,
): ProductNotice[] {
  function formatPackDate(kind: "use_by" | "use_by_passed" | "best_before", isoDate: string) {
    const date = formatCalendarDate(isoDate, i18n.language);
    return i18n.t(`details.packDates.${origin}.${kind}`, { date });
  }

  const notices: ProductNotice[] = [];
  if (useBy !== null) {
    notices.push(
      hasDatePassed(useBy, now)
        ? createNotice("use_by_passed", "danger", formatPackDate("use_by_passed", useBy))
        : createDetailsOnlyNotice("use_by", formatPackDate("use_by", useBy)),
    );
  }
  if (bestBefore !== null) {
    notices.push(createDetailsOnlyNotice("best_before", formatPackDate("best_before", bestBefore)));
  }
  return notices;
}
