import type { i18n as I18n } from "i18next";
import type { ProductNotice } from "@/history/product-notice";
import type { ResolvedProduct } from "@/history/product-resolution";
import type { Utterance } from "@/services/services";
import { getDisplayedSections, getLineText, type DisplayedSection } from "./displayed-sections";
import { getProductNotices, type NoticeContext } from "./product-notices";

/** Everything that Details shows, in order. Read all speaks the same content. */
export interface DetailsContent {
  name: Utterance;
  /** Notices of `danger` or `warning` severity, which come straight after the name. */
  warnings: ProductNotice[];
  /** Category, brand and pack size, where the product has them. */
  descriptors: Utterance[];
  infoNotices: ProductNotice[];
  sections: DisplayedSection[];
  source: string;
}

export interface ReadingStep {
  utterance: Utterance;
  /** Index in `DetailsContent.sections`, or null outside the sections. */
  sectionIndex: number | null;
}

export function createDetailsContent(
  resolved: ResolvedProduct,
  context: NoticeContext,
): DetailsContent {
  const { i18n } = context;
  const { product, code } = resolved;
  const { language } = product;
  const notices = getProductNotices(resolved, context);
  const descriptors = [
    { text: i18n.t(`common.categories.${product.category}`), language: i18n.language },
    { text: product.brand, language },
    { text: product.packSize, language },
  ];
  return {
    name: { text: product.name, language },
    warnings: notices.filter(({ severity }) => severity !== "info"),
    descriptors: descriptors.filter(({ text }) => text !== ""),
    infoNotices: notices.filter(({ severity }) => severity === "info"),
    sections: getDisplayedSections(product, i18n),
    source: i18n.t("details.source", { host: code.host }),
  };
}

function getSectionUtterances(section: DisplayedSection, appLanguage: string): Utterance[] {
  const lines = section.lines.map((line) => ({
    text: getLineText(line),
    language: line.kind === "warning" ? appLanguage : section.language,
  }));
  return [section.title, ...lines];
}

function createSteps(utterances: Utterance[], sectionIndex: number | null): ReadingStep[] {
  return utterances.map((utterance) => ({ utterance, sectionIndex }));
}

export function getReadingSteps(content: DetailsContent, i18n: I18n): ReadingStep[] {
  const { language } = i18n;

  function getNoticeUtterances({ text, matchedTerms }: ProductNotice): Utterance[] {
    if (matchedTerms.length === 0) return [{ text, language }];
    return [
      { text, language },
      { text: i18n.t("details.matchedTerms"), language },
      { text: matchedTerms.join(", "), language: content.name.language },
    ];
  }

  const introduction = [
    content.name,
    ...content.warnings.flatMap(getNoticeUtterances),
    ...content.descriptors,
    ...content.infoNotices.flatMap(getNoticeUtterances),
  ];
  return [
    ...createSteps(introduction, null),
    ...content.sections.flatMap((section, index) =>
      createSteps(getSectionUtterances(section, language), index),
    ),
    ...createSteps([{ text: content.source, language }], null),
  ];
}
