import { router } from "expo-router";
import { useCallback } from "react";
import { useDetails } from "./details-context";

/** Returns the function that opens a History entry in Details. */
export function useOpenSavedProduct(): (codeId: string) => void {
  const details = useDetails();
  return useCallback(
    (codeId) => {
      details.showSavedProduct(codeId);
      router.navigate("/details");
    },
    [details],
  );
}
