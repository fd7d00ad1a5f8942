export const CATEGORY_KEYS = [
  "food",
  "drink",
  "household",
  "personal_care",
  "medicine",
  "other",
] as const;

export type CategoryKey = (typeof CATEGORY_KEYS)[number];
