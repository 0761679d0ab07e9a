import { readFileSync } from "node:fs";
import { canonicalUnit } from "../units";
import { sortText } from ".";

// Below each text: its title and servings, its ingredients, and each step's first and last word.
const PASTES = readFileSync(new URL("fixtures/pastes.txt", import.meta.url), "utf8")
  .split(/^=== /m)
  .slice(1)
  .map((block) => /^(.*)\n([\s\S]*)\n--> ([\s\S]*)\n$/.exec(block)?.slice(1) ?? []);

const read = (text: string) => {
  const { title = "-", servings = "-", ingredients, steps } = sortText(text);
  const listed = ingredients.map(({ quantity, unit, name }) =>
    [quantity && Number(quantity.toFixed(2)), unit && canonicalUnit(unit), name]
      .filter(Boolean)
      .join(" "),
  );
  const method = steps.map(({ text }) => text.match(/[\p{L}\d]+/gu) ?? []);
  return [
    `${title}; ${servings}`,
    listed.join(" | "),
    method.map((words) => `${words[0]}…${words.at(-1)}`).join(" | "),
  ].join("\n");
};

test.each(PASTES)("%s", (_, text, expected) => expect(read(text)).toBe(expected));

test("line endings and a byte-order mark change nothing", () => {
  for (const [, text] of PASTES) {
    expect(read(`\ufeff${text.replaceAll("\n", "\r\n")}\r\n`)).toBe(read(text));
  }
});
