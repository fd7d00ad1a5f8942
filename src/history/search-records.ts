import type { i18n as I18n } from "i18next";
import { foldText } from "@/i18n/fold-text";
import { CATEGORY_KEYS } from "@/label-format/category";
import type { ScanRecord } from "./scan-record";

/** Letters that Unicode does not decompose, and the apostrophe that phone keyboards type. */
const SUBSTITUTIONS: Record<string, string> = { ø: "o", ł: "l", "’": "'" };

function normalizeText(text: string): string {
  return foldText(text).replace(/[øł’]/g, (character) => SUBSTITUTIONS[character]);
}

const searchTexts = new WeakMap<ScanRecord, string>();

function getSearchText(record: ScanRecord): string {
  const text = searchTexts.get(record) ?? normalizeText(`${record.productName} ${record.note}`);
  searchTexts.set(record, text);
  return text;
}

/** Returns the records whose name, note or translated category has every word of `query`. */
export function searchRecords(
  records: readonly ScanRecord[],
  query: string,
  i18n: I18n,
): readonly ScanRecord[] {
  const words = normalizeText(query).match(/\S+/g);
  if (words === null) return records;
  const categoryNames = new Map(
    CATEGORY_KEYS.map((key) => [key, normalizeText(i18n.t(`common.categories.${key}`))]),
  );
  return records.filter((record) => {
    const text = `${getSearchText(record)} ${categoryNames.get(record.category)}`;
    return words.every((word) => text.includes(word));
  });
}
