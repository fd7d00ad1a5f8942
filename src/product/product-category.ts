import { LANGUAGES } from "@/i18n/language";
import { RESOURCES } from "@/i18n/resources";
import { CATEGORY_KEYS, type CategoryKey } from "@/label-format/category";
import { foldTerm, indexSpellings } from "./json-value";

/** Includes the product classes of GS1 and schema.org, and the top levels of shop taxonomies. */
const OTHER_SPELLINGS: Record<CategoryKey, string[]> = {
  food: [
    "foods",
    "food items",
    "grocery",
    "groceries",
    "FoodBeverageTobaccoProduct",
    "FruitsVegetables",
    "MeatPoultry",
    "MilkButterCreamYogurtCheeseEggsSubstitutes",
    "Seafood",
    "DietarySupplement",
  ],
  drink: ["drinks", "beverage", "beverages", "Getränke", "boissons", "bevande", "bebidas"],
  household: ["household supplies", "cleaning", "cleaning products"],
  personal_care: ["cosmetics", "toiletries", "beauty"],
  medicine: ["medicines", "medication", "drug", "medicine & drugs", "Arzneimittel"],
  other: [],
};

const CATEGORIES_BY_SPELLING = indexSpellings(CATEGORY_KEYS, (category) => [
  category,
  ...OTHER_SPELLINGS[category],
  ...LANGUAGES.map((language) => RESOURCES[language].common.categories[category]),
]);

/** Whole terms only: "Food storage" is not food, and a wrong category hides an allergen notice. */
export function findCategory(term: string): CategoryKey | null {
  return CATEGORIES_BY_SPELLING.get(foldTerm(term)) ?? null;
}
