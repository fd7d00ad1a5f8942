import type { history as english } from "../en/history";

export const history: typeof english = {
  title: "Verlauf",
  empty: "Noch keine gescannten Produkte. Scannen Sie einen Code, um ihn hier zu speichern.",
  loading: "Verlauf wird geladen",
  loadFailed: "Einige Einträge konnten nicht geladen werden. Sie sind weiterhin gespeichert.",
  off: "Der Verlauf ist aus. Neue Scans werden nicht gespeichert.",
  turnOn: "Einschalten",
  search: "Suchen",
  searchHint: "Name, Kategorie oder Notiz",
  noMatch: "Keine Produkte passen zu „{{query}}“.",
  clearSearch: "Suche löschen",
  count_one: "{{count}} Produkt",
  count_other: "{{count}} Produkte",
  edit: "Bearbeiten",
  done: "Fertig",
  delete: "Löschen",
  deleted: "Gelöscht: {{name}}",
  undo: "Rückgängig",
  restored: "Wiederhergestellt: {{name}}",
  refresh: "Aktualisieren",
  refreshing: "Wird aktualisiert",
  refreshed: "Aktualisiert",
  refreshedProduct: "Aktualisiert: {{name}}",
  clearAll: "Alle löschen",
  clearQuestion: "Ganzen Verlauf löschen?",
  clearMessage:
    "Alle gespeicherten Produkte und Ihre Notizen werden von diesem Telefon gelöscht. Das lässt sich nicht rückgängig machen.",
  clearIncludesUnreadable: "Nicht lesbare Einträge werden ebenfalls gelöscht.",
  cleared: "Verlauf gelöscht",
  unreadable: {
    notice_one:
      "{{count}} Eintrag ist beschädigt oder braucht eine neuere Version von PackVoice. Er bleibt, bis Sie ihn entfernen.",
    notice_other:
      "{{count}} Einträge sind beschädigt oder brauchen eine neuere Version von PackVoice. Sie bleiben, bis Sie sie entfernen.",
    remove: "Entfernen",
    question: "Nicht lesbare Einträge entfernen?",
    message:
      "Notizen darin werden ebenfalls entfernt. Ihre anderen Einträge bleiben. Das lässt sich nicht rückgängig machen.",
    removed: "Nicht lesbare Einträge entfernt",
  },
  failure: {
    save: "Speichern im Verlauf fehlgeschlagen. Geben Sie Speicherplatz frei und versuchen Sie es erneut.",
    blocked:
      "Nicht gespeichert. Im Verlauf ist ein nicht lesbarer Eintrag zu diesem Produkt. Entfernen Sie ihn und scannen Sie erneut.",
    delete: "Der Eintrag wurde nicht gelöscht. Versuchen Sie es erneut.",
    restore: "Der Eintrag wurde nicht wiederhergestellt. Versuchen Sie es erneut.",
    clear: "Einige Einträge konnten nicht aus dem Verlauf entfernt werden.",
  },
  contentError: {
    noConnection: "Keine Verbindung. Produktdetails benötigen Internet",
    not_found: "Die Website des Herstellers hat keine Details zu diesem Produkt",
    server_error: "Die Website des Herstellers hat eine Störung",
    too_many_requests: "Die Website des Herstellers leitet zu oft weiter",
    unsafe_url: "Die Website führt zu einer Adresse, die PackVoice nicht öffnet",
    web_page:
      "Statt der Produktdetails kam eine Webseite. Ihr WLAN verlangt vielleicht eine Anmeldung",
    malformed: "Die Produktdetails kamen unvollständig oder beschädigt an",
    no_product: "Die Website hat geantwortet, beschreibt aber kein Produkt",
    missing_name: "In den Details der Website fehlt der Produktname",
    wrong_product: "Die Website hat Details zu einem anderen Produkt gesendet",
    too_large: "Die Produktdetails sind zu groß zum Öffnen",
  },
};
