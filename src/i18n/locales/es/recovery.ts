import type { recovery as english } from "../en/recovery";

export const recovery: typeof english = {
  crash: {
    title: "PackVoice se ha detenido",
    text: "Tu historial y tus ajustes se conservan.",
    restart: "Reiniciar",
  },
  notFound: {
    title: "Página no encontrada",
    text: "Este enlace no lleva a ninguna página de PackVoice.",
    scan: "Escanear un código",
  },
  settings: {
    title: "No se pudieron leer los ajustes",
    text: "Si continúas, las alertas de alérgenos y el historial quedan desactivados hasta que los actives en Ajustes.",
    continue: "Continuar",
  },
};
