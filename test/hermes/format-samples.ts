import { createI18n } from "@/i18n/create-i18n";
import {
  formatCalendarDate,
  formatDate,
  formatList,
  formatNumber,
  formatRelativeDate,
} from "@/i18n/formats";
import { insertBreakHints } from "@/i18n/hyphenation";
import type { Language } from "@/i18n/language";
import { ALLERGEN_KEYS } from "@/product/allergen";
import { formatDistance, roundDistance } from "@/scan/guidance/distance";

const NOW = new Date(2027, 2, 15, 12);
const COUNTS = [0, 1, 2, 11, 21, 500];
const DISTANCES_M = [0.1, 0.15, 0.3, 0.45, 1, 1.5, 2, 3.5];
const DAY_COUNTS = [0, 1, 2, 13, 14, 59, 60, 729, 730];
const NARROW_LINE_LENGTH = 9;

function formatLanguageSamples(language: Language) {
  const i18n = createI18n(language);
  const allergens = ALLERGEN_KEYS.map((key) => i18n.t(`common.allergens.${key}`));

  function formatDistances(units: "m" | "ft") {
    return DISTANCES_M.map((value) => formatDistance(roundDistance(value, units), units, i18n));
  }

  return {
    plurals: COUNTS.map((count) => i18n.t("history.count", { count })),
    decimals: [0.75, 1, 1.25].map((value) => formatNumber(value, language)),
    metres: formatDistances("m"),
    feet: formatDistances("ft"),
    lists: [1, 2, 3, 14].map((length) => formatList(allergens.slice(0, length), language)),
    dates: [formatDate(NOW, language), formatCalendarDate("2028-02-29", language)],
    relativeDates: DAY_COUNTS.map((dayCount) =>
      formatRelativeDate(new Date(2027, 2, 15 - dayCount), NOW, language),
    ),
    hyphenation: insertBreakHints(i18n.t("settings.saveFailed"), language, NARROW_LINE_LENGTH),
  };
}

export function formatSamples(languages: readonly Language[]) {
  return Object.fromEntries(languages.map((code) => [code, formatLanguageSamples(code)]));
}
