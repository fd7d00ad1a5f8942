import type { ProductInfo, SectionKey } from "@/product/product-info";
import { getAllergenReport } from "./allergen-report-cache";
import { getSectionLines } from "./section-lines";

export interface ProductChanges {
  allergens: boolean;
  warnings: boolean;
}

export const NO_CHANGES: ProductChanges = { allergens: false, warnings: false };

export function hasChanges(changes: ProductChanges): boolean {
  return changes.allergens || changes.warnings;
}

export function mergeChanges(first: ProductChanges, second: ProductChanges): ProductChanges {
  return {
    allergens: first.allergens || second.allergens,
    warnings: first.warnings || second.warnings,
  };
}

/** Returns the section's lines without differences in order, case, spacing or a final stop. */
function getComparableLines(product: ProductInfo, key: SectionKey): string[] {
  return product.sections
    .filter((section) => section.key === key)
    .flatMap(getSectionLines)
    .map((line) => line.normalize().toLowerCase().replace(/\s+/g, " ").replace(/ ?\.$/, ""))
    .sort();
}

function getComparableFindings(product: ProductInfo): string {
  const { findings } = getAllergenReport(product);
  return findings.map(({ allergen, level }) => `${allergen}:${level}`).join();
}

function hasSectionChanged(saved: ProductInfo, fetched: ProductInfo, key: SectionKey): boolean {
  const savedLines = getComparableLines(saved, key);
  const fetchedLines = getComparableLines(fetched, key);
  if (saved.language === fetched.language) return savedLines.join(" ") !== fetchedLines.join(" ");
  // Translations cannot be compared by text, so a new revision counts as a possible change.
  const isNewRevision = saved.updatedAt !== fetched.updatedAt;
  return savedLines.length !== fetchedLines.length || (isNewRevision && savedLines.length > 0);
}

export function compareProducts(saved: ProductInfo, fetched: ProductInfo): ProductChanges {
  return {
    // The findings cover ingredients too; the section's text covers allergens beyond the EU's 14.
    allergens:
      hasSectionChanged(saved, fetched, "allergens") ||
      getComparableFindings(saved) !== getComparableFindings(fetched),
    warnings: hasSectionChanged(saved, fetched, "warnings"),
  };
}
