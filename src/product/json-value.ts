import { foldText } from "@/i18n/fold-text";

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Hosts write one value and a list of one interchangeably. */
export function toArray(value: unknown): unknown[] {
  if (value === null || value === undefined) return [];
  return Array.isArray(value) ? value : [value];
}

/** Longer than any key, code or term that the parsers look up. */
const MAX_TERM_LENGTH = 200;

/** Folds case, accents and separators: `Pack_Size`, `pack size` and `packSize` give `packsize`. */
export function foldTerm(term: string): string {
  return foldText(term.slice(0, MAX_TERM_LENGTH)).replace(/[^a-z0-9]+/g, "");
}

/** Inverts `{ key: [spelling, ...] }` into a map from each folded spelling to its key. */
export function indexSpellings<Key>(
  keys: readonly Key[],
  getSpellings: (key: Key) => string[],
): Map<string, Key> {
  return new Map(keys.flatMap((key) => getSpellings(key).map((text) => [foldTerm(text), key])));
}
