import { createStore, type StoreApi } from "zustand/vanilla";
import type { CameraPermission, Services } from "@/services/services";

export interface CameraSessionState {
  permission: CameraPermission;
  /** `starting` lasts until the first picture, and is not entered again after a pause. */
  device: "starting" | "started" | "unavailable";
  /** Whether Scan is the top screen of an app in the foreground. */
  isVisible: boolean;
  isPaused: boolean;
  hasTorch: boolean;
  isTorchOn: boolean;
}

/** Decides when the camera and the torch may be on. */
export interface CameraSession {
  store: StoreApi<CameraSessionState>;
  /** Call when Scan gains or loses navigation focus. */
  setFocused(isFocused: boolean): void;
  setPaused(isPaused: boolean): void;
  toggleTorch(): void;
  requestPermission(): Promise<void>;
  handleStarted(capabilities: { hasTorch: boolean }): void;
  handleUnavailable(): void;
  restart(): void;
  /** Follows the app's foreground state until the returned function is called. */
  connect(): () => void;
}

export type CameraSessionDependencies = Pick<Services, "camera" | "display" | "system">;

export type CameraProblem = "undetermined" | "denied" | "unavailable";

export function getCameraProblem({ permission, device }: CameraSessionState): CameraProblem | null {
  if (permission !== "granted") return permission;
  return device === "unavailable" ? device : null;
}

export function isCameraActive(state: CameraSessionState): boolean {
  return getCameraProblem(state) === null && state.isVisible && !state.isPaused;
}

export function createCameraSession({
  camera,
  display,
  system,
}: CameraSessionDependencies): CameraSession {
  const store = createStore<CameraSessionState>(() => ({
    permission: camera.getPermission(),
    device: "starting",
    isVisible: false,
    isPaused: false,
    hasTorch: false,
    isTorchOn: false,
  }));
  let isFocused = false;

  function applyChanges(changes: Partial<CameraSessionState>): void {
    const wasActive = isCameraActive(store.getState());
    const state = { ...store.getState(), ...changes };
    const isActive = isCameraActive(state);
    store.setState({ ...state, isTorchOn: state.isTorchOn && state.hasTorch && isActive });
    if (isActive !== wasActive) display.setKeepAwake(isActive);
  }

  function updateVisibility(): void {
    const isVisible = isFocused && system.getState().isForeground;
    const { isVisible: wasVisible, device } = store.getState();
    if (isVisible === wasVisible) return;
    // Meanwhile the user may have changed the permission, or closed an app that held the camera.
    const isRetried = isVisible && device === "unavailable";
    applyChanges({
      isVisible,
      permission: camera.getPermission(),
      device: isRetried ? "starting" : device,
    });
  }

  function setFocused(nextIsFocused: boolean): void {
    isFocused = nextIsFocused;
    updateVisibility();
  }

  return {
    store,
    setFocused,
    setPaused: (isPaused) => applyChanges({ isPaused }),
    toggleTorch: () => applyChanges({ isTorchOn: !store.getState().isTorchOn }),
    async requestPermission() {
      applyChanges({ permission: await camera.requestPermission().catch(camera.getPermission) });
    },
    handleStarted: ({ hasTorch }) => applyChanges({ device: "started", hasTorch }),
    handleUnavailable: () => applyChanges({ device: "unavailable" }),
    restart: () => applyChanges({ device: "starting" }),
    connect() {
      const unsubscribe = system.subscribe(updateVisibility);
      return () => {
        unsubscribe();
        setFocused(false);
      };
    },
  };
}
