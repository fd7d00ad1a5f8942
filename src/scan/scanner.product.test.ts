import { describe, expect, it } from "vitest";
import { SAMPLE_LABELS, SAMPLE_PRODUCTS } from "../../dev/samples/sample-catalog";
import {
  createCode,
  createScannerHarness,
  createUndecodedCode,
} from "../../test/scan/scanner-harness";

const OATS = createCode("oats");
const NO_CONNECTION = "No connection. Product details need internet";

function getName(key) {
  return SAMPLE_PRODUCTS[key].translations.find(({ language }) => language === "en").name;
}

function recordStates(scan) {
  const states = [scan.getView().state];
  scan.scanner.view.subscribe(({ state }, previous) => {
    if (state !== previous.state) states.push(state);
  });
  return states;
}

describe("loading a product", () => {
  it("passes through every state", async () => {
    const scan = createScannerHarness();
    const states = recordStates(scan);
    await scan.showCodes([createUndecodedCode("oats", 0.5)]);
    await scan.showCodes([OATS]);
    expect(states).toEqual(["searching", "tracking", "locked", "loading", "ready"]);
  });

  it("goes from searching straight to locked for a plain accessible QR, and guides to it", async () => {
    const scan = createScannerHarness();
    const states = recordStates(scan);
    await scan.showCodes([createCode("pasta")]);
    expect(states).toEqual(["searching", "locked", "loading", "ready"]);
    expect(scan.getSpokenTexts()).toContain("Food, about 0.5 metres");
  });

  it("announces the name two seconds after the guidance, with one fetch", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([OATS], 10_000);
    expect(scan.log.speech).toMatchObject([
      { text: "Food, about 0.5 metres", timeMs: 0 },
      { text: `${getName("oats")}. Double tap to open details`, timeMs: 2000 },
    ]);
    expect(scan.contentClient.requests).toHaveLength(1);
  });

  it("speaks the name in its own language and the rest in the app's", async () => {
    const scan = createScannerHarness({ language: "de" });
    await scan.showCodes([createCode("tea")], 4000);
    expect(scan.log.speech.slice(1)).toMatchObject([
      { text: getName("tea"), language: "en" },
      { text: expect.stringContaining("Englisch"), language: "de" },
    ]);
  });

  it("speaks an allergen match straight after the name, with its own vibration", async () => {
    const scan = createScannerHarness({ settings: { allergenAlerts: ["milk", "peanuts"] } });
    await scan.showCodes([createCode("chocolate")]);
    expect(scan.getSpokenTexts()[1]).toBe(
      `${getName("chocolate")}. Contains milk. May contain peanuts. Double tap to open details`,
    );
    expect(scan.log.impacts.filter(({ impact }) => impact === "heavy")).toHaveLength(5);
  });

  it("announces a passed use-by date for a second pack of the same product", async () => {
    const scan = createScannerHarness();
    const { yoghurt } = SAMPLE_LABELS;
    const freshPack = { ...yoghurt, payload: yoghurt.payload.replace(/17=\d+/, "17=351231") };
    await scan.showCodes([createCode("yoghurt", 0.5, { label: freshPack, trackId: 99 })]);
    expect(scan.getSpokenTexts().join()).not.toContain("passed");
    await scan.showCodes([createCode("yoghurt")], 6000);
    expect(scan.getSpokenTexts().join()).toContain(`${getName("yoghurt")}. Use-by date passed`);
  });

  it("never presents the response for an earlier target", async () => {
    const scan = createScannerHarness();
    scan.contentClient.setConditions({ delayMs: 5000 });
    const farOats = createCode("oats", 0.6);
    await scan.showCodes([farOats], 1000);
    await scan.showCodes([farOats, createCode("juice", 0.35)], 4500);
    expect(scan.getProductName()).toBeNull();
    await scan.showCodes([farOats, createCode("juice", 0.35)], 5000);
    expect(scan.getProductName()).toBe(getName("juice"));
    expect(scan.getSpokenTexts().join()).not.toContain(getName("oats"));
  });

  it("fetches once per code while Next code goes back and forth", async () => {
    const scan = createScannerHarness();
    for (let pressCount = 0; pressCount < 4; pressCount++) {
      await scan.showCodes([OATS, createCode("juice", 0.55)]);
      scan.scanner.selectNextCode();
    }
    expect(scan.contentClient.requests).toHaveLength(2);
  });
});

describe("lowering the phone", () => {
  it("keeps the product until a different code is decoded", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([OATS]);
    await scan.showCodes([createUndecodedCode("juice", 2)]);
    expect([scan.getView().state, scan.getProductName()]).toEqual(["tracking", getName("oats")]);
    scan.contentClient.setConditions({ delayMs: 5000 });
    await scan.showCodes([createCode("juice")], 100);
    expect(scan.getProductName()).toBeNull();
  });

  it("does not take an undecoded neighbour for the product after 1.5 s", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([OATS]);
    await scan.showCodes([createUndecodedCode("chocolate", 0.5)], 1500);
    expect(scan.getView().state).toBe("tracking");
  });

  it("still announces a product that arrives afterwards", async () => {
    const scan = createScannerHarness();
    scan.contentClient.setConditions({ delayMs: 5000 });
    await scan.showCodes([OATS], 500);
    await scan.showCodes([], 6000);
    expect(scan.getSpokenTexts().at(-1)).toBe(
      `Last scanned: ${getName("oats")}. Double tap to open details`,
    );
  });

  it("marks that product as the last scanned when another code is the target", async () => {
    const scan = createScannerHarness();
    scan.contentClient.setConditions({ delayMs: 5000 });
    await scan.showCodes([OATS], 500);
    await scan.showCodes([createUndecodedCode("juice", 2)], 6000);
    expect(scan.getSpokenTexts().at(-1)).toContain(`Last scanned: ${getName("oats")}`);
  });

  it("keeps Open while the same code loads again", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([OATS]);
    await scan.showCodes([]);
    scan.contentClient.setConditions({ delayMs: 5000 });
    await scan.showCodes([OATS], 500);
    expect([scan.getView().state, scan.getProductName()]).toEqual(["loading", getName("oats")]);
  });
});

describe("a failed fetch", () => {
  it.each([
    [{ errorKind: "network" }, NO_CONNECTION],
    [{ delayMs: 20_000 }, NO_CONNECTION],
    [{ errorKind: "not_found" }, expect.stringMatching(`^${NO_CONNECTION}. .+`)],
    [{ errorKind: "no_product" }, expect.not.stringContaining(NO_CONNECTION)],
  ])("under %o is announced once and stores nothing", async (conditions, expectedText) => {
    const scan = createScannerHarness();
    scan.contentClient.setConditions(conditions);
    await scan.showCodes([OATS], 15_000);
    expect(scan.getView().state).toBe("error");
    expect(scan.getSpokenTexts().slice(1)).toEqual([expectedText]);
    expect(scan.storage.entries.size).toBe(0);
  });

  it("keeps Retry through a second failure, and announces that too", async () => {
    const scan = createScannerHarness();
    scan.contentClient.setConditions({ errorKind: "network", delayMs: 500 });
    await scan.showCodes([OATS]);
    scan.scanner.retry();
    expect(scan.getView()).toMatchObject({ state: "loading", hasRetry: true });
    await scan.showCodes([OATS]);
    expect(scan.getSpokenTexts().slice(1)).toEqual([NO_CONNECTION, NO_CONNECTION]);
  });

  it("can be retried with the phone lowered", async () => {
    const scan = createScannerHarness();
    scan.contentClient.setConditions({ errorKind: "network" });
    await scan.showCodes([OATS]);
    await scan.showCodes([]);
    scan.contentClient.setConditions({ errorKind: null });
    scan.scanner.retry();
    await scan.showCodes([]);
    expect(scan.getView().errorKind).toBeNull();
    expect(scan.getSpokenTexts().at(-1)).toContain(getName("oats"));
  });
});

describe("a saved product", () => {
  it("is announced from its copy while the fetch runs, and only once", async () => {
    const scan = createScannerHarness();
    await scan.saveProduct("oats");
    scan.contentClient.setConditions({ delayMs: 8000 });
    await scan.showCodes([OATS]);
    const expectedTexts = [`${getName("oats")}. Double tap to open details`];
    expect(scan.getSpokenTexts().slice(1)).toEqual(expectedTexts);
    await scan.showCodes([OATS], 10_000);
    expect(scan.getSpokenTexts().slice(1)).toEqual(expectedTexts);
  });

  it("opens Details once, with its date, when the fetch fails", async () => {
    const scan = createScannerHarness();
    await scan.saveProduct("oats");
    scan.contentClient.setConditions({ errorKind: "network" });
    await scan.showCodes([OATS]);
    scan.returnToScan();
    await scan.showCodes([OATS]);
    expect(scan.navigation.detailsCount).toBe(1);
    expect(scan.getSpokenTexts()).toContain(`${getName("oats")}. Saved copy from 15 March 2027`);
  });

  it("does not open Details when the fetch fails after the code has left the view", async () => {
    const scan = createScannerHarness();
    await scan.saveProduct("oats");
    scan.contentClient.setConditions({ errorKind: "network", delayMs: 5000 });
    await scan.showCodes([OATS], 500);
    await scan.showCodes([], 6000);
    expect(scan.navigation.detailsCount).toBe(0);
  });

  it("is not used for the same id from another host", async () => {
    const scan = createScannerHarness();
    await scan.saveProduct("oats");
    scan.contentClient.setConditions({ errorKind: "network" });
    await scan.showCodes([createCode("sticker")]);
    expect(scan.getView()).toMatchObject({ state: "error", product: null });
  });

  it("is repeated with the note as it is now", async () => {
    const scan = createScannerHarness();
    await scan.saveProduct("paracetamol");
    await scan.history.saveNote(SAMPLE_PRODUCTS.paracetamol.codeId, "Morning tablets");
    scan.scanner.repeat();
    expect(scan.getSpokenTexts().at(-1)).toContain("Your note: Morning tablets");
  });

  describe("whose allergens have changed", () => {
    const WARNING = "The allergen information has changed";

    async function announceSavedCopy() {
      const scan = createScannerHarness();
      await scan.saveProduct("pesto");
      scan.contentClient.setConditions({ isRecipeChanged: true, delayMs: 6000 });
      await scan.showCodes([createCode("pesto")]);
      expect(scan.getSpokenTexts().join()).not.toContain(WARNING);
      return scan;
    }

    it("gets a warning after its copy was announced", async () => {
      const scan = await announceSavedCopy();
      await scan.showCodes([createCode("pesto")], 5000);
      expect(scan.getSpokenTexts().at(-1)).toContain(`${getName("pesto")}. ${WARNING}`);
    });

    it("gets the warning and new content while Details shows the copy", async () => {
      const scan = await announceSavedCopy();
      scan.scanner.openDetails();
      await scan.clock.advance(5000);
      expect(scan.getSpokenTexts().at(-1)).toContain(WARNING);
      expect(scan.details.store.getState().resolved.isSavedCopy).toBe(false);
    });

    it("gets the warning, under its own name, after the user has moved on", async () => {
      const scan = await announceSavedCopy();
      await scan.showCodes([createCode("juice")], 8000);
      expect(scan.getSpokenTexts().join()).toContain(
        `Scanned earlier: ${getName("pesto")}. ${WARNING}`,
      );
    });
  });
});

describe("counting scans", () => {
  it("saves nothing until Details opens", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([OATS]);
    expect(scan.storage.entries.size).toBe(0);
  });

  it("opens Details once for two quick presses", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([OATS]);
    scan.scanner.openDetails();
    scan.scanner.openDetails();
    expect(scan.navigation.detailsCount).toBe(1);
  });

  it.each([
    [29_000, 1],
    [31_000, 2],
  ])(
    "counts a code seen %d ms after the return from Details as scan %d",
    async (delayMs, count) => {
      const scan = createScannerHarness();
      await scan.showCodes([OATS]);
      await scan.showCodes([]);
      scan.scanner.openDetails();
      await scan.clock.advance(120_000);
      scan.returnToScan();
      await scan.showCodes([], delayMs);
      await scan.showCodes([OATS]);
      expect(scan.getScanCount("oats")).toBe(count);
    },
  );

  it("counts a new scan straight after a visit to History", async () => {
    const scan = createScannerHarness();
    await scan.saveProduct("oats");
    await scan.showCodes([OATS]);
    expect(scan.getScanCount("oats")).toBe(2);
  });

  it("continues an acquisition through the background and a slow camera restart", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([OATS]);
    scan.system.setState({ isForeground: false });
    await scan.clock.advance(60_000);
    scan.system.setState({ isForeground: true });
    await scan.clock.advance(3000);
    await scan.showCodes([OATS]);
    expect(scan.contentClient.requests).toHaveLength(1);
  });

  it("fetches again in a newly chosen language", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([OATS]);
    scan.scanner.cameraSession.setFocused(false);
    await scan.i18n.changeLanguage("de");
    scan.returnToScan();
    await scan.showCodes([OATS]);
    expect(scan.contentClient.requests.map(({ language }) => language)).toEqual(["en", "de"]);
  });
});

describe("auto-open", () => {
  it("opens once per acquisition, and still speaks the allergen match", async () => {
    const scan = createScannerHarness({ settings: { autoOpen: true, allergenAlerts: ["gluten"] } });
    await scan.showCodes([OATS]);
    scan.returnToScan();
    await scan.showCodes([OATS], 10_000);
    expect(scan.navigation.detailsCount).toBe(1);
    expect(scan.getSpokenTexts()).toContain(`${getName("oats")}. Contains gluten`);
  });

  it("does not open over another screen", async () => {
    const scan = createScannerHarness({ settings: { autoOpen: true } });
    scan.contentClient.setConditions({ delayMs: 2000 });
    await scan.showCodes([OATS], 500);
    scan.scanner.leaveForHistory();
    await scan.clock.advance(5000);
    expect(scan.navigation.detailsCount).toBe(0);
  });
});
