export const INTRODUCTION_PAGES = ["label", "sweep", "cues", "details", "history"] as const;

export type OnboardingStep = (typeof INTRODUCTION_PAGES)[number] | "permission";

export const ONBOARDING_STEPS: readonly OnboardingStep[] = [...INTRODUCTION_PAGES, "permission"];

/** Returns null before the first step. */
export function getPreviousStep(step: OnboardingStep): OnboardingStep | null {
  return ONBOARDING_STEPS[ONBOARDING_STEPS.indexOf(step) - 1] ?? null;
}

/** The step after the last page, and the one that Skip leads to, is `permission`. */
export function getNextStep(step: OnboardingStep): OnboardingStep {
  return ONBOARDING_STEPS[ONBOARDING_STEPS.indexOf(step) + 1] ?? "permission";
}

/** Counts from 1. */
export function getStepNumber(step: OnboardingStep): number {
  return ONBOARDING_STEPS.indexOf(step) + 1;
}
