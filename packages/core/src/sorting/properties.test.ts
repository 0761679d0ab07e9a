import fc from "fast-check";
import { findFaults, mendBody } from "../checks";
import { LIMITS, recipeBodySchema } from "../schemas";
import { createSorter, SECTION_NAMES, sortText } from ".";
import { bodyFrom } from "./testing";

const RUNS = { seed: 3, numRuns: 300 };

const LINES =
  `Ingredients:|## Method|Tools: pan, whisk|Notes|Nutrition|Serves 4|For the sauce:|[Glaze]|Step 2|---||
2 eggs|- 100 g flour|salt and pepper|1/2|1. Fry the onion in butter for 5 min.|Whisk it all|and then some more.|Shaping|
Sure, here it is!|Enjoy!|**Soup**|3.|Cook the chicken to 60°C inside.|1 chicken|bleach|This keeps well for a few days.`.split(
    /\|\n?/,
  );

const anyText = fc
  .array(
    fc.tuple(
      fc.oneof(
        { arbitrary: fc.constantFrom(...LINES), weight: 6 },
        fc.string(),
        fc.string({ unit: "binary" }),
      ),
      fc.constantFrom("\n", "\n", "\r\n", "\r", "\n\n", " "),
    ),
    { maxLength: 30, size: "max" },
  )
  .map((lines) => lines.flat().join(""));

const chunksOf = (text: string, sizes: number[]) => {
  const chunks: string[] = [];
  for (let at = 0; at < text.length; at += chunks.at(-1)?.length ?? 0) {
    chunks.push(text.slice(at, at + sizes[chunks.length % sizes.length]));
  }
  return chunks;
};

const anySizes = fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1 });

test("the result is the same however the text is chunked", () => {
  fc.assert(
    fc.property(anyText, anySizes, (text, sizes) => {
      const sorter = createSorter();
      for (const chunk of chunksOf(text, sizes)) sorter.push(chunk);
      expect(sorter.end()).toEqual(sortText(text));
    }),
    RUNS,
  );
});

test("a line that has been shown never moves or changes while text arrives", () => {
  fc.assert(
    fc.property(anyText, anySizes, (text, sizes) => {
      const sorter = createSorter();
      let shown = sorter.current();
      for (const chunk of chunksOf(text, sizes)) {
        sorter.push(chunk);
        for (const part of SECTION_NAMES) {
          expect(sorter.current()[part].slice(0, shown[part].length)).toEqual(shown[part]);
        }
        shown = sorter.current();
      }
    }),
    { ...RUNS, numRuns: 100 },
  );
});

test("any text gives a valid body, which can be checked and mended", () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const body = bodyFrom(text);
      const mended = mendBody(body, () => crypto.randomUUID());
      expect(recipeBodySchema.parse(body)).toEqual(body);
      expect(recipeBodySchema.parse(mended)).toEqual(mended);
      expect(findFaults(mended, { title: "Egg soup" }).map(({ kind }) => kind)).not.toContain(
        "repeated_step",
      );
    }),
    RUNS,
  );
});

test.each([
  " ",
  "*",
  "(",
  "[a](",
  "1",
  "1. ",
  "- ",
  "> ",
  "a ",
  "egg, ",
  "\n",
  "egg\n",
  "Sauce:\n",
  "2 x\n",
])(
  "the longest text allowed, made only of %j, is sorted without loss of the lines around it",
  (piece) => {
    const filler = piece.repeat(LIMITS.textChars / piece.length);
    expect(sortText(`${filler}\nSteps:\nStir it well.`).steps.at(-1)?.text).toBe("Stir it well.");
  },
);
