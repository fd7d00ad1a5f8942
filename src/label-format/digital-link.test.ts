import { describe, expect, it } from "vitest";
import { parsePayload } from "./payload";

const PRODUCT_URL = "https://id.example/01/09521234500018";

describe("GS1 Digital Link", () => {
  it.each([
    ["95212340", "00000095212340"],
    ["012345678905", "00012345678905"],
    ["9521234500018", "09521234500018"],
    ["09521234500018", "09521234500018"],
  ])("pads GTIN %s in the codeId and keeps it in the URL", (gtin, codeId) => {
    const contentUrl = `https://id.example/01/${gtin}`;
    expect(parsePayload(contentUrl)).toMatchObject({ codeId, contentUrl });
  });

  it.each(["09521234500019", "952123450", "009521234500018", "0952123450001x", ""])(
    "refuses GTIN %j",
    (gtin) => {
      expect(parsePayload(`https://id.example/01/${gtin}`)).toBeNull();
    },
  );

  it("finds the GTIN after a prefix that contains 01", () => {
    const contentUrl = "https://id.example/2026/01/range/01/09521234500018";
    expect(parsePayload(contentUrl)?.contentUrl).toBe(contentUrl);
  });

  it("decodes percent-encoding", () => {
    expect(parsePayload("https://id.example/%301/0952123450001%38?1%37=27010%35")).toMatchObject({
      contentUrl: PRODUCT_URL,
      packDates: { useBy: "2027-01-05" },
    });
  });

  it.each(["/10/LOT7/21/SERIAL", "/235/X", "?10=LOT7&21=SERIAL", "/10/%4g", "/10/", "/99/x", "/"])(
    "leaves %s out of the content URL",
    (suffix) => {
      expect(parsePayload(PRODUCT_URL + suffix)?.contentUrl).toBe(PRODUCT_URL);
    },
  );

  it("keeps the product variant", () => {
    expect(parsePayload(`${PRODUCT_URL}/22/2%2FA/10/LOT7`)?.contentUrl).toBe(
      `${PRODUCT_URL}/22/2%2FA`,
    );
  });
});

describe("pack dates", () => {
  it.each([
    ["?17=270315&15=270301", "2027-03-15", "2027-03-01"],
    ["?17=270200", "2027-02-28", null],
    ["?15=280200", null, "2028-02-29"],
    ["/10/LOT7/17/270315", "2027-03-15", null],
    ["?17=270315&17=270101", "2027-01-01", null],
    ["?17=991231", "2099-12-31", null],
    ["?17=270229&15=271301", null, null],
    ["?17=2703&15=270001", null, null],
    ["/10/17/21/270315", null, null],
  ])("reads %s", (suffix, useBy, bestBefore) => {
    expect(parsePayload(PRODUCT_URL + suffix)?.packDates).toEqual({ useBy, bestBefore });
  });
});
