import { decodeHTMLStrict } from "entities/decode";
import { ContentError } from "./content-error";
import { MAX_RAW_TEXT_LENGTH } from "./content-limits";
import type { Task } from "./time-slicing";

const CHARACTERS_PER_STEP = 4096;

/** Only known formatting tags are markup: "<0.5 g" and "<may contain nuts>" are text. */
function createTagPattern(names: string): RegExp {
  const attribute = `\\s+[a-z][\\w:-]*=(?:"[^"<]*"|'[^'<]*'|[^\\s"'<>]+)`;
  return new RegExp(`</?(?:${names})(?:${attribute}){0,16}\\s*/?>`, "gi");
}

/** Printable ASCII words with single spaces and no markup need no further step. */
const NEEDS_CLEANING_PATTERN = /[^ -%'-;=-~]| {2}/;

/** Control, zero-width and direction characters, and soft hyphens, which would hide an allergen. */
const INVISIBLE_PATTERN =
  // oxlint-disable-next-line no-control-regex -- Matching them is the purpose.
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff]+/g;

const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [createTagPattern("b|strong|i|em|u|span|a|font|sup|sub|small|mark|abbr|img|meta"), ""],
  [createTagPattern("td|th"), " "],
  [createTagPattern("p|br|hr|div|ul|ol|li|dl|dt|dd|h[1-6]|table|thead|tbody|tr|section"), "\n"],
  [/\r\n?|[\v\f\u0085\u2028\u2029]/g, "\n"],
  [INVISIBLE_PATTERN, ""],
  // No script stacks more accents than this, and the allergen check normalises the text again.
  [/([\u0300-\u036f]{8})[\u0300-\u036f]+/g, "$1"],
  // Joiners have a meaning only in emoji, and in scripts from Hebrew onwards.
  [/(^|[^\u0590-\uffff])[\u200c\u200d]+/g, "$1"],
];

export function assertRawTextLength(rawText: string) {
  if (rawText.length <= MAX_RAW_TEXT_LENGTH) return;
  throw new ContentError("too_large", `A text has over ${MAX_RAW_TEXT_LENGTH} characters`);
}

/** Returns host text without markup, entities or invisible characters. Line breaks are kept. */
export function* toPlainText(rawText: string): Task<string> {
  yield;
  assertRawTextLength(rawText);
  if (!NEEDS_CLEANING_PATTERN.test(rawText)) return rawText.trim();
  let text = yield* decodeEntities(rawText);
  for (const [pattern, replacement] of REPLACEMENTS) {
    yield;
    text = text.replace(pattern, replacement);
  }
  const lines: string[] = [];
  for (const line of text.split("\n")) {
    yield;
    const trimmedLine = line.replace(/\s{2,}|[^\S ]/g, " ").trim();
    if (trimmedLine !== "") lines.push(trimmedLine);
  }
  return yield* composeCharacters(lines.join("\n"));
}

/** As `toPlainText`, for a name, title or label. */
export function* toPlainLine(rawText: string): Task<string> {
  return (yield* toPlainText(rawText)).split("\n").join(" ");
}

/** In pieces, because `normalize` takes quadratic time on a run of combining marks. */
function* composeCharacters(text: string): Task<string> {
  let composedText = "";
  for (let start = 0; start < text.length;) {
    const spaceOffset = text.slice(start, start + CHARACTERS_PER_STEP).lastIndexOf(" ");
    const end = start + (spaceOffset > 0 ? spaceOffset : CHARACTERS_PER_STEP);
    composedText += text.slice(start, end).normalize("NFC");
    start = end;
    yield;
  }
  return composedText;
}

function* decodeEntities(text: string): Task<string> {
  let decodedText = "";
  for (let start = 0; start < text.length;) {
    const nextEntityIndex = text.indexOf("&", start + CHARACTERS_PER_STEP);
    const end = nextEntityIndex === -1 ? text.length : nextEntityIndex;
    // Twice, because templates escape text that is already escaped: `&amp;uuml;`.
    decodedText += decodeHTMLStrict(decodeHTMLStrict(text.slice(start, end)));
    start = end;
    yield;
  }
  return decodedText;
}
