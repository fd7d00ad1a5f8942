import type { recovery as english } from "../en/recovery";

export const recovery: typeof english = {
  crash: {
    title: "PackVoice wurde beendet",
    text: "Ihr Verlauf und Ihre Einstellungen bleiben erhalten.",
    restart: "Neu starten",
  },
  notFound: {
    title: "Seite nicht gefunden",
    text: "Dieser Link führt zu keiner Seite in PackVoice.",
    scan: "Code scannen",
  },
  settings: {
    title: "Einstellungen nicht lesbar",
    text: "Wenn Sie fortfahren, sind Allergenwarnungen und Verlauf aus, bis Sie sie in den Einstellungen einschalten.",
    continue: "Fortfahren",
  },
};
