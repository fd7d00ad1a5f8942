import type { IncomingHttpHeaders, ServerResponse } from "node:http";
import { onTestFinished } from "vitest";
import type { Language } from "@/i18n/language";
import { parsePayload } from "@/label-format/payload";
import { createHttpContentClient } from "@/product/http-content-client";
import { createFakeClock } from "../../dev/fakes/fake-clock";
import { toBodyText } from "./content-bodies";
import { startLoopbackServer } from "./loopback-server";

type Handler = (response: ServerResponse, url: URL, headers: IncomingHttpHeaders) => void;

export function sendBody(response: ServerResponse, body: unknown, headers = {}) {
  response.writeHead(200, headers).end(toBodyText(body));
}

export function sendRedirect(response: ServerResponse, location: string, status = 307) {
  response.writeHead(status, { Location: location }).end();
}

/**
 * Starts a loopback server, and the real client with a `fetch` that sends every request to that
 * server, whatever its URL. The URL travels in the path.
 */
export async function startContentServer(handleRequest: Handler) {
  const requests: { url: string; headers: IncomingHttpHeaders }[] = [];
  const fetchOptions: object[] = [];
  const server = await startLoopbackServer((request, response) => {
    const url = decodeURIComponent(request.url?.slice(1) ?? "");
    requests.push({ url, headers: request.headers });
    handleRequest(response, new URL(url), request.headers);
  });
  onTestFinished(server.close);
  const clock = createFakeClock();
  const client = createHttpContentClient({
    clock,
    fetch(url, options) {
      fetchOptions.push(options);
      const loopbackUrl = `${server.url}/${encodeURIComponent(url)}`;
      return fetch(loopbackUrl, { ...options, redirect: "manual" });
    },
  });

  function fetchProduct(
    payload: string,
    language: Language = "en",
    signal = new AbortController().signal,
  ) {
    const code = parsePayload(payload);
    if (code === null) throw new Error(`payload ${payload} is not accessible`);
    return client.fetchProduct({ code, language, signal });
  }

  return {
    clock,
    requests,
    fetchOptions,
    fetchProduct,
    getUrls: () => requests.map(({ url }) => url),
  };
}
