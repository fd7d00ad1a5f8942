import { createDetailsStore } from "@/details/details-store";
import { createFeedback } from "@/feedback/feedback";
import { createHistory } from "@/history/history";
import { createI18n } from "@/i18n/create-i18n";
import type { Language } from "@/i18n/language";
import type { ContentRequest } from "@/product/content-client";
import { isCameraActive } from "@/scan/camera-session";
import { formatStatus } from "@/scan/scan-status";
import { createScanner } from "@/scan/scanner";
import type { SystemState } from "@/services/services";
import type { Settings } from "@/settings/settings";
import { createFakeContentClient } from "../../dev/fakes/fake-content-client";
import { createScriptedFrame, type ScriptedCode } from "../../dev/fakes/fake-detector";
import { SAMPLE_LABELS } from "../../dev/samples/sample-catalog";
import { createFakeCamera } from "../fakes/fake-camera";
import { createFakeClock } from "../../dev/fakes/fake-clock";
import { createFakeOutputs } from "../fakes/fake-outputs";
import { createFakeStorage } from "../fakes/fake-storage";
import { createFakeSettings, createFakeSystem } from "../fakes/fake-stores";

const FRAME_INTERVAL_MS = 50;
const LABEL_KEYS = Object.keys(SAMPLE_LABELS);

type LabelKey = keyof typeof SAMPLE_LABELS;

interface HarnessOptions {
  settings?: Partial<Settings>;
  system?: Partial<SystemState>;
  language?: Language;
}

/** A decoded code in the centre of the frame. Each label has a track id of its own. */
export function createCode(key: LabelKey, distanceM = 0.5, changes: Partial<ScriptedCode> = {}) {
  return { label: SAMPLE_LABELS[key], distanceM, trackId: LABEL_KEYS.indexOf(key) + 1, ...changes };
}

export function createUndecodedCode(key: LabelKey, distanceM: number, changes = {}) {
  return createCode(key, distanceM, { isDecoded: false, ...changes });
}

function createRecordingContentClient(clock) {
  const client = createFakeContentClient({ clock });
  const requests: ContentRequest[] = [];
  const pendingRequests = new Set<ContentRequest>();
  function fetchProduct(request: ContentRequest) {
    requests.push(request);
    pendingRequests.add(request);
    return client.fetchProduct(request).finally(() => pendingRequests.delete(request));
  }
  return { ...client, fetchProduct, requests, pendingRequests };
}

/** The scan model with the real feedback, History and Details models, focused and running. */
export function createScannerHarness(options: HarnessOptions = {}) {
  const clock = createFakeClock();
  const display = {
    isAwake: false,
    setKeepAwake: (isEnabled: boolean) => void (display.isAwake = isEnabled),
    hideSplashScreen() {},
  };
  const services = {
    ...createFakeOutputs(clock),
    clock,
    display,
    camera: createFakeCamera("granted"),
    storage: createFakeStorage(),
    contentClient: createRecordingContentClient(clock),
    system: createFakeSystem(options.system),
    settings: createFakeSettings(options.settings),
    i18n: createI18n(options.language ?? "en"),
    createUuid: () => "uuid",
  };
  const feedback = createFeedback(services);
  const history = createHistory({ ...services, announcements: feedback.announcements });
  const details = createDetailsStore({ ...services, history });
  const navigation = { detailsCount: 0 };
  const scanner = createScanner({
    ...services,
    feedback,
    history,
    details,
    navigateToDetails: () => void navigation.detailsCount++,
  });
  const { cameraSession } = scanner;

  function returnToScan() {
    cameraSession.setFocused(true);
    if (isCameraActive(cameraSession.store.getState())) {
      cameraSession.handleStarted({ hasTorch: true });
    }
  }

  async function showFrames(getFrame: (timeMs: number) => unknown, durationMs: number) {
    for (let timeMs = 0; timeMs < durationMs; timeMs += FRAME_INTERVAL_MS) {
      scanner.handleFrame(getFrame(timeMs));
      await clock.advance(FRAME_INTERVAL_MS);
    }
  }

  function showCodes(codes: ScriptedCode[], durationMs = 3000) {
    return showFrames(() => createScriptedFrame(codes), durationMs);
  }

  function clearLog() {
    services.log.speech.length = 0;
    services.log.ticks.length = 0;
    services.log.impacts.length = 0;
  }

  const disconnect = scanner.connect();
  returnToScan();
  return {
    ...services,
    feedback,
    history,
    details,
    navigation,
    scanner,
    disconnect,
    returnToScan,
    showFrames,
    showCodes,
    clearLog,
    getView: () => scanner.view.getState(),
    getHeadline: () => formatStatus(scanner.view.getState().status, services.i18n).headline,
    getProductName: () => scanner.view.getState().product?.resolved.product.name ?? null,
    getScanCount: (codeId: string) => history.records.getState().records.get(codeId)?.scanCount,
    /** Scans and opens a product, visits History, and leaves an empty scene and log. */
    async saveProduct(key: LabelKey) {
      await showCodes([createCode(key)]);
      scanner.openDetails();
      returnToScan();
      scanner.leaveForHistory();
      returnToScan();
      await showCodes([]);
      navigation.detailsCount = 0;
      services.contentClient.requests.length = 0;
      clearLog();
    },
  };
}
