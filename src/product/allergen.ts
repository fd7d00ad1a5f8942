/** The 14 allergens of Regulation (EU) No 1169/2011, Annex II, in its order. */
export const ALLERGEN_KEYS = [
  "gluten",
  "crustaceans",
  "eggs",
  "fish",
  "peanuts",
  "soy",
  "milk",
  "tree_nuts",
  "celery",
  "mustard",
  "sesame",
  "sulphites",
  "lupin",
  "molluscs",
] as const;

export type AllergenKey = (typeof ALLERGEN_KEYS)[number];

/** Strongest first. */
export const ALLERGEN_LEVELS = ["contains", "may_contain", "free_from"] as const;

export type AllergenLevel = (typeof ALLERGEN_LEVELS)[number];
