import type { DetailsStore } from "@/details/details-store";
import { hasChanges } from "@/history/product-changes";
import type { Acquisition, AcquisitionProgress } from "./acquisition/acquisition";
import { isCameraActive, type CameraSession } from "./camera-session";
import type { TargetSelector } from "./guidance/target-selector";
import {
  createProductAnnouncer,
  type ProductAnnouncer,
  type ProductAnnouncerDependencies,
  type ProductSituation,
} from "./speech/product-announcer";

/** After a press, the user counts as working that control for this long, and focus stays on it. */
const CONTROL_USE_MS = 3000;

interface Presentation {
  acquisition: Acquisition;
  progress: AcquisitionProgress;
  sightingCount: number;
}

/** Turns the progress of acquisitions into speech, focus moves and the opening of Details. */
export interface ResultPresenter extends Pick<ProductAnnouncer, "getLatestSpeech"> {
  update(): void;
  /** Call for every step of every acquisition, before `update`. */
  handleProgress(acquisition: Acquisition): void;
  /** Call when the user presses a control that stays on screen. */
  reportControlUse(): void;
  openDetails(): void;
  reset(): void;
}

export interface ResultPresenterDependencies extends Omit<
  ProductAnnouncerDependencies,
  "getSituation"
> {
  details: Pick<DetailsStore, "showScannedProduct" | "updateScannedProduct">;
  cameraSession: CameraSession;
  targetSelector: TargetSelector;
  navigateToDetails(): void;
  focusOpenButton(): void;
}

export function createResultPresenter(dependencies: ResultPresenterDependencies): ResultPresenter {
  const { clock, system, settings, details, acquisitions, cameraSession, targetSelector } =
    dependencies;
  const announcer = createProductAnnouncer({ ...dependencies, getSituation });
  let presented: Presentation | null = null;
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
    const { isVisible } = cameraSession.store.getState();
    const isInDetails = !isVisible && acquisitions.getLatest()?.hasOpenedDetails === true;
    return {
      isLastScanned: !isInDetails && !acquisitions.isLatestConfirmed(clock.getElapsedMs()),
      doesDoubleTapOpen: canDoubleTap && isVisible,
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
    if (!acquisition) return;
    const { progress } = acquisition;
    const sightingCount = acquisitions.getSightingCount();
    const isSameAcquisition = presented?.acquisition === acquisition;
    // A code that returns as the target is named again, since the user cannot tell that it has.
    const previous =
      isSameAcquisition && presented?.sightingCount === sightingCount ? presented.progress : null;
    if (progress === previous) return;
    // A new result waits for the user's return, unless Details already shows its product.
    const isFollowed = previous?.state === "ready" || acquisition.hasOpenedDetails;
    if (!isVisible && !isFollowed) return;

    presented = { acquisition, progress, sightingCount };
    if (!isSameAcquisition) announcer.handleLatestChange();
    if (shouldOpenDetails(acquisition)) openDetails();
    if (previous?.state === "ready") announcer.announceUpdate(acquisition, previous);
    else if (progress.state === "ready" || progress.state === "error") presentResult(acquisition);
  }

  return {
    update,
    openDetails,

    handleProgress(acquisition) {
      const { progress } = acquisition;
      if (progress.state !== "ready") return;
      details.updateScannedProduct(progress.resolved);
      // The user may have put the pack in their basket on the word of the saved copy.
      const isEarlier =
        announcedAcquisitions.has(acquisition) && acquisition !== acquisitions.getLatest();
      if (isEarlier && hasChanges(progress.resolved.changes)) {
        announcer.announceEarlierProduct(acquisition);
      }
    },

    reportControlUse() {
      lastControlUseMs = clock.getElapsedMs();
      isFocusOnOpen = false;
    },

    getLatestSpeech: announcer.getLatestSpeech,

    reset() {
      presented = null;
      announcer.reset();
    },
  };
}
