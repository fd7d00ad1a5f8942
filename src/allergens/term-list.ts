import type { AllergenKey } from "@/product/allergen";

/**
 * Comma-separated term patterns. Matching ignores case, accents, spaces and hyphens.
 * - `milk` matches whole words, and the language's plural suffix.
 * - `*milch*` also matches inside a word, on each side that has an asterisk.
 * - `anchov{y|ies}` expands to one term per alternative.
 * - `=flour` matches only when it is a whole list item.
 * - `~wheat` matches misspellings of the word, and not the word itself.
 * - `ground_nuts` matches only as separate words.
 * - A semicolon matches a comma.
 */
export type TermPatterns = string;

export interface AllergenTerms {
  /** Names of the whole allergen group. Only these can give `free_from`. */
  names: TermPatterns;
  /** Species, products and derivatives of the allergen. */
  sources: TermPatterns;
  /** Foods that contain the allergen unless they are qualified, as in "gluten-free pasta". */
  foods?: TermPatterns;
}

/** The phrases that decide the level of the allergen terms around them. */
export interface MarkerTerms {
  /** "ingredients", "allergy advice" */
  heading: TermPatterns;
  /** "contains", "except" */
  contains: TermPatterns;
  /** "may contain", "factory" */
  trace: TermPatterns;
  /** "cannot guarantee", "not suitable": a trace marker that also cancels free-from claims. */
  doubt: TermPatterns;
  /** "not", "almost" */
  negation: TermPatterns;
  /** "free from": introduces a list. */
  freeList: TermPatterns;
  /** "without", "no": negates the next term, or answers a table row. */
  freePrefix: TermPatterns;
  /** "free" in "gluten-free" */
  freeSuffix: TermPatterns;
  /** "no added": the next term is neither an ingredient nor claimed to be absent. */
  notAdded: TermPatterns;
  /** "serve with" */
  serving: TermPatterns;
  /** "see pack": text that gives no information. */
  placeholder: TermPatterns;
  /** "and" */
  conjunction: TermPatterns;
  /** "or", "nor" */
  disjunction: TermPatterns;
  /** Words that leave the scope of a claim unchanged: "this product is". */
  filler: TermPatterns;
  /** Non-allergens that free-from lists name: "preservatives". */
  substance: TermPatterns;
}

export interface TermList {
  /** Accepted after any whole-word allergen or lookalike term. */
  pluralSuffix: string;
  /** Space-separated frequent label words that identify the language. */
  commonWords: string;
  allergens: Record<AllergenKey, AllergenTerms>;
  /** Terms that enclose an allergen term or a marker, and are neither: "buckwheat". */
  lookalikes: TermPatterns;
  markers: MarkerTerms;
}
