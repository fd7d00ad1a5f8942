import { readFileSync } from "node:fs";
import path from "node:path";
import { ContentError } from "@/product/content-error";
import { parseContent } from "@/product/parse-content";
import type { ParseContext } from "@/product/parse-context";
import { runToCompletion } from "@/product/time-slicing";

export const FIXTURE_DIRECTORY = path.join(__dirname, "../fixtures/content");
export const GTIN = "09521234500018";
export const OTHER_GTIN = "09521234500032";
export const GTIN_CODE = {
  codeId: GTIN,
  contentUrl: `https://brand.example/01/${GTIN}`,
  categoryHint: null,
};

export function readFixture(name: string): string {
  return readFileSync(path.join(FIXTURE_DIRECTORY, name), "utf8");
}

export function toBodyText(body: unknown): string {
  return typeof body === "string" ? body : JSON.stringify(body);
}

/** Parses bytes, text, or a value as JSON. */
export function parseBody(body: unknown, context: Partial<ParseContext> = {}) {
  const bytes = body instanceof Uint8Array ? body : new TextEncoder().encode(toBodyText(body));
  const defaults: ParseContext = { code: null, requestedLanguage: "en", documentLanguage: null };
  return runToCompletion(parseContent([bytes], { ...defaults, ...context }));
}

export function parseProduct(body: unknown, context?: Partial<ParseContext>) {
  const content = parseBody(body, context);
  if (content.kind !== "product") throw new Error(`Expected a product, got ${content.kind}`);
  return content.product;
}

/** Returns the kind of the ContentError that the body causes, or null. Other errors propagate. */
export function getErrorKind(body: unknown, context?: Partial<ParseContext>) {
  try {
    parseBody(body, context);
    return null;
  } catch (error) {
    if (error instanceof ContentError) return error.kind;
    throw error;
  }
}

export function createLinkedProduct(properties: object = {}) {
  return { "@context": "https://schema.org", "@type": "Product", name: "Oats", ...properties };
}

export function createPage(...blocks: unknown[]): string {
  const scripts = blocks.map(
    (block) => `<script type="application/ld+json">${toBodyText(block)}</script>`,
  );
  return `<!doctype html><html lang="en"><head>${scripts.join("")}</head><body></body></html>`;
}
