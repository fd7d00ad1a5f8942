import { ContentError } from "../content-error";
import type { ScannedCode } from "../parse-context";
import type { Task } from "../time-slicing";
import { createDataNode, getLiterals, type DataNode } from "./data-node";
import type { ProductCandidate } from "./product-candidates";
import { getOwnCodeId, matchIdentity, type IdentityMatch } from "./product-identity";

const RECIPE_KEY_PATTERN = /ingredient|allergen|additionalProperty/i;

export interface ProductSelection {
  product: DataNode;
  /** The ProductGroup that `product` is a variant of. */
  group: DataNode | null;
  /** Whether an identifier ties `product` to the scanned code. */
  isIdentified: boolean;
}

interface Description extends ProductCandidate {
  match: IdentityMatch;
  name: string;
  ownCodeId: string;
}

/**
 * Returns the product that has the code's identifier, else the one product that the page is about.
 * Throws rather than guess: another product's allergens are worse than none.
 */
export function* selectProduct(
  candidates: ProductCandidate[],
  code: ScannedCode | null,
): Task<ProductSelection> {
  const descriptions: Description[] = [];
  for (const candidate of candidates) {
    yield;
    const node = createDataNode([candidate.source]);
    const [name] = [...getLiterals(node, "productname"), ...getLiterals(node, "name")];
    const match = code === null ? "unknown" : matchIdentity(node, code.codeId);
    const ownCodeId = getOwnCodeId(node);
    descriptions.push({ ...candidate, match, name: name?.text.trim() ?? "", ownCodeId });
  }
  yield;
  const matches = descriptions.filter(({ match }) => match === "same");
  const selected = matches.length > 0 ? matches : yield* selectUnidentified(descriptions);
  yield;
  const selectedSet = new Set(selected);
  // Plug-ins describe one product in several blocks, under one `@id`.
  const fragments = descriptions.filter(
    (description) => !selectedSet.has(description) && isFragmentOf(description, selected[0]),
  );
  const { group } = selected[0];
  return {
    product: createDataNode([...selected, ...fragments].map(({ source }) => source)),
    group: group && createDataNode([group]),
    isIdentified: matches.length > 0,
  };
}

function* selectUnidentified(descriptions: Description[]): Task<Description[]> {
  const role = descriptions.some((description) => description.role === "main")
    ? "main"
    : "top_level";
  const subjects = descriptions.filter((description) => description.role === role);
  const subjectSources = new Set(subjects.map(({ source }) => source));
  const contradiction = descriptions.find(
    ({ match, source, group }) =>
      match === "different" &&
      (subjects.length === 0 || subjectSources.has(source) || (group && subjectSources.has(group))),
  );
  if (contradiction) {
    const identifier = contradiction.ownCodeId.slice(0, 64) || "another GTIN";
    throw new ContentError("wrong_product", `The response describes ${identifier}, not the code`);
  }
  const first = subjects.find(({ name }) => name !== "") ?? subjects[0];
  const others = subjects.filter((subject) => subject !== first);
  if (first === undefined) {
    throw new ContentError("no_product", "The response only lists products, and none has the code");
  }
  for (const other of others) {
    yield;
    if (isSameProduct(other, first)) continue;
    throw new ContentError("no_product", "The response has several products; none has the code");
  }
  return [first, ...others];
}

function isSameProduct(description: Description, product: Description): boolean {
  if (description.ownCodeId !== "" && product.ownCodeId !== "") {
    return description.ownCodeId === product.ownCodeId;
  }
  if (isFragmentOf(description, product)) return true;
  // A shop's theme and its plug-in each describe the product, but so can two recipes of one name.
  if (description.name !== product.name) return false;
  const recipes = [description, product].map(serializeRecipe);
  return recipes.includes("") || recipes[0] === recipes[1];
}

function serializeRecipe({ source }: Description): string {
  const entries = Object.entries(source.object).filter(([key]) => RECIPE_KEY_PATTERN.test(key));
  return entries.length === 0 ? "" : JSON.stringify(entries);
}

/** Templates also reuse one `@id`, such as `#product`, for different products. */
function isFragmentOf(description: Description, product: Description): boolean {
  const hasSameId = description.id !== null && description.id === product.id;
  return (
    hasSameId &&
    !description.id?.startsWith("_:") &&
    description.match !== "different" &&
    (description.ownCodeId === "" || description.ownCodeId === product.ownCodeId) &&
    (description.name === "" || product.name === "" || description.name === product.name)
  );
}
