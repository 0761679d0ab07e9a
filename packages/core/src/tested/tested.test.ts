import { diffBodies } from "../diff";
import { readRecipeFile, writeRecipeFile } from "../files";
import { receivedCopy, sharedCopy } from "../recipe";
import {
  act,
  edit,
  editIngredient,
  friedRice,
  mark,
  newId,
  scale,
  THIRD_OF_MAY,
} from "../recipe/testing/recipes";
import { changeSinceTested, describeTested, historyOf, markOf } from ".";

const says = (recipe) => describeTested(recipe, THIRD_OF_MAY);

test("an untested recipe says where it came from", () => {
  expect(
    ["ai", "web", "sample", "manual"].map((source) => says({ ...friedRice(), source })),
  ).toEqual([
    "Not tested, written by AI",
    "Not tested, from the web",
    "Not tested, a sample",
    "Not tested, written by hand",
  ]);
});

test("the mark names the day and the servings, at any servings, and the year once it is past", () => {
  const tested = mark(friedRice());
  expect(says(tested)).toBe("Tested 3 May, for 4");
  expect(says(scale(tested, 1))).toBe("Tested 3 May, for 4");
  expect(describeTested(tested, new Date(2028, 0, 1))).toBe("Tested 3 May 2027, for 4");
});

test("mark, then undo: badge and date are both gone", () => {
  const recipe = friedRice();
  const undone = act(mark(recipe), { type: "markPutBack", mark: markOf(recipe) });
  expect(writeRecipeFile(undone)).toBe(writeRecipeFile(recipe));
});

test("undoing a second cooking brings back the first", () => {
  const first = editIngredient(mark(friedRice()), 1, "2 eggs");
  expect(says(mark(first))).toBe("Tested 3 May, for 4");
  expect(says(act(mark(first), { type: "markPutBack", mark: markOf(first) }))).toBe(
    "Tested 3 May, changed since",
  );
});

test.each([4, 3, 1])(
  "editing back to the cooked text clears “changed since”, at %i servings",
  (servings) => {
    const shown = scale(mark(friedRice()), servings);
    const edited = editIngredient(shown, 1, "5 eggs");
    expect(says(edited)).toBe("Tested 3 May, changed since");
    expect(says(editIngredient(edited, 1, `${shown.ingredients[1].quantity} egg`))).toBe(
      "Tested 3 May, for 4",
    );
  },
);

test("an edit that rounding would hide at the cooked servings still counts", () => {
  const forTwelve = scale(mark(scale(friedRice(), 1)), 12);
  expect(says(editIngredient(forTwelve, 1, "5 eggs"))).toBe("Tested 3 May, changed since");
});

test("a step re-worded for other servings is not a change", () => {
  const doubled = scale(mark(friedRice()), 8);
  const textByStepId = { [doubled.steps[0].id]: "Boil 400 g rice for 12 minutes." };
  const reworded = act(doubled, { type: "reworded", servings: 8, textByStepId });
  expect(reworded.steps[0].text).toContain("400 g");
  expect([says(reworded), reworded.revisions]).toEqual(["Tested 3 May, for 4", []]);
});

test("the difference is shown, and going back is itself a revision", () => {
  const edited = editIngredient(mark(friedRice()), 0, "250 g rice");
  const { before, after } = changeSinceTested(edited);
  expect(diffBodies(before, after)[0].lines.slice(0, 2)).toEqual([
    { kind: "removed", text: "200 g rice" },
    { kind: "added", text: "250 g rice" },
  ]);
  const restored = act(edited, { type: "restored" });
  expect([says(restored), restored.revisions.length]).toEqual(["Tested 3 May, for 4", 2]);
});

test("a mark made on a stale screen is for the version on that screen", () => {
  const onScreen = friedRice();
  const onDisk = editIngredient(onScreen, 0, "1 kg rice");
  expect(says(act(onDisk, { type: "marked", cooked: onScreen }))).toBe(
    "Tested 3 May, changed since",
  );
});

test("a file with `tested` and no copy opens as tested, and notices the first edit", () => {
  const opened = readRecipeFile(JSON.stringify({ ...friedRice(), tested: true }));
  expect(says(opened)).toBe("Tested");
  expect(says(edit(opened, { section: "steps", text: "Serve." }))).toBe("Tested, changed since");
});

test("a shared file keeps the true state but no note, and is the sender's word until cooked here", () => {
  const own = editIngredient(
    act(mark(friedRice()), { type: "noted", note: "too salty" }),
    1,
    "2 eggs",
  );
  const text = writeRecipeFile(sharedCopy(own));
  expect(text).not.toMatch(/too salty|Edited by hand/);
  const received = receivedCopy(readRecipeFile(text), newId());
  expect(says(received)).toBe("Tested by the sender, changed since");
  expect(says(mark(received))).toBe("Tested 3 May, for 4");
});

test("the history keeps its order when the clock runs backwards", () => {
  const edited = editIngredient(friedRice(), 1, "2 eggs");
  const cooked = act(edited, { type: "marked", cooked: edited }, new Date(2020, 0, 1));
  expect(historyOf(editIngredient(cooked, 1, "3 eggs")).map(({ kind }) => kind)).toEqual([
    "created",
    "revised",
    "cooked",
    "revised",
  ]);
});
