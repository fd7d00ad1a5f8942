import type { onboarding as english } from "../en/onboarding";

export const onboarding: typeof english = {
  step: "Schritt {{stepNumber}} von {{stepCount}}",
  next: "Weiter",
  skip: "Überspringen",
  label: {
    title: "Packungen am Code finden",
    text: "Ein barrierefreier Code ist ein QR-Code in einem Rahmen aus Punkten und Strichen. PackVoice findet diesen Rahmen aus etwa zwei Metern. Produkt-QR-Codes ohne Rahmen funktionieren aus der Nähe.",
  },
  sweep: {
    title: "Langsam schwenken",
    text: "Halten Sie das Telefon aufrecht, mit der Rückseite zum Regal. Bewegen Sie es langsam hin und her. Findet es einen Code, hören Sie die Art des Produkts und die Entfernung.",
  },
  cues: {
    title: "Dem Ticken folgen",
    text: "Das Ticken wird schneller, je näher Sie kommen, und höher, je mittiger der Code ist. Im Kopfhörer kommt es von der Seite des Codes. Ein Dauerton heißt: Er ist direkt vor Ihnen.",
  },
  details: {
    title: "Das ganze Etikett hören",
    text: "Wenn Sie den Produktnamen hören, wählen Sie Öffnen für Zutaten, Allergene und Anwendung. Um sofort vor einem Allergen gewarnt zu werden, wählen Sie es in den Einstellungen.",
  },
  history: {
    title: "Im Verlauf wiederfinden",
    text: "Jedes geöffnete Produkt wird im Verlauf gespeichert, nur auf diesem Telefon. Sie können es zu Hause erneut lesen, auch ohne Internet.",
  },
  permission: {
    title: "Kamera erlauben",
    text: "PackVoice braucht die Kamera, um Codes auf Packungen zu finden. Die Bilder bleiben auf Ihrem Telefon und werden nie gespeichert oder gesendet.",
    request: "Fortfahren",
  },
};
