import type { recovery as english } from "../en/recovery";

export const recovery: typeof english = {
  crash: {
    title: "PackVoice s’est arrêté",
    text: "Votre historique et vos réglages sont conservés.",
    restart: "Redémarrer",
  },
  notFound: {
    title: "Page introuvable",
    text: "Ce lien ne mène à aucune page de PackVoice.",
    scan: "Scanner un code",
  },
  settings: {
    title: "Impossible de lire les réglages",
    text: "Si vous continuez, les alertes allergènes et l’historique restent désactivés jusqu’à ce que vous les activiez dans les réglages.",
    continue: "Continuer",
  },
};
