import type { i18n as I18n } from "i18next";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Detection } from "@/detection/detection";
import type { FrameResult } from "@/detection/detector";
import type { DetailsStore } from "@/details/details-store";
import type { Feedback } from "@/feedback/feedback";
import { joinSentences } from "@/feedback/join-sentences";
import type { History } from "@/history/history";
import type { CancelTimer } from "@/time/clock";
import type { Services, Utterance } from "@/services/services";
import type { Settings } from "@/settings/settings";
import { createAcquisitionRegistry } from "./acquisition/acquisition-registry";
import { createCameraSession, isCameraActive, type CameraSession } from "./camera-session";
import { createGuidanceLoop } from "./guidance-loop";
import { createTargetSelector } from "./guidance/target-selector";
import { createResultPresenter } from "./result-presenter";
import { formatStatus, isTargetStatus, type ScanStatus } from "./scan-status";
import type { ScanView } from "./scan-view";
import { describeCodesInView } from "./speech/codes-in-view";
import { createStatusLabelLimiter } from "./speech/status-label";

/** Answers to presses replace one another. */
const REPLY_TOPIC = "scan.reply";

/** Long enough to read three positions on a braille display. */
const MESSAGE_DURATION_MS = 15_000;

/** The text of an announcement that nothing else on screen shows. */
interface ScanMessage {
  /** `reply` answers a press. `earlierScans` lists products that a different code has overtaken. */
  kind: "reply" | "earlierScans";
  severity: "info" | "warning";
  text: string;
}

export interface ScanAccessibility {
  /** The status that the status line's accessibility label states. It can lag `ScanView.status`. */
  labelStatus: ScanStatus;
  message: ScanMessage | null;
  /** Increases each time that screen reader focus should move to Open. */
  openFocusCount: number;
}

/** The model of the Scan screen. */
export interface Scanner {
  view: StoreApi<ScanView>;
  accessibility: StoreApi<ScanAccessibility>;
  targetDetection: StoreApi<Detection | null>;
  cameraSession: CameraSession;
  handleFrame(frame: FrameResult): void;
  openDetails(): void;
  retry(): void;
  selectNextCode(): void;
  repeat(): void;
  describeView(): void;
  togglePause(): void;
  toggleTorch(): void;
  /** Stops the camera and ends every acquisition, so the next sighting of a code is a new scan. */
  leaveForHistory(): void;
  /** Runs the model until the returned function is called, which releases all that it holds. */
  connect(): () => void;
}

export interface ScannerDependencies extends Pick<
  Services,
  "clock" | "camera" | "contentClient" | "display" | "system"
> {
  feedback: Feedback;
  history: Pick<History, "startAcquisition" | "records">;
  details: Pick<DetailsStore, "showScannedProduct" | "updateScannedProduct">;
  settings: StoreApi<Settings>;
  i18n: I18n;
  navigateToDetails(): void;
}

export function createScanner(dependencies: ScannerDependencies): Scanner {
  const { clock, feedback, settings, i18n } = dependencies;
  const { announcements } = feedback;
  const cameraSession = createCameraSession(dependencies);
  const targetSelector = createTargetSelector();
  const acquisitions = createAcquisitionRegistry({
    ...dependencies,
    onProgress(acquisition) {
      presenter.handleProgress(acquisition);
      loop.update();
    },
  });
  const parts = { ...dependencies, acquisitions, cameraSession, targetSelector };
  const presenter = createResultPresenter({
    ...parts,
    focusOpenButton: () =>
      accessibility.setState(({ openFocusCount }) => ({ openFocusCount: openFocusCount + 1 })),
    showEarlierScans: (lines, severity) => showMessage(lines, { kind: "earlierScans", severity }),
  });
  const loop = createGuidanceLoop({ ...parts, onUpdated: handleUpdate });
  const accessibility = createStore<ScanAccessibility>(() => ({
    labelStatus: loop.view.getState().status,
    message: null,
    openFocusCount: 0,
  }));
  const labelLimiter = createStatusLabelLimiter({ announcements, clock, updateLabel });
  let cancelMessageTimer: CancelTimer | null = null;

  function updateLabel(): void {
    accessibility.setState({ labelStatus: loop.view.getState().status });
  }

  function handleUpdate(): void {
    presenter.update();
    const camera = cameraSession.store.getState();
    const isRateLimited =
      isCameraActive(camera) && dependencies.system.getState().isScreenReaderEnabled;
    if (!isRateLimited) labelLimiter.cancel();
    if (accessibility.getState().labelStatus === loop.view.getState().status) return;
    if (isRateLimited) labelLimiter.requestUpdate();
    else updateLabel();
  }

  function createUtterances(sentences: readonly string[]): Utterance[] {
    return sentences.map((text) => ({ text, language: i18n.language }));
  }

  function reply(utterances: Utterance[], onSpoken?: () => void): void {
    announcements.announce({
      topic: REPLY_TOPIC,
      priority: "essential",
      delivery: "interrupt",
      getUtterances: () => utterances,
      onSpoken,
    });
  }

  function clearMessage(): void {
    cancelMessageTimer?.();
    if (accessibility.getState().message) accessibility.setState({ message: null });
  }

  function showMessage(lines: readonly Utterance[][], options: Omit<ScanMessage, "text">): void {
    cancelMessageTimer?.();
    cancelMessageTimer = clock.setTimer(clearMessage, MESSAGE_DURATION_MS);
    const text = lines.map((line) => joinSentences(line.map((part) => part.text))).join("\n");
    accessibility.setState({ message: { ...options, text } });
  }

  function replyWithMessage(lines: readonly Utterance[][]): void {
    showMessage(lines, { kind: "reply", severity: "info" });
    reply(lines.flat());
  }

  /** For changes that a screen reader reports itself, from the focused element. */
  function speakWithoutScreenReader(text: string): void {
    if (!dependencies.system.getState().isScreenReaderEnabled) reply(createUtterances([text]));
  }

  function beginControlUse(): void {
    presenter.reportControlUse();
    clearMessage();
  }

  function repeat(): void {
    beginControlUse();
    const { status, hint, isLoading } = loop.view.getState();
    const sentences = isTargetStatus(status) ? loop.takeGuidanceSentences() : [];
    if (status.kind !== "codeFound" && status.kind !== "moveBack") {
      sentences.push(formatStatus(status, i18n).headline);
    }
    if (hint) sentences.push(i18n.t(`scan.hint.${hint}`));
    if (isLoading) sentences.push(i18n.t("scan.loading"));
    const { utterances, onSpoken } = presenter.getLatestSpeech();
    reply([...utterances, ...createUtterances(sentences)], onSpoken);
  }

  function describeView(): void {
    beginControlUse();
    const context = { acquisitions, units: settings.getState().units, i18n };
    const lines = cameraSession.store.getState().isPaused
      ? [createUtterances([i18n.t("scan.cameraOff")])]
      : describeCodesInView(targetSelector.getScene(), context);
    replyWithMessage(lines);
  }

  function selectNextCode(): void {
    if (!targetSelector.getScene().target) {
      describeView();
      return;
    }
    beginControlUse();
    if (!loop.selectNextProduct())
      replyWithMessage([createUtterances([i18n.t("scan.noOtherCode")])]);
  }

  function connect(): () => void {
    const unsubscribeCamera = cameraSession.store.subscribe(({ isVisible, device }, previous) => {
      if (!isVisible) clearMessage();
      if (device === "unavailable" && previous.device !== device) {
        speakWithoutScreenReader(i18n.t("scan.camera.unavailable.title"));
      }
      loop.update();
    });
    const disconnectCamera = cameraSession.connect();
    // A continued acquisition would keep its content in the previous language.
    i18n.on("languageChanged", acquisitions.endAll);
    return () => {
      i18n.off("languageChanged", acquisitions.endAll);
      acquisitions.clear();
      presenter.reset();
      disconnectCamera();
      unsubscribeCamera();
      clearMessage();
    };
  }

  return {
    view: loop.view,
    accessibility,
    targetDetection: loop.targetDetection,
    cameraSession,
    handleFrame: loop.handleFrame,
    openDetails: presenter.openDetails,
    retry: () => acquisitions.getLatest()?.retry(),
    selectNextCode,
    repeat,
    describeView,
    togglePause() {
      beginControlUse();
      const isPaused = !cameraSession.store.getState().isPaused;
      cameraSession.setPaused(isPaused);
      speakWithoutScreenReader(i18n.t(isPaused ? "scan.status.paused" : "scan.status.searching"));
    },
    toggleTorch() {
      beginControlUse();
      cameraSession.toggleTorch();
      const { isTorchOn } = cameraSession.store.getState();
      speakWithoutScreenReader(i18n.t(isTorchOn ? "scan.torchOn" : "scan.torchOff"));
    },
    leaveForHistory() {
      cameraSession.setFocused(false);
      acquisitions.endAll();
    },
    connect,
  };
}
