import { readFile, stat } from "node:fs/promises";
import { Command, InvalidArgumentError } from "commander";
import { checkAllergens } from "@/allergens/check-allergens";
import { findLanguage, LANGUAGES, type Language } from "@/i18n/language";
import type { DecodedCode } from "@/label-format/decoded-code";
import { parsePayload } from "@/label-format/payload";
import { ContentError } from "@/product/content-error";
import { assertBodySize, parseContent } from "@/product/parse-content";
import type { ProductInfo } from "@/product/product-info";
import { runToCompletion } from "@/product/time-slicing";
import { getErrorMessage } from "./support/error-message";
import { runCommand } from "./support/run-command";

interface Options {
  language: Language;
  url?: DecodedCode;
}

function parseLanguageOption(value: string): Language {
  const language = findLanguage(value);
  if (language === null) throw new InvalidArgumentError(`Use one of ${LANGUAGES.join(", ")}.`);
  return language;
}

function parseUrlOption(value: string): DecodedCode {
  const code = parsePayload(value);
  if (code === null) throw new InvalidArgumentError("Use an /aqr/ URL or a GS1 Digital Link.");
  return code;
}

async function readProduct(path: string, { language, url }: Options): Promise<ProductInfo> {
  assertBodySize((await stat(path)).size);
  const context = { code: url ?? null, requestedLanguage: language, documentLanguage: null };
  const content = runToCompletion(parseContent([await readFile(path)], context));
  if (content.kind === "product") return content.product;
  throw new ContentError(
    "no_product",
    `The body is a linkset. Validate the response of its best link, ${content.links[0]}`,
  );
}

function describeError(error: unknown): string {
  if (error instanceof ContentError) return `${error.kind}: ${error.message}`;
  return `unreadable_file: ${getErrorMessage(error)}`;
}

async function validateFile(path: string, options: Options) {
  try {
    const product = await readProduct(path, options);
    const { findings, coverage } = checkAllergens(product);
    if (coverage === "unsupported_language" || coverage === "incomplete") {
      console.error(`${path}: the allergen check did not cover all of the text (${coverage})`);
    }
    const allergens = Object.fromEntries(findings.map(({ allergen, level }) => [allergen, level]));
    return { path, product, allergens, error: null };
  } catch (error) {
    return { path, product: null, allergens: null, error: describeError(error) };
  }
}

async function validateFiles(paths: string[], options: Options) {
  for (const path of paths) {
    const result = await validateFile(path, options);
    console.log(JSON.stringify(result));
    if (result.error !== null) process.exitCode = 1;
  }
}

const command = new Command("validate:content")
  .description("Parse saved response bodies as the app does, and print one JSON line for each.")
  .argument("<file...>", "response bodies: ProductInfo JSON, JSON-LD, HTML or a linkset")
  .option("--language <code>", "the app's language", parseLanguageOption, "en")
  .option("--url <url>", "the URL in the code, to select and check the product", parseUrlOption)
  .action(validateFiles);

runCommand(command);
