import type { i18n as I18n } from "i18next";
import type { CategoryKey } from "@/label-format/category";
import type { DistanceUnits } from "@/settings/settings";
import type { Direction } from "./guidance/direction";
import { formatDistance } from "./guidance/distance";
import type { DecodingAdvice } from "./guidance/target";

/** Where a code is, at the precision that the user is told. */
export interface CodePosition {
  direction: Direction;
  /** Rounded, in `units`. */
  distance: number;
  units: DistanceUnits;
}

export interface TargetStatus extends CodePosition {
  kind: "codeFound" | DecodingAdvice;
  category: CategoryKey | null;
  /** Different products in view, the target's included. */
  productCount: number;
}

/** The content of the status line. It is flat, so that a shallow comparison detects a change. */
export type ScanStatus =
  | { kind: "starting" | "searching" | "paused" | "ordinaryCode" }
  | TargetStatus;

export interface StatusText {
  headline: string;
  /** What speech has said about the target and the headline leaves out. */
  detail: string | null;
}

export function isTargetStatus(status: ScanStatus): status is TargetStatus {
  return "direction" in status;
}

export function formatCategory(category: CategoryKey | null, { t }: I18n): string {
  return category ? t(`common.categories.${category}`) : t("scan.unknownCategory");
}

/** Returns "left, about 2 metres". */
export function formatPosition({ direction, distance, units }: CodePosition, i18n: I18n): string {
  return `${i18n.t(`scan.direction.${direction}`)}, ${formatDistance(distance, units, i18n)}`;
}

export function formatStatus(status: ScanStatus, i18n: I18n): StatusText {
  const { t } = i18n;
  if (!isTargetStatus(status)) return { headline: t(`scan.status.${status.kind}`), detail: null };

  const category = formatCategory(status.category, i18n);
  const position = formatPosition(status, i18n);
  if (status.kind !== "codeFound") {
    return { headline: t(`scan.status.${status.kind}`), detail: `${category}, ${position}` };
  }
  const count = status.productCount;
  return {
    headline: t("scan.status.codeFound", { position }),
    detail: count > 1 ? `${category}. ${t("scan.codeCount", { count })}` : category,
  };
}
