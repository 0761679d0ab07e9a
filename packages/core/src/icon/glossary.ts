import { wordsOf } from "../foods";

const LONGEST_PHRASE = 3;

/**
 * Makes a function that finds a table's phrases in a text, in order, preferring the longest.
 * The table is built on first use.
 */
export const glossary = <T>(
  list: () => [phrases: string, meaning: T][],
): ((text: string) => T[]) => {
  let meanings: Map<string, T> | undefined;
  return (text) => {
    meanings ??= new Map(
      list().flatMap(([phrases, meaning]) =>
        phrases.split(", ").map((phrase) => [wordsOf(phrase).join(" "), meaning] as const),
      ),
    );
    const words = wordsOf(text);
    const found: T[] = [];
    for (let start = 0; start < words.length; start += 1) {
      for (let length = LONGEST_PHRASE; length > 0; length -= 1) {
        const meaning = meanings.get(words.slice(start, start + length).join(" "));
        if (meaning === undefined) continue;
        found.push(meaning);
        start += length - 1;
        break;
      }
    }
    return found;
  };
};
