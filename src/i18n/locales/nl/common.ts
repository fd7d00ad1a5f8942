import type { common as english } from "../en/common";

export const common: typeof english = {
  back: "Terug",
  cancel: "Annuleren",
  close: "Sluiten",
  retry: "Opnieuw proberen",
  on: "Aan",
  off: "Uit",
  categories: {
    food: "Voeding",
    drink: "Drank",
    household: "Huishouden",
    personal_care: "Verzorging",
    medicine: "Geneesmiddel",
    other: "Ander product",
  },
  allergens: {
    gluten: "gluten",
    crustaceans: "schaaldieren",
    eggs: "eieren",
    fish: "vis",
    peanuts: "pinda’s",
    soy: "soja",
    milk: "melk",
    tree_nuts: "noten",
    celery: "selderij",
    mustard: "mosterd",
    sesame: "sesam",
    sulphites: "sulfiet",
    lupin: "lupine",
    molluscs: "weekdieren",
  },
};
