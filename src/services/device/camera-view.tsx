import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  useFrameOutput,
  type CameraController,
  type CameraDevice,
  type CameraFrameOutput,
  type CameraRef,
} from "react-native-vision-camera";
import type { CameraViewProps } from "../services";
import { createErrorLogger } from "./error-logger";
import { createFrameStream } from "./frame-stream";

/**
 * While another app holds the camera, both platforms wait for it without an error. A user who
 * cannot see the picture has to be told.
 */
export const CAMERA_START_TIMEOUT_MS = 8000;

const logTorchError = createErrorLogger("setTorchMode");

/** Drops are expected while the detector is busy. Without a handler, each one logs a warning. */
function ignoreDroppedFrame(): void {}

function useDetectorOutput({ isActive, onFrame }: CameraViewProps): CameraFrameOutput {
  const [frameStream] = useState(createFrameStream);
  const reportFrame = useEffectEvent(onFrame);

  useEffect(() => {
    if (!isActive) return;
    return frameStream.activate((result) => reportFrame(result));
  }, [frameStream, isActive]);

  return useFrameOutput({
    // Range grows with resolution; the detector's work per frame does not.
    targetResolution: CommonResolutions.UHD_16_9,
    pixelFormat: "yuv",
    enableCameraMatrixDelivery: true,
    allowDeferredStart: false,
    onFrame: frameStream.handleFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
}

/**
 * VisionCamera's `torchMode` prop is applied after the session stops, which can leave the torch
 * lit, and it reports a refusal as a camera error. A layout effect's cleanup runs before the
 * passive effect in which VisionCamera stops the session.
 */
function useTorch(controller: CameraController | undefined, isOn: boolean): void {
  useLayoutEffect(() => {
    if (!controller || !isOn) return;
    controller.setTorchMode("on").catch(logTorchError);
    return () => void controller.setTorchMode("off").catch(logTorchError);
  }, [controller, isOn]);
}

function CameraSessionView({ device, ...props }: CameraViewProps & { device: CameraDevice }) {
  const { isActive, isTorchOn, onStarted, onUnavailable } = props;
  const cameraRef = useRef<CameraRef>(null);
  const [runningController, setRunningController] = useState<CameraController>();
  const frameOutput = useDetectorOutput(props);
  const reportStarted = useEffectEvent(() => onStarted({ hasTorch: device.hasTorch }));
  const reportUnavailable = useEffectEvent(onUnavailable);

  useTorch(runningController, isActive && isTorchOn && device.hasTorch);

  useEffect(() => {
    if (!isActive) return;
    if (runningController) {
      reportStarted();
      return;
    }
    const timerId = setTimeout(() => reportUnavailable(), CAMERA_START_TIMEOUT_MS);
    return () => clearTimeout(timerId);
  }, [isActive, runningController]);

  function handleError(error: Error): void {
    createErrorLogger("The camera session")(error);
    onUnavailable();
  }

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      resizeMode="cover"
      device={device}
      isActive={isActive}
      outputs={[frameOutput]}
      // The interface stays in portrait, but left must stay left when the phone is held sideways.
      orientationSource="device"
      allowHapticsAndSystemSoundsPlayback
      onStarted={() => setRunningController(cameraRef.current?.controller)}
      onStopped={() => setRunningController(undefined)}
      onError={handleError}
    />
  );
}

export function CameraView(props: CameraViewProps) {
  const [device, setDevice] = useState<CameraDevice>();
  const reportUnavailable = useEffectEvent(props.onUnavailable);

  useEffect(() => {
    let isMounted = true;
    async function loadDevice(): Promise<void> {
      // The `useCameraDevice` hook cannot distinguish a missing camera from a pending lookup.
      const backCamera = await getDefaultCameraDevice("back").catch(
        createErrorLogger("getDefaultCameraDevice"),
      );
      if (!isMounted) return;
      if (backCamera) setDevice(backCamera);
      else reportUnavailable();
    }
    void loadDevice();
    return () => {
      isMounted = false;
    };
  }, []);

  return device ? <CameraSessionView {...props} device={device} /> : null;
}
