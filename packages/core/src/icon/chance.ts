/** Numbers from 0 up to 1. */
export type Chance = () => number;

/** The same words always give the same numbers, so a dish is drawn alike on every device. */
export const chanceFrom = (words: string): Chance => {
  let state = 1;
  for (const letter of words) state = (Math.imul(state, 31) + letter.charCodeAt(0)) | 0;
  return () => {
    state = (state + 0x9e3779b9) | 0;
    const stirred = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    return (Math.imul(stirred ^ (stirred >>> 13), 0xc2b2ae35) >>> 0) / 2 ** 32;
  };
};

export const pick = <T>(options: readonly [T, ...T[]], chance: Chance): T =>
  options[Math.floor(chance() * options.length)] ?? options[0];
