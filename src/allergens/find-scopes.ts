import type { PhraseKind } from "./match-phrases";
import { hasKind, type PhraseRange, readTermRun, type Sentence, skipFillers } from "./sentence";
import { isBareList } from "./split-sentences";

/** The kind of statement that a phrase belongs to. */
export type Scope = "unmarked" | "contains" | "trace" | "doubt" | "serving";

/** A clause-final trace marker, with the terms before it that it applies to. */
interface TrailingMarker {
  terms: PhraseRange;
  scope: Scope;
}

const TRAILING_KINDS = new Set<PhraseKind>(["filler", "trace", "doubt", "negation", "close"]);
const LABEL_SEPARATORS = new Set<PhraseKind | undefined>(["colon", "dash", "open", "filler"]);

function getMarkerScope(sentence: Sentence, index: number, current: Scope): Scope {
  const { kind } = sentence[index];
  if (kind === "contains" || kind === "doubt") return kind;
  if (kind === "trace") return current === "doubt" ? current : kind;
  if (kind !== "heading" || sentence[index + 1]?.kind !== "colon") return current;
  // "May contain other allergens:" continues its statement; "nuts Ingredients:" does not.
  const previousKind = sentence[index - 1]?.kind;
  const isNewStatement =
    current === "unmarked" || previousKind === "comma" || previousKind === "allergen";
  return isNewStatement ? "contains" : current;
}

/** Finds "milk (traces)", "nuts: may contain" and "nuts may be present" at the end of `clause`. */
function findTrailingMarker(sentence: Sentence, clause: PhraseRange): TrailingMarker | null {
  let markerIndex = clause.end;
  while (markerIndex > clause.start && TRAILING_KINDS.has(sentence[markerIndex - 1].kind)) {
    markerIndex -= 1;
  }
  const marker = sentence.slice(markerIndex, clause.end);
  if (!hasKind(marker, "trace", "doubt")) return null;
  const scope = hasKind(marker, "doubt") ? "doubt" : "trace";
  let end = markerIndex;
  while (LABEL_SEPARATORS.has(sentence[end - 1]?.kind)) end -= 1;
  const separators = sentence.slice(end, markerIndex);
  if (hasKind(separators, "colon") && isBareList(sentence.slice(clause.start, end))) {
    return { terms: { start: clause.start, end }, scope };
  }
  if (sentence[end - 1]?.kind === "freeSuffix") end -= 1;
  if (sentence[end - 1]?.kind !== "allergen") return null;
  // "Milk and nuts (traces)" is ambiguous, so a bracket or a dash takes the nearest term only.
  if (hasKind(separators, "open", "dash")) return { terms: { start: end - 1, end }, scope };
  const run = readTermRun(sentence, end - 1, -1);
  const isWholeSentenceList =
    run.lastIndexBeforeComma < end - 1 &&
    !run.hasSubstance &&
    skipFillers(sentence, run.lastIndex - 1, -1) < 0;
  return {
    terms: { start: isWholeSentenceList ? run.lastIndex : run.lastIndexBeforeComma, end },
    scope,
  };
}

/** Returns the index of the last list item such as "sugar" or "salt" outside brackets, or -1. */
function findLastSubstance(sentence: Sentence, depths: readonly number[]): number {
  for (let index = sentence.length - 1; index > 0; index -= 1) {
    const beginsItem = depths[index] === 0 && sentence[index - 1].kind === "comma";
    if (beginsItem && sentence[index].kind === "substance") return index;
  }
  return -1;
}

/** German and Dutch put the verb last: "Mit Milch servieren". */
function isVerbFinalServing(sentence: Sentence): boolean {
  const isLast = sentence[sentence.length - 1].kind === "serving";
  return (
    isLast &&
    !hasKind(sentence, "comma", "contains", "heading", "open", "colon") &&
    sentence.filter(({ kind }) => kind === "trace").length < 2
  );
}

/**
 * Returns the scope of each phrase of `sentence`. A marker applies up to the next marker, the end
 * of its brackets or the end of the sentence.
 */
export function findScopes(
  sentence: Sentence,
  depths: readonly number[],
  clauses: readonly PhraseRange[],
): Scope[] {
  if (isVerbFinalServing(sentence)) return sentence.map(() => "serving");
  const lastSubstanceIndex = findLastSubstance(sentence, depths);
  const scopes: Scope[] = [];
  const outerScopes: Scope[] = [];
  let scope: Scope = "unmarked";
  for (const clause of clauses) {
    for (let index = clause.start; index < clause.end; index += 1) {
      const { kind } = sentence[index];
      if (kind === "open") outerScopes.push(scope);
      else if (kind === "close") scope = outerScopes.pop() ?? "unmarked";
      else if (kind === "serving" && clause.start === 0 && scope === "unmarked") scope = "serving";
      else scope = getMarkerScope(sentence, index, scope);
      scopes[index] = scope;
    }
    const trailing = findTrailingMarker(sentence, clause);
    if (trailing && scopes[trailing.terms.start] === "unmarked") {
      scopes.fill(trailing.scope, trailing.terms.start, trailing.terms.end);
      scope = "unmarked";
    }
    // Sugar or salt further on shows that the ingredient list resumes after this clause.
    if (lastSubstanceIndex > clause.end && scope !== "contains") scope = "unmarked";
    if (clause.end < sentence.length) scopes[clause.end] = scope;
  }
  return scopes;
}
