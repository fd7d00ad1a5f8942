import type { Frame } from "react-native-vision-camera";
import { createSynchronizable, scheduleOnRN } from "react-native-worklets";
import type { FrameResult } from "@/detection/detector";
// This import must stay named and relative: the worklets plugin forwards no other form to the
// frame runtime, and the mistake shows only when a frame arrives.
import { processFrame } from "./frame-processor";

let activationCount = 0;

/**
 * Returns the frame thread's callback for one activation of the camera. `onResult` runs on the
 * JavaScript thread. While that thread is busy, at most one result waits for it; the detector still
 * sees the frames in between, so it keeps its tracks.
 */
export function createFrameWorklet(
  onResult: (result: FrameResult) => void,
): (frame: Frame) => void {
  activationCount += 1;
  const activationId = activationCount;
  const isResultPending = createSynchronizable(false);

  function deliverResult(result: FrameResult): void {
    isResultPending.setBlocking(false);
    onResult(result);
  }

  return function handleFrame(frame) {
    "worklet";
    try {
      const result = processFrame(frame, activationId);
      if (isResultPending.getBlocking()) return;
      isResultPending.setBlocking(true);
      scheduleOnRN(deliverResult, result);
    } finally {
      // The camera stalls once its few buffers are all undisposed.
      frame.dispose();
    }
  };
}
