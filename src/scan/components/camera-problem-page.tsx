import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { Text } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { FocusScope } from "@/components/ui/focus-scope";
import { ScrollPage } from "@/components/ui/page-layout";
import { useServices } from "@/services/services-context";
import { useIsLargeText } from "@/styles/use-large-text";
import type { CameraProblem } from "../camera-session";
import type { Scanner } from "../scanner";
import { NavigationButtons } from "./navigation-buttons";

interface CameraProblemPageProps {
  scanner: Scanner;
  problem: CameraProblem;
}

/** Explains why the camera is off, and keeps History and Settings within reach. */
export function CameraProblemPage({ scanner, problem }: CameraProblemPageProps) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const isLargeText = useIsLargeText();
  const titleRef = useRef<Text>(null);
  const navigation = <NavigationButtons scanner={scanner} isTopBar={!isLargeText} />;
  const recoveryActions: Record<CameraProblem, () => void> = {
    undetermined: () => void scanner.cameraSession.requestPermission(),
    denied: () => void camera.openSystemSettings(),
    unavailable: scanner.cameraSession.restart,
  };

  return (
    <FocusScope initialFocusRef={titleRef}>
      <ScrollPage topBar={!isLargeText && navigation} footer={isLargeText && navigation}>
        <EmptyState
          focusRef={titleRef}
          icon={problem === "undetermined" ? Camera : CameraOff}
          title={t(`scan.camera.${problem}.title`)}
          text={t(`scan.camera.${problem}.text`)}
          action={
            <Button
              variant="accent"
              label={t(`scan.camera.${problem}.action`)}
              onPress={recoveryActions[problem]}
            />
          }
        />
      </ScrollPage>
    </FocusScope>
  );
}
