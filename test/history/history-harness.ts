import type { Announcement } from "@/feedback/announcement";
import { createHistory } from "@/history/history";
import { RECORD_KEY_PREFIX } from "@/history/record-repository";
import { createI18n } from "@/i18n/create-i18n";
import { ContentError, type ContentErrorKind } from "@/product/content-error";
import type { ProductInfo } from "@/product/product-info";
import type { Settings } from "@/settings/settings";
import { createFakeClock } from "../../dev/fakes/fake-clock";
import { createFakeStorage } from "../fakes/fake-storage";
import { createFakeSettings } from "../fakes/fake-stores";
import { createCode, createProduct } from "./product-builders";

interface HarnessOptions {
  storage?: ReturnType<typeof createFakeStorage>;
  clock?: ReturnType<typeof createFakeClock>;
  settings?: Partial<Settings>;
}

/** Fake storage answers in microtasks, so one macrotask later every queued operation has ended. */
export function waitForStorage() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A History on fakes. Passing another harness's storage simulates a restart. */
export function createHistoryHarness(options: HarnessOptions = {}) {
  const { storage = createFakeStorage(), clock = createFakeClock() } = options;
  const settings = createFakeSettings(options.settings);
  const i18n = createI18n("en");
  const spokenTexts: string[] = [];
  const host: { response: ProductInfo | ContentErrorKind } = { response: "network" };
  let uuidCount = 0;

  const history = createHistory({
    storage,
    clock,
    settings,
    i18n,
    createUuid: () => `uuid-${++uuidCount}`,
    announcements: {
      announce: (announcement: Announcement) =>
        void spokenTexts.push(...announcement.getUtterances().map(({ text }) => text)),
    },
    contentClient: {
      async fetchProduct() {
        if (typeof host.response === "string") throw new ContentError(host.response, "Injected.");
        return host.response;
      },
    },
  });

  /** One online acquisition, a minute after the last, in which Details opens. */
  async function scanAndOpen(
    code = createCode(),
    product = createProduct({ codeId: code.codeId }),
  ) {
    await clock.advance(60_000);
    const acquisition = await history.startAcquisition(code);
    const resolved = acquisition.resolveFetchedProduct(product);
    acquisition.saveOpenedProduct(resolved);
    await waitForStorage();
    return resolved;
  }

  function getStoredRecord(codeId = "oats") {
    const value = storage.entries.get(RECORD_KEY_PREFIX + codeId);
    return value === undefined ? null : JSON.parse(value);
  }

  function getListedCodeIds() {
    return [...history.records.getState().records.keys()].sort();
  }

  return {
    history,
    storage,
    clock,
    settings,
    i18n,
    host,
    spokenTexts,
    scanAndOpen,
    getStoredRecord,
    getListedCodeIds,
  };
}
