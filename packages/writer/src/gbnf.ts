/** Exactly this text. GBNF's escapes are a subset of JSON's, which `oneLine` text stays within. */
export const literal = (text: string): string => JSON.stringify(text);

export const grammarOf = (rules: Record<string, string>): string =>
  Object.entries(rules)
    .map(([name, rule]) => `${name} ::= ${rule}`)
    .join("\n");

/** From `least` to `most` of `item`, each on a line of its own as "1. ", "2. " and so on. */
export const numbered = (item: string, least: number, most: number, number = 1): string => {
  if (number > most) return "";
  const line = `${literal(`${number > 1 ? "\n" : ""}${number}. `)} ${item}`;
  const lines = `${line} ${numbered(item, least, most, number + 1)}`;
  return number > least ? `(${lines})?` : lines;
};

/** A sentence or more, which cannot stop halfway. */
export const STEP_RULE = String.raw`[A-Z] [^\n]* [.!)]`;
