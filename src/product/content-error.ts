export type ContentErrorKind =
  /** The caller aborted the request. Never shown. */
  | "aborted"
  | "network"
  | "timeout"
  /** HTTP 4xx. */
  | "not_found"
  /** HTTP 5xx, or another status without content. */
  | "server_error"
  /** A web page without product data, such as a captive portal. */
  | "web_page"
  /** A body that is truncated, not JSON or HTML, or nested too deeply. */
  | "malformed"
  /** Well-formed data that describes no product. */
  | "no_product"
  | "missing_name"
  /** The product's identifier contradicts the scanned code. */
  | "wrong_product"
  | "too_large"
  | "too_many_requests"
  /** A redirect or link to a URL that a payload could not name. */
  | "unsafe_url";

export class ContentError extends Error {
  override readonly name = "ContentError";
  readonly kind: ContentErrorKind;

  constructor(kind: ContentErrorKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.kind = kind;
  }
}
