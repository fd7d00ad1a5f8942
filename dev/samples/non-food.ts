import { createSampleProduct } from "./sample-product";

export const detergent = createSampleProduct({
  codeId: "detergent",
  brand: "Brightfold",
  category: "household",
  label: { widthMm: 35 },
  texts: [
    {
      language: "en",
      name: "Laundry liquid",
      packSize: "1.5 litres",
      summary: "Liquid detergent for coloured laundry. 30 washes.",
      usage: { "Lightly soiled": "35 ml", "Normally soiled": "50 ml", "Heavily soiled": "75 ml" },
      warnings: [
        "Causes serious eye irritation.",
        "Keep out of reach of children.",
        "If swallowed, call a poison centre or a doctor.",
      ],
      recycling: "Plastic bottle. Rinse, replace the cap and recycle.",
    },
    {
      language: "de",
      name: "Flüssigwaschmittel",
      packSize: "1,5 Liter",
      summary: "Waschmittel für Buntwäsche. 30 Waschladungen.",
      usage: {
        "Leicht verschmutzt": "35 ml",
        "Normal verschmutzt": "50 ml",
        "Stark verschmutzt": "75 ml",
      },
      warnings: [
        "Verursacht schwere Augenreizung.",
        "Darf nicht in die Hände von Kindern gelangen.",
        "Bei Verschlucken Giftinformationszentrum oder Arzt anrufen.",
      ],
      recycling: "Kunststoffflasche. Ausspülen und mit Deckel entsorgen.",
    },
  ],
});

export const shampoo = createSampleProduct({
  codeId: "shampoo",
  brand: "Fernhollow",
  category: "personal_care",
  texts: [
    {
      language: "en",
      name: "Gentle shampoo",
      packSize: "400 ml",
      ingredients: "Aqua, coco-glucoside, glycerin, sweet almond oil, citric acid, parfum.",
      usage: "Massage into wet hair, then rinse.",
      warnings: ["If it gets into your eyes, rinse them with water."],
    },
    {
      language: "de",
      name: "Mildes Shampoo",
      packSize: "400 ml",
      ingredients: "Aqua, Coco-Glucoside, Glycerin, Mandelöl, Zitronensäure, Parfum.",
      usage: "Ins nasse Haar einmassieren und ausspülen.",
      warnings: ["Bei Augenkontakt mit Wasser ausspülen."],
    },
    {
      language: "fr",
      name: "Shampooing doux",
      packSize: "400 ml",
      ingredients: "Aqua, coco-glucoside, glycérine, huile d'amande douce, acide citrique, parfum.",
      usage: "Masser sur cheveux mouillés, puis rincer.",
      warnings: ["En cas de contact avec les yeux, rincer à l'eau."],
    },
  ],
});

export const paracetamol = createSampleProduct({
  codeId: "paracetamol",
  brand: "Aldermoor Health",
  category: "medicine",
  label: { widthMm: 20 },
  texts: [
    {
      language: "en",
      name: "Paracetamol 500 mg tablets",
      packSize: "16 tablets",
      summary: "For mild to moderate pain and fever. Sample text, not medical advice.",
      ingredients: "Paracetamol 500 mg, maize starch, povidone, stearic acid.",
      usage: {
        "Adult dose": "1 tablet with water",
        "Time between doses": "At least 6 hours",
        "Most in 24 hours": "4 tablets",
      },
      storage: "Store below 25 °C, out of the sight and reach of children.",
      warnings: [
        "Do not take anything else that contains paracetamol.",
        "Talk to a doctor at once if you take too much, even if you feel well.",
      ],
    },
    {
      language: "de",
      name: "Paracetamol 500 mg Tabletten",
      packSize: "16 Tabletten",
      summary: "Bei leichten bis mäßigen Schmerzen und Fieber. Beispieltext, kein ärztlicher Rat.",
      ingredients: "Paracetamol 500 mg, Maisstärke, Povidon, Stearinsäure.",
      usage: {
        "Dosis für Erwachsene": "1 Tablette mit Wasser",
        "Abstand zwischen Einnahmen": "Mindestens 6 Stunden",
        "Höchstens in 24 Stunden": "4 Tabletten",
      },
      storage: "Unter 25 °C und für Kinder unzugänglich aufbewahren.",
      warnings: [
        "Nicht zusammen mit anderen Mitteln einnehmen, die Paracetamol enthalten.",
        "Bei Überdosierung sofort ärztlichen Rat einholen, auch ohne Beschwerden.",
      ],
    },
  ],
});

export const batteries = createSampleProduct({
  codeId: "batteries",
  brand: "Voltwick",
  category: "other",
  texts: [
    {
      language: "en",
      name: "AA batteries",
      packSize: "8 batteries",
      summary: "Alkaline batteries, 1.5 volts. Not rechargeable.",
      usage: "The end with the raised bump is positive.",
      warnings: ["Do not open, recharge or burn."],
      recycling: "Take used batteries to a collection point.",
    },
    {
      language: "de",
      name: "AA-Batterien",
      packSize: "8 Stück",
      summary: "Alkalibatterien, 1,5 Volt. Nicht wiederaufladbar.",
      usage: "Das Ende mit der Erhebung ist der Pluspol.",
      warnings: ["Nicht öffnen, aufladen oder verbrennen."],
      recycling: "Leere Batterien bei einer Sammelstelle abgeben.",
    },
  ],
});
