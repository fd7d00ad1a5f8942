import type { practice as english } from "../en/practice";

export const practice: typeof english = {
  title: "Üben",
  step: "Schritt {{number}} von {{total}}",
  play: "Nochmal abspielen",
  stop: "Stopp",
  next: "Weiter",
  previous: "Voriger",
  done: "Fertig",
  soundOff: "Die Signaltöne sind aus. Sie spüren das Ticken als Vibration.",
  allOff:
    "Signaltöne und Vibration sind aus. Schalten Sie zum Ausprobieren eins davon in den Einstellungen ein.",
  hapticsOff: "Die Vibration ist aus. Schalten Sie sie zum Ausprobieren in den Einstellungen ein.",
  lessons: {
    side: {
      title: "Links und rechts",
      text: "Das Ticken kommt aus der Richtung des Codes. Am besten hören Sie das mit Kopfhörern. Hier ist er erst links, dann rechts.",
    },
    aim: {
      title: "Höher heißt besser gezielt",
      text: "Der Ton wird höher, je näher der Code der Mitte kommt. Drehen Sie das Telefon, bis das Ticken am höchsten ist.",
    },
    distance: {
      title: "Schneller heißt näher",
      text: "Das Ticken wird schneller, wenn Sie sich der Packung nähern.",
    },
    tone: {
      title: "Der Dauerton",
      text: "Das Ticken wird zum Dauerton, wenn die Packung in Reichweite genau vor Ihnen ist.",
    },
    ready: {
      title: "Produkt bereit",
      text: "Drei schnelle Vibrationen bedeuten, dass das Produkt gelesen wurde. Dann hören Sie den Namen und können die Details öffnen.",
    },
    allergen: {
      title: "Allergenwarnung",
      text: "Fünf starke Vibrationen bedeuten, dass das Produkt ein Allergen enthält oder enthalten kann, das Sie in den Einstellungen gewählt haben.",
    },
  },
};
