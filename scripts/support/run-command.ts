import type { Command } from "commander";
import { getErrorMessage } from "./error-message";

/** Runs `command` on the process's arguments. A failure exits with its message and no stack trace. */
export function runCommand(command: Command): void {
  command.parseAsync().catch((error: unknown) => command.error(`error: ${getErrorMessage(error)}`));
}
