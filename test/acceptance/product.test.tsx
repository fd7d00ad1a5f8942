import { screen } from "@testing-library/react-native";
import { SAMPLE_PRODUCTS } from "../../dev/samples/sample-catalog";
import { renderApp } from "../support/render-app";
import { saveProduct, showLabel } from "../support/scan-product";
import { getReadingOrder } from "../support/screen-reader";

const OFFLINE = { errorKind: "network" } as const;

test("check 5: a decoded product is announced, opens, and is read out in order", async () => {
  const [oats] = SAMPLE_PRODUCTS.oats.translations;
  const expectedHeadings = [oats.name, ...oats.sections.map(({ title }) => title)];
  const app = await renderApp();

  await showLabel(app, "oats");
  expect(app.getSpokenTexts()).toContainEqual(
    expect.stringMatching(/^Porridge oats\. Double tap to open details\.?$/),
  );

  await app.press("Open Porridge oats");
  const headings = getReadingOrder().filter((element) => element.startsWith("heading: "));
  expect(headings).toEqual(expectedHeadings.map((title) => `heading: ${title}`));

  app.log.speech.length = 0;
  await app.press("Read all");
  await app.advance(60_000);
  const spokenTexts = app.getSpokenTexts().map((text) => text.replace(/\.$/, ""));
  expect(spokenTexts.filter((text) => expectedHeadings.includes(text))).toEqual(expectedHeadings);
});

test("check 8: offline, a code in History opens with the saved-copy note", async () => {
  const app = await renderApp();
  await saveProduct(app, "oats");
  await app.press("History");
  await app.press("Back");
  app.contentClient.setConditions(OFFLINE);

  await showLabel(app, "oats");

  expect(screen.getByRole("heading", { name: "Porridge oats" })).toBeOnTheScreen();
  expect(screen.getByText("Saved copy from 15 March 2027")).toBeOnTheScreen();
  expect(app.getSpokenTexts().join(" ")).toContain("Saved copy from 15 March 2027");
});

test("check 9: offline, a new code speaks the no-connection message and stores nothing", async () => {
  const app = await renderApp();
  await saveProduct(app, "oats");
  const storedEntries = new Map(app.storage.entries);
  app.contentClient.setConditions(OFFLINE);

  await app.showCodes([], 2000);
  await showLabel(app, "juice");

  expect(app.getSpokenTexts().at(-1)).toMatch(/^No connection\. Product details need internet\.?$/);
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(app.storage.entries).toEqual(storedEntries);
});

test("check 10: an ordinary website QR is announced as such, and nothing opens", async () => {
  const app = await renderApp({ settings: { autoOpen: true } });

  await showLabel(app, "website");

  expect(app.getSpokenTexts()).toEqual([
    expect.stringMatching(/^This is not an accessible product code\.?$/),
  ]);
  expect(screen.getByText("This is not an accessible product code")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Open/ })).toBeNull();
  expect(app.getPathname()).toBe("/");
});

test("check 11: in German, English-only content shows with the fallback note", async () => {
  const app = await renderApp({ settings: { language: "de" } });
  expect(screen.getByRole("button", { name: "Einstellungen" })).toBeOnTheScreen();

  await showLabel(app, "tea");
  expect(app.log.speech).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        language: "de",
        text: expect.stringMatching(/^Getränk, etwa 0,4/),
      }),
      expect.objectContaining({ language: "en", text: expect.stringContaining("Earl Grey tea") }),
      expect.objectContaining({ language: "de", text: expect.stringContaining("Englisch") }),
    ]),
  );

  await app.press(/Earl Grey tea/);
  expect(screen.getByRole("heading", { name: "Earl Grey tea" })).toBeOnTheScreen();
  expect(screen.getByText(/auf Englisch/i)).toBeOnTheScreen();
});
