import { useEffect, useEffectEvent, useRef } from "react";
import { useStore } from "zustand";
import type { CameraViewProps } from "@/services/services";
import { previewClock } from "../preview-clock";
import { conditionsStore, outputStore, setConditions } from "../preview-store";
import { createShelfCamera, type ShelfCamera } from "./shelf-camera";
import { FRAME_SIZE } from "./shelf-geometry";

/** A third of a phone's frame rate, since the detector shares the browser's main thread. */
const FRAME_INTERVAL_MS = 100;

export function ShelfCameraView(props: CameraViewProps) {
  const { isActive, isTorchOn } = props;
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const cameraRef = useRef<ShelfCamera>(null);
  const cameraStatus = useStore(conditionsStore, (conditions) => conditions.cameraStatus);

  const reportStarted = useEffectEvent(() => props.onStarted({ hasTorch: true }));
  const reportUnavailable = useEffectEvent(() => props.onUnavailable());
  const reportFrame = useEffectEvent((camera: ShelfCamera) => {
    props.onFrame(camera.captureFrame(conditionsStore.getState(), isTorchOn));
  });

  useEffect(() => {
    if (cameraStatus === "crash") {
      setConditions({ cameraStatus: "working" });
      throw new Error('Simulated crash: cameraStatus is "crash"');
    }
    if (cameraStatus === "unavailable") reportUnavailable();
  }, [cameraStatus]);

  useEffect(() => {
    const context = canvasRef.current?.getContext("2d", { willReadFrequently: true });
    if (!isActive || cameraStatus !== "working" || !context) return undefined;
    const camera = (cameraRef.current ??= createShelfCamera(context));
    reportStarted();
    let cancelTimer = previewClock.setTimer(deliverFrame, FRAME_INTERVAL_MS);

    function deliverFrame() {
      cancelTimer = previewClock.setTimer(deliverFrame, FRAME_INTERVAL_MS);
      reportFrame(camera);
    }

    return () => {
      cancelTimer();
      camera.reset();
    };
  }, [isActive, cameraStatus]);

  useEffect(() => {
    outputStore.setState({ isTorchOn: isActive && isTorchOn });
    return () => outputStore.setState({ isTorchOn: false });
  }, [isActive, isTorchOn]);

  return <canvas ref={canvasRef} className="shelf-picture" {...FRAME_SIZE} />;
}
