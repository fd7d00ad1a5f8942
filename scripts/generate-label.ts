import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { Command, InvalidArgumentError } from "commander";
import { CATEGORY_KEYS, type CategoryKey } from "@/label-format/category";
import { WIDTH_CLASSES_MM, type WidthClassMm } from "@/label-format/codebook";
import { createLabel } from "@/label-format/label";
import { createLabelPayload } from "@/label-format/label-payload";
import { createLabelSvg } from "@/label-format/label-svg";
import { runCommand } from "./support/run-command";

interface Options {
  url: string;
  category: CategoryKey;
  widthMm: WidthClassMm;
  outputFile: string;
}

function parseCategory(text: string): CategoryKey {
  const key = text.trim().toLowerCase().replace(/[ -]/g, "_");
  const category = CATEGORY_KEYS.find((candidate) => candidate === key);
  if (category === undefined)
    throw new InvalidArgumentError(`Use one of ${CATEGORY_KEYS.join(", ")}.`);
  return category;
}

function parseWidthMm(text: string): WidthClassMm {
  const number = Number(text.replace(/mm\s*$/i, ""));
  const widthMm = WIDTH_CLASSES_MM.find((candidate) => candidate === number);
  if (widthMm === undefined) {
    throw new InvalidArgumentError(`A marker can state only ${WIDTH_CLASSES_MM.join(", ")} mm.`);
  }
  return widthMm;
}

function parseOutputFile(text: string): string {
  if (!/\.svg$/i.test(text)) throw new InvalidArgumentError("The name must end in .svg.");
  return text;
}

async function generateLabel({ url, category, widthMm, outputFile }: Options): Promise<void> {
  const payload = createLabelPayload(url, { category, widthMm });
  const label = createLabel({ payload, category, widthMm });
  await mkdir(path.dirname(outputFile), { recursive: true });
  await writeFile(outputFile, createLabelSvg(label));
  console.log(JSON.stringify({ outputFile, payload, moduleCount: label.modules.length }));
}

const command = new Command("generate:label")
  .description("Write one print-ready label as SVG.")
  .requiredOption("--url <url>", "https://host/aqr/<id>, or a GS1 Digital Link")
  .requiredOption("--category <key>", CATEGORY_KEYS.join(", "), parseCategory)
  .requiredOption(
    "--width-mm <number>",
    `width of the QR: ${WIDTH_CLASSES_MM.join(", ")}`,
    parseWidthMm,
  )
  .requiredOption("--output-file <file>", "SVG file to write", parseOutputFile)
  .action(generateLabel);

runCommand(command);
