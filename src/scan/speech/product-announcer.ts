import type { i18n as I18n } from "i18next";
import type { StoreApi } from "zustand/vanilla";
import { FOCUS_DELAY_MS } from "@/components/ui/focus-delay";
import type { Announcement } from "@/feedback/announcement";
import type { Feedback } from "@/feedback/feedback";
import { getContentErrorMessage } from "@/history/content-error-message";
import type { History } from "@/history/history";
import { isAllergenMatch, type ProductNotice } from "@/history/product-notice";
import type { Services, Utterance } from "@/services/services";
import type { Settings } from "@/settings/settings";
import {
  hasSameCode,
  type Acquisition,
  type AcquisitionProgress,
  type ReadyProgress,
} from "../acquisition/acquisition";
import type { AcquisitionRegistry } from "../acquisition/acquisition-registry";
import { getScanNotices } from "../scan-notices";

const TOPIC = "scan.product";

/** A focus move cuts off a screen reader's announcement, so the announcement follows the move. */
const SCREEN_READER_DELAY_MS = FOCUS_DELAY_MS + 100;

/** A product or an error that the user has not yet heard to its end. */
interface PendingResult {
  acquisition: Acquisition;
  progress: AcquisitionProgress;
}

/** How the latest product relates to the screen at the moment of speaking. */
export interface ProductSituation {
  /** Whether the name needs "Last scanned", because the camera may be on another pack. */
  isLastScanned: boolean;
  doesDoubleTapOpen: boolean;
}

/**
 * Speaks products and errors, and drops none. The latest code's comes first. Any that a different
 * code has overtaken follow it, marked "Scanned earlier".
 */
export interface ProductAnnouncer {
  /** Announces the latest acquisition's product or error. */
  announceResult(acquisition: Acquisition): void;
  /** Announces content that replaced `previous`, if the user would hear something new. */
  announceUpdate(acquisition: Acquisition, previous: ReadyProgress): void;
  /** Announces again a product that is no longer the latest. */
  announceEarlierProduct(acquisition: Acquisition): void;
  /** Call when another acquisition becomes the latest. */
  handleLatestChange(): void;
  /** Returns the latest product with its notices, or the error, for the caller to speak. */
  getLatestSpeech(): { utterances: Utterance[] } & Pick<Announcement, "onSpoken">;
  reset(): void;
}

export interface ProductAnnouncerDependencies extends Pick<Services, "clock" | "system"> {
  feedback: Feedback;
  history: Pick<History, "records">;
  settings: StoreApi<Settings>;
  i18n: I18n;
  acquisitions: AcquisitionRegistry;
  getSituation(): ProductSituation;
  showEarlierScans(lines: readonly Utterance[][], severity: "info" | "warning"): void;
}

function isWarning({ severity }: ProductNotice): boolean {
  return severity !== "info";
}

function isRetried({ acquisition, progress }: PendingResult): boolean {
  return progress.state === "error" && acquisition.progress !== progress;
}

/** An error names no product, so without a connection one stands for all. */
function isReplacedBy(older: PendingResult, newer: PendingResult): boolean {
  if (newer.progress.state === "error") return older.progress.state === "error";
  return hasSameCode(older.acquisition, newer.acquisition);
}

export function createProductAnnouncer(
  dependencies: ProductAnnouncerDependencies,
): ProductAnnouncer {
  const { clock, system, feedback, history, settings, i18n, acquisitions } = dependencies;
  const { announcements, hapticPlayer } = feedback;
  let pendingResults: PendingResult[] = [];
  /** The pending results that the running announcement states. */
  let playingResults: PendingResult[] = [];
  let earliestStartMs = 0;

  function createUtterance(text: string): Utterance {
    return { text, language: i18n.language };
  }

  function getNotices(progress: AcquisitionProgress): ProductNotice[] {
    if (progress.state !== "ready") return [];
    const { allergenAlerts } = settings.getState();
    const { records } = history.records.getState();
    return getScanNotices(progress, { i18n, allergenAlerts, records, now: clock.getDate() });
  }

  function getResultUtterances(progress: AcquisitionProgress, notices = getNotices(progress)) {
    if (progress.state === "error") {
      return [createUtterance(getContentErrorMessage(progress.errorKind, i18n))];
    }
    if (progress.state !== "ready") return [];
    const { name, language } = progress.resolved.product;
    return [{ text: name, language }, ...notices.map(({ text }) => createUtterance(text))];
  }

  function getLatestUtterances(progress: AcquisitionProgress): Utterance[] {
    const utterances = getResultUtterances(progress);
    if (progress.state !== "ready") return utterances;
    const { isLastScanned, doesDoubleTapOpen } = dependencies.getSituation();
    if (isLastScanned) utterances.unshift(createUtterance(`${i18n.t("scan.lastScanned")}:`));
    if (doesDoubleTapOpen) utterances.push(createUtterance(i18n.t("scan.doubleTap")));
    return utterances;
  }

  /** Leaves out remarks such as "Not mentioned: milk", which could be taken for the target's. */
  function getEarlierUtterances(results: readonly PendingResult[]): Utterance[] {
    const utterances = results.flatMap(({ progress }) =>
      getResultUtterances(progress, getNotices(progress).filter(isWarning)),
    );
    return [createUtterance(`${i18n.t("scan.scannedEarlier")}:`), ...utterances];
  }

  function isEarlier({ acquisition }: PendingResult): boolean {
    const latest = acquisitions.getLatest();
    return latest !== null && !hasSameCode(acquisition, latest);
  }

  function hasAllergenMatch({ progress }: PendingResult): boolean {
    return getNotices(progress).some(isAllergenMatch);
  }

  function hasWarning({ progress }: PendingResult): boolean {
    return progress.state === "error" || getNotices(progress).some(isWarning);
  }

  /** A warning is spoken alone, so that it has one name. Plain names share one announcement. */
  function takeNextUtterances(): Utterance[] {
    pendingResults = pendingResults.filter((result) => !isRetried(result));
    const latestResult = pendingResults.find((result) => !isEarlier(result));
    const result =
      latestResult ?? pendingResults.find(hasAllergenMatch) ?? pendingResults.find(hasWarning);
    playingResults = result ? [result] : pendingResults;
    if (latestResult) return getLatestUtterances(latestResult.acquisition.progress);
    return playingResults.length > 0 ? getEarlierUtterances(playingResults) : [];
  }

  function removeResults(results: readonly PendingResult[]): void {
    pendingResults = pendingResults.filter((result) => !results.includes(result));
  }

  function enqueueAnnouncement(): void {
    if (pendingResults.length === 0) return;
    announcements.announce({
      topic: TOPIC,
      priority: "essential",
      delivery: "queue",
      earliestStartMs,
      getUtterances: takeNextUtterances,
      onSpoken() {
        removeResults(playingResults);
        playingResults = [];
        enqueueAnnouncement();
      },
    });
  }

  function addResult(acquisition: Acquisition): void {
    const result = { acquisition, progress: acquisition.progress };
    pendingResults = [...pendingResults.filter((older) => !isReplacedBy(older, result)), result];
    if (system.getState().isScreenReaderEnabled && result.progress.state === "ready") {
      earliestStartMs = clock.getElapsedMs() + SCREEN_READER_DELAY_MS;
    }
    enqueueAnnouncement();
  }

  function showEarlierResults(): void {
    const results = pendingResults.filter(isEarlier);
    if (results.length === 0) return;
    const lines = results.map((result) => getEarlierUtterances([result]));
    dependencies.showEarlierScans(lines, results.some(hasWarning) ? "warning" : "info");
  }

  return {
    announceResult(acquisition) {
      if (acquisition.progress.state === "ready") {
        const hasMatch = getNotices(acquisition.progress).some(isAllergenMatch);
        hapticPlayer.playPattern(hasMatch ? "allergen" : "ready");
      }
      addResult(acquisition);
    },

    announceUpdate(acquisition, previous) {
      const { progress } = acquisition;
      const previousTexts = new Set(getResultUtterances(previous).map(({ text }) => text));
      if (getResultUtterances(progress).every(({ text }) => previousTexts.has(text))) return;

      const newNotices = getNotices(progress).filter(({ text }) => !previousTexts.has(text));
      if (newNotices.some(isAllergenMatch)) hapticPlayer.playPattern("allergen");
      addResult(acquisition);
    },

    announceEarlierProduct(acquisition) {
      addResult(acquisition);
      showEarlierResults();
    },

    handleLatestChange() {
      showEarlierResults();
      // A warning is left to finish. Anything else would be heard as being about the new pack.
      if (!playingResults.some(isEarlier) || playingResults.some(hasWarning)) return;
      playingResults = [];
      announcements.silence(TOPIC);
      enqueueAnnouncement();
    },

    getLatestSpeech() {
      const latest = acquisitions.getLatest();
      const results = pendingResults.filter(({ acquisition }) => acquisition === latest);
      return {
        utterances: latest ? getLatestUtterances(latest.progress) : [],
        onSpoken: () => removeResults(results),
      };
    },

    reset() {
      pendingResults = [];
      playingResults = [];
      announcements.cancel(TOPIC);
    },
  };
}
