import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { fetch } from "expo/fetch";
import { createHttpContentClient } from "@/product/http-content-client";
import { systemClock as clock } from "@/time/clock";
import type { Services } from "../services";
import { configureAudioSession } from "./audio-session";
import { createCameraPermission } from "./camera-permission";
import { CameraView } from "./camera-view";
import { createCuePlayer } from "./cue-player";
import { createDisplay } from "./display";
import { createHaptics } from "./haptics";
import { createScreenReader } from "./screen-reader";
import { createSystemStore } from "./system-store";
import { createTextToSpeech } from "./text-to-speech";

/** Call it once: the adapters keep their native listeners and players for the life of the process. */
export function createDeviceServices(): Services {
  const system = createSystemStore();
  return {
    clock,
    camera: { View: CameraView, ...createCameraPermission() },
    // React Native's own fetch can neither stream a body nor leave a redirect to the caller.
    contentClient: createHttpContentClient({ fetch, clock }),
    storage: AsyncStorage,
    textToSpeech: createTextToSpeech({ system, audioSessionReady: configureAudioSession() }),
    screenReader: createScreenReader({ clock }),
    cuePlayer: createCuePlayer({ clock }),
    haptics: createHaptics(),
    display: createDisplay(),
    system,
    appVersion: Constants.expoConfig?.version ?? "",
    createUuid: () => randomUUID(),
  };
}
