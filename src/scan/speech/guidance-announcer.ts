import type { i18n as I18n } from "i18next";
import type { StoreApi } from "zustand/vanilla";
import type { DistanceBand } from "@/detection/distance-band";
import type { Announcement, AnnouncementQueue } from "@/feedback/announcement";
import { capitalizeFirstLetter } from "@/i18n/formats";
import type { CategoryKey } from "@/label-format/category";
import type { Settings } from "@/settings/settings";
import type { Direction } from "../guidance/direction";
import { formatDistance } from "../guidance/distance";
import { formatCategory, formatPosition, type TargetStatus } from "../scan-status";

const TOPIC = "scan.guidance";

/** The first announcement waits this long for the marker's category. */
const CATEGORY_TIMEOUT_MS = 500;

/** After a band change, the smoothed distance needs this long to reach the true one. */
const BAND_SETTLING_MS = 300;

/** The target, as far as speech is concerned. */
export interface Guidance {
  targetId: number;
  band: DistanceBand;
  status: TargetStatus;
  /** Whether the target is the code that was decoded last. */
  isAcquired: boolean;
}

/** What the user has heard about the target. */
interface SpokenGuidance {
  band: DistanceBand;
  category: CategoryKey | null;
  direction: Direction;
  isMoveBack: boolean;
}

type GuidanceChange = "position" | "moveBack" | "direction";

export interface GuidanceAnnouncer {
  update(guidance: Guidance | null, nowMs: number): void;
  /** Makes the next announcement the answer to a press, which does not wait for other speech. */
  interruptWithNext(): void;
  /** Returns the whole guidance for the caller to speak now, in place of any that is waiting. */
  takeSentences(): string[];
}

export interface GuidanceAnnouncerDependencies {
  announcements: AnnouncementQueue;
  settings: StoreApi<Settings>;
  i18n: I18n;
}

export function createGuidanceAnnouncer({
  announcements,
  settings,
  i18n,
}: GuidanceAnnouncerDependencies): GuidanceAnnouncer {
  let current: Guidance | null = null;
  let spoken: SpokenGuidance | null = null;
  let targetStartMs = 0;
  let bandStartMs = 0;
  let isWaiting = false;
  /** The cues have moved from a decoded code to an undecoded one, and the user has not heard it. */
  let hasLeftDecodedCode = false;
  let nextDelivery: Announcement["delivery"] = "queue";

  /** Returns the most important thing that the user has not heard, or null. */
  function getUnspokenChange({ band, status }: Guidance): GuidanceChange | null {
    if (spoken?.band !== band || hasLeftDecodedCode) return "position";
    // Only a neighbouring pack that took over the track can change a known category.
    if (spoken.category && status.category && spoken.category !== status.category) {
      return "position";
    }
    if (status.kind === "moveBack" && !spoken.isMoveBack) return "moveBack";
    const isDirectionNew = spoken.direction !== status.direction;
    return isDirectionNew && settings.getState().spokenDirections ? "direction" : null;
  }

  function takeSentences(): string[] {
    if (!current) return [];
    const { band, status } = current;
    const { category, direction } = status;
    const isMoveBack = status.kind === "moveBack";
    spoken = { band, category, direction, isMoveBack };
    const position = settings.getState().spokenDirections
      ? formatPosition(status, i18n)
      : formatDistance(status.distance, status.units, i18n);
    const categoryName = formatCategory(category, i18n);
    // The usual sentence would be taken for a new distance to the product that was named.
    const sentences = hasLeftDecodedCode
      ? [i18n.t("scan.status.codeFound", { position: formatPosition(status, i18n) }), categoryName]
      : [`${categoryName}, ${position}`];
    if (isMoveBack) sentences.push(i18n.t("scan.status.moveBack"));
    hasLeftDecodedCode = false;
    return sentences;
  }

  function takeChangeSentences(): string[] {
    const change = current && getUnspokenChange(current);
    if (!current || !change) return [];
    if (change === "position" || !spoken) return takeSentences();
    if (change === "moveBack") {
      spoken.isMoveBack = true;
      return [i18n.t("scan.status.moveBack")];
    }
    spoken.direction = current.status.direction;
    return [capitalizeFirstLetter(i18n.t(`scan.direction.${spoken.direction}`))];
  }

  function isSettled({ status }: Guidance, nowMs: number): boolean {
    if (spoken) return nowMs - bandStartMs >= BAND_SETTLING_MS;
    return status.category !== null || nowMs - targetStartMs >= CATEGORY_TIMEOUT_MS;
  }

  function getUtterances() {
    isWaiting = false;
    return takeChangeSentences().map((text) => ({ text, language: i18n.language }));
  }

  return {
    takeSentences,
    interruptWithNext() {
      nextDelivery = "interrupt";
    },
    update(guidance, nowMs) {
      const previous = current;
      current = guidance;
      if (guidance?.targetId !== previous?.targetId) {
        spoken = null;
        targetStartMs = nowMs;
        isWaiting = false;
        announcements.cancel(TOPIC);
      }
      if (!guidance) nextDelivery = "queue";
      if (!guidance || guidance.isAcquired) hasLeftDecodedCode = false;
      else if (previous?.isAcquired) hasLeftDecodedCode = true;
      if (guidance?.band !== previous?.band) bandStartMs = nowMs;
      if (spoken && guidance?.status.kind !== "moveBack") spoken.isMoveBack = false;
      if (!guidance || isWaiting || !getUnspokenChange(guidance) || !isSettled(guidance, nowMs))
        return;

      const delivery = nextDelivery;
      nextDelivery = "queue";
      isWaiting = true;
      announcements.announce({
        topic: TOPIC,
        priority: "guidance",
        delivery,
        getUtterances,
      });
    },
  };
}
