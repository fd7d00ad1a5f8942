import type { i18n as I18n } from "i18next";
import { createStore, type StoreApi } from "zustand/vanilla";
import { FOCUS_DELAY_MS } from "@/components/ui/focus-delay";
import type { CueTarget } from "@/feedback/cue";
import type { Feedback } from "@/feedback/feedback";
import type { Services } from "@/services/services";
import type { Settings } from "@/settings/settings";
import { getCueTarget, LESSONS, type Lesson } from "./lessons";

const TOPIC = "practice";
const STEP_INTERVAL_MS = 50;

/** Lets a screen reader move to the screen's title and say it before the first lesson. */
export const FIRST_LESSON_DELAY_MS = FOCUS_DELAY_MS + 1000;

/** Separates the cue from the explanation before it. */
export const CUE_DELAY_MS = 400;

interface LessonState {
  lessonIndex: number;
  isPlaying: boolean;
  /** The imagined code while a cue plays. */
  target: CueTarget | null;
}

export interface LessonPlayer {
  store: StoreApi<LessonState>;
  /** Speaks the lesson's explanation, then plays its cue. */
  selectLesson(lessonIndex: number): void;
  playCue(): void;
  stop(): void;
  /** Starts the current lesson. The returned function stops it. */
  connect(): () => void;
}

export interface LessonPlayerDependencies extends Pick<Services, "clock" | "system"> {
  feedback: Feedback;
  settings: StoreApi<Settings>;
  i18n: I18n;
}

/** Returns the key of the sentence that says how settings change `lesson`, if they do. */
export function getSettingsRemarkKey(
  lesson: Lesson,
  { cueSound, haptics }: Pick<Settings, "cueSound" | "haptics">,
) {
  if (lesson.kind === "haptic") return haptics ? null : "practice.hapticsOff";
  if (cueSound) return null;
  return haptics ? "practice.soundOff" : "practice.allOff";
}

export function createLessonPlayer({
  clock,
  system,
  feedback: { announcements, cues, hapticPlayer },
  settings,
  i18n,
}: LessonPlayerDependencies): LessonPlayer {
  const store = createStore<LessonState>(() => ({
    lessonIndex: 0,
    isPlaying: false,
    target: null,
  }));
  /** Cancels the timer or the subscription that would continue the lesson. */
  let cancelWait: (() => void) | null = null;

  function stop(): void {
    cancelWait?.();
    cancelWait = null;
    announcements.silence(TOPIC);
    cues.setTarget(null);
    store.setState({ isPlaying: false, target: null });
  }

  function playStep(startMs: number): void {
    const lesson = LESSONS[store.getState().lessonIndex];
    if (lesson.kind === "haptic") hapticPlayer.playPattern(lesson.name);
    const timeMs = clock.getElapsedMs() - startMs;
    const target = lesson.kind === "cue" ? getCueTarget(lesson.keyframes, timeMs) : null;
    cues.setTarget(target);
    store.setState({ isPlaying: target !== null, target });
    if (target) cancelWait = clock.setTimer(() => playStep(startMs), STEP_INTERVAL_MS);
  }

  function playCue(): void {
    stop();
    playStep(clock.getElapsedMs());
  }

  function getExplanation(lesson: Lesson) {
    const remarkKey = getSettingsRemarkKey(lesson, settings.getState());
    const sentences = [
      i18n.t(`practice.lessons.${lesson.name}.title`),
      i18n.t(`practice.lessons.${lesson.name}.text`),
      ...(remarkKey ? [i18n.t(remarkKey)] : []),
    ];
    return sentences.map((text) => ({ text, language: i18n.language }));
  }

  function selectLesson(lessonIndex: number): void {
    stop();
    store.setState({ lessonIndex, isPlaying: true });
    announcements.announce({
      topic: TOPIC,
      priority: "guidance",
      delivery: "interrupt",
      getUtterances: () => getExplanation(LESSONS[lessonIndex]),
    });
    cancelWait = announcements.store.subscribe(({ isSpeaking }) => {
      if (isSpeaking) return;
      cancelWait?.();
      cancelWait = clock.setTimer(playCue, CUE_DELAY_MS);
    });
  }

  return {
    store,
    selectLesson,
    playCue,
    stop,
    connect() {
      const { lessonIndex } = store.getState();
      store.setState({ isPlaying: true });
      cancelWait = clock.setTimer(() => selectLesson(lessonIndex), FIRST_LESSON_DELAY_MS);
      const unsubscribe = system.subscribe(({ isForeground }) => {
        if (!isForeground) stop();
      });
      return () => {
        unsubscribe();
        stop();
      };
    },
  };
}
