import type { i18n as I18n } from "i18next";
import type { Utterance } from "@/services/services";
import type { DistanceUnits } from "@/settings/settings";
import type { AcquisitionRegistry } from "../acquisition/acquisition-registry";
import { getDirection } from "../guidance/direction";
import { roundDistance } from "../guidance/distance";
import type { Scene } from "../guidance/target-selector";
import type { Track } from "../guidance/tracks";
import { formatCategory, formatPosition } from "../scan-status";

/** More than three positions are hard to keep in mind, and stale by the end of the sentence. */
const MAX_DESCRIBED_CODE_COUNT = 3;

export interface CodesInViewContext {
  acquisitions: Pick<AcquisitionRegistry, "findAcquisition">;
  units: DistanceUnits;
  i18n: I18n;
}

/** Returns one line for each of the nearest products, then the count of the others. */
export function describeCodesInView(
  { target, products, ordinaryTracks }: Scene,
  { acquisitions, units, i18n }: CodesInViewContext,
): Utterance[][] {
  const { t, language } = i18n;
  if (products.length === 0) {
    const text = ordinaryTracks.length > 0 ? t("scan.status.ordinaryCode") : t("scan.noCodes");
    return [[{ text, language }]];
  }

  function describeTrack({ id, detection, distanceM }: Track): Utterance[] {
    const isTarget = id === target?.track.id;
    const position = formatPosition(
      {
        direction: isTarget ? target.direction : getDirection(detection, null),
        distance: roundDistance(isTarget ? target.statedDistanceM : distanceM, units),
        units,
      },
      i18n,
    );
    const progress = detection.code && acquisitions.findAcquisition(detection.code)?.progress;
    if (progress?.state !== "ready") {
      return [{ text: `${formatCategory(detection.category, i18n)}, ${position}`, language }];
    }
    const { product } = progress.resolved;
    return [
      { text: `${product.name},`, language: product.language },
      { text: position, language },
    ];
  }

  const lines = products.slice(0, MAX_DESCRIBED_CODE_COUNT).map(describeTrack);
  const count = products.length - MAX_DESCRIBED_CODE_COUNT;
  if (count > 0) lines.push([{ text: t("scan.moreCodes", { count }), language }]);
  return lines;
}
