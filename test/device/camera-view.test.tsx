import { act, render, screen } from "@testing-library/react-native";
import { CAMERA_START_TIMEOUT_MS, CameraView } from "@/services/device/camera-view";
import { createBlankCameraFrame } from "../fakes/fake-camera-frame";
import { flushMicrotasks } from "../../dev/fakes/fake-clock";
import { cameraNative, resetCameraNative } from "./fake-camera-native";

jest.mock("react-native-nitro-modules", () => require("./fake-camera-native").fakeNitroModule);
jest.mock("react-native-worklets", () => require("./fake-camera-native").fakeWorkletsModule);
jest.mock(
  "react-native-vision-camera-worklets",
  () => require("./fake-camera-native").fakeCameraWorkletsModule,
);

let callbacks;

async function mountCamera(props = {}) {
  render(<CameraView isActive isTorchOn={false} {...callbacks} {...props} />);
  await act(flushMicrotasks);
}

async function updateCamera(props) {
  screen.rerender(<CameraView isActive isTorchOn={false} {...callbacks} {...props} />);
  await act(flushMicrotasks);
}

function emitFrame(frame = createBlankCameraFrame()) {
  cameraNative.frameCallback(frame);
  return frame;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, "warn").mockImplementation(() => {});
  resetCameraNative();
  callbacks = { onFrame: jest.fn(), onStarted: jest.fn(), onUnavailable: jest.fn() };
});

describe("session", () => {
  it("reports the start of each activation", async () => {
    await mountCamera();
    await updateCamera({ isActive: false });
    await updateCamera({ isActive: true });
    expect(cameraNative.calls).toEqual(["start", "stop", "start"]);
    expect(callbacks.onStarted.mock.calls).toEqual([[{ hasTorch: true }], [{ hasTorch: true }]]);
  });

  it("creates one 2160p YUV output, whatever the number of renders", async () => {
    await mountCamera();
    await updateCamera({ isTorchOn: true, onFrame: jest.fn() });
    expect(cameraNative.frameOutputOptions).toMatchObject([
      {
        targetResolution: { width: 2160, height: 3840 },
        pixelFormat: "yuv",
        enableCameraMatrixDelivery: true,
        dropFramesWhileBusy: true,
      },
    ]);
  });

  it("is unavailable without a back camera", async () => {
    cameraNative.backCamera = undefined;
    await mountCamera();
    expect(callbacks.onUnavailable).toHaveBeenCalledTimes(1);
  });

  it("is unavailable after a session error", async () => {
    await mountCamera();
    act(() => cameraNative.sessionListeners.error(new Error("Camera disabled.")));
    expect(callbacks.onUnavailable).toHaveBeenCalledTimes(1);
  });

  it("is unavailable when another app keeps the camera", async () => {
    cameraNative.isHeldByAnotherApp = true;
    await mountCamera();
    act(() => jest.advanceTimersByTime(CAMERA_START_TIMEOUT_MS));
    expect(callbacks.onUnavailable).toHaveBeenCalledTimes(1);
  });

  it.each([true, false])(
    "has no start timeout after a start, with isActive %s",
    async (isActive) => {
      await mountCamera();
      await updateCamera({ isActive });
      act(() => jest.advanceTimersByTime(CAMERA_START_TIMEOUT_MS));
      expect(callbacks.onUnavailable).not.toHaveBeenCalled();
    },
  );
});

describe("torch", () => {
  it("turns on after the camera starts and off before it stops", async () => {
    await mountCamera({ isTorchOn: true });
    await updateCamera({ isTorchOn: true, isActive: false });
    expect(cameraNative.calls).toEqual(["start", "torch on", "torch off", "stop"]);
  });

  it("turns off before an unmount stops the camera", async () => {
    await mountCamera({ isTorchOn: true });
    screen.unmount();
    expect(cameraNative.calls).toEqual(["start", "torch on", "torch off", "stop"]);
  });

  it("is not requested from a camera without one", async () => {
    cameraNative.backCamera.hasTorch = false;
    await mountCamera({ isTorchOn: true });
    expect(cameraNative.calls).toEqual(["start"]);
  });

  it("leaves the camera available when it fails", async () => {
    cameraNative.torchError = new Error("The torch is too hot.");
    await mountCamera({ isTorchOn: true });
    expect(callbacks.onUnavailable).not.toHaveBeenCalled();
  });
});

describe("frames", () => {
  it("delivers a result for each frame while the JavaScript thread keeps up", async () => {
    await mountCamera();
    for (let count = 0; count < 3; count++) {
      emitFrame();
      await flushMicrotasks();
    }
    expect(callbacks.onFrame).toHaveBeenCalledTimes(3);
  });

  it("builds no backlog while the JavaScript thread is busy", async () => {
    await mountCamera();
    const frames = Array.from({ length: 30 }, () => emitFrame());
    await flushMicrotasks();
    expect(callbacks.onFrame).toHaveBeenCalledTimes(1);
    expect(frames.filter((frame) => frame.isValid)).toEqual([]);
  });

  it("drops a result of an earlier activation", async () => {
    await mountCamera();
    emitFrame();
    screen.rerender(<CameraView isActive={false} isTorchOn={false} {...callbacks} />);
    await updateCamera({ isActive: true });
    expect(callbacks.onFrame).not.toHaveBeenCalled();
  });

  it("disposes a frame that arrives while the camera stops", async () => {
    await mountCamera();
    await updateCamera({ isActive: false });
    expect(emitFrame().isValid).toBe(false);
  });

  it("disposes a frame whose buffer cannot be read", async () => {
    await mountCamera();
    const frame = { ...createBlankCameraFrame(), getPlanes: () => [] };
    expect(() => emitFrame(frame)).toThrow();
    expect(frame.isValid).toBe(false);
  });
});
