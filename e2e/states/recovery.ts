import type { AppState } from "../support/app-state";

export const recoveryStates: AppState[] = [
  {
    name: "recovery-unknown-route",
    path: "/no-such-page",
    runSteps: (app) => app.waitForText(app.t("recovery.notFound.title")),
  },
  {
    name: "recovery-crash",
    conditions: { cameraStatus: "crash" },
    runSteps: (app) => app.waitForText(app.t("recovery.crash.title")),
  },
  {
    name: "recovery-unreadable-settings",
    conditions: { storageFailure: "read" },
    runSteps: (app) => app.waitForText(app.t("recovery.settings.title")),
  },
];
