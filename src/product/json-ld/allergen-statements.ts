import { decodeAsciiEscapes } from "@/label-format/public-url";
import { ALLERGEN_KEYS, ALLERGEN_LEVELS, type AllergenKey, type AllergenLevel } from "../allergen";
import { getWording, type Wording } from "../content-language";
import { foldTerm } from "../json-value";
import type { ProductInfo } from "../product-info";
import type { Task } from "../time-slicing";
import { findAllergenType, type AllergenType } from "./allergen-codes";
import { getIdentifiers, type DataNode, type DataValue } from "./data-node";

/** `unstated` is a missing or unknown containment level. */
export type StatedLevel = AllergenLevel | "unstated";

const LEVELS_IN_READING_ORDER: StatedLevel[] = ["contains", "may_contain", "unstated", "free_from"];
const CODE_PREFIX_PATTERN = /^.*(?:AllergenTypeCode|LevelOfContainmentCode)[-/#:]|^gs1:/i;
const MAX_CODE_LENGTH = 256;
/** Publishers also use the class name, or the singular, as the property. */
const ALLERGEN_PROPERTIES = ["hasallergen", "allergendetails", "allergen"];

interface Statement {
  /** Null for a code that the app does not know. */
  type: AllergenType | null;
  code: string;
  level: StatedLevel;
}

export interface AllergenStatements {
  declaredAllergens: NonNullable<ProductInfo["declaredAllergens"]>;
  /** One sentence for each level, in `language`. */
  lines: string[];
  /** False if a statement names nothing, or something that the app does not know. */
  isComplete: boolean;
}

/** Reads `gs1:hasAllergen`. A doubtful statement never becomes "free from", and is never dropped. */
export function* readAllergenStatements(
  product: DataNode,
  language: string,
): Task<AllergenStatements> {
  const statements: Statement[] = [];
  for (const value of ALLERGEN_PROPERTIES.flatMap((name) => product.getValues(name))) {
    yield;
    statements.push(...readStatements(value));
  }
  const declaredAllergens = ALLERGEN_KEYS.flatMap((allergen) => {
    const levels = new Set(statements.map((statement) => getDeclaredLevel(statement, allergen)));
    const level = ALLERGEN_LEVELS.find((candidate) => levels.has(candidate));
    return level ? [{ allergen, level }] : [];
  });
  const presentAllergens = declaredAllergens.filter(({ level }) => level !== "free_from");
  const consistentStatements = statements.filter(({ type, level }) => {
    if (type?.kind === "none_declared") return presentAllergens.length === 0;
    if (type?.kind !== "group" || level !== "free_from") return true;
    return !presentAllergens.some(({ allergen }) => allergen === type.allergen);
  });
  return {
    declaredAllergens,
    lines: formatLines(consistentStatements, getWording(language)),
    isComplete: statements.every(({ type }) => type !== null),
  };
}

/** Of several levels in one statement, the most cautious counts. */
export function readLevel(node: DataNode, ...propertyNames: string[]): StatedLevel {
  const levels = new Set(
    getIdentifiers(node, ...propertyNames).map((text) => {
      const code = foldTerm(stripCodePrefix(text));
      return ALLERGEN_LEVELS.find((level) => foldTerm(level) === code) ?? "unstated";
    }),
  );
  return LEVELS_IN_READING_ORDER.find((level) => levels.has(level)) ?? "unstated";
}

function stripCodePrefix(text: string): string {
  return decodeAsciiEscapes(text.slice(-MAX_CODE_LENGTH).replace(CODE_PREFIX_PATTERN, ""));
}

function readStatements(value: DataValue): Statement[] {
  if (value.kind === "literal") return [createStatement(value.text, "unstated")];
  const level = readLevel(value, "allergenlevelofcontainmentcode", "allergenlevelofcontainment");
  const codes = getIdentifiers(value, "allergentype", "allergentypecode");
  const unreadCount = value.getValues("allergentype").length - codes.length;
  if (codes.length === 0) {
    const reference = getIdentifiers(value, "@id").find((id) => /AllergenTypeCode/i.test(id));
    return [createStatement(getIdentifiers(value, "name")[0] ?? reference ?? "", level)];
  }
  return [...codes, ...(unreadCount > 0 ? [""] : [])].map((code) => createStatement(code, level));
}

function createStatement(text: string, level: StatedLevel): Statement {
  const code = stripCodePrefix(text).trim();
  return { type: findAllergenType(code), code, level };
}

function getDeclaredLevel({ type, level }: Statement, allergen: AllergenKey): AllergenLevel | null {
  if (type?.kind === "uncertain") {
    return type.allergens.includes(allergen) && level !== "free_from" ? "may_contain" : null;
  }
  if ((type?.kind !== "group" && type?.kind !== "member") || type.allergen !== allergen) {
    return null;
  }
  if (level === "free_from") return type.kind === "group" ? level : null;
  return level === "unstated" ? "may_contain" : level;
}

function formatLines(statements: Statement[], wording: Wording): string[] {
  const lines = LEVELS_IN_READING_ORDER.flatMap((level) => {
    const names = statements
      .filter((statement) => statement.level === level)
      .map((statement) => formatName(statement, wording))
      .filter((name) => name !== "");
    return names.length > 0 ? [`${wording.levels[level]}: ${[...new Set(names)].join(", ")}`] : [];
  });
  const hasNoneDeclared = statements.some(({ type }) => type?.kind === "none_declared");
  return hasNoneDeclared ? [...lines, wording.noAllergensDeclared] : lines;
}

function formatName({ type, code, level }: Statement, wording: Wording): string {
  if (type === null) return code;
  if (type.kind === "none_declared") return "";
  if (type.kind === "group") return wording.allergens[type.allergen];
  const translations: Record<string, string | undefined> = wording.substances;
  const name = translations[type.name] ?? type.name;
  const namesGroup = type.kind === "member" && level !== "free_from";
  return namesGroup ? `${wording.allergens[type.allergen]} (${name})` : name;
}
