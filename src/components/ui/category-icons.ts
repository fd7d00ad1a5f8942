import type { LucideIcon } from "lucide-react-native";
import CupSoda from "lucide-react-native/icons/cup-soda";
import Package from "lucide-react-native/icons/package";
import Pill from "lucide-react-native/icons/pill";
import SoapDispenserDroplet from "lucide-react-native/icons/soap-dispenser-droplet";
import SprayCan from "lucide-react-native/icons/spray-can";
import Utensils from "lucide-react-native/icons/utensils";
import type { CategoryKey } from "@/label-format/category";

export const CATEGORY_ICONS: Record<CategoryKey, LucideIcon> = {
  food: Utensils,
  drink: CupSoda,
  household: SprayCan,
  personal_care: SoapDispenserDroplet,
  medicine: Pill,
  other: Package,
};
