import type { onboarding as english } from "../en/onboarding";

export const onboarding: typeof english = {
  step: "Étape {{stepNumber}} sur {{stepCount}}",
  next: "Suivant",
  skip: "Passer",
  label: {
    title: "Trouvez un produit par son code",
    text: "Un code accessible est un code QR entouré de points et de traits. PackVoice repère ce cadre à environ deux mètres. Sans ce cadre, le code QR d’un produit se lit de près.",
  },
  sweep: {
    title: "Balayez lentement",
    text: "Tenez le téléphone droit, le dos vers le rayon. Déplacez-le lentement d’un côté à l’autre. Quand il trouve un code, vous entendez le type de produit et sa distance.",
  },
  cues: {
    title: "Suivez les bips",
    text: "Les bips accélèrent quand vous approchez et deviennent plus aigus quand le code se rapproche du centre. Avec des écouteurs, ils viennent du côté du code. Un son continu indique qu’il est juste devant vous.",
  },
  details: {
    title: "Écoutez toute l’étiquette",
    text: "Quand vous entendez le nom du produit, choisissez Ouvrir pour ses ingrédients, ses allergènes et son mode d’emploi. Pour une alerte immédiate sur un allergène, choisissez-le dans les réglages.",
  },
  history: {
    title: "Retrouvez-le dans l’historique",
    text: "Chaque produit ouvert est enregistré dans l’historique, sur ce téléphone uniquement. Vous pouvez le relire chez vous, même sans Internet.",
  },
  permission: {
    title: "Autorisez la caméra",
    text: "PackVoice a besoin de la caméra pour trouver les codes sur les emballages. Les images restent sur votre téléphone et ne sont jamais enregistrées ni envoyées.",
    request: "Continuer",
  },
};
