import { ContentError } from "./content-error";
import { MAX_JSON_DEPTH, MAX_OBJECT_KEY_COUNT } from "./content-limits";
import type { JsonObject } from "./json-value";
import type { Task } from "./time-slicing";

/** `JSON.parse` cannot be suspended, so a longer array or object is parsed member by member. */
const MAX_PIECE_LENGTH = 32_768;
const TOKENS_PER_STEP = 4096;

const QUOTE = 0x22;
const COMMA = 0x2c;
const BACKSLASH = 0x5c;
const OPEN_BRACKET = 0x5b;
const CLOSE_BRACKET = 0x5d;
const OPEN_BRACE = 0x7b;
const CLOSE_BRACE = 0x7d;

/** By start index of each long container: the indices of its commas and its closing bracket. */
type SeparatorIndex = Map<number, number[]>;

/** Parses JSON of any length in short steps. Accepts raw line breaks and tabs inside strings. */
export function* parseJson(text: string): Task<unknown> {
  const separatorIndex = yield* indexSeparators(text);
  return yield* parseRange(text, 0, text.length, separatorIndex);
}

function createSyntaxError(cause?: unknown): ContentError {
  const detail = cause instanceof Error ? `: ${cause.message}` : "";
  return new ContentError("malformed", `The body is not valid JSON${detail}`, { cause });
}

/** Returns the index of the quote that closes the string at `start`, or -1. */
function* findStringEnd(text: string, start: number): Task<number> {
  for (let end = text.indexOf('"', start + 1); end !== -1; end = text.indexOf('"', end + 1)) {
    let backslashCount = 0;
    while (text.charCodeAt(end - backslashCount - 1) === BACKSLASH) {
      if (++backslashCount % TOKENS_PER_STEP === 0) yield;
    }
    if (backslashCount % 2 === 0) return end;
    yield;
  }
  return -1;
}

function* indexSeparators(text: string): Task<SeparatorIndex> {
  const separatorIndex: SeparatorIndex = new Map();
  const containers: { start: number; separators: number[] }[] = [];
  let tokenCount = 0;
  for (let index = 0; index < text.length; index++) {
    if (++tokenCount % TOKENS_PER_STEP === 0) yield;
    const code = text.charCodeAt(index);
    if (code === QUOTE) {
      // Most strings have no escape before their end, and need no generator.
      const end = text.indexOf('"', index + 1);
      index = text.charCodeAt(end - 1) === BACKSLASH ? yield* findStringEnd(text, index) : end;
      if (index === -1) throw new ContentError("malformed", "The JSON is truncated in a string");
    } else if (code === COMMA) {
      containers[containers.length - 1]?.separators.push(index);
    } else if (code === OPEN_BRACE || code === OPEN_BRACKET) {
      if (containers.push({ start: index, separators: [] }) > MAX_JSON_DEPTH) {
        throw new ContentError("malformed", `The JSON is nested deeper than ${MAX_JSON_DEPTH}`);
      }
    } else if (code === CLOSE_BRACE || code === CLOSE_BRACKET) {
      const container = containers.pop();
      if (container === undefined) throw createSyntaxError();
      container.separators.push(index);
      if (index - container.start > MAX_PIECE_LENGTH) {
        separatorIndex.set(container.start, container.separators);
      }
    }
  }
  if (containers.length > 0) {
    throw new ContentError("malformed", "The JSON is truncated: a bracket is never closed");
  }
  return separatorIndex;
}

function* parseRange(
  text: string,
  start: number,
  end: number,
  separatorIndex: SeparatorIndex,
): Task<unknown> {
  if (end - start > MAX_PIECE_LENGTH) yield;
  const range = text.slice(start, end);
  const openIndex = end - range.trimStart().length;
  const separators = separatorIndex.get(openIndex);
  if (separators === undefined) return yield* parsePiece(range);

  const isArray = text[openIndex] === "[";
  const closeIndex = separators[separators.length - 1];
  if (text.slice(closeIndex, end).trimEnd() !== (isArray ? "]" : "}")) throw createSyntaxError();
  if (!isArray && separators.length > MAX_OBJECT_KEY_COUNT) {
    throw new ContentError("too_large", `A JSON object has over ${MAX_OBJECT_KEY_COUNT} keys`);
  }
  const items: unknown[] = [];
  // Without a prototype, a `__proto__` key is an ordinary key, as it is for `JSON.parse`.
  const members: JsonObject = Object.create(null);
  let memberStart = openIndex + 1;
  for (const memberEnd of separators) {
    if (separators.length === 1 && text.slice(memberStart, memberEnd).trim() === "") break;
    if (isArray) {
      items.push(yield* parseRange(text, memberStart, memberEnd, separatorIndex));
    } else {
      const keyEnd = yield* findStringEnd(text, text.indexOf('"', memberStart));
      const colonIndex = text.indexOf(":", keyEnd);
      if (colonIndex < memberStart || colonIndex > memberEnd) throw createSyntaxError();
      const key = yield* parsePiece(text.slice(memberStart, colonIndex));
      if (typeof key !== "string") throw createSyntaxError();
      members[key] = yield* parseRange(text, colonIndex + 1, memberEnd, separatorIndex);
    }
    memberStart = memberEnd + 1;
  }
  return isArray ? items : members;
}

function* parsePiece(piece: string): Task<unknown> {
  yield;
  try {
    return JSON.parse(piece);
  } catch (error) {
    if (piece.length > MAX_PIECE_LENGTH) throw createSyntaxError(error);
  }
  const escapedPiece = yield* escapeRawWhitespace(piece);
  try {
    return JSON.parse(escapedPiece);
  } catch (error) {
    throw createSyntaxError(error);
  }
}

/** Shop templates paste multi-line descriptions into JSON-LD strings without escaping them. */
function* escapeRawWhitespace(piece: string): Task<string> {
  let escapedPiece = "";
  let copiedLength = 0;
  for (let start = piece.indexOf('"'); start !== -1; start = piece.indexOf('"', copiedLength)) {
    const end = yield* findStringEnd(piece, start);
    if (end === -1) break;
    const literal = piece.slice(start, end + 1);
    escapedPiece += piece.slice(copiedLength, start);
    escapedPiece += literal.replace(/\r\n?|\n/g, "\\n").replace(/\t/g, " ");
    copiedLength = end + 1;
  }
  return escapedPiece + piece.slice(copiedLength);
}
