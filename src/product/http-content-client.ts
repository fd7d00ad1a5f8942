import type { Language } from "@/i18n/language";
import type { ContentClient, ContentRequest } from "./content-client";
import { ContentError } from "./content-error";
import { parseLanguageTag } from "./content-language";
import { TIMEOUT_MS } from "./content-limits";
import { createHttpSession, HttpStatusError, resolveLink, type Fetch } from "./http-session";
import { parseContent } from "./parse-content";
import type { ProductInfo } from "./product-info";
import { runInSlices, type TimerClock } from "./time-slicing";

interface HttpContentClientDependencies {
  fetch: Fetch;
  clock: TimerClock;
}

/** Not Found and Not Acceptable are how a host says that it lacks a language. */
const MISSING_LANGUAGE_STATUSES = new Set([404, 406]);

type LoadProduct = (language: Language) => Promise<ProductInfo>;

export function createHttpContentClient(
  dependencies: HttpContentClientDependencies,
): ContentClient {
  return {
    async fetchProduct({ code, language, signal }) {
      const controller = new AbortController();
      const interruption = createInterruption(dependencies.clock, signal);
      const loadProduct = createProductLoader(dependencies, code, controller.signal);
      try {
        // Racing makes the limit hold even if `fetch` or its stream ignores the abort.
        return await loadWithEnglishFallback(language, (attemptLanguage) =>
          Promise.race([interruption.promise, loadProduct(attemptLanguage)]),
        );
      } catch (cause) {
        if (cause instanceof ContentError) throw cause;
        throw new ContentError("malformed", "The response could not be processed", { cause });
      } finally {
        interruption.dispose();
        controller.abort();
      }
    },
  };
}

/** `promise` rejects at the timeout, or when the caller aborts. */
function createInterruption(clock: TimerClock, signal: AbortSignal) {
  if (signal.aborted) throw new ContentError("aborted", "The request was aborted");
  const disposers: (() => void)[] = [];
  const promise = new Promise<never>((_resolve, reject) => {
    function handleAbort() {
      reject(new ContentError("aborted", "The request was aborted"));
    }
    function handleTimeout() {
      reject(new ContentError("timeout", `No product within ${TIMEOUT_MS} ms`));
    }
    signal.addEventListener("abort", handleAbort);
    disposers.push(clock.setTimer(handleTimeout, TIMEOUT_MS), () =>
      signal.removeEventListener("abort", handleAbort),
    );
  });
  return { promise, dispose: () => disposers.forEach((dispose) => dispose()) };
}

async function loadWithEnglishFallback(
  language: Language,
  loadProduct: LoadProduct,
): Promise<ProductInfo> {
  if (language === "en") return loadProduct("en");
  let product: ProductInfo;
  try {
    product = await loadProduct(language);
  } catch (error) {
    const isMissing =
      error instanceof HttpStatusError && MISSING_LANGUAGE_STATUSES.has(error.status);
    if (!isMissing) throw error;
    return loadProduct("en").catch((retryError) => {
      throw hasKind(retryError, "too_many_requests") ? error : retryError;
    });
  }
  if (product.language === language || product.language === "en") return product;
  // A third language serves the shopper better than the retry's error.
  const retriedProduct = await loadProduct("en").catch((retryError) => {
    if (hasKind(retryError, "aborted")) throw retryError;
    return product;
  });
  return retriedProduct.language === "en" ? retriedProduct : product;
}

function hasKind(error: unknown, kind: ContentError["kind"]): boolean {
  return error instanceof ContentError && error.kind === kind;
}

function createProductLoader(
  { fetch, clock }: HttpContentClientDependencies,
  code: ContentRequest["code"],
  signal: AbortSignal,
): LoadProduct {
  const session = createHttpSession(fetch, signal);

  async function loadUrl(
    reference: string,
    baseUrl: string,
    language: Language,
  ): Promise<ProductInfo> {
    const body = await session.fetchBody(resolveLink(reference, baseUrl), language);
    const documentLanguage = parseLanguageTag(body.contentLanguage);
    const task = parseContent(body.chunks, { code, requestedLanguage: language, documentLanguage });
    const content = await runInSlices(task, clock, signal);
    if (content.kind === "product") return content.product;
    const errors: unknown[] = [];
    for (const link of content.links) {
      try {
        return await loadUrl(link, body.url, language);
      } catch (error) {
        errors.push(error);
      }
    }
    // The best link's error says most about what the maker publishes.
    throw errors[0];
  }

  return (language) => loadUrl(`?lang=${language}`, code.contentUrl, language);
}
