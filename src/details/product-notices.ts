import type { i18n as I18n } from "i18next";
import { getAllergenNotices } from "@/history/allergen-notices";
import { getChangeNotices } from "@/history/change-notices";
import { getPackDateNotices, type PackDateContext } from "@/history/pack-date-notices";
import {
  createDetailsOnlyNotice,
  createNotice,
  getNoteNotices,
  type ProductNotice,
} from "@/history/product-notice";
import type { ResolvedProduct } from "@/history/product-resolution";
import { formatDate } from "@/i18n/formats";
import { RESOURCES } from "@/i18n/resources";
import type { AllergenKey } from "@/product/allergen";

export interface NoticeContext extends PackDateContext {
  allergenAlerts: readonly AllergenKey[];
}

/** Hermes lacks `Intl.DisplayNames`, so the resources name the languages. */
const LANGUAGE_NAMES = RESOURCES.en.details.languageNames;

function hasLanguageName(language: string): language is keyof typeof LANGUAGE_NAMES {
  return Object.hasOwn(LANGUAGE_NAMES, language);
}

function formatFallbackLanguage(language: string, i18n: I18n): string {
  if (!hasLanguageName(language)) return i18n.t("details.shownInOtherLanguage", { language });
  return i18n.t("details.shownIn", { language: i18n.t(`details.languageNames.${language}`) });
}

/** Returns every sentence that accompanies the product's name, in speaking order. */
export function getProductNotices(
  { code, product, changes, conflictingHost, note, isSavedCopy, fetchedAt }: ResolvedProduct,
  context: NoticeContext,
): ProductNotice[] {
  const { i18n, allergenAlerts } = context;
  const notices = [
    ...getAllergenNotices(product, allergenAlerts, i18n),
    ...getPackDateNotices(code.packDates, context),
    ...getChangeNotices(changes, i18n),
  ];
  if (conflictingHost !== null) {
    const text = i18n.t("details.otherHost", { host: code.host, savedHost: conflictingHost });
    notices.push(createNotice("other_host", "warning", text));
  }
  notices.push(...getNoteNotices(note, i18n));
  if (isSavedCopy) {
    // Every rescan is announced from the saved copy while its fetch runs, so this is not spoken.
    const date = formatDate(new Date(fetchedAt), i18n.language);
    notices.push(createDetailsOnlyNotice("saved_copy", i18n.t("details.savedCopy", { date })));
  }
  if (product.language !== i18n.language) {
    const text = formatFallbackLanguage(product.language, i18n);
    notices.push(createNotice("fallback_language", "info", text));
  }
  return notices;
}
