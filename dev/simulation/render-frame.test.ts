import { describe, expect, it } from "vitest";
import { placeLabel, SMALL_CAMERA } from "../../test/support/label-scenes";
import { createLabelProjection } from "./label-projection";
import { renderFrame } from "./render-frame";

describe("label projection", () => {
  it.each([undefined, 33])(
    "maps a point to the frame and back with canRadiusMm %s",
    (canRadiusMm) => {
      const pose = {
        center: { x: 100, y: 80 },
        rollDegrees: 70,
        yawDegrees: 20,
        packRollDegrees: 15,
      };
      const projection = createLabelProjection(
        placeLabel(60, { ...pose, canRadiusMm }),
        SMALL_CAMERA,
      );
      const { x, y } = projection.toFrame({ u: 0.4, v: -0.7 });
      expect(projection.toLabel(x, y)).toEqual({ u: expect.closeTo(0.4), v: expect.closeTo(-0.7) });
    },
  );
});

describe("renderFrame", () => {
  it("adds noise of the camera's sigma", () => {
    const { data } = renderFrame({ camera: SMALL_CAMERA, labels: [] });
    const variance = data.reduce((sum, luma) => sum + (luma - 128) ** 2, 0) / data.length;
    expect(Math.sqrt(variance)).toBeCloseTo(SMALL_CAMERA.noiseSigma, 1);
  });

  it("scales a label's light, not its luma, by the illumination", () => {
    const placed = placeLabel(100, { illumination: 0.5, reflectance: { ink: 0, paper: 1 } });
    const { data, width } = renderFrame({
      camera: { ...SMALL_CAMERA, noiseSigma: 0 },
      labels: [placed],
    });
    const quietZoneLuma = data[135 * width + 240 + 57];
    expect(quietZoneLuma).toBe(Math.round(255 * 0.5 ** (1 / 2.2)));
  });
});
