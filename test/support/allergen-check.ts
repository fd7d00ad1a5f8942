import { checkAllergens } from "@/allergens/check-allergens";
import type { AllergenReport } from "@/allergens/allergen-report";
import type { ProductInfo, Section } from "@/product/product-info";
import { createProduct } from "../history/product-builders";

const LEVEL_SIGNS = { contains: "+", may_contain: "?", free_from: "-" };

export function checkProduct(overrides: Partial<ProductInfo>): AllergenReport {
  return checkAllergens(createProduct({ name: "Sample", brand: "", sections: [], ...overrides }));
}

export function createTextSection(key: string, body: string, title = ""): Section {
  return { key, title, kind: "text", body };
}

/** Writes findings in alphabetical order, as `+milk` (contains), `?soy` (may) or `-eggs` (free). */
export function formatFindings({ findings }: AllergenReport): string {
  return [...findings]
    .sort((a, b) => a.allergen.localeCompare(b.allergen))
    .map(({ allergen, level }) => LEVEL_SIGNS[level] + allergen)
    .join(" ");
}

export function checkText(language: string, key: string, body: string): string {
  return formatFindings(checkProduct({ language, sections: [createTextSection(key, body)] }));
}
