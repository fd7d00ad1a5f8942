import type { Language } from "@/i18n/language";
import type { AllergenKey, AllergenLevel } from "@/product/allergen";
import type { Section } from "@/product/product-info";
import { hasKind } from "./sentence";
import { classifyMentions, type TextRole } from "./classify-mentions";
import { detectLanguages } from "./detect-languages";
import { matchPhrases, type Phrase } from "./match-phrases";
import { findHeadingMarker, splitSentences } from "./split-sentences";
import { getTermIndex } from "./term-index";
import { tokenize } from "./tokenize";

export interface TermFinding {
  allergen: AllergenKey;
  level: AllergenLevel;
  term: string;
}

export interface SectionResult {
  /** Whether the section has ingredient or allergen text. */
  hasInformation: boolean;
  isUnsupportedLanguage: boolean;
  findings: TermFinding[];
}

type SectionHeader = Pick<Section, "key" | "title">;

/** Recipes, nutrient rows and addresses name foods that are not in the pack. */
const UNCHECKED_KEYS = new Set(["usage", "nutrition", "recycling", "contact"]);

function parseText(text: string, language: Language | null) {
  const tokens = tokenize(text);
  const { languages, isUnsupported } = detectLanguages(tokens, language);
  return { phrases: matchPhrases(tokens, languages.map(getTermIndex)), isUnsupported };
}

function getBodyText(section: Section): string {
  if (section.kind === "text") return section.body;
  if (section.kind === "list") return section.body.join("\n");
  return section.body.map(({ label, value }) => `${label}: ${value}`).join(".\n");
}

function findTitleMarker(title: string, language: Language | null): Phrase | null {
  return findHeadingMarker(parseText(`${title}:`, language).phrases);
}

/** Returns how to read a section, from its key or else its title, or null to skip it. */
export function getTextRole(header: SectionHeader, language: Language | null): TextRole | null {
  const key = header.key.trim().toLowerCase();
  if (key === "ingredients" || key === "allergens") return key;
  if (findTitleMarker(header.title, language)) return "allergens";
  const { phrases } = parseText(`${header.title}, ${key}`, language);
  if (hasKind(phrases, "heading")) return "ingredients";
  return UNCHECKED_KEYS.has(key) ? null : "prose";
}

/** Finds the allergen terms of `section`, whose declared language is `language`. */
export function checkSection(section: Section, language: Language | null): SectionResult {
  const textRole = getTextRole(section, language);
  if (!textRole) return { hasInformation: false, isUnsupportedLanguage: false, findings: [] };
  const text = getBodyText(section);
  const { phrases, isUnsupported } = parseText(text, language);
  const findings = splitSentences(phrases, findTitleMarker(section.title, language))
    .flatMap((sentence) => classifyMentions(sentence, textRole))
    .map(({ allergen, level, start, end }) => {
      const term = text.slice(start, end).replace(/[_*]/g, "").replace(/\s+/g, " ");
      return { allergen, level, term };
    });
  const hasInformation =
    textRole !== "prose" &&
    hasKind(phrases, "allergen", "unknown", "lookalike", "substance", "freePrefix", "freeList");
  return { hasInformation, isUnsupportedLanguage: hasInformation && isUnsupported, findings };
}
