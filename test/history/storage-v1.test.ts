import { describe, expect, it } from "vitest";
import { getSavedProduct } from "@/history/scan-record";
import { createSettingsStore } from "@/settings/settings-store";
import { createFakeStorage } from "../fakes/fake-storage";
import entries from "../fixtures/storage-v1/entries.json";
import { createHistoryHarness } from "./history-harness";

// The fixture is what version 1 left on users' phones. Never regenerate it: migrate instead.
describe("version 1 storage", () => {
  async function loadRecords() {
    const { history } = createHistoryHarness({ storage: createFakeStorage(entries) });
    await history.loadRecords();
    return [...history.records.getState().records.values()];
  }

  it("opens every record with its scan data", async () => {
    expect(await loadRecords()).toMatchObject([
      { productName: "Rolled oats", scanCount: 3, note: "For porridge" },
      {
        host: "id.example.org",
        packDates: { useBy: "2027-03-20", bestBefore: "2027-03-18" },
        unseenChanges: { allergens: true },
      },
    ]);
  });

  it("opens every saved copy", async () => {
    expect((await loadRecords()).map(getSavedProduct)).toMatchObject([
      { sections: [{ kind: "text" }, { kind: "list" }, { kind: "table" }] },
      {
        declaredAllergens: [{ allergen: "milk", level: "contains" }],
        unreadableSections: [{ key: "storage" }],
      },
    ]);
  });

  it("opens every setting", async () => {
    const settingsStore = createSettingsStore({ storage: createFakeStorage(entries) });
    await settingsStore.load();
    const { settings } = JSON.parse(entries["packvoice:settings"]);
    expect(settingsStore.values.getState()).toMatchObject(settings);
  });
});
