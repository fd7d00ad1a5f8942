import { screen } from "expo-router/testing-library";
import { createFakeStorage } from "../fakes/fake-storage";
import { renderApp } from "../support/render-app";
import { performAccessibilityAction } from "../support/screen-reader";
import { createStorageEntries } from "./product-builders";

/** Opens History on `records`, with the screen reader on. */
export function renderHistory(records, { storage = createFakeStorage(), ...options } = {}) {
  for (const [key, value] of Object.entries(createStorageEntries(records))) {
    storage.entries.set(key, value);
  }
  const system = { isScreenReaderEnabled: true };
  return renderApp({ url: "/history", system, storage, ...options });
}

export function performRowAction(app, name, actionName) {
  return performAccessibilityAction(app, screen.getByRole("button", { name }), actionName);
}
