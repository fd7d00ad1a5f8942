import { Command, Option } from "commander";
import { ENGINES, scanPath, type Engine } from "./images/scan-path";
import { runCommand } from "./support/run-command";

async function scanPaths(paths: string[], { engine }: { engine: Engine }) {
  for (const path of paths) {
    const report = await scanPath(path, engine);
    console.log(JSON.stringify(report));
    if (report.error !== undefined) {
      console.error(`error: ${report.error}`);
      process.exitCode = 1;
    }
  }
}

const command = new Command("scan:images")
  .description("Run the app's detector and payload parser, and print one JSON line for each path.")
  .argument("<path...>", "a PNG or JPEG (shown for 8 frames), or a directory of frames")
  .addOption(new Option("--engine <name>", "JavaScript engine").choices(ENGINES).default("node"))
  .action(scanPaths);

runCommand(command);
