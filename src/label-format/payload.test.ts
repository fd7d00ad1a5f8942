import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { parsePayload } from "./payload";

describe("/aqr/ payloads", () => {
  it("reads the identifier and both hints", () => {
    const rawPayload = "https://brand.example/eu/aqr/Oat_5-b?w=35&c=personal_care";
    expect(parsePayload(rawPayload)).toEqual({
      rawPayload,
      contentUrl: "https://brand.example/eu/aqr/Oat_5-b",
      host: "brand.example",
      codeId: "Oat_5-b",
      moduleSizeMm: 35,
      categoryHint: "personal_care",
      packDates: { useBy: null, bestBefore: null },
    });
  });

  it.each([
    "HTTPS://BRAND.EXAMPLE/AQR/A1",
    "http://brand.example/aqr/A1",
    "http://brand.example:80/aqr/A1",
    "https://brand.example:443/aqr/A1",
    "https://brand.example./aqr/A1",
    "\ufeff  https://brand.example/aqr/A1\r\n",
    "https://brand.example/aqr/A1/",
    "https://brand.example/aqr/A1#top",
    "https://brand.example/aqr/%411",
    "https://brand.example/aqr/A1/?utm_source=pack&serial=7",
  ])("normalises %j", (payload) => {
    expect(parsePayload(payload)?.contentUrl).toBe("https://brand.example/aqr/A1");
  });

  it.each(["w=0", "w=-5", "w=1e2", "w=9999", "w=wide", "w", "c=toys", "c=%", "c=constructor"])(
    "ignores the invalid hint %s",
    (query) => {
      expect(parsePayload(`https://brand.example/aqr/A1?${query}`)).toMatchObject({
        moduleSizeMm: 25,
        categoryHint: null,
      });
    },
  );

  it("accepts an identifier of 64 characters but not of 65", () => {
    expect(parsePayload(`https://brand.example/aqr/${"a".repeat(64)}`)).not.toBeNull();
    expect(parsePayload(`https://brand.example/aqr/${"a".repeat(65)}`)).toBeNull();
  });

  it("converts an international host name to ASCII", () => {
    expect(parsePayload("https://Müller.example/aqr/1")?.host).toBe("xn--mller-kva.example");
  });

  it("keeps another port in the URL but not in the host", () => {
    expect(parsePayload("https://brand.example:8443/aqr/1")).toMatchObject({
      contentUrl: "https://brand.example:8443/aqr/1",
      host: "brand.example",
    });
  });
});

describe("payloads that are not accessible", () => {
  it.each([
    "",
    "WIFI:S:shop;;",
    "brand.example/aqr/1",
    "ftp://brand.example/aqr/1",
    "https://brand.example/",
    "https://brand.example/aqr/",
    "https://brand.example/myaqr/1",
    "https://brand.example/aqr/1/more",
    "https://brand.example/aqr/a.b",
    "https://brand.example/?next=/aqr/1",
    "https://brand.example/\ud800/aqr/1",
  ])("refuses %j", (payload) => {
    expect(parsePayload(payload)).toBeNull();
  });

  it.each([
    "user@brand.example",
    "user:secret@brand.example",
    "brand.example\\@other.example",
    "192.0.2.1",
    "192.0.2.1.",
    "3221225985",
    "0xc0.0.2.0x1",
    "0300.0.02.01",
    "１９２.０.２.１",
    "192。0。2。1",
    "%31%39%32.0.2.1",
    "[2001:db8::1]",
    "localhost",
    "LOCALHOST.",
    "app.localhost",
    "printer.local",
    "printer.ｌｏｃａｌ",
    "router.home.arpa",
    "intranet",
    "brand..example",
    "brand.example:65536",
  ])("refuses the authority %s", (authority) => {
    expect(parsePayload(`https://${authority}/aqr/1`)).toBeNull();
  });
});

describe("any payload", () => {
  const fragments = [
    "/",
    "/aqr/",
    "/01/",
    "09520123456788",
    "?",
    "#",
    "@",
    ":",
    ".",
    "..",
    "%",
    "\\",
  ];
  const tailArbitrary = fc
    .array(fc.oneof(fc.constantFrom(...fragments), fc.string({ unit: "binary", maxLength: 3 })))
    .map((parts) => parts.join(""));
  const payloadArbitrary = fc
    .tuple(tailArbitrary, fc.constantFrom("", "/aqr/x", "/01/09520123456788"), tailArbitrary)
    .map((parts) => `https://brand.example${parts.join("")}`);

  it("gives null or a URL whose host a standard parser agrees on", () => {
    fc.assert(
      fc.property(payloadArbitrary, (payload) => {
        const code = parsePayload(payload);
        if (code === null) return;
        expect(new URL(code.contentUrl)).toMatchObject({
          protocol: "https:",
          hostname: code.host,
          username: "",
          search: "",
          hash: "",
        });
      }),
      { seed: 1, numRuns: 5000 },
    );
  });
});
