import { spawnSync } from "node:child_process";
import path from "node:path";

/** Runs a file of scripts/ as its npm script does, and parses the JSON lines that it prints. */
export function runScript(fileName: string, ...parameters: string[]) {
  const scriptPath = path.join(__dirname, "../../scripts", fileName);
  const { stdout, stderr, status } = spawnSync(
    process.execPath,
    ["--import", "tsx", scriptPath, ...parameters],
    { encoding: "utf8" },
  );
  const lines = stdout.split("\n").filter((line) => line !== "");
  return { results: lines.map((line) => JSON.parse(line)), stderr, status };
}
