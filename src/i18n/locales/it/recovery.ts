import type { recovery as english } from "../en/recovery";

export const recovery: typeof english = {
  crash: {
    title: "PackVoice si è interrotto",
    text: "La cronologia e le impostazioni sono state conservate.",
    restart: "Riavvia",
  },
  notFound: {
    title: "Pagina non trovata",
    text: "Questo link non porta a nessuna pagina di PackVoice.",
    scan: "Scansiona un codice",
  },
  settings: {
    title: "Impossibile leggere le impostazioni",
    text: "Se continui, gli avvisi sugli allergeni e la cronologia restano disattivati finché non li attivi nelle impostazioni.",
    continue: "Continua",
  },
};
