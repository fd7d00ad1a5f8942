import type { onboarding as english } from "../en/onboarding";

export const onboarding: typeof english = {
  step: "Paso {{stepNumber}} de {{stepCount}}",
  next: "Siguiente",
  skip: "Omitir",
  label: {
    title: "Encuentra envases por su código",
    text: "Un código accesible es un código QR con un marco de puntos y rayas. PackVoice encuentra ese marco a unos dos metros. Sin ese marco, el código QR de un producto se lee de cerca.",
  },
  sweep: {
    title: "Muévelo despacio",
    text: "Sujeta el teléfono en vertical, con la parte trasera hacia el estante. Muévelo despacio de lado a lado. Cuando encuentre un código, oirás el tipo de producto y su distancia.",
  },
  cues: {
    title: "Sigue los pitidos",
    text: "Los pitidos se aceleran al acercarte y suenan más agudos cuando el código se acerca al centro. Con auriculares llegan del lado del código. Un tono continuo indica que está justo delante.",
  },
  details: {
    title: "Escucha toda la etiqueta",
    text: "Cuando oigas el nombre del producto, elige Abrir para conocer sus ingredientes, alérgenos e instrucciones. Para recibir al momento una alerta de un alérgeno, elígelo en Ajustes.",
  },
  history: {
    title: "Recupéralo en el historial",
    text: "Cada producto que abres se guarda en el historial, solo en este teléfono. Puedes volver a leerlo en casa, incluso sin internet.",
  },
  permission: {
    title: "Permite usar la cámara",
    text: "PackVoice necesita la cámara para encontrar códigos en los envases. Las imágenes se quedan en tu teléfono y nunca se guardan ni se envían.",
    request: "Continuar",
  },
};
