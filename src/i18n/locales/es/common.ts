import type { common as english } from "../en/common";

export const common: typeof english = {
  back: "Atrás",
  cancel: "Cancelar",
  close: "Cerrar",
  retry: "Reintentar",
  on: "Activado",
  off: "Desactivado",
  categories: {
    food: "Alimento",
    drink: "Bebida",
    household: "Hogar",
    personal_care: "Cuidado personal",
    medicine: "Medicamento",
    other: "Otro producto",
  },
  allergens: {
    gluten: "gluten",
    crustaceans: "crustáceos",
    eggs: "huevos",
    fish: "pescado",
    peanuts: "cacahuetes",
    soy: "soja",
    milk: "leche",
    tree_nuts: "frutos de cáscara",
    celery: "apio",
    mustard: "mostaza",
    sesame: "sésamo",
    sulphites: "sulfitos",
    lupin: "altramuces",
    molluscs: "moluscos",
  },
};
