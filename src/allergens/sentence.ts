import type { Phrase, PhraseKind } from "./match-phrases";

export type Sentence = readonly Phrase[];

/** A half-open range of phrase indexes in a sentence. */
export interface PhraseRange {
  start: number;
  end: number;
}

function isJoiner(kind: PhraseKind | undefined): boolean {
  return kind === "conjunction" || kind === "disjunction" || kind === "slash" || kind === "comma";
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

export function isListTerm(kind: PhraseKind | undefined): boolean {
  return kind === "allergen" || kind === "substance";
}

export interface TermRun {
  /** The index of the run's last term, in reading direction. */
  lastIndex: number;
  /** The same, for the part of the run before its first comma. */
  lastIndexBeforeComma: number;
  /** The joiners from the first comma on. */
  joiners: PhraseKind[];
  hasSubstance: boolean;
}

/** Bounds the work for each marker. A label lists far fewer terms in one statement. */
const MAX_RUN_LENGTH = 40;

/** Reads "term, term and term" from the term at `firstIndex`, in `step` direction. */
export function readTermRun(sentence: Sentence, firstIndex: number, step: 1 | -1): TermRun {
  const run: TermRun = {
    lastIndex: firstIndex,
    lastIndexBeforeComma: firstIndex,
    joiners: [],
    hasSubstance: sentence[firstIndex].kind === "substance",
  };
  for (let termCount = 1; termCount < MAX_RUN_LENGTH; termCount += 1) {
    const joiners: PhraseKind[] = [];
    let index = skipFillers(sentence, run.lastIndex + step, step);
    while (isJoiner(sentence[index]?.kind)) {
      joiners.push(sentence[index].kind);
      index = skipFillers(sentence, index + step, step);
    }
    if (joiners.length === 0 || !isListTerm(sentence[index]?.kind)) break;
    run.lastIndex = index;
    run.hasSubstance ||= sentence[index].kind === "substance";
    if (run.joiners.length > 0 || joiners.includes("comma"))
      run.joiners = run.joiners.concat(joiners);
    else run.lastIndexBeforeComma = index;
  }
  return run;
}
