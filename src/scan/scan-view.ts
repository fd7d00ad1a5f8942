import { shallow } from "zustand/vanilla/shallow";
import type { ContentErrorKind } from "@/product/content-error";
import type { DistanceUnits } from "@/settings/settings";
import type { ReadyProgress } from "./acquisition/acquisition";
import type { AcquisitionRegistry } from "./acquisition/acquisition-registry";
import { isCameraActive, type CameraSessionState } from "./camera-session";
import { roundDistance } from "./guidance/distance";
import type { Search, SearchHint } from "./guidance/search-hints";
import type { Target } from "./guidance/target";
import type { Scene } from "./guidance/target-selector";
import type { ScanStatus, TargetStatus } from "./scan-status";

type ScanState = "idle" | "searching" | "tracking" | "locked" | "loading" | "ready" | "error";

/** What Scan shows. A field keeps its identity until its content changes. */
export interface ScanView {
  state: ScanState;
  status: ScanStatus;
  /** The product that Open shows. Outside the `ready` state it is the last scanned one. */
  product: ReadyProgress | null;
  isLoading: boolean;
  /** Stays true while the retry runs, so that the button keeps screen reader focus. */
  hasRetry: boolean;
  errorKind: ContentErrorKind | null;
  hint: SearchHint | null;
}

export interface ScanViewSources {
  camera: CameraSessionState;
  scene: Scene;
  search: Search | null;
  acquisitions: AcquisitionRegistry;
  units: DistanceUnits;
}

function getScanState({ camera, scene: { target }, acquisitions }: ScanViewSources): ScanState {
  if (!isCameraActive(camera) || camera.device !== "started") return "idle";
  const latestState = acquisitions.getLatest()?.progress.state;
  if (!target) return latestState === "error" ? "error" : "searching";
  return latestState && acquisitions.isLatestFor(target.track) ? latestState : "tracking";
}

function getTargetStatus(target: Target, sources: ScanViewSources): TargetStatus {
  const { scene, acquisitions, units } = sources;
  const isAcquired = acquisitions.isLatestFor(target.track);
  const product = isAcquired ? acquisitions.getOpenableProduct()?.progress.resolved.product : null;
  return {
    kind: isAcquired ? "codeFound" : (target.advice ?? "codeFound"),
    category: target.track.detection.category ?? product?.category ?? null,
    direction: target.direction,
    distance: roundDistance(target.statedDistanceM, units),
    units,
    productCount: scene.products.length,
  };
}

function getStatus(sources: ScanViewSources): ScanStatus {
  const { camera, scene } = sources;
  if (camera.isPaused) return { kind: "paused" };
  if (camera.device !== "started") return { kind: "starting" };
  if (scene.target) return getTargetStatus(scene.target, sources);
  return { kind: scene.ordinaryTracks.length > 0 ? "ordinaryCode" : "searching" };
}

export function getScanView(sources: ScanViewSources, previous: ScanView | null): ScanView {
  const progress = sources.acquisitions.getLatest()?.progress;
  const status = getStatus(sources);
  return {
    state: getScanState(sources),
    status: previous && shallow(previous.status, status) ? previous.status : status,
    product: sources.acquisitions.getOpenableProduct()?.progress ?? null,
    isLoading: progress?.state === "locked" || progress?.state === "loading",
    hasRetry: progress?.state === "error" || (progress?.state === "loading" && progress.isRetry),
    errorKind: progress?.state === "error" ? progress.errorKind : null,
    hint: sources.search?.hint ?? null,
  };
}
