import { checkAllergens } from "@/allergens/check-allergens";
import { parsePayload } from "@/label-format/payload";
import type { ProductInfo } from "@/product/product-info";
import { measureParse } from "../../scripts/content-benchmark/measure-parse";

interface Samples {
  payloads: string[];
  bodies: Uint8Array[];
  products: ProductInfo[];
}

/** One entry serves all three comparisons, because bundling for Hermes takes seconds. */
export async function parseSamples({ payloads, bodies, products }: Samples) {
  const context = { code: null, requestedLanguage: "de", documentLanguage: null } as const;
  const results = await Promise.all(bodies.map((body) => measureParse({ body, context })));
  return {
    codes: payloads.map((payload) => parsePayload(payload)),
    contents: results.map(({ outcome }) => outcome),
    allergenReports: products.map((product) => checkAllergens(product)),
  };
}
