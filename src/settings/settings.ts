import { z } from "zod";
import { LANGUAGES } from "@/i18n/language";
import { ALLERGEN_KEYS } from "@/product/allergen";

export const SPEECH_RATE_RANGE = { min: 0.5, max: 2, step: 0.25 } as const;
export const LANGUAGE_OPTIONS = ["system", ...LANGUAGES] as const;
export const UNIT_OPTIONS = ["m", "ft"] as const;
export const THEME_OPTIONS = ["system", "light", "dark", "yellowOnBlack"] as const;

/** Keeps the known keys, so that one invalid entry does not switch off the other alerts. */
const allergenSelectionSchema = z
  .array(z.unknown())
  .transform((storedKeys) => ALLERGEN_KEYS.filter((key) => storedKeys.includes(key)));

/** Each setting falls back to its default on its own. */
export const settingsSchema = z.object({
  language: z.enum(LANGUAGE_OPTIONS).catch("system"),
  units: z.enum(UNIT_OPTIONS).catch("m"),
  theme: z.enum(THEME_OPTIONS).catch("system"),
  cueSound: z.boolean().catch(true),
  haptics: z.boolean().catch(true),
  spokenDirections: z.boolean().catch(false),
  speechRate: z.number().min(SPEECH_RATE_RANGE.min).max(SPEECH_RATE_RANGE.max).catch(1),
  autoOpen: z.boolean().catch(false),
  keepHistory: z.boolean().catch(true),
  allergenAlerts: allergenSelectionSchema.catch([]),
  onboardingDone: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;
export type DistanceUnits = Settings["units"];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
