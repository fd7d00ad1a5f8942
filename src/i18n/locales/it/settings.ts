import type { settings as english } from "../en/settings";

export const settings: typeof english = {
  title: "Impostazioni",
  saveFailed:
    "Impossibile salvare le impostazioni. Le modifiche valgono fino alla chiusura dell’app.",
  sections: {
    products: "Prodotti",
    guidance: "Orientamento",
    presentation: "Voce e schermo",
    help: "Aiuto",
  },
  switches: {
    cueSound: {
      label: "Suoni guida",
      description: "Senza suoni, ti guida la vibrazione",
    },
    haptics: {
      label: "Vibrazione",
      description: "Vibra per codici e avvisi",
    },
    spokenDirections: {
      label: "Indicazioni vocali",
      description: "Dice sinistra, destra, alto e basso",
    },
    autoOpen: {
      label: "Apertura automatica",
      description: "Appena un prodotto viene letto",
    },
    keepHistory: {
      label: "Conserva la cronologia",
      description: "Salva i prodotti che apri",
    },
  },
  language: "Lingua",
  systemLanguage: "Sistema",
  units: {
    label: "Unità di distanza",
    m: "Metri",
    ft: "Piedi",
  },
  speechRate: {
    label: "Velocità della voce",
    normal: "Normale",
    multiple: "{{factor}} volte la normale",
  },
  theme: {
    title: "Tema",
    system: "Sistema",
    light: "Chiaro",
    dark: "Scuro",
    yellowOnBlack: "Giallo su nero",
    textSize: "Dimensione del testo e grassetto seguono le impostazioni del telefono.",
  },
  allergens: {
    title: "Avvisi sugli allergeni",
    explanation:
      "Senti gli allergeni scelti subito dopo il nome del prodotto. Gli avvisi si basano sulle informazioni del produttore. Anche senza avvisi, un prodotto può contenere allergeni.",
  },
  practice: "Esercitati con i suoni",
  replay: "Rivedi l’introduzione",
  about: {
    title: "Informazioni su PackVoice",
    privacy: {
      title: "Nessun dato raccolto",
      text: "PackVoice non ha account, statistiche né pubblicità. Cronologia, note e allergeni restano su questo telefono. Le immagini della fotocamera non vengono mai salvate né inviate.",
    },
    website: {
      title: "Cosa vede il produttore",
      text: "I dettagli arrivano dal sito del produttore indicato nel codice. Quel sito vede il tuo indirizzo di rete, il prodotto e la tua lingua.",
    },
    information: {
      title: "Informazioni sui prodotti",
      text: "PackVoice legge ciò che quel sito pubblica e non può controllarne l’esattezza. Se ne va della tua salute, chiedi al farmacista o al produttore.",
    },
    version: "Versione {{version}}",
  },
};
