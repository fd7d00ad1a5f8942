import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { createCueFiles } from "./assets/cue-sounds";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../assets/sounds");

const files = createCueFiles();
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, content] of files)
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), content);
console.log(`Wrote ${files.size} files to ${OUTPUT_DIRECTORY}`);
