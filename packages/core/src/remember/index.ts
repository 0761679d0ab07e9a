/**
 * Keeps a pure reading of at most `size` recent texts, since sorting, linking and checking one recipe all
 * read the same lines. Results are shared, so callers must not change them.
 */
export const remember = <Result extends object | string>(
  size: number,
  read: (text: string) => Result,
): ((text: string) => Result) => {
  let results = new Map<string, Result>();
  return (text) => {
    const known = results.get(text);
    if (known !== undefined) return known;
    const result = read(text);
    if (results.size >= size) results = new Map();
    results.set(text, result);
    return result;
  };
};

/** The same for as long as an object lives, however many recipes are being written at once. */
export const rememberEach = <Thing extends object, Result extends object>(
  read: (thing: Thing) => Result,
): ((thing: Thing) => Result) => {
  const results = new WeakMap<Thing, Result>();
  return (thing) => {
    const result = results.get(thing) ?? read(thing);
    results.set(thing, result);
    return result;
  };
};

/** Room for the lines of a few recipes. */
export const RECENT_LINES = 256;

/** And for their words. */
export const RECENT_WORDS = 2_048;
