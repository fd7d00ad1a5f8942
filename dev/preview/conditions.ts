import type { CameraPermission, SystemState } from "@/services/services";
import { DEFAULT_SYSTEM_STATE } from "../fakes/default-system-state";
import type { ContentConditions } from "../fakes/fake-content-client";
import type { SampleLabelKey } from "../samples/sample-catalog";

/** In `sessionStorage`, so that conditions survive a reload and automation can preset them. */
export const CONDITIONS_STORAGE_KEY = "packvoice-preview:conditions";

export interface SceneConditions {
  /** The labelled packs: the first, then its right and left neighbours in turn. */
  packs: SampleLabelKey[];
  distanceM: number;
  /** Position of the first pack's label in the frame. Beyond -1 and 1 it is out of view. */
  horizontalOffset: number;
  verticalOffset: number;
  /** 1 is shop lighting, 0 is no light. */
  illumination: number;
}

/** Everything outside the app that the control panel and the browser tests can set. */
export interface Conditions extends SceneConditions, ContentConditions, SystemState {
  /** `real` reads the shelf's pixels; `scripted` reports the shelf's geometry. */
  detector: "real" | "scripted";
  /** Whether the scripted detector has read the payloads. */
  isDecoded: boolean;
  /** `starting` never delivers a frame. `crash` throws once, then becomes `working`. */
  cameraStatus: "working" | "starting" | "unavailable" | "crash";
  permission: CameraPermission;
  /** The user's answer to the system's permission prompt. */
  permissionAnswer: "granted" | "denied";
  /** `pending` never settles a call. */
  storageFailure: "none" | "write" | "read" | "pending";
  isSoundOn: boolean;
  /** Read at start-up. An ISO date at which time stands still, except in `advanceTime`. */
  pausedClockDate: string | null;
}

export const DEFAULT_CONDITIONS: Conditions = {
  ...DEFAULT_SYSTEM_STATE,
  packs: ["oats"],
  distanceM: 1,
  horizontalOffset: -0.4,
  verticalOffset: 0,
  illumination: 1,
  detector: "real",
  isDecoded: true,
  cameraStatus: "working",
  permission: "undetermined",
  permissionAnswer: "granted",
  delayMs: 300,
  errorKind: null,
  isRecipeChanged: false,
  storageFailure: "none",
  isSoundOn: true,
  pausedClockDate: null,
};
