import type { CategoryKey } from "./category";

/** QR width in millimetres when neither the marker nor the payload states one. */
export const DEFAULT_QR_WIDTH_MM = 25;

/** Dates of one physical pack, as `YYYY-MM-DD`. */
export interface PackDates {
  useBy: string | null;
  bestBefore: string | null;
}

/** A QR payload in one of the accessible content formats. */
export interface DecodedCode {
  rawPayload: string;
  /** Normalised `https` URL without hints, tracking parameters, batch or serial number. */
  contentUrl: string;
  /** Lower-case host name of `contentUrl`. */
  host: string;
  codeId: string;
  /** Printed width of the QR without its quiet zone, or `DEFAULT_QR_WIDTH_MM`. */
  moduleSizeMm: number;
  categoryHint: CategoryKey | null;
  packDates: PackDates;
}
