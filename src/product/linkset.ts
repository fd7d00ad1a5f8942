import { z } from "zod";
import { parsePayload } from "@/label-format/payload";
import { ContentError } from "./content-error";
import { parseLanguageTag } from "./content-language";
import { MAX_REQUEST_COUNT } from "./content-limits";
import { getLocalName } from "./json-ld/term-scope";
import { isJsonObject, toArray } from "./json-value";
import type { ParseContext, ScannedCode } from "./parse-context";
import type { Task } from "./time-slicing";

/** GS1 link types that describe the product itself, most complete first. Recipes are not one. */
const PRODUCT_LINK_TYPES = [
  "masterdata",
  "pip",
  "smartlabel",
  "ingredientsinfo",
  "allergeninfo",
  "nutritionalinfo",
  "epil",
  "defaultlinkmulti",
  "defaultlink",
  "describedby",
];
const READABLE_MEDIA_TYPE_PATTERN = /^$|json|html/i;
/** Links for one batch (10) or pack (21, 235) may describe another recipe than this pack's. */
const PACK_QUALIFIER_PATTERN = /\/01\/\d+(?:\/22\/[^/]+)?\/(?:10|21|235)\//;
const VARIANT_PATTERN = /\/01\/\d+\/22\/([^/]+)$/;

const linkSchema = z.object({
  href: z.string().min(1),
  type: z.string().catch(""),
  hreflang: z.unknown().optional(),
});

interface RankedLink {
  href: string;
  /** Compared in order; lower is better. */
  ranks: number[];
}

/** Returns the link contexts of an RFC 9264 linkset, or null for any other JSON. */
export function findLinkContexts(document: unknown): unknown[] | null {
  return isJsonObject(document) && "linkset" in document ? toArray(document.linkset) : null;
}

/** Returns the links that are worth a request, best first. */
export function* selectLinks(linkContexts: unknown[], context: ParseContext): Task<string[]> {
  let bestLinks: RankedLink[] = [];
  const anchorMatches = new Set<AnchorMatch>();
  for (const linkContext of linkContexts) {
    yield;
    if (!isJsonObject(linkContext)) continue;
    const anchorMatch = matchAnchor(linkContext.anchor, context.code);
    anchorMatches.add(anchorMatch);
    if (anchorMatch === "other_product" || anchorMatch === "other_pack") continue;
    for (const [relation, rawLinks] of Object.entries(linkContext)) {
      yield;
      const relationRank = PRODUCT_LINK_TYPES.indexOf(getLocalName(relation));
      for (const rawLink of relationRank === -1 ? [] : toArray(rawLinks)) {
        yield;
        const link = linkSchema.safeParse(rawLink).data;
        if (!link || !READABLE_MEDIA_TYPE_PATTERN.test(link.type)) continue;
        const ranks = [
          ANCHOR_MATCHES.indexOf(anchorMatch),
          rankLanguages(link.hreflang, context),
          /json/i.test(link.type) ? 0 : 1,
          relationRank,
        ];
        bestLinks = keepBestLinks([...bestLinks, { href: link.href, ranks }]);
      }
    }
  }
  if (bestLinks.length > 0) return bestLinks.map(({ href }) => href);
  const hasOwnAnchor = anchorMatches.has("product") || anchorMatches.has("variant");
  if (anchorMatches.has("other_product") && !hasOwnAnchor) {
    throw new ContentError("wrong_product", "The linkset's anchors name other products");
  }
  throw new ContentError("no_product", "The linkset has no link to product information");
}

/** Best first. */
const ANCHOR_MATCHES = ["variant", "product", "unknown", "other_pack", "other_product"] as const;

type AnchorMatch = (typeof ANCHOR_MATCHES)[number];

function matchAnchor(anchor: unknown, code: ScannedCode | null): AnchorMatch {
  const anchorCode = typeof anchor === "string" ? parsePayload(anchor) : null;
  if (anchorCode === null || code === null) return "unknown";
  if (anchorCode.codeId !== code.codeId) {
    // An `/aqr/` code can redirect to a resolver, whose anchors are GTINs.
    const isSameForm =
      anchorCode.contentUrl.includes("/aqr/") === code.contentUrl.includes("/aqr/");
    return isSameForm ? "other_product" : "unknown";
  }
  if (PACK_QUALIFIER_PATTERN.test(anchorCode.rawPayload)) return "other_pack";
  const variant = VARIANT_PATTERN.exec(anchorCode.contentUrl)?.[1];
  if (variant === undefined) return "product";
  return variant === VARIANT_PATTERN.exec(code.contentUrl)?.[1] ? "variant" : "other_pack";
}

function rankLanguages(hreflang: unknown, { requestedLanguage }: ParseContext): number {
  const languages = toArray(hreflang).slice(0, 100).map(parseLanguageTag);
  // A link for one language is certain; one for several relies on content negotiation.
  if (languages.includes(requestedLanguage)) return new Set(languages).size === 1 ? 0 : 1;
  if (languages.length === 0) return 2;
  return languages.includes("en") ? 3 : 4;
}

function keepBestLinks(links: RankedLink[]): RankedLink[] {
  return links
    .sort((left, right) => left.ranks.map((rank, i) => rank - right.ranks[i]).find(Boolean) ?? 0)
    .filter((link, index) => links.findIndex(({ href }) => href === link.href) === index)
    .slice(0, MAX_REQUEST_COUNT - 1);
}
