export const settings = {
  title: "Settings",
  saveFailed: "Settings could not be saved. Your changes last until the app closes.",
  sections: {
    products: "Products",
    guidance: "Guidance",
    presentation: "Speech and display",
    help: "Help",
  },
  switches: {
    cueSound: {
      label: "Cue sound",
      description: "When off, vibration guides you",
    },
    haptics: {
      label: "Haptics",
      description: "Vibrate for codes and alerts",
    },
    spokenDirections: {
      label: "Spoken directions",
      description: "Say left, right, up and down",
    },
    autoOpen: {
      label: "Auto-open details",
      description: "As soon as a product is read",
    },
    keepHistory: {
      label: "Keep history",
      description: "Save the products that you open",
    },
  },
  language: "Language",
  systemLanguage: "System",
  units: {
    label: "Distance units",
    m: "Metres",
    ft: "Feet",
  },
  speechRate: {
    label: "Speech rate",
    normal: "Normal",
    multiple: "{{factor}} times normal",
  },
  theme: {
    title: "Theme",
    system: "System",
    light: "Light",
    dark: "Dark",
    yellowOnBlack: "Yellow on black",
    textSize: "Text size and bold text follow your phone’s settings.",
  },
  allergens: {
    title: "Allergen alerts",
    explanation:
      "Hear these straight after a product’s name. Alerts rely on the maker’s information. Even without an alert, a product may contain allergens.",
  },
  practice: "Practise the cues",
  replay: "Replay onboarding",
  about: {
    title: "About PackVoice",
    privacy: {
      title: "No data is collected",
      text: "PackVoice has no accounts, analytics or adverts. Your history, notes and allergens stay on this phone. Camera pictures are never saved or sent.",
    },
    website: {
      title: "What the maker sees",
      text: "Product details come from the maker’s website, which the code names. That website sees your network address, the product and your language.",
    },
    information: {
      title: "Product information",
      text: "PackVoice reads out what that website publishes, and cannot check that it is right. If your health depends on it, ask a pharmacist or the maker.",
    },
    version: "Version {{version}}",
  },
};
