import { getContentErrorMessage } from "@/history/content-error-message";
import { createI18n } from "@/i18n/create-i18n";
import type { Conditions } from "../../dev/preview/conditions";
import type { AppDriver } from "../support/app-driver";
import type { AppState } from "../support/app-state";
import { storeProducts } from "../support/saved-products";

/** Longer than the timeouts after which Scan gives a hint. */
const HINT_WAIT_MS = 21_000;

const IN_REACH: Partial<Conditions> = { distanceM: 0.3, horizontalOffset: 0, verticalOffset: -0.1 };
const OATS_IN_REACH: Partial<Conditions> = { ...IN_REACH, packs: ["oats"] };
const SEVERAL_PACKS: Partial<Conditions> = {
  packs: ["juice", "oats", "shampoo"],
  distanceM: 1,
  horizontalOffset: 0,
  verticalOffset: 0,
  isDecoded: false,
};

function waitForOpen(app: AppDriver) {
  return app.waitForText(new RegExp(`^${app.t("scan.open")}$`));
}

function waitForGuidance(app: AppDriver) {
  return app.waitUntil("guidance", async () => (await app.getSpokenTexts()).length > 0);
}

function createGuidanceState(name: string, conditions: Partial<Conditions>): AppState {
  return {
    name: `scan-${name}`,
    conditions: { packs: ["oats"], isDecoded: false, verticalOffset: 0, ...conditions },
    runSteps: waitForGuidance,
  };
}

function createCameraProblemState(problem: "undetermined" | "denied" | "unavailable"): AppState {
  return {
    name: `scan-camera-${problem}`,
    conditions: problem === "unavailable" ? { cameraStatus: problem } : { permission: problem },
    runSteps: (app) => app.waitForText(app.t(`scan.camera.${problem}.title`)),
  };
}

const ERROR_KINDS = [
  "network",
  "not_found",
  "server_error",
  "too_many_requests",
  "unsafe_url",
  "web_page",
  "malformed",
  "no_product",
  "missing_name",
  "wrong_product",
  "too_large",
] as const;

const errorStates = ERROR_KINDS.map((errorKind): AppState => ({
  name: `scan-error-${errorKind.replaceAll("_", "-")}`,
  conditions: { ...OATS_IN_REACH, errorKind },
  runSteps: (app) => app.waitForSpeech(getContentErrorMessage(errorKind, createI18n(app.language))),
}));

export const scanStates: AppState[] = [
  createCameraProblemState("undetermined"),
  createCameraProblemState("denied"),
  createCameraProblemState("unavailable"),
  {
    name: "scan-camera-starting",
    conditions: { cameraStatus: "starting" },
    runSteps: (app) => app.waitForText(app.t("scan.status.starting")),
  },
  {
    name: "scan-searching",
    runSteps: (app) => app.waitForText(app.t("scan.status.searching")),
  },
  createGuidanceState("band-far", { distanceM: 2.6, horizontalOffset: 0.55 }),
  createGuidanceState("band-mid", { distanceM: 1, horizontalOffset: -0.45 }),
  {
    name: "scan-band-near",
    conditions: { packs: ["oats"], distanceM: 0.5, horizontalOffset: 0.4, verticalOffset: -0.05 },
    runSteps: waitForOpen,
  },
  {
    name: "scan-band-close",
    conditions: { ...OATS_IN_REACH, distanceM: 0.2 },
    runSteps: waitForOpen,
  },
  createGuidanceState("hold-steady", { distanceM: 0.5, horizontalOffset: 0 }),
  {
    ...createGuidanceState("move-back", { distanceM: 0.14, horizontalOffset: 0 }),
    runSteps: (app) => app.waitForSpeech(app.t("scan.status.moveBack")),
  },
  createGuidanceState("several-codes", SEVERAL_PACKS),
  {
    name: "scan-what-is-in-view",
    conditions: SEVERAL_PACKS,
    async runSteps(app) {
      await waitForGuidance(app);
      await app.press(app.t("scan.whatIsInView"));
      await app.waitForSpeech(app.t("common.categories.personal_care"));
    },
  },
  {
    ...createGuidanceState("no-other-code", { horizontalOffset: 0 }),
    async runSteps(app) {
      await waitForGuidance(app);
      await app.press(app.t("scan.nextCode"));
      await app.waitForSpeech(app.t("scan.noOtherCode"));
    },
  },
  {
    name: "scan-torch-on",
    async runSteps(app) {
      await app.press(app.t("scan.torch"), "switch");
      await app.waitForSpeech(app.t("scan.torchOn"));
    },
  },
  {
    name: "scan-paused",
    async runSteps(app) {
      await app.press(app.t("scan.pause"));
      await app.waitForSpeech(app.t("scan.status.paused"));
    },
  },
  {
    name: "scan-hint-sweep",
    async runSteps(app) {
      await app.advanceTime(HINT_WAIT_MS);
      await app.waitForSpeech(app.t("scan.hint.sweep"));
    },
  },
  {
    name: "scan-hint-dark",
    conditions: { illumination: 0.02 },
    runSteps: (app) => app.waitForSpeech(app.t("scan.hint.darkWithTorch")),
  },
  {
    name: "scan-loading",
    conditions: { ...OATS_IN_REACH, delayMs: 9000 },
    runSteps: (app) => app.waitForText(app.t("scan.loading")),
  },
  { name: "scan-ready", conditions: OATS_IN_REACH, runSteps: waitForOpen },
  {
    name: "scan-ready-allergen",
    settings: { allergenAlerts: ["milk", "peanuts"] },
    conditions: { ...IN_REACH, packs: ["chocolate"] },
    runSteps: waitForOpen,
  },
  {
    name: "scan-ready-past-use-by",
    settings: { allergenAlerts: ["peanuts"] },
    conditions: { ...IN_REACH, packs: ["yoghurt"] },
    runSteps: waitForOpen,
  },
  {
    name: "scan-ready-note",
    conditions: { ...IN_REACH, packs: ["paracetamol"] },
    getStorage: storeProducts([{ key: "paracetamol", note: "Morning tablets" }]),
    runSteps: waitForOpen,
  },
  {
    name: "scan-ready-changed",
    conditions: { ...IN_REACH, packs: ["pesto"], isRecipeChanged: true },
    getStorage: storeProducts([{ key: "pesto" }]),
    runSteps: (app) => app.waitForSpeech(app.t("details.changed.allergens")),
  },
  {
    name: "scan-last-scanned",
    conditions: OATS_IN_REACH,
    async runSteps(app) {
      await waitForOpen(app);
      await app.setConditions({ packs: [] });
      await app.waitForText(app.t("scan.lastScanned"));
    },
  },
  {
    name: "scan-earlier-alert",
    settings: { allergenAlerts: ["milk"] },
    conditions: { ...IN_REACH, packs: ["chocolate"] },
    async runSteps(app) {
      await app.waitForText(app.getProductName("chocolate"));
      await app.setConditions({ packs: ["oats"] });
      await app.waitForText(app.t("scan.scannedEarlier"));
    },
  },
  {
    name: "scan-ordinary-code",
    conditions: { ...IN_REACH, packs: ["website"] },
    runSteps: (app) => app.waitForSpeech(app.t("scan.status.ordinaryCode")),
  },
  ...errorStates,
];
