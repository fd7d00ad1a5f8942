import { z } from "zod";
import { isSameCodeId } from "./code-match";
import { ContentError } from "./content-error";
import { getWording, parseLanguageTag, recognizeLanguage } from "./content-language";
import { finishProduct } from "./finish-product";
import { createDataNode } from "./json-ld/data-node";
import { matchIdentity } from "./json-ld/product-identity";
import { createRootScope } from "./json-ld/term-scope";
import { isJsonObject, type JsonObject } from "./json-value";
import type { ParseContext, ScannedCode } from "./parse-context";
import { findCategory } from "./product-category";
import type { ProductInfo, Section } from "./product-info";
import { foldKeys, readSections, scalarSchema, TRACE_LIST_KEY } from "./product-json-sections";
import type { Task } from "./time-slicing";
import { parseTimestamp } from "./timestamp";

const optionalText = scalarSchema.catch("");

/** Keys are folded, so `packSize` and `pack_size` are both `packsize`. */
const documentSchema = z.object({
  codeid: z.union([z.string(), z.number()]).catch(""),
  language: optionalText,
  name: optionalText,
  brand: z
    .union([scalarSchema, z.object({ name: z.string() }).transform(({ name }) => name)])
    .catch(""),
  category: optionalText,
  packsize: optionalText,
  updatedat: optionalText,
});

const ENVELOPE_KEYS = ["product", "data"];
/** A `name` alone is not enough: error bodies such as `{"name":"NotFound"}` have one. */
const DISTINCTIVE_KEYS = ["codeid", "sections", "packsize", "brand", "category"];
const SAMPLED_SECTION_COUNT = 20;

/** Returns the fields of a document in the ProductInfo form, or null for any other JSON. */
export function findProductFields(document: unknown): JsonObject | null {
  const root = Array.isArray(document) && document.length === 1 ? document[0] : document;
  if (!isJsonObject(root)) return null;
  const fields = foldKeys(root);
  const isLinkedData = Object.keys(root).some((key) => key.startsWith("@"));
  if (isLinkedData && !("sections" in fields)) return null;
  if (DISTINCTIVE_KEYS.some((key) => key in fields)) return fields;
  return findProductFields(ENVELOPE_KEYS.map((key) => fields[key]).find(isJsonObject));
}

export function* mapProductJson(fields: JsonObject, context: ParseContext): Task<ProductInfo> {
  const document = documentSchema.parse(fields);
  const codeId = resolveCodeId(document.codeid, context.code);
  if (document.codeid === "" && context.code) assertNoOtherGtin(fields, context.code);
  const declaredLanguage = parseLanguageTag(document.language) ?? context.documentLanguage;
  const { sections, unreadableSections } = yield* readSections(
    fields,
    declaredLanguage ?? context.requestedLanguage,
  );
  const knownLanguage =
    declaredLanguage ??
    recognizeLanguage(sections.slice(0, SAMPLED_SECTION_COUNT).flatMap(listTexts));
  const language = knownLanguage ?? context.requestedLanguage;
  const wording = getWording(language);
  const titles: Record<string, string> = wording.sections;
  function addTitle<Header extends { key: string; title: string }>(header: Header): Header {
    if (header.title.trim() !== "") return header;
    if (header.key === TRACE_LIST_KEY) {
      return { ...header, key: "allergens", title: wording.levels.may_contain };
    }
    const title = Object.keys(titles).includes(header.key) ? titles[header.key] : header.key;
    return { ...header, title: title.replace(/[_-]/g, " ") };
  }
  return yield* finishProduct({
    codeId,
    language,
    isLanguageAssumed: knownLanguage === null || undefined,
    name: document.name,
    brand: document.brand,
    category: findCategory(document.category) ?? context.code?.categoryHint ?? "other",
    packSize: document.packsize,
    sections: sections.map(addTitle),
    updatedAt: parseTimestamp(document.updatedat),
    unreadableSections: unreadableSections.map(addTitle),
  });
}

function listTexts(section: Section): string[] {
  return section.kind === "table" ? [] : [section.body].flat();
}

function resolveCodeId(identifier: string | number, code: ScannedCode | null): string {
  const text = String(identifier).trim();
  if (code === null) return text;
  // A JSON number of more than 15 digits has lost its last ones.
  const isSameNumber = /^\d+$/.test(code.codeId) && identifier === Number(code.codeId);
  if (text === "" || isSameNumber || isSameCodeId(text, code.codeId)) return code.codeId;
  throw new ContentError(
    "wrong_product",
    `The response has codeId ${text.slice(0, 64)}, but the code is ${code.codeId}`,
  );
}

/** A shop's API can answer with a `gtin` or an `ean` in place of `codeId`. */
function assertNoOtherGtin(fields: JsonObject, code: ScannedCode) {
  const source = { object: fields, scope: createRootScope(null), findDefinition: () => undefined };
  if (matchIdentity(createDataNode([source]), code.codeId) !== "different") return;
  throw new ContentError("wrong_product", `The response has another GTIN than ${code.codeId}`);
}
