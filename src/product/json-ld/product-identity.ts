import { parseGtin } from "@/label-format/gtin";
import { parsePayload } from "@/label-format/payload";
import { isSameCodeId } from "../code-match";
import { getIdentifiers, getNodes, type DataNode } from "./data-node";

const GTIN_PROPERTIES = ["gtin", "gtin14", "gtin13", "gtin12", "gtin8", "ean", "upc"];
const URL_PROPERTIES = ["hasgs1digitallink", "@id", "url"];
const MAKER_ID_PROPERTIES = ["productid", "sku", "identifier", "mpn"];
/** One `/aqr/` id of 8 digits in ten has a valid check digit by chance. */
const MIN_CERTAIN_GTIN_LENGTH = 12;

export type IdentityMatch = "same" | "different" | "unknown";

/** Compares a product's identifiers with the scanned code. The most explicit kind decides. */
export function matchIdentity(product: DataNode, codeId: string): IdentityMatch {
  const isGtinCode = codeId.length >= MIN_CERTAIN_GTIN_LENGTH && parseGtin(codeId) !== null;
  const gtins = listGtins(product);
  const urlCodes = listUrlCodes(product);
  const ownGtins = gtins.length > 0 ? gtins : urlCodes.gtins;
  let identifiers = isGtinCode ? ownGtins : urlCodes.labelIds;
  // Shop systems put the GTIN on the offer.
  if (isGtinCode && ownGtins.length === 0) {
    identifiers = getNodes(product, "offers").flatMap(listGtins);
  }
  if (identifiers.length > 0) {
    return identifiers.some((identifier) => isSameCodeId(identifier, codeId))
      ? "same"
      : "different";
  }
  // A different SKU contradicts nothing: it is from another numbering.
  const otherIds = [
    ...getIdentifiers(product, ...MAKER_ID_PROPERTIES),
    ...gtins,
    ...urlCodes.labelIds,
  ];
  return otherIds.some((identifier) => isSameCodeId(identifier, codeId)) ? "same" : "unknown";
}

/** Returns the `codeId` that the product gives itself, or an empty string. */
export function getOwnCodeId(product: DataNode): string {
  const { gtins, labelIds } = listUrlCodes(product);
  const [gtin] = [...listGtins(product), ...gtins];
  if (gtin !== undefined) return gtin.padStart(14, "0");
  return labelIds[0] ?? getIdentifiers(product, ...MAKER_ID_PROPERTIES)[0] ?? "";
}

/** A wrong check digit still names another product, but "N/A" and all zeros name none. */
function listGtins(node: DataNode): string[] {
  const prefixedIds = getIdentifiers(node, "productid").flatMap(
    (text) => /^(?:gtin\d*|ean|upc):(.+)/i.exec(text)?.[1] ?? [],
  );
  return [...getIdentifiers(node, ...GTIN_PROPERTIES), ...prefixedIds]
    .map((text) => parsePayload(text)?.codeId ?? text.slice(0, 32).replace(/[ -]/g, ""))
    .filter((text) => /^0*[1-9]\d*$/.test(text));
}

function listUrlCodes(product: DataNode): { gtins: string[]; labelIds: string[] } {
  const gtins: string[] = [];
  const labelIds: string[] = [];
  for (const url of getIdentifiers(product, ...URL_PROPERTIES)) {
    const code = parsePayload(url);
    if (code === null) continue;
    (code.contentUrl.endsWith(`/aqr/${code.codeId}`) ? labelIds : gtins).push(code.codeId);
  }
  return { gtins, labelIds };
}
