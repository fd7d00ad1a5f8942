import { test as baseTest } from "@playwright/test";
import { openPreviewPage, type PreviewPage } from "./preview-page";

/** A worker's tests share one page: it keeps the compiled bundle, which makes them four times faster. */
export const test = baseTest.extend<object, { preview: PreviewPage }>({
  preview: [
    async ({ browser }, provide, { project }) => {
      const preview = await openPreviewPage(browser, { baseURL: project.use.baseURL });
      await provide(preview);
      await preview.page.close();
    },
    { scope: "worker" },
  ],
});
