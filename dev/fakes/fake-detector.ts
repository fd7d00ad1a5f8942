import { getDefaultFocalLengthPx } from "@/detection/field-of-view";
import type { CodeObservation, Detector, FrameResult } from "@/detection/detector";
import type { SampleLabel } from "../samples/sample-product";

/** A code as the user would describe its position. */
export interface ScriptedCode {
  label: SampleLabel;
  distanceM: number;
  /** -1 is the frame's left edge and 1 its right edge. Default 0. */
  horizontalOffset?: number;
  /** -1 is the frame's top edge and 1 its bottom edge. Default 0. */
  verticalOffset?: number;
  /** Whether the payload has been read. Default true. */
  isDecoded?: boolean;
  /** Default: the code's index in the script, plus 1. */
  trackId?: number;
}

interface FrameSize {
  width: number;
  height: number;
}

export interface FakeDetector extends Detector {
  /** Every frame reports these codes and this brightness, until `reset` discards the codes. */
  setScript(codes: readonly ScriptedCode[], meanLuma?: number): void;
}

const UPRIGHT_FRAME_SIZE: FrameSize = { width: 1080, height: 1920 };
const DAYLIGHT_MEAN_LUMA = 128;

function createObservation(code: ScriptedCode, index: number, size: FrameSize): CodeObservation {
  const { label, distanceM, horizontalOffset = 0, verticalOffset = 0, isDecoded = true } = code;
  const focalLengthPx = getDefaultFocalLengthPx(size.width, size.height);
  const sideLengthPx = (label.widthMm * focalLengthPx) / (distanceM * 1000);
  const hasMarker = label.markerCategory !== null;
  return {
    trackId: code.trackId ?? index + 1,
    bbox: {
      x: ((horizontalOffset + 1) * size.width - sideLengthPx) / 2,
      y: ((verticalOffset + 1) * size.height - sideLengthPx) / 2,
      w: sideLengthPx,
      h: sideLengthPx,
    },
    sideLengthPx,
    hasMarker,
    category: label.markerCategory,
    markerWidthMm: hasMarker ? label.widthMm : null,
    rawPayload: isDecoded ? label.payload : null,
  };
}

/** Returns what `CameraViewProps.onFrame` receives for an upright frame that shows `codes`. */
export function createScriptedFrame(
  codes: readonly ScriptedCode[],
  meanLuma = DAYLIGHT_MEAN_LUMA,
  size = UPRIGHT_FRAME_SIZE,
): FrameResult {
  return {
    codes: codes.map((code, index) => createObservation(code, index, size)),
    meanLuma,
    width: size.width,
    height: size.height,
    focalLengthPx: null,
  };
}

/** Reports its script and ignores the pixels. */
export function createFakeDetector(): FakeDetector {
  let scriptedCodes: readonly ScriptedCode[] = [];
  let scriptedMeanLuma = DAYLIGHT_MEAN_LUMA;
  return {
    setScript(codes, meanLuma = DAYLIGHT_MEAN_LUMA) {
      scriptedCodes = codes;
      scriptedMeanLuma = meanLuma;
    },
    detect: (frame) => createScriptedFrame(scriptedCodes, scriptedMeanLuma, frame),
    reset() {
      scriptedCodes = [];
    },
  };
}
