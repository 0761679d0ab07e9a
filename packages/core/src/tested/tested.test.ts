import { readFileSync } from "node:fs";
import { diffBodies } from "../diff";
import { readRecipeFile, writeRecipeFile } from "../files";
import { receivedCopy, sharedCopy } from "../recipe";
import {
  act,
  edit,
  editIngredient,
  friedRice,
  judge,
  lastCooking,
  mark,
  newId,
  note,
  scale,
  THIRD_OF_MAY,
} from "../recipe/testing/recipes";
import {
  changeSinceTested,
  cookingsOf,
  describeBriefly,
  describeTested,
  describeTimesCooked,
  historyOf,
  lastNoted,
  markOf,
  standingOf,
  testedState,
} from ".";

const says = (recipe) => describeTested(recipe, THIRD_OF_MAY);
const markAndUndo = (recipe) => {
  const marked = mark(recipe);
  return act(marked, { type: "unmarked", cookings: [lastCooking(marked)], backTo: markOf(recipe) });
};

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
  const undone = markAndUndo(recipe);
  expect(writeRecipeFile(undone)).toBe(writeRecipeFile(recipe));
});

test("undoing a second cooking brings back the first", () => {
  const first = editIngredient(mark(friedRice()), 1, "2 eggs");
  expect(says(mark(first))).toBe("Tested 3 May, for 4");
  expect(says(markAndUndo(first))).toBe("Tested 3 May, changed since");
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
  const own = editIngredient(note(mark(friedRice()), "too salty"), 1, "2 eggs");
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

test.each([
  ["worked", "Worked · Tested 3 May, for 4", "Worked", "sound"],
  ["needsChanges", "Needs changes · Tested 3 May, for 4", "Needs changes", "doubtful"],
  ["failed", "Didn't work · Tested 3 May, for 4", "Didn't work", "bad"],
  [undefined, "Tested 3 May, for 4", "Tested", "sound"],
])("the verdict %s shows in words, and can replace another", (verdict, words, brief, standing) => {
  const state = testedState(judge(judge(mark(friedRice()), "failed"), verdict));
  expect([describeBriefly(state), standingOf(state)]).toEqual([brief, standing]);
  expect(says(judge(mark(friedRice()), verdict))).toBe(words);
});

test("a verdict belongs to its cooking, while the last note outlasts a cooking without one", () => {
  const again = mark(note(judge(mark(friedRice()), "failed"), "Hotter oven"));
  expect([says(again), describeTimesCooked(again)]).toEqual([
    "Tested 3 May, for 4",
    "Cooked twice",
  ]);
  expect(lastNoted(again)).toMatchObject({ verdict: "failed", note: "Hotter oven" });
  expect(describeTimesCooked(mark(again))).toBe("Cooked 3 times");
});

test("one version is stored once, however often and for however many it is cooked", () => {
  const thrice = mark(scale(mark(scale(mark(friedRice()), 1)), 9));
  expect(thrice.cookings.filter(({ copy }) => copy)).toEqual([]);
});

test("a recipe with no steps cannot be marked", () => {
  expect(() => mark({ ...friedRice(), steps: [] })).toThrow("Add the steps");
});

test("going back to the tested version leaves the servings, and can be undone at any", () => {
  const before = scale(editIngredient(mark(friedRice()), 0, "250 g rice"), 8);
  const after = act(before, { type: "restored" });
  expect([after.servings, after.ingredients[0].quantity]).toEqual([8, 400]);
  const undone = act(scale(after, 4), { type: "undone", before, after });
  expect([undone.servings, undone.ingredients[0].quantity]).toEqual([4, 250]);
});

test("a pasted recipe says so, and says when AI has changed it, also once shared", () => {
  const pasted = { ...friedRice(), source: "manual", pasted: true };
  expect(says(editIngredient(pasted, 0, "1 kg rice"))).toBe("Not tested, pasted in");
  const body = { ...pasted, title: "Spicy rice" };
  const changed = act(pasted, { type: "changed", base: pasted, body, request: "Undo" });
  for (const recipe of [changed, sharedCopy(changed)])
    expect(says(recipe)).toBe("Not tested, pasted in, changed by AI");
});

test("what a model makes of a note is not the tested version", () => {
  const base = judge(mark(friedRice()), "worked");
  const body = { ...base, tools: ["frying pan"] };
  const fixed = act(base, { type: "changed", base, body, request: "it stuck" });
  expect(says(fixed)).toBe("Worked · Tested 3 May, changed since");
  expect(standingOf(testedState(fixed))).toBe("doubtful");
});

describe("a correction", () => {
  const correct = (recipe, base, place, text) =>
    act(recipe, {
      type: "edited",
      base,
      edit: { section: "ingredients", key: base.ingredients[place]?.id, text },
      corrects: lastCooking(base).id,
    });

  test.each([4, 1, 7])("becomes the tested version, typed at %i servings", (servings) => {
    const shown = scale(mark(friedRice()), servings);
    const corrected = correct(shown, shown, 1, "3 eggs");
    expect(says(corrected)).toBe("Tested 3 May, for 4");
    expect(corrected.revisions).toMatchObject([{ request: "Corrected to what was cooked" }]);
    const restored = act(editIngredient(corrected, 1, "9 eggs"), { type: "restored" });
    expect(restored.ingredients[1].quantity).toBe(3);
  });

  test("does not vouch for what someone else edited meanwhile", () => {
    const shown = mark(friedRice());
    const corrected = correct(editIngredient(shown, 0, "1 kg rice"), shown, 9, "1 lime");
    const { before, after } = changeSinceTested(corrected);
    expect(diffBodies(before, after)[0].lines.filter(({ kind }) => kind !== "same")).toEqual([
      { kind: "removed", text: "200 g rice" },
      { kind: "added", text: "1 kg rice" },
    ]);
  });
});

describe("two writers", () => {
  const onA = mark(friedRice());
  const file = note(mark(editIngredient(onA, 1, "2 eggs")), "B's note");
  const notes = (recipe) => cookingsOf(recipe).map((cooking) => cooking.note);

  test("each note stays with its own cooking", () => {
    const merged = act(file, { type: "noted", cooking: lastCooking(onA), note: "A's note" });
    expect(notes(merged)).toEqual(["A's note", "B's note"]);
  });

  test("an undo takes back only its own cooking", () => {
    const merged = act(file, { type: "unmarked", cookings: cookingsOf(onA) });
    expect([notes(merged), says(merged)]).toEqual([["B's note"], "Tested 3 May, for 4"]);
  });

  test("two notes on one cooking are joined, and a stale delete spares the newer", () => {
    const noted = note(onA, "B's note");
    const write = (text) =>
      notes(act(noted, { type: "noted", cooking: lastCooking(onA), note: text }));
    expect([write("A's note"), write("")]).toEqual([["B's note\nA's note"], ["B's note"]]);
    expect(notes(act(noted, { type: "unmarked", cookings: cookingsOf(onA) }))).toEqual([
      "B's note",
    ]);
  });

  test("a note on a cooking that was removed brings it back", () => {
    const removed = act(onA, { type: "unmarked", cookings: cookingsOf(onA) });
    const merged = act(removed, { type: "noted", cooking: lastCooking(onA), note: "A's note" });
    expect([notes(merged), says(merged)]).toEqual([["A's note"], "Tested 3 May, for 4"]);
  });

  test("a tap that arrives twice is one cooking", () => {
    const tap = { type: "marked", cooked: onA, cookingId: newId() };
    expect(act(act(onA, tap), tap).cookings).toHaveLength(2);
  });
});

describe("a shared file", () => {
  test("has no line that was deleted since the mark, but still says so, with the verdict", () => {
    const own = editIngredient(judge(mark(friedRice()), "failed"), 2, "");
    const withoutStep = edit(own, { section: "steps", key: own.steps[1].id, text: "" });
    const text = writeRecipeFile(sharedCopy({ ...withoutStep, diary: "cayenne again" }));
    expect(text).not.toContain("cayenne");
    const received = receivedCopy(readRecipeFile(text), newId());
    for (const recipe of [
      received,
      editIngredient(received, 0, "1 kg rice"),
      markAndUndo(received),
    ])
      expect(says(recipe)).toBe("Didn't work · Tested by the sender, changed since");
  });

  test("still scales from the amounts as written", () => {
    expect(scale(sharedCopy(scale(friedRice(), 1)), 4).ingredients[1].quantity).toBe(1);
  });
});

test("a version 1 file keeps its note through a new cooking, its undo, and a verdict", () => {
  const fixture = new URL("../files/fixtures/version-1.recipe", import.meta.url);
  const old = readRecipeFile(readFileSync(fixture, "utf8"));
  const judged = readRecipeFile(writeRecipeFile(judge(markAndUndo(old), "needsChanges")));
  expect(judged.cookings).toMatchObject([{ ...old.cookings[0], verdict: "needsChanges" }]);
  expect([judged.testedAt, judged.testedCopy]).toEqual([old.testedAt, old.testedCopy]);
});
