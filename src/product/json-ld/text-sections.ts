import { getWording } from "../content-language";
import type { SectionKey } from "../product-info";
import { findSectionKey } from "../section-key";
import type { Task } from "../time-slicing";
import { readLevel } from "./allergen-statements";
import { getLiterals, getNodes, type DataNode, type DataValue, type Literal } from "./data-node";
import {
  getTexts,
  getValueText,
  selectLine,
  selectTranslation,
  type LocalizedText,
} from "./localized-text";
import type { TableContent } from "./nutrition-rows";
import { formatQuantity } from "./quantity";

/** The GS1 and schema.org properties whose text belongs in each section. */
const SECTION_PROPERTIES: Record<SectionKey, string[]> = {
  summary: ["productdescription", "description", "additionalproductdescription"],
  ingredients: ["ingredientstatement", "ingredients", "activeingredient", "ingredientofconcern"],
  allergens: ["allergenstatement", "allergens"],
  nutrition: [],
  usage: ["consumerusageinstructions", "preparationinformation", "servingsuggestion"],
  storage: ["consumerstorageinstructions"],
  warnings: [
    "consumersafetyinformation",
    "warningcopydescription",
    "compulsoryadditionalinformation",
    "warning",
    "safetyconsideration",
    "alcoholwarning",
    "breastfeedingwarning",
    "foodwarning",
    "pregnancywarning",
    "overdosage",
  ],
  recycling: ["consumerrecyclinginstructions"],
  contact: [],
};

export interface SectionTexts {
  texts: LocalizedText[];
  isComplete: boolean;
}

/** Collects the host's text for one section, in all of its languages. */
export function* readSectionTexts(product: DataNode, key: SectionKey): Task<SectionTexts> {
  const valueGroups = SECTION_PROPERTIES[key].map((name) => product.getValues(name));
  const texts = valueGroups.map((values) => values.flatMap(getValueText));
  const values = valueGroups.flat();
  if (key === "ingredients") {
    // The statement is the pack's own text, and the structured list repeats it.
    const ingredients =
      texts[0].length > 0 ? [] : yield* sortIngredients(product.getValues("ingredient"));
    // schema.org's own example uses the class name as the property.
    const additives = [...product.getValues("additive"), ...product.getValues("additivedetails")];
    texts.push(...(yield* listIngredientTexts(ingredients)), ...additives.map(describeAdditive));
    yield;
    values.push(...ingredients, ...additives);
  }
  let isComplete = values.every(
    (value) => value.kind === "literal" || getValueText(value).length > 0,
  );
  for (const property of getNodes(product, "additionalproperty")) {
    yield;
    if (findPropertySection(property) !== key) continue;
    const text = describeProperty(property, key);
    isComplete &&= text.length > 0;
    texts.push(text);
  }
  return { texts: texts.filter((text) => text.length > 0), isComplete };
}

/** Returns the schema.org PropertyValues that belong to no known section. */
export function readOtherRows(product: DataNode, language: string): TableContent {
  const table: TableContent = { rows: [], isComplete: true };
  for (const property of getNodes(product, "additionalproperty")) {
    if (findPropertySection(property) !== null || isBlankProperty(property)) continue;
    const label = selectLine(getTexts(property, "name", "propertyid"), language);
    const values = getLiterals(property, "value");
    const value =
      values.length > 1 ? joinTranslation(values, language) : formatQuantity(property, language);
    if (value === null) table.isComplete = false;
    else table.rows.push({ label, value });
  }
  return table;
}

/** Shop templates print every attribute, including those that the product leaves empty. */
function isBlankProperty(property: DataNode): boolean {
  const values = property.getValues("value");
  return (
    values.length > 0 &&
    values.every((value) => value.kind === "literal" && value.text.trim() === "")
  );
}

function joinTranslation(text: LocalizedText, language: string): string {
  return selectTranslation(text, language)
    .map((literal) => literal.text)
    .join(", ");
}

function findPropertySection(property: DataNode): SectionKey | null {
  const names = getTexts(property, "name", "propertyid").flat();
  const key = names.map(({ text }) => findSectionKey(text)).find((found) => found !== null);
  return key && SECTION_PROPERTIES[key].length > 0 ? key : null;
}

/** An allergen property keeps its name, since "May contain" and "Contains" differ only there. */
function describeProperty(property: DataNode, key: SectionKey): LocalizedText {
  const text = property.getValues("value").flatMap(getValueText);
  if (key !== "allergens") return text;
  const names = getTexts(property, "name", "propertyid");
  return text.map((literal) => {
    const name = selectLine(names, literal.language ?? "en");
    const isTitle = name === getWording(literal.language ?? "en").sections.allergens;
    return isTitle ? literal : prefixLiteral(name, literal);
  });
}

function describeAdditive(additive: DataValue): LocalizedText {
  const level =
    additive.kind === "node" ? readLevel(additive, "additivelevelofcontainment") : "contains";
  return getValueText(additive).map((literal) => {
    const { levels } = getWording(literal.language ?? "en");
    return level === "may_contain" || level === "free_from"
      ? prefixLiteral(levels[level], literal)
      : literal;
  });
}

/** The full stop keeps "Free from" from extending to the next line. */
function prefixLiteral(prefix: string, literal: Literal): Literal {
  const text = literal.text.trim();
  return { ...literal, text: `${prefix}: ${text}${text.endsWith(".") ? "" : "."}` };
}

function* sortIngredients(ingredients: DataValue[]): Task<DataValue[]> {
  const entries: { value: DataValue; position: number }[] = [];
  for (const value of ingredients) {
    yield;
    const [sequence] = value.kind === "node" ? getLiterals(value, "ingredientsequence") : [];
    entries.push({ value, position: Number(sequence?.text) || entries.length + 1 });
  }
  return entries.sort((left, right) => left.position - right.position).map(({ value }) => value);
}

/** Each ingredient is its own text, so one that lacks a translation is still shown. */
function* listIngredientTexts(ingredients: DataValue[]): Task<LocalizedText[]> {
  const texts = [ingredients.filter((value) => value.kind === "literal").flatMap(getValueText)];
  for (const value of ingredients) {
    yield;
    if (value.kind === "node") texts.push(getValueText(value));
  }
  return texts;
}
