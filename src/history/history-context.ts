import { createRequiredContext } from "@/services/required-context";
import type { History } from "./history";

export const [HistoryContext, useHistory] = createRequiredContext<History>("HistoryContext");
