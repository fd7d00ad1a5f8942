import type { recovery as english } from "../en/recovery";

export const recovery: typeof english = {
  crash: {
    title: "PackVoice is gestopt",
    text: "Je geschiedenis en instellingen blijven bewaard.",
    restart: "Opnieuw starten",
  },
  notFound: {
    title: "Pagina niet gevonden",
    text: "Deze link leidt niet naar een pagina in PackVoice.",
    scan: "Code scannen",
  },
  settings: {
    title: "Instellingen niet leesbaar",
    text: "Als je doorgaat, staan allergenenwaarschuwingen en geschiedenis uit tot je ze in Instellingen aanzet.",
    continue: "Doorgaan",
  },
};
