import { z } from "zod";
import { CATEGORY_KEYS } from "@/label-format/category";
import { ALLERGEN_KEYS, ALLERGEN_LEVELS } from "./allergen";

/** Section keys that the app understands. A host may use others. */
export const SECTION_KEYS = [
  "summary",
  "ingredients",
  "allergens",
  "nutrition",
  "usage",
  "storage",
  "warnings",
  "recycling",
  "contact",
] as const;

export type SectionKey = (typeof SECTION_KEYS)[number];

const sectionHeader = { key: z.string(), title: z.string() };

const sectionFields = {
  ...sectionHeader,
  /** Primary language subtag of the body, when it is not the product's. */
  language: z.string().optional(),
};

const sectionSchema = z.discriminatedUnion("kind", [
  z.object({ ...sectionFields, kind: z.literal("text"), body: z.string() }),
  z.object({
    ...sectionFields,
    kind: z.literal("list"),
    body: z.array(z.string()),
    /** How many leading items are the app's wording of structured data, not the host's text. */
    generatedItemCount: z.number().optional(),
  }),
  z.object({
    ...sectionFields,
    kind: z.literal("table"),
    body: z.array(z.object({ label: z.string(), value: z.string() })),
  }),
]);

/** The normalised product: the output of every response parser, and the stored form. */
export const productInfoSchema = z.object({
  codeId: z.string(),
  /** Lower-case primary language subtag of the content. */
  language: z.string(),
  /** Set when ingredient or allergen text has no declared or recognisable language. */
  isLanguageAssumed: z.literal(true).optional(),
  name: z.string(),
  /** Empty when the host gives none, as is `packSize`. */
  brand: z.string(),
  category: z.enum(CATEGORY_KEYS),
  packSize: z.string(),
  /** Keys can repeat. */
  sections: z.array(sectionSchema),
  updatedAt: z.string().nullable(),
  /** Structured allergen statements, when the host gives any. */
  declaredAllergens: z
    .array(z.object({ allergen: z.enum(ALLERGEN_KEYS), level: z.enum(ALLERGEN_LEVELS) }))
    .optional(),
  /** Sections whose body, or part of it, could not be read, when there are any. Details reports each. */
  unreadableSections: z.array(z.object(sectionHeader)).optional(),
});

export type Section = z.infer<typeof sectionSchema>;
export type ProductInfo = z.infer<typeof productInfoSchema>;
