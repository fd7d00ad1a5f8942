import type { i18n as I18n } from "i18next";
import { prepareAllergenIndexes } from "@/allergens/prepare-indexes";
import { createDetailsStore, type DetailsStore } from "@/details/details-store";
import { createFeedback, type Feedback } from "@/feedback/feedback";
import { createHistory, type History } from "@/history/history";
import { createI18n } from "@/i18n/create-i18n";
import { LANGUAGES, selectSystemLanguage, type Language } from "@/i18n/language";
import type { Services } from "@/services/services";
import { createSettingsStore, type SettingsStore } from "@/settings/settings-store";

/** Meant to fall after the first render and before the camera's first frame. */
export const INDEX_PREPARATION_DELAY_MS = 200;

/** The models that live as long as the app. */
export interface AppModel {
  services: Services;
  settings: SettingsStore;
  i18n: I18n;
  feedback: Feedback;
  history: History;
  details: DetailsStore;
}

/** Returns an instance whose language follows the setting and the system's locales. */
function createAppI18n({ system }: Services, settings: SettingsStore): I18n {
  function selectLanguage(): Language {
    const { language } = settings.values.getState();
    return language === "system" ? selectSystemLanguage(system.getState().localeTags) : language;
  }

  const i18n = createI18n(selectLanguage());

  function updateLanguage() {
    const language = selectLanguage();
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }

  settings.values.subscribe(updateLanguage);
  system.subscribe(updateLanguage);
  return i18n;
}

function announceSaveFailures({ settings, feedback, i18n }: AppModel) {
  settings.status.subscribe((status, previousStatus) => {
    if (!status.hasSaveFailed || previousStatus.hasSaveFailed) return;
    feedback.announcements.announce({
      topic: "settingsSaveFailure",
      priority: "essential",
      delivery: "queue",
      getUtterances: () => [{ text: i18n.t("settings.saveFailed"), language: i18n.language }],
    });
  });
}

/** A short section such as "Gluten" shows no language, so its check needs the indexes of all. */
function scheduleIndexPreparation({ services, settings }: AppModel) {
  if (settings.values.getState().allergenAlerts.length === 0) return;
  for (const language of LANGUAGES) {
    services.clock.setTimer(() => prepareAllergenIndexes(language), INDEX_PREPARATION_DELAY_MS);
  }
}

export function createAppModel(services: Services): AppModel {
  const settings = createSettingsStore(services);
  const i18n = createAppI18n(services, settings);
  const feedback = createFeedback({ ...services, settings: settings.values });
  const history = createHistory({
    ...services,
    settings: settings.values,
    i18n,
    announcements: feedback.announcements,
  });
  const details = createDetailsStore({ history, clock: services.clock });
  const model = { services, settings, i18n, feedback, history, details };
  announceSaveFailures(model);
  void settings.load().then(() => scheduleIndexPreparation(model));
  return model;
}
