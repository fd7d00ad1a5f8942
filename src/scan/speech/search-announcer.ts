import type { i18n as I18n } from "i18next";
import type { AnnouncementQueue } from "@/feedback/announcement";
import type { Search } from "../guidance/search-hints";
import { EMPTY_SCENE, type Scene } from "../guidance/target-selector";

const ORDINARY_CODE_TOPIC = "scan.ordinaryCode";
const HINT_TOPIC = "scan.hint";

/** Speaks what applies while there is no target: ordinary QR codes and search hints. */
export interface SearchAnnouncer {
  /** `search` is null while there is a target, and while the camera is off. */
  update(scene: Scene, search: Search | null): void;
}

export interface SearchAnnouncerDependencies {
  announcements: AnnouncementQueue;
  i18n: I18n;
}

export function createSearchAnnouncer({
  announcements,
  i18n,
}: SearchAnnouncerDependencies): SearchAnnouncer {
  let scene = EMPTY_SCENE;
  let search: Search | null = null;
  /** Payloads of the ordinary codes that have been announced and have stayed in view since. */
  let announcedPayloads: (string | null)[] = [];
  /** The two wordings of the darkness hint count as one. */
  const announcedHints = new Set<"sweep" | "dark">();

  function announceOrdinaryCodes(): void {
    const payloads = scene.ordinaryTracks.map(({ detection }) => detection.rawPayload);
    announcedPayloads = announcedPayloads.filter((payload) => payloads.includes(payload));
    if (!search || payloads.every((payload) => announcedPayloads.includes(payload))) return;

    announcedPayloads = payloads;
    announcements.announce({
      topic: ORDINARY_CODE_TOPIC,
      priority: "essential",
      delivery: "queue",
      getUtterances: () =>
        search ? [{ text: i18n.t("scan.status.ordinaryCode"), language: i18n.language }] : [],
    });
  }

  function announceHint(): void {
    if (!search) announcedHints.clear();
    if (!search?.hint) return;
    const hintKind = search.hint === "sweep" ? "sweep" : "dark";
    if (announcedHints.has(hintKind)) return;

    announcedHints.add(hintKind);
    announcements.announce({
      topic: HINT_TOPIC,
      priority: "guidance",
      delivery: "queue",
      getUtterances: () =>
        search?.hint ? [{ text: i18n.t(`scan.hint.${search.hint}`), language: i18n.language }] : [],
    });
  }

  return {
    update(nextScene, nextSearch) {
      scene = nextScene;
      search = nextSearch;
      announceOrdinaryCodes();
      announceHint();
    },
  };
}
