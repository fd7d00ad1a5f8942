import type { common as english } from "../en/common";

export const common: typeof english = {
  back: "Indietro",
  cancel: "Annulla",
  close: "Chiudi",
  retry: "Riprova",
  on: "Attivo",
  off: "Non attivo",
  categories: {
    food: "Alimento",
    drink: "Bevanda",
    household: "Prodotto per la casa",
    personal_care: "Cura della persona",
    medicine: "Medicinale",
    other: "Altro prodotto",
  },
  allergens: {
    gluten: "glutine",
    crustaceans: "crostacei",
    eggs: "uova",
    fish: "pesce",
    peanuts: "arachidi",
    soy: "soia",
    milk: "latte",
    tree_nuts: "frutta a guscio",
    celery: "sedano",
    mustard: "senape",
    sesame: "sesamo",
    sulphites: "solfiti",
    lupin: "lupini",
    molluscs: "molluschi",
  },
};
