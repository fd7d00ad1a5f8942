import { checkAllergens } from "@/allergens/check-allergens";
import type { ProductInfo } from "@/product/product-info";

export interface TimingInput {
  products: ProductInfo[];
  repeatCount: number;
}

/** Returns the mean milliseconds of `checkAllergens` for each product. Runs on Node and Hermes. */
export function measureAllergenChecks({ products, repeatCount }: TimingInput): number[] {
  return products.map((product) => {
    const startTime = Date.now();
    for (let count = 0; count < repeatCount; count += 1) checkAllergens(product);
    return (Date.now() - startTime) / repeatCount;
  });
}
