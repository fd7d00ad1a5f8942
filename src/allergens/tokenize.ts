import { foldText } from "@/i18n/fold-text";

export type PunctuationKind =
  | "comma"
  | "slash"
  | "colon"
  | "dash"
  | "open"
  | "close"
  | "stop"
  | "lineBreak";

export interface Token {
  kind: PunctuationKind | "word";
  /** The token without case and accents. Empty for a line break. */
  folded: string;
  /** Offsets in the source text. */
  start: number;
  end: number;
}

const PUNCTUATION_KINDS = new Map<string, PunctuationKind>([
  [",", "comma"],
  [";", "comma"],
  ["/", "slash"],
  [":", "colon"],
  ["?", "colon"],
  ["=", "colon"],
  ["-", "dash"],
  ["–", "dash"],
  ["—", "dash"],
  ["•", "dash"],
  ["·", "dash"],
  ["|", "dash"],
  ["(", "open"],
  ["[", "open"],
  ["{", "open"],
  [")", "close"],
  ["]", "close"],
  ["}", "close"],
  [".", "stop"],
  ["!", "stop"],
  ["\n", "lineBreak"],
  ["\r", "lineBreak"],
  ["\r\n", "lineBreak"],
  ["\u2028", "lineBreak"],
]);

/** Term patterns are separated by commas, so they write a comma as a semicolon. */
const FOLDED_PUNCTUATION: Partial<Record<Token["kind"], string>> = { comma: ";", lineBreak: "" };

// Explicit ranges, because Hermes has no Unicode property escapes.
const WORD =
  "[A-Za-z\\u00ad\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u024f\\u0300-\\u1fff\\u200b-\\u200d\\u2060\\u3040-\\ud7ff\\ufb00-\\ufb06\\uff21-\\uff5a]+";
const NUMBER = "\\d{1,2}[.,]\\d{1,2}(?!\\d)|\\d+";
const SYMBOL = "\\r\\n|[-,;/:?=–—•·|()[\\]{}.!&+%✓✔✅☑✗✘❌❎✕✖☒×\\n\\r\\u2028]";
const TOKEN_PATTERN = new RegExp(`${WORD}|${NUMBER}|${SYMBOL}`, "g");

/** A dash that touches the preceding word joins words; one after a space separates items. */
function isHyphen(text: string, index: number): boolean {
  return index > 0 && /\S/.test(text[index - 1]);
}

/** Splits `text` into words and punctuation. Hyphens, apostrophes and emphasis count as spaces. */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  TOKEN_PATTERN.lastIndex = 0;
  for (let match = TOKEN_PATTERN.exec(text); match; match = TOKEN_PATTERN.exec(text)) {
    const [source] = match;
    const kind = PUNCTUATION_KINDS.get(source) ?? "word";
    if ((source === "-" || source === "–") && isHyphen(text, match.index)) continue;
    const folded = FOLDED_PUNCTUATION[kind] ?? foldText(source);
    if (kind === "word" && folded === "") continue;
    tokens.push({ kind, folded, start: match.index, end: match.index + source.length });
  }
  return tokens;
}
