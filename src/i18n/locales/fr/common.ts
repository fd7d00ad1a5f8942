import type { common as english } from "../en/common";

export const common: typeof english = {
  back: "Retour",
  cancel: "Annuler",
  close: "Fermer",
  retry: "Réessayer",
  on: "Activé",
  off: "Désactivé",
  categories: {
    food: "Aliment",
    drink: "Boisson",
    household: "Produit ménager",
    personal_care: "Hygiène et soins",
    medicine: "Médicament",
    other: "Autre produit",
  },
  allergens: {
    gluten: "gluten",
    crustaceans: "crustacés",
    eggs: "œufs",
    fish: "poisson",
    peanuts: "arachides",
    soy: "soja",
    milk: "lait",
    tree_nuts: "fruits à coque",
    celery: "céleri",
    mustard: "moutarde",
    sesame: "sésame",
    sulphites: "sulfites",
    lupin: "lupin",
    molluscs: "mollusques",
  },
};
