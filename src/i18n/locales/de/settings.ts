import type { settings as english } from "../en/settings";

export const settings: typeof english = {
  title: "Einstellungen",
  saveFailed:
    "Die Einstellungen wurden nicht gespeichert. Ihre Änderungen gelten, bis die App geschlossen wird.",
  sections: {
    products: "Produkte",
    guidance: "Führung",
    presentation: "Sprache und Anzeige",
    help: "Hilfe",
  },
  switches: {
    cueSound: {
      label: "Signaltöne",
      description: "Ohne Ton führt Sie die Vibration",
    },
    haptics: {
      label: "Vibration",
      description: "Bei Codes und Warnungen vibrieren",
    },
    spokenDirections: {
      label: "Richtungsansagen",
      description: "Links, rechts, oben und unten ansagen",
    },
    autoOpen: {
      label: "Details automatisch öffnen",
      description: "Sobald ein Produkt gelesen ist",
    },
    keepHistory: {
      label: "Verlauf speichern",
      description: "Geöffnete Produkte speichern",
    },
  },
  language: "Sprache",
  systemLanguage: "System",
  units: {
    label: "Entfernung in",
    m: "Meter",
    ft: "Fuß",
  },
  speechRate: {
    label: "Sprechtempo",
    normal: "Normal",
    multiple: "{{factor}}-fach",
  },
  theme: {
    title: "Farbschema",
    system: "System",
    light: "Hell",
    dark: "Dunkel",
    yellowOnBlack: "Gelb auf Schwarz",
    textSize: "Textgröße und fetter Text folgen den Einstellungen Ihres Telefons.",
  },
  allergens: {
    title: "Allergenwarnungen",
    explanation:
      "Gewählte Allergene hören Sie direkt nach dem Produktnamen. Warnungen beruhen auf den Angaben des Herstellers. Auch ohne Warnung kann ein Produkt Allergene enthalten.",
  },
  practice: "Signale üben",
  replay: "Einführung wiederholen",
  about: {
    title: "Über PackVoice",
    privacy: {
      title: "Es werden keine Daten erhoben",
      text: "PackVoice hat keine Konten, keine Nutzungsanalyse und keine Werbung. Verlauf, Notizen und Allergene bleiben auf diesem Telefon. Kamerabilder werden nie gespeichert oder gesendet.",
    },
    website: {
      title: "Was der Hersteller sieht",
      text: "Die Produktdetails kommen von der Hersteller-Website, die der Code nennt. Diese Website sieht Ihre Netzwerkadresse, das Produkt und Ihre Sprache.",
    },
    information: {
      title: "Produktangaben",
      text: "PackVoice liest vor, was diese Website veröffentlicht, und kann die Richtigkeit nicht prüfen. Wenn Ihre Gesundheit davon abhängt, fragen Sie in der Apotheke oder beim Hersteller.",
    },
    version: "Version {{version}}",
  },
};
