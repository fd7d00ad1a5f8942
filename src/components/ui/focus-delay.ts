/** Screen readers choose their own focus when a transition ends, which overrides an earlier move. */
export const FOCUS_DELAY_MS = 500;
