import { expect, it } from "vitest";
import { getDirection } from "./direction";

it.each([
  [0.1, -0.2, "ahead"],
  [-0.15, 0, "left"],
  [0.4, -0.3, "right"],
  [0.15, -0.8, "up"],
  [0, 0.3, "down"],
])("calls the offset (%d, %d) %s", (horizontalOffset, verticalOffset, expected) => {
  expect(getDirection({ horizontalOffset, verticalOffset }, null)).toBe(expected);
});

it.each(["ahead", "left"])("stays %s at the boundary", (previousDirection) => {
  const directions = [-0.08, -0.12].map((horizontalOffset) =>
    getDirection({ horizontalOffset, verticalOffset: 0 }, previousDirection),
  );
  expect(directions).toEqual([previousDirection, previousDirection]);
});
