import type { AppState } from "../support/app-state";
import { storeProducts } from "../support/saved-products";

export const historyStates: AppState[] = [
  {
    name: "history-no-match",
    path: "/history",
    getStorage: storeProducts([{ key: "oats" }, { key: "juice", ageHours: 30 }]),
    async runSteps(app) {
      await app.fill(app.t("history.search"), "rice");
      await app.waitForText(app.t("history.noMatch", { query: "rice" }));
    },
  },
];
