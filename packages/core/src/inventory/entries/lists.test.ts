import { readFileSync } from "node:fs";
import { type Listed, readKitchenList } from ".";

const LISTS = readFileSync(new URL("fixtures/lists.txt", import.meta.url), "utf8")
  .split(/^=== /m)
  .slice(1)
  .map((block) => /^(.*)\n([\s\S]*)\n--> (.*)/.exec(block)?.slice(1) ?? []);

const shown = ({ entry: { name, kind, quantity, unit }, isLacking }: Listed) =>
  (isLacking ? ["NO", name] : [kind === "tool" && "TOOL", quantity, unit, name])
    .filter(Boolean)
    .join(" ");

const read = (text: string) => readKitchenList(text).listed.map(shown).join(" | ");

test.each(LISTS)("%s", (_, text, expected) => expect(read(text)).toBe(expected));

test("line endings and a byte-order mark change nothing", () => {
  for (const [, text] of LISTS) {
    expect(read(`\ufeff${text.replaceAll("\n", "\r\n")}\r\n`)).toBe(read(text));
  }
});
