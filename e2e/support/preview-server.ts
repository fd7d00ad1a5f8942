import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import sirv from "sirv";
import { startLoopbackServer } from "../../test/support/loopback-server";

const DEV_DIRECTORY = path.resolve(__dirname, "../../dev");

/** The export does not change while it is served. */
const CACHE_MAX_AGE_S = 3600;

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

async function exportPreview(outputDirectory: string): Promise<void> {
  await promisify(execFile)(
    "npx",
    ["expo", "export", "--platform", "web", "--no-minify", "--output-dir", outputDirectory],
    { cwd: DEV_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
  );
}

/** Uses the preview at `runningUrl` if given. Otherwise exports it and serves it on loopback. */
export async function startPreviewServer(runningUrl: string | undefined): Promise<PreviewServer> {
  if (runningUrl) {
    const response = await fetch(runningUrl).catch(() => null);
    if (!response?.ok) {
      throw new Error(`No preview answers at "${runningUrl}". Start one with npm run dev.`);
    }
    return { url: runningUrl, close: async () => {} };
  }

  const outputDirectory = await mkdtemp(path.join(tmpdir(), "packvoice-preview-"));
  await exportPreview(outputDirectory);
  const serveFiles = sirv(outputDirectory, { single: true, maxAge: CACHE_MAX_AGE_S });
  const server = await startLoopbackServer(serveFiles);
  return {
    url: server.url,
    async close() {
      server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
