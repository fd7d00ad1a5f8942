import type { CategoryKey } from "@/label-format/category";
import type { WidthClassMm } from "@/label-format/codebook";
import { SECTION_KEYS } from "@/product/product-info";
import type { ProductInfo, Section, SectionKey } from "@/product/product-info";

/** Reserved for documentation by RFC 2606, so no sample names a real host. */
export const SAMPLE_HOST = "packs.example.com";

/** A printed QR code. */
export interface SampleLabel {
  payload: string;
  /** The category in the marker. Null for a plain QR without a marker. */
  markerCategory: CategoryKey | null;
  widthMm: WidthClassMm;
}

export interface SampleProduct extends SampleLabel {
  codeId: string;
  /** One per language that the host has. The first is printed on the pack. */
  translations: ProductInfo[];
  /** Served in place of `translations` after a recipe change. */
  revisedTranslations?: ProductInfo[];
}

// prettier-ignore
const SECTION_TITLES = {
  en: ["Summary", "Ingredients", "Allergens", "Nutrition", "Usage", "Storage", "Warnings", "Recycling", "Manufacturer contact"],
  de: ["Überblick", "Zutaten", "Allergene", "Nährwerte", "Verwendung", "Aufbewahrung", "Warnhinweise", "Entsorgung", "Kontakt zum Hersteller"],
  fr: ["Résumé", "Ingrédients", "Allergènes", "Valeurs nutritionnelles", "Utilisation", "Conservation", "Avertissements", "Recyclage", "Contact du fabricant"],
  it: ["Riepilogo", "Ingredienti", "Allergeni", "Valori nutrizionali", "Modo d'uso", "Conservazione", "Avvertenze", "Riciclo", "Contatti del produttore"],
  es: ["Resumen", "Ingredientes", "Alérgenos", "Información nutricional", "Modo de empleo", "Conservación", "Advertencias", "Reciclaje", "Contacto del fabricante"],
  nl: ["Samenvatting", "Ingrediënten", "Allergenen", "Voedingswaarde", "Gebruik", "Bewaren", "Waarschuwingen", "Recycling", "Contact met de fabrikant"],
  pt: ["Resumo", "Ingredientes", "Alergénios", "Informação nutricional", "Utilização", "Conservação", "Avisos", "Reciclagem", "Contacto do fabricante"],
  sv: ["Översikt", "Ingredienser", "Allergener", "Näringsvärde", "Användning", "Förvaring", "Varningar", "Återvinning", "Kontakt"],
};

/** A string is a text section, an array a list, and an object a table of label and value. */
type SectionBody = string | string[] | Record<string, string>;

export interface SampleText extends Partial<Record<SectionKey, SectionBody>> {
  language: keyof typeof SECTION_TITLES;
  name: string;
  packSize: string;
  unreadableSectionKey?: SectionKey;
}

interface SampleDefinition {
  codeId: string;
  brand: string;
  category: CategoryKey;
  /** Overrides the default: an `/aqr/` URL in a 25 mm label with a marker. */
  label?: Partial<SampleLabel>;
  texts: SampleText[];
  revisedTexts?: SampleText[];
}

function createSectionHeader(text: SampleText, key: SectionKey) {
  return { key, title: SECTION_TITLES[text.language][SECTION_KEYS.indexOf(key)] };
}

function createSections(text: SampleText): Section[] {
  return SECTION_KEYS.flatMap((key): Section[] => {
    const body = text[key];
    if (body === undefined) return [];
    const header = createSectionHeader(text, key);
    if (typeof body === "string") return [{ ...header, kind: "text", body }];
    if (Array.isArray(body)) return [{ ...header, kind: "list", body }];
    const rows = Object.entries(body).map(([label, value]) => ({ label, value }));
    return [{ ...header, kind: "table", body: rows }];
  });
}

export function createSampleProduct(definition: SampleDefinition): SampleProduct {
  const { codeId, brand, category } = definition;

  function createProductInfo(text: SampleText): ProductInfo {
    const { language, name, packSize, unreadableSectionKey } = text;
    return {
      codeId,
      language,
      name,
      brand,
      category,
      packSize,
      sections: createSections(text),
      updatedAt: "2026-05-01T09:00:00.000Z",
      ...(unreadableSectionKey && {
        unreadableSections: [createSectionHeader(text, unreadableSectionKey)],
      }),
    };
  }

  return {
    codeId,
    payload: `https://${SAMPLE_HOST}/aqr/${codeId}`,
    markerCategory: category,
    widthMm: 25,
    ...definition.label,
    translations: definition.texts.map(createProductInfo),
    revisedTranslations: definition.revisedTexts?.map(createProductInfo),
  };
}
