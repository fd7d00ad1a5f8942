import { createSampleProduct, SAMPLE_HOST, type SampleText } from "./sample-product";

/** Contains milk, tree nuts and soy, and may contain peanuts. */
export const chocolate = createSampleProduct({
  codeId: "chocolate",
  brand: "Cocoa Quay",
  category: "food",
  texts: [
    {
      language: "en",
      name: "Hazelnut milk chocolate",
      packSize: "200 g",
      summary: "Milk chocolate with whole roasted hazelnuts.",
      ingredients:
        "Sugar, hazelnuts (22%), cocoa butter, whole milk powder, cocoa mass, emulsifier (soya lecithin), vanilla extract.",
      allergens: ["Contains milk, hazelnuts and soya", "May contain peanuts"],
      nutrition: { "Energy per 100 g": "571 kcal", Fat: "39 g", Sugars: "43 g", Protein: "8 g" },
      warnings: ["Small children can choke on whole nuts."],
    },
    {
      language: "de",
      name: "Vollmilchschokolade mit Haselnüssen",
      packSize: "200 g",
      summary: "Vollmilchschokolade mit ganzen gerösteten Haselnüssen.",
      ingredients:
        "Zucker, Haselnüsse (22 %), Kakaobutter, Vollmilchpulver, Kakaomasse, Emulgator (Sojalecithin), Vanilleextrakt.",
      allergens: ["Enthält Milch, Haselnüsse und Soja", "Kann Erdnüsse enthalten"],
      nutrition: { "Energie je 100 g": "571 kcal", Fett: "39 g", Zucker: "43 g", Eiweiß: "8 g" },
      warnings: ["Kleine Kinder können an ganzen Nüssen ersticken."],
    },
  ],
});

const englishPesto: SampleText = {
  language: "en",
  name: "Basil pesto",
  packSize: "190 g",
  ingredients: "Basil (38%), olive oil, hard cheese (milk), sunflower seeds, garlic, salt.",
  allergens: ["Contains milk"],
  storage: "Once opened, keep in the fridge and use within 5 days.",
};

const germanPesto: SampleText = {
  language: "de",
  name: "Basilikumpesto",
  packSize: "190 g",
  ingredients: "Basilikum (38 %), Olivenöl, Hartkäse (Milch), Sonnenblumenkerne, Knoblauch, Salz.",
  allergens: ["Enthält Milch"],
  storage: "Nach dem Öffnen gekühlt aufbewahren und innerhalb von 5 Tagen verbrauchen.",
};

/** The revised recipe adds tree nuts. */
export const pesto = createSampleProduct({
  codeId: "pesto",
  brand: "Orto Lieto",
  category: "food",
  texts: [englishPesto, germanPesto],
  revisedTexts: [
    {
      ...englishPesto,
      ingredients: "Basil (38%), olive oil, hard cheese (milk), cashew nuts, garlic, salt.",
      allergens: ["Contains milk", "Contains cashew nuts"],
    },
    {
      ...germanPesto,
      ingredients: "Basilikum (38 %), Olivenöl, Hartkäse (Milch), Cashewkerne, Knoblauch, Salz.",
      allergens: ["Enthält Milch", "Enthält Cashewkerne"],
    },
  ],
});

/** A GS1 Digital Link whose use-by date, 15 March 2025, has passed. GS1 prefix 952 is for examples. */
export const yoghurt = createSampleProduct({
  codeId: "09520000000011",
  brand: "Clover Dell",
  category: "food",
  label: { payload: `https://${SAMPLE_HOST}/01/09520000000011?17=250315` },
  texts: [
    {
      language: "en",
      name: "Natural yoghurt",
      packSize: "500 g",
      ingredients: "Whole milk, live cultures.",
      allergens: ["Contains milk", "Gluten-free"],
      storage: "Keep below 5 °C. Once opened, use within 3 days.",
    },
    {
      language: "de",
      name: "Naturjoghurt",
      packSize: "500 g",
      ingredients: "Vollmilch, lebende Kulturen.",
      allergens: ["Enthält Milch", "Glutenfrei"],
      storage: "Unter 5 °C lagern. Nach dem Öffnen innerhalb von 3 Tagen verbrauchen.",
    },
  ],
});

/** A GS1 Digital Link in a plain QR without a marker, best before 31 December 2035. */
export const pasta = createSampleProduct({
  codeId: "09520000000028",
  brand: "Molino Sereno",
  category: "food",
  label: { payload: `https://${SAMPLE_HOST}/01/09520000000028?15=351200`, markerCategory: null },
  texts: [
    {
      language: "en",
      name: "Penne rigate",
      packSize: "500 g",
      ingredients: "Durum wheat semolina, water.",
      allergens: ["Contains wheat (gluten)", "May contain egg"],
      usage: "Boil in salted water for 11 minutes, then drain.",
    },
    {
      language: "de",
      name: "Penne rigate",
      packSize: "500 g",
      ingredients: "Hartweizengrieß, Wasser.",
      allergens: ["Enthält Weizen (Gluten)", "Kann Ei enthalten"],
      usage: "11 Minuten in Salzwasser kochen, dann abgießen.",
    },
  ],
});

/** Its allergen section could not be read. */
export const soup = createSampleProduct({
  codeId: "soup",
  brand: "Ladle Lane",
  category: "food",
  texts: [
    {
      language: "en",
      name: "Tomato soup",
      packSize: "600 ml",
      ingredients: "Tomatoes (74%), water, onion, celery, cream, salt, basil.",
      usage: "Heat gently in a pan for 5 minutes. Do not boil.",
      unreadableSectionKey: "allergens",
    },
    {
      language: "de",
      name: "Tomatensuppe",
      packSize: "600 ml",
      ingredients: "Tomaten (74 %), Wasser, Zwiebeln, Sellerie, Sahne, Salz, Basilikum.",
      usage: "5 Minuten im Topf erwärmen. Nicht kochen.",
      unreadableSectionKey: "allergens",
    },
  ],
});

/** Only in Swedish, which has neither an interface translation nor an allergen term list. */
export const crispbread = createSampleProduct({
  codeId: "crispbread",
  brand: "Norrglänta",
  category: "food",
  texts: [
    {
      language: "sv",
      name: "Rågknäckebröd",
      packSize: "275 g",
      ingredients: "Fullkornsrågmjöl, vatten, jäst, salt.",
      allergens: ["Innehåller råg", "Kan innehålla spår av sesamfrön"],
      storage: "Förvaras torrt i rumstemperatur.",
    },
  ],
});

/** Without ingredient or allergen data. */
export const juice = createSampleProduct({
  codeId: "juice",
  brand: "Sunward Grove",
  category: "drink",
  texts: [
    {
      language: "en",
      name: "Orange juice",
      packSize: "1 litre",
      summary: "Pressed orange juice with bits.",
      nutrition: { "Energy per 100 ml": "43 kcal", Sugars: "9 g", "Vitamin C": "30 mg" },
      storage: "Once opened, keep in the fridge and drink within 4 days.",
    },
    {
      language: "de",
      name: "Orangensaft",
      packSize: "1 Liter",
      summary: "Direktsaft mit Fruchtfleisch.",
      nutrition: { "Energie je 100 ml": "43 kcal", Zucker: "9 g", "Vitamin C": "30 mg" },
      storage: "Nach dem Öffnen gekühlt aufbewahren und innerhalb von 4 Tagen trinken.",
    },
  ],
});

/** Only in English. */
export const tea = createSampleProduct({
  codeId: "tea",
  brand: "Kettle Wharf",
  category: "drink",
  texts: [
    {
      language: "en",
      name: "Earl Grey tea",
      packSize: "80 bags",
      summary: "Black tea with bergamot.",
      ingredients: "Black tea, natural bergamot flavouring (2%).",
      allergens: ["No allergens to declare"],
      usage: ["Pour boiling water over one bag.", "Brew for 3 minutes."],
    },
  ],
});
