import type { AllergenKey, AllergenLevel } from "@/product/allergen";
import { type Claim, findClaims } from "./find-claims";
import { findScopes, type Scope } from "./find-scopes";
import type { PhraseKind } from "./match-phrases";
import {
  getBracketDepths,
  hasKind,
  type PhraseRange,
  type Sentence,
  skipFillers,
  splitClauses,
} from "./sentence";
import { isBareList } from "./split-sentences";

/** In `prose`, such as a warning, an allergen counts only inside an explicit statement. */
export type TextRole = "ingredients" | "allergens" | "prose";

export interface Mention {
  allergen: AllergenKey;
  level: AllergenLevel;
  /** Offsets in the source text. */
  start: number;
  end: number;
}

/** An `ignored` term is neither present nor claimed to be absent from the product. */
type Reading = AllergenLevel | "ignored";

/** The parts of a sentence that weaken its free-from claims. */
interface Reservations {
  /** A claim after this index is negated: "not gluten or nut free". */
  negationIndex: number;
  /** The reading of every claim, when the sentence ends with "but we cannot guarantee it". */
  finalReading: Reading | null;
}

const SCOPE_READINGS: Record<Exclude<Scope, "unmarked">, Reading> = {
  contains: "contains",
  trace: "may_contain",
  doubt: "may_contain",
  serving: "ignored",
};
const NEGATIVE_ANSWERS = new Set<PhraseKind>(["freePrefix", "freeList", "freeSuffix", "negation"]);

/** Returns the reading of a clause such as "Milk: no" or "Nut free: no", or null for any other. */
function readNegativeAnswer(sentence: Sentence, clause: PhraseRange): Reading | null {
  const isBracketed = sentence[clause.end - 1]?.kind === "close";
  const answerIndex = skipFillers(sentence, clause.end - (isBracketed ? 2 : 1), -1);
  const answerKind = sentence[answerIndex]?.kind;
  if (answerIndex <= clause.start || !NEGATIVE_ANSWERS.has(answerKind)) return null;
  const question = sentence.slice(clause.start, answerIndex);
  const answersClaim = hasKind(question, "freeSuffix", "freePrefix", "freeList", "notAdded");
  // "Nut free ✗" and "Nut free (no)" need no separator.
  if (answersClaim && answerKind === "freePrefix") return "contains";
  const separatorIndex = skipFillers(sentence, answerIndex - 1, -1);
  const separatorKind = sentence[separatorIndex]?.kind;
  if (isBracketed || (separatorKind !== "colon" && separatorKind !== "dash")) return null;
  if (answersClaim) return "contains";
  if (answerKind === "negation") return null;
  const label = sentence.slice(clause.start, separatorIndex);
  return isBareList(label[0]?.kind === "contains" ? label.slice(1) : label) ? "free_from" : null;
}

function findReservations(sentence: Sentence): Reservations {
  const index = sentence.findIndex(({ kind }) => kind === "negation" || kind === "doubt");
  const negationIndex = index < 0 ? sentence.length : index;
  const tail = sentence.slice(sentence.map(({ kind }) => kind).lastIndexOf("allergen"));
  // "May contain traces" refers to the claim; "may contain bones" may not.
  const isBareTrace = hasKind(tail, "trace") && !hasKind(tail, "unknown");
  if (isBareTrace || hasKind(tail, "doubt")) return { negationIndex, finalReading: "may_contain" };
  const hasException = hasKind(tail, "contains", "trace", "negation");
  return { negationIndex, finalReading: hasException ? "ignored" : null };
}

function readClaim(claim: Claim, scope: Scope, reservations: Reservations): Reading {
  if (scope === "doubt") return "may_contain";
  if (reservations.negationIndex < claim.start) {
    return scope === "trace" ? "may_contain" : "contains";
  }
  if (!claim.isAboutProduct || scope === "serving") return "ignored";
  return reservations.finalReading ?? "free_from";
}

/** Returns, by phrase index, the allergens that a claim removes from a food: "gluten-free pasta". */
function findQualifiedFoods(
  sentence: Sentence,
  claims: readonly Claim[],
): Map<number, AllergenKey[]> {
  return new Map(
    claims.map(({ start, end }) => [
      sentence[end - 1].kind === "freeSuffix" ? end : start - 1,
      sentence
        .slice(start, end)
        .flatMap(({ meanings }) => meanings.filter(({ role }) => role === "names"))
        .map(({ allergen }) => allergen),
    ]),
  );
}

/** Returns the level of each allergen term in `sentence`. */
export function classifyMentions(sentence: Sentence, textRole: TextRole): Mention[] {
  if (!hasKind(sentence, "allergen")) return [];
  const depths = getBracketDepths(sentence);
  const clauses = splitClauses(sentence, depths);
  const scopes = findScopes(sentence, depths, clauses);
  const unmarkedReading = textRole !== "prose" || isBareList(sentence) ? "contains" : "ignored";
  const readings = scopes.map<Reading>((scope) =>
    scope === "unmarked" ? unmarkedReading : SCOPE_READINGS[scope],
  );

  const claims = findClaims(sentence, depths, textRole === "allergens");
  const reservations = findReservations(sentence);
  for (const claim of claims) {
    readings.fill(readClaim(claim, scopes[claim.start], reservations), claim.start, claim.end);
  }
  for (const clause of clauses) {
    const reading = readNegativeAnswer(sentence, clause);
    if (!reading) continue;
    const finalReading = reading === "free_from" ? reservations.finalReading : null;
    readings.fill(finalReading ?? reading, clause.start, clause.end);
  }

  const qualifiedFoods = findQualifiedFoods(sentence, claims);
  const mentions: Mention[] = [];
  sentence.forEach(({ meanings, start, end }, index) => {
    const level = readings[index];
    for (const { allergen, role } of meanings) {
      // "Wheat free" is not gluten free, and "lactose free" is not milk free.
      if (level === "ignored" || (level === "free_from" && role !== "names")) continue;
      if (role === "foods" && qualifiedFoods.get(index)?.includes(allergen)) continue;
      mentions.push({ allergen, level, start, end });
    }
  });
  return mentions;
}
