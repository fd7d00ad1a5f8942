import { createLabel, createPlainQrLabel, type Label } from "@/label-format/label";
import type { SampleLabel } from "./sample-product";

/** Returns the printed form of `sample`, for `createLabelSvg` and `renderFrame`. */
export function createSampleLabel({ payload, markerCategory, widthMm }: SampleLabel): Label {
  return markerCategory === null
    ? createPlainQrLabel(payload, widthMm)
    : createLabel({ payload, category: markerCategory, widthMm });
}
