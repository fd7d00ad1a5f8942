const DIGITS_PATTERN = /^\d+$/;

/** Whether a host's `identifier` names the scanned `codeId`. */
export function isSameCodeId(identifier: string, codeId: string): boolean {
  const trimmedIdentifier = identifier.trim();
  if (DIGITS_PATTERN.test(codeId)) {
    // GTINs come padded to several lengths or grouped, and a JSON number has no leading zero.
    const digits = trimmedIdentifier.replace(/[ -]/g, "");
    return digits !== "" && digits.replace(/^0+/, "") === codeId.replace(/^0+/, "");
  }
  // A QR in alphanumeric mode can only hold capitals.
  return trimmedIdentifier === codeId || trimmedIdentifier.toUpperCase() === codeId;
}
