import { useSystemState } from "@/services/services-context";
import { LARGE_TEXT_FONT_SCALE } from "./typography";

export function useIsLargeText(): boolean {
  return useSystemState((system) => system.fontScale > LARGE_TEXT_FONT_SCALE);
}
