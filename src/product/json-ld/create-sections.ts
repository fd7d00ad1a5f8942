import { getWording } from "../content-language";
import { SECTION_KEYS, type ProductInfo, type Section, type SectionKey } from "../product-info";
import type { Task } from "../time-slicing";
import { readAllergenStatements } from "./allergen-statements";
import { readContactRows } from "./contact-rows";
import { TRUE_NODE, type DataNode } from "./data-node";
import { selectTranslation, type LocalizedText } from "./localized-text";
import { readNutritionRows } from "./nutrition-rows";
import { readOtherRows, type SectionTexts } from "./text-sections";

const TABLE_READERS = {
  nutrition: readNutritionRows,
  contact: readContactRows,
  other: readOtherRows,
};

export type TextsByKey = Map<SectionKey, SectionTexts>;

/** Builds every section in the standard order. Those that stay empty are removed later. */
export function* createSections(
  product: DataNode,
  textsByKey: TextsByKey,
  language: string,
  unreadKeys: SectionKey[],
): Task<Pick<ProductInfo, "sections" | "declaredAllergens" | "unreadableSections">> {
  const { sections: titles, recalled } = getWording(language);
  const allergens = yield* readAllergenStatements(product, language);
  const generatedLinesByKey: Partial<Record<SectionKey, string[]>> = {
    allergens: allergens.lines,
    warnings: isRecalled(product) ? [recalled] : [],
  };
  const sections: Section[] = [];
  const unreadableKeys = new Set<SectionKey | "other">(unreadKeys);
  if (!allergens.isComplete) unreadableKeys.add("allergens");
  for (const key of [...SECTION_KEYS, "other" as const]) {
    yield;
    const title = titles[key];
    if (key === "nutrition" || key === "contact" || key === "other") {
      const { rows, isComplete } = TABLE_READERS[key](product, language);
      sections.push({ key, title, kind: "table", body: rows });
      if (!isComplete) unreadableKeys.add(key);
      continue;
    }
    const { texts = [], isComplete } = textsByKey.get(key) ?? {};
    if (!isComplete) unreadableKeys.add(key);
    const linesByLanguage = groupLinesByLanguage(texts, language);
    const lines = linesByLanguage.get(language) ?? [];
    const generatedLines = generatedLinesByKey[key] ?? [];
    if (generatedLines.length === 0) {
      sections.push({ key, title, kind: "text", body: lines.join("\n") });
    } else {
      const body = [...generatedLines, ...lines];
      sections.push({ key, title, kind: "list", body, generatedItemCount: generatedLines.length });
    }
    // Text that lacks a translation gets a section of its own, so that it has the right voice.
    for (const [otherLanguage, otherLines] of linesByLanguage) {
      if (otherLanguage === language) continue;
      const body = otherLines.join("\n");
      sections.push({ key, title, language: otherLanguage, kind: "text", body });
    }
  }
  return {
    sections,
    declaredAllergens: allergens.declaredAllergens,
    unreadableSections: [...unreadableKeys].map((key) => ({ key, title: titles[key] })),
  };
}

function isRecalled(product: DataNode): boolean {
  return product
    .getValues("isproductrecalled")
    .some((value) => (value.kind === "literal" ? value.text === "true" : value === TRUE_NODE));
}

/** Takes the best translation of each text. Merged descriptions of a product repeat lines. */
function groupLinesByLanguage(
  texts: LocalizedText[],
  productLanguage: string,
): Map<string, string[]> {
  const lineSets = new Map<string, Set<string>>();
  for (const literal of texts.flatMap((text) => selectTranslation(text, productLanguage))) {
    const language = literal.language ?? productLanguage;
    lineSets.set(language, (lineSets.get(language) ?? new Set<string>()).add(literal.text));
  }
  return new Map([...lineSets].map(([language, lines]) => [language, [...lines]]));
}
