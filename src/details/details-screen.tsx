import FileX from "lucide-react-native/icons/file-x";
import ScanQrCode from "lucide-react-native/icons/scan-qr-code";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { RefreshButton, RefreshStatus } from "@/history/refresh-controls";
import { useDetails } from "./details-context";
import { ProductDetails } from "./product-details";
import { useRefresh } from "./use-refresh";

function DamagedCopy({ codeId, productName }: { codeId: string; productName: string }) {
  const { t } = useTranslation();
  const { refreshState, refreshProduct } = useRefresh(codeId);
  return (
    <Screen title={productName}>
      <EmptyState
        icon={FileX}
        text={t("details.damaged")}
        action={<RefreshButton state={refreshState} onPress={refreshProduct} />}
      />
      <RefreshStatus state={refreshState} />
    </Screen>
  );
}

export function DetailsScreen() {
  const { t } = useTranslation();
  const state = useStore(useDetails().store);
  switch (state.status) {
    case "ready":
      return <ProductDetails resolved={state.resolved} origin={state.origin} />;
    case "damaged":
      return <DamagedCopy codeId={state.code.codeId} productName={state.productName} />;
    case "empty":
      return (
        <Screen title={t("details.title")}>
          <EmptyState icon={ScanQrCode} text={t("details.empty")} />
        </Screen>
      );
  }
}
