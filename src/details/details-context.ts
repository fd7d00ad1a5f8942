import { createRequiredContext } from "@/services/required-context";
import type { DetailsStore } from "./details-store";

export const [DetailsContext, useDetails] = createRequiredContext<DetailsStore>("DetailsContext");
