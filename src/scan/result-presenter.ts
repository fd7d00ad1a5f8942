import type { StoreApi } from "zustand/vanilla";
import type { DetailsStore } from "@/details/details-store";
import { hasChanges } from "@/history/product-changes";
import type { Utterance } from "@/services/services";
import type { Settings } from "@/settings/settings";
import type { Acquisition, AcquisitionProgress } from "./acquisition/acquisition";
import type { AcquisitionRegistry } from "./acquisition/acquisition-registry";
import { isCameraActive, type CameraSession } from "./camera-session";
import type { TargetSelector } from "./guidance/target-selector";
import {
  createProductAnnouncer,
  type ProductAnnouncerDependencies,
  type ProductSituation,
} from "./speech/product-announcer";

/** After a press, the user counts as working that control for this long, and focus stays on it. */
const CONTROL_USE_MS = 3000;

/** Turns the progress of acquisitions into speech, focus moves and the opening of Details. */
export interface ResultPresenter {
  update(): void;
  /** Call for every step of every acquisition, before `update`. */
  handleProgress(acquisition: Acquisition): void;
  /** Call when the user presses a control that stays on screen. */
  reportControlUse(): void;
  openDetails(): void;
  /** Returns the latest product or error for the caller to speak now. */
  takeUtterances(): Utterance[];
  reset(): void;
}

export interface ResultPresenterDependencies extends Omit<
  ProductAnnouncerDependencies,
  "getSituation"
> {
  settings: StoreApi<Settings>;
  details: Pick<DetailsStore, "showScannedProduct" | "updateScannedProduct">;
  acquisitions: AcquisitionRegistry;
  cameraSession: CameraSession;
  targetSelector: TargetSelector;
  navigateToDetails(): void;
  focusOpenButton(): void;
  showWarning(topic: string, utterances: Utterance[]): void;
}

export function createResultPresenter(dependencies: ResultPresenterDependencies): ResultPresenter {
  const { clock, system, settings, details, acquisitions, cameraSession, targetSelector } =
    dependencies;
  const announcer = createProductAnnouncer({ ...dependencies, getSituation });
  let presented: { acquisition: Acquisition; progress: AcquisitionProgress } | null = null;
  const announcedAcquisitions = new WeakSet<Acquisition>();
  let lastControlUseMs = -Infinity;
  let isFocusOnOpen = false;

  function getTargetRelation(): "none" | "latest" | "other" {
    const { target } = targetSelector.getScene();
    if (!target) return "none";
    return acquisitions.isLatestFor(target.track) ? "latest" : "other";
  }

  function getSituation(): ProductSituation {
    const canDoubleTap = isFocusOnOpen || !system.getState().isScreenReaderEnabled;
    return {
      isAnotherCodeTarget: getTargetRelation() === "other",
      doesDoubleTapOpen: canDoubleTap && cameraSession.store.getState().isVisible,
    };
  }

  function openDetails(): void {
    const product = acquisitions.getOpenableProduct();
    // The second tap of a double tap arrives when Scan is already hidden.
    if (!product || !cameraSession.store.getState().isVisible) return;
    const { resolved, record } = product.progress;
    acquisitions.holdForDetails(product.acquisition);
    record.saveOpenedProduct(resolved);
    details.showScannedProduct(resolved);
    cameraSession.setFocused(false);
    dependencies.navigateToDetails();
  }

  function shouldOpenDetails({ progress, hasOpenedDetails }: Acquisition): boolean {
    if (progress.state !== "ready" || hasOpenedDetails) return false;
    if (!isCameraActive(cameraSession.store.getState())) return false;
    const relation = getTargetRelation();
    if (progress.source === "fallback" && relation === "latest") return true;
    return settings.getState().autoOpen && relation !== "other";
  }

  function presentResult(acquisition: Acquisition): void {
    if (acquisition.progress.state === "ready") {
      announcedAcquisitions.add(acquisition);
      const isUserBusy = clock.getElapsedMs() - lastControlUseMs < CONTROL_USE_MS;
      isFocusOnOpen = !isUserBusy && cameraSession.store.getState().isVisible;
      if (isFocusOnOpen) dependencies.focusOpenButton();
    }
    announcer.announceResult(acquisition);
  }

  function update(): void {
    const { isVisible } = cameraSession.store.getState();
    if (!isVisible) isFocusOnOpen = false;
    const acquisition = acquisitions.getLatest();
    if (!acquisition || acquisition.progress === presented?.progress) return;
    const { progress } = acquisition;
    const previous = presented?.acquisition === acquisition ? presented.progress : null;
    // A new result waits for the user's return, unless Details already shows its product.
    const isFollowed = previous?.state === "ready" || acquisition.hasOpenedDetails;
    if (!isVisible && !isFollowed) return;

    presented = { acquisition, progress };
    if (shouldOpenDetails(acquisition)) openDetails();
    if (previous?.state === "ready") announcer.announceUpdate(acquisition, previous);
    else if (progress.state === "ready" || progress.state === "error") presentResult(acquisition);
    else announcer.cancel();
  }

  return {
    update,
    openDetails,

    handleProgress(acquisition) {
      const { progress, code } = acquisition;
      if (progress.state !== "ready") return;
      details.updateScannedProduct(progress.resolved);
      // The user may have put the pack in their basket on the word of the saved copy.
      const isEarlier =
        announcedAcquisitions.has(acquisition) && acquisition !== acquisitions.getLatest();
      if (isEarlier && hasChanges(progress.resolved.changes)) {
        const utterances = announcer.getEarlierProductUtterances(progress);
        dependencies.showWarning(`scan.changed.${code.codeId}`, utterances);
      }
    },

    reportControlUse() {
      lastControlUseMs = clock.getElapsedMs();
      isFocusOnOpen = false;
    },

    takeUtterances() {
      const acquisition = acquisitions.getLatest();
      return acquisition ? announcer.takeUtterances(acquisition) : [];
    },

    reset() {
      presented = null;
      announcer.cancel();
    },
  };
}
