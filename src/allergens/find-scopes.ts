import { hasKind, isJoiner, type PhraseRange, skipFillers } from "./clause";
import type { PhraseKind } from "./match-phrases";
import type { Sentence } from "./split-sentences";

/** The kind of statement that a phrase belongs to. */
export type Scope = "unmarked" | "contains" | "trace" | "doubt" | "serving";

const TRAILING_KINDS = new Set<PhraseKind>(["filler", "trace", "doubt", "negation", "close"]);
const LABEL_SEPARATORS = new Set<PhraseKind | undefined>(["colon", "dash", "open", "filler"]);

function getMarkerScope(sentence: Sentence, index: number, current: Scope): Scope | null {
  const { kind } = sentence[index];
  if (kind === "contains" || kind === "doubt") return kind;
  if (kind === "trace") return current === "doubt" ? current : kind;
  if (kind !== "heading" || sentence[index + 1]?.kind !== "colon") return null;
  // "May contain these allergens:" continues its statement.
  const isInsideStatement = current !== "unmarked" && sentence[index - 1].kind !== "comma";
  return isInsideStatement && sentence[index - 1].kind !== "allergen" ? null : "contains";
}

/** A marker applies up to the next marker, the end of its brackets or the end of the sentence. */
function findForwardScopes(sentence: Sentence): Scope[] {
  const outerScopes: Scope[] = [];
  let scope: Scope = "unmarked";
  let isFirstClause = true;
  return sentence.map(({ kind }, index) => {
    if (kind === "open") outerScopes.push(scope);
    else if (kind === "close") scope = outerScopes.pop() ?? "unmarked";
    else if (kind === "comma") isFirstClause = false;
    else if (kind === "serving" && isFirstClause && outerScopes.length === 0) scope = "serving";
    else scope = getMarkerScope(sentence, index, scope) ?? scope;
    return scope;
  });
}

/** Returns the terms that a clause-final marker follows: "milk (traces)", "nuts may be present". */
function findTrailingMarkerTerms(sentence: Sentence, clause: PhraseRange): PhraseRange | null {
  let markerIndex = clause.end;
  while (markerIndex > clause.start && TRAILING_KINDS.has(sentence[markerIndex - 1].kind)) {
    markerIndex -= 1;
  }
  if (!hasKind(sentence.slice(markerIndex, clause.end), "trace", "doubt")) return null;
  let end = markerIndex;
  while (LABEL_SEPARATORS.has(sentence[end - 1]?.kind)) end -= 1;
  if (sentence[end - 1]?.kind === "freeSuffix") end -= 1;
  if (sentence[end - 1]?.kind !== "allergen") return null;

  let start = end - 1;
  // "Milk and nuts (traces)" is ambiguous, so a bracket applies to the nearest term only.
  if (hasKind(sentence.slice(end, markerIndex), "open")) return { start, end };
  for (;;) {
    const joinerIndex = skipFillers(sentence, start - 1, -1);
    const termIndex = skipFillers(sentence, joinerIndex - 1, -1);
    if (!isJoiner(sentence[joinerIndex]?.kind) || sentence[termIndex]?.kind !== "allergen") break;
    start = termIndex;
  }
  return { start, end };
}

/** Returns the scope of each phrase of `sentence`. */
export function findScopes(sentence: Sentence, clauses: readonly PhraseRange[]): Scope[] {
  const scopes = findForwardScopes(sentence);
  for (const clause of clauses) {
    const terms = findTrailingMarkerTerms(sentence, clause);
    if (!terms || scopes[terms.start] !== "unmarked") continue;
    const isDoubt = hasKind(sentence.slice(terms.end, clause.end), "doubt");
    scopes.fill(isDoubt ? "doubt" : "trace", terms.start, terms.end);
    // The marker is used up, so it does not weaken the following clauses.
    for (let index = clause.end; index < scopes.length; index += 1) {
      if (scopes[index] === "unmarked" || hasKind([sentence[index]], "trace", "doubt", "contains"))
        break;
      scopes[index] = "unmarked";
    }
  }
  // German and Dutch put the verb last: "Mit Milch servieren".
  const endsWithServing = sentence[sentence.length - 1].kind === "serving";
  if (
    endsWithServing &&
    clauses.length === 1 &&
    !hasKind(sentence, "contains", "trace", "heading")
  ) {
    scopes.fill("serving");
  }
  return scopes;
}
