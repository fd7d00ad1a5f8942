/** A pinhole camera with the detector's default field of view. */
export interface CameraModel {
  width: number;
  height: number;
  /** Gaussian lens blur, applied in linear light. */
  blurSigmaPx: number;
  /** Length of the straight motion blur. */
  motionBlurPx: number;
  /** Direction of the motion blur; 0 is horizontal. */
  motionDegrees: number;
  /** Gaussian sensor noise in luma levels. */
  noiseSigma: number;
}

export const CAMERA_1080P: CameraModel = {
  width: 1920,
  height: 1080,
  blurSigmaPx: 0.6,
  motionBlurPx: 1,
  motionDegrees: 0,
  noiseSigma: 3,
};

export const CAMERA_2160P: CameraModel = {
  ...CAMERA_1080P,
  width: 3840,
  height: 2160,
  blurSigmaPx: 0.9,
  motionBlurPx: 2,
};

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
