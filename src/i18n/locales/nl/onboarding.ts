import type { onboarding as english } from "../en/onboarding";

export const onboarding: typeof english = {
  step: "Stap {{stepNumber}} van {{stepCount}}",
  next: "Volgende",
  skip: "Overslaan",
  label: {
    title: "Vind verpakkingen via hun code",
    text: "Een toegankelijke code is een QR-code in een rand van stippen en strepen. PackVoice vindt die rand tot op ongeveer twee meter. Zonder die rand werkt de QR-code van een product van dichtbij.",
  },
  sweep: {
    title: "Beweeg langzaam",
    text: "Houd de telefoon rechtop, met de achterkant naar het schap. Beweeg hem langzaam heen en weer. Vindt hij een code, dan hoor je het soort product en de afstand.",
  },
  cues: {
    title: "Volg de tikken",
    text: "De tikken worden sneller als je dichterbij komt, en hoger als de code het midden nadert. Met een koptelefoon komen ze van de kant van de code. Een aanhoudende toon betekent dat de code recht voor je is.",
  },
  details: {
    title: "Beluister het hele etiket",
    text: "Hoor je de naam van het product, kies dan Openen voor ingrediënten, allergenen en gebruik. Wil je meteen een waarschuwing voor een allergeen, kies het dan in Instellingen.",
  },
  history: {
    title: "Vind het terug in Geschiedenis",
    text: "Elk product dat je opent wordt opgeslagen in Geschiedenis, alleen op deze telefoon. Je kunt het thuis opnieuw lezen, ook zonder internet.",
  },
  permission: {
    title: "Sta de camera toe",
    text: "PackVoice heeft de camera nodig om codes op verpakkingen te vinden. Beelden blijven op je telefoon en worden nooit opgeslagen of verstuurd.",
    request: "Doorgaan",
  },
};
