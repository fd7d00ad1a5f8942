import { renderApp } from "../support/render-app";
import { getFocusedLabel, getReadingOrder } from "../support/screen-reader";

function renderPractice(settings = {}) {
  return renderApp({ url: "/practice", settings, system: { isScreenReaderEnabled: true } });
}

test("a lesson reads as title, heading, text and controls, with focus on the title", async () => {
  const app = await renderPractice();
  expect(getReadingOrder()).toEqual([
    "button: Back",
    "heading: Practice",
    "heading: Left and right. Step 1 of 6",
    expect.stringMatching(/^text: Ticks come from the side/),
    "button: Stop",
    "button: Previous (disabled)",
    "button: Next",
  ]);
  expect(getFocusedLabel(app)).toBe("Practice");
});

test("Next speaks and plays the next lesson without moving focus", async () => {
  const app = await renderPractice();
  await app.press("Next");
  await app.advance(2000);
  expect(app.getSpokenTexts()).toEqual([expect.stringMatching(/^Higher means on target\. /)]);
  expect(app.log.ticks.length).toBeGreaterThan(0);
  expect(app.log.focusedElements).toHaveLength(1);
});

test("Play again repeats the cue without the explanation", async () => {
  const app = await renderPractice();
  await app.advance(10_000);
  const tickCount = app.log.ticks.length;
  await app.press("Play again");
  await app.advance(10_000);
  expect(app.log.ticks).toHaveLength(2 * tickCount);
  expect(app.getSpokenTexts()).toHaveLength(1);
});

test("it shows why nothing plays when sound and haptics are off", async () => {
  await renderPractice({ cueSound: false, haptics: false });
  expect(getReadingOrder()).toContainEqual(
    expect.stringContaining("Cue sound and haptics are off"),
  );
});

test("Done leaves after the last lesson, and nothing plays afterwards", async () => {
  const app = await renderPractice();
  for (let pressCount = 0; pressCount < 5; pressCount++) await app.press("Next");
  await app.press("Done");
  await app.advance(10_000);
  expect(app.getPathname()).toBe("/");
  expect(app.log.impacts).toEqual([]);
});
