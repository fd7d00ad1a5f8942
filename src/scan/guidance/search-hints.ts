const LONG_SEARCH_MS = 20_000;

/** Long enough for the camera's exposure to settle, and for a hand to pass over the lens. */
const DARKNESS_DELAY_MS = 2000;

/** Mean luma, 0 to 255. Automatic exposure aims at about 110, and reaches it unless light is poor. */
const DARK_LUMA = { enter: 30, leave: 45 } as const;

export type SearchHint = "sweep" | "darkWithTorch" | "dark";

export interface SearchConditions {
  meanLuma: number;
  canTurnOnTorch: boolean;
}

/** One period without a target. */
export interface Search {
  startMs: number;
  darkSinceMs: number | null;
  canTurnOnTorch: boolean;
  hint: SearchHint | null;
}

export function updateSearch(
  previous: Search | null,
  { meanLuma, canTurnOnTorch }: SearchConditions,
  nowMs: number,
): Search {
  const startMs = previous?.startMs ?? nowMs;
  // Exposure settles anew when the torch is switched.
  const previousDarkSinceMs =
    previous?.canTurnOnTorch === canTurnOnTorch ? previous.darkSinceMs : null;
  const isDark = meanLuma < (previousDarkSinceMs === null ? DARK_LUMA.enter : DARK_LUMA.leave);
  const darkSinceMs = isDark ? (previousDarkSinceMs ?? nowMs) : null;
  const search = { startMs, darkSinceMs, canTurnOnTorch };

  if (darkSinceMs !== null && nowMs - darkSinceMs >= DARKNESS_DELAY_MS) {
    return { ...search, hint: canTurnOnTorch ? "darkWithTorch" : "dark" };
  }
  return { ...search, hint: nowMs - startMs >= LONG_SEARCH_MS ? "sweep" : null };
}
