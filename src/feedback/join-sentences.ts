import type { Utterance } from "@/services/services";

const FINAL_PUNCTUATION = /[.!?…:,]$/;

/** Joins with a full stop where a part ends without punctuation, so that the voice pauses. */
export function joinSentences(sentences: readonly string[]): string {
  const lastIndex = sentences.length - 1;
  return sentences
    .map((sentence, index) => {
      const needsFullStop = index < lastIndex && !FINAL_PUNCTUATION.test(sentence);
      return needsFullStop ? `${sentence}.` : sentence;
    })
    .join(" ");
}

/** Merges neighbours in the same language, because screen reader announcements cancel each other. */
export function mergeUtterances(utterances: readonly Utterance[]): Utterance[] {
  const merged: Utterance[] = [];
  for (const { text, language } of utterances) {
    const previous = merged.at(-1);
    if (previous?.language === language) previous.text = joinSentences([previous.text, text]);
    else merged.push({ text, language });
  }
  return merged;
}
