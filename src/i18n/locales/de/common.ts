import type { common as english } from "../en/common";

export const common: typeof english = {
  back: "Zurück",
  cancel: "Abbrechen",
  close: "Schließen",
  retry: "Erneut versuchen",
  on: "Ein",
  off: "Aus",
  categories: {
    food: "Lebensmittel",
    drink: "Getränk",
    household: "Haushalt",
    personal_care: "Körperpflege",
    medicine: "Medikament",
    other: "Sonstiges Produkt",
  },
  allergens: {
    gluten: "Gluten",
    crustaceans: "Krebstiere",
    eggs: "Eier",
    fish: "Fisch",
    peanuts: "Erdnüsse",
    soy: "Soja",
    milk: "Milch",
    tree_nuts: "Schalenfrüchte",
    celery: "Sellerie",
    mustard: "Senf",
    sesame: "Sesam",
    sulphites: "Sulfite",
    lupin: "Lupinen",
    molluscs: "Weichtiere",
  },
};
