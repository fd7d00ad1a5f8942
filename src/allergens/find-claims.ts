import { isJoiner, type PhraseRange, skipFillers } from "./clause";
import type { PhraseKind } from "./match-phrases";
import type { Sentence } from "./split-sentences";

/** A free-from marker with the terms that it negates. */
export interface Claim extends PhraseRange {
  /** False for "no added", and for a claim that qualifies one ingredient. */
  isAboutProduct: boolean;
}

interface TermRun {
  /** The index of the run's last term, in reading direction. */
  lastIndex: number;
  /** The same, for the part of the run before its first comma. */
  lastIndexBeforeComma: number;
  /** The joiners after the first comma. */
  joiners: PhraseKind[];
  hasSubstance: boolean;
}

/** Phrases that may precede a claim about the whole product. */
const PREAMBLE_KINDS = new Set<PhraseKind>([
  "filler",
  "heading",
  "colon",
  "comma",
  "dash",
  "slash",
  "conjunction",
  "plantBased",
]);
const CLAIM_ENDINGS = new Set<PhraseKind | undefined>([
  undefined,
  "comma",
  "dash",
  "slash",
  "conjunction",
  "disjunction",
  "contains",
  "trace",
  "freeList",
  "freePrefix",
]);

function isListTerm(kind: PhraseKind | undefined): boolean {
  return kind === "allergen" || kind === "substance";
}

/** Reads "term, term and term" from the term at `firstIndex`, in `step` direction. */
function readTermRun(sentence: Sentence, firstIndex: number, step: 1 | -1): TermRun {
  const run: TermRun = {
    lastIndex: firstIndex,
    lastIndexBeforeComma: firstIndex,
    joiners: [],
    hasSubstance: sentence[firstIndex].kind === "substance",
  };
  let hasComma = false;
  for (;;) {
    const joiners: PhraseKind[] = [];
    let index = skipFillers(sentence, run.lastIndex + step, step);
    while (isJoiner(sentence[index]?.kind) || sentence[index]?.kind === "comma") {
      joiners.push(sentence[index].kind);
      index = skipFillers(sentence, index + step, step);
    }
    if (joiners.length === 0 || !isListTerm(sentence[index]?.kind)) return run;
    hasComma ||= joiners.includes("comma");
    run.lastIndex = index;
    run.hasSubstance ||= sentence[index].kind === "substance";
    if (hasComma) run.joiners.push(...joiners);
    else run.lastIndexBeforeComma = index;
  }
}

function isClaimEnding(sentence: Sentence, index: number): boolean {
  return CLAIM_ENDINGS.has(sentence[skipFillers(sentence, index, 1)]?.kind);
}

/** "Without gluten, milk" may be a claim and then an ingredient; "free from" and "nor" are clear. */
function isCommaListClear(markerKind: PhraseKind, run: TermRun): boolean {
  if (markerKind === "freeList" || run.joiners.includes("disjunction")) return true;
  return run.joiners.includes("conjunction") && !run.hasSubstance;
}

function readPrefixClaim(sentence: Sentence, start: number, canStart: boolean): Claim | null {
  let markerKind = sentence[start].kind;
  let firstIndex = skipFillers(sentence, start + 1, 1);
  if (sentence[firstIndex]?.kind === "colon") {
    if (!canStart) return null;
    firstIndex = skipFillers(sentence, firstIndex + 1, 1);
    if (markerKind === "freePrefix") markerKind = "freeList";
  }
  if (!isListTerm(sentence[firstIndex]?.kind)) return null;
  // After an ingredient, "and milk" in "sauce without egg and milk" may be the next ingredient.
  if (!canStart) return { start, end: firstIndex + 1, isAboutProduct: false };

  const run = readTermRun(sentence, firstIndex, 1);
  const isWholeSentence = skipFillers(sentence, run.lastIndex + 1, 1) === sentence.length;
  let lastIndex = firstIndex;
  if (isWholeSentence && isCommaListClear(markerKind, run)) lastIndex = run.lastIndex;
  else if (isClaimEnding(sentence, run.lastIndexBeforeComma + 1)) {
    lastIndex = run.lastIndexBeforeComma;
  }
  const isAboutProduct = markerKind !== "notAdded" && isClaimEnding(sentence, lastIndex + 1);
  return { start, end: lastIndex + 1, isAboutProduct };
}

function readSuffixClaim(
  sentence: Sentence,
  markerIndex: number,
  canStartAt: (index: number) => boolean,
  preambleEnd: number,
): Claim | null {
  const termIndex = markerIndex - 1;
  if (!isListTerm(sentence[termIndex]?.kind)) return null;
  const end = markerIndex + 1;
  if (!isClaimEnding(sentence, end)) return { start: termIndex, end, isAboutProduct: false };
  // "Milk, egg and gluten free" is one claim, but "Milk, gluten free" declares milk.
  const run = readTermRun(sentence, termIndex, -1);
  if (run.lastIndexBeforeComma < termIndex && run.lastIndex <= preambleEnd) {
    return { start: run.lastIndex, end, isAboutProduct: true };
  }
  return { start: termIndex, end, isAboutProduct: canStartAt(termIndex) };
}

/**
 * Finds the free-from claims of `sentence`. In an ingredient list, a claim is about the product
 * only if no ingredient precedes it. Elsewhere, it may also begin any clause.
 */
export function findClaims(
  sentence: Sentence,
  depths: readonly number[],
  isIngredientList: boolean,
): Claim[] {
  const claims: Claim[] = [];
  // Only preamble phrases and claims about the product precede this index.
  let preambleEnd = 0;

  function canStartAt(index: number): boolean {
    if (index <= preambleEnd) return true;
    if (isIngredientList || depths[index] > 0) return false;
    const previousKind = sentence[skipFillers(sentence, index - 1, -1)]?.kind;
    return previousKind === "comma" || previousKind === "dash" || previousKind === "conjunction";
  }

  for (let index = 0; index < sentence.length; index += 1) {
    const { kind } = sentence[index];
    let claim: Claim | null = null;
    if (kind === "freeSuffix") claim = readSuffixClaim(sentence, index, canStartAt, preambleEnd);
    else if (kind === "freeList" || kind === "freePrefix" || kind === "notAdded") {
      claim = readPrefixClaim(sentence, index, canStartAt(index));
    }
    if (claim) {
      claims.push(claim);
      index = claim.end - 1;
      if (claim.start <= preambleEnd && isClaimEnding(sentence, claim.end)) preambleEnd = claim.end;
    } else if (index === preambleEnd && PREAMBLE_KINDS.has(kind)) {
      preambleEnd += 1;
    }
  }
  return claims;
}
