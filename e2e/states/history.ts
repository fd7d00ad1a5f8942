import type { AppDriver } from "../support/app-driver";
import type { AppState } from "../support/app-state";
import { storeProducts } from "../support/saved-products";

const TWO_PRODUCTS = {
  path: "/history",
  getStorage: storeProducts([{ key: "pesto" }, { key: "juice", ageHours: 30 }]),
};

async function pressRowButton(app: AppDriver, action: "refresh" | "delete") {
  await app.press(app.t("history.edit"));
  await app.press(`${app.t(`history.${action}`)}: ${app.getProductName("pesto")}`);
}

/** Storage fails only after the start, which must still read the settings. */
async function openWithStorageFailure(
  app: AppDriver,
  storageFailure: "read" | "pending",
  expectedText: string,
) {
  await app.setConditions({ storageFailure });
  await app.press(app.t("history.title"));
  await app.waitForText(expectedText);
}

export const historyStates: AppState[] = [
  {
    name: "history-empty",
    path: "/history",
    runSteps: (app) => app.waitForText(app.t("history.empty")),
  },
  {
    name: "history-list",
    path: "/history",
    getStorage: storeProducts([
      { key: "oats" },
      { key: "paracetamol", ageHours: 3, note: "Top shelf" },
      { key: "juice", ageHours: 30 },
      { key: "detergent", ageHours: 100 },
      { key: "shampoo", ageHours: 400 },
      { key: "batteries", ageHours: 2000 },
    ]),
    runSteps: (app) => app.waitForText(app.t("history.count", { count: 6 })),
  },
  {
    name: "history-alerts",
    path: "/history",
    settings: { allergenAlerts: ["peanuts", "milk"] },
    getStorage: storeProducts([
      { key: "chocolate" },
      { key: "yoghurt", ageHours: 30 },
      { key: "juice", ageHours: 100 },
    ]),
    runSteps: (app) => app.waitForText(app.t("history.count", { count: 3 })),
  },
  {
    name: "history-no-match",
    ...TWO_PRODUCTS,
    async runSteps(app) {
      await app.fill(app.t("history.search"), "rice");
      await app.waitForText(app.t("history.noMatch", { query: "rice" }));
    },
  },
  {
    name: "history-editing",
    ...TWO_PRODUCTS,
    async runSteps(app) {
      await app.press(app.t("history.edit"));
      await app.waitForText(app.t("history.done"));
    },
  },
  {
    name: "history-deleted",
    ...TWO_PRODUCTS,
    async runSteps(app) {
      await pressRowButton(app, "delete");
      await app.press(app.t("history.done"));
      await app.waitForText(app.t("history.undo"));
    },
  },
  {
    name: "history-clear-confirmation",
    ...TWO_PRODUCTS,
    async runSteps(app) {
      await app.press(app.t("history.clearAll"));
      await app.waitForText(app.t("history.clearQuestion"));
    },
  },
  {
    name: "history-refreshing",
    ...TWO_PRODUCTS,
    conditions: { delayMs: 9000 },
    async runSteps(app) {
      await pressRowButton(app, "refresh");
      await app.waitForText(app.t("history.refreshing"));
    },
  },
  {
    name: "history-refresh-changed",
    ...TWO_PRODUCTS,
    conditions: { isRecipeChanged: true },
    async runSteps(app) {
      await pressRowButton(app, "refresh");
      await app.waitForText(app.t("details.changed.allergens"));
    },
  },
  {
    name: "history-refresh-failed",
    ...TWO_PRODUCTS,
    conditions: { errorKind: "network" },
    async runSteps(app) {
      await pressRowButton(app, "refresh");
      await app.waitForText(app.t("history.contentError.noConnection"));
    },
  },
  {
    name: "history-off",
    ...TWO_PRODUCTS,
    settings: { keepHistory: false },
    runSteps: (app) => app.waitForText(app.t("history.off")),
  },
  {
    name: "history-unreadable-entry",
    path: "/history",
    getStorage: storeProducts([{ key: "oats" }, { key: "juice", scanCount: -1 }]),
    runSteps: (app) => app.waitForText(app.t("history.unreadable.notice", { count: 1 })),
  },
  {
    name: "history-delete-failed",
    ...TWO_PRODUCTS,
    conditions: { storageFailure: "write" },
    async runSteps(app) {
      await pressRowButton(app, "delete");
      await app.waitForText(app.t("history.failure.delete"));
    },
  },
  {
    name: "history-loading",
    runSteps: (app) => openWithStorageFailure(app, "pending", app.t("history.loading")),
  },
  {
    name: "history-load-failed",
    runSteps: (app) => openWithStorageFailure(app, "read", app.t("history.loadFailed")),
  },
];
