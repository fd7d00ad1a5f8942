import type { practice as english } from "../en/practice";

export const practice: typeof english = {
  title: "Práctica",
  step: "Paso {{number}} de {{total}}",
  play: "Repetir",
  stop: "Detener",
  next: "Siguiente",
  previous: "Anterior",
  done: "Terminar",
  soundOff: "Los sonidos de guía están desactivados: notas los pitidos como vibraciones.",
  allOff:
    "Los sonidos de guía y la vibración están desactivados. Activa uno en Ajustes para probarlo.",
  hapticsOff: "La vibración está desactivada. Actívala en Ajustes para probarlo.",
  lessons: {
    side: {
      title: "Izquierda y derecha",
      text: "Los pitidos llegan del lado en el que está el código. Con auriculares se nota mejor. Aquí el código está a la izquierda y luego a la derecha.",
    },
    aim: {
      title: "Más agudo, más centrado",
      text: "El tono sube cuando el código se acerca al centro. Gira el teléfono hasta que los pitidos sean lo más agudos posible.",
    },
    distance: {
      title: "Más rápido, más cerca",
      text: "Los pitidos se aceleran cuando te acercas al envase.",
    },
    tone: {
      title: "El tono continuo",
      text: "Los pitidos pasan a ser un tono continuo cuando el envase está justo delante, al alcance de la mano.",
    },
    ready: {
      title: "Producto listo",
      text: "Tres vibraciones rápidas indican que se ha leído el producto. Después oyes su nombre y puedes abrir los detalles.",
    },
    allergen: {
      title: "Alerta de alérgenos",
      text: "Cinco vibraciones fuertes indican que el producto contiene, o puede contener, un alérgeno que elegiste en Ajustes.",
    },
  },
};
