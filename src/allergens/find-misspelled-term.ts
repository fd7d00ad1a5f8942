import type { Term, TermIndex } from "./term-index";

/** A shorter word with a wrong or missing letter is too often another word: "batter", "butter". */
const MIN_LENGTH_FOR_ANY_EDIT = 7;

/** Whether one typing or scanning fault after the first letter turns `term` into `word`. */
function isMisspelling(word: string, term: string): boolean {
  if (Math.abs(word.length - term.length) > 1 || word === term) return false;
  let offset = 1;
  while (word[offset] === term[offset]) offset += 1;
  const wordRest = word.slice(offset + 1);
  const termRest = term.slice(offset + 1);
  if (word.length > term.length) return offset < term.length && wordRest === term.slice(offset);
  const acceptsAnyEdit = term.length >= MIN_LENGTH_FOR_ANY_EDIT;
  if (word.length < term.length) return acceptsAnyEdit && word.slice(offset) === termRest;
  if (wordRest === termRest) return acceptsAnyEdit || /^(il|li)$/.test(word[offset] + term[offset]);
  return word.slice(offset) === term[offset + 1] + term[offset] + term.slice(offset + 2);
}

/** Returns the term that the folded `word`, or its singular, misspells. */
export function findMisspelledTerm(word: string, indexes: readonly TermIndex[]): Term | null {
  const firstCharacterCode = word.charCodeAt(0);
  for (const { typoTerms, pluralSuffix } of indexes) {
    const terms = typoTerms.get(firstCharacterCode);
    if (!terms) continue;
    const hasSuffix = pluralSuffix !== "" && word.endsWith(pluralSuffix);
    for (const term of terms) {
      if (isMisspelling(word, term.text)) return term;
      if (hasSuffix && isMisspelling(word.slice(0, -pluralSuffix.length), term.text)) return term;
    }
  }
  return null;
}
