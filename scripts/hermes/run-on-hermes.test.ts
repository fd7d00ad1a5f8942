import path from "node:path";
import { describe, expect, it } from "vitest";
import { runOnHermes } from "./run-on-hermes";
import { parseWords, sumBytes, throwRangeError } from "./test-entries";

const modulePath = path.join(__dirname, "test-entries.ts");

describe("runOnHermes", () => {
  it("passes text and every byte value to the entry", async () => {
    const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
    const input = { label: 'Größe "😀"\u2028', arrays: [bytes, Buffer.from([1, 2]), bytes] };

    const output = await runOnHermes({ modulePath, entry: sumBytes, input });

    expect(output).toEqual({ label: input.label, sums: [32640, 3, 32640], isHermes: true });
  });

  it("runs an async entry that uses syntax newer than the engine", async () => {
    const output = await runOnHermes({ modulePath, entry: parseWords, input: "blé, Nüsse!" });

    expect(output).toEqual({ words: ["blé", "Nüsse"], lastCharacter: "!" });
  });

  it("rejects with the message of an error that the entry throws", async () => {
    const run = runOnHermes({ modulePath, entry: throwRangeError, input: 7 });

    await expect(run).rejects.toThrow("RangeError: index 7 is out of range");
  });
});
