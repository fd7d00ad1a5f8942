import { useEffect } from "react";
import type { FrameResult } from "@/detection/detector";
import type { Camera, CameraPermission, CameraViewProps } from "@/services/services";

export function createFakeCamera(initialPermission: CameraPermission) {
  const state = {
    permission: initialPermission,
    /** What the user answers to the system prompt. */
    promptAnswer: "granted" as CameraPermission,
    promptCount: 0,
    openSettingsCount: 0,
    isAvailable: true,
    /** The props of the mounted view, or null. */
    viewProps: null as CameraViewProps | null,
  };

  function FakeCameraView(props: CameraViewProps) {
    useEffect(() => {
      state.viewProps = props;
      return () => {
        state.viewProps = null;
      };
    });
    useEffect(() => {
      if (!props.isActive) return;
      if (state.isAvailable) state.viewProps?.onStarted({ hasTorch: true });
      else state.viewProps?.onUnavailable();
    }, [props.isActive]);
    return null;
  }

  const camera: Camera = {
    View: FakeCameraView,
    getPermission: () => state.permission,
    async requestPermission() {
      if (state.permission === "undetermined") {
        state.promptCount++;
        state.permission = state.promptAnswer;
      }
      return state.permission;
    },
    async openSystemSettings() {
      state.openSettingsCount++;
    },
  };

  return {
    ...camera,
    state,
    /** Like a real camera, it delivers nothing while it is inactive. */
    emitFrame(frame: FrameResult) {
      if (state.viewProps?.isActive) state.viewProps.onFrame(frame);
    },
  };
}
