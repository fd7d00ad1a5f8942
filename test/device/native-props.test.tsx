import { screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { createProduct, createScanRecord } from "../history/product-builders";
import { renderHistory } from "../history/render-history";
import { renderApp } from "../support/render-app";

// Jest renders no native views, so these tests check the props that React Native's native code needs.

function findViewsWithProp(propName) {
  return screen.UNSAFE_root.findAll((node) => node.type === "View" && node.props[propName]);
}

test("a page and its dialog stay unflattened, to receive the escape gesture", async () => {
  const app = await renderHistory([createScanRecord(createProduct())]);
  await app.press("Clear all");
  const views = findViewsWithProp("onAccessibilityEscape");
  expect(views.map(({ props }) => props.collapsable)).toEqual([false, false]);
});

test("Scan stays unflattened, to receive the magic tap", async () => {
  await renderApp();
  expect(findViewsWithProp("onMagicTap").map(({ props }) => props.collapsable)).toEqual([false]);
});

test("text that receives focus is an accessibility element", async () => {
  const app = await renderApp({ url: "/settings", system: { isScreenReaderEnabled: true } });
  expect(app.log.focusedElements.at(-1).props.accessible).toBe(true);
});

test("a slider declares its actions only on Android, where they have system labels", async () => {
  await renderApp({ url: "/settings" });
  const { accessibilityActions } = screen.getByRole("adjustable", { name: "Speech rate" }).props;
  const expectedNames = { ios: [], android: ["increment", "decrement"] }[Platform.OS];
  expect(accessibilityActions.map(({ name }) => name)).toEqual(expectedNames);
});
