import type { settings as english } from "../en/settings";

export const settings: typeof english = {
  title: "Ajustes",
  saveFailed: "No se pudieron guardar los ajustes. Los cambios duran hasta que se cierre la app.",
  sections: {
    products: "Productos",
    guidance: "Orientación",
    presentation: "Voz y pantalla",
    help: "Ayuda",
  },
  switches: {
    cueSound: {
      label: "Sonidos de guía",
      description: "Sin sonido, te guía la vibración",
    },
    haptics: {
      label: "Vibración",
      description: "Vibrar con códigos y alertas",
    },
    spokenDirections: {
      label: "Indicaciones habladas",
      description: "Decir izquierda, derecha, arriba y abajo",
    },
    autoOpen: {
      label: "Apertura automática",
      description: "En cuanto se lee un producto",
    },
    keepHistory: {
      label: "Guardar historial",
      description: "Guardar los productos que abres",
    },
  },
  language: "Idioma",
  systemLanguage: "Sistema",
  units: {
    label: "Unidad de distancia",
    m: "Metros",
    ft: "Pies",
  },
  speechRate: {
    label: "Velocidad de la voz",
    normal: "Normal",
    multiple: "{{factor}} veces la normal",
  },
  theme: {
    title: "Tema",
    system: "Sistema",
    light: "Claro",
    dark: "Oscuro",
    yellowOnBlack: "Amarillo sobre negro",
    textSize: "El tamaño del texto y la negrita siguen los ajustes del teléfono.",
  },
  allergens: {
    title: "Alertas de alérgenos",
    explanation:
      "Oirás los alérgenos elegidos justo después del nombre del producto. Las alertas dependen de la información del fabricante. Aunque no haya alerta, un producto puede contener alérgenos.",
  },
  practice: "Practicar con los sonidos",
  replay: "Repetir la introducción",
  about: {
    title: "Acerca de PackVoice",
    privacy: {
      title: "No se recogen datos",
      text: "PackVoice no tiene cuentas, analítica ni anuncios. Tu historial, tus notas y tus alérgenos se quedan en este teléfono. Las imágenes de la cámara nunca se guardan ni se envían.",
    },
    website: {
      title: "Qué ve el fabricante",
      text: "Los detalles proceden del sitio web del fabricante que indica el código. Ese sitio ve tu dirección de red, el producto y tu idioma.",
    },
    information: {
      title: "Información de los productos",
      text: "PackVoice lee lo que publica ese sitio y no puede comprobar que sea correcto. Si tu salud depende de ello, pregunta en la farmacia o al fabricante.",
    },
    version: "Versión {{version}}",
  },
};
