import type { PackDates } from "./decoded-code";
import { parseGs1Date } from "./gs1-date";
import { parseGtin } from "./gtin";
import { decodeAsciiEscapes, parseQuery } from "./public-url";

/** GS1 application identifiers. */
const GTIN_AI = "01";
const VARIANT_AI = "22";
const BEST_BEFORE_AI = "15";
const USE_BY_AI = "17";

export interface DigitalLink {
  /** Padded to 14 digits. */
  gtin: string;
  /** The path up to the GTIN and its product variant: nothing that identifies a batch or a pack. */
  productPath: string;
  packDates: PackDates;
}

/** Reads `[/prefix]/01/<GTIN>[/qualifiers]`. Faults after the GTIN do not hide the product. */
export function parseDigitalLink(path: string, query: string): DigitalLink | null {
  const rawSegments = path.split("/");
  const segments = rawSegments.map(decodeAsciiEscapes);
  for (let index = 1; index < segments.length - 1; index++) {
    const gtin = segments[index] === GTIN_AI ? parseGtin(segments[index + 1]) : null;
    if (gtin === null) continue;
    // The GTIN keeps its printed length, because a static host serves only the printed path.
    const productSegments = [...rawSegments.slice(0, index), GTIN_AI, segments[index + 1]];
    // A variant can have another recipe, and is the same on every pack of that recipe.
    if (segments[index + 2] === VARIANT_AI && segments[index + 3]) {
      productSegments.push(VARIANT_AI, rawSegments[index + 3]);
    }
    const attributes = [...pairSegments(segments.slice(index + 2)), ...parseQuery(query)];
    return {
      gtin,
      productPath: productSegments.join("/"),
      packDates: {
        useBy: findEarliestDate(attributes, USE_BY_AI),
        bestBefore: findEarliestDate(attributes, BEST_BEFORE_AI),
      },
    };
  }
  return null;
}

function pairSegments(segments: string[]): [string, string][] {
  const pairs: [string, string][] = [];
  for (let index = 0; index + 1 < segments.length; index += 2) {
    pairs.push([segments[index], segments[index + 1]]);
  }
  return pairs;
}

/** Of a repeated date, the earliest is the one that cannot harm. */
function findEarliestDate(attributes: [string, string][], identifier: string): string | null {
  const dates = attributes.flatMap(([name, value]) =>
    name === identifier ? (parseGs1Date(value) ?? []) : [],
  );
  return dates.sort()[0] ?? null;
}
