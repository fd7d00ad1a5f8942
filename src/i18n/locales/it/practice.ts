import type { practice as english } from "../en/practice";

export const practice: typeof english = {
  title: "Esercitazione",
  step: "Passo {{number}} di {{total}}",
  play: "Riproduci di nuovo",
  stop: "Ferma",
  next: "Avanti",
  previous: "Precedente",
  done: "Fine",
  soundOff: "I suoni guida sono disattivati: senti i bip come vibrazioni.",
  allOff: "Suoni guida e vibrazione sono disattivati. Attivane uno nelle impostazioni per provare.",
  hapticsOff: "La vibrazione è disattivata. Attivala nelle impostazioni per provare.",
  lessons: {
    side: {
      title: "Sinistra e destra",
      text: "I bip arrivano dal lato in cui si trova il codice. Con le cuffie è più chiaro. Qui il codice è a sinistra, poi a destra.",
    },
    aim: {
      title: "Più acuto, più centrato",
      text: "Il tono sale quando il codice si avvicina al centro. Ruota il telefono fino a sentire i bip più acuti.",
    },
    distance: {
      title: "Più veloce, più vicino",
      text: "I bip accelerano mentre ti avvicini alla confezione.",
    },
    tone: {
      title: "Il suono continuo",
      text: "I bip diventano un suono continuo quando la confezione è davanti a te, a portata di mano.",
    },
    ready: {
      title: "Prodotto pronto",
      text: "Tre vibrazioni rapide indicano che il prodotto è stato letto. Poi senti il nome e puoi aprire i dettagli.",
    },
    allergen: {
      title: "Avviso sugli allergeni",
      text: "Cinque vibrazioni forti indicano che il prodotto contiene, o può contenere, un allergene che hai scelto nelle impostazioni.",
    },
  },
};
