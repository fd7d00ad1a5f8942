import { findLanguage } from "@/i18n/language";
import { foldTerm } from "../json-value";
import { getIdentifiers, getLiterals, type DataValue } from "./data-node";
import { getLocalName } from "./term-scope";

/** Symbols of the UN/ECE Recommendation 20 codes that packs use. Counts have none. */
const UNIT_SYMBOLS = new Map(
  Object.entries({
    kgm: "kg",
    grm: "g",
    mgm: "mg",
    mc: "µg",
    ltr: "l",
    dlt: "dl",
    clt: "cl",
    mlt: "ml",
    kjo: "kJ",
    e14: "kcal",
    onz: "oz",
    oza: "fl oz",
    ozi: "fl oz",
    lbr: "lb",
    mtr: "m",
    cmt: "cm",
    p1: "%",
    h87: "",
    ea: "",
    c62: "",
  }),
);

/** Returns a QuantitativeValue as "7.5 g", a text as it is, or null if it has no amount. */
export function formatQuantity(value: DataValue, language: string): string | null {
  if (value.kind === "literal") return value.text.trim() || null;
  const [amount] = getLiterals(value, "value");
  if (amount === undefined) return null;
  const [unitCode = ""] = getIdentifiers(value, "unitcode");
  const unit =
    UNIT_SYMBOLS.get(foldTerm(getLocalName(unitCode))) ??
    getLiterals(value, "unittext")[0]?.text ??
    unitCode;
  return `${formatDecimal(amount.text.trim(), language)} ${unit}`.trim();
}

/** A German voice reads "1.125" as one thousand one hundred and twenty-five. */
export function formatDecimal(amount: string, language: string): string {
  const usesComma = (findLanguage(language) ?? "en") !== "en";
  return usesComma && /^\d+\.\d+$/.test(amount) ? amount.replace(".", ",") : amount;
}
