import { useOpenSavedProduct } from "@/details/use-open-saved-product";
import { HistoryScreen } from "@/history/history-screen";

export default function HistoryRoute() {
  return <HistoryScreen onOpenEntry={useOpenSavedProduct()} />;
}
