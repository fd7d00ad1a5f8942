import { getBucketKey, type Term, type TermIndex } from "./term-index";

export interface Candidate {
  term: Term;
  index: TermIndex;
}

/** Returns the terms that may begin at `offset`, in the order of the indexes. */
type CandidateFinder = (offset: number, isWordStart: boolean) => readonly Candidate[];

/** The two characters of a bucket key, and one that narrows the bucket down. */
const PREFIX_LENGTH = 3;

function listStemCandidates(bucketKey: number, indexes: readonly TermIndex[]): Candidate[] {
  const candidates: Candidate[] = [];
  for (const index of indexes) {
    index.stemTerms.get(bucketKey)?.forEach((term) => candidates.push({ term, index }));
  }
  return candidates;
}

function listWordCandidates(prefix: string, indexes: readonly TermIndex[]): Candidate[] {
  const bucketKey = getBucketKey(prefix, 0);
  const candidates: Candidate[] = [];
  for (const index of indexes) {
    const { wordTerms, stemTerms } = index;
    const oneCharacterTerms = wordTerms.get(prefix.charCodeAt(0));
    for (const bucket of [wordTerms.get(bucketKey), oneCharacterTerms, stemTerms.get(bucketKey)]) {
      if (!bucket) continue;
      for (const term of bucket) {
        // The bucket has matched the first two characters.
        const thirdCharacter = term.text[2];
        if (!thirdCharacter || thirdCharacter === prefix[2]) candidates.push({ term, index });
      }
    }
  }
  return candidates;
}

/** Searches the indexes once for each distinct prefix, and not at each offset of `characters`. */
export function createCandidateFinder(
  characters: string,
  indexes: readonly TermIndex[],
): CandidateFinder {
  const stemCandidates = new Map<number, Candidate[]>();
  const wordCandidates = new Map<string, Candidate[]>();

  return function findCandidates(offset, isWordStart) {
    if (isWordStart) {
      const prefix = characters.slice(offset, offset + PREFIX_LENGTH);
      const candidates = wordCandidates.get(prefix) ?? listWordCandidates(prefix, indexes);
      wordCandidates.set(prefix, candidates);
      return candidates;
    }
    const bucketKey = getBucketKey(characters, offset);
    let candidates = stemCandidates.get(bucketKey);
    if (!candidates) {
      candidates = listStemCandidates(bucketKey, indexes);
      stemCandidates.set(bucketKey, candidates);
    }
    return candidates;
  };
}
