import { parseLanguageTag } from "../content-language";
import { isJsonObject, toArray, type JsonObject } from "../json-value";

/** The part of a JSON-LD context that changes what a key or a string means. */
export interface TermScope {
  parent: TermScope | null;
  /** Inline `@context` objects. A remote context is never fetched. */
  contexts: JsonObject[];
  /** The language of untagged strings. */
  language: string | null;
}

const MAX_CONTEXT_COUNT = 16;
const MAX_IRI_LENGTH = 256;

/** `gs1:gtin`, `https://ref.gs1.org/voc/gtin` and `GTIN` all give `gtin`. */
export function getLocalName(term: string): string {
  const name = term.slice(-MAX_IRI_LENGTH);
  const start = Math.max(name.lastIndexOf(":"), name.lastIndexOf("/"), name.lastIndexOf("#"));
  return name
    .slice(start + 1)
    .trim()
    .toLowerCase();
}

export function createRootScope(language: string | null): TermScope {
  // schema.org's remote context defines these two aliases.
  return { parent: null, contexts: [{ id: "@id", type: "@type" }], language };
}

/** Returns the scope inside `object`. */
export function enterScope(scope: TermScope, object: JsonObject): TermScope {
  const inLanguage = object.inLanguage ?? object["schema:inLanguage"];
  if (object["@context"] === undefined && inLanguage === undefined) return scope;
  const contexts = toArray(object["@context"])
    .slice(0, MAX_CONTEXT_COUNT)
    .filter(isJsonObject)
    .reverse();
  const languageTags = [inLanguage, ...contexts.map((context) => context["@language"])];
  const language = languageTags.map(parseLanguageTag).find((tag) => tag !== null);
  return { parent: scope, contexts, language: language ?? scope.language };
}

/** Returns the local name that `term` stands for, and the language of its untagged strings. */
export function resolveTerm(
  scope: TermScope,
  term: string,
): { name: string; language: string | null } {
  const definition = findDefinition(scope, term);
  const iri = isJsonObject(definition) ? definition["@id"] : definition;
  const termLanguage = isJsonObject(definition) ? parseLanguageTag(definition["@language"]) : null;
  return {
    name: getLocalName(typeof iri === "string" ? iri : term),
    language: termLanguage ?? scope.language,
  };
}

function findDefinition(innermostScope: TermScope, term: string): unknown {
  for (let scope: TermScope | null = innermostScope; scope !== null; scope = scope.parent) {
    for (const context of scope.contexts) {
      if (context[term] !== undefined) return context[term];
    }
  }
  return undefined;
}
