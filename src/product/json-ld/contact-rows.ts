import { getWording } from "../content-language";
import { getIdentifiers, getNodes, type DataNode, type DataValue } from "./data-node";
import { getTexts, getValueText, selectLine } from "./localized-text";
import type { TableContent } from "./nutrition-rows";

const ORGANIZATION_PROPERTIES = ["manufacturer", "brandowner", "customersupportcentre"];
const ADDRESS_PROPERTIES = ["streetaddress", "postalcode", "addresslocality", "addresscountry"];

export function readContactRows(product: DataNode, language: string): TableContent {
  const labels = getWording(language).contact;
  const organizations = ORGANIZATION_PROPERTIES.flatMap((name) => getNodes(product, name));
  const contacts = organizations.flatMap((node) => [node].concat(getNodes(node, "contactpoint")));

  function formatAddress(address: DataValue): string {
    if (address.kind === "literal") return address.text;
    return getTexts(address, ...ADDRESS_PROPERTIES)
      .map((text) => selectLine([text], language))
      .join(", ");
  }

  function listContactValues(name: string): string[] {
    return contacts
      .flatMap((contact) => getIdentifiers(contact, name))
      .map((text) => text.replace(/^(?:tel|mailto):/i, ""));
  }

  const names = ORGANIZATION_PROPERTIES.flatMap((name) => product.getValues(name)).map(
    getValueText,
  );
  const addresses = contacts.flatMap((contact) => contact.getValues("address"));
  const valuesByLabel: [string, string[]][] = [
    [labels.name, [selectLine(names, language)]],
    [labels.address, addresses.map(formatAddress)],
    [labels.telephone, listContactValues("telephone")],
    [labels.email, listContactValues("email")],
    [labels.website, listContactValues("url")],
  ];
  const rows = valuesByLabel.flatMap(([label, values]) =>
    [...new Set(values)].filter((value) => value !== "").map((value) => ({ label, value })),
  );
  return { rows, isComplete: true };
}
