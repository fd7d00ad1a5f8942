import { findLanguage, type Language } from "@/i18n/language";
import { ALLERGEN_KEYS, ALLERGEN_LEVELS } from "@/product/allergen";
import type { ProductInfo } from "@/product/product-info";
import type { AllergenCoverage, AllergenFinding, AllergenReport } from "./allergen-report";
import { checkSection, getTextRole, type SectionResult, type TermFinding } from "./check-section";

function getCoverage(
  product: ProductInfo,
  language: Language | null,
  results: readonly SectionResult[],
): AllergenCoverage {
  const hasText = results.some((result) => result.hasInformation);
  if (
    (hasText && product.isLanguageAssumed) ||
    results.some((result) => result.isUnsupportedLanguage)
  ) {
    return "unsupported_language";
  }
  const hasUnreadableSection = product.unreadableSections?.some((header) => {
    const textRole = getTextRole(header, language);
    return textRole === "ingredients" || textRole === "allergens" || header.key === "warnings";
  });
  if (hasUnreadableSection) return "incomplete";
  return hasText || product.declaredAllergens?.length ? "complete" : "no_information";
}

function getDistinctTerms(findings: readonly TermFinding[]): string[] {
  const termsByLowerCase = new Map<string, string>();
  for (const { term } of findings) {
    const key = term.toLowerCase();
    if (term !== "" && !termsByLowerCase.has(key)) termsByLowerCase.set(key, term);
  }
  return [...termsByLowerCase.values()];
}

function mergeFindings(termFindings: readonly TermFinding[]): AllergenFinding[] {
  return ALLERGEN_KEYS.flatMap((allergen) => {
    const candidates = termFindings.filter((finding) => finding.allergen === allergen);
    const levels = new Set(candidates.map((finding) => finding.level));
    const level = ALLERGEN_LEVELS.find((candidate) => levels.has(candidate));
    if (!level) return [];
    const matchedTerms = getDistinctTerms(candidates.filter((finding) => finding.level === level));
    return [{ allergen, level, matchedTerms }];
  });
}

/** Combines the structured allergen data and the text of `product`. The strongest level wins. */
export function checkAllergens(product: ProductInfo): AllergenReport {
  const language = findLanguage(product.language);
  const results = product.sections.map((section) => checkSection(section, language));
  const coverage = getCoverage(product, language, results);
  // Text that could not be checked could contradict a free-from claim.
  const hasUncheckedText = coverage === "incomplete" || coverage === "unsupported_language";
  const textFindings = results
    .flatMap((result) => result.findings)
    .filter(({ level }) => level !== "free_from" || !hasUncheckedText);
  const declaredFindings = (product.declaredAllergens ?? []).map(({ allergen, level }) => ({
    allergen,
    level,
    term: "",
  }));
  return { coverage, findings: mergeFindings([...declaredFindings, ...textFindings]) };
}
