/** Redirects, links and the English retry all count. */
export const MAX_REQUEST_COUNT = 5;
/** For all requests of one fetch, with their bodies and parsing. */
export const TIMEOUT_MS = 10_000;
/** For all bodies of one fetch, after decompression. */
export const MAX_BODY_BYTES = 5 * 1024 * 1024;
/** Arrays and objects inside one another. */
export const MAX_JSON_DEPTH = 64;
/** Listing the keys of one object cannot be suspended. */
export const MAX_OBJECT_KEY_COUNT = 5000;
/** Values that one product is built from: list items, table rows, linked data values. */
export const MAX_VALUE_COUNT = 10_000;
/** The normalised product as UTF-8 JSON. */
export const MAX_PRODUCT_BYTES = 100 * 1024;
/** One string before its markup and entities are removed. */
export const MAX_RAW_TEXT_LENGTH = 2 * MAX_PRODUCT_BYTES;
