import { isJsonObject, toArray, type JsonObject } from "../json-value";
import type { Task } from "../time-slicing";
import { isReferenceOnly, type NodeSource } from "./data-node";
import { createRootScope, enterScope, resolveTerm, type TermScope } from "./term-scope";

/** Product and its subclasses in schema.org and the GS1 Web Vocabulary, as local names. */
const PRODUCT_TYPES = new Set(
  `product individualproduct productmodel productgroup someproducts drug dietarysupplement
  foodbeveragetobaccoproduct beverage fruitsvegetables meatpoultry seafood
  milkbuttercreamyogurtcheeseeggssubstitutes wearableproduct clothing footwear`.split(/\s+/),
);
/** Properties that make an object without `@type` a product. */
const PRODUCT_PROPERTIES = new Set([
  "productname",
  "hasallergen",
  "allergenstatement",
  "ingredientstatement",
]);
/** Properties that lead from a document's root to what the document is about. */
const SUBJECT_PROPERTIES = new Set(["@graph", "mainentity", "about", "itemoffered", "object"]);
/** Properties whose value is another product than the page's own. */
const RELATION_PROPERTIES = new Set(
  `isrelatedto issimilarto isaccessoryorsparepartfor isconsumablefor itemlistelement item hasvariant
  equivalentproduct replacedbyproduct replacedproduct primaryalternateproduct
  dependentproprietaryproduct predecessorof successorof`.split(/\s+/),
);
const MAX_TYPE_COUNT = 16;

/** `main`: the page's `mainEntity`. `related`: only mentioned, as in a list of recommendations. */
type CandidateRole = "main" | "top_level" | "related";

export interface ProductCandidate {
  source: NodeSource;
  id: string | null;
  role: CandidateRole;
  /** The ProductGroup whose `hasVariant` holds this product. */
  group: NodeSource | null;
}

interface Position {
  scope: TermScope;
  /** The property through which the value was reached. */
  propertyName: string;
  role: CandidateRole;
  parent: NodeSource | null;
}

/** Finds every product in the JSON-LD documents of one response. */
export function* findProductCandidates(
  documents: unknown[],
  documentLanguage: string | null,
): Task<ProductCandidate[]> {
  const candidates: ProductCandidate[] = [];
  const pageDefinitions = new Map<string, NodeSource>();
  const referencedRoles = new Map<string, CandidateRole>();

  function* visitDocument(document: unknown): Task<void> {
    const definitions = new Map<string, NodeSource>();
    function findDefinition(id: string) {
      return definitions.get(id) ?? pageDefinitions.get(id);
    }

    function* visitValue(value: unknown, position: Position): Task<void> {
      for (const item of toArray(value)) {
        yield;
        if (Array.isArray(item)) yield* visitValue(item, position);
        else if (isJsonObject(item)) yield* visitObject(item, position);
      }
    }

    function* visitObject(object: JsonObject, position: Position): Task<void> {
      const scope = enterScope(position.scope, object);
      const source = { object, scope, findDefinition };
      const keys = Object.keys(object);
      const names = keys.map((key) => resolveTerm(scope, key).name);
      const rawId = object[keys[names.indexOf("@id")]];
      const id = typeof rawId === "string" ? rawId : null;
      if (id !== null && isReferenceOnly(names)) {
        if (position.propertyName === "mainentity") referencedRoles.set(id, position.role);
        if (RELATION_PROPERTIES.has(position.propertyName) && !referencedRoles.has(id)) {
          referencedRoles.set(id, "related");
        }
        return;
      }
      if (id !== null && !definitions.has(id)) {
        definitions.set(id, source);
        // A blank node identifier means nothing outside its own document.
        if (!id.startsWith("_:") && !pageDefinitions.has(id)) pageDefinitions.set(id, source);
      }
      const isProduct = hasProductType(object[keys[names.indexOf("@type")]], names, scope);
      if (isProduct) {
        const group = position.propertyName === "hasvariant" ? position.parent : null;
        candidates.push({ source, id, role: position.role, group });
      }
      for (const [index, propertyName] of names.entries()) {
        const value = object[keys[index]];
        if (typeof value !== "object" || propertyName === "@context") continue;
        const role = isProduct ? "related" : getChildRole(position.role, propertyName);
        yield* visitValue(value, { scope, propertyName, role, parent: source });
      }
    }

    const scope = createRootScope(documentLanguage);
    yield* visitValue(document, { scope, propertyName: "", role: "top_level", parent: null });
  }

  for (const document of documents) yield* visitDocument(document);
  for (const candidate of candidates) {
    yield;
    if (candidate.id !== null && candidate.role === "top_level") {
      candidate.role = referencedRoles.get(candidate.id) ?? candidate.role;
    }
  }
  return candidates;
}

function hasProductType(rawTypes: unknown, propertyNames: string[], scope: TermScope): boolean {
  if (rawTypes === undefined) return propertyNames.some((name) => PRODUCT_PROPERTIES.has(name));
  return toArray(rawTypes)
    .slice(0, MAX_TYPE_COUNT)
    .some((type) => typeof type === "string" && PRODUCT_TYPES.has(resolveTerm(scope, type).name));
}

function getChildRole(role: CandidateRole, propertyName: string): CandidateRole {
  if (role === "related" || !SUBJECT_PROPERTIES.has(propertyName)) return "related";
  return propertyName === "mainentity" ? "main" : role;
}
