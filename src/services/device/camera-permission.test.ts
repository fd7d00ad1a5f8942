import { VisionCamera } from "react-native-vision-camera";
import { expect, it, vi } from "vitest";
import { createCameraPermission } from "./camera-permission";

vi.mock("expo-linking", () => ({}));
vi.mock("react-native-vision-camera", () => ({ VisionCamera: {} }));

function setNativeAnswer(status) {
  VisionCamera.cameraPermissionStatus = "not-determined";
  VisionCamera.requestCameraPermission = async () => {
    VisionCamera.cameraPermissionStatus = status;
    return status === "authorized";
  };
}

it.each([
  ["not-determined", "undetermined"],
  ["authorized", "granted"],
  ["denied", "denied"],
  ["restricted", "denied"],
])("maps the status %s to %s", (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;
  expect(createCameraPermission().getPermission()).toBe(expected);
});

it("returns a granted request", async () => {
  setNativeAnswer("authorized");
  expect(await createCameraPermission().requestPermission()).toBe("granted");
});

it("reports Android's first refusal as denied", async () => {
  setNativeAnswer("not-determined");
  expect(await createCameraPermission().requestPermission()).toBe("denied");
});

it("reports access that is granted in the system settings after a refusal", async () => {
  setNativeAnswer("denied");
  const permission = createCameraPermission();
  await permission.requestPermission();
  VisionCamera.cameraPermissionStatus = "authorized";
  expect(permission.getPermission()).toBe("granted");
});
