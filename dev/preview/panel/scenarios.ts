import { DEFAULT_CONDITIONS, type Conditions } from "../conditions";

interface Scenario {
  title: string;
  /** What to do in the app, and what to expect. */
  instructions: string;
  conditions: Partial<Conditions>;
}

const { packs, distanceM, horizontalOffset, verticalOffset } = DEFAULT_CONDITIONS;

/** Every scenario starts from these, so that none depends on the one before. */
export const SCENARIO_BASE_CONDITIONS: Partial<Conditions> = {
  packs,
  distanceM,
  horizontalOffset,
  verticalOffset,
  illumination: 1,
  errorKind: null,
  isRecipeChanged: false,
};

const WITHIN_REACH = { distanceM: 0.35, horizontalOffset: 0 };

export const SCENARIOS = {
  find: {
    title: "Find a pack by sound",
    instructions: "Move closer and centre the pack: ticks get faster and higher.",
    conditions: { distanceM: 2 },
  },
  allergens: {
    title: "Allergen alert",
    instructions: "Select peanuts or milk in the app's Settings, under Allergen alerts.",
    conditions: { ...WITHIN_REACH, packs: ["chocolate"] },
  },
  useBy: {
    title: "Use-by date passed",
    instructions: "The date in the pack's code is announced with the name, and shown in Details.",
    conditions: { ...WITHIN_REACH, packs: ["yoghurt"] },
  },
  directions: {
    title: "Guidance without headphones",
    instructions:
      "In the app's Settings, turn Spoken directions on, or Cue sound off for haptic pulses. Then move the pack.",
    conditions: { horizontalOffset: 0.6 },
  },
  severalPacks: {
    title: "Several packs",
    instructions: "Try Next code, What is in view, Pause and Repeat.",
    conditions: { packs: ["oats", "juice", "oats"], distanceM: 0.65, horizontalOffset: 0 },
  },
  nothingFound: {
    title: "Nothing found",
    instructions: "Stay on Scan. One hint follows a long search.",
    conditions: { packs: [] },
  },
  dark: {
    title: "Dark cupboard",
    instructions: "Wait for the hint, then turn on the torch.",
    conditions: { ...WITHIN_REACH, illumination: 0.01 },
  },
  practice: {
    title: "Practice",
    instructions: "Open Practice from the app's Settings. It needs no pack.",
    conditions: { packs: [] },
  },
  note: {
    title: "Personal note",
    instructions: "Open the product and add a note. It is spoken at the next scan.",
    conditions: { ...WITHIN_REACH, packs: ["paracetamol"] },
  },
  recipeChange: {
    title: "Recipe change",
    instructions: "Open the product, tick New pesto recipe below, and refresh it in History.",
    conditions: { ...WITHIN_REACH, packs: ["pesto"] },
  },
  offline: {
    title: "Offline",
    instructions: "A product in History opens from its saved copy. Any other offers Retry.",
    conditions: { ...WITHIN_REACH, errorKind: "network" },
  },
} satisfies Record<string, Scenario>;
