import type { history as english } from "../en/history";

export const history: typeof english = {
  title: "Historial",
  empty: "Aún no hay productos escaneados. Escanea un código para guardarlo aquí.",
  loading: "Cargando el historial",
  loadFailed: "No se pudieron cargar algunas entradas. Siguen guardadas.",
  off: "El historial está desactivado. Los nuevos escaneos no se guardan.",
  turnOn: "Activar",
  search: "Buscar",
  searchHint: "Nombre, categoría o nota",
  noMatch: "Ningún producto coincide con «{{query}}».",
  clearSearch: "Borrar búsqueda",
  count_one: "{{count}} producto",
  count_other: "{{count}} productos",
  edit: "Editar",
  done: "Listo",
  delete: "Eliminar",
  deleted: "Eliminado: {{name}}",
  undo: "Deshacer",
  restored: "Restaurado: {{name}}",
  refresh: "Actualizar",
  refreshing: "Actualizando",
  refreshed: "Actualizado",
  refreshedProduct: "Actualizado: {{name}}",
  clearAll: "Borrar todo",
  clearQuestion: "¿Borrar todo el historial?",
  clearMessage:
    "Se borrarán de este teléfono todos los productos guardados y tus notas. No se puede deshacer.",
  clearIncludesUnreadable: "También se borrarán las entradas ilegibles.",
  cleared: "Historial borrado",
  unreadable: {
    notice_one:
      "{{count}} entrada está dañada o necesita una versión más reciente de PackVoice. Se conserva hasta que la quites.",
    notice_other:
      "{{count}} entradas están dañadas o necesitan una versión más reciente de PackVoice. Se conservan hasta que las quites.",
    remove: "Quitar",
    question: "¿Quitar las entradas ilegibles?",
    message:
      "También se quitarán sus notas. Las demás entradas se conservan. No se puede deshacer.",
    removed: "Se quitaron las entradas ilegibles",
  },
  failure: {
    save: "No se pudo guardar en el historial. Libera espacio en el teléfono y vuelve a intentarlo.",
    blocked:
      "No se guardó. El historial tiene una entrada ilegible de este producto. Quítala y vuelve a escanear.",
    delete: "No se pudo eliminar la entrada. Vuelve a intentarlo.",
    restore: "No se pudo restaurar la entrada. Vuelve a intentarlo.",
    clear: "No se pudieron quitar algunas entradas del historial.",
  },
  contentError: {
    noConnection: "Sin conexión. Los detalles del producto requieren internet",
    not_found: "El sitio del fabricante no tiene detalles de este producto",
    server_error: "El sitio del fabricante tiene un fallo",
    too_many_requests: "El sitio del fabricante redirige demasiadas veces",
    unsafe_url: "El sitio lleva a una dirección que PackVoice no abre",
    web_page:
      "Llegó una página web en lugar de los detalles del producto. Puede que tu wifi pida iniciar sesión",
    malformed: "Los detalles del producto llegaron incompletos o dañados",
    no_product: "El sitio respondió, pero no describe ningún producto",
    missing_name: "En los detalles del sitio falta el nombre del producto",
    wrong_product: "El sitio envió los detalles de otro producto",
    too_large: "Los detalles del producto son demasiado grandes",
  },
};
