/**
 * Returns a rejection handler for a native call whose failure the app survives, such as a tick
 * during a phone call. The message goes to the device's own log only.
 */
export function createErrorLogger(operation: string): (error: unknown) => void {
  return (error) => console.warn(`${operation} failed.`, error);
}
