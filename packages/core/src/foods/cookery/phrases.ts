import { remember } from "../../remember";
import { namesIn } from "../attributes/attribute";
import { type Token, tokensOf } from "../mentions";
import { keyOf } from "../vocabulary";

export type Phrase = { text: string; start: number; end: number };

/** Room for every clause of the longest recipe. */
const RECENT_TEXTS = 4_096;

const tokensIn = remember(RECENT_TEXTS, tokensOf);

/** "no longer? pink/red" is four phrases: a slash parts choices, and a word with ? may be left out. */
const spellOut = ([entry, ...rest]: string[]): string[][] => {
  if (entry === undefined) return [[]];
  const ends = spellOut(rest);
  const whole = entry
    .replace("?", "")
    .split("/")
    .flatMap((word) => ends.map((end) => [keyOf(word), ...end]));
  return entry.endsWith("?") ? [...whole, ...ends] : whole;
};

const standsAt = (words: string[], tokens: Token[], at: number): boolean =>
  words.every((word, ahead) => {
    const token = tokens[at + ahead];
    return token?.word === word && (ahead === words.length - 1 || !token.endsPhrase);
  });

type Entry<Meaning> = { words: string[]; meaning: Meaning };

const NONE: Phrase[] = [];

/**
 * Finds a table's phrases in a text, whatever their case, accents or plural. Each meaning has a
 * comma-separated list. A text is read once, for all of them.
 */
export const phraseTable = <Meaning extends string>(
  table: Record<Meaning, string>,
): ((text: string, meaning: Meaning) => Phrase[]) => {
  let byFirstWord: Map<string | undefined, Entry<Meaning>[]> | undefined;
  const index = (): Map<string | undefined, Entry<Meaning>[]> => {
    const entries = new Map<string | undefined, Entry<Meaning>[]>();
    const longestFirst = (Object.entries(table) as [Meaning, string][])
      .flatMap(([meaning, list]) =>
        namesIn(list).flatMap((phrase) =>
          spellOut(phrase.split(/\s+/)).map((words) => ({ words, meaning })),
        ),
      )
      .sort((one, other) => other.words.length - one.words.length);
    for (const entry of longestFirst)
      entries.set(entry.words[0], [...(entries.get(entry.words[0]) ?? []), entry]);
    return entries;
  };

  const read = remember(RECENT_TEXTS, (text) => {
    byFirstWord ??= index();
    const tokens = tokensIn(text);
    const found = new Map<Meaning, Phrase[]>();
    tokens.forEach(({ word, start }, at) => {
      for (const { words, meaning } of byFirstWord?.get(word) ?? []) {
        const phrases = found.get(meaning) ?? [];
        if ((phrases.at(-1)?.end ?? 0) > start || !standsAt(words, tokens, at)) continue;
        const end = tokens[at + words.length - 1]?.end ?? start;
        phrases.push({ text: text.slice(start, end), start, end });
        found.set(meaning, phrases);
      }
    });
    return found;
  });
  return (text, meaning) => read(text).get(meaning) ?? NONE;
};

/** The same for a single list. */
export const phraseFinder = (list: string): ((text: string) => Phrase[]) => {
  const find = phraseTable({ list });
  return (text) => find(text, "list");
};

/** The same for rows that each open with a list: gives those that a text says, with their phrases. */
export const rowFinder = <Value>(
  rows: [list: string, value: Value][],
): ((text: string) => { value: Value; phrases: Phrase[] }[]) => {
  const find = phraseTable(Object.fromEntries(rows.map(([list], at) => [String(at), list])));
  return remember(RECENT_TEXTS, (text) =>
    rows
      .map(([, value], at) => ({ value, phrases: find(text, String(at)) }))
      .filter(({ phrases }) => phrases.length > 0),
  );
};

/** Whether nothing but closing marks follows a phrase in its text. */
export const endsText = (text: string, { end }: Pick<Phrase, "end">): boolean =>
  tokensIn(text).every(({ start }) => start < end);
