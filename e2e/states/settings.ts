import type { AppState } from "../support/app-state";

export const settingsStates: AppState[] = [
  {
    name: "settings",
    path: "/settings",
    runSteps: (app) => app.waitForText(app.t("settings.title")),
  },
  {
    name: "settings-allergen-alerts",
    path: "/settings/allergens",
    settings: { allergenAlerts: ["eggs", "peanuts"] },
    runSteps: (app) => app.waitForText(app.t("settings.allergens.explanation")),
  },
  {
    name: "settings-theme",
    path: "/settings/theme",
    runSteps: (app) => app.waitForText(app.t("settings.theme.textSize")),
  },
  {
    name: "settings-about",
    path: "/settings/about",
    runSteps: (app) => app.waitForText(app.t("settings.about.privacy.title")),
  },
  {
    name: "settings-save-failed",
    path: "/settings",
    conditions: { storageFailure: "write" },
    async runSteps(app) {
      await app.press(app.t("settings.switches.autoOpen.label"), "switch");
      await app.waitForText(app.t("settings.saveFailed"));
    },
  },
];
