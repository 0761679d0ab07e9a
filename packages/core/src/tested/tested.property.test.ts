import fc from "fast-check";
import { readRecipeFile, writeRecipeFile } from "../files";
import { formatIngredient } from "../lines";
import { EditConflict, keysOf, lineText, receivedCopy, sharedCopy } from "../recipe";
import { act, friedRice, newId } from "../recipe/testing/recipes";
import { scaleBody } from "../scaling";
import { VERDICTS } from "../schemas";
import { cookingsOf, markOf, standingOf, testedState } from ".";

const KINDS = [
  ...["mark", "mark", "undo", "unmark", "judge", "note", "note", "correct"],
  ...["edit", "editStep", "move", "change", "scale", "reword", "icon", "restore"],
];

const moves = fc.array(
  fc.record({
    kind: fc.constantFrom(...KINDS),
    writer: fc.constantFrom(0, 1),
    /** Whether the writer's screen has caught up with the file. */
    looksFirst: fc.boolean(),
    number: fc.integer({ min: 1, max: 50 }),
    text: fc.constantFrom(
      ...["200 g rice", "1 egg", "3 large eggs, beaten", "1 cup milk (240 ml)", "Topping:", "", ""],
    ),
    clock: fc.date({ min: new Date(2000, 0), max: new Date(2060, 0), noInvalidDate: true }),
  }),
  { maxLength: 30, size: "max" },
);

const pick = (items, number) => items[number % items.length];

/** Undefined for what the screen would not offer. Each typed text holds a word of its own. */
const actionFor = (screen, { kind, number, text }, word) => {
  const cookings = cookingsOf(screen);
  const [cooking, latest] = [pick(cookings, number), cookings.at(-1)];
  const key = keysOf(screen, "ingredients")[number % 5];
  const edited = { type: "edited", base: screen, edit: { section: "ingredients", key, text } };
  const step = pick(screen.steps, number);
  return {
    mark: { type: "marked", cooked: screen, cookingId: newId() },
    undo: latest && { type: "unmarked", cookings: [latest] },
    unmark: { type: "unmarked", cookings },
    judge: cooking && { type: "judged", cooking, verdict: VERDICTS[number % 4] },
    note: cooking && { type: "noted", cooking, note: text && word },
    correct: latest && { ...edited, corrects: latest.id },
    edit: edited,
    editStep: {
      ...edited,
      edit: { section: "steps", key: step.id, text: `Add 50 g rice, ${word}.` },
    },
    move: key && {
      type: "moved",
      line: { section: "ingredients", key },
      by: pick([1, -1], number),
    },
    change: { type: "changed", base: screen, body: { ...screen, tools: [word] }, request: word },
    scale: { type: "scaled", servings: number },
    reword: {
      type: "reworded",
      servings: screen.servings,
      textByStepId: { [step.id]: step.text.replace(/\d+ g/, `${number} g`) },
    },
    icon: { type: "iconDrawn", iconPng: "AA==" },
    restore: { type: "restored" },
  }[kind];
};

/** Two writers act on one file, each from a screen that may be stale. `check` follows every save. */
const play = (played, check) => {
  let file = friedRice();
  const screens = [file, file];
  played.forEach((move, turn) => {
    if (move.looksFirst) screens[move.writer] = file;
    const action = actionFor(screens[move.writer], move, `word${turn}x`);
    if (!action) return;
    const before = file;
    try {
      file = readRecipeFile(writeRecipeFile(act(file, action, move.clock)));
    } catch (error) {
      if (error instanceof EditConflict || /in the meantime/.test(error.message)) return;
      throw error;
    }
    screens[move.writer] = file;
    check({ before, file, action, clock: move.clock });
  });
};

const assertForAll = (check) => fc.assert(fc.property(moves, check), { seed: 503, numRuns: 100 });

const asRead = (body, servings) => {
  const { ingredients, tools, steps } = scaleBody(body, servings);
  return [
    ...ingredients.map((line) => formatIngredient(line)),
    ...tools,
    ...steps.map(({ text, asWritten }) => asWritten?.text ?? text),
  ];
};

test("the mark says what a person last said, and never claims more", () => {
  assertForAll((played) => {
    // What the people said, kept apart from the code under test.
    const said = new Map();

    play(played, ({ before, file, action, clock }) => {
      const wasTested = testedState(before).kind === "tested";
      const isRevised = file.revisions.length > before.revisions.length;
      if (!["edited", "moved", "changed", "restored"].includes(action.type))
        expect(isRevised).toBe(false);

      if (action.type === "marked") {
        const { cooked } = action;
        const lines = asRead(cooked, cooked.servings);
        said.set(action.cookingId, { at: clock.toISOString(), servings: cooked.servings, lines });
      }
      const isThere = (id) => cookingsOf(before).some((cooking) => cooking.id === id);
      // A cooking that is brought back is as its writer last saw it.
      if (action.cooking && !isThere(action.cooking.id))
        Object.assign(said.get(action.cooking.id), {
          verdict: action.cooking.verdict,
          lines: asRead(action.cooking.copy, action.cooking.servings),
        });
      if (action.type === "judged") said.get(action.cooking.id).verdict = action.verdict;
      const latestId = cookingsOf(file).at(-1)?.id;
      if (action.corrects && isRevised && isThere(action.corrects)) {
        const corrected = said.get(action.corrects);
        const isExact = wasTested && action.corrects === latestId;
        corrected.lines = isExact ? asRead(file, corrected.servings) : undefined;
        if (isExact) expect(testedState(file).kind).toBe("tested");
      }

      const state = testedState(file);
      if (!latestId) {
        expect([state.kind, file.testedAt, file.testedCopy]).toEqual([
          "untested",
          undefined,
          undefined,
        ]);
        return;
      }
      const { at, servings, verdict, lines } = said.get(latestId);
      expect(state).toMatchObject({ at, servings, verdict });
      if (standingOf(state) === "sound") expect([undefined, "worked"]).toContain(verdict);
      if (state.kind === "tested" && lines) expect(asRead(file, servings)).toEqual(lines);
      const keepsTheWords = ["scaled", "reworded", "iconDrawn", "judged"].includes(action.type);
      if (action.type === "restored" || (wasTested && keepsTheWords))
        expect(state.kind).toBe("tested");
    });
  });
});

test("a note or a cooking goes only by the hand of someone who saw it", () => {
  assertForAll((played) =>
    play(played, ({ before, file, action }) => {
      const now = new Map(cookingsOf(file).map(({ id, note }) => [id, note ?? ""]));
      const removed = action.type === "unmarked" ? action.cookings : [];
      const seen = action.type === "noted" ? [action.cooking] : removed;

      if (action.type === "marked") expect(now.has(action.cookingId)).toBe(true);
      if (action.type === "noted" && action.note)
        expect(now.get(action.cooking.id)).toContain(action.note);
      for (const { id, note } of cookingsOf(before)) {
        if (!removed.some((one) => one.id === id)) expect(now.has(id)).toBe(true);
        if (note && !seen.some((one) => one.id === id && one.note === note))
          expect(now.get(id)).toContain(note);
      }
    }),
  );
});

/** A note's two parts stand on either side of the name. */
const textsIn = (value) =>
  typeof value === "string" ? value.split("; ") : Object.values(value ?? {}).flatMap(textsIn);

const ID_OR_DATE = /^(\w{8}-\w{4}-\w{4}-\w{4}-\w{12}|\d{4}-\d\d-\d\dT[\d:.]+Z)$/;
/** Codes, and a unit that may show as a smaller one. */
const NOT_WORDS = ["ai", "AA==", "cup", ...VERDICTS];

test("a shared file holds no text that the recipe's screen does not show, and reads the same", () => {
  const linesOf = (recipe, section) =>
    keysOf(recipe, section).map((key) => lineText(recipe, { section, key }));

  assertForAll((played) =>
    play(played, ({ file }) => {
      const sections = ["ingredients", "tools", "steps"];
      const lines = sections.flatMap((one) => linesOf(file, one));
      // A scaled step shows its written figures too, struck out.
      const screen = [file.title, file.summary, ...lines, ...file.steps.map((step) => step.text)];
      const text = writeRecipeFile(sharedCopy({ ...file, fromAnotherApp: "private" }));
      const received = receivedCopy(readRecipeFile(text), newId());

      // A name is stored in the number that it was written in: "eggs" behind "1 egg".
      const isShown = (words) => screen.some((line) => line.includes(words.replace(/s$/, "")));
      const unseen = textsIn(JSON.parse(text)).filter(
        (words) => !ID_OR_DATE.test(words) && !NOT_WORDS.includes(words) && !isShown(words),
      );
      expect(unseen).toEqual([]);
      expect(received.ingredients.map((line) => formatIngredient(line))).toEqual(
        file.ingredients.map((line) => formatIngredient(line)),
      );
      const { bySender, ...claim } = testedState(file);
      expect(testedState(received)).toMatchObject(claim);
      expect(markOf(received).cookings).toBeUndefined();
    }),
  );
});
