import type { settings as english } from "../en/settings";

export const settings: typeof english = {
  title: "Réglages",
  saveFailed:
    "Impossible d’enregistrer les réglages. Vos modifications durent jusqu’à la fermeture de l’app.",
  sections: {
    products: "Produits",
    guidance: "Guidage",
    presentation: "Voix et affichage",
    help: "Aide",
  },
  switches: {
    cueSound: {
      label: "Sons de guidage",
      description: "Sans le son, les vibrations vous guident",
    },
    haptics: {
      label: "Vibrations",
      description: "Vibrer pour les codes et les alertes",
    },
    spokenDirections: {
      label: "Directions vocales",
      description: "Dire gauche, droite, haut et bas",
    },
    autoOpen: {
      label: "Ouverture automatique",
      description: "Dès qu’un produit est lu",
    },
    keepHistory: {
      label: "Conserver l’historique",
      description: "Enregistrer les produits ouverts",
    },
  },
  language: "Langue",
  systemLanguage: "Système",
  units: {
    label: "Unité de distance",
    m: "Mètres",
    ft: "Pieds",
  },
  speechRate: {
    label: "Débit de la voix",
    normal: "Normal",
    multiple: "{{factor}} fois le débit normal",
  },
  theme: {
    title: "Thème",
    system: "Système",
    light: "Clair",
    dark: "Sombre",
    yellowOnBlack: "Jaune sur noir",
    textSize: "La taille du texte et le texte en gras suivent les réglages du téléphone.",
  },
  allergens: {
    title: "Alertes allergènes",
    explanation:
      "Les allergènes choisis sont annoncés juste après le nom du produit. Les alertes reposent sur les informations du fabricant. Même sans alerte, un produit peut contenir des allergènes.",
  },
  practice: "S’entraîner avec les sons",
  replay: "Revoir l’introduction",
  about: {
    title: "À propos de PackVoice",
    privacy: {
      title: "Aucune donnée collectée",
      text: "PackVoice n’a ni compte, ni mesure d’audience, ni publicité. Votre historique, vos notes et vos allergènes restent sur ce téléphone. Les images de la caméra ne sont jamais enregistrées ni envoyées.",
    },
    website: {
      title: "Ce que voit le fabricant",
      text: "Les détails viennent du site du fabricant, indiqué dans le code. Ce site voit votre adresse réseau, le produit et votre langue.",
    },
    information: {
      title: "Informations sur les produits",
      text: "PackVoice lit ce que ce site publie et ne peut pas en vérifier l’exactitude. Si votre santé en dépend, demandez à un pharmacien ou au fabricant.",
    },
    version: "Version {{version}}",
  },
};
