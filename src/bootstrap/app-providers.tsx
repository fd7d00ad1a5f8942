import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { DetailsContext } from "@/details/details-context";
import { FeedbackContext } from "@/feedback/feedback-context";
import { HistoryContext } from "@/history/history-context";
import { ServicesContext } from "@/services/services-context";
import { SettingsContext } from "@/settings/settings-context";
import type { AppModel } from "./app-model";

export function AppProviders({ model, children }: { model: AppModel; children: ReactNode }) {
  return (
    <ServicesContext value={model.services}>
      <SettingsContext value={model.settings}>
        <I18nextProvider i18n={model.i18n}>
          <FeedbackContext value={model.feedback}>
            <HistoryContext value={model.history}>
              <DetailsContext value={model.details}>
                <GestureHandlerRootView>{children}</GestureHandlerRootView>
              </DetailsContext>
            </HistoryContext>
          </FeedbackContext>
        </I18nextProvider>
      </SettingsContext>
    </ServicesContext>
  );
}
