import { useCallback, useEffect, useRef, type RefObject } from "react";
import type { HostInstance } from "react-native";
import type { CancelTimer } from "@/time/clock";
import { useServices } from "@/services/services-context";
import { FOCUS_DELAY_MS } from "./focus-delay";

export type ElementRef = RefObject<HostInstance | null>;

/**
 * Returns a function that moves screen reader focus, once the layout has settled, to the first of
 * its arguments that is mounted by then. A later call replaces a pending one.
 */
export function useMoveFocus(): (...candidateRefs: ElementRef[]) => CancelTimer {
  const { clock, screenReader, system } = useServices();
  const cancelTimerRef = useRef<CancelTimer | null>(null);

  useEffect(() => () => cancelTimerRef.current?.(), []);

  return useCallback(
    (...candidateRefs) => {
      cancelTimerRef.current?.();
      cancelTimerRef.current = clock.setTimer(() => {
        const element = candidateRefs.find((ref) => ref.current !== null)?.current;
        if (element && system.getState().isScreenReaderEnabled) screenReader.moveFocus(element);
      }, FOCUS_DELAY_MS);
      return cancelTimerRef.current;
    },
    [clock, screenReader, system],
  );
}
