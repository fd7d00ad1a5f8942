/** Entries for run-on-hermes.test.ts. */
import { z } from "zod";

export function sumBytes(input: { label: string; arrays: Uint8Array[] }) {
  const sums = input.arrays.map((bytes) => bytes.reduce((sum, byte) => sum + byte, 0));
  return { label: input.label, sums, isHermes: "HermesInternal" in globalThis };
}

export async function parseWords(input: unknown) {
  const text = await Promise.resolve(z.string().parse(input));
  const getters = [];
  for (const part of text.split(" ")) {
    getters.push(() => /(?<word>\p{L}+)/u.exec(part)?.groups?.word);
  }
  return { words: getters.map((getWord) => getWord()), lastCharacter: text.at(-1) };
}

export function throwRangeError(index: number): never {
  throw new RangeError(`index ${index} is out of range`);
}
