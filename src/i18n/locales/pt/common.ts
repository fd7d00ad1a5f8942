import type { common as english } from "../en/common";

export const common: typeof english = {
  back: "Voltar",
  cancel: "Cancelar",
  close: "Fechar",
  retry: "Tentar novamente",
  on: "Ativado",
  off: "Desativado",
  categories: {
    food: "Alimento",
    drink: "Bebida",
    household: "Produto para a casa",
    personal_care: "Cuidados pessoais",
    medicine: "Medicamento",
    other: "Outro produto",
  },
  allergens: {
    gluten: "glúten",
    crustaceans: "crustáceos",
    eggs: "ovos",
    fish: "peixe",
    peanuts: "amendoins",
    soy: "soja",
    milk: "leite",
    tree_nuts: "frutos de casca rija",
    celery: "aipo",
    mustard: "mostarda",
    sesame: "sésamo",
    sulphites: "sulfitos",
    lupin: "tremoço",
    molluscs: "moluscos",
  },
};
