import { openSettings } from "expo-linking";
import { VisionCamera } from "react-native-vision-camera";
import type { Camera, CameraPermission } from "../services";
import { createErrorLogger } from "./error-logger";

export function createCameraPermission(): Omit<Camera, "View"> {
  // After a first refusal, Android reports "not-determined" again, because it allows one more prompt.
  let wasRefused = false;

  function getPermission(): CameraPermission {
    const status = VisionCamera.cameraPermissionStatus;
    if (status === "authorized") return "granted";
    return status === "not-determined" && !wasRefused ? "undetermined" : "denied";
  }

  return {
    getPermission,
    async requestPermission() {
      const isGranted = await VisionCamera.requestCameraPermission().catch(
        createErrorLogger("requestCameraPermission"),
      );
      wasRefused = !isGranted;
      return getPermission();
    },
    openSystemSettings: () => openSettings().catch(createErrorLogger("openSettings")),
  };
}
