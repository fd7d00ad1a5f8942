/** Up to this chord length a module is smaller than a pixel, and the QR is nearly an even grey. */
const BLURRED_CHORD_LENGTH = 34;
/** From this chord length a module is three pixels wide, and reaches full contrast. */
const RESOLVED_CHORD_LENGTH = 100;

/** The contrast that single QR modules have at a label's size, from 0 (none) to 1 (full). */
export function getModuleVisibility(chordLength: number): number {
  if (chordLength <= BLURRED_CHORD_LENGTH) return 0;
  if (chordLength >= RESOLVED_CHORD_LENGTH) return 1;
  return (chordLength - BLURRED_CHORD_LENGTH) / (RESOLVED_CHORD_LENGTH - BLURRED_CHORD_LENGTH);
}
