import { ContentError } from "./content-error";
import { MAX_PRODUCT_BYTES } from "./content-limits";
import { toPlainLine, toPlainText } from "./plain-text";
import type { ProductInfo, Section } from "./product-info";
import type { Task } from "./time-slicing";

const CHARACTERS_PER_STEP = 8192;
/** What a UTF-8 decoder puts in place of bytes in another encoding. */
const REPLACEMENT_CHARACTER = "\ufffd";

type CleanText = (rawText: string) => Task<string>;

/**
 * The last step of every mapper: turns the host's text in `draft` into plain text, leaves out empty
 * sections, and refuses a product without a name or over the size limit. It never truncates.
 */
export function* finishProduct(draft: ProductInfo): Task<ProductInfo> {
  let characterCount = 0;
  /** Stops a product that is far too large before all of it is cleaned. */
  function countCharacters(clean: CleanText): CleanText {
    return function* cleanAndCount(rawText) {
      const text = yield* clean(rawText);
      characterCount += text.length;
      assertSize(characterCount);
      return text;
    };
  }
  const cleanLine = countCharacters(toPlainLine);
  const cleanText = countCharacters(toPlainText);

  const name = yield* cleanLine(draft.name);
  if (name === "") throw new ContentError("missing_name", "The product has no name");
  const sections: Section[] = [];
  for (const rawSection of draft.sections) {
    const section = yield* cleanSection(rawSection, cleanLine, cleanText);
    if (section.body.length > 0) sections.push(section);
  }
  const unreadableSections = [];
  for (const { key, title } of draft.unreadableSections ?? []) {
    unreadableSections.push({ key: yield* cleanLine(key), title: yield* cleanLine(title) });
  }

  const product: ProductInfo = {
    codeId: yield* cleanLine(draft.codeId),
    language: draft.language,
    name,
    brand: yield* cleanLine(draft.brand),
    category: draft.category,
    packSize: yield* cleanLine(draft.packSize),
    sections,
    updatedAt: draft.updatedAt,
  };
  const isChecked = sections.some(({ key }) => key === "ingredients" || key === "allergens");
  if (draft.isLanguageAssumed && isChecked) product.isLanguageAssumed = true;
  if (draft.declaredAllergens?.length) product.declaredAllergens = draft.declaredAllergens;
  if (unreadableSections.length > 0) product.unreadableSections = unreadableSections;

  const json = JSON.stringify(product);
  // The allergen check would miss "Erdn\ufffdsse", so such text is never shown.
  if (json.includes(REPLACEMENT_CHARACTER)) {
    throw new ContentError("malformed", "The product's text is not valid UTF-8");
  }
  assertSize(yield* countUtf8Bytes(json));
  return product;
}

function* cleanSection(
  section: Section,
  cleanLine: CleanText,
  cleanText: CleanText,
): Task<Section> {
  const header = { key: yield* cleanLine(section.key), title: yield* cleanLine(section.title) };
  if (section.kind === "text") {
    return { ...section, ...header, body: yield* cleanText(section.body) };
  }
  if (section.kind === "list") {
    const items: string[] = [];
    for (const rawItem of section.body) {
      const item = yield* cleanText(rawItem);
      if (item !== "") items.push(item);
    }
    return { ...section, ...header, body: items };
  }
  const rows = [];
  for (const rawRow of section.body) {
    const row = { label: yield* cleanLine(rawRow.label), value: yield* cleanLine(rawRow.value) };
    if (row.label !== "" || row.value !== "") rows.push(row);
  }
  return { ...section, ...header, body: rows };
}

function assertSize(byteCount: number) {
  if (byteCount <= MAX_PRODUCT_BYTES) return;
  throw new ContentError("too_large", `The product is larger than ${MAX_PRODUCT_BYTES} bytes`);
}

function* countUtf8Bytes(text: string): Task<number> {
  let byteCount = text.length;
  for (let index = 0; index < text.length; index++) {
    if (index % CHARACTERS_PER_STEP === 0) yield;
    const code = text.charCodeAt(index);
    const isSurrogate = code >= 0xd800 && code <= 0xdfff;
    if (code >= 0x80) byteCount += code < 0x800 || isSurrogate ? 1 : 2;
  }
  return byteCount;
}
