import { toASCII } from "punycode.js";

/** An `https` URL on a public host name, rebuilt from validated parts. */
export interface PublicUrl {
  /** Lower-case ASCII host name without a port or a trailing dot. */
  host: string;
  /** `https://host`, with the port if it is not the default one. */
  origin: string;
  /** Empty, or starts with a slash. Percent-encoding is kept. */
  path: string;
  /** Without the question mark. */
  query: string;
}

/** Above the 2,953 bytes that the largest QR holds, so that signed redirect URLs fit too. */
export const MAX_URL_LENGTH = 4096;
const MAX_HOST_LENGTH = 253;
const MAX_PORT = 65_535;
const HTTP_PORT = 80;
const HTTPS_PORT = 443;

// An allow-list, because the frame runtime and bare Hermes have no URL class, and because URL
// parsers disagree on backslashes, credentials and numeric hosts: none of those matches here.
const URL_PATTERN =
  /^(https?):\/\/([^/?#:@\\\s]+)(?::(\d{0,5}))?(\/[^?#\\\s]*)?(?:\?([^#\r\n]*))?(?:#.*)?$/i;
// The last label starts with a letter, which excludes every spelling of an IPv4 address.
const HOST_PATTERN = /^(?:[a-z0-9_-]{1,63}\.)+[a-z][a-z0-9-]{1,62}$/;
const LOCAL_HOST_PATTERN =
  /\.(?:localhost|localdomain|local|internal|intranet|lan|home|corp|arpa)$/;
const NON_ASCII_PATTERN = /[^ -~]/;
/** Letters of the Latin, Greek and Cyrillic blocks, kana, ideographs and Hangul syllables. */
const INTERNATIONAL_HOST_PATTERN =
  /^[!-~\u00df-\u024f\u0370-\u052f\u3041-\u30fc\u4e00-\u9fff\uac00-\ud7a3]+$/;
const UNENCODED_PATTERN = /[^A-Za-z0-9\-._~!$&'()*+,;=:@/?%[\]]+/g;

/**
 * Applies the URL rules of payloads, redirects and links. Upgrades `http` and drops the fragment.
 * Returns null for another scheme, credentials, an IP address or a local name.
 */
export function parsePublicUrl(text: string): PublicUrl | null {
  const match = text.length <= MAX_URL_LENGTH ? URL_PATTERN.exec(text.trim()) : null;
  if (match === null) return null;
  const [, scheme, rawHost, rawPort = "", rawPath = "", rawQuery = ""] = match;
  const host = parseHost(rawHost);
  const portSuffix = formatPortSuffix(scheme, rawPort);
  const path = encodeUrlPart(rawPath);
  const query = encodeUrlPart(rawQuery);
  if (host === null || portSuffix === null || path === null || query === null) return null;
  return { host, origin: `https://${host}${portSuffix}`, path, query };
}

export function formatPublicUrl({ origin, path, query }: PublicUrl): string {
  return `${origin}${path || "/"}${query && `?${query}`}`;
}

/** Returns the decoded name and value of each parameter, in order. */
export function parseQuery(query: string): [name: string, value: string][] {
  return query.split("&").map((parameter) => {
    const [name, value = ""] = parameter.split("=");
    return [decodeAsciiEscapes(name), decodeAsciiEscapes(value)];
  });
}

/** Every value that the grammar reads is ASCII, and `decodeURIComponent` throws on `%4g`. */
export function decodeAsciiEscapes(text: string): string {
  if (!text.includes("%")) return text;
  return text.replace(/%([0-7][0-9a-f])/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
}

function parseHost(rawHost: string): string | null {
  if (rawHost.length > MAX_HOST_LENGTH) return null;
  let host = rawHost.toLowerCase();
  if (NON_ASCII_PATTERN.test(host)) {
    // Full-width and enclosed forms fold to ASCII here, as they would in the system's resolver.
    host = host.normalize("NFKC").toLowerCase();
    if (!INTERNATIONAL_HOST_PATTERN.test(host)) return null;
    host = toASCII(host);
  }
  host = host.replace(/\.$/, "");
  return HOST_PATTERN.test(host) && !LOCAL_HOST_PATTERN.test(host) ? host : null;
}

function formatPortSuffix(scheme: string, rawPort: string): string | null {
  const port = rawPort === "" ? HTTPS_PORT : Number(rawPort);
  if (port === 0 || port > MAX_PORT) return null;
  const isUpgraded = port === HTTP_PORT && scheme.toLowerCase() === "http";
  return isUpgraded || port === HTTPS_PORT ? "" : `:${port}`;
}

function encodeUrlPart(text: string): string | null {
  try {
    return text.replace(UNENCODED_PATTERN, encodeURIComponent);
  } catch {
    // A lone surrogate has no UTF-8 form.
    return null;
  }
}
