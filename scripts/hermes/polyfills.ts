/** Built-ins that React Native's Hermes has and Hermes 0.12 lacks. */
function getElementAt<Element>(this: ArrayLike<Element>, index: number): Element | undefined {
  return this[index < 0 ? this.length + index : index];
}

for (const prototype of [Array.prototype, String.prototype]) {
  Object.defineProperty(prototype, "at", { value: getElementAt, configurable: true });
}

// React Native defines this alias, and `hyphen` looks for Promise in it.
Object.assign(globalThis, { global: globalThis });

/** The app passes only tags that are already canonical. */
function getCanonicalLocales(locales: string | string[] = []): string[] {
  return [locales].flat();
}

// The platform's formatters are large, so only the entries that format import their stand-ins.
Object.assign(globalThis, { Intl: { getCanonicalLocales } });
