import { LESSONS } from "@/practice/lessons";
import type { AppState } from "../support/app-state";

const lessonStates = LESSONS.map(({ name }, lessonIndex): AppState => ({
  name: `practice-${name}`,
  path: "/practice",
  async runSteps(app) {
    for (let index = 0; index < lessonIndex; index++) await app.press(app.t("practice.next"));
    await app.waitForSpeech(app.t(`practice.lessons.${name}.title`));
  },
}));

export const practiceStates: AppState[] = [
  ...lessonStates,
  {
    name: "practice-sound-off",
    path: "/practice",
    settings: { cueSound: false },
    runSteps: (app) => app.waitForSpeech(app.t("practice.soundOff")),
  },
];
