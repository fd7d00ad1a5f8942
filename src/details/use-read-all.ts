import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useFeedback } from "@/feedback/feedback-context";
import type { ProductChanges } from "@/history/product-changes";
import { getReadingSteps, type DetailsContent, type ReadingStep } from "./details-content";

export interface ReadAll {
  isReading: boolean;
  /** The section being spoken, or null. */
  sectionIndex: number | null;
  toggleReading(): void;
}

export function useReadAll(content: DetailsContent, changes: ProductChanges): ReadAll {
  const { i18n } = useTranslation();
  const { announcements } = useFeedback();
  const [steps, setSteps] = useState<readonly ReadingStep[]>([]);
  const isReading = useStore(announcements.store, ({ readingIndex }) => readingIndex !== null);
  const sectionIndex = useStore(announcements.store, ({ readingIndex }) =>
    readingIndex === null ? null : (steps.at(readingIndex)?.sectionIndex ?? null),
  );

  useFocusEffect(useCallback(() => () => announcements.stopReading(), [announcements]));

  // A reading of the old copy must not go on, nor hold back the warning, once a fetch corrects it.
  useEffect(() => {
    if (changes.allergens || changes.warnings) announcements.stopReading();
  }, [announcements, changes.allergens, changes.warnings]);

  function toggleReading() {
    if (isReading) {
      announcements.stopReading();
      return;
    }
    const readingSteps = getReadingSteps(content, i18n);
    setSteps(readingSteps);
    announcements.readAloud(readingSteps.map(({ utterance }) => utterance));
  }

  return { isReading, sectionIndex, toggleReading };
}
