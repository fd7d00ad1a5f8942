import type { CameraOrientation } from "react-native-vision-camera";
import type { BoundingBox } from "@/detection/detector";

interface Size {
  width: number;
  height: number;
}

export function getUprightSize({ width, height }: Size, orientation: CameraOrientation): Size {
  const isSideways = orientation === "left" || orientation === "right";
  return isSideways ? { width: height, height: width } : { width, height };
}

/**
 * Maps `box` from buffer pixels to the upright picture. `orientation` is the side of the buffer on
 * which the top of the scene lies: "left" for the back camera of a phone held in portrait.
 */
export function rotateBoxUpright(
  box: BoundingBox,
  bufferSize: Size,
  orientation: CameraOrientation,
): BoundingBox {
  const { x, y, w, h } = box;
  const rightMargin = bufferSize.width - x - w;
  const bottomMargin = bufferSize.height - y - h;
  switch (orientation) {
    case "up":
      return box;
    case "down":
      return { x: rightMargin, y: bottomMargin, w, h };
    case "left":
      return { x: bottomMargin, y: x, w: h, h: w };
    case "right":
      return { x: y, y: rightMargin, w: h, h: w };
  }
}
