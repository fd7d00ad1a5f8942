import type { onboarding as english } from "../en/onboarding";

export const onboarding: typeof english = {
  step: "Passo {{stepNumber}} de {{stepCount}}",
  next: "Seguinte",
  skip: "Saltar",
  label: {
    title: "Encontre embalagens pelo código",
    text: "Um código acessível é um código QR numa moldura de pontos e traços. O PackVoice encontra essa moldura a cerca de dois metros. Sem essa moldura, o código QR de um produto lê-se de perto.",
  },
  sweep: {
    title: "Mova devagar",
    text: "Segure o telemóvel na vertical, com a parte de trás virada para a prateleira. Mova-o devagar de um lado para o outro. Quando encontrar um código, ouve o tipo de produto e a distância.",
  },
  cues: {
    title: "Siga os bipes",
    text: "Os bipes aceleram quando se aproxima e ficam mais agudos quando o código se aproxima do centro. Com auscultadores, vêm do lado do código. Um som contínuo indica que está mesmo à sua frente.",
  },
  details: {
    title: "Ouça o rótulo completo",
    text: "Quando ouvir o nome do produto, escolha Abrir para saber os ingredientes, os alergénios e as instruções. Para receber logo um alerta sobre um alergénio, escolha-o nas Definições.",
  },
  history: {
    title: "Reencontre-o no histórico",
    text: "Cada produto que abre fica guardado no histórico, apenas neste telemóvel. Pode voltar a lê-lo em casa, mesmo sem Internet.",
  },
  permission: {
    title: "Permita o uso da câmara",
    text: "O PackVoice precisa da câmara para encontrar códigos nas embalagens. As imagens ficam no seu telemóvel e nunca são guardadas nem enviadas.",
    request: "Continuar",
  },
};
