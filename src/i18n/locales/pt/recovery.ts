import type { recovery as english } from "../en/recovery";

export const recovery: typeof english = {
  crash: {
    title: "O PackVoice parou",
    text: "O seu histórico e as suas definições foram mantidos.",
    restart: "Reiniciar",
  },
  notFound: {
    title: "Página não encontrada",
    text: "Esta hiperligação não leva a nenhuma página do PackVoice.",
    scan: "Ler um código",
  },
  settings: {
    title: "Não foi possível ler as definições",
    text: "Se continuar, os alertas de alergénios e o histórico ficam desativados até os ativar nas Definições.",
    continue: "Continuar",
  },
};
