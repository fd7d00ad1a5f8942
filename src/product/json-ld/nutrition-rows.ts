import { getWording, type Wording } from "../content-language";
import { getLiterals, getNodes, type DataNode, type DataValue } from "./data-node";
import { getTexts, selectLine } from "./localized-text";
import { formatDecimal, formatQuantity } from "./quantity";

type Nutrient = keyof Wording["nutrients"];

export interface TableContent {
  rows: { label: string; value: string }[];
  isComplete: boolean;
}

const GS1_SUFFIX = "pernutrientbasis";

/** schema.org names these differently from `<nutrient>Content`. */
const SCHEMA_ORG_PROPERTIES: Partial<Record<Nutrient, string>> = {
  energy: "calories",
  carbohydrates: "carbohydratecontent",
  sugars: "sugarcontent",
  fibre: "fibercontent",
};

/** Reads GS1's `...PerNutrientBasis` properties, else schema.org's NutritionInformation. */
export function readNutritionRows(product: DataNode, language: string): TableContent {
  const wording = getWording(language);
  const hasGs1Nutrients = product.getPropertyNames().some((name) => name.endsWith(GS1_SUFFIX));
  const nodes = hasGs1Nutrients ? [product] : getNodes(product, "nutrition");
  const table: TableContent = { rows: [], isComplete: true };

  function formatBasis(value: DataValue): string | null {
    if (value.kind === "literal") return null;
    const [basis] = value.getValues(hasGs1Nutrients ? "nutrientbasisquantity" : "servingsize");
    return basis ? formatQuantity(basis, language) : null;
  }

  for (const node of nodes) {
    const nutrients = Object.entries(wording.nutrients)
      .map(([nutrient, label]) => ({
        label,
        values: node.getValues(getPropertyName(nutrient, hasGs1Nutrients)),
      }))
      .filter(({ values }) => values.length > 0);
    if (nutrients.length === 0) continue;
    const bases = new Set(nutrients.flatMap(({ values }) => values.map(formatBasis)));
    const tableBasis = formatBasis(node) ?? (bases.size === 1 ? [...bases][0] : null);
    if (tableBasis !== null) table.rows.push({ label: wording.amountsPer, value: tableBasis });
    for (const { label, values } of nutrients) {
      const amounts = values.flatMap((value) => {
        const amount = formatQuantity(value, language);
        const basis = formatBasis(value) ?? tableBasis;
        if (amount === null) return [];
        return basis === tableBasis ? amount : `${amount} ${wording.per} ${basis}`;
      });
      if (amounts.length > 0) table.rows.push({ label, value: [...new Set(amounts)].join("; ") });
      table.isComplete &&= amounts.length === values.length;
    }
  }

  const nutritionText = selectLine([getLiterals(product, "nutrition")], language);
  if (nutritionText !== "") table.rows.push({ label: nutritionText, value: "" });
  if (product.getValues("nutrition").length > 0 && table.rows.length === 0)
    table.isComplete = false;
  const alcohol = selectLine(getTexts(product, "percentageofalcoholbyvolume"), language);
  if (alcohol !== "") {
    const percentage = formatDecimal(alcohol.replace("%", "").trim(), language);
    table.rows.push({ label: wording.alcoholByVolume, value: `${percentage} %` });
  }
  return table;
}

function getPropertyName(nutrient: string, isGs1: boolean): string {
  if (isGs1) return `${nutrient.toLowerCase()}${GS1_SUFFIX}`;
  const renamedProperties: Record<string, string | undefined> = SCHEMA_ORG_PROPERTIES;
  return renamedProperties[nutrient] ?? `${nutrient.toLowerCase()}content`;
}
