import Flashlight from "lucide-react-native/icons/flashlight";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { RefObject } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import type { Scanner } from "../scanner";

interface MainActionProps {
  scanner: Scanner;
  openRef: RefObject<View | null>;
}

/** The screen's one accent action, always in the same position: Open, Retry or the torch. */
export function MainAction({ scanner, openRef }: MainActionProps) {
  const { t } = useTranslation();
  const name = useStore(scanner.view, ({ product }) => product?.resolved.product.name ?? null);
  const hasRetry = useStore(scanner.view, (view) => view.hasRetry);
  const isTorchOffered = useStore(scanner.view, ({ hint }) => hint === "darkWithTorch");
  if (name === null && !hasRetry && !isTorchOffered) return null;

  return (
    <View style={styles.actions}>
      {hasRetry && (
        <Button
          variant={name === null ? "accent" : "outline"}
          isLarge={name === null}
          icon={RotateCw}
          label={t("common.retry")}
          onPress={scanner.retry}
        />
      )}
      {name !== null && (
        <Button
          ref={openRef}
          variant="accent"
          isLarge
          label={t("scan.open")}
          accessibilityLabel={t("scan.openProduct", { name })}
          onPress={scanner.openDetails}
        />
      )}
      {name === null && !hasRetry && (
        <Button
          variant="accent"
          isLarge
          icon={Flashlight}
          label={t("scan.turnOnTorch")}
          onPress={scanner.toggleTorch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  actions: { gap: theme.spacing.md, paddingBottom: theme.spacing.sm },
}));
