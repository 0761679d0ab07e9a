export const servingsInWords = (servings: number): string =>
  `${servings} ${servings === 1 ? "serving" : "servings"}`;
