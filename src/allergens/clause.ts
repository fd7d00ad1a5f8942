import type { Phrase, PhraseKind } from "./match-phrases";
import type { Sentence } from "./split-sentences";

/** A half-open range of phrase indexes in a sentence. */
export interface PhraseRange {
  start: number;
  end: number;
}

export function isJoiner(kind: PhraseKind | undefined): boolean {
  return kind === "conjunction" || kind === "disjunction" || kind === "slash";
}

/** Returns the first index from `index`, in `step` direction, that is not a filler word. */
export function skipFillers(sentence: Sentence, index: number, step: 1 | -1): number {
  let current = index;
  while (sentence[current]?.kind === "filler") current += step;
  return current;
}

/** Returns the bracket depth at each phrase. A bracket has the depth of the text around it. */
export function getBracketDepths(sentence: Sentence): number[] {
  let depth = 0;
  return sentence.map(({ kind }) => {
    if (kind === "close") depth = Math.max(0, depth - 1);
    const phraseDepth = depth;
    if (kind === "open") depth += 1;
    return phraseDepth;
  });
}

/** Splits `sentence` at each comma outside brackets. */
export function splitClauses(sentence: Sentence, depths: readonly number[]): PhraseRange[] {
  const clauses: PhraseRange[] = [];
  let start = 0;
  sentence.forEach(({ kind }, index) => {
    if (kind !== "comma" || depths[index] > 0) return;
    clauses.push({ start, end: index });
    start = index + 1;
  });
  clauses.push({ start, end: sentence.length });
  return clauses;
}

export function hasKind(phrases: readonly Phrase[], ...kinds: PhraseKind[]): boolean {
  return phrases.some(({ kind }) => kinds.includes(kind));
}
