import type { history as english } from "../en/history";

export const history: typeof english = {
  title: "Geschiedenis",
  empty: "Nog geen gescande producten. Scan een code om die hier op te slaan.",
  loading: "Geschiedenis laden",
  loadFailed: "Sommige items konden niet worden geladen. Ze zijn nog opgeslagen.",
  off: "Geschiedenis staat uit. Nieuwe scans worden niet opgeslagen.",
  turnOn: "Aanzetten",
  search: "Zoeken",
  searchHint: "Naam, categorie of notitie",
  noMatch: "Geen producten gevonden voor ‘{{query}}’.",
  clearSearch: "Zoekopdracht wissen",
  count_one: "{{count}} product",
  count_other: "{{count}} producten",
  edit: "Bewerken",
  done: "Gereed",
  delete: "Verwijderen",
  deleted: "Verwijderd: {{name}}",
  undo: "Herstellen",
  restored: "Hersteld: {{name}}",
  refresh: "Vernieuwen",
  refreshing: "Bezig met vernieuwen",
  refreshed: "Vernieuwd",
  refreshedProduct: "Vernieuwd: {{name}}",
  clearAll: "Alles wissen",
  clearQuestion: "Hele geschiedenis wissen?",
  clearMessage:
    "Alle opgeslagen producten en je notities worden van deze telefoon verwijderd. Dit kan niet ongedaan worden gemaakt.",
  clearIncludesUnreadable: "Onleesbare items worden ook verwijderd.",
  cleared: "Geschiedenis gewist",
  unreadable: {
    notice_one:
      "{{count}} item is beschadigd of vereist een nieuwere versie van PackVoice. Het blijft bewaard tot je het verwijdert.",
    notice_other:
      "{{count}} items zijn beschadigd of vereisen een nieuwere versie van PackVoice. Ze blijven bewaard tot je ze verwijdert.",
    remove: "Verwijderen",
    question: "Onleesbare items verwijderen?",
    message:
      "Notities daarin worden ook verwijderd. Je andere items blijven. Dit kan niet ongedaan worden gemaakt.",
    removed: "Onleesbare items verwijderd",
  },
  failure: {
    save: "Opslaan in Geschiedenis is mislukt. Maak ruimte vrij op je telefoon en probeer het opnieuw.",
    blocked:
      "Niet opgeslagen. Geschiedenis heeft een onleesbaar item voor dit product. Verwijder het en scan opnieuw.",
    delete: "Het item is niet verwijderd. Probeer het opnieuw.",
    restore: "Het item is niet hersteld. Probeer het opnieuw.",
    clear: "Sommige items konden niet uit Geschiedenis worden verwijderd.",
  },
  contentError: {
    noConnection: "Geen verbinding. Voor productdetails is internet nodig",
    not_found: "De website van de fabrikant heeft geen details voor dit product",
    server_error: "De website van de fabrikant heeft een storing",
    too_many_requests: "De website van de fabrikant verwijst te vaak door",
    unsafe_url: "De website leidt naar een adres dat PackVoice niet opent",
    web_page:
      "Er kwam een webpagina in plaats van productdetails. Misschien moet je inloggen op je wifi",
    malformed: "De productdetails zijn onvolledig of beschadigd aangekomen",
    no_product: "De website antwoordde, maar beschrijft geen product",
    missing_name: "In de details van de website ontbreekt de productnaam",
    wrong_product: "De website stuurde details van een ander product",
    too_large: "De productdetails zijn te groot om te openen",
  },
};
