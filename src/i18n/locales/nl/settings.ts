import type { settings as english } from "../en/settings";

export const settings: typeof english = {
  title: "Instellingen",
  saveFailed: "De instellingen zijn niet opgeslagen. Je wijzigingen gelden tot de app sluit.",
  sections: {
    products: "Producten",
    guidance: "Begeleiding",
    presentation: "Spraak en weergave",
    help: "Hulp",
  },
  switches: {
    cueSound: {
      label: "Geluidssignalen",
      description: "Zonder geluid wijzen trillingen de weg",
    },
    haptics: {
      label: "Trillen",
      description: "Trillen bij codes en waarschuwingen",
    },
    spokenDirections: {
      label: "Gesproken richtingen",
      description: "Zeg links, rechts, boven en onder",
    },
    autoOpen: {
      label: "Details automatisch openen",
      description: "Zodra een product is gelezen",
    },
    keepHistory: {
      label: "Geschiedenis bewaren",
      description: "Geopende producten opslaan",
    },
  },
  language: "Taal",
  systemLanguage: "Systeem",
  units: {
    label: "Afstand in",
    m: "Meter",
    ft: "Voet",
  },
  speechRate: {
    label: "Spreeksnelheid",
    normal: "Normaal",
    multiple: "{{factor}} keer normaal",
  },
  theme: {
    title: "Thema",
    system: "Systeem",
    light: "Licht",
    dark: "Donker",
    yellowOnBlack: "Geel op zwart",
    textSize: "Tekstgrootte en vette tekst volgen de instellingen van je telefoon.",
  },
  allergens: {
    title: "Allergenenwaarschuwingen",
    explanation:
      "Je hoort de gekozen allergenen direct na de productnaam. Waarschuwingen zijn gebaseerd op informatie van de fabrikant. Ook zonder waarschuwing kan een product allergenen bevatten.",
  },
  practice: "Oefenen met de signalen",
  replay: "Introductie herhalen",
  about: {
    title: "Over PackVoice",
    privacy: {
      title: "Er worden geen gegevens verzameld",
      text: "PackVoice heeft geen accounts, statistieken of advertenties. Je geschiedenis, notities en allergenen blijven op deze telefoon. Camerabeelden worden nooit opgeslagen of verstuurd.",
    },
    website: {
      title: "Wat de fabrikant ziet",
      text: "Productdetails komen van de website van de fabrikant die in de code staat. Die website ziet je netwerkadres, het product en je taal.",
    },
    information: {
      title: "Productinformatie",
      text: "PackVoice leest voor wat die website publiceert en kan niet controleren of het klopt. Hangt je gezondheid ervan af, vraag het dan aan een apotheker of de fabrikant.",
    },
    version: "Versie {{version}}",
  },
};
