import type { i18n as I18n } from "i18next";
import type { AllergenFinding, AllergenReport } from "@/allergens/allergen-report";
import { formatList } from "@/i18n/formats";
import type { AllergenKey, AllergenLevel } from "@/product/allergen";
import type { ProductInfo } from "@/product/product-info";
import { getAllergenReport } from "./allergen-report-cache";
import { createNotice, type ProductNotice } from "./product-notice";

type AllergenStatement = AllergenLevel | AllergenReport["coverage"];

/** Words a finding's level, or what the absence of a finding means under a coverage. */
export function formatAllergenStatement(
  statement: AllergenStatement,
  allergens: readonly AllergenKey[],
  i18n: I18n,
): string {
  const names = allergens.map((allergen) => i18n.t(`common.allergens.${allergen}`));
  return i18n.t(`details.allergens.${statement}`, { allergens: formatList(names, i18n.language) });
}

function getMatchNotices(findings: readonly AllergenFinding[], i18n: I18n): ProductNotice[] {
  return (["contains", "may_contain"] as const).flatMap((level) => {
    const matches = findings.filter((finding) => finding.level === level);
    if (matches.length === 0) return [];
    const allergens = matches.map(({ allergen }) => allergen);
    const text = formatAllergenStatement(level, allergens, i18n);
    const matchedTerms = [...new Set(matches.flatMap((match) => match.matchedTerms))];
    return [{ ...createNotice(`allergen_${level}`, "danger", text), matchedTerms }];
  });
}

/** Accounts for each of the user's allergens in exactly one notice, matches first. */
export function getAllergenNotices(
  product: ProductInfo,
  allergenAlerts: readonly AllergenKey[],
  i18n: I18n,
): ProductNotice[] {
  if (allergenAlerts.length === 0) return [];
  const { coverage, findings } = getAllergenReport(product);
  const levels = new Map(findings.map(({ allergen, level }) => [allergen, level]));
  const alertFindings = findings.filter(({ allergen }) => allergenAlerts.includes(allergen));
  const notices = getMatchNotices(alertFindings, i18n);

  // Text that could not be checked may contradict a free-from claim, so the claim is not repeated.
  const hasUncheckedText = coverage === "incomplete" || coverage === "unsupported_language";
  const claimed = allergenAlerts.filter((allergen) => levels.get(allergen) === "free_from");
  const unmentioned = allergenAlerts.filter((allergen) => !levels.has(allergen));
  const freeFrom = hasUncheckedText ? [] : claimed;
  const remaining = hasUncheckedText ? [...claimed, ...unmentioned] : unmentioned;
  // After a match, further allergen names would only blur the warning.
  const isSpokenWithName = notices.length === 0;

  if (freeFrom.length > 0) {
    const text = formatAllergenStatement("free_from", freeFrom, i18n);
    notices.push({ ...createNotice("allergen_free_from", "info", text), isSpokenWithName });
  }
  if (remaining.length > 0) {
    const text = formatAllergenStatement(coverage, remaining, i18n);
    notices.push(
      coverage === "complete"
        ? { ...createNotice("allergen_not_mentioned", "info", text), isSpokenWithName }
        : createNotice("allergen_unchecked", "warning", text),
    );
  }
  return notices;
}
