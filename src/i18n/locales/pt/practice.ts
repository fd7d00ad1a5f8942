import type { practice as english } from "../en/practice";

export const practice: typeof english = {
  title: "Treino",
  step: "Passo {{number}} de {{total}}",
  play: "Repetir",
  stop: "Parar",
  next: "Seguinte",
  previous: "Anterior",
  done: "Concluir",
  soundOff: "Os sons de orientação estão desativados: sente os bipes como vibrações.",
  allOff:
    "Os sons de orientação e a vibração estão desativados. Ative um deles nas Definições para experimentar.",
  hapticsOff: "A vibração está desativada. Ative-a nas Definições para experimentar.",
  lessons: {
    side: {
      title: "Esquerda e direita",
      text: "Os bipes vêm do lado onde está o código. Com auscultadores é mais claro. Aqui, o código está à esquerda e depois à direita.",
    },
    aim: {
      title: "Mais agudo, mais centrado",
      text: "O tom sobe à medida que o código se aproxima do centro. Rode o telemóvel até os bipes ficarem o mais agudos possível.",
    },
    distance: {
      title: "Mais rápido, mais perto",
      text: "Os bipes aceleram à medida que se aproxima da embalagem.",
    },
    tone: {
      title: "O som contínuo",
      text: "Os bipes passam a um som contínuo quando a embalagem está mesmo à frente e ao seu alcance.",
    },
    ready: {
      title: "Produto pronto",
      text: "Três vibrações rápidas indicam que o produto foi lido. Depois ouve o nome e pode abrir os detalhes.",
    },
    allergen: {
      title: "Alerta de alergénios",
      text: "Cinco vibrações fortes indicam que o produto contém, ou pode conter, um alergénio que escolheu nas Definições.",
    },
  },
};
