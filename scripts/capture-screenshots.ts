import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { chromium } from "@playwright/test";
import { Command, Option } from "commander";
import { APP_STATES } from "../e2e/state-catalog";
import { openState, type AppState } from "../e2e/support/app-state";
import { getLaunchOptions } from "../e2e/support/chromium";
import { openPreviewPage, type PreviewPage } from "../e2e/support/preview-page";
import { startPreviewServer } from "../e2e/support/preview-server";
import {
  captureScreenfuls,
  createContactSheets,
  type CaptionedImage,
} from "../e2e/support/screenshots";
import { VARIANTS, type Variant } from "../e2e/support/variants";
import { getErrorMessage } from "./support/error-message";
import { runCommand } from "./support/run-command";

interface CaptureOptions {
  outputDirectory: string;
  state?: string;
  variant?: string[];
  previewUrl?: string;
  contactSheets?: boolean;
}

const DEVICE_SCALE_FACTOR = 2;

/** A state that cannot be reached sets the exit code, and gives an image of what the page shows. */
async function captureState(
  preview: PreviewPage,
  state: AppState,
  [variantName, variant]: [string, Variant],
): Promise<CaptionedImage[]> {
  const { page } = preview;
  try {
    await openState(preview, state, variant);
    const screenfuls = await captureScreenfuls(page);
    return screenfuls.map((png, index) => ({
      caption: index === 0 ? state.name : `${state.name}.${String(index + 1).padStart(2, "0")}`,
      png,
    }));
  } catch (error) {
    const messages = [error, ...(await page.pageErrors())].map(getErrorMessage).join("\n  ");
    console.error(`error: state ${state.name}, variant ${variantName}: ${messages}`);
    process.exitCode = 1;
    return [{ caption: `${state.name}.failed`, png: await page.screenshot() }];
  }
}

async function writeImage(directory: string, name: string, png: Buffer): Promise<void> {
  const filePath = path.join(directory, `${name}.png`);
  await mkdir(directory, { recursive: true });
  await writeFile(filePath, png);
  console.log(filePath);
}

async function captureVariants(
  preview: PreviewPage,
  states: AppState[],
  options: CaptureOptions,
): Promise<void> {
  for (const variantEntry of Object.entries(VARIANTS)) {
    const [variantName] = variantEntry;
    if (options.variant && !options.variant.includes(variantName)) continue;
    const variantImages: CaptionedImage[] = [];
    for (const state of states) {
      for (const image of await captureState(preview, state, variantEntry)) {
        await writeImage(path.join(options.outputDirectory, variantName), image.caption, image.png);
        variantImages.push(image);
      }
    }
    if (!options.contactSheets) continue;
    for (const [index, sheet] of (await createContactSheets(variantImages)).entries()) {
      const sheetDirectory = path.join(options.outputDirectory, "contact-sheets");
      await writeImage(sheetDirectory, `${variantName}-${index + 1}`, sheet);
    }
  }
}

async function captureScreenshots(options: CaptureOptions): Promise<void> {
  const namePattern = new RegExp(options.state ?? "", "i");
  const states = APP_STATES.filter(({ name }) => namePattern.test(name));
  if (states.length === 0) {
    const names = APP_STATES.map(({ name }) => name).join(", ");
    throw new Error(`--state "${options.state}" matches none of: ${names}`);
  }
  await mkdir(options.outputDirectory, { recursive: true });

  const browser = await chromium.launch(getLaunchOptions());
  try {
    const server = await startPreviewServer(options.previewUrl);
    const preview = await openPreviewPage(browser, {
      baseURL: server.url,
      deviceScaleFactor: DEVICE_SCALE_FACTOR,
    });
    await captureVariants(preview, states, options).finally(server.close);
  } finally {
    await browser.close();
  }
}

const command = new Command("capture:screenshots")
  .description("Write a PNG of every state of the app in every variant.")
  .requiredOption("--output-directory <directory>", "receives <variant>/<state>.png")
  .option("--state <pattern>", "only the states whose name matches this regular expression")
  .addOption(
    new Option("--variant <names...>", "only these variants").choices(Object.keys(VARIANTS)),
  )
  .addOption(
    new Option("--preview-url <url>", "use a running preview, not a new export").env("PREVIEW_URL"),
  )
  .option("--contact-sheets", "also write sheets of twelve screenshots each")
  .action(captureScreenshots);

runCommand(command);
