import type { history as english } from "../en/history";

export const history: typeof english = {
  title: "Historique",
  empty: "Aucun produit scanné pour l’instant. Scannez un code pour l’enregistrer ici.",
  loading: "Chargement de l’historique",
  loadFailed: "Certaines entrées n’ont pas pu être chargées. Elles restent enregistrées.",
  off: "L’historique est désactivé. Les nouveaux scans ne sont pas enregistrés.",
  turnOn: "Activer",
  search: "Rechercher",
  searchHint: "Nom, catégorie ou note",
  noMatch: "Aucun produit ne correspond à «\u00a0{{query}}\u00a0».",
  clearSearch: "Effacer la recherche",
  count_one: "{{count}} produit",
  count_other: "{{count}} produits",
  edit: "Modifier",
  done: "Terminé",
  delete: "Supprimer",
  deleted: "Supprimé\u00a0: {{name}}",
  undo: "Rétablir",
  restored: "Rétabli\u00a0: {{name}}",
  refresh: "Actualiser",
  refreshing: "Actualisation",
  refreshed: "Actualisé",
  refreshedProduct: "Actualisé\u00a0: {{name}}",
  clearAll: "Tout effacer",
  clearQuestion: "Effacer tout l’historique\u00a0?",
  clearMessage:
    "Tous les produits enregistrés et vos notes seront supprimés de ce téléphone. Cette action est définitive.",
  clearIncludesUnreadable: "Les entrées illisibles seront aussi supprimées.",
  cleared: "Historique effacé",
  unreadable: {
    notice_one:
      "{{count}} entrée est endommagée ou demande une version plus récente de PackVoice. Elle est conservée jusqu’à ce que vous la supprimiez.",
    notice_other:
      "{{count}} entrées sont endommagées ou demandent une version plus récente de PackVoice. Elles sont conservées jusqu’à ce que vous les supprimiez.",
    remove: "Supprimer",
    question: "Supprimer les entrées illisibles\u00a0?",
    message:
      "Leurs notes seront aussi supprimées. Vos autres entrées restent. Cette action est définitive.",
    removed: "Entrées illisibles supprimées",
  },
  failure: {
    save: "Enregistrement dans l’historique impossible. Libérez de l’espace sur votre téléphone, puis réessayez.",
    blocked:
      "Non enregistré. L’historique contient une entrée illisible pour ce produit. Supprimez-la, puis scannez de nouveau.",
    delete: "Suppression de l’entrée impossible. Réessayez.",
    restore: "Rétablissement de l’entrée impossible. Réessayez.",
    clear: "Certaines entrées n’ont pas pu être supprimées de l’historique.",
  },
  contentError: {
    noConnection: "Pas de connexion. Les détails du produit nécessitent Internet",
    not_found: "Le site du fabricant n’a pas de détails pour ce produit",
    server_error: "Le site du fabricant est en panne",
    too_many_requests: "Le site du fabricant redirige trop de fois",
    unsafe_url: "Le site mène à une adresse que PackVoice n’ouvre pas",
    web_page:
      "Une page web est arrivée à la place des détails du produit. Votre Wi-Fi demande peut-être une identification",
    malformed: "Les détails du produit sont arrivés incomplets ou endommagés",
    no_product: "Le site a répondu, mais ne décrit aucun produit",
    missing_name: "Les détails du site ne donnent pas le nom du produit",
    wrong_product: "Le site a envoyé les détails d’un autre produit",
    too_large: "Les détails du produit sont trop volumineux",
  },
};
