import { screen } from "@testing-library/react-native";
import { renderApp } from "../support/render-app";
import { getFocusedLabel, getReadingOrder } from "../support/screen-reader";

test("check 1: onboarding is read page by page, asks for the camera and opens Scan", async () => {
  const app = await renderApp({
    settings: null,
    permission: "undetermined",
    system: { isScreenReaderEnabled: true },
  });

  const pages = [];
  for (let count = 0; count < 5; count++) {
    const heading = getFocusedLabel(app);
    const readingOrder = getReadingOrder();
    pages.push([heading, readingOrder[readingOrder.indexOf(`heading: ${heading}`) + 1]]);
    await app.press("Next");
  }
  expect(pages).toEqual([
    ["Find packs by their code, Step 1 of 5", expect.stringContaining("dots and dashes")],
    ["Sweep slowly, Step 2 of 5", expect.stringContaining("slowly from side to side")],
    ["Follow the ticks, Step 3 of 5", expect.stringContaining("faster as you get closer")],
    ["Hear the whole label, Step 4 of 5", expect.stringContaining("choose Open")],
    ["Find it again in History, Step 5 of 5", expect.stringContaining("saved in History")],
  ]);
  expect(getFocusedLabel(app)).toBe("Allow the camera");

  await app.press("Continue");
  expect(app.camera.state.promptCount).toBe(1);
  expect(screen.getByText("Searching")).toBeOnTheScreen();
});

test("check 2: with the camera denied, Scan explains it and History opens", async () => {
  const app = await renderApp({ permission: "denied" });
  expect(screen.getByText(/needs the camera to find codes/)).toBeOnTheScreen();

  await app.press("Open Settings");
  expect(app.camera.state.openSettingsCount).toBe(1);

  await app.press("History");
  expect(screen.getByRole("heading", { name: "History" })).toBeOnTheScreen();
});
