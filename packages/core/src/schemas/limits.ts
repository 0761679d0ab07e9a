/** Sizes well above what cooks bring. Anything larger is refused before it is worked on. */
export const LIMITS = {
  minServings: 1,
  maxServings: 50,
  titleChars: 300,
  nameChars: 500,
  stepChars: 10_000,
  ingredients: 300,
  tools: 100,
  steps: 300,
  timerSeconds: 86_400,
  /** A pasted recipe, a page's text or a model's reply. */
  textChars: 200_000,
  /** A dish name or a change request. */
  requestChars: 1_000,
  kitchenItems: 10_000,
  fileBytes: 5_000_000,
  fileNesting: 32,
} as const;
