import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { beforeAll, expect, test } from "vitest";
import { SAMPLE_LABELS, SAMPLE_PRODUCTS } from "../../dev/samples/sample-catalog";
import { runOnHermes } from "../../scripts/hermes/run-on-hermes";
import { FIXTURE_DIRECTORY } from "../support/content-bodies";
import { parseSamples } from "./parse-samples";

const BUNDLE_TIMEOUT_MS = 180_000;

const UNUSUAL_PAYLOADS = [
  " HTTP://Brand.Example/AQR/Item_1/?w=40&c=drink#top\n",
  "https://müsli.example/aqr/1",
  "https://ｂｒａｎｄ.example/aqr/1",
  "https://brand.example/01/09506000134352/10/AB%2F1?17=270200",
  "https://brand.example/01/09506000134353",
  "https://brand.example/aqr/%E0%A4%A",
  "https://user@brand.example/aqr/1",
];

/** These depend on the engine's case mapping, normalisation and regular expressions. */
const UNUSUAL_INGREDIENTS = {
  en: "Wheat ﬂour, ＭＩＬＫ, coconut milk, Milik. Gluten-free oats. May contain nuts 🥜.",
  fr: "ŒUFS, ble\u0301, céleri. Sans arachides.",
  de: "HASELNÜSSE, Voll\u00admilchpulver, WEIẞER SENF. Kann Spuren von Sesam enthalten.",
  pl: "Mąka pszenna, cukier, mleko",
};

function createProduct(language, body) {
  const sections = [{ key: "ingredients", title: "Ingredients", kind: "text", body }];
  return { ...SAMPLE_PRODUCTS.juice.translations[0], language, sections };
}

function createBody(fields) {
  return Buffer.from(JSON.stringify({ ...SAMPLE_PRODUCTS.juice.translations[0], ...fields }));
}

const samples = {
  payloads: [...Object.values(SAMPLE_LABELS).map(({ payload }) => payload), ...UNUSUAL_PAYLOADS],
  bodies: [
    ...readdirSync(FIXTURE_DIRECTORY).map((name) =>
      readFileSync(path.join(FIXTURE_DIRECTORY, name)),
    ),
    createBody({ name: "<b>Cre\u0300me</b> &amp; lait 🥛" }),
    ...["2027-01-05", "2027-01-05 09:00", "2027-01-05T09:00:00+0100", "5 Jan 2027"].map(
      (updatedAt) => createBody({ updatedAt }),
    ),
    createBody({}).subarray(0, 40),
  ],
  products: [
    ...Object.values(SAMPLE_PRODUCTS).flatMap(({ translations }) => translations),
    ...Object.entries(UNUSUAL_INGREDIENTS).map(([language, text]) => createProduct(language, text)),
  ],
};

let hermesResults;
let nodeResults;

beforeAll(async () => {
  const modulePath = path.join(__dirname, "parse-samples.ts");
  hermesResults = await runOnHermes({ modulePath, entry: parseSamples, input: samples });
  nodeResults = await parseSamples(samples);
}, BUNDLE_TIMEOUT_MS);

test("Hermes parses payloads as Node does", () => {
  expect(hermesResults.codes).toEqual(nodeResults.codes);
});

test("Hermes parses response bodies as Node does", () => {
  expect(hermesResults.contents).toEqual(nodeResults.contents);
});

test("Hermes finds the allergens that Node finds", () => {
  expect(hermesResults.allergenReports).toEqual(nodeResults.allergenReports);
});
