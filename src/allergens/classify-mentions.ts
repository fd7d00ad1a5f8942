import type { AllergenKey, AllergenLevel } from "@/product/allergen";
import { getBracketDepths, hasKind, type PhraseRange, skipFillers, splitClauses } from "./clause";
import { type Claim, findClaims } from "./find-claims";
import { findScopes, type Scope } from "./find-scopes";
import type { Phrase, PhraseKind } from "./match-phrases";
import { isBareList, type Sentence } from "./split-sentences";

/** In `prose`, such as a warning, an allergen counts only inside an explicit statement. */
export type TextRole = "ingredients" | "allergens" | "prose";

export interface Mention {
  allergen: AllergenKey;
  level: AllergenLevel;
  /** Offsets in the source text. */
  start: number;
  end: number;
}

/** `negated` terms are neither present nor claimed to be absent from the product. */
type Reading = AllergenLevel | "negated";

const SCOPE_READINGS: Record<Exclude<Scope, "unmarked">, Reading> = {
  contains: "contains",
  trace: "may_contain",
  doubt: "may_contain",
  serving: "negated",
};
const NEGATIVE_ANSWERS = new Set<PhraseKind>(["freePrefix", "freeList", "freeSuffix", "negation"]);
const ANIMAL_ALLERGENS: readonly AllergenKey[] = ["milk", "eggs", "fish"];

/** Returns the label of a clause such as "Milk: no", or null for any other clause. */
function findNegativelyAnsweredLabel(sentence: Sentence, clause: PhraseRange): Sentence | null {
  const answerIndex = skipFillers(sentence, clause.end - 1, -1);
  if (answerIndex <= clause.start || !NEGATIVE_ANSWERS.has(sentence[answerIndex].kind)) return null;
  const separatorIndex = skipFillers(sentence, answerIndex - 1, -1);
  const separatorKind = sentence[separatorIndex]?.kind;
  if (separatorKind !== "colon" && separatorKind !== "dash") return null;
  return sentence.slice(clause.start, separatorIndex);
}

function readAnsweredLabel(label: Sentence): Reading | null {
  if (hasKind(label, "freeSuffix", "freePrefix", "freeList", "notAdded")) return "contains";
  const terms = label[0]?.kind === "contains" ? label.slice(1) : label;
  return isBareList(terms) ? "free_from" : null;
}

function readClaim(claim: Claim, scope: Scope, isContradicted: boolean): Reading {
  if (scope === "doubt") return "may_contain";
  if (isContradicted) return scope === "trace" ? "may_contain" : "contains";
  return claim.isAboutProduct && scope !== "serving" ? "free_from" : "negated";
}

/** Returns, for each phrase, whether its clause has a negation or a doubt: "not gluten-free". */
function findContradictions(sentence: Sentence, clauses: readonly PhraseRange[]): boolean[] {
  const contradictions = sentence.map(() => false);
  for (const { start, end } of clauses) {
    contradictions.fill(hasKind(sentence.slice(start, end), "negation", "doubt"), start, end);
  }
  return contradictions;
}

function getNamedAllergens(phrases: readonly Phrase[]): AllergenKey[] {
  return phrases.flatMap(({ meanings }) =>
    meanings.filter(({ role }) => role === "names").map(({ allergen }) => allergen),
  );
}

/** Returns, by phrase index, the allergens that a qualifier removes: "gluten-free pasta". */
function findQualifiedFoods(sentence: Sentence, claims: readonly Claim[]) {
  const removedAllergens = new Map<number, readonly AllergenKey[]>();
  for (const { start, end } of claims) {
    const foodIndex = sentence[end - 1].kind === "freeSuffix" ? end : start - 1;
    removedAllergens.set(foodIndex, getNamedAllergens(sentence.slice(start, end)));
  }
  sentence.forEach(({ kind }, index) => {
    if (kind !== "plantBased") return;
    const foodIndex = sentence[index + 1]?.kind === "allergen" ? index + 1 : index - 1;
    removedAllergens.set(foodIndex, ANIMAL_ALLERGENS);
  });
  return removedAllergens;
}

/** Returns the level of each allergen term in `sentence`. */
export function classifyMentions(sentence: Sentence, textRole: TextRole): Mention[] {
  if (!hasKind(sentence, "allergen")) return [];
  const depths = getBracketDepths(sentence);
  const clauses = splitClauses(sentence, depths);
  const scopes = findScopes(sentence, clauses);
  const unmarkedReading = textRole !== "prose" || isBareList(sentence) ? "contains" : "negated";
  const readings = scopes.map<Reading>((scope) =>
    scope === "unmarked" ? unmarkedReading : SCOPE_READINGS[scope],
  );

  const claims = findClaims(sentence, depths, textRole === "ingredients");
  const contradictions = findContradictions(sentence, clauses);
  for (const claim of claims) {
    const reading = readClaim(claim, scopes[claim.start], contradictions[claim.start]);
    readings.fill(reading, claim.start, claim.end);
  }
  for (const clause of clauses) {
    const label = findNegativelyAnsweredLabel(sentence, clause);
    const reading = label && readAnsweredLabel(label);
    if (reading) readings.fill(reading, clause.start, clause.end);
  }

  const qualifiedFoods = findQualifiedFoods(sentence, claims);
  return sentence.flatMap(({ meanings, start, end }, index) => {
    const level = readings[index];
    if (level === "negated") return [];
    return meanings
      .filter(({ role }) => level !== "free_from" || role === "names")
      .filter(
        ({ role, allergen }) => role !== "foods" || !qualifiedFoods.get(index)?.includes(allergen),
      )
      .map(({ allergen }) => ({ allergen, level, start, end }));
  });
}
