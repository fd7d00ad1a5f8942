const ROW_PADDING_BYTES = 56;

/**
 * Wraps a luma buffer as VisionCamera does on Android, the less convenient platform: rows are
 * padded except for the last, the frame's `bytesPerRow` is 0 and the plane's `width` is the stride.
 */
export function createFakeCameraFrame({ data, width, height }, orientation = "up") {
  const bytesPerRow = width + ROW_PADDING_BYTES;
  const padded = new Uint8Array(bytesPerRow * (height - 1) + width);
  for (let y = 0; y < height; y++) {
    padded.set(data.subarray(y * width, (y + 1) * width), y * bytesPerRow);
  }
  return {
    width,
    height,
    orientation,
    bytesPerRow: 0,
    isValid: true,
    getPlanes: () => [{ width: bytesPerRow, bytesPerRow, getPixelBuffer: () => padded.buffer }],
    dispose() {
      this.isValid = false;
    },
  };
}

export function createBlankCameraFrame() {
  const size = 64;
  return createFakeCameraFrame({ data: new Uint8Array(size * size), width: size, height: size });
}
