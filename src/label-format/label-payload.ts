import type { MarkerContent } from "./codebook";
import { parsePayload } from "./payload";

/** The URL cannot be printed as a label. */
export class InvalidLabelUrlError extends Error {
  override name = "InvalidLabelUrlError";
}

/** Fits 57 modules. A larger QR decodes only from closer than many phones can focus. */
const MAX_PAYLOAD_BYTES = 271;

const URL_PARTS_PATTERN = /^([^?#]*)(?:\?([^#]*))?/;
const AQR_PATH_PATTERN = /\/aqr\/[^/]+\/?$/i;
const HINT_PATTERN = /^[wc](?:=|$)/i;

/** Replaces the `w` and `c` hints of an `/aqr/` URL. A GS1 Digital Link has no hints. */
function applyHints(url: string, { widthMm, category }: MarkerContent): string {
  const [, base, query = ""] = URL_PARTS_PATTERN.exec(url) ?? [];
  if (!AQR_PATH_PATTERN.test(base)) return url;
  const kept = query.split("&").filter((pair) => pair !== "" && !HINT_PATTERN.test(pair));
  return `${base}?${[...kept, `w=${widthMm}`, `c=${category}`].join("&")}`;
}

/** The text of a label's QR. */
export function createLabelPayload(url: string, content: MarkerContent): string {
  if (parsePayload(url) === null) {
    throw new InvalidLabelUrlError(
      `url "${url}" is not accessible: expected https://host/aqr/<id>, or a GS1 Digital Link ` +
        "with a valid GTIN, on a public host name",
    );
  }
  const payload = applyHints(url.trim(), content);
  const byteCount = new TextEncoder().encode(payload).length;
  if (byteCount > MAX_PAYLOAD_BYTES) {
    throw new InvalidLabelUrlError(
      `url has ${byteCount} bytes with its hints; the limit is ${MAX_PAYLOAD_BYTES}`,
    );
  }
  return payload;
}
