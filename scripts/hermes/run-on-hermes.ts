import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { bundleForHermes } from "./bundle-for-hermes";
import { encodeBinary, extractBinaries } from "./input-encoding";
import type { EntryResult } from "./run-entry";

/** Hermes needs about ten bytes of memory for each embedded byte. */
export const MAX_BINARY_INPUT_BYTES = 300_000_000;

const EXECUTABLE_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: "linux64-bin/hermes",
  darwin: "osx-bin/hermes",
  win32: "win64-bin/hermes.exe",
};

export interface HermesRun<Input, Output> {
  /** Absolute path of a module that imports no Node module. */
  modulePath: string;
  /** A function that the module exports under the function's own name. */
  entry: (input: Input) => Output | Promise<Output>;
  /** JSON data, which may contain Uint8Arrays. The output must be JSON data. */
  input: Input;
}

const bundles = new Map<string, string>();

async function getBundle(modulePath: string, exportName: string): Promise<string> {
  const key = `${modulePath}#${exportName}`;
  const bundle = bundles.get(key) ?? (await bundleForHermes(modulePath, exportName));
  bundles.set(key, bundle);
  return bundle;
}

function getExecutablePath(): string {
  const relativePath = EXECUTABLE_PATHS[process.platform];
  if (!relativePath) throw new Error(`hermes-engine-cli has no build for ${process.platform}`);
  return path.join(path.dirname(require.resolve("hermes-engine-cli/package.json")), relativePath);
}

/** Yields the script in parts, because a clip of frames exceeds Node's longest string. */
function* generateScript(bundle: string, json: string, binaries: Uint8Array[]): Iterable<string> {
  yield `var encodedInput = { json: ${JSON.stringify(json)}, binaries: [\n`;
  for (const bytes of binaries) yield `"${encodeBinary(bytes)}",\n`;
  yield `] };\n${bundle}`;
}

/** Calls `entry(input)` on hermes-engine-cli with `-O`. Its only clock is `Date.now()`. */
export async function runOnHermes<Input, Output>(run: HermesRun<Input, Output>): Promise<Output> {
  const { json, binaries } = extractBinaries(run.input);
  const byteCount = binaries.reduce((sum, bytes) => sum + bytes.length, 0);
  if (byteCount > MAX_BINARY_INPUT_BYTES) {
    throw new Error(`input has ${byteCount} bytes; the limit is ${MAX_BINARY_INPUT_BYTES}`);
  }
  const bundle = await getBundle(run.modulePath, run.entry.name);
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "packvoice-hermes-"));
  try {
    const scriptPath = path.join(temporaryDirectory, "script.js");
    await writeFile(scriptPath, generateScript(bundle, json, binaries));
    // Without -eager, Hermes compiles a large script lazily and does not optimize it.
    const options = ["-O", "-eager", "-w", scriptPath];
    const { stdout } = await promisify(execFile)(getExecutablePath(), options, {
      maxBuffer: Infinity,
    });
    const lastLine = stdout.trimEnd().split("\n").at(-1);
    if (!lastLine) throw new Error(`The promise of ${run.entry.name} never settled on Hermes`);
    const result: EntryResult<Output> = JSON.parse(lastLine);
    if (result.status === "threw") throw new Error(`Hermes threw ${result.message}`);
    return result.output;
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
