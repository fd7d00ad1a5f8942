import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { createStore } from "zustand/vanilla";
import type { Camera, Services, SystemState } from "@/services/services";
import { createFakeContentClient } from "../../fakes/fake-content-client";
import type { Conditions } from "../conditions";
import { previewClock } from "../preview-clock";
import {
  addTranscriptEntry,
  appendToLog,
  conditionsStore,
  outputStore,
  setConditions,
} from "../preview-store";
import { ShelfCameraView } from "../shelf/shelf-camera-view";
import { createBrowserCuePlayer } from "./browser-cue-player";
import { browserScreenReader, browserTextToSpeech } from "./browser-speech";
import { browserStorage } from "./browser-storage";

const simulatedCamera: Camera = {
  View: ShelfCameraView,
  getPermission: () => conditionsStore.getState().permission,
  async requestPermission() {
    if (conditionsStore.getState().permission === "undetermined") {
      const permission = conditionsStore.getState().permissionAnswer;
      addTranscriptEntry({ channel: "system", text: `Camera permission prompt: ${permission}` });
      setConditions({ permission });
    }
    return conditionsStore.getState().permission;
  },
  async openSystemSettings() {
    addTranscriptEntry({ channel: "system", text: "System settings opened" });
  },
};

export function createPreviewServices(): Services {
  const contentClient = createFakeContentClient({ clock: previewClock });
  const system = createStore<SystemState>(conditionsStore.getState);

  function applyConditions(conditions: Conditions, previous: Conditions): void {
    contentClient.setConditions(conditions);
    // On a phone, the user leaves the app to change a permission that is already decided.
    if (conditions.permission !== previous.permission && previous.permission !== "undetermined") {
      system.setState({ isForeground: false });
    }
    system.setState(conditions);
  }

  contentClient.setConditions(conditionsStore.getState());
  conditionsStore.subscribe(applyConditions);

  return {
    clock: previewClock,
    camera: simulatedCamera,
    contentClient,
    storage: browserStorage,
    textToSpeech: browserTextToSpeech,
    screenReader: browserScreenReader,
    cuePlayer: createBrowserCuePlayer(),
    haptics: {
      playImpact: (impact) =>
        outputStore.setState(({ haptics }) => ({
          haptics: appendToLog(haptics, { impact, elapsedMs: previewClock.getElapsedMs() }),
        })),
    },
    display: {
      setKeepAwake: (isKeptAwake) => outputStore.setState({ isKeptAwake }),
      hideSplashScreen: () => outputStore.setState({ isSplashHidden: true }),
    },
    system,
    appVersion: Constants.expoConfig?.version ?? "",
    createUuid: randomUUID,
  };
}
