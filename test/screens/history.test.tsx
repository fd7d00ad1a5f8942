import { fireEvent, screen } from "expo-router/testing-library";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { createFakeStorage } from "../fakes/fake-storage";
import {
  createNumberedRecords,
  createProduct,
  createScanRecord,
  createSection,
} from "../history/product-builders";
import { performRowAction, renderHistory } from "../history/render-history";
import { getFocusedLabel, getReadingOrder } from "../support/screen-reader";

const EMPTY_TEXT = "No scanned products yet. Scan a code to save it here.";
const OATS = createScanRecord(createProduct(), { lastScannedAt: "2027-03-15T09:00:00.000Z" });
const TEA = createScanRecord(createProduct({ codeId: "tea", name: "Thé vert", category: "drink" }));
const PESTO = createScanRecord(
  createProduct({
    codeId: "pesto",
    name: "Basil pesto",
    sections: [createSection("allergens", ["Contains eggs"])],
  }),
  { lastScannedAt: "2027-03-14T09:00:00.000Z" },
);
const OATS_ROW = "Rolled oats. Food, today";
const PESTO_ROW = "Basil pesto. Food, yesterday";
const TEA_ROW = "Thé vert. Drink, 3 days ago";

describe("the list", () => {
  test("reads as one element an entry, newest first, with focus on the heading", async () => {
    const app = await renderHistory([TEA, OATS, PESTO]);
    expect(getReadingOrder()).toEqual([
      "button: Back",
      "button: Edit",
      "heading: History",
      "textbox: Search",
      "heading: 3 products",
      "button: Clear all",
      `button: ${OATS_ROW}`,
      `button: ${PESTO_ROW}`,
      `button: ${TEA_ROW}`,
    ]);
    expect(getFocusedLabel(app)).toBe("History");
  });

  test("says only what to do next when it is empty", async () => {
    await renderHistory([]);
    expect(getReadingOrder()).toEqual(["button: Back", "heading: History", `text: ${EMPTY_TEXT}`]);
  });

  test("reads an allergen match, the last pack's date and the note after the name", async () => {
    const packDates = { useBy: "2027-03-01", bestBefore: null };
    await renderHistory([{ ...OATS, packDates, note: "For porridge" }], {
      settings: { allergenAlerts: ["gluten", "fish"] },
    });
    expect(getReadingOrder()).toContain(
      "button: Rolled oats. Contains gluten. Last scanned pack: use-by date passed on 1 March 2027. " +
        "Food, today. Your note: For porridge",
    );
  });

  test("returns focus to the entry that was opened", async () => {
    const app = await renderHistory([OATS, TEA]);
    await app.press(TEA_ROW);
    await app.press("Back");
    expect(getFocusedLabel(app)).toBe(TEA_ROW);
  });

  test("renders only a part of 500 entries", async () => {
    await renderHistory(createNumberedRecords(500));
    expect(screen.getAllByRole("button", { name: /^Item/ }).length).toBeLessThan(50);
  });

  test("says that Keep history is off, and can turn it on", async () => {
    const app = await renderHistory([OATS], { settings: { keepHistory: false } });
    expect(getReadingOrder()).toContain("text: Keep history is off. New scans are not saved.");
    await app.press("Turn on");
    expect(app.model.settings.values.getState().keepHistory).toBe(true);
  });
});

describe("search", () => {
  test("filters the entries and their count", async () => {
    await renderHistory([OATS, TEA]);
    fireEvent.changeText(screen.getByLabelText("Search"), "THE");
    expect(getReadingOrder().slice(4)).toEqual([
      "heading: 1 product",
      "button: Clear all",
      `button: ${TEA_ROW}`,
    ]);
  });

  test("moves focus to the result when it is submitted", async () => {
    const app = await renderHistory([OATS, TEA]);
    fireEvent.changeText(screen.getByLabelText("Search"), "rice");
    fireEvent(screen.getByLabelText("Search"), "submitEditing");
    await app.settle();
    expect(getFocusedLabel(app)).toBe("No products match “rice”.");
  });

  test("can be cleared when nothing matches", async () => {
    const app = await renderHistory([OATS, TEA]);
    fireEvent.changeText(screen.getByLabelText("Search"), "rice");
    await app.press("Clear search");
    expect(getFocusedLabel(app)).toBe("2 products");
  });
});

describe("deletion", () => {
  test.each([
    ["the next row", [OATS, PESTO, TEA], TEA_ROW],
    ["the previous row", [OATS, PESTO], OATS_ROW],
    ["the empty-state text", [PESTO], EMPTY_TEXT],
  ])("moves focus to %s", async (_, records, expectedLabel) => {
    const app = await renderHistory(records);
    await performRowAction(app, PESTO_ROW, "delete");
    expect(getFocusedLabel(app)).toBe(expectedLabel);
  });

  test("leaves Undo in the row's position", async () => {
    const app = await renderHistory([OATS, PESTO, TEA]);
    await performRowAction(app, PESTO_ROW, "delete");
    expect(getReadingOrder().slice(6)).toEqual([
      `button: ${OATS_ROW}`,
      "text: Deleted: Basil pesto",
      "button: Undo",
      `button: ${TEA_ROW}`,
    ]);
  });

  test("is undone with focus on the restored row", async () => {
    const app = await renderHistory([OATS, PESTO]);
    await performRowAction(app, PESTO_ROW, "delete");
    await app.press("Undo");
    expect(getFocusedLabel(app)).toBe(PESTO_ROW);
  });

  test("follows a swipe", async () => {
    const app = await renderHistory([OATS]);
    fireEvent(screen.UNSAFE_getByType(Swipeable), "swipeableWillOpen");
    await app.settle();
    expect(app.getSpokenTexts()).toEqual(["Deleted: Rolled oats"]);
  });

  test("has a visible control under Edit", async () => {
    const app = await renderHistory([OATS]);
    await app.press("Edit");
    await app.press("Delete: Rolled oats");
    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  test("shows its failure at the row, which stays", async () => {
    const app = await renderHistory([OATS]);
    app.storage.setFailure(({ method }) => method === "removeItem");
    await performRowAction(app, OATS_ROW, "delete");
    expect(getReadingOrder().slice(-2)).toEqual([
      `button: ${OATS_ROW}`,
      "text: Could not delete the entry. Try again.",
    ]);
  });
});

describe("Clear all", () => {
  test("says what it removes before it does", async () => {
    const app = await renderHistory([OATS, TEA]);
    await app.press("Clear all");
    expect(getReadingOrder()).toEqual([
      "heading: Clear all of History?",
      "text: This removes every saved product and your notes on them from this phone. It cannot be undone.",
      "button: Cancel",
      "button: Clear all",
    ]);
  });

  test("keeps the entries and returns focus when cancelled", async () => {
    const app = await renderHistory([OATS]);
    await app.press("Clear all");
    await app.press("Cancel");
    expect(getReadingOrder()).toContain(`button: ${OATS_ROW}`);
    expect(getFocusedLabel(app)).toBe("Clear all");
  });

  test("moves focus to the empty-state text when confirmed", async () => {
    const app = await renderHistory([OATS, TEA]);
    await app.press("Clear all");
    await app.press("Clear all");
    expect(getFocusedLabel(app)).toBe(EMPTY_TEXT);
  });
});

describe("Refresh", () => {
  test("shows its progress, then the change that it found", async () => {
    const app = await renderHistory([PESTO]);
    app.contentClient.setConditions({ delayMs: 3000 });
    await performRowAction(app, PESTO_ROW, "refresh");
    expect(getReadingOrder()).toContain(`button: ${PESTO_ROW}. Refreshing`);
    await app.advance(3000);
    expect(getReadingOrder().at(-1)).toMatch(/allergen information has changed.*Refreshed$/);
  });

  test("shows and says its failure", async () => {
    const app = await renderHistory([PESTO]);
    app.contentClient.setConditions({ errorKind: "network" });
    await performRowAction(app, PESTO_ROW, "refresh");
    const message = "No connection. Product details need internet";
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(app.getSpokenTexts()).toEqual([message]);
  });
});

describe("storage faults", () => {
  test("a failed load is not shown as an empty History, and can be retried", async () => {
    const storage = createFakeStorage();
    storage.setFailure(({ method }) => method === "getAllKeys");
    const app = await renderHistory([OATS], { storage });
    expect(getReadingOrder().slice(2)).toEqual([
      "text: Some entries could not be loaded. They are still stored.",
      "button: Retry",
    ]);
    storage.setFailure(null);
    await app.press("Retry");
    expect(getReadingOrder()).toContain(`button: ${OATS_ROW}`);
  });

  test("an unreadable entry is counted beside the others", async () => {
    await renderHistory([OATS, { ...TEA, formatVersion: 2 }]);
    expect(getReadingOrder()).toEqual(
      expect.arrayContaining([
        expect.stringMatching(/^text: 1 entry is damaged or needs a newer PackVoice/),
        `button: ${OATS_ROW}`,
      ]),
    );
  });

  test("Clear all says that it removes unreadable entries too", async () => {
    const app = await renderHistory([OATS, { ...TEA, formatVersion: 2 }]);
    await app.press("Clear all");
    expect(getReadingOrder()[1]).toMatch(/Entries that could not be read are removed too\.$/);
  });
});
