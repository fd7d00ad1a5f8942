import type { LucideIcon } from "lucide-react-native";
import BookOpen from "lucide-react-native/icons/book-open";
import Building2 from "lucide-react-native/icons/building-2";
import ChartPie from "lucide-react-native/icons/chart-pie";
import FileText from "lucide-react-native/icons/file-text";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import OctagonAlert from "lucide-react-native/icons/octagon-alert";
import Recycle from "lucide-react-native/icons/recycle";
import Thermometer from "lucide-react-native/icons/thermometer";
import Wheat from "lucide-react-native/icons/wheat";
import { SECTION_KEYS, type SectionKey } from "@/product/product-info";

const SECTION_ICONS: Record<SectionKey, LucideIcon> = {
  summary: FileText,
  ingredients: ListOrdered,
  allergens: Wheat,
  nutrition: ChartPie,
  usage: BookOpen,
  storage: Thermometer,
  warnings: OctagonAlert,
  recycling: Recycle,
  contact: Building2,
};

export function getSectionIcon(key: string): LucideIcon {
  return SECTION_ICONS[SECTION_KEYS.find((knownKey) => knownKey === key) ?? "summary"];
}
