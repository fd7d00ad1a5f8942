import path from "node:path";
import { describe, expect, it } from "vitest";
import { FIXTURE_DIRECTORY } from "../test/support/content-bodies";
import { runScript } from "../test/support/run-script";

const SCRIPT_NAME = "validate-content.ts";

describe("validate:content", () => {
  it("prints one line for each file, and continues after a bad one", () => {
    const names = ["missing.json", "captive-portal.html", "linkset.json", "gs1-product.jsonld"];
    const paths = names.map((name) => path.join(FIXTURE_DIRECTORY, name));
    const { results, status } = runScript(SCRIPT_NAME, "--language", "fr", ...paths);
    expect(results).toMatchObject([
      { path: paths[0], product: null, error: expect.stringMatching(/^unreadable_file: /) },
      { path: paths[1], product: null, error: expect.stringMatching(/^web_page: /) },
      { path: paths[2], error: expect.stringContaining("https://brand.example/fr/biscuits") },
      {
        product: { language: "fr" },
        allergens: { gluten: "contains", tree_nuts: "may_contain", peanuts: "free_from" },
        error: null,
      },
    ]);
    expect(status).toBe(1);
  });

  it("selects a product by --url", () => {
    const pagePath = path.join(FIXTURE_DIRECTORY, "shop-page.html");
    const { results, status } = runScript(
      SCRIPT_NAME,
      "--url",
      "https://id.example/01/9521234500032",
      pagePath,
    );
    expect([results[0].product.name, status]).toEqual(["Amandeldrank", 0]);
  });

  it("lists the languages when --language is invalid", () => {
    expect(runScript(SCRIPT_NAME, "--language", "xx", "a.json").stderr).toContain(
      "Use one of en, fr",
    );
  });
});
