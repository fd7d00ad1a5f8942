import { expect, test } from "vitest";
import { parsePayload } from "@/label-format/payload";
import { productInfoSchema } from "@/product/product-info";
import { createFakeClock } from "./fake-clock";
import { SAMPLE_LABELS, SAMPLE_PRODUCTS } from "../samples/sample-catalog";
import { createFakeContentClient } from "./fake-content-client";

function startRequest({ label = SAMPLE_LABELS.oats, language = "en", ...conditions } = {}) {
  const clock = createFakeClock();
  const client = createFakeContentClient({ clock });
  const controller = new AbortController();
  client.setConditions(conditions);
  const outcome = client
    .fetchProduct({ code: parsePayload(label.payload), language, signal: controller.signal })
    .catch((error) => error);
  return { clock, controller, outcome };
}

test.each(Object.entries(SAMPLE_PRODUCTS))("serves a valid product for %s", async (_, label) => {
  const product = productInfoSchema.parse(await startRequest({ label }).outcome);
  expect(product.codeId).toBe(parsePayload(label.payload).codeId);
});

test.each([
  ["oats", "de"],
  ["tea", "en"],
  ["crispbread", "sv"],
])("answers a German request for %s in %s", async (key, expectedLanguage) => {
  const product = await startRequest({ label: SAMPLE_LABELS[key], language: "de" }).outcome;
  expect(product.language).toBe(expectedLanguage);
});

test("serves the revised recipe after a recipe change", async () => {
  const { outcome } = startRequest({ label: SAMPLE_LABELS.pesto, isRecipeChanged: true });
  expect(await outcome).toEqual(SAMPLE_PRODUCTS.pesto.revisedTranslations[0]);
});

test("rejects an unlisted code with not_found", async () => {
  expect((await startRequest({ label: SAMPLE_LABELS.unlisted }).outcome).kind).toBe("not_found");
});

test("rejects with the configured error kind", async () => {
  expect((await startRequest({ errorKind: "network" }).outcome).kind).toBe("network");
});

test("times out after 10 s when the delay is longer", async () => {
  const { clock, outcome } = startRequest({ delayMs: 60_000 });
  await clock.advance(10_000);
  expect((await outcome).kind).toBe("timeout");
});

test("rejects with aborted during the delay", async () => {
  const { controller, outcome } = startRequest({ delayMs: 5000 });
  controller.abort();
  expect((await outcome).kind).toBe("aborted");
});
