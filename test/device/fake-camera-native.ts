import { View } from "react-native";

/** The state behind the fake native objects. `calls` lists what reached the hardware, in order. */
export const cameraNative = {
  calls: [] as string[],
  backCamera: undefined as { id: string; hasTorch: boolean } | undefined,
  isHeldByAnotherApp: false,
  torchError: null as Error | null,
  frameOutputOptions: [] as object[],
  frameCallback: undefined as ((frame: object) => void) | undefined,
  sessionListeners: {} as Record<string, ((error?: Error) => void) | undefined>,
};

export function resetCameraNative() {
  Object.assign(cameraNative, {
    calls: [],
    backCamera: { id: "back", hasTorch: true },
    isHeldByAnotherApp: false,
    torchError: null,
    frameOutputOptions: [],
    frameCallback: undefined,
    sessionListeners: {},
  });
}

function ignoreCall() {}

function createListenerMethod(eventName: string) {
  return (listener: () => void) => {
    cameraNative.sessionListeners[eventName] = listener;
    return { remove: () => delete cameraNative.sessionListeners[eventName] };
  };
}

function createSession() {
  let isRunning = false;
  const controller = {
    configure: async () => {},
    async setTorchMode(mode: string) {
      if (cameraNative.torchError) throw cameraNative.torchError;
      cameraNative.calls.push(`torch ${mode}`);
    },
  };
  async function setIsRunning(shouldRun: boolean) {
    if (shouldRun === isRunning || cameraNative.isHeldByAnotherApp) return;
    isRunning = shouldRun;
    cameraNative.calls.push(shouldRun ? "start" : "stop");
    await Promise.resolve();
    cameraNative.sessionListeners[shouldRun ? "started" : "stopped"]?.();
  }
  return {
    configure: async () => [controller],
    start: () => setIsRunning(true),
    stop: () => setIsRunning(false),
    addOnStartedListener: createListenerMethod("started"),
    addOnStoppedListener: createListenerMethod("stopped"),
    addOnErrorListener: createListenerMethod("error"),
  };
}

const cameraFactory = {
  createCameraSession: async () => createSession(),
  createDeviceFactory: async () => ({
    cameraDevices: [],
    getDefaultCamera: () => cameraNative.backCamera,
    addOnCameraDevicesChangedListener: ignoreCall,
  }),
  createOrientationManager: () => ({
    currentOrientation: "up",
    startOrientationUpdates: ignoreCall,
    stopOrientationUpdates: ignoreCall,
  }),
  createPreviewOutput: () => ({}),
  createFrameOutput(options: object) {
    cameraNative.frameOutputOptions.push(options);
    return { thread: {}, setOnFrameDroppedCallback: ignoreCall };
  },
};

/** Replaces Nitro, so that VisionCamera's own hooks and components run unchanged above it. */
export const fakeNitroModule = {
  NitroModules: { createHybridObject: () => cameraFactory },
  getHostComponent: () => View,
  callback: (value: unknown) => value,
};

export const fakeCameraWorkletsModule = {
  provider: {
    createAsyncRunner: ignoreCall,
    createRuntimeForThread: () => ({
      setOnFrameCallback(_output: object, callback: (frame: object) => void) {
        cameraNative.frameCallback = callback;
      },
    }),
  },
};

/** `scheduleOnRN` is asynchronous, as it is between threads. The library's mock has no synchronizable. */
export const fakeWorkletsModule = {
  scheduleOnRN(remoteFunction: (...args: unknown[]) => void, ...args: unknown[]) {
    void Promise.resolve().then(() => remoteFunction(...args));
  },
  createSynchronizable(initialValue: unknown) {
    let value = initialValue;
    return {
      getBlocking: () => value,
      setBlocking: (nextValue: unknown) => void (value = nextValue),
    };
  },
};
