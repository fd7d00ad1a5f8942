import { writeFileSync } from "node:fs";
import { program } from "commander";
import { createLabelSheet } from "./label-sheet";

const { outputFile } = program
  .name("generate:label-sheet")
  .description("Write a printable HTML sheet of the sample labels at true size.")
  .requiredOption("--output-file <file.html>", "file to write")
  .parse()
  .opts<{ outputFile: string }>();

if (!/\.html?$/i.test(outputFile)) {
  program.error(`error: --output-file must end in .html, but is "${outputFile}"`);
}

try {
  writeFileSync(outputFile, createLabelSheet());
} catch (error) {
  program.error(`error: cannot write --output-file "${outputFile}": ${String(error)}`);
}
