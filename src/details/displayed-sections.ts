import type { i18n as I18n } from "i18next";
import { formatAllergenStatement } from "@/history/allergen-notices";
import { splitParagraphs } from "@/history/section-lines";
import type { CategoryKey } from "@/label-format/category";
import { ALLERGEN_LEVELS } from "@/product/allergen";
import { SECTION_KEYS, type ProductInfo, type Section } from "@/product/product-info";
import type { Utterance } from "@/services/services";

/** One element for the screen reader, and one utterance of Read all. */
export type SectionLine =
  | { kind: "paragraph" | "item" | "warning"; text: string }
  | { kind: "row"; label: string; value: string };

export interface DisplayedSection {
  /** Unique within the product, unlike `key`, which a host may repeat. */
  id: string;
  key: string;
  title: Utterance;
  /** Language of `lines`, except for a `warning`, which is the app's own text. */
  language: string;
  lines: SectionLine[];
}

/** Categories in which missing allergen information could be taken for "no allergens". */
const POSSIBLY_EDIBLE_CATEGORIES: ReadonlySet<CategoryKey> = new Set(["food", "drink", "other"]);

/** A longer text view can exceed the platform's drawable height at the largest font scale. */
const MAX_PARAGRAPH_LENGTH = 1200;

/** Splits an overlong paragraph after a sentence, else after a comma, else at a space. */
function splitLongParagraph(paragraph: string): string[] {
  const parts: string[] = [];
  let start = 0;
  while (paragraph.length - start > MAX_PARAGRAPH_LENGTH) {
    const candidate = paragraph.slice(start, start + MAX_PARAGRAPH_LENGTH);
    const breakIndexes = [". ", ", ", " "].map((separator) => candidate.lastIndexOf(separator));
    const breakIndex = breakIndexes.find((index) => index > MAX_PARAGRAPH_LENGTH / 2);
    const length = breakIndex === undefined ? MAX_PARAGRAPH_LENGTH : breakIndex + 1;
    parts.push(candidate.slice(0, length).trim());
    start += length;
  }
  return [...parts, paragraph.slice(start).trim()].filter((part) => part !== "");
}

function createTextLines(kind: "paragraph" | "item", texts: readonly string[]): SectionLine[] {
  return texts.flatMap(splitLongParagraph).map((text) => ({ kind, text }));
}

function getBodyLines(section: Section): SectionLine[] {
  switch (section.kind) {
    case "text":
      return createTextLines("paragraph", splitParagraphs(section.body));
    case "list":
      return createTextLines("item", section.body);
    case "table":
      return section.body.map(({ label, value }) => ({ kind: "row", label, value }));
  }
}

export function getLineText(line: SectionLine): string {
  if (line.kind !== "row") return line.text;
  return [line.label, line.value].filter((text) => text !== "").join(": ");
}

/** Words the structured statements of a product that has no allergen section of its own. */
function getDeclaredAllergenLines(product: ProductInfo, i18n: I18n): SectionLine[] {
  const statements = ALLERGEN_LEVELS.flatMap((level) => {
    const allergens = (product.declaredAllergens ?? [])
      .filter((declared) => declared.level === level)
      .map(({ allergen }) => allergen);
    return allergens.length > 0 ? [formatAllergenStatement(level, allergens, i18n)] : [];
  });
  return createTextLines("item", statements);
}

function getMissingAllergenLines(product: ProductInfo, i18n: I18n): SectionLine[] {
  const declaredLines = getDeclaredAllergenLines(product, i18n);
  if (declaredLines.length > 0) return declaredLines;
  if (!POSSIBLY_EDIBLE_CATEGORIES.has(product.category)) return [];
  return [{ kind: "warning", text: i18n.t("details.noAllergenInformation") }];
}

function getKeyRank(key: string): number {
  const index = SECTION_KEYS.findIndex((knownKey) => knownKey === key);
  return index === -1 ? SECTION_KEYS.length : index;
}

/** Inserts `section` where the usual order has it, and keeps the host's order of the others. */
function insertSection(sections: DisplayedSection[], section: DisplayedSection): void {
  const rank = getKeyRank(section.key);
  const nextIndex = sections.findIndex(({ key }) => getKeyRank(key) > rank);
  sections.splice(nextIndex === -1 ? sections.length : nextIndex, 0, section);
}

export function getDisplayedSections(product: ProductInfo, i18n: I18n): DisplayedSection[] {
  const appLanguage = i18n.language;

  function getTitle({ key, title }: Pick<Section, "key" | "title">): Utterance {
    if (title !== "") return { text: title, language: product.language };
    const fallbackKey = key === "allergens" ? "allergensTitle" : "untitledSection";
    return { text: i18n.t(`details.${fallbackKey}`), language: appLanguage };
  }

  const sections = product.sections
    .map((section, index) => ({
      id: `section-${index}`,
      key: section.key,
      title: getTitle(section),
      language: section.language ?? product.language,
      lines: getBodyLines(section),
    }))
    .filter(({ lines }) => lines.length > 0);

  for (const [index, header] of (product.unreadableSections ?? []).entries()) {
    const { key } = header;
    const title = getTitle(header);
    const warning: SectionLine = { kind: "warning", text: i18n.t("details.unreadableSection") };
    const readablePart = sections.find(
      (other) => other.key === key && other.title.text === title.text,
    );
    if (readablePart === undefined) {
      const id = `unreadable-${index}`;
      insertSection(sections, { id, key, title, language: appLanguage, lines: [warning] });
    } else if (readablePart.lines[0].kind !== "warning") {
      readablePart.lines.unshift(warning);
    }
  }

  if (sections.some(({ key }) => key === "allergens")) return sections;
  const lines = getMissingAllergenLines(product, i18n);
  if (lines.length > 0) {
    const title = getTitle({ key: "allergens", title: "" });
    insertSection(sections, {
      id: "allergens",
      key: "allergens",
      title,
      language: appLanguage,
      lines,
    });
  }
  return sections;
}

/** Returns the first sections, cut to `lineCount` lines in all. */
export function takeLines(sections: DisplayedSection[], lineCount: number): DisplayedSection[] {
  const taken: DisplayedSection[] = [];
  let remainingCount = lineCount;
  for (const section of sections) {
    if (remainingCount <= 0) break;
    const isWhole = section.lines.length <= remainingCount;
    taken.push(isWhole ? section : { ...section, lines: section.lines.slice(0, remainingCount) });
    remainingCount -= section.lines.length;
  }
  return taken;
}
