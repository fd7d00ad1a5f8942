import { ContentError } from "./content-error";
import { parseLanguageTag } from "./content-language";
import { MAX_BODY_BYTES } from "./content-limits";
import { scanHtmlPage, unwrapJsonLdBlock } from "./html-page";
import { mapLinkedProduct } from "./json-ld/map-product";
import { findProductCandidates } from "./json-ld/product-candidates";
import { selectProduct } from "./json-ld/select-product";
import { findLinkContexts, selectLinks } from "./linkset";
import type { ParseContext } from "./parse-context";
import { parseJson } from "./parse-json";
import type { ProductInfo } from "./product-info";
import { findProductFields, mapProductJson } from "./product-json";
import type { Task } from "./time-slicing";

/** Expo's TextDecoder is written in JavaScript. */
const BYTES_PER_STEP = 4096;
/** How far into a body its first tag may be, after a server's warnings. */
const SNIFF_LENGTH = 1024;

export type ParsedContent =
  | { kind: "product"; product: ProductInfo }
  /** URL references from a linkset, best first. */
  | { kind: "links"; links: string[] };

/**
 * Parses a response body in any supported form. The form is taken from the body, because static
 * hosts often send a wrong `Content-Type`. Throws `ContentError` only.
 */
export function* parseContent(chunks: Uint8Array[], context: ParseContext): Task<ParsedContent> {
  const text = (yield* decodeUtf8(chunks)).trim();
  yield;
  if (text.startsWith("{") || text.startsWith("[")) return yield* parseJsonBody(text, context);
  if (/<[a-z!?][\w\s>-]/i.test(text.slice(0, SNIFF_LENGTH))) {
    return { kind: "product", product: yield* parseHtmlBody(text, context) };
  }
  const problem = text === "" ? "is empty" : "is not a JSON object or HTML in UTF-8";
  throw new ContentError("malformed", `The body ${problem}`);
}

export function assertBodySize(byteCount: number) {
  if (byteCount <= MAX_BODY_BYTES) return;
  throw new ContentError("too_large", `The body is larger than ${MAX_BODY_BYTES} bytes`);
}

function* decodeUtf8(chunks: Uint8Array[]): Task<string> {
  assertBodySize(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  const decoder = new TextDecoder();
  const parts: string[] = [];
  for (const chunk of chunks) {
    for (let start = 0; start < chunk.length; start += BYTES_PER_STEP) {
      parts.push(decoder.decode(chunk.subarray(start, start + BYTES_PER_STEP), { stream: true }));
      yield;
    }
  }
  parts.push(decoder.decode());
  return parts.join("");
}

function* parseJsonBody(text: string, context: ParseContext): Task<ParsedContent> {
  const document = yield* parseJson(text);
  const linkContexts = findLinkContexts(document);
  if (linkContexts) return { kind: "links", links: yield* selectLinks(linkContexts, context) };
  const fields = findProductFields(document);
  if (fields) return { kind: "product", product: yield* mapProductJson(fields, context) };
  const candidates = yield* findProductCandidates([document], context.documentLanguage);
  if (candidates.length === 0) throw new ContentError("no_product", "The JSON has no product");
  const selection = yield* selectProduct(candidates, context.code);
  return { kind: "product", product: yield* mapLinkedProduct(selection, context) };
}

function* parseHtmlBody(html: string, context: ParseContext): Task<ProductInfo> {
  const page = yield* scanHtmlPage(html);
  const documents: unknown[] = [];
  // A broken block matters only if it is about a product; breadcrumbs and reviews often are broken.
  let productBlockError: ContentError | null = null;
  let hasUnreadAllergens = false;
  for (const [index, block] of page.jsonLdBlocks.entries()) {
    try {
      documents.push(yield* parseJson(unwrapJsonLdBlock(block)));
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
      const isTruncated = index === page.jsonLdBlocks.length - 1 && html.endsWith(block);
      if (isTruncated || block.includes("Product") || block.includes("gtin")) {
        productBlockError ??= error;
      }
      yield;
      hasUnreadAllergens ||= block.includes("llergen") || block.includes("ngredient");
    }
  }
  const language = parseLanguageTag(page.languageTag) ?? context.documentLanguage;
  const candidates = yield* findProductCandidates(documents, language);
  if (candidates.length === 0) {
    throw productBlockError ?? new ContentError("web_page", "The web page has no product data");
  }
  const selection = yield* selectProduct(candidates, context.code);
  // The broken block may be the scanned product, and the readable one a recommendation.
  if (productBlockError && !selection.isIdentified) throw productBlockError;
  return yield* mapLinkedProduct(selection, context, hasUnreadAllergens ? ["allergens"] : []);
}
