import { expect, test } from "vitest";
import { createFakeStorage } from "../../test/fakes/fake-storage";
import { DEFAULT_SETTINGS } from "./settings";
import { createSettingsStore, serializeSettings, SETTINGS_STORAGE_KEY } from "./settings-store";

function createStorageWith(settings) {
  return createFakeStorage({ [SETTINGS_STORAGE_KEY]: serializeSettings(settings) });
}

async function loadSettings(storage) {
  const settings = createSettingsStore({ storage });
  await settings.load();
  return settings;
}

async function loadValues(storage) {
  return (await loadSettings(storage)).values.getState();
}

test("a fresh install has the documented defaults", async () => {
  expect(await loadValues(createFakeStorage())).toEqual({
    language: "system",
    units: "m",
    theme: "system",
    cueSound: true,
    haptics: true,
    spokenDirections: false,
    speechRate: 1,
    autoOpen: false,
    keepHistory: true,
    allergenAlerts: [],
    onboardingDone: false,
  });
});

test("a change applies before it is saved", async () => {
  const settings = await loadSettings(createFakeStorage());
  void settings.update({ units: "ft" });
  expect(settings.values.getState().units).toBe("ft");
});

test("concurrent changes all survive a restart", async () => {
  const storage = createFakeStorage();
  const settings = await loadSettings(storage);
  await Promise.all([settings.update({ units: "ft" }), settings.update({ speechRate: 1.5 })]);
  expect(await loadValues(storage)).toMatchObject({ units: "ft", speechRate: 1.5 });
});

test("an invalid setting falls back alone", async () => {
  const values = await loadValues(createStorageWith({ speechRate: 9, units: "ft" }));
  expect(values).toEqual({ ...DEFAULT_SETTINGS, units: "ft" });
});

test("an unknown allergen leaves the other alerts on", async () => {
  const values = await loadValues(createStorageWith({ allergenAlerts: ["kiwi", "milk"] }));
  expect(values.allergenAlerts).toEqual(["milk"]);
});

test("a save keeps settings that this release does not know", async () => {
  const storage = createStorageWith({ laterSetting: 3 });
  await (await loadSettings(storage)).update({ units: "ft" });
  expect(JSON.parse(storage.entries.get(SETTINGS_STORAGE_KEY)).settings.laterSetting).toBe(3);
});

test.each(["getItem", "setItem"])("a failing %s during a save is reported", async (method) => {
  const storage = createFakeStorage();
  const settings = await loadSettings(storage);
  storage.setFailure((call) => call.method === method);
  await settings.update({ units: "ft" });
  expect(settings.status.getState().hasSaveFailed).toBe(true);
});

test("the next save includes a change whose save failed", async () => {
  const storage = createFakeStorage();
  const settings = await loadSettings(storage);
  storage.setFailure(() => true);
  await settings.update({ units: "ft" });
  storage.setFailure(null);
  await settings.update({ haptics: false });
  expect(await loadValues(storage)).toMatchObject({ units: "ft", haptics: false });
});

test("a corrupt value is reported as unreadable", async () => {
  const settings = await loadSettings(createFakeStorage({ [SETTINGS_STORAGE_KEY]: '{"form' }));
  expect(settings.status.getState().loadState).toBe("unreadable");
});

test("history is off while the settings cannot be read", async () => {
  const storage = createFakeStorage();
  storage.setFailure(() => true);
  expect((await loadValues(storage)).keepHistory).toBe(false);
});

test("a save after a failed read keeps the stored allergen alerts", async () => {
  const storage = createStorageWith({ allergenAlerts: ["peanuts"] });
  storage.setFailure((call) => call.index === 0);
  await (await loadSettings(storage)).update({ onboardingDone: true });
  expect((await loadValues(storage)).allergenAlerts).toEqual(["peanuts"]);
});
