import { getLiterals, type DataNode, type DataValue, type Literal } from "./data-node";

/** Where an object that stands for a text keeps it. */
const TEXT_PROPERTIES = [
  "name",
  "brandname",
  "organizationname",
  "organizationtradingname",
  "organizationlegalname",
  "ingredientname",
  "additivename",
  "preparationinstructions",
  "text",
  "description",
];

/** The translations of one piece of text. One language can have several paragraphs. */
export type LocalizedText = Literal[];

export function getValueText(value: DataValue): LocalizedText {
  if (value.kind === "literal") return value.text.trim() === "" ? [] : [value];
  const names = new Set(value.getPropertyNames());
  const presentNames = TEXT_PROPERTIES.filter((name) => names.has(name));
  return presentNames.map((name) => getLiterals(value, name)).find(hasText) ?? [];
}

/** Returns the text of each named property that has one. */
export function getTexts(node: DataNode, ...names: string[]): LocalizedText[] {
  return names.map((name) => node.getValues(name).flatMap(getValueText)).filter(hasText);
}

function hasText(text: LocalizedText): boolean {
  return text.length > 0;
}

/**
 * Returns the language that serves a reader of `preferredLanguage` best: that one, English, none
 * declared (null), or the first there is. A language that has all of `texts` beats one that has some.
 */
export function selectLanguage(texts: LocalizedText[], preferredLanguage: string): string | null {
  const languageSets = texts.map((text) => new Set(text.map(({ language }) => language)));
  const languages = [preferredLanguage, "en", null, ...(languageSets[0] ?? [])];
  const completeIndex = languages.findIndex((language) =>
    languageSets.every((set) => set.has(language)),
  );
  if (completeIndex !== -1) return texts.length === 0 ? null : languages[completeIndex];
  return languages.find((language) => languageSets.some((set) => set.has(language))) ?? null;
}

/** Returns the paragraphs of the best translation. */
export function selectTranslation(text: LocalizedText, preferredLanguage: string): Literal[] {
  const language = selectLanguage([text], preferredLanguage);
  return text.filter((literal) => literal.language === language);
}

/** Returns one line from the first of `texts` that has `preferredLanguage`, else from the first. */
export function selectLine(texts: LocalizedText[], preferredLanguage: string): string {
  return selectTranslation(texts.flat(), preferredLanguage)[0]?.text ?? "";
}
