import "./polyfills";
import { decodeInput, type EncodedInput } from "./input-encoding";

/** The Hermes shell's only output function. */
declare function print(line: string): void;

/** The last line that the script prints. */
export type EntryResult<Output> =
  | { status: "returned"; output: Output }
  | { status: "threw"; message: string };

/**
 * Runs inside Hermes: calls `entry` with the embedded input and prints the result as JSON.
 * @public Imported by the source that `bundleForHermes` generates.
 */
export async function runEntry(entry: (input: unknown) => unknown, encoded: EncodedInput) {
  let result: EntryResult<unknown>;
  try {
    result = { status: "returned", output: await entry(decodeInput(encoded)) };
  } catch (error) {
    result = { status: "threw", message: String(error instanceof Error ? error.stack : error) };
  }
  print(JSON.stringify(result));
}
