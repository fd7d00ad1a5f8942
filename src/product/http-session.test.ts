import { once } from "node:events";
import { gzipSync } from "node:zlib";
import { describe, expect, it, vi } from "vitest";
import { GTIN, readFixture } from "../../test/support/content-bodies";
import { sendBody, sendRedirect, startContentServer } from "../../test/support/content-server";

const PRODUCT = JSON.parse(readFixture("product-info.json"));
const LABEL_URL = "https://brand.example/aqr/8412345";
const MAX_BODY_BYTES = 5 * 1024 * 1024;

/** Redirects `redirectCount` times, through `/1`, `/2` and so on. */
function serveRedirects(
  redirectCount,
  sendLastResponse = (response) => sendBody(response, PRODUCT),
) {
  return startContentServer((response, url) => {
    const index = Number(url.pathname.slice(1)) || 0;
    if (index < redirectCount) sendRedirect(response, `/${index + 1}`);
    else sendLastResponse(response);
  });
}

describe("the request limit", () => {
  it("allows five requests", async () => {
    const server = await serveRedirects(4);
    expect(await server.fetchProduct(LABEL_URL, "de")).toEqual(PRODUCT);
  });

  it("makes no sixth request", async () => {
    const server = await serveRedirects(5);
    await expect(server.fetchProduct(LABEL_URL, "de")).rejects.toMatchObject({
      kind: "too_many_requests",
    });
    expect(server.requests).toHaveLength(5);
  });

  it("is shared with the English retry, which leaves the first product standing", async () => {
    const server = await serveRedirects(2);
    expect(await server.fetchProduct(LABEL_URL, "fr")).toEqual(PRODUCT);
    expect(server.requests).toHaveLength(5);
  });

  it("ends a linkset that links to itself", async () => {
    const links = ["/a", "/b", "/c"].map((href) => ({ href }));
    const server = await startContentServer((response) =>
      sendBody(response, { linkset: [{ pip: links }] }),
    );
    await expect(server.fetchProduct(LABEL_URL)).rejects.toMatchObject({
      kind: "too_many_requests",
    });
    expect(server.requests).toHaveLength(5);
  });
});

describe("the time limit", () => {
  /** Holds each response open for the test to continue. */
  async function startPendingFetch(language = "en", signal = undefined) {
    const responses = [];
    const server = await startContentServer((response) => responses.push(response));
    const onSettled = vi.fn();
    const outcome = server.fetchProduct(LABEL_URL, language, signal).catch((error) => error.kind);
    void outcome.then(onSettled);
    function waitForResponse(index) {
      return vi.waitUntil(() => responses[index], { interval: 5, timeout: 30_000 });
    }
    return { ...server, outcome, onSettled, waitForResponse };
  }

  it("ends a body that trickles after 10 s, and closes its connection", async () => {
    const { clock, outcome, onSettled, waitForResponse } = await startPendingFetch();
    const response = await waitForResponse(0);
    const closure = once(response, "close");
    for (let count = 0; count < 9; count++) {
      await new Promise((resolve) => response.write(" ", resolve));
      await clock.advance(1111);
    }
    expect(onSettled).not.toHaveBeenCalled();
    await clock.advance(1);
    expect(await outcome).toBe("timeout");
    await closure;
  });

  it("is shared by both language attempts", async () => {
    const { clock, outcome, waitForResponse } = await startPendingFetch("de");
    const response = await waitForResponse(0);
    await clock.advance(6000);
    response.writeHead(404).end();
    await waitForResponse(1);
    await clock.advance(4000);
    expect(await outcome).toBe("timeout");
  });

  it("keeps a third language when the English retry times out", async () => {
    const { clock, outcome, waitForResponse } = await startPendingFetch("fr");
    sendBody(await waitForResponse(0), PRODUCT);
    await waitForResponse(1);
    await clock.advance(10_000);
    expect(await outcome).toEqual(PRODUCT);
  });

  it("leaves no timer or connection after the caller aborts", async () => {
    const controller = new AbortController();
    const { clock, outcome, waitForResponse } = await startPendingFetch("en", controller.signal);
    const closure = once(await waitForResponse(0), "close");
    controller.abort();
    expect(await outcome).toBe("aborted");
    expect(clock.getTimerCount()).toBe(0);
    await closure;
  });

  it("sends nothing for a signal that is already aborted", async () => {
    const { outcome, fetchOptions } = await startPendingFetch("en", AbortSignal.abort());
    expect(await outcome).toBe("aborted");
    expect(fetchOptions).toEqual([]);
  });
});

describe("size limits", () => {
  function padProduct(byteCount) {
    const body = Buffer.alloc(byteCount, " ");
    body.write(JSON.stringify(PRODUCT));
    return body;
  }

  it("reads a body of 5 MB", async () => {
    const server = await startContentServer((response) => response.end(padProduct(MAX_BODY_BYTES)));
    expect(await server.fetchProduct(LABEL_URL, "de")).toEqual(PRODUCT);
  });

  it.each([
    [
      "a stream past 5 MB that never ends",
      "too_large",
      (response) => response.write(padProduct(MAX_BODY_BYTES + 1)),
    ],
    [
      "a body that decompresses past 5 MB",
      "too_large",
      (response) =>
        response
          .writeHead(200, { "Content-Encoding": "gzip" })
          .end(gzipSync(padProduct(MAX_BODY_BYTES + 1))),
    ],
    [
      "a product over 100 KB",
      "too_large",
      (response) => sendBody(response, { ...PRODUCT, brand: "a".repeat(102_400) }),
    ],
    ["deep nesting", "malformed", (response) => sendBody(response, "[".repeat(100_000))],
  ])("refuses %s", async (_name, kind, handleRequest) => {
    const server = await startContentServer(handleRequest);
    await expect(server.fetchProduct(LABEL_URL)).rejects.toMatchObject({ kind });
  });
});

describe("URL rules", () => {
  const refusedUrls = [
    "https://192.0.2.1/",
    "https://0xc0000201/",
    "//[2001:db8::1]/",
    "https://printer.local/",
    "\\\\intranet\\share",
    "https://user:secret@brand.example/",
    "ftp://brand.example/",
    "https://",
  ];

  it.each(refusedUrls)("does not follow a redirect to %s", async (location) => {
    const server = await startContentServer((response) => sendRedirect(response, location));
    await expect(server.fetchProduct(LABEL_URL)).rejects.toMatchObject({ kind: "unsafe_url" });
    expect(server.fetchOptions).toHaveLength(1);
  });

  it.each(refusedUrls)("does not follow a link to %s", async (href) => {
    const server = await startContentServer((response) =>
      sendBody(response, { linkset: [{ pip: [{ href }] }] }),
    );
    await expect(server.fetchProduct(LABEL_URL)).rejects.toMatchObject({ kind: "unsafe_url" });
    expect(server.fetchOptions).toHaveLength(1);
  });

  it("upgrades a redirect to https and removes its tracking parameters", async () => {
    const server = await startContentServer((response, url) =>
      url.host === "cdn.example"
        ? sendBody(response, PRODUCT)
        : sendRedirect(response, "http://CDN.example/p?utm_source=qr&id=a%2Fb#top"),
    );
    await server.fetchProduct(LABEL_URL, "de");
    expect(server.getUrls()[1]).toBe("https://cdn.example/p?id=a%2Fb");
  });
});

describe("privacy", () => {
  it.each([
    [`${LABEL_URL}?w=25&c=food&utm_source=shelf#x`, `${LABEL_URL}?lang=de`],
    [
      `https://id.example/01/${GTIN}/10/LOT7/21/SERIAL?17=270315`,
      `https://id.example/01/${GTIN}?lang=de`,
    ],
  ])("requests only the product and language for %s", async (payload, url) => {
    const server = await startContentServer((response) =>
      sendBody(response, { ...PRODUCT, codeId: undefined }),
    );
    await server.fetchProduct(payload, "de");
    expect(server.getUrls()).toEqual([url]);
  });

  it("sends the same fixed headers, and no cookie or validator, after a host sets them", async () => {
    const server = await startContentServer((response) =>
      sendBody(response, PRODUCT, { "Set-Cookie": "visitor=7", ETag: '"visitor-7"' }),
    );
    await server.fetchProduct(LABEL_URL, "de");
    await server.fetchProduct(LABEL_URL, "de");
    expect(server.requests[1].headers).toEqual(server.requests[0].headers);
    expect(server.fetchOptions[1].headers).toEqual({
      Accept: expect.stringContaining("application/json"),
      "Accept-Language": "de, en;q=0.5",
      "Cache-Control": "no-store",
      "User-Agent": "PackVoice",
    });
  });

  it("turns off cookies, caching and automatic redirects on every request", async () => {
    const server = await serveRedirects(1);
    await server.fetchProduct(LABEL_URL, "de");
    const options = {
      credentials: "omit",
      redirect: "manual",
      headers: { "Cache-Control": "no-store" },
    };
    expect(server.fetchOptions).toMatchObject([options, options]);
  });
});
