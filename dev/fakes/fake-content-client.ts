import type { ContentClient, ContentRequest } from "@/product/content-client";
import { ContentError, type ContentErrorKind } from "@/product/content-error";
import type { ProductInfo } from "@/product/product-info";
import type { Clock } from "@/time/clock";
import { SAMPLE_PRODUCTS } from "../samples/sample-catalog";
import type { SampleProduct } from "../samples/sample-product";

const TIMEOUT_MS = 10_000;

export interface ContentConditions {
  /** At 0 no timer is set. From 10 s, the request fails with `timeout` after 10 s. */
  delayMs: number;
  /** Every request fails with this kind, after the delay. `network` is airplane mode. */
  errorKind: Exclude<ContentErrorKind, "aborted"> | null;
  /** Serves `revisedTranslations` where a product has them. */
  isRecipeChanged: boolean;
}

export interface FakeContentClient extends ContentClient {
  /** Applies to later requests. */
  setConditions(changes: Partial<ContentConditions>): void;
}

/** Serves the sample products by `codeId`, whatever the host, and `not_found` for any other. */
export function createFakeContentClient({ clock }: { clock: Clock }): FakeContentClient {
  let conditions: ContentConditions = { delayMs: 0, errorKind: null, isRecipeChanged: false };

  function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const cancelTimer = clock.setTimer(finishWaiting, delayMs);
      signal.addEventListener("abort", finishWaiting);

      function finishWaiting() {
        cancelTimer();
        signal.removeEventListener("abort", finishWaiting);
        resolve();
      }
    });
  }

  return {
    setConditions(changes) {
      conditions = { ...conditions, ...changes };
    },
    async fetchProduct(request) {
      const { delayMs, errorKind, isRecipeChanged } = conditions;
      const { code, signal } = request;
      if (delayMs > 0 && !signal.aborted) {
        await waitUnlessAborted(Math.min(delayMs, TIMEOUT_MS), signal);
      }
      if (signal.aborted) throw createError("aborted", request);
      if (delayMs >= TIMEOUT_MS) throw createError("timeout", request);
      if (errorKind !== null) throw createError(errorKind, request);
      const sample = Object.values(SAMPLE_PRODUCTS).find(({ codeId }) => codeId === code.codeId);
      if (!sample) throw createError("not_found", request);
      return selectTranslation(sample, request.language, isRecipeChanged);
    },
  };
}

function createError(kind: ContentErrorKind, { code }: ContentRequest): ContentError {
  return new ContentError(kind, `Simulated ${kind} error for contentUrl ${code.contentUrl}`);
}

/** Returns the product in `language`, else in English, else in its only language. */
export function selectTranslation(
  sample: SampleProduct,
  language: string,
  isRecipeChanged = false,
): ProductInfo {
  const translations = (isRecipeChanged && sample.revisedTranslations) || sample.translations;
  return (
    translations.find((product) => product.language === language) ??
    translations.find((product) => product.language === "en") ??
    translations[0]
  );
}
