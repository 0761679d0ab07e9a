/** A tap this soon after another, and this near it, was aimed at what the first one hit. */
export const SECOND_TAP = { withinMs: 400, withinPx: 22 };
