/** The Hermes shell has no `performance`, and counts whole milliseconds. */
function getTimeMs(): number {
  return typeof performance === "undefined" ? Date.now() : performance.now();
}

export async function measureResult<Result>(
  operation: () => Result | Promise<Result>,
): Promise<[result: Result, durationMs: number]> {
  const startMs = getTimeMs();
  const result = await operation();
  return [result, getTimeMs() - startMs];
}

export async function measureMs(operation: () => unknown): Promise<number> {
  const [, durationMs] = await measureResult(operation);
  return durationMs;
}
