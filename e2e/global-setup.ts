import { startPreviewServer } from "./support/preview-server";

/** Returns the teardown. Workers load the config again, and read `baseURL` from the variable. */
export default async function setUpPreview() {
  const server = await startPreviewServer(process.env.PREVIEW_URL);
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
