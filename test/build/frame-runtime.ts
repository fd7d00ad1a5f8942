import vm from "node:vm";

const WORKLETS_ENTRY_MODULE_ID = -2;
const WORKER_RUNTIME_KIND = 3;

/** The entry points stay off while the bundle is evaluated, as in worklets' native ScriptLoader. */
function evaluateBundle(context: vm.Context, bundle: string) {
  const disableEntryPoints = `
    Object.defineProperty(globalThis, "__r", {
      configurable: true,
      get: () => () => {},
      set: (value) => { globalThis.metroRequire = value; },
    });`;
  const restoreRequire = `
    Object.defineProperty(globalThis, "__r", { value: metroRequire });
    __r(${WORKLETS_ENTRY_MODULE_ID});`;
  for (const script of [disableEntryPoints, bundle, restoreRequire])
    vm.runInContext(script, context);
}

/**
 * Loads an unminified bundle as the phone's frame thread does: into a runtime with only the
 * language's own globals, so without `fetch`, `URL` or `TextDecoder`.
 */
export function createFrameRuntime(bundle: string) {
  const nativeMethods = {
    scheduleOnRN: (callback, args) => callback(...args),
  };
  const context = vm.createContext({
    __RUNTIME_KIND: WORKER_RUNTIME_KIND,
    _WORKLET: true,
    __workletsModuleProxy: new Proxy(nativeMethods, {
      get: (methods, name) => methods[name] ?? (() => undefined),
    }),
    // Only plain data crosses between threads.
    __serializer: structuredClone,
  });
  vm.runInContext("globalThis.global = globalThis;", context);
  evaluateBundle(context, bundle);

  return {
    /** Rebuilds the worklet function `name` from its hash, around the values that it captured. */
    unpackWorklet(name: string, closure: object) {
      const hash = new RegExp(`\\b${name}\\.__workletHash = (\\d+)`).exec(bundle)?.[1];
      if (!hash) throw new Error(`The bundle has no worklet named ${name}.`);
      return context["__valueUnpacker"]({ __workletHash: Number(hash), __closure: closure });
    },
  };
}
