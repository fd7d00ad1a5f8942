const GTIN_LENGTH = 14;
const GTIN_PATTERN = /^(?:\d{8}|\d{12,14})$/;

/** Returns a GTIN-8, -12, -13 or -14 padded to 14 digits, or null if its check digit is wrong. */
export function parseGtin(text: string): string | null {
  if (!GTIN_PATTERN.test(text)) return null;
  const gtin = text.padStart(GTIN_LENGTH, "0");
  let weightedSum = 0;
  for (let index = 0; index < GTIN_LENGTH; index++) {
    weightedSum += Number(gtin[index]) * (index % 2 === 0 ? 3 : 1);
  }
  return weightedSum % 10 === 0 ? gtin : null;
}
