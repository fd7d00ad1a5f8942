import { LANGUAGES } from "@/i18n/language";
import { RESOURCES } from "@/i18n/resources";
import { ALLERGEN_KEYS, type AllergenKey } from "../allergen";
import { foldTerm, indexSpellings } from "../json-value";
import codeList from "./gs1-allergen-codes.json";

/** What a GS1 AllergenTypeCode stands for. */
export type AllergenType =
  /** One of the 14 EU allergens as a whole. */
  | { kind: "group"; allergen: AllergenKey }
  /** One cereal, nut or species. Being free from it says nothing about the rest of its group. */
  | { kind: "member"; allergen: AllergenKey; name: string }
  /** Some allergens of a group, without saying which: shellfish, traces of nuts. */
  | { kind: "uncertain"; allergens: AllergenKey[]; name: string }
  /** A substance outside the 14. */
  | { kind: "other"; name: string }
  | { kind: "none_declared" };

const GROUP_CODES: Record<AllergenKey, string[]> = {
  gluten: ["AW", "CEREALS_CONTAINING_GLUTEN"],
  crustaceans: ["AC"],
  eggs: ["AE", "EGG"],
  fish: ["AF"],
  peanuts: ["AP", "PEANUT"],
  soy: ["AY", "SOYBEANS", "SOYBEAN", "SOYA"],
  milk: ["AM"],
  tree_nuts: ["AN"],
  celery: ["BC"],
  mustard: ["BM"],
  sesame: ["AS", "SESAME_SEEDS"],
  sulphites: ["AU", "SULPHUR_DIOXIDE", "SULFITES"],
  lupin: ["NL", "LUPINE"],
  molluscs: ["UM"],
};

/** By group, then by English name: the other codes that the name has. */
const MEMBER_CODES: Partial<Record<AllergenKey | "other", Record<string, string[]>>> = codeList;

function listAllergenTypes(): Map<AllergenType, string[]> {
  const codesByType = new Map<AllergenType, string[]>([
    [{ kind: "none_declared" }, ["X99", "NO_DECLARED_ALLERGENS"]],
    [
      { kind: "uncertain", allergens: ["crustaceans", "molluscs"], name: "shellfish" },
      ["UN", "SHELLFISH"],
    ],
    [
      { kind: "uncertain", allergens: ["tree_nuts"], name: "traces of tree nuts" },
      ["TREE_NUT_TRACES"],
    ],
  ]);
  for (const [name, codes] of Object.entries(MEMBER_CODES.other ?? {})) {
    codesByType.set({ kind: "other", name }, [name, ...codes]);
  }
  for (const allergen of ALLERGEN_KEYS) {
    for (const [name, codes] of Object.entries(MEMBER_CODES[allergen] ?? {})) {
      codesByType.set({ kind: "member", allergen, name }, [name, ...codes]);
    }
    const names = LANGUAGES.map((language) => RESOURCES[language].common.allergens[allergen]);
    codesByType.set({ kind: "group", allergen }, [...GROUP_CODES[allergen], ...names]);
  }
  return codesByType;
}

let typesByCode: Map<string, AllergenType> | undefined;

/** Accepts the short (`AM`) and long (`MILK`) codes, and the app's own names of the 14. */
export function findAllergenType(code: string): AllergenType | null {
  // Built on first use, to keep it out of the app's start-up.
  if (typesByCode === undefined) {
    const codesByType = listAllergenTypes();
    typesByCode = indexSpellings([...codesByType.keys()], (type) => codesByType.get(type) ?? []);
  }
  return typesByCode.get(foldTerm(code)) ?? null;
}
