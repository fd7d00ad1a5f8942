import { ContentError } from "../content-error";
import { formatBoolean, parseLanguageTag } from "../content-language";
import { MAX_VALUE_COUNT } from "../content-limits";
import { isJsonObject, toArray, type JsonObject } from "../json-value";
import { enterScope, resolveTerm, type TermScope } from "./term-scope";

/** One JSON object of a document, with what is needed to interpret it. */
export interface NodeSource {
  object: JsonObject;
  /** The scope inside `object`. */
  scope: TermScope;
  /** Returns the object that defines the node with this `@id`. */
  findDefinition(id: string): NodeSource | undefined;
}

export interface Literal {
  kind: "literal";
  /** As the host wrote it. */
  text: string;
  language: string | null;
}

/** A JSON-LD node whose properties are read on demand, by lower-case local name. */
export interface DataNode {
  kind: "node";
  getPropertyNames(): string[];
  /** Flattens lists and language maps, and resolves references. */
  getValues(name: string): DataValue[];
}

export type DataValue = Literal | DataNode;

interface RawProperty {
  value: unknown;
  language: string | null;
  source: NodeSource;
}

/** The value `true`. */
export const TRUE_NODE: DataNode = {
  kind: "node",
  getPropertyNames: () => [],
  getValues: () => [],
};

/** A long text counts as several values, or references could repeat it without bound. */
const CHARACTERS_PER_VALUE = 100;

/** `id` is a JSON-LD alias far more often than it is Indonesian. */
const LANGUAGE_KEY_PATTERN = /^(?:(?!id$)[a-z]{2}(?:[-_][a-z0-9]{2,8})*|@none)$/i;

/**
 * Returns the node that `sources` describe together. Reading it and its descendants shares one
 * budget, since references let a small document describe a huge or cyclic graph.
 */
export function createDataNode(sources: NodeSource[]): DataNode {
  let valueCount = 0;

  function countValues(count: number) {
    valueCount += count;
    if (valueCount <= MAX_VALUE_COUNT) return;
    throw new ContentError("too_large", `The product has over ${MAX_VALUE_COUNT} values`);
  }

  function indexProperties(nodeSources: NodeSource[]): Map<string, RawProperty[]> {
    const properties = new Map<string, RawProperty[]>();
    for (const source of nodeSources) {
      const keys = Object.keys(source.object);
      countValues(keys.length);
      for (const key of keys) {
        const { name, language } = resolveTerm(source.scope, key);
        const rawProperties = properties.get(name) ?? [];
        const value = source.object[key];
        // The `value` of a PropertyValue such as "Contains nuts" may be a boolean.
        const isAnswer = name === "value" && typeof value === "boolean";
        const wordedValue = isAnswer ? formatBoolean(value, language ?? "en") : value;
        rawProperties.push({ value: wordedValue, language, source });
        properties.set(name, rawProperties);
      }
    }
    return properties;
  }

  function createNode(properties: Map<string, RawProperty[]>): DataNode {
    const valuesByName = new Map<string, DataValue[]>();
    return {
      kind: "node",
      getPropertyNames: () => [...properties.keys()],
      getValues(name) {
        const rawProperties = properties.get(name);
        if (rawProperties === undefined) return [];
        const values = valuesByName.get(name) ?? rawProperties.flatMap(readValues);
        valuesByName.set(name, values);
        return values;
      },
    };
  }

  function readValues({ value, language, source }: RawProperty): DataValue[] {
    const items = toArray(value);
    countValues(items.length);
    return items.flatMap((item): DataValue[] => {
      if (Array.isArray(item)) return readValues({ value: item, language, source });
      if (isJsonObject(item)) return readObject(item, source);
      // Templates write `false` for a missing value.
      if (item === null || item === false) return [];
      // `true` has no text, so a text property reports it as unreadable.
      if (item === true) return [TRUE_NODE];
      const text = String(item);
      countValues(Math.floor(text.length / CHARACTERS_PER_VALUE));
      return [{ kind: "literal", text, language }];
    });
  }

  function readObject(object: JsonObject, parent: NodeSource): DataValue[] {
    const source = { ...parent, object, scope: enterScope(parent.scope, object) };
    const keys = Object.keys(object);
    if (keys.length > 0 && keys.every((key) => LANGUAGE_KEY_PATTERN.test(key))) {
      return keys.flatMap((key) =>
        readValues({ value: object[key], language: parseLanguageTag(key), source }),
      );
    }
    const properties = indexProperties([source]);
    function getRawValue(name: string): unknown {
      return properties.get(name)?.[0].value;
    }
    const languageTag = getRawValue("@language") ?? getRawValue("language");
    const content =
      getRawValue("@value") ??
      getRawValue("@list") ??
      getRawValue("@set") ??
      (languageTag === undefined ? undefined : getRawValue("value"));
    if (content !== undefined) {
      const language = parseLanguageTag(languageTag) ?? source.scope.language;
      return readValues({ value: content, language, source });
    }
    const id = getRawValue("@id");
    const isReference = typeof id === "string" && isReferenceOnly(properties.keys());
    const definition = isReference ? source.findDefinition(id) : undefined;
    return [createNode(definition ? indexProperties([definition]) : properties)];
  }

  return createNode(indexProperties(sources));
}

/** Whether an object with these property names only points to a node that is defined elsewhere. */
export function isReferenceOnly(names: Iterable<string>): boolean {
  return [...names].every((name) => name === "@id" || name === "@type");
}

export function getNodes(node: DataNode, name: string): DataNode[] {
  return node.getValues(name).filter((value) => value.kind === "node");
}

/** Returns the non-blank literals of a property. */
export function getLiterals(node: DataNode, name: string): Literal[] {
  return node
    .getValues(name)
    .filter((value) => value.kind === "literal")
    .filter(({ text }) => text.trim() !== "");
}

/** Returns codes and URLs, which hosts write as strings or as `{ "@id": ... }`. */
export function getIdentifiers(node: DataNode, ...names: string[]): string[] {
  return names
    .flatMap((name) => node.getValues(name))
    .flatMap((value) => (value.kind === "literal" ? [value] : getLiterals(value, "@id")))
    .map(({ text }) => text.trim())
    .filter((text) => text !== "");
}
