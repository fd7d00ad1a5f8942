import type { history as english } from "../en/history";

export const history: typeof english = {
  title: "Cronologia",
  empty: "Ancora nessun prodotto scansionato. Scansiona un codice per salvarlo qui.",
  loading: "Caricamento della cronologia",
  loadFailed: "Alcune voci non sono state caricate. Sono ancora salvate.",
  off: "La cronologia è disattivata. Le nuove scansioni non vengono salvate.",
  turnOn: "Attiva",
  search: "Cerca",
  searchHint: "Nome, categoria o nota",
  noMatch: "Nessun prodotto corrisponde a «{{query}}».",
  clearSearch: "Cancella ricerca",
  count_one: "{{count}} prodotto",
  count_other: "{{count}} prodotti",
  edit: "Modifica",
  done: "Fine",
  delete: "Elimina",
  deleted: "Eliminato: {{name}}",
  undo: "Ripristina",
  restored: "Ripristinato: {{name}}",
  refresh: "Aggiorna",
  refreshing: "Aggiornamento",
  refreshed: "Aggiornato",
  refreshedProduct: "Aggiornato: {{name}}",
  clearAll: "Cancella tutto",
  clearQuestion: "Cancellare tutta la cronologia?",
  clearMessage:
    "Tutti i prodotti salvati e le tue note verranno rimossi da questo telefono. Non si può annullare.",
  clearIncludesUnreadable: "Verranno rimosse anche le voci non leggibili.",
  cleared: "Cronologia cancellata",
  unreadable: {
    notice_one:
      "{{count}} voce è danneggiata o richiede una versione più recente di PackVoice. Resta finché non la rimuovi.",
    notice_other:
      "{{count}} voci sono danneggiate o richiedono una versione più recente di PackVoice. Restano finché non le rimuovi.",
    remove: "Rimuovi",
    question: "Rimuovere le voci non leggibili?",
    message: "Verranno rimosse anche le loro note. Le altre voci restano. Non si può annullare.",
    removed: "Voci non leggibili rimosse",
  },
  failure: {
    save: "Impossibile salvare nella cronologia. Libera spazio sul telefono e riprova.",
    blocked:
      "Non salvato. La cronologia ha una voce non leggibile per questo prodotto. Rimuovila e scansiona di nuovo.",
    delete: "Impossibile eliminare la voce. Riprova.",
    restore: "Impossibile ripristinare la voce. Riprova.",
    clear: "Alcune voci non sono state rimosse dalla cronologia.",
  },
  contentError: {
    noConnection: "Nessuna connessione. I dettagli del prodotto richiedono Internet",
    not_found: "Il sito del produttore non ha dettagli per questo prodotto",
    server_error: "Il sito del produttore ha un problema",
    too_many_requests: "Il sito del produttore reindirizza troppe volte",
    unsafe_url: "Il sito porta a un indirizzo che PackVoice non apre",
    web_page:
      "È arrivata una pagina web invece dei dettagli del prodotto. Il Wi-Fi potrebbe richiedere l’accesso",
    malformed: "I dettagli del prodotto sono arrivati incompleti o danneggiati",
    no_product: "Il sito ha risposto, ma non descrive alcun prodotto",
    missing_name: "Nei dettagli del sito manca il nome del prodotto",
    wrong_product: "Il sito ha inviato i dettagli di un altro prodotto",
    too_large: "I dettagli del prodotto sono troppo grandi",
  },
};
