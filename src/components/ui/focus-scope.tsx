import { useFocusEffect } from "expo-router";
import { createContext, useCallback, useRef, type ReactNode } from "react";
import { useServices } from "@/services/services-context";
import { useMoveFocus, type ElementRef } from "./use-move-focus";

/** A press at most this long before the screen is left is taken to have caused the navigation. */
const NAVIGATION_WINDOW_MS = 1000;

interface Press {
  controlRef: ElementRef;
  timeMs: number;
}

/** Controls report their presses to the enclosing scope through this context. */
export const PressReportContext = createContext<((controlRef: ElementRef) => void) | null>(null);

interface FocusScopeProps {
  initialFocusRef: ElementRef;
  children: ReactNode;
}

/** Focuses `initialFocusRef` after navigation to the route, and the pressed control on return. */
export function FocusScope({ initialFocusRef, children }: FocusScopeProps) {
  const { clock } = useServices();
  const moveFocus = useMoveFocus();
  const lastPressRef = useRef<Press | null>(null);

  const reportPress = useCallback(
    (controlRef: ElementRef) => {
      lastPressRef.current = { controlRef, timeMs: clock.getElapsedMs() };
    },
    [clock],
  );

  useFocusEffect(
    useCallback(() => {
      const preferredRef = lastPressRef.current?.controlRef ?? initialFocusRef;
      const cancelFocusMove = moveFocus(preferredRef, initialFocusRef);
      return () => {
        cancelFocusMove();
        const pressAgeMs = clock.getElapsedMs() - (lastPressRef.current?.timeMs ?? -Infinity);
        if (pressAgeMs > NAVIGATION_WINDOW_MS) lastPressRef.current = null;
      };
    }, [clock, initialFocusRef, moveFocus]),
  );

  return <PressReportContext value={reportPress}>{children}</PressReportContext>;
}
