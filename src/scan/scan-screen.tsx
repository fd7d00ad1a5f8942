import { useStore } from "zustand";
import { getCameraProblem } from "./camera-session";
import { CameraProblemPage } from "./components/camera-problem-page";
import { ScanPage } from "./components/scan-page";
import { useScanner } from "./use-scanner";

export function ScanScreen() {
  const scanner = useScanner();
  const problem = useStore(scanner.cameraSession.store, getCameraProblem);
  // The key moves screen reader focus to the new heading when one problem follows another.
  if (problem) return <CameraProblemPage key={problem} scanner={scanner} problem={problem} />;
  return <ScanPage scanner={scanner} />;
}
