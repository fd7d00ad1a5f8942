import type { i18n as I18n } from "i18next";
import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { createDetections, type Detection } from "@/detection/detection";
import type { FrameResult } from "@/detection/detector";
import type { Feedback } from "@/feedback/feedback";
import type { CancelTimer, Clock } from "@/time/clock";
import type { Settings } from "@/settings/settings";
import type { AcquisitionRegistry } from "./acquisition/acquisition-registry";
import { isCameraActive, type CameraSession } from "./camera-session";
import { updateSearch, type Search } from "./guidance/search-hints";
import type { Target } from "./guidance/target";
import type { TargetSelector } from "./guidance/target-selector";
import { isTargetStatus, type ScanStatus } from "./scan-status";
import { getScanView, type ScanView } from "./scan-view";
import { createGuidanceAnnouncer, type Guidance } from "./speech/guidance-announcer";
import { createSearchAnnouncer } from "./speech/search-announcer";

/** Timeouts are checked at every frame, and at this interval when frames stop arriving. */
const STALL_CHECK_INTERVAL_MS = 100;

/** Carries each frame through target selection and acquisition to the view, cues and speech. */
export interface GuidanceLoop {
  view: StoreApi<ScanView>;
  /** Changes with every frame, so it is for animation and not for rendering. */
  targetDetection: StoreApi<Detection | null>;
  handleFrame(frame: FrameResult): void;
  /** Applies a change of the camera session or of an acquisition. */
  update(): void;
  /** Returns false when no other product is in view. */
  selectNextProduct(): boolean;
  /** Returns the target's guidance for the caller to speak now. */
  takeGuidanceSentences(): string[];
}

export interface GuidanceLoopDependencies {
  clock: Clock;
  feedback: Feedback;
  settings: StoreApi<Settings>;
  i18n: I18n;
  acquisitions: AcquisitionRegistry;
  cameraSession: CameraSession;
  targetSelector: TargetSelector;
  /** Called last in each update. It may stop the camera. */
  onUpdated(): void;
}

export function createGuidanceLoop(dependencies: GuidanceLoopDependencies): GuidanceLoop {
  const { clock, feedback, settings, i18n, acquisitions, cameraSession, targetSelector } =
    dependencies;
  const { announcements, cues, hapticPlayer } = feedback;
  const guidanceAnnouncer = createGuidanceAnnouncer({ announcements, settings, i18n });
  const searchAnnouncer = createSearchAnnouncer({ announcements, i18n });
  /** Null until the active camera has delivered a frame, which can take longer than a timeout. */
  let meanLuma: number | null = null;
  let search: Search | null = null;
  let cuedTargetId: number | null = null;
  let cancelStallCheck: CancelTimer | null = null;
  const view = createStore<ScanView>(() => computeView(null));
  const targetDetection = createStore<Detection | null>(() => null);

  function computeView(previous: ScanView | null): ScanView {
    const camera = cameraSession.store.getState();
    const scene = targetSelector.getScene();
    const { units } = settings.getState();
    return getScanView({ camera, scene, search, acquisitions, units }, previous);
  }

  function advanceScene(detections: readonly Detection[], nowMs: number): void {
    const camera = cameraSession.store.getState();
    cancelStallCheck?.();
    if (!isCameraActive(camera)) meanLuma = null;
    if (meanLuma === null) {
      targetSelector.reset();
      search = null;
      return;
    }
    cancelStallCheck = clock.setTimer(() => update([]), STALL_CHECK_INTERVAL_MS);
    targetSelector.update(detections, nowMs);
    const scene = targetSelector.getScene();
    acquisitions.update(scene, nowMs);
    const canTurnOnTorch = camera.hasTorch && !camera.isTorchOn;
    search = scene.target ? null : updateSearch(search, { meanLuma, canTurnOnTorch }, nowMs);
  }

  function updateCues(target: Target | null): void {
    const targetId = target?.track.id ?? null;
    if (targetId !== null && targetId !== cuedTargetId) hapticPlayer.playPattern("detected");
    cuedTargetId = targetId;
    cues.setTarget(
      target && {
        horizontalOffset: target.track.detection.horizontalOffset,
        verticalOffset: target.track.detection.verticalOffset,
        distanceM: target.track.distanceM,
        band: target.bandRange.band,
      },
    );
  }

  function getGuidance(target: Target | null, status: ScanStatus): Guidance | null {
    if (!target || !isTargetStatus(status)) return null;
    const isAcquired = acquisitions.isLatestFor(target.track);
    return { targetId: target.track.id, band: target.bandRange.band, status, isAcquired };
  }

  function update(detections: readonly Detection[]): void {
    const nowMs = clock.getElapsedMs();
    advanceScene(detections, nowMs);
    const scene = targetSelector.getScene();
    const { target } = scene;
    updateCues(target);

    const nextView = computeView(view.getState());
    if (!shallow(view.getState(), nextView)) view.setState(nextView);
    targetDetection.setState(target?.track.detection ?? null, true);

    searchAnnouncer.update(scene, search);
    guidanceAnnouncer.update(getGuidance(target, nextView.status), nowMs);
    dependencies.onUpdated();
  }

  return {
    view,
    targetDetection,
    handleFrame(frame) {
      // A frame that was in flight when the camera stopped.
      if (!isCameraActive(cameraSession.store.getState())) return;
      if (meanLuma === null) acquisitions.resume(clock.getElapsedMs());
      meanLuma = frame.meanLuma;
      update(createDetections(frame));
    },
    update: () => update([]),
    selectNextProduct() {
      if (!targetSelector.selectNextProduct(clock.getElapsedMs())) return false;
      guidanceAnnouncer.interruptWithNext();
      update([]);
      return true;
    },
    takeGuidanceSentences: guidanceAnnouncer.takeSentences,
  };
}
