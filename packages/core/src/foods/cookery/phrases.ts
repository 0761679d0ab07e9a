import { RECENT_LINES, remember } from "../../remember";
import { namesIn } from "../attributes/attribute";
import { type Token, tokensOf } from "../mentions";
import { keyOf } from "../vocabulary";

export type Phrase = { text: string; start: number; end: number };

const tokensIn = remember(RECENT_LINES, tokensOf);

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

/** Finds the phrases of a comma-separated list in a text, whatever their case, accents or plural. */
export const phraseFinder = (list: string): ((text: string) => Phrase[]) => {
  let byFirstWord: Map<string | undefined, string[][]> | undefined;
  const index = (): Map<string | undefined, string[][]> => {
    const phrases = new Map<string | undefined, string[][]>();
    const longestFirst = namesIn(list)
      .flatMap((phrase) => spellOut(phrase.split(/\s+/)))
      .sort((one, other) => other.length - one.length);
    for (const words of longestFirst)
      phrases.set(words[0], [...(phrases.get(words[0]) ?? []), words]);
    return phrases;
  };

  return (text) => {
    byFirstWord ??= index();
    const tokens = tokensIn(text);
    let taken = 0;
    return tokens.flatMap(({ word, start }, at) => {
      const words =
        at < taken ? undefined : byFirstWord?.get(word)?.find((each) => standsAt(each, tokens, at));
      if (!words) return [];
      taken = at + words.length;
      const end = tokens[taken - 1]?.end ?? start;
      return { text: text.slice(start, end), start, end };
    });
  };
};

/** One finder for each meaning in a table of them. */
export const phraseTable = <Meaning extends string>(
  table: Record<Meaning, string>,
): ((text: string, meaning: Meaning) => Phrase[]) => {
  const finders = new Map(
    Object.entries<string>(table).map(([key, list]) => [key, phraseFinder(list)]),
  );
  return (text, meaning) => finders.get(meaning)?.(text) ?? [];
};

/** Whether nothing but closing marks follows a phrase in its text. */
export const endsText = (text: string, { end }: Pick<Phrase, "end">): boolean =>
  tokensIn(text).every(({ start }) => start < end);
