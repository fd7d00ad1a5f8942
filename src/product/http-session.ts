import { URL } from "whatwg-url-minimum";
import type { Language } from "@/i18n/language";
import { formatPublicUrl, MAX_URL_LENGTH, parsePublicUrl } from "@/label-format/public-url";
import { ContentError } from "./content-error";
import { MAX_REQUEST_COUNT } from "./content-limits";
import { assertBodySize } from "./parse-content";

interface FetchOptions {
  headers: Record<string, string>;
  credentials: "omit";
  redirect: "manual";
  signal: AbortSignal;
}

type FetchResponse = Pick<Response, "status" | "headers" | "body">;

/** The part of `fetch` that the client uses. Both `expo/fetch` and Node's `fetch` fit. */
export type Fetch = (url: string, options: FetchOptions) => Promise<FetchResponse>;

interface HttpBody {
  /** The URL after redirects. */
  url: string;
  chunks: Uint8Array[];
  contentLanguage: string | null;
}

export interface HttpSession {
  /** Follows redirects. Every call shares the session's request and byte limits. */
  fetchBody(url: string, language: Language): Promise<HttpBody>;
}

const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);
const TRACKING_PARAMETER_PATTERN = /^(?:utm_\w+|gclid|fbclid|msclkid)(?:=|$)/i;

/** The same on every phone: the system's default User-Agent names the device and its version. */
const FIXED_HEADERS = {
  Accept: "application/json, application/ld+json, application/linkset+json;q=0.9, text/html;q=0.8",
  "Cache-Control": "no-store",
  "User-Agent": "PackVoice",
};

/** Resolves a redirect or link against `baseUrl`, under the URL rules of a payload. */
export function resolveLink(reference: string, baseUrl: string): string {
  const isValid = reference.length <= MAX_URL_LENGTH && URL.canParse(reference, baseUrl);
  const url = isValid ? parsePublicUrl(new URL(reference, baseUrl).href) : null;
  if (url === null) {
    throw new ContentError("unsafe_url", `${reference.slice(0, 200)} is not a public https URL`);
  }
  const parameters = url.query.split("&").filter((text) => !TRACKING_PARAMETER_PATTERN.test(text));
  return formatPublicUrl({ ...url, query: parameters.join("&") });
}

export function createHttpSession(fetch: Fetch, signal: AbortSignal): HttpSession {
  let requestCount = 0;
  let byteCount = 0;

  async function sendRequest(url: string, language: Language): Promise<FetchResponse> {
    if (signal.aborted) throw new ContentError("aborted", "The session has ended");
    if (++requestCount > MAX_REQUEST_COUNT) {
      throw new ContentError("too_many_requests", `No product in ${MAX_REQUEST_COUNT} requests`);
    }
    const acceptLanguage = language === "en" ? "en" : `${language}, en;q=0.5`;
    const headers = { ...FIXED_HEADERS, "Accept-Language": acceptLanguage };
    try {
      return await fetch(url, { headers, credentials: "omit", redirect: "manual", signal });
    } catch (cause) {
      throw new ContentError("network", `The request to ${url} failed`, { cause });
    }
  }

  async function readChunks({ body }: FetchResponse): Promise<Uint8Array[]> {
    const chunks: Uint8Array[] = [];
    if (body === null) return chunks;
    const reader = body.getReader();
    for (;;) {
      const result = await reader.read().catch((cause) => {
        throw new ContentError("malformed", "The body is truncated: the transfer ended", { cause });
      });
      if (result.done) return chunks;
      byteCount += result.value.length;
      assertBodySize(byteCount);
      chunks.push(result.value);
    }
  }

  async function fetchBody(url: string, language: Language): Promise<HttpBody> {
    const response = await sendRequest(url, language);
    const { status, headers } = response;
    if (status >= 200 && status < 300 && status !== 204) {
      const chunks = await readChunks(response);
      return { url, chunks, contentLanguage: headers.get("content-language") };
    }
    // Otherwise the native side would buffer an error page of any size.
    response.body?.cancel().catch(() => {});
    const location = REDIRECT_STATUSES.has(status) ? headers.get("location") : null;
    if (location) return fetchBody(resolveLink(location, url), language);
    throw new HttpStatusError(url, status);
  }

  return { fetchBody };
}

export class HttpStatusError extends ContentError {
  readonly status: number;

  constructor(url: string, status: number) {
    const kind = status >= 400 && status < 500 ? "not_found" : "server_error";
    super(kind, `${url} answered with HTTP status ${status}`);
    this.status = status;
  }
}
