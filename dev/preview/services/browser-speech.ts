import type { HostInstance } from "react-native";
import type { ScreenReader, TextToSpeech, Utterance } from "@/services/services";
import { previewClock } from "../preview-clock";
import { addTranscriptEntry, conditionsStore } from "../preview-store";

/** About 170 words a minute. */
const SILENT_MS_PER_CHARACTER = 60;

/** Resolves the promises of the utterances in progress. */
const finishCallbacks = new Set<() => void>();

/** Without sound or a voice, an utterance still takes time, so that the app's queue is realistic. */
function playUtterance({ text, language }: Utterance, rate: number): Promise<void> {
  return new Promise((resolve) => {
    function finishUtterance() {
      finishCallbacks.delete(finishUtterance);
      resolve();
    }

    finishCallbacks.add(finishUtterance);
    if (!conditionsStore.getState().isSoundOn || speechSynthesis.getVoices().length === 0) {
      previewClock.setTimer(finishUtterance, (text.length * SILENT_MS_PER_CHARACTER) / rate);
      return;
    }
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = language;
    utterance.rate = rate;
    utterance.addEventListener("end", finishUtterance);
    utterance.addEventListener("error", finishUtterance);
    speechSynthesis.speak(utterance);
  });
}

function stopSpeech(): void {
  if (conditionsStore.getState().isSoundOn) speechSynthesis.cancel();
  for (const finishUtterance of finishCallbacks) finishUtterance();
}

export const browserTextToSpeech: TextToSpeech = {
  speak(utterance, rate) {
    addTranscriptEntry({ channel: "speech", ...utterance });
    return playUtterance(utterance, rate);
  },
  stop: stopSpeech,
};

export const browserScreenReader: ScreenReader = {
  announce(utterance) {
    addTranscriptEntry({ channel: "screenReader", ...utterance });
    return playUtterance(utterance, 1);
  },
  moveFocus(element: HostInstance) {
    // On a phone, screen reader focus does not exist while the screen reader is off.
    if (!conditionsStore.getState().isScreenReaderEnabled) return;
    if (!(element instanceof HTMLElement)) return;
    if (!element.hasAttribute("tabindex") && element.tabIndex < 0) element.tabIndex = -1;
    // Taking keyboard focus from a slider of the control panel would interrupt its use.
    if (!document.activeElement?.closest(".panel")) element.focus();
    addTranscriptEntry({ channel: "focus", text: element.ariaLabel ?? element.textContent });
  },
};
