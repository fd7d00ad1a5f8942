import { mkdirSync } from "node:fs";
import path from "node:path";
import { Command } from "commander";
import sharp from "sharp";
import { createAppIcons } from "./assets/app-icons";
import { PROJECT_ROOT } from "./support/project-root";
import { runCommand } from "./support/run-command";

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, "assets/images");

async function writeIcons(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const icons = createAppIcons();
  for (const { fileName, svg, isOpaque } of icons) {
    const image = sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
    // The App Store rejects an icon with an alpha channel.
    if (isOpaque) image.removeAlpha();
    await image.toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
  console.log(`Wrote ${icons.length} files to ${OUTPUT_DIRECTORY}`);
}

const command = new Command("generate:icons")
  .description("Write the app's icons to assets/images.")
  .action(writeIcons);

runCommand(command);
