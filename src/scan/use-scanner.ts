import { router, useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDetails } from "@/details/details-context";
import { useFeedback } from "@/feedback/feedback-context";
import { useHistory } from "@/history/history-context";
import { useServices } from "@/services/services-context";
import { useSettingsStore } from "@/settings/settings-context";
import { createScanner, type Scanner } from "./scanner";

/** Creates the scan model, and runs it for as long as the calling route is mounted. */
export function useScanner(): Scanner {
  const services = useServices();
  const feedback = useFeedback();
  const history = useHistory();
  const details = useDetails();
  const settings = useSettingsStore().values;
  const { i18n } = useTranslation();
  const [scanner] = useState(() =>
    createScanner({
      ...services,
      feedback,
      history,
      details,
      settings,
      i18n,
      navigateToDetails: () => router.navigate("/details"),
    }),
  );

  useEffect(() => scanner.connect(), [scanner]);
  useFocusEffect(
    useCallback(() => {
      scanner.cameraSession.setFocused(true);
      return () => scanner.cameraSession.setFocused(false);
    }, [scanner]),
  );
  return scanner;
}
