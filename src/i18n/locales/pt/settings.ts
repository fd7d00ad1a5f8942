import type { settings as english } from "../en/settings";

export const settings: typeof english = {
  title: "Definições",
  saveFailed: "Não foi possível guardar as definições. As alterações duram até a aplicação fechar.",
  sections: {
    products: "Produtos",
    guidance: "Orientação",
    presentation: "Voz e ecrã",
    help: "Ajuda",
  },
  switches: {
    cueSound: {
      label: "Sons de orientação",
      description: "Sem som, a vibração serve de guia",
    },
    haptics: {
      label: "Vibração",
      description: "Vibrar com códigos e alertas",
    },
    spokenDirections: {
      label: "Direções faladas",
      description: "Dizer esquerda, direita, cima e baixo",
    },
    autoOpen: {
      label: "Abertura automática",
      description: "Assim que um produto é lido",
    },
    keepHistory: {
      label: "Guardar histórico",
      description: "Guardar os produtos que abre",
    },
  },
  language: "Idioma",
  systemLanguage: "Sistema",
  units: {
    label: "Unidade de distância",
    m: "Metros",
    ft: "Pés",
  },
  speechRate: {
    label: "Velocidade da voz",
    normal: "Normal",
    multiple: "{{factor}} vezes a normal",
  },
  theme: {
    title: "Tema",
    system: "Sistema",
    light: "Claro",
    dark: "Escuro",
    yellowOnBlack: "Amarelo sobre preto",
    textSize: "O tamanho do texto e o negrito seguem as definições do telemóvel.",
  },
  allergens: {
    title: "Alertas de alergénios",
    explanation:
      "Os alergénios escolhidos são anunciados logo a seguir ao nome do produto. Os alertas dependem da informação do fabricante. Mesmo sem alerta, um produto pode conter alergénios.",
  },
  practice: "Treinar com os sons",
  replay: "Repetir a introdução",
  about: {
    title: "Sobre o PackVoice",
    privacy: {
      title: "Não são recolhidos dados",
      text: "O PackVoice não tem contas, estatísticas nem anúncios. O histórico, as notas e os alergénios ficam neste telemóvel. As imagens da câmara nunca são guardadas nem enviadas.",
    },
    website: {
      title: "O que o fabricante vê",
      text: "Os detalhes vêm do site do fabricante indicado no código. Esse site vê o seu endereço de rede, o produto e o seu idioma.",
    },
    information: {
      title: "Informação dos produtos",
      text: "O PackVoice lê o que esse site publica e não pode confirmar que está correto. Se a sua saúde depender disso, pergunte a um farmacêutico ou ao fabricante.",
    },
    version: "Versão {{version}}",
  },
};
