export const wordSet = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

/** Reads rows of "name, other name: word word" as each name's words. */
export const wordTable = (rows: string): ReadonlyMap<string, string[]> => {
  const table = new Map<string, string[]>();
  for (const row of rows.trim().split("\n")) {
    const [names = "", words = ""] = row.split(": ");
    for (const name of names.split(", ")) {
      table.set(name, [...(table.get(name) ?? []), ...words.split(" ")]);
    }
  }
  return table;
};

/** Reads "goose:geese foot:feet" as pairs. */
export const pairsOf = (pairs: string): [string, string][] =>
  [...wordSet(pairs)].map((pair) => {
    const [first = "", second = ""] = pair.split(":");
    return [first, second];
  });

/** Reads rows of "mark mark: word word" as each word with the marks of its row. */
export const markedWords = (rows: string): [word: string, marks: string[]][] =>
  rows
    .trim()
    .split(/\n+/)
    .flatMap((row) => {
      const [marks = [], words = []] = row.split(": ").map((part) => part.split(" "));
      return words.map((word): [string, string[]] => [word, marks]);
    });

/** The ways to write a word that a table gives with hyphens: "low-fat", "low fat" and "lowfat". */
export const spacingsOf = (word: string): string[] =>
  word.includes("-") ? ["-", " ", ""].map((gap) => word.replaceAll("-", gap)) : [word];

/** Regex source for any one of a list with commas. */
export const anyOf = (list: string): string => `(?:${list.trim().split(/,\s*/).join("|")})`;

/** The first halves of a table's hyphenated words. */
export const firstHalves = (entries: readonly { word: string }[]): ReadonlySet<string> =>
  new Set(entries.flatMap(({ word }) => word.split("-").slice(0, -1)));
