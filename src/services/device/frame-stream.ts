import type { Frame } from "react-native-vision-camera";
import { createSynchronizable, scheduleOnRN } from "react-native-worklets";
import type { FrameResult } from "@/detection/detector";
// This import must stay named and relative: the worklets plugin forwards no other form to the
// frame runtime, and the mistake shows only when a frame arrives.
import { processFrame } from "./frame-processor";

type ResultListener = (result: FrameResult) => void;

export interface FrameStream {
  /** The worklet for VisionCamera's frame thread. */
  handleFrame(frame: Frame): void;
  /**
   * Resets the detector and passes results to `listener` on the JavaScript thread, until the
   * returned function is called.
   */
  activate(listener: ResultListener): () => void;
}

let activationCount = 0;

/**
 * Carries results from the frame thread to the JavaScript thread. While that thread is busy, at most
 * one result waits for it. The detector still sees the frames in between, so it keeps its tracks.
 */
export function createFrameStream(): FrameStream {
  const currentActivationId = createSynchronizable<number | null>(null);
  const isResultPending = createSynchronizable(false);
  let currentListener: ResultListener | null = null;

  function deliverResult(activationId: number, result: FrameResult): void {
    isResultPending.setBlocking(false);
    if (activationId === currentActivationId.getBlocking()) currentListener?.(result);
  }

  function handleFrame(frame: Frame): void {
    "worklet";
    try {
      const activationId = currentActivationId.getBlocking();
      if (activationId === null) return;
      const result = processFrame(frame, activationId);
      if (isResultPending.getBlocking()) return;
      isResultPending.setBlocking(true);
      scheduleOnRN(deliverResult, activationId, result);
    } finally {
      // The camera stalls once its few buffers are all undisposed.
      frame.dispose();
    }
  }

  return {
    handleFrame,
    activate(listener) {
      activationCount += 1;
      currentListener = listener;
      currentActivationId.setBlocking(activationCount);
      return () => currentActivationId.setBlocking(null);
    },
  };
}
