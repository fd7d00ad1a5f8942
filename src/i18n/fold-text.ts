const NON_ASCII = /[\u0080-\uffff]/;
const ACCENTS_AND_INVISIBLES = /[\u0300-\u036f]|[\u00ad\u200b-\u200d\u2060]/g;

/** Removes case, accents, ligatures and invisible characters. */
export function foldText(text: string): string {
  const lowerCase = text.toLowerCase();
  // `normalize` calls into the system's ICU, which costs more than the rest together.
  if (!NON_ASCII.test(lowerCase)) return lowerCase;
  return lowerCase
    .normalize("NFKD")
    .replace(ACCENTS_AND_INVISIBLES, "")
    .replace(/ß/g, "ss")
    .replace(/œ/g, "oe")
    .replace(/æ/g, "ae");
}
