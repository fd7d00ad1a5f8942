import type { history as english } from "../en/history";

export const history: typeof english = {
  title: "Histórico",
  empty: "Ainda não há produtos lidos. Leia um código para o guardar aqui.",
  loading: "A carregar o histórico",
  loadFailed: "Não foi possível carregar algumas entradas. Continuam guardadas.",
  off: "O histórico está desativado. As novas leituras não são guardadas.",
  turnOn: "Ativar",
  search: "Pesquisar",
  searchHint: "Nome, categoria ou nota",
  noMatch: "Nenhum produto corresponde a «{{query}}».",
  clearSearch: "Limpar pesquisa",
  count_one: "{{count}} produto",
  count_other: "{{count}} produtos",
  edit: "Editar",
  done: "Concluído",
  delete: "Apagar",
  deleted: "Apagado: {{name}}",
  undo: "Anular",
  restored: "Reposto: {{name}}",
  refresh: "Atualizar",
  refreshing: "A atualizar",
  refreshed: "Atualizado",
  refreshedProduct: "Atualizado: {{name}}",
  clearAll: "Limpar tudo",
  clearQuestion: "Limpar todo o histórico?",
  clearMessage:
    "Todos os produtos guardados e as suas notas serão removidos deste telemóvel. Não é possível anular.",
  clearIncludesUnreadable: "As entradas ilegíveis também serão removidas.",
  cleared: "Histórico limpo",
  unreadable: {
    notice_one:
      "{{count}} entrada está danificada ou precisa de uma versão mais recente do PackVoice. Fica guardada até a remover.",
    notice_other:
      "{{count}} entradas estão danificadas ou precisam de uma versão mais recente do PackVoice. Ficam guardadas até as remover.",
    remove: "Remover",
    question: "Remover as entradas ilegíveis?",
    message:
      "As respetivas notas também serão removidas. As outras entradas ficam. Não é possível anular.",
    removed: "Entradas ilegíveis removidas",
  },
  failure: {
    save: "Não foi possível guardar no histórico. Liberte espaço no telemóvel e tente novamente.",
    blocked:
      "Não guardado. O histórico tem uma entrada ilegível deste produto. Remova-a e leia o código de novo.",
    delete: "Não foi possível apagar a entrada. Tente novamente.",
    restore: "Não foi possível repor a entrada. Tente novamente.",
    clear: "Não foi possível remover algumas entradas do histórico.",
  },
  contentError: {
    noConnection: "Sem ligação. Os detalhes do produto precisam de Internet",
    not_found: "O site do fabricante não tem detalhes deste produto",
    server_error: "O site do fabricante tem uma falha",
    too_many_requests: "O site do fabricante redireciona demasiadas vezes",
    unsafe_url: "O site leva a um endereço que o PackVoice não abre",
    web_page:
      "Chegou uma página web em vez dos detalhes do produto. O Wi-Fi pode exigir início de sessão",
    malformed: "Os detalhes do produto chegaram incompletos ou danificados",
    no_product: "O site respondeu, mas não descreve nenhum produto",
    missing_name: "Nos detalhes do site falta o nome do produto",
    wrong_product: "O site enviou os detalhes de outro produto",
    too_large: "Os detalhes do produto são demasiado grandes",
  },
};
