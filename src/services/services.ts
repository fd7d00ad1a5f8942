import type { ComponentType } from "react";
import type { HostInstance } from "react-native";
import type { StoreApi } from "zustand/vanilla";
import type { FrameResult } from "@/detection/detector";
import type { ContentClient } from "@/product/content-client";
import type { Clock } from "@/time/clock";

export type CameraPermission = "undetermined" | "granted" | "denied";

export interface CameraViewProps {
  /** While false, the camera and torch are off. Each activation starts with a reset detector. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called on the JavaScript thread for every processed frame, also one without codes. */
  onFrame(frame: FrameResult): void;
  onStarted(capabilities: { hasTorch: boolean }): void;
  /** The device has no camera, or it failed. Remounting the view tries again. */
  onUnavailable(): void;
}

export interface Camera {
  /** Fills its parent, scaling the upright picture to cover it, centred. */
  View: ComponentType<CameraViewProps>;
  getPermission(): CameraPermission;
  requestPermission(): Promise<CameraPermission>;
  openSystemSettings(): Promise<void>;
}

export interface Utterance {
  text: string;
  /** Primary language subtag of `text`. */
  language: string;
}

export interface TextToSpeech {
  /**
   * Resolves when the utterance has finished, was stopped or has failed. It never rejects, but
   * can stay pending when the platform loses the event. `rate` 1 is the normal speed.
   */
  speak(utterance: Utterance, rate: number): Promise<void>;
  stop(): void;
}

export interface ScreenReader {
  /** Resolves when the platform reports the end, or after an estimate where it reports none. */
  announce(utterance: Utterance): Promise<void>;
  moveFocus(element: HostInstance): void;
}

export interface TickCue {
  /** -1 is left, 1 is right. */
  pan: number;
  /** 0 is the lowest pitch, 1 the highest. */
  pitch: number;
}

export interface CuePlayer {
  playTick(cue: TickCue): void;
  /** Starts the steady tone, or changes its volume (0 to 1) if it is playing. */
  startTone(volume: number): void;
  stopTone(): void;
}

export type HapticImpact = "light" | "medium" | "heavy";

export interface Haptics {
  playImpact(impact: HapticImpact): void;
}

/** The subset of AsyncStorage that the app uses. Any call can reject. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
}

export interface SystemState {
  isForeground: boolean;
  isScreenReaderEnabled: boolean;
  isBoldTextEnabled: boolean;
  isReduceMotionEnabled: boolean;
  colorScheme: "light" | "dark";
  fontScale: number;
  /** BCP 47 tags in order of preference. */
  localeTags: readonly string[];
}

export interface Display {
  setKeepAwake(isEnabled: boolean): void;
  hideSplashScreen(): void;
}

/** Everything that the app needs from its platform. The entry point passes an implementation. */
export interface Services {
  clock: Clock;
  camera: Camera;
  contentClient: ContentClient;
  storage: KeyValueStorage;
  textToSpeech: TextToSpeech;
  screenReader: ScreenReader;
  cuePlayer: CuePlayer;
  haptics: Haptics;
  display: Display;
  system: StoreApi<SystemState>;
  appVersion: string;
  createUuid(): string;
}
