import { AccessibilityInfo, Platform, type HostInstance } from "react-native";
import type { Clock } from "@/time/clock";
import type { ScreenReader } from "../services";

/** TalkBack at its default rate, about 180 words a minute. */
const ESTIMATED_SPEECH_MS = { base: 300, perCharacter: 60 } as const;

interface VoiceOverAnnouncement {
  text: string;
  resolve(): void;
  hasFocusMoved: boolean;
}

function sendFocusEvent(element: HostInstance): void {
  AccessibilityInfo.sendAccessibilityEvent(element, "focus");
}

/** VoiceOver reports the end of each announcement, also of one that was cut off. */
function createVoiceOver(): ScreenReader {
  let current: VoiceOverAnnouncement | null = null;

  function finishCurrent(): void {
    current?.resolve();
    current = null;
  }

  AccessibilityInfo.addEventListener("announcementFinished", ({ announcement, success }) => {
    if (announcement !== current?.text) return;
    if (success || !current.hasFocusMoved) {
      finishCurrent();
      return;
    }
    // The app's own focus move cut it off, not the user, and it may hold an allergen alert.
    current.hasFocusMoved = false;
    AccessibilityInfo.announceForAccessibilityWithOptions(announcement, { queue: true });
  });

  return {
    announce: ({ text }) =>
      new Promise((resolve) => {
        // An announcement waits for VoiceOver to finish reading a control. It interrupts only an
        // announcement of ours, which the caller has chosen not to wait for.
        const queue = current === null;
        finishCurrent();
        current = { text, resolve, hasFocusMoved: false };
        AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue });
      }),
    moveFocus(element) {
      if (current) current.hasFocusMoved = true;
      sendFocusEvent(element);
    },
  };
}

/** TalkBack reports no end. */
function createTalkBack(clock: Clock): ScreenReader {
  return {
    announce: ({ text }) =>
      new Promise((resolve) => {
        AccessibilityInfo.announceForAccessibility(text);
        const { base, perCharacter } = ESTIMATED_SPEECH_MS;
        clock.setTimer(resolve, base + text.length * perCharacter);
      }),
    moveFocus: sendFocusEvent,
  };
}

/** React Native passes no language with an announcement, so the screen reader chooses the voice. */
export function createScreenReader({ clock }: { clock: Clock }): ScreenReader {
  return Platform.OS === "ios" ? createVoiceOver() : createTalkBack(clock);
}
