import type { Language } from "../src/i18n/language";

/** Shown in the iOS camera prompt, in the system's language. Android's prompt has no app text. */
export const CAMERA_PERMISSION_TEXT: Record<Language, string> = {
  en: "PackVoice uses the camera to find and read the codes on packs. No picture is saved or sent.",
  fr: "PackVoice utilise la caméra pour trouver et lire les codes sur les emballages. Aucune image n’est enregistrée ni envoyée.",
  de: "PackVoice nutzt die Kamera, um Codes auf Packungen zu finden und zu lesen. Es wird kein Bild gespeichert oder gesendet.",
  it: "PackVoice usa la fotocamera per trovare e leggere i codici sulle confezioni. Nessuna immagine viene salvata o inviata.",
  es: "PackVoice usa la cámara para encontrar y leer los códigos de los envases. No se guarda ni se envía ninguna imagen.",
  nl: "PackVoice gebruikt de camera om codes op verpakkingen te vinden en te lezen. Er wordt geen beeld opgeslagen of verstuurd.",
  pt: "O PackVoice usa a câmara para encontrar e ler os códigos nas embalagens. Nenhuma imagem é guardada nem enviada.",
};
