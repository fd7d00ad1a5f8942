import { AccessibilityInfo, Platform } from "react-native";
import type { Clock } from "../clock";
import type { ScreenReader } from "../services";

/** TalkBack at its default rate, about 180 words a minute. */
const ESTIMATED_SPEECH_MS = { base: 300, perCharacter: 60 } as const;

/** VoiceOver reports the end of each announcement, also of one that was cut off. */
function createVoiceOverAnnouncer(): ScreenReader["announce"] {
  let current: { text: string; resolve(): void } | null = null;

  function finishCurrent(): void {
    current?.resolve();
    current = null;
  }

  AccessibilityInfo.addEventListener("announcementFinished", ({ announcement }) => {
    if (announcement === current?.text) finishCurrent();
  });

  return ({ text }) =>
    new Promise((resolve) => {
      // An announcement waits for VoiceOver to finish reading a control. It interrupts only an
      // announcement of ours, which the caller has chosen not to wait for.
      const queue = current === null;
      finishCurrent();
      current = { text, resolve };
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue });
    });
}

/** TalkBack reports no end. */
function createTalkBackAnnouncer(clock: Clock): ScreenReader["announce"] {
  return ({ text }) =>
    new Promise((resolve) => {
      AccessibilityInfo.announceForAccessibility(text);
      const { base, perCharacter } = ESTIMATED_SPEECH_MS;
      clock.setTimer(resolve, base + text.length * perCharacter);
    });
}

/** React Native passes no language with an announcement, so the screen reader chooses the voice. */
export function createScreenReader({ clock }: { clock: Clock }): ScreenReader {
  return {
    announce: Platform.OS === "ios" ? createVoiceOverAnnouncer() : createTalkBackAnnouncer(clock),
    moveFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, "focus"),
  };
}
