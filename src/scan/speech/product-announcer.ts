import type { i18n as I18n } from "i18next";
import type { StoreApi } from "zustand/vanilla";
import { FOCUS_DELAY_MS } from "@/components/ui/focus-delay";
import type { Feedback } from "@/feedback/feedback";
import { getContentErrorMessage } from "@/history/content-error-message";
import type { History } from "@/history/history";
import { isAllergenMatch, type ProductNotice } from "@/history/product-notice";
import type { CancelTimer } from "@/time/clock";
import type { Services, Utterance } from "@/services/services";
import type { Settings } from "@/settings/settings";
import type { Acquisition, ReadyProgress } from "../acquisition/acquisition";
import { getScanNotices } from "../scan-notices";

const TOPIC = "scan.product";

/** A focus move cuts off a screen reader's announcement, so the announcement follows the move. */
const SCREEN_READER_DELAY_MS = FOCUS_DELAY_MS + 100;

/** How the latest product relates to the screen at the moment of speaking. */
export interface ProductSituation {
  isAnotherCodeTarget: boolean;
  doesDoubleTapOpen: boolean;
}

export interface ProductAnnouncer {
  /** Announces the latest acquisition's product or error, in place of any that is waiting. */
  announceResult(acquisition: Acquisition): void;
  /** Announces content that replaced `previous`, if the user would hear something new. */
  announceUpdate(acquisition: Acquisition, previous: ReadyProgress): void;
  /** Returns the product with its notices, or the error, for the caller to speak now. */
  takeUtterances(acquisition: Acquisition): Utterance[];
  /** Names a product that is no longer the latest, with its notices. */
  getEarlierProductUtterances(progress: ReadyProgress): Utterance[];
  cancel(): void;
}

export interface ProductAnnouncerDependencies extends Pick<Services, "clock" | "system"> {
  feedback: Feedback;
  history: Pick<History, "records">;
  settings: StoreApi<Settings>;
  i18n: I18n;
  getSituation(): ProductSituation;
}

export function createProductAnnouncer(
  dependencies: ProductAnnouncerDependencies,
): ProductAnnouncer {
  const { clock, system, feedback, history, settings, i18n, getSituation } = dependencies;
  let cancelDelay: CancelTimer | null = null;

  function createUtterance(text: string): Utterance {
    return { text, language: i18n.language };
  }

  function getNotices(progress: ReadyProgress): ProductNotice[] {
    const { allergenAlerts } = settings.getState();
    const { records } = history.records.getState();
    return getScanNotices(progress, { i18n, allergenAlerts, records, now: clock.getDate() });
  }

  function getProductUtterances(progress: ReadyProgress): Utterance[] {
    const { name, language } = progress.resolved.product;
    return [
      { text: name, language },
      ...getNotices(progress).map(({ text }) => createUtterance(text)),
    ];
  }

  function getResultUtterances({ progress }: Acquisition): Utterance[] {
    if (progress.state === "error") {
      return [createUtterance(getContentErrorMessage(progress.errorKind, i18n))];
    }
    if (progress.state !== "ready") return [];
    const { isAnotherCodeTarget, doesDoubleTapOpen } = getSituation();
    return [
      ...(isAnotherCodeTarget ? [createUtterance(`${i18n.t("scan.lastScanned")}:`)] : []),
      ...getProductUtterances(progress),
      ...(doesDoubleTapOpen ? [createUtterance(i18n.t("scan.doubleTap"))] : []),
    ];
  }

  function cancel(): void {
    cancelDelay?.();
    feedback.announcements.cancel(TOPIC);
  }

  function enqueueResult(acquisition: Acquisition): void {
    function announce(): void {
      feedback.announcements.announce({
        topic: TOPIC,
        priority: "essential",
        delivery: "queue",
        getUtterances: () => getResultUtterances(acquisition),
      });
    }
    cancelDelay?.();
    if (system.getState().isScreenReaderEnabled && acquisition.progress.state === "ready") {
      feedback.announcements.cancel(TOPIC);
      cancelDelay = clock.setTimer(announce, SCREEN_READER_DELAY_MS);
    } else {
      announce();
    }
  }

  return {
    announceResult(acquisition) {
      if (acquisition.progress.state === "ready") {
        const hasMatch = getNotices(acquisition.progress).some(isAllergenMatch);
        feedback.hapticPlayer.playPattern(hasMatch ? "allergen" : "ready");
      }
      enqueueResult(acquisition);
    },

    announceUpdate(acquisition, previous) {
      const { progress } = acquisition;
      if (progress.state !== "ready") return;
      const previousTexts = new Set(getProductUtterances(previous).map(({ text }) => text));
      if (getProductUtterances(progress).every(({ text }) => previousTexts.has(text))) return;

      const newNotices = getNotices(progress).filter(({ text }) => !previousTexts.has(text));
      if (newNotices.some(isAllergenMatch)) feedback.hapticPlayer.playPattern("allergen");
      enqueueResult(acquisition);
    },

    takeUtterances(acquisition) {
      cancel();
      return getResultUtterances(acquisition);
    },

    getEarlierProductUtterances: (progress) => [
      createUtterance(`${i18n.t("scan.scannedEarlier")}:`),
      ...getProductUtterances(progress),
    ],

    cancel,
  };
}
