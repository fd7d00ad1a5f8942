import type { AllergenReport } from "@/allergens/allergen-report";
import { checkAllergens } from "@/allergens/check-allergens";
import type { ProductInfo } from "@/product/product-info";

const reports = new WeakMap<ProductInfo, AllergenReport>();

/**
 * Checks a product once for speech, screens and comparison. Reports are not stored, so that
 * improved term lists also apply to products that were saved earlier.
 */
export function getAllergenReport(product: ProductInfo): AllergenReport {
  const report = reports.get(product) ?? checkAllergens(product);
  reports.set(product, report);
  return report;
}
