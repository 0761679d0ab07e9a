import { readFileSync } from "node:fs";
import fc from "fast-check";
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

test.each([
  ["in a code fence", "```csv\n@\n```"],
  ["after Excel's first line", "sep=,\n@"],
  ["under rows of titles", "January count,\nDetails,\n@"],
])("a table %s reads the same", (_, around) => {
  expect(read(around.replace("@", "item,qty\neggs,6\nmilk,0"))).toBe("6 eggs | NO milk");
});

const FOODS = "leeks quinoa tahini capers halloumi walnuts tofu pears ham kale".split(" ");
const HELD = [
  "@",
  "- @",
  "2 @",
  "* [x] @",
  "@;200;g",
  "@\t3",
  "Fridge: @",
  "1. @ (opened)",
  "we have @",
];
const LACKING = ["no @", "@;0", "@ - out", "~~@~~", "Need: @", "@ (none left)", "we're out of @."];
const BETWEEN = ["\n", "\n\n", "\r\n", "\n\n# Pantry\n", "\n\nCupboard:\n", "\n```\n"];

test("in any mix of layouts, no food is lost and none that is lacking is stocked", () => {
  const line = fc.tuple(fc.constantFrom(...HELD, ...LACKING), fc.constantFrom(...BETWEEN));
  fc.assert(
    fc.property(fc.array(line, { maxLength: FOODS.length }), (lines) => {
      const text = lines.map(([form, gap], at) => gap + form.replace("@", FOODS[at])).join("");
      const { listed } = readKitchenList(text);
      expect(listed.map(({ entry }) => entry.name)).toEqual(FOODS.slice(0, lines.length));
      const stocked = lines.filter(([form], at) => LACKING.includes(form) && !listed[at].isLacking);
      expect(stocked).toEqual([]);
    }),
    { seed: 7, numRuns: 500 },
  );
});

test("line endings and a byte-order mark change nothing", () => {
  for (const [, text] of LISTS) {
    expect(read(`\ufeff${text.replaceAll("\n", "\r\n")}\r\n`)).toBe(read(text));
  }
});
