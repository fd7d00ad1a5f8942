import { findLanguage, type Language } from "@/i18n/language";
import type { AllergenKey, AllergenLevel } from "@/product/allergen";
import type { Section } from "@/product/product-info";
import { classifyMentions, type TextRole } from "./classify-mentions";
import { detectLanguages } from "./detect-languages";
import { matchPhrases, type Phrase } from "./match-phrases";
import { hasKind } from "./sentence";
import { findHeadingMarker, isUnspecificWarning, splitSentences } from "./split-sentences";
import { getFallbackTermIndex, getTermIndex } from "./term-index";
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

/** Text without spaces is one long word, which would otherwise be copied for each match. */
const MAX_TERM_LENGTH = 80;

function parseTitle(title: string, language: Language | null): Phrase[] {
  const tokens = tokenize(`${title}:`);
  return matchPhrases(
    tokens,
    detectLanguages(tokens, language ?? "en").languages.map(getTermIndex),
  );
}

function getBodyText(section: Section): string {
  if (section.kind === "text") return section.body;
  if (section.kind === "list") return section.body.slice(section.generatedItemCount).join("\n");
  return section.body.map(({ label, value }) => `${label}: ${value}`).join(".\n");
}

/** Returns how to read a section, from its key or else its title, or null to skip it. */
export function getTextRole(header: SectionHeader, language: Language | null): TextRole | null {
  const key = header.key.trim().toLowerCase();
  if (key === "ingredients" || key === "allergens") return key;
  if (UNCHECKED_KEYS.has(key)) return null;
  const title = parseTitle(header.title, language);
  if (findHeadingMarker(title)) return "allergens";
  return hasKind([...title, ...parseTitle(key, language)], "heading") ? "ingredients" : "prose";
}

/** Finds the allergen terms of `section`. `productLanguage` is null if it has no term list. */
export function checkSection(section: Section, productLanguage: Language | null): SectionResult {
  const textRole = getTextRole(section, productLanguage);
  if (!textRole) return { hasInformation: false, isUnsupportedLanguage: false, findings: [] };
  const text = getBodyText(section);
  const tokens = tokenize(text);
  const language = section.language ? findLanguage(section.language) : productLanguage;
  const { languages, fallbackLanguages, isUnsupported } = detectLanguages(tokens, language);
  const indexes = languages.map(getTermIndex);
  if (textRole !== "prose") indexes.push(...fallbackLanguages.map(getFallbackTermIndex));
  const phrases = matchPhrases(tokens, indexes);

  const titleMarker = findHeadingMarker(parseTitle(section.title, productLanguage));
  const sentences = splitSentences(phrases, titleMarker);
  const findings = sentences
    .flatMap((sentence, index) => {
      // A summary is marketing text, and a shop writes one for a whole range of products.
      const acceptsClaims =
        section.key !== "summary" && !isUnspecificWarning(sentences[index + 1] ?? []);
      return classifyMentions(sentence, textRole).filter(
        ({ level }) => acceptsClaims || level !== "free_from",
      );
    })
    .map(({ allergen, level, start, end }) => {
      const words = text.slice(start, Math.min(end, start + MAX_TERM_LENGTH));
      return { allergen, level, term: words.replace(/[_*]/g, "").replace(/\s+/g, " ") };
    });
  const hasInformation =
    textRole !== "prose" &&
    hasKind(phrases, "allergen", "unknown", "lookalike", "substance", "freePrefix", "freeList");
  return { hasInformation, isUnsupportedLanguage: hasInformation && isUnsupported, findings };
}
