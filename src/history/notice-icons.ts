import type { LucideIcon } from "lucide-react-native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarX from "lucide-react-native/icons/calendar-x";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import FileDiff from "lucide-react-native/icons/file-diff";
import Info from "lucide-react-native/icons/info";
import Languages from "lucide-react-native/icons/languages";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import StickyNote from "lucide-react-native/icons/sticky-note";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { NoticeKind } from "./product-notice";

/** No kind has a tick or a similar icon, because that would read as "safe". */
export const NOTICE_ICONS: Record<NoticeKind, LucideIcon> = {
  allergen_contains: TriangleAlert,
  allergen_may_contain: TriangleAlert,
  allergen_unchecked: CircleQuestionMark,
  allergen_free_from: Info,
  allergen_not_mentioned: Info,
  use_by_passed: CalendarX,
  use_by: CalendarDays,
  best_before: CalendarDays,
  allergens_changed: FileDiff,
  warnings_changed: FileDiff,
  other_host: ShieldAlert,
  note: StickyNote,
  saved_copy: CloudDownload,
  fallback_language: Languages,
};
