import { setAudioModeAsync } from "expo-audio";
import { createErrorLogger } from "./error-logger";

/**
 * Cues and speech share one audio session. It plays with the ring switch on silent, and never
 * interrupts or ducks the screen reader or another app. Never rejects.
 */
export function configureAudioSession(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: "mixWithOthers",
    shouldPlayInBackground: false,
  }).catch(createErrorLogger("setAudioModeAsync"));
}
