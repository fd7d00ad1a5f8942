import { screen } from "@testing-library/react-native";
import { renderApp } from "../support/render-app";
import { createRenderedCamera } from "../support/rendered-frames";

const LEFT_OFFSET = -0.5;

function getLastTickIntervalMs(app) {
  const [previousTick, lastTick] = app.log.ticks.slice(-2);
  return lastTick.timeMs - previousTick.timeMs;
}

test("check 3: a code 2 metres away on the left pans left and is announced", async () => {
  const app = await renderApp();
  const captureFrame = createRenderedCamera();

  await app.showFrames(() => captureFrame(2, LEFT_OFFSET), 2000);

  expect(app.getSpokenTexts()).toEqual([expect.stringMatching(/^Food, about 2 metres\.?$/)]);
  expect(app.log.ticks.at(-1).pan).toBeCloseTo(LEFT_OFFSET, 1);
  expect(screen.getByText("Code found, left, about 2 metres")).toBeOnTheScreen();
});

test("check 4: moving closer speeds up the ticks and announces mid, near and close", async () => {
  const app = await renderApp();
  const captureFrame = createRenderedCamera();
  const tickIntervalsMs = [];

  let startDistanceM = 2;
  for (const distanceM of [2, 0.5, 0.2]) {
    const ratio = distanceM / startDistanceM;
    await app.showFrames(
      (index) => captureFrame(distanceM / ratio ** (1 - index / 15), LEFT_OFFSET),
      1500,
    );
    const restingFrame = captureFrame(distanceM, LEFT_OFFSET);
    await app.showFrames(() => restingFrame, 4000);
    tickIntervalsMs.push(getLastTickIntervalMs(app));
    startDistanceM = distanceM;
  }

  expect(tickIntervalsMs).toEqual([650, 275, 200].map((value) => expect.closeTo(value, -1.5)));
  expect(app.getSpokenTexts().filter((text) => text.startsWith("Food"))).toEqual([
    expect.stringContaining("Food, about 2 metres"),
    expect.stringMatching(/Food, about 0\.[567] metres/),
    expect.stringMatching(/Food, about 0\.[23] metres/),
  ]);
});
