import { describe, expect, it } from "vitest";
import { createHomography, projectPoint } from "./homography";

const TRAPEZOID = [
  { x: 10, y: 0 },
  { x: 30, y: 0 },
  { x: 50, y: 40 },
  { x: -10, y: 40 },
];

describe("createHomography", () => {
  it("maps the unit square's corners to the quad's", () => {
    const homography = createHomography(TRAPEZOID);

    [
      [0, 0],
      [1, 0],
      [1, 1],
      [0, 1],
    ].forEach(([u, v], index) => {
      expect(projectPoint(homography, u, v).x).toBeCloseTo(TRAPEZOID[index].x);
      expect(projectPoint(homography, u, v).y).toBeCloseTo(TRAPEZOID[index].y);
    });
  });

  it("maps the square's centre to the crossing of the quad's diagonals", () => {
    const { x, y } = projectPoint(createHomography(TRAPEZOID), 0.5, 0.5);

    expect(x).toBeCloseTo(20);
    expect(y).toBeCloseTo(10);
  });
});
