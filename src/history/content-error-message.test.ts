import { expect, it } from "vitest";
import { createI18n } from "@/i18n/create-i18n";
import { getContentErrorMessage } from "./content-error-message";

const i18n = createI18n("en");
const NO_CONNECTION = "No connection. Product details need internet";

it.each(["network", "timeout"])("gives only the no-connection message for %s", (kind) => {
  expect(getContentErrorMessage(kind, i18n)).toBe(NO_CONNECTION);
});

it.each([
  ["not_found", "The maker’s website has no details for this product"],
  ["server_error", "There is a fault at the maker’s website"],
])("adds the cause of %s", (kind, cause) => {
  expect(getContentErrorMessage(kind, i18n)).toBe(`${NO_CONNECTION}. ${cause}`);
});

it("gives each successful response without a usable product its own message", () => {
  const kinds = [
    "web_page",
    "malformed",
    "no_product",
    "missing_name",
    "wrong_product",
    "too_large",
  ];
  const messages = kinds.map((kind) => getContentErrorMessage(kind, i18n));
  expect(new Set(messages).size).toBe(kinds.length);
  expect(messages.join()).not.toContain("No connection");
});
