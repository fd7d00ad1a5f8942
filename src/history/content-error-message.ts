import type { i18n as I18n } from "i18next";
import type { ContentErrorKind } from "@/product/content-error";

/** Returns what the user is told about a failed fetch, without a final full stop. */
export function getContentErrorMessage(kind: ContentErrorKind, { t }: I18n): string {
  switch (kind) {
    case "aborted":
    case "network":
    case "timeout":
      return t("history.contentError.noConnection");
    case "not_found":
    case "server_error":
    case "too_many_requests":
    case "unsafe_url":
      return `${t("history.contentError.noConnection")}. ${t(`history.contentError.${kind}`)}`;
    case "web_page":
    case "malformed":
    case "no_product":
    case "missing_name":
    case "wrong_product":
    case "too_large":
      return t(`history.contentError.${kind}`);
  }
}
