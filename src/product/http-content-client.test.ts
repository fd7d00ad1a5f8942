import { describe, expect, it } from "vitest";
import {
  createLinkedProduct,
  createPage,
  GTIN,
  readFixture,
} from "../../test/support/content-bodies";
import { sendBody, sendRedirect, startContentServer } from "../../test/support/content-server";

const PRODUCT = JSON.parse(readFixture("product-info.json"));
const LABEL_URL = "https://brand.example/aqr/8412345";
const RESOLVER_URL = `https://resolver.example/01/${GTIN}`;

function serveBody(body, headers = {}) {
  return startContentServer((response) => sendBody(response, body, headers));
}

describe("response forms", () => {
  it.each([
    ["product-info.json", LABEL_URL, "Knusper-Müsli"],
    ["gs1-product.jsonld", RESOLVER_URL, "Oat biscuits"],
    ["shop-page.html", "https://shop.example/01/9521234500025", "Troebel appelsap"],
    ["shop-page.html", "https://shop.example/01/9521234500032", "Amandeldrank"],
  ])("reads %s for %s, whatever its Content-Type", async (fixture, payload, name) => {
    const server = await serveBody(readFixture(fixture), { "Content-Type": "text/plain" });
    expect((await server.fetchProduct(payload)).name).toBe(name);
  });

  it.each([301, 302, 303, 307, 308])("follows a %i redirect", async (status) => {
    const server = await startContentServer((response, url) =>
      url.pathname === "/data/1"
        ? sendBody(response, PRODUCT)
        : sendRedirect(response, "../data/1", status),
    );
    expect(await server.fetchProduct(LABEL_URL)).toEqual(PRODUCT);
  });

  it("follows a linkset past a page without product data", async () => {
    const bodies = {
      [`/01/${GTIN}`]: readFixture("linkset.json"),
      "/fr/biscuits": createPage(),
      "/": readFixture("gs1-product.jsonld"),
    };
    const server = await startContentServer((response, url) =>
      sendBody(response, bodies[url.pathname]),
    );
    expect((await server.fetchProduct(RESOLVER_URL, "fr")).name).toBe("Biscuits à l’avoine");
    expect(server.getUrls().slice(1)).toEqual([
      "https://brand.example/fr/biscuits",
      "https://brand.example/",
    ]);
  });

  it("decodes a character that is split between chunks", async () => {
    const bytes = Buffer.from(JSON.stringify(PRODUCT));
    const splitIndex = bytes.indexOf("ü") + 1;
    const server = await startContentServer((response) => {
      response.write(bytes.subarray(0, splitIndex), () => response.end(bytes.subarray(splitIndex)));
    });
    expect(await server.fetchProduct(LABEL_URL)).toEqual(PRODUCT);
  });
});

describe("schema deviations", () => {
  const text = JSON.stringify(PRODUCT);

  it.each([
    ["a byte order mark", `\ufeff${text}`],
    ["a numeric id", { ...PRODUCT, codeId: 8_412_345 }],
    ["a numeric table value", text.replace('"430"', "430")],
    ["an extra field", { ...PRODUCT, price: { amount: 3 } }],
    ["a region tag", { ...PRODUCT, language: "de_CH" }],
    ["a date-only updatedAt", { ...PRODUCT, updatedAt: "2026-05-01" }],
    ["a string for a list", text.replace('["Gluten","Haselnüsse"]', '"Gluten\\nHaselnüsse"')],
    ["HTML entities", text.replaceAll("ü", "&uuml;").replace("<", "&lt;")],
  ])("reads %s as the clean form", async (_name, body) => {
    const server = await serveBody(body);
    expect(await server.fetchProduct(LABEL_URL, "de")).toEqual(PRODUCT);
  });

  it.each([
    [
      { brand: undefined, packSize: null },
      { brand: "", packSize: "" },
    ],
    [{ category: "cereals" }, { category: "other" }],
    [
      { sections: [{ key: "origin", title: "Herkunft", body: "EU" }] },
      { sections: [{ key: "origin", body: "EU" }] },
    ],
    [
      { sections: [{ key: "warnings", body: null }] },
      { unreadableSections: [{ title: "Warnhinweise" }] },
    ],
  ])("tolerates %j", async (fields, expectedFields) => {
    const server = await serveBody({ ...PRODUCT, ...fields });
    expect(await server.fetchProduct(LABEL_URL, "de")).toMatchObject(expectedFields);
  });
});

describe("errors", () => {
  it.each([
    ["web_page", readFixture("captive-portal.html")],
    ["malformed", JSON.stringify(PRODUCT).slice(0, -20)],
    ["malformed", ""],
    ["no_product", { status: "ok" }],
    ["missing_name", { ...PRODUCT, name: "" }],
    ["wrong_product", { ...PRODUCT, codeId: "8412346" }],
  ])("rejects with %s", async (kind, body) => {
    const server = await serveBody(body);
    await expect(server.fetchProduct(LABEL_URL, "de")).rejects.toMatchObject({
      name: "ContentError",
      kind,
    });
  });

  it.each([
    [403, "not_found"],
    [410, "not_found"],
    [503, "server_error"],
    [204, "server_error"],
    [302, "server_error"],
  ])("rejects status %i as %s without a retry", async (status, kind) => {
    const server = await startContentServer((response) => response.writeHead(status).end());
    await expect(server.fetchProduct(LABEL_URL, "de")).rejects.toMatchObject({ kind });
    expect(server.requests).toHaveLength(1);
  });

  it("rejects a connection that closes before the response", async () => {
    const server = await startContentServer((response) => response.destroy());
    await expect(server.fetchProduct(LABEL_URL)).rejects.toMatchObject({ kind: "network" });
  });

  it("names the truncation of a body whose connection closes", async () => {
    const server = await startContentServer((response) => {
      response.writeHead(200, { "Content-Length": 1000 }).write("{", () => response.socket.end());
    });
    await expect(server.fetchProduct(LABEL_URL)).rejects.toThrow("truncated");
  });
});

describe("language", () => {
  /** `answers` gives the language or status for each requested language. */
  function serveLanguages(answers) {
    return startContentServer((response, url) => {
      const answer = answers[url.searchParams.get("lang")];
      if (typeof answer === "number") response.writeHead(answer).end();
      else sendBody(response, { ...PRODUCT, language: answer });
    });
  }

  it.each([
    [{ de: "de-CH" }, "de", 1],
    [{ de: "en" }, "en", 1],
    [{ de: 404, en: "en" }, "en", 2],
    [{ de: 406, en: "en" }, "en", 2],
    [{ de: "fr", en: "en" }, "en", 2],
    [{ de: "fr", en: "it" }, "fr", 2],
    [{ de: "fr", en: 500 }, "fr", 2],
    [{ de: 404, en: "pl" }, "pl", 2],
  ])("resolves the answers %j to %s in %i requests", async (answers, language, requestCount) => {
    const server = await serveLanguages(answers);
    expect((await server.fetchProduct(LABEL_URL, "de")).language).toBe(language);
    expect(server.requests).toHaveLength(requestCount);
  });

  it.each([
    ["de", 2],
    ["en", 1],
  ])("reports a missing product in %s after %i requests", async (language, requestCount) => {
    const server = await serveLanguages({ de: 404, en: 404 });
    await expect(server.fetchProduct(LABEL_URL, language)).rejects.toMatchObject({
      kind: "not_found",
    });
    expect(server.requests).toHaveLength(requestCount);
  });

  it("lets a resolver choose by Accept-Language", async () => {
    const server = await startContentServer((response, url, headers) => {
      if (url.host === "brand.example") {
        sendBody(response, createLinkedProduct(), { "Content-Language": url.pathname.slice(1) });
      } else {
        sendRedirect(response, `https://brand.example/${headers["accept-language"].slice(0, 2)}`);
      }
    });
    expect((await server.fetchProduct(RESOLVER_URL, "it")).language).toBe("it");
  });
});
