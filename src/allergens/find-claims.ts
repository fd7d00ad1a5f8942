import type { PhraseKind } from "./match-phrases";
import {
  isListTerm,
  type PhraseRange,
  readTermRun,
  type Sentence,
  skipFillers,
  type TermRun,
} from "./sentence";

/** A free-from marker with the terms that it negates. */
export interface Claim extends PhraseRange {
  /** False for "no added", and for a claim that qualifies one ingredient. */
  isAboutProduct: boolean;
}

interface ClaimContext {
  sentence: Sentence;
  depths: readonly number[];
  isAllergenSection: boolean;
  /** Only `PREAMBLE_KINDS` and other claims precede this index. */
  preambleEnd: number;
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
]);
const CLAIM_ENDINGS = new Set<PhraseKind | undefined>([
  undefined,
  "comma",
  "dash",
  "slash",
  "conjunction",
  "disjunction",
  "contains",
  "freeList",
]);

/** Whether nothing from `index` on narrows the claim, as a noun does in "gluten-free oats". */
function isClaimEnding(sentence: Sentence, index: number): boolean {
  const nextIndex = skipFillers(sentence, index, 1);
  const kind = sentence[nextIndex]?.kind;
  if (kind === "freePrefix") {
    // "Gluten free no eggs" is two claims, but in "Gluten free no" the marker is an answer.
    const termIndex = skipFillers(sentence, nextIndex + 1, 1);
    return isListTerm(sentence[termIndex]?.kind) && sentence[termIndex + 1]?.kind !== "freeSuffix";
  }
  if (kind !== "colon") return CLAIM_ENDINGS.has(kind);
  // "Gluten free: yes"
  const answerEnd = skipFillers(sentence, nextIndex + 1, 1);
  return answerEnd > nextIndex + 1 && (sentence[answerEnd]?.kind ?? "comma") === "comma";
}

/** A claim about the product begins its sentence or, in an allergen section, any clause. */
function isClaimBeginning(context: ClaimContext, index: number): boolean {
  const { sentence, depths, isAllergenSection, preambleEnd } = context;
  if (index <= preambleEnd) return true;
  if (!isAllergenSection || depths[index] > 0) return false;
  const previousKind = sentence[skipFillers(sentence, index - 1, -1)]?.kind;
  return previousKind === "comma" || previousKind === "dash" || previousKind === "conjunction";
}

/** "Without sugar, milk" may be a claim and then an ingredient, so a list needs more evidence. */
function isUnambiguousList(context: ClaimContext, markerKind: PhraseKind, run: TermRun): boolean {
  if (run.joiners.includes("disjunction")) return true;
  const isListMarker = markerKind === "freeList";
  if (run.joiners.includes("conjunction")) return isListMarker || !run.hasSubstance;
  return isListMarker && !run.hasSubstance && context.isAllergenSection;
}

/** In "Free from nuts, milk is present", the words after the last term make it a new statement. */
function isFinalRun(sentence: Sentence, run: TermRun): boolean {
  const end = run.lastIndex + 1;
  const endsWithComma = run.joiners[run.joiners.length - 1] === "comma";
  return (endsWithComma ? end : skipFillers(sentence, end, 1)) === sentence.length;
}

function readPrefixClaim(context: ClaimContext, start: number): Claim | null {
  const { sentence } = context;
  const markerKind = sentence[start].kind;
  const isBeginning = isClaimBeginning(context, start);
  let firstIndex = skipFillers(sentence, start + 1, 1);
  const hasColon = sentence[firstIndex]?.kind === "colon";
  if (hasColon && !isBeginning) return null;
  if (hasColon) firstIndex = skipFillers(sentence, firstIndex + 1, 1);
  if (!isListTerm(sentence[firstIndex]?.kind)) return null;
  // In "sauce without egg and milk", the milk may be the next ingredient.
  if (!isBeginning) return { start, end: firstIndex + 1, isAboutProduct: false };

  const run = readTermRun(sentence, firstIndex, 1);
  let lastIndex = firstIndex;
  if (isFinalRun(sentence, run) && (hasColon || isUnambiguousList(context, markerKind, run))) {
    lastIndex = run.lastIndex;
  } else if (isClaimEnding(sentence, run.lastIndexBeforeComma + 1)) {
    lastIndex = run.lastIndexBeforeComma;
  }
  const isAboutProduct = markerKind !== "notAdded" && isClaimEnding(sentence, lastIndex + 1);
  return { start, end: lastIndex + 1, isAboutProduct };
}

function readSuffixClaim(context: ClaimContext, markerIndex: number): Claim | null {
  const { sentence, preambleEnd } = context;
  const termIndex = markerIndex - 1;
  if (!isListTerm(sentence[termIndex]?.kind)) return null;
  const end = markerIndex + 1;
  if (!isClaimEnding(sentence, end)) return { start: termIndex, end, isAboutProduct: false };
  // "Milk, egg and gluten free" is one claim, but "Milk, gluten free" declares milk.
  const run = readTermRun(sentence, termIndex, -1);
  if (run.lastIndexBeforeComma < termIndex && run.lastIndex === preambleEnd) {
    return { start: run.lastIndex, end, isAboutProduct: true };
  }
  return { start: termIndex, end, isAboutProduct: isClaimBeginning(context, termIndex) };
}

/** Finds the free-from claims of `sentence`, whose bracket depths are `depths`. */
export function findClaims(
  sentence: Sentence,
  depths: readonly number[],
  isAllergenSection: boolean,
): Claim[] {
  const context: ClaimContext = { sentence, depths, isAllergenSection, preambleEnd: 0 };
  const claims: Claim[] = [];
  for (let index = 0; index < sentence.length; index += 1) {
    const { kind } = sentence[index];
    let claim: Claim | null = null;
    if (kind === "freeSuffix") claim = readSuffixClaim(context, index);
    else if (kind === "freeList" || kind === "freePrefix" || kind === "notAdded") {
      claim = readPrefixClaim(context, index);
    }
    if (claim) {
      claims.push(claim);
      index = claim.end - 1;
      const extendsPreamble =
        claim.start <= context.preambleEnd && isClaimEnding(sentence, claim.end);
      if (extendsPreamble) context.preambleEnd = claim.end;
    } else if (index === context.preambleEnd && PREAMBLE_KINDS.has(kind)) {
      context.preambleEnd += 1;
    }
  }
  return claims;
}
