/** Hermes 0.12 has no file input, so the input is embedded in the script as strings. */
export interface EncodedInput {
  /** The input, with each Uint8Array replaced by `{ [BINARY_INDEX_KEY]: index }`. */
  json: string;
  binaries: string[];
}

const BINARY_INDEX_KEY = "$binaryIndex";

/** A byte becomes the character U+0100 + byte, which needs no escape in a string literal. */
const CHARACTER_CODE_OFFSET = 0x100;

/** Separates the binary data from the JSON. An array that occurs twice is listed once. */
export function extractBinaries(input: unknown): { json: string; binaries: Uint8Array[] } {
  const indices = new Map<Uint8Array, number>();
  // `this[key]` is the value before `toJSON`, which a Buffer defines.
  function replaceBinary(this: Record<string, unknown>, key: string, value: unknown): unknown {
    const original = this[key];
    if (!(original instanceof Uint8Array)) return value;
    if (!indices.has(original)) indices.set(original, indices.size);
    return { [BINARY_INDEX_KEY]: indices.get(original) };
  }
  const json = JSON.stringify({ input }, replaceBinary);
  return { json, binaries: [...indices.keys()] };
}

export function encodeBinary(bytes: Uint8Array): string {
  const codes = new Uint16Array(bytes.length);
  for (let index = 0; index < bytes.length; index++) {
    codes[index] = CHARACTER_CODE_OFFSET + bytes[index];
  }
  return Buffer.from(codes.buffer).toString("utf16le");
}

function decodeBinary(text: string): Uint8Array {
  const bytes = new Uint8Array(text.length);
  for (let index = 0, length = text.length; index < length; index++) {
    bytes[index] = text.charCodeAt(index) - CHARACTER_CODE_OFFSET;
  }
  return bytes;
}

export function decodeInput(encoded: EncodedInput): unknown {
  const binaries = encoded.binaries.map(decodeBinary);
  return JSON.parse(encoded.json, (_key, value) => binaries[value?.[BINARY_INDEX_KEY]] ?? value)
    .input;
}
