import { useState } from "react";
import { useStore } from "zustand";
import { useHistory } from "@/history/history-context";
import type { RefreshState } from "@/history/history-refresh";
import { useDetails } from "./details-context";

interface Refresh {
  /** Undefined until Refresh is pressed on this screen, so that no earlier outcome shows. */
  refreshState: RefreshState | undefined;
  refreshProduct(): void;
}

export function useRefresh(codeId: string): Refresh {
  const details = useDetails();
  const [isRequested, setIsRequested] = useState(false);
  const refreshState = useStore(useHistory().refreshStates, (states) => states.get(codeId));

  function refreshProduct() {
    setIsRequested(true);
    void details.refreshProduct();
  }

  return { refreshState: isRequested ? refreshState : undefined, refreshProduct };
}
