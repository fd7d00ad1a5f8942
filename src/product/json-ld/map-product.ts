import type { CategoryKey } from "@/label-format/category";
import { recognizeLanguage } from "../content-language";
import { finishProduct } from "../finish-product";
import type { ParseContext } from "../parse-context";
import { findCategory } from "../product-category";
import { SECTION_KEYS, type ProductInfo, type SectionKey } from "../product-info";
import type { Task } from "../time-slicing";
import { parseTimestamp } from "../timestamp";
import { createSections, type TextsByKey } from "./create-sections";
import { getIdentifiers, type DataNode } from "./data-node";
import { getTexts, selectLanguage, selectLine, type LocalizedText } from "./localized-text";
import { getOwnCodeId } from "./product-identity";
import { formatQuantity } from "./quantity";
import type { ProductSelection } from "./select-product";
import { getLocalName } from "./term-scope";
import { readSectionTexts } from "./text-sections";

const NAME_PROPERTIES = ["productname", "name"];
const FALLBACK_NAME_PROPERTIES = ["regulatedproductname", "functionalname"];
const PACK_SIZE_PROPERTIES = ["netcontent", "netweight", "size", "weight", "descriptivesize"];
const MAX_CATEGORY_PATH_LENGTH = 200;

/** Maps a GS1 or schema.org product. `unreadKeys` are sections that the page holds in a broken block. */
export function* mapLinkedProduct(
  { product, group }: ProductSelection,
  context: ParseContext,
  unreadKeys: SectionKey[] = [],
): Task<ProductInfo> {
  /** A variant inherits its group's name, brand and summary, but never ingredients or allergens. */
  function getInheritedTexts(...names: string[]): LocalizedText[] {
    const texts = getTexts(product, ...names);
    return texts.length === 0 && group ? getTexts(group, ...names) : texts;
  }

  const textsByKey: TextsByKey = new Map();
  for (const key of SECTION_KEYS) {
    const ownTexts = yield* readSectionTexts(product, key);
    const isInherited = group !== null && key === "summary" && ownTexts.texts.length === 0;
    textsByKey.set(key, isInherited ? yield* readSectionTexts(group, key) : ownTexts);
    yield;
  }
  const mainNames = getInheritedTexts(...NAME_PROPERTIES);
  const names = mainNames.length > 0 ? mainNames : getTexts(product, ...FALLBACK_NAME_PROPERTIES);
  const knownLanguage = findProductLanguage(names, textsByKey, context);
  const language = knownLanguage ?? context.requestedLanguage;
  yield;
  const content = yield* createSections(product, textsByKey, language, unreadKeys);

  const hasNutrition = content.sections.some(
    ({ key, body }) => key === "nutrition" && body.length > 0,
  );
  const categoryNames = getInheritedTexts("category", "gpccategorydescription");
  return yield* finishProduct({
    codeId: context.code?.codeId ?? getOwnCodeId(product),
    language,
    isLanguageAssumed: knownLanguage === null || undefined,
    name: selectLine(names, language),
    brand: selectLine(getInheritedTexts("brand", "brandname"), language),
    category:
      findLinkedCategory(product, categoryNames) ??
      context.code?.categoryHint ??
      (hasNutrition ? "food" : "other"),
    packSize: readPackSize(product, language),
    ...content,
    updatedAt: parseTimestamp(getIdentifiers(product, "datemodified", "modified")[0] ?? ""),
  });
}

/** The ingredient and allergen text decides: a translated name alone is not a translation. */
function findProductLanguage(
  names: LocalizedText[],
  textsByKey: TextsByKey,
  { requestedLanguage }: ParseContext,
): string | null {
  function listTexts(keys: readonly SectionKey[]): LocalizedText[] {
    return keys.flatMap((key) => textsByKey.get(key)?.texts ?? []);
  }
  const allergenTexts = listTexts(["ingredients", "allergens"]);
  const decisiveTexts =
    allergenTexts.length > 0 ? allergenTexts : [names.flat(), ...listTexts(SECTION_KEYS)];
  const untaggedTexts = decisiveTexts.flat().filter(({ language }) => language === null);
  // Brand-like names often have no tag beside descriptions that do.
  const taggedTexts = decisiveTexts.filter((text) =>
    text.some(({ language }) => language !== null),
  );
  const texts = allergenTexts.length > 0 ? allergenTexts : taggedTexts;
  return (
    selectLanguage(texts, requestedLanguage) ??
    recognizeLanguage(untaggedTexts.map(({ text }) => text))
  );
}

function findLinkedCategory(product: DataNode, categoryNames: LocalizedText[]): CategoryKey | null {
  // The most specific level of a path such as "Food, Beverages & Tobacco > Beverages" comes first.
  const pathLevels = categoryNames.flat().flatMap(({ text }) =>
    text
      .slice(0, MAX_CATEGORY_PATH_LENGTH)
      .split(/>|&gt;|\//)
      .reverse(),
  );
  const typeNames = getIdentifiers(product, "@type").map(getLocalName);
  const [typeCategories, pathCategories] = [typeNames, pathLevels].map((terms) =>
    terms.map(findCategory).filter((category) => category !== null),
  );
  // GS1's food class includes beverages, so the more specific statement wins.
  const isDrink = typeCategories.includes("drink") || pathCategories[0] === "drink";
  return isDrink ? "drink" : (typeCategories[0] ?? pathCategories[0] ?? null);
}

function readPackSize(product: DataNode, language: string): string {
  for (const name of PACK_SIZE_PROPERTIES) {
    const quantity = product.getValues(name).find((value) => value.kind === "node");
    const packSize =
      (quantity && formatQuantity(quantity, language)) ??
      selectLine(getTexts(product, name), language);
    if (packSize !== "") return packSize;
  }
  return "";
}
