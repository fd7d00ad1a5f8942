import type { DecodedCode } from "@/label-format/decoded-code";
import type { Scene } from "../guidance/target-selector";
import { IN_VIEW_TIMEOUT_MS, LOSS_TIMEOUT_MS, type Track } from "../guidance/tracks";
import {
  getCodeKey,
  hasSameCode,
  startAcquisition,
  type Acquisition,
  type AcquisitionDependencies,
  type ReadyProgress,
} from "./acquisition";

/** Time after returning from Details in which the same code is not a new scan, in view or not. */
const DETAILS_HOLD_MS = 30_000;

interface Entry {
  acquisition: Acquisition;
  lastSeenMs: number;
  /** Infinite from opening Details until the camera runs again. */
  holdUntilMs: number;
}

/** The product that Open shows. */
interface OpenableProduct {
  acquisition: Acquisition;
  progress: ReadyProgress;
}

export interface AcquisitionRegistry {
  /** Call only while the camera runs: time without it does not end an acquisition. */
  update(scene: Scene, nowMs: number): void;
  /** Restarts the loss timeouts when the camera runs again. */
  resume(nowMs: number): void;
  /** The acquisition of the last code that was decoded as the target. It outlasts its end. */
  getLatest(): Acquisition | null;
  /** Whether `getLatest` is the acquisition of this target. */
  isLatestFor(targetTrack: Track): boolean;
  /** Whether the target has just been decoded as `getLatest`. Stricter than `isLatestFor`. */
  isLatestConfirmed(nowMs: number): boolean;
  /** Increases when a decoded code is the target again, after a loss or after another target. */
  getSightingCount(): number;
  getOpenableProduct(): OpenableProduct | null;
  findAcquisition(code: DecodedCode): Acquisition | null;
  /** Continues an acquisition through Details, also one that ended when the phone was lowered. */
  holdForDetails(acquisition: Acquisition): void;
  endAll(): void;
  /** Ends every acquisition and cancels every fetch. */
  clear(): void;
}

export function createAcquisitionRegistry(
  dependencies: AcquisitionDependencies,
): AcquisitionRegistry {
  const entries = new Map<string, Entry>();
  /** Ended acquisitions whose fetch still runs. */
  const refreshes = new Map<string, Acquisition>();
  let latest: Acquisition | null = null;
  /** Where `latest` was last decoded. The track stays its own while briefly undecoded. */
  let latestTrackId: number | null = null;
  /** When `latest` was last decoded as the target. Null once the guidance has left it. */
  let latestDecodedMs: number | null = null;
  let sightingCount = 0;
  /** Keeps Open available while a new acquisition of the same code loads. */
  let previousProduct: OpenableProduct | null = null;

  function findAcquisition(code: DecodedCode): Acquisition | null {
    return entries.get(getCodeKey(code))?.acquisition ?? null;
  }

  function getOpenableProduct(): OpenableProduct | null {
    if (latest?.progress.state !== "ready") return previousProduct;
    return { acquisition: latest, progress: latest.progress };
  }

  /** The fetch behind a saved copy runs on, because it may reveal changed allergens. */
  function releaseAcquisition(acquisition: Acquisition): void {
    const { progress, code } = acquisition;
    const isRefreshing = progress.state === "ready" && progress.source === "savedCopy";
    const isSuperseded = findAcquisition(code) !== null;
    if (isRefreshing && !isSuperseded) refreshes.set(getCodeKey(code), acquisition);
    else acquisition.abort();
  }

  /** The latest fetch runs on, since users lower the phone while they wait for it. */
  function endAcquisition(key: string, { acquisition }: Entry): void {
    entries.delete(key);
    if (acquisition !== latest) releaseAcquisition(acquisition);
  }

  function setLatest(acquisition: Acquisition): void {
    if (latest && latest !== acquisition) {
      previousProduct = hasSameCode(latest, acquisition) ? getOpenableProduct() : null;
      if (findAcquisition(latest.code) !== latest) releaseAcquisition(latest);
    }
    latest = acquisition;
  }

  function acquireCode(code: DecodedCode, lastSeenMs: number): Acquisition {
    const key = getCodeKey(code);
    refreshes.get(key)?.abort();
    const acquisition = startAcquisition(code, {
      ...dependencies,
      onProgress(progressed) {
        refreshes.delete(key);
        dependencies.onProgress(progressed);
      },
    });
    entries.set(key, { acquisition, lastSeenMs, holdUntilMs: -Infinity });
    return acquisition;
  }

  function followTarget(track: Track | undefined, nowMs: number): void {
    const code = track?.detection.code;
    if (code) {
      setLatest(findAcquisition(code) ?? acquireCode(code, track.lastSeenMs));
      if (latestDecodedMs === null) sightingCount++;
      latestTrackId = track.id;
      latestDecodedMs = track.lastSeenMs;
      return;
    }
    const isOtherTrack = track && latestTrackId !== null && track.id !== latestTrackId;
    const isTimedOut = latestDecodedMs !== null && nowMs - latestDecodedMs >= LOSS_TIMEOUT_MS;
    if (isOtherTrack || isTimedOut) {
      latestTrackId = null;
      latestDecodedMs = null;
    }
  }

  function endAll(): void {
    for (const [key, entry] of entries) endAcquisition(key, entry);
  }

  return {
    update({ target, productTracks }, nowMs) {
      for (const [key, entry] of entries) {
        const endMs = Math.max(entry.lastSeenMs + LOSS_TIMEOUT_MS, entry.holdUntilMs);
        if (nowMs >= endMs) endAcquisition(key, entry);
      }
      for (const { detection, lastSeenMs } of productTracks) {
        const entry = detection.code && entries.get(getCodeKey(detection.code));
        if (entry) entry.lastSeenMs = Math.max(entry.lastSeenMs, lastSeenMs);
      }
      followTarget(target?.track, nowMs);
    },

    resume(nowMs) {
      latestTrackId = null;
      if (latestDecodedMs !== null) latestDecodedMs = nowMs;
      for (const entry of entries.values()) {
        entry.lastSeenMs = nowMs;
        if (entry.holdUntilMs === Infinity) entry.holdUntilMs = nowMs + DETAILS_HOLD_MS;
      }
    },

    getLatest: () => latest,
    isLatestFor: ({ id }) => id === latestTrackId,
    isLatestConfirmed: (nowMs) =>
      latestTrackId !== null &&
      latestDecodedMs !== null &&
      nowMs - latestDecodedMs < IN_VIEW_TIMEOUT_MS,
    getSightingCount: () => sightingCount,
    getOpenableProduct,
    findAcquisition,

    holdForDetails(opened) {
      // `latest` is `opened`, or a newer acquisition of the same code that is still loading.
      const acquisition = latest ?? opened;
      acquisition.hasOpenedDetails = true;
      const entry = { acquisition, lastSeenMs: -Infinity, holdUntilMs: Infinity };
      entries.set(getCodeKey(acquisition.code), entry);
    },

    endAll,

    clear() {
      latest?.abort();
      latest = null;
      previousProduct = null;
      endAll();
      for (const acquisition of refreshes.values()) acquisition.abort();
      refreshes.clear();
    },
  };
}
