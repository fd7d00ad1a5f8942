import type { practice as english } from "../en/practice";

export const practice: typeof english = {
  title: "Entraînement",
  step: "Étape {{number}} sur {{total}}",
  play: "Rejouer",
  stop: "Arrêter",
  next: "Suivant",
  previous: "Précédent",
  done: "Terminer",
  soundOff:
    "Les sons de guidage sont désactivés\u00a0: les bips sont remplacés par des vibrations.",
  allOff:
    "Les sons de guidage et les vibrations sont désactivés. Activez l’un des deux dans les réglages pour essayer.",
  hapticsOff: "Les vibrations sont désactivées. Activez-les dans les réglages pour essayer.",
  lessons: {
    side: {
      title: "Gauche et droite",
      text: "Les bips viennent du côté où se trouve le code. C’est plus net avec des écouteurs. Ici, le code est à gauche, puis à droite.",
    },
    aim: {
      title: "Plus aigu, mieux visé",
      text: "Le son monte quand le code approche du centre. Tournez le téléphone jusqu’à ce que les bips soient le plus aigus.",
    },
    distance: {
      title: "Plus rapide, plus proche",
      text: "Les bips accélèrent quand vous approchez de l’emballage.",
    },
    tone: {
      title: "Le son continu",
      text: "Les bips deviennent un son continu quand l’emballage est droit devant, à portée de main.",
    },
    ready: {
      title: "Produit prêt",
      text: "Trois vibrations rapides indiquent que le produit a été lu. Vous entendez alors son nom et pouvez ouvrir ses détails.",
    },
    allergen: {
      title: "Alerte allergène",
      text: "Cinq fortes vibrations indiquent que le produit contient, ou peut contenir, un allergène choisi dans les réglages.",
    },
  },
};
