import type { SampleLabelKey, SampleProductKey } from "../../dev/samples/sample-catalog";
import type { AppDriver } from "../support/app-driver";
import type { AppState } from "../support/app-state";
import { storeProducts, type SavedProduct } from "../support/saved-products";

/** Opens Details from a scan of `label`. */
function createScanSetup(label: SampleLabelKey, settings: AppState["settings"] = {}) {
  return {
    settings: { autoOpen: true, ...settings },
    conditions: { packs: [label], distanceM: 0.4, horizontalOffset: 0 },
  };
}

function createHistorySetup(savedProduct: SavedProduct) {
  return { path: "/history", getStorage: storeProducts([{ ageHours: 72, ...savedProduct }]) };
}

function openEntry(app: AppDriver, key: SampleProductKey) {
  return app.press(app.getProductName(key));
}

function waitForDetails(app: AppDriver) {
  return app.waitForText(app.t("details.readAll"));
}

async function typeNote(app: AppDriver) {
  await openEntry(app, "paracetamol");
  await app.press(app.t("details.note.add"));
  await app.fill(app.t("details.note.label"), "Top shelf");
}

export const detailsStates: AppState[] = [
  { name: "details-fresh", ...createScanSetup("oats"), runSteps: waitForDetails },
  { name: "details-medicine", ...createScanSetup("paracetamol"), runSteps: waitForDetails },
  {
    name: "details-saved",
    ...createHistorySetup({ key: "pasta", note: "Top shelf" }),
    async runSteps(app) {
      await openEntry(app, "pasta");
      await waitForDetails(app);
    },
  },
  {
    name: "details-fallback-language",
    ...createScanSetup("crispbread", { allergenAlerts: ["sesame"] }),
    runSteps: waitForDetails,
  },
  { name: "details-no-allergen-data", ...createScanSetup("juice"), runSteps: waitForDetails },
  {
    name: "details-allergen-match",
    ...createScanSetup("chocolate", { allergenAlerts: ["eggs", "peanuts", "milk"] }),
    runSteps: waitForDetails,
  },
  { name: "details-use-by-passed", ...createScanSetup("yoghurt"), runSteps: waitForDetails },
  { name: "details-unreadable-section", ...createScanSetup("soup"), runSteps: waitForDetails },
  {
    name: "details-other-host",
    ...createScanSetup("sticker"),
    getStorage: storeProducts([{ key: "oats" }]),
    runSteps: waitForDetails,
  },
  {
    name: "details-save-failed",
    settings: { autoOpen: true },
    conditions: { ...createScanSetup("tea").conditions, storageFailure: "write" },
    runSteps: (app) => app.waitForText(app.t("history.failure.save")),
  },
  {
    name: "details-allergens-changed",
    ...createHistorySetup({ key: "pesto" }),
    conditions: { isRecipeChanged: true },
    async runSteps(app) {
      await openEntry(app, "pesto");
      await app.press(app.t("history.refresh"));
      await app.waitForText(app.t("details.changed.allergens"));
    },
  },
  {
    name: "details-refresh-failed",
    ...createHistorySetup({ key: "pesto" }),
    conditions: { errorKind: "server_error" },
    async runSteps(app) {
      await openEntry(app, "pesto");
      await app.press(app.t("history.refresh"));
      await app.waitForText(app.t("history.contentError.server_error"));
    },
  },
  {
    name: "details-jump-list",
    ...createScanSetup("oats"),
    async runSteps(app) {
      await app.press(app.t("details.sections"));
      await app.waitForText(app.t("details.jumpTo"));
    },
  },
  {
    name: "details-reading-aloud",
    ...createHistorySetup({ key: "pesto" }),
    async runSteps(app) {
      await openEntry(app, "pesto");
      await app.press(app.t("details.readAll"));
      await app.waitForSpeech("(38");
    },
  },
  {
    name: "details-note-editor",
    ...createHistorySetup({ key: "paracetamol" }),
    runSteps: typeNote,
  },
  {
    name: "details-note-discard",
    ...createHistorySetup({ key: "paracetamol" }),
    async runSteps(app) {
      await typeNote(app);
      await app.press(app.t("common.cancel"));
      await app.waitForText(app.t("details.note.discardQuestion"));
    },
  },
  {
    name: "details-damaged-copy",
    ...createHistorySetup({ key: "pesto", contentJson: "{" }),
    async runSteps(app) {
      await openEntry(app, "pesto");
      await app.waitForText(app.t("details.damaged"));
    },
  },
  {
    name: "details-empty",
    path: "/details",
    runSteps: (app) => app.waitForText(app.t("details.empty")),
  },
];
