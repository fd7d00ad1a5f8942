import { act, fireEvent, screen } from "expo-router/testing-library";
import { FAKE_UTTERANCE_DURATION_MS } from "../fakes/fake-outputs";
import {
  createProduct,
  createResolvedProduct,
  createScanRecord,
  createSection,
} from "../history/product-builders";
import { renderHistory } from "../history/render-history";
import { renderApp } from "../support/render-app";
import { getFocusedLabel, getReadingOrder } from "../support/screen-reader";

const PRODUCT = createProduct({
  sections: [
    createSection("ingredients", "Oats, whey.\nPacked in Leeds."),
    createSection("allergens", ["Gluten", "Milk"]),
    { key: "nutrition", title: "Nutrition", kind: "table", body: [{ label: "Fat", value: "7 g" }] },
  ],
});

async function openSavedProduct(recordOverrides = {}, options = {}, product = PRODUCT) {
  const app = await renderHistory([createScanRecord(product, recordOverrides)], options);
  await app.press(/^Rolled oats/);
  return app;
}

function typeNote(text) {
  fireEvent.changeText(screen.getByLabelText("Note"), text);
}

describe("reading order", () => {
  test("has one element for each paragraph, item and row, with focus on the name", async () => {
    const app = await openSavedProduct();
    expect(getReadingOrder()).toEqual([
      "button: Back",
      "button: Sections",
      "heading: Rolled oats",
      "text: Food, Mill Lane, 500 g",
      "text: Saved copy from 12 March 2027",
      "button: Read all",
      "button: Add note",
      "button: Refresh",
      "heading: Ingredients",
      "text: Oats, whey.",
      "text: Packed in Leeds.",
      "heading: Allergens",
      "text: Gluten",
      "text: Milk",
      "heading: Nutrition",
      "group: Fat: 7 g",
      "text: Source: packs.example.com",
    ]);
    expect(getFocusedLabel(app)).toBe("Rolled oats");
  });

  test("puts an allergen match, with the label's words, straight after the name", async () => {
    await openSavedProduct({}, { settings: { allergenAlerts: ["milk"] } });
    expect(getReadingOrder()[3]).toMatch(/^text: Contains milk\. On the label: .*whey/);
  });

  test("reaches the last line of a long product", async () => {
    const items = Array.from({ length: 200 }, (_, index) => `Step ${index + 1}`);
    await openSavedProduct({}, {}, createProduct({ sections: [createSection("usage", items)] }));
    expect(screen.getByText("Step 200")).toBeOnTheScreen();
  });

  test("says what to do when no product is open", async () => {
    await renderApp({ url: "/details" });
    expect(getReadingOrder().at(-1)).toMatch(/^text: No product is open/);
  });
});

describe("Read all", () => {
  test("speaks by text-to-speech although the screen reader is on", async () => {
    const app = await openSavedProduct();
    await app.press("Read all");
    await app.advance(20 * FAKE_UTTERANCE_DURATION_MS);
    expect(app.getSpokenTexts().slice(-3)).toEqual([
      "Nutrition",
      "Fat: 7 g",
      "Source: packs.example.com",
    ]);
    expect(app.log.speech.filter(({ channel }) => channel !== "textToSpeech")).toEqual([]);
  });

  test.each(["Stop", "Back"])("ends at %s", async (buttonName) => {
    const app = await openSavedProduct();
    await app.press("Read all");
    await app.press(buttonName);
    const expectedTexts = app.getSpokenTexts();
    await app.advance(20 * FAKE_UTTERANCE_DURATION_MS);
    expect(app.getSpokenTexts()).toEqual(expectedTexts);
  });

  test("ends when a fetch changes the allergens of the copy being read", async () => {
    const app = await renderApp({ url: "/details" });
    const { details } = app.model;
    act(() => details.showScannedProduct(createResolvedProduct({ isSavedCopy: true })));
    await app.press("Read all");
    const changes = { allergens: true, warnings: false };
    act(() => details.updateScannedProduct(createResolvedProduct({ product: PRODUCT, changes })));
    expect(screen.getByRole("button", { name: "Read all" })).toBeOnTheScreen();
  });
});

describe("the jump list", () => {
  test("lists the sections", async () => {
    const app = await openSavedProduct();
    await app.press("Sections");
    expect(getReadingOrder()).toEqual([
      "heading: Jump to section",
      "button: Ingredients",
      "button: Allergens",
      "button: Nutrition",
      "button: Close",
    ]);
  });

  test.each([
    ["Nutrition", "Nutrition"],
    ["Close", "Sections"],
  ])("moves focus after %s to %s", async (buttonName, expectedLabel) => {
    const app = await openSavedProduct();
    await app.press("Sections");
    await app.press(buttonName);
    expect(getFocusedLabel(app)).toBe(expectedLabel);
  });
});

describe("the note editor", () => {
  async function openEditor(recordOverrides = {}) {
    const app = await openSavedProduct(recordOverrides);
    await app.press(/^(Add|Edit) note$/);
    return app;
  }

  test("saves a note, which Details and then History show", async () => {
    const app = await openEditor();
    typeNote("For porridge");
    await app.press("Save");
    expect(getReadingOrder()).toContain("text: Your note: For porridge");
    await app.press("Back");
    expect(getReadingOrder().at(-1)).toContain("Your note: For porridge");
  });

  test("removes a note that is saved empty", async () => {
    const app = await openEditor({ note: "Top shelf" });
    typeNote("");
    await app.press("Save");
    expect(app.getSpokenTexts()).toEqual(["Note removed"]);
    expect(getFocusedLabel(app)).toBe("Add note");
  });

  test("asks before it discards typed text", async () => {
    const app = await openEditor();
    typeNote("For porridge");
    await app.press("Cancel");
    expect(getReadingOrder()[0]).toBe("heading: Discard your changes?");
    await app.press("Keep editing");
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("For porridge");
  });

  test("keeps the text when saving fails", async () => {
    const app = await openEditor();
    app.storage.setFailure(({ method }) => method === "setItem");
    typeNote("For porridge");
    await app.press("Save");
    expect(getReadingOrder()).toContainEqual(expect.stringMatching(/^text: Could not save/));
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("For porridge");
  });

  test("is absent with Keep history off", async () => {
    await openSavedProduct({}, { settings: { keepHistory: false } });
    expect(getReadingOrder()).not.toContain("button: Add note");
  });
});

describe("Refresh", () => {
  test("replaces the saved copy, and warns of changed allergens", async () => {
    const app = await openSavedProduct();
    await app.press("Refresh");
    expect(getReadingOrder()[3]).toMatch(/^text: The allergen information has changed/);
    expect(getReadingOrder()).not.toContain("text: Saved copy from 12 March 2027");
  });

  test("keeps the saved copy when it fails", async () => {
    const app = await openSavedProduct();
    app.contentClient.setConditions({ errorKind: "network" });
    await app.press("Refresh");
    expect(getReadingOrder()).toEqual(
      expect.arrayContaining([
        "text: Saved copy from 12 March 2027",
        "text: No connection. Product details need internet",
      ]),
    );
  });
});

test("a change warning leaves History once Details has shown it", async () => {
  const app = await openSavedProduct({ unseenChanges: { allergens: false, warnings: true } });
  expect(getReadingOrder()[3]).toBe("text: The warnings have changed since you saved this product");
  await app.press("Back");
  expect(getReadingOrder().at(-1)).toBe("button: Rolled oats. Food, 3 days ago");
});
