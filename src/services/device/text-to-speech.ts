import * as Speech from "expo-speech";
import { Platform } from "react-native";
import { getPrimaryLanguage } from "@/i18n/language";
import type { Services, TextToSpeech } from "../services";
import { createErrorLogger } from "./error-logger";
import { splitSpeechText } from "./split-speech-text";

interface TextToSpeechDependencies extends Pick<Services, "system"> {
  /** Before it resolves, iOS would mute speech while the ring switch is on silent. */
  audioSessionReady: Promise<void>;
}

function speakChunk(text: string, options: Speech.SpeechOptions): Promise<void> {
  return new Promise((resolve) => {
    Speech.speak(text, {
      ...options,
      onDone: resolve,
      onStopped: resolve,
      onError: () => resolve(),
    });
  });
}

export function createTextToSpeech({
  system,
  audioSessionReady,
}: TextToSpeechDependencies): TextToSpeech {
  let stopCount = 0;

  /** Keeps the user's regional voice (en-GB, pt-BR) for text in the system's language. */
  function getVoiceLanguage(language: string): string | undefined {
    const systemTag = system.getState().localeTags.at(0);
    if (systemTag === undefined || getPrimaryLanguage(systemTag) !== language) return language;
    // Android accepts only a bare language code, and uses the system's locale without one.
    return Platform.OS === "android" ? undefined : systemTag;
  }

  // Android binds its engine on first use, and cannot stop an utterance that waits for that.
  Speech.isSpeakingAsync().catch(createErrorLogger("Speech.isSpeakingAsync"));

  return {
    async speak({ text, language }, rate) {
      const initialStopCount = stopCount;
      await audioSessionReady;
      // Android rejects a longer text without calling any callback.
      for (const chunk of splitSpeechText(text, Speech.maxSpeechInputLength)) {
        if (stopCount !== initialStopCount) return;
        await speakChunk(chunk, { language: getVoiceLanguage(language), rate });
      }
    },
    stop() {
      stopCount += 1;
      Speech.stop().catch(createErrorLogger("Speech.stop"));
    },
  };
}
