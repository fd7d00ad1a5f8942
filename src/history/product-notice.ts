import type { i18n as I18n } from "i18next";

export type NoticeKind =
  | "allergen_contains"
  | "allergen_may_contain"
  | "allergen_unchecked"
  | "allergen_free_from"
  | "allergen_not_mentioned"
  | "use_by_passed"
  | "use_by"
  | "best_before"
  | "allergens_changed"
  | "warnings_changed"
  | "other_host"
  | "note"
  | "saved_copy"
  | "fallback_language";

/** A sentence that accompanies a product's name. A product has at most one of each kind. */
export interface ProductNotice {
  kind: NoticeKind;
  severity: "danger" | "warning" | "info";
  /** In the app's language, without a final full stop. */
  text: string;
  /** The label's words that gave an allergen match, in the content's language. */
  matchedTerms: string[];
  /** False for what only Details shows and Read all speaks. */
  isSpokenWithName: boolean;
}

export function createNotice(
  kind: NoticeKind,
  severity: ProductNotice["severity"],
  text: string,
): ProductNotice {
  return { kind, severity, text, matchedTerms: [], isSpokenWithName: true };
}

export function createDetailsOnlyNotice(kind: NoticeKind, text: string): ProductNotice {
  return { ...createNotice(kind, "info", text), isSpokenWithName: false };
}

export function isAllergenMatch({ kind }: ProductNotice): boolean {
  return kind === "allergen_contains" || kind === "allergen_may_contain";
}

export function getNoteNotices(note: string, i18n: I18n): ProductNotice[] {
  return note === "" ? [] : [createNotice("note", "info", i18n.t("details.note.text", { note }))];
}
