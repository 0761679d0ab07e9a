/** Whether `typed` is `word` with one letter after the first added, dropped, changed or swapped. */
export const isSlipOf = (typed: string, word: string): boolean => {
  if (typed[0] !== word[0] || Math.abs(typed.length - word.length) > 1) return false;
  let at = 0;
  while (at < word.length && typed[at] === word[at]) at += 1;
  const [rest, wanted] = [typed.slice(at), word.slice(at)];
  return (
    rest.slice(1) === wanted.slice(1) ||
    rest.slice(1) === wanted ||
    rest === wanted.slice(1) ||
    `${rest[1]}${rest[0]}${rest.slice(2)}` === wanted
  );
};
