import * as fc from "fast-check";
import { expect, it } from "vitest";
import { splitSpeechText } from "./split-speech-text";

it("splits after a sentence where there is one", () => {
  expect(splitSpeechText("Oats. Milk, soy and nuts", 20)).toEqual(["Oats. ", "Milk, soy and nuts"]);
});

it("splits a list after a comma, not inside an item", () => {
  expect(splitSpeechText("oats, coconut milk", 15)).toEqual(["oats, ", "coconut milk"]);
});

it("loses no text and keeps every chunk within the limit", () => {
  const texts = fc.string({ unit: fc.constantFrom("a", "b", " ", ".", ","), maxLength: 200 });
  fc.assert(
    fc.property(texts, fc.integer({ min: 1, max: 30 }), (text, maxLength) => {
      const chunks = splitSpeechText(text, maxLength);
      expect(chunks.join("")).toBe(text);
      expect(chunks.filter((chunk) => chunk === "" || chunk.length > maxLength)).toEqual([]);
    }),
    { seed: 1 },
  );
});
