/** Split points, in order of preference: after a sentence, after a clause, between words. */
const SEPARATORS = [". ", ", ", " "];

function findChunkLength(text: string, maxLength: number): number {
  const head = text.slice(0, maxLength);
  for (const separator of SEPARATORS) {
    const index = head.lastIndexOf(separator);
    if (index > 0) return index + separator.length;
  }
  return maxLength;
}

/** Splits `text` into chunks of at most `maxLength` UTF-16 code units that join to `text` again. */
export function splitSpeechText(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  let rest = text;
  while (rest.length > maxLength) {
    const chunkLength = findChunkLength(rest, maxLength);
    chunks.push(rest.slice(0, chunkLength));
    rest = rest.slice(chunkLength);
  }
  return rest === "" ? chunks : [...chunks, rest];
}
