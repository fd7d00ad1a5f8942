import type { i18n as I18n } from "i18next";
import type {
  HistoryAcquisition,
  ResolvedProduct,
  ScanHistory,
} from "@/history/product-resolution";
import { getAppLanguage } from "@/i18n/language";
import type { DecodedCode } from "@/label-format/decoded-code";
import type { ContentClient } from "@/product/content-client";
import { ContentError, type ContentErrorKind } from "@/product/content-error";
import type { ProductInfo } from "@/product/product-info";

export interface ReadyProgress {
  state: "ready";
  resolved: ResolvedProduct;
  /** `savedCopy` stands in while the fetch runs; `fallback` is that copy after the fetch failed. */
  source: "savedCopy" | "fallback" | "fetched";
  record: HistoryAcquisition;
}

export type AcquisitionProgress =
  | { state: "locked" }
  | { state: "loading"; isRetry: boolean }
  | ReadyProgress
  | { state: "error"; errorKind: ContentErrorKind };

/** One decoded code, from its first sighting as the target: one fetch and one History scan. */
export interface Acquisition {
  code: DecodedCode;
  /** Replaced by a new object at each step. */
  progress: AcquisitionProgress;
  hasOpenedDetails: boolean;
  /** Fetches again after an error, within the same scan. */
  retry(): void;
  /** Cancels the fetch. `progress` does not change afterwards. */
  abort(): void;
}

export interface AcquisitionDependencies {
  contentClient: ContentClient;
  history: ScanHistory;
  i18n: I18n;
  onProgress(acquisition: Acquisition): void;
}

/** Includes the dates: another pack of the same product may be past its use-by date. */
export function getCodeKey({ contentUrl, packDates }: DecodedCode): string {
  return `${contentUrl} ${packDates.useBy} ${packDates.bestBefore}`;
}

export function hasSameCode(first: Acquisition, second: Acquisition): boolean {
  return getCodeKey(first.code) === getCodeKey(second.code);
}

export function startAcquisition(
  code: DecodedCode,
  { contentClient, history, i18n, onProgress }: AcquisitionDependencies,
): Acquisition {
  const abortController = new AbortController();
  const { signal } = abortController;
  const pendingRecord = history.startAcquisition(code);

  function setProgress(progress: AcquisitionProgress): void {
    acquisition.progress = progress;
    onProgress(acquisition);
  }

  async function fetchProduct(): Promise<ProductInfo | ContentError> {
    try {
      return await contentClient.fetchProduct({ code, language: getAppLanguage(i18n), signal });
    } catch (error) {
      if (error instanceof ContentError) return error;
      throw error;
    }
  }

  async function loadProduct(): Promise<void> {
    const pendingResponse = fetchProduct();
    const record = await pendingRecord;
    if (signal.aborted) return;
    const { savedCopy } = record;
    if (savedCopy)
      setProgress({ state: "ready", resolved: savedCopy, source: "savedCopy", record });
    else if (acquisition.progress.state === "locked")
      setProgress({ state: "loading", isRetry: false });

    const response = await pendingResponse;
    if (signal.aborted) return;
    if (!(response instanceof ContentError)) {
      const resolved = record.resolveFetchedProduct(response);
      setProgress({ state: "ready", resolved, source: "fetched", record });
    } else if (savedCopy) {
      setProgress({ state: "ready", resolved: savedCopy, source: "fallback", record });
    } else {
      setProgress({ state: "error", errorKind: response.kind });
    }
  }

  const acquisition: Acquisition = {
    code,
    progress: { state: "locked" },
    hasOpenedDetails: false,
    retry() {
      if (acquisition.progress.state !== "error") return;
      setProgress({ state: "loading", isRetry: true });
      void loadProduct();
    },
    abort: () => abortController.abort(),
  };
  void loadProduct();
  return acquisition;
}
