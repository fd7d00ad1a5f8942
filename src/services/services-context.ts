import { useStore } from "zustand";
import { createRequiredContext } from "./required-context";
import type { Services, SystemState } from "./services";

export const [ServicesContext, useServices] = createRequiredContext<Services>("ServicesContext");

export function useSystemState<T>(selector: (state: SystemState) => T): T {
  return useStore(useServices().system, selector);
}
