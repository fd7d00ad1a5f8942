import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { Command } from "commander";
import { createCueFiles } from "./assets/cue-sounds";
import { PROJECT_ROOT } from "./support/project-root";
import { runCommand } from "./support/run-command";

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, "assets/sounds");

function writeSounds(): void {
  const files = createCueFiles();
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, content] of files) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), content);
  }
  console.log(`Wrote ${files.size} files to ${OUTPUT_DIRECTORY}`);
}

const command = new Command("generate:sounds")
  .description("Write the cue sounds to assets/sounds.")
  .action(writeSounds);

runCommand(command);
