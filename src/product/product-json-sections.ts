import { z } from "zod";
import { ContentError } from "./content-error";
import { formatBoolean } from "./content-language";
import { MAX_VALUE_COUNT } from "./content-limits";
import { foldTerm, isJsonObject, toArray, type JsonObject } from "./json-value";
import { assertRawTextLength } from "./plain-text";
import type { Section } from "./product-info";
import { findSectionKey } from "./section-key";
import type { Task } from "./time-slicing";

/** The key of a section that has neither a key nor a title. */
const UNNAMED_SECTION_KEY = "other";
/** More than any object of the format has; the rest of a larger object is extra fields. */
const MAX_FOLDED_KEY_COUNT = 100;

/** Marks an untitled list of traces, which would read as "contains" under the title "Allergens". */
export const TRACE_LIST_KEY = "traces";
const TRACE_KEYS = new Set(["maycontain", "traces"]);
const SECTION_FIELD_KEYS = ["ingredients", "allergens", ...TRACE_KEYS];

export const scalarSchema = z.union([z.string(), z.number().transform(String)]);

const sectionSchema = z.object({
  key: scalarSchema.catch(""),
  title: scalarSchema.catch(""),
  kind: z.string().transform(foldTerm).catch(""),
  body: z.unknown().optional(),
});

/** A longer list in one table cell is reported as unreadable: zod cannot be suspended. */
const MAX_CELL_ITEM_COUNT = 100;

const cellSchema = z.union([
  scalarSchema,
  z.boolean(),
  z
    .array(z.unknown())
    .max(MAX_CELL_ITEM_COUNT)
    .pipe(z.array(scalarSchema))
    .transform((items) => items.join(", ")),
]);

const rowSchema = z.union([
  z.object({ label: scalarSchema, value: cellSchema, unit: z.string().catch("") }),
  z.tuple([scalarSchema, cellSchema]).transform(([label, value]) => ({ label, value, unit: "" })),
]);

type Row = Extract<Section, { kind: "table" }>["body"][number];
type SectionHeader = Pick<Section, "key" | "title">;

/** Adds the folded spelling of each key. */
export function foldKeys(object: JsonObject): JsonObject {
  const foldedEntries = Object.entries(object)
    .slice(0, MAX_FOLDED_KEY_COUNT)
    .map(([key, value]) => [foldTerm(key), value]);
  return { ...Object.fromEntries(foldedEntries), ...object };
}

/**
 * Reads the sections of a ProductInfo document, with booleans worded in `language`. A section with
 * an unreadable item keeps its other items, and is reported as well.
 */
export function* readSections(
  document: JsonObject,
  language: string,
): Task<{ sections: Section[]; unreadableSections: SectionHeader[] }> {
  const sections: Section[] = [];
  const unreadableSections: SectionHeader[] = [];
  let valueCount = 0;
  for (const rawSection of [...listSections(document.sections), ...listFieldSections(document)]) {
    yield;
    const fields = sectionSchema.parse(
      isJsonObject(rawSection) ? foldKeys(rawSection) : { body: rawSection },
    );
    const rawItems = listItems(fields.body);
    valueCount += rawItems.length + 1;
    if (valueCount > MAX_VALUE_COUNT) {
      throw new ContentError("too_large", `The sections have over ${MAX_VALUE_COUNT} items`);
    }
    const key =
      findSectionKey(fields.key) ??
      findSectionKey(fields.title) ??
      (fields.key.trim() || UNNAMED_SECTION_KEY);
    const isUntitledTraceList = fields.title.trim() === "" && TRACE_KEYS.has(foldTerm(fields.key));
    const header = { key: isUntitledTraceList ? TRACE_LIST_KEY : key, title: fields.title };
    const items: (string | Row)[] = [];
    for (const rawItem of rawItems) {
      yield;
      const item = readItem(rawItem, language);
      if (item !== null) items.push(item);
    }
    if (items.length > 0) sections.push(createSection(header, fields.kind, fields.body, items));
    const hasBody = fields.body !== undefined && fields.body !== null;
    if (!hasBody || items.length < rawItems.length) unreadableSections.push(header);
  }
  return { sections, unreadableSections };
}

/** Accepts an array, one section, or an object from key to section or body. */
function listSections(rawSections: unknown): unknown[] {
  if (!isJsonObject(rawSections) || "body" in rawSections) return toArray(rawSections);
  return Object.entries(rawSections).map(([key, value]) =>
    isJsonObject(value) && "body" in value ? Object.assign({ key }, value) : { key, body: value },
  );
}

/** Allergen text in a top-level field is a misplaced section, not an extra field to ignore. */
function listFieldSections(document: JsonObject): unknown[] {
  return SECTION_FIELD_KEYS.filter((key) => toArray(document[key]).length > 0).map((key) => ({
    key,
    body: document[key],
  }));
}

/** An object that is not itself a row is a table from label to value. */
function listItems(body: unknown): unknown[] {
  return isJsonObject(body) && !("label" in body) ? Object.entries(body) : toArray(body);
}

function readItem(rawItem: unknown, language: string): string | Row | null {
  if (rawItem === null) return "";
  if (typeof rawItem !== "object") return scalarSchema.safeParse(rawItem).data ?? null;
  const row =
    rowSchema.safeParse(rawItem).data ??
    (isJsonObject(rawItem) ? rowSchema.safeParse(foldKeys(rawItem)).data : undefined);
  if (row === undefined) return null;
  const { label, value, unit } = row;
  if (typeof value === "boolean") return { label, value: formatBoolean(value, language) };
  return { label, value: value.endsWith(unit) ? value : `${value} ${unit}` };
}

/** The body's own shape wins over a declared kind that cannot hold it. */
function createSection(
  header: SectionHeader,
  declaredKind: string,
  body: unknown,
  items: (string | Row)[],
): Section {
  const texts = items.filter((item) => typeof item === "string");
  if (texts.length < items.length) {
    const rows = items.map((item) =>
      typeof item === "string" ? { label: item, value: "" } : item,
    );
    return { ...header, kind: "table", body: rows };
  }
  if (Array.isArray(body) && declaredKind !== "text") {
    return { ...header, kind: "list", body: texts };
  }
  const text = texts.join("\n");
  if (declaredKind !== "list") return { ...header, kind: "text", body: text };
  assertRawTextLength(text);
  return { ...header, kind: "list", body: text.split("\n") };
}
