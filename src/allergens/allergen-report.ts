import type { AllergenKey, AllergenLevel } from "@/product/allergen";

export interface AllergenFinding {
  allergen: AllergenKey;
  level: AllergenLevel;
  /** The label's words that gave this level, as written. Empty for structured data alone. */
  matchedTerms: string[];
}

/**
 * What the absence of a finding means:
 * - `complete`: all ingredient and allergen information was checked, and does not mention it.
 * - `no_information`: the product has no ingredient or allergen information.
 * - `unsupported_language`: the text is in a language without a term list.
 * - `incomplete`: a section could not be read, so it could not be checked.
 */
export type AllergenCoverage =
  | "complete"
  | "no_information"
  | "unsupported_language"
  | "incomplete";

export interface AllergenReport {
  coverage: AllergenCoverage;
  /** At most one per allergen, at its strongest level, in the order of `ALLERGEN_KEYS`. */
  findings: AllergenFinding[];
}
