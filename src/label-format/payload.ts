import { CATEGORY_KEYS, type CategoryKey } from "./category";
import { DEFAULT_QR_WIDTH_MM, type DecodedCode } from "./decoded-code";
import { parseDigitalLink } from "./digital-link";
import { decodeAsciiEscapes, parsePublicUrl, parseQuery } from "./public-url";

/** A `w` outside this range is a mistake, and would make every spoken distance wrong. */
const MIN_WIDTH_HINT_MM = 5;
const MAX_WIDTH_HINT_MM = 500;

const AQR_PATH_PATTERN = /^(.*)\/aqr\/([^/]+)\/?$/i;
const CODE_ID_PATTERN = /^[A-Za-z0-9_-]{1,64}$/;
const DECIMAL_PATTERN = /^\d+(?:\.\d+)?$/;

/** Returns the code that a QR payload names, or null if the payload is not accessible. */
export function parsePayload(rawPayload: string): DecodedCode | null {
  const url = parsePublicUrl(rawPayload);
  if (url === null) return null;

  const [, prefix, rawCodeId = ""] = AQR_PATH_PATTERN.exec(url.path) ?? [];
  const codeId = decodeAsciiEscapes(rawCodeId);
  if (CODE_ID_PATTERN.test(codeId)) {
    const hints = new Map(parseQuery(url.query.toLowerCase()));
    return {
      rawPayload,
      contentUrl: `${url.origin}${prefix}/aqr/${codeId}`,
      host: url.host,
      codeId,
      moduleSizeMm: parseWidthHint(hints.get("w") ?? ""),
      categoryHint: parseCategoryHint(hints.get("c")),
      packDates: { useBy: null, bestBefore: null },
    };
  }

  const digitalLink = parseDigitalLink(url.path, url.query);
  if (digitalLink === null) return null;
  return {
    rawPayload,
    contentUrl: `${url.origin}${digitalLink.productPath}`,
    host: url.host,
    codeId: digitalLink.gtin,
    moduleSizeMm: DEFAULT_QR_WIDTH_MM,
    categoryHint: null,
    packDates: digitalLink.packDates,
  };
}

function parseWidthHint(hint: string): number {
  const widthMm = DECIMAL_PATTERN.test(hint) ? Number(hint) : 0;
  const isPlausible = widthMm >= MIN_WIDTH_HINT_MM && widthMm <= MAX_WIDTH_HINT_MM;
  return isPlausible ? widthMm : DEFAULT_QR_WIDTH_MM;
}

function parseCategoryHint(hint: string | undefined): CategoryKey | null {
  return CATEGORY_KEYS.find((category) => category === hint) ?? null;
}
