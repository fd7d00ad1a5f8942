import type { DecodedCode } from "@/label-format/decoded-code";
import type { ProductInfo } from "@/product/product-info";

/** A product as the user meets it, with what History knows about it. */
export interface ResolvedProduct {
  code: DecodedCode;
  product: ProductInfo;
  /** ISO time at which `product` was fetched. */
  fetchedAt: string;
  /** False for content that this acquisition or a Refresh has just fetched. */
  isSavedCopy: boolean;
  /** The user's note. Empty when there is none, or when the saved entry is another host's. */
  note: string;
  /** What differs from the saved copy that this content replaces. */
  changes: { allergens: boolean; warnings: boolean };
  /** Host of the saved entry with this `codeId`, when it is not `code.host`. */
  conflictingHost: string | null;
}

/**
 * One acquisition of a code, as History sees it. The acquisition adds at most one to `scanCount`,
 * whatever is called on it. No method rejects: History reports its own write failures.
 */
export interface HistoryAcquisition {
  /** The saved copy from the same host, or null. */
  savedCopy: ResolvedProduct | null;
  /** Compares fetched content with the saved entry, and updates an entry from the same host. */
  resolveFetchedProduct(product: ProductInfo): ResolvedProduct;
  /** Call when Details opens. Creates the entry if there is none. */
  saveOpenedProduct(resolvedProduct: ResolvedProduct): void;
}

/** The part of History that scanning uses. */
export interface ScanHistory {
  /** Counts a rescan of a saved product. Reads one record; it does not wait for the whole list. */
  startAcquisition(code: DecodedCode): Promise<HistoryAcquisition>;
}
