import type { Language } from "@/i18n/language";
import type { DecodedCode } from "@/label-format/decoded-code";
import type { ProductInfo } from "./product-info";

export interface ContentRequest {
  code: Pick<DecodedCode, "contentUrl" | "codeId" | "categoryHint">;
  language: Language;
  signal: AbortSignal;
}

export interface ContentClient {
  /**
   * Resolves with the product in `language`, else in English, else in the language that the host
   * has. Rejects with `ContentError` only.
   */
  fetchProduct(request: ContentRequest): Promise<ProductInfo>;
}
