import type { i18n as I18n } from "i18next";
import type { ProductChanges } from "./product-changes";
import { createNotice, type ProductNotice } from "./product-notice";

export function getChangeNotices(changes: ProductChanges, i18n: I18n): ProductNotice[] {
  return (["allergens", "warnings"] as const)
    .filter((part) => changes[part])
    .map((part) => createNotice(`${part}_changed`, "warning", i18n.t(`details.changed.${part}`)));
}
