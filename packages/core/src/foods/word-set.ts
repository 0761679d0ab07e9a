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
