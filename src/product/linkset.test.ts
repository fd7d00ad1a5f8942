import { describe, expect, it } from "vitest";
import {
  getErrorKind,
  GTIN_CODE,
  OTHER_GTIN,
  parseBody,
  readFixture,
} from "../../test/support/content-bodies";

function createLinkContext(anchor, href) {
  return { anchor, "gs1:pip": [{ href }] };
}

describe("linksets", () => {
  it("orders readable product links by language", () => {
    const context = { code: GTIN_CODE, requestedLanguage: "fr" };
    expect(parseBody(readFixture("linkset.json"), context).links).toEqual([
      "https://brand.example/fr/biscuits",
      "https://brand.example/",
      "https://brand.example/en/biscuits",
    ]);
  });

  it("prefers JSON to a page in the same language", () => {
    const links = [
      { href: "/page", type: "text/html" },
      { href: "/data", type: "application/ld+json" },
    ];
    expect(parseBody({ linkset: [{ "gs1:pip": links }] }).links).toEqual(["/data", "/page"]);
  });

  it("puts the scanned variant first, and leaves out other variants, batches and products", () => {
    const { contentUrl } = GTIN_CODE;
    const linkset = [
      createLinkContext(`https://brand.example/01/${OTHER_GTIN}`, "/other-product"),
      createLinkContext(`${contentUrl}/10/LOT7`, "/batch"),
      createLinkContext(`${contentUrl}/22/B`, "/other-variant"),
      createLinkContext(contentUrl, "/product"),
      createLinkContext(`${contentUrl}/22/A`, "/variant"),
    ];
    const code = { ...GTIN_CODE, contentUrl: `${contentUrl}/22/A` };
    expect(parseBody({ linkset }, { code }).links).toEqual(["/variant", "/product"]);
  });

  it("refuses a linkset of another product", () => {
    const linkset = [createLinkContext(`https://brand.example/01/${OTHER_GTIN}`, "/other")];
    expect(getErrorKind({ linkset }, { code: GTIN_CODE })).toBe("wrong_product");
  });

  it("finds no product in a linkset without product links", () => {
    const linkset = [{ next: [{ href: "/next" }], "gs1:pip": [{ title: "No href" }] }];
    expect(getErrorKind({ linkset })).toBe("no_product");
  });
});
