/** Built-ins that React Native's Hermes has and Hermes 0.12 lacks. */
function getElementAt<Element>(this: ArrayLike<Element>, index: number): Element | undefined {
  return this[index < 0 ? this.length + index : index];
}

for (const prototype of [Array.prototype, String.prototype]) {
  Object.defineProperty(prototype, "at", { value: getElementAt, configurable: true });
}
