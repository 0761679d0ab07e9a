import { scaleBody } from "../scaling";
import { bodyOf, type Cooking, type Recipe, type RecipeBody, type Verdict } from "../schemas";
import { type Mark, NO_MARK } from "./mark";
import { isSameVersion } from "./versions";

/**
 * A cooking that stands by itself. Actions carry these as the cook saw them, so that each can be
 * merged into a file that another tab or device has written since.
 */
export type KnownCooking = Cooking & { id: string; copy: RecipeBody };

/** Oldest first. One from before cookings had ids gets an id that the next save stores. */
export const cookingsOf = (recipe: Recipe): KnownCooking[] => {
  const known: KnownCooking[] = [];
  let copy = recipe.testedCopy ?? bodyOf(recipe);
  for (const [place, cooking] of [...(recipe.cookings ?? []).entries()].reverse()) {
    copy = cooking.copy ?? copy;
    known.push({ ...cooking, id: cooking.id ?? `${cooking.at}#${place}`, copy });
  }
  return known.reverse();
};

/** The mark follows the latest cooking. A version that several share is stored once. */
const withCookings = (recipe: Recipe, cookings: KnownCooking[]): Recipe => {
  const latest = cookings.at(-1);
  if (!latest) return { ...recipe, ...NO_MARK };
  const isSameMark = latest.id === cookingsOf(recipe).at(-1)?.id;
  return {
    ...recipe,
    ...NO_MARK,
    tested: true,
    testedAt: latest.at,
    testedServings: latest.servings,
    testedCopy: scaleBody(latest.copy, latest.servings),
    testedBySender: isSameMark ? recipe.testedBySender : undefined,
    cookings: cookings.map(({ copy, ...cooking }, place) =>
      copy === (cookings[place + 1] ?? latest).copy ? cooking : { ...cooking, copy },
    ),
  };
};

export const canBeMarked = ({ steps }: RecipeBody): boolean => steps.length > 0;

/** The same id twice is one cooking. */
export const addCooking = (recipe: Recipe, id: string, body: RecipeBody, now: Date): Recipe => {
  if (!canBeMarked(body)) throw new Error("Add the steps before marking it as tested");
  const cookings = cookingsOf(recipe);
  if (cookings.some((cooking) => cooking.id === id)) return recipe;

  const copy = bodyOf(body);
  const lastCopy = cookings.at(-1)?.copy;
  const repeated = lastCopy && isSameVersion(lastCopy, copy) ? lastCopy : undefined;
  const afterRevisions = recipe.revisions.length;
  return withCookings(recipe, [
    ...cookings.map((cooking) => (cooking.copy === repeated ? { ...cooking, copy } : cooking)),
    { id, at: now.toISOString(), servings: body.servings, afterRevisions, copy },
  ]);
};

/** Nothing happens to a cooking that is gone. */
export const changeCooking = (
  recipe: Recipe,
  id: string,
  change: (cooking: KnownCooking) => Partial<KnownCooking>,
): Recipe => {
  const cookings = cookingsOf(recipe);
  if (!cookings.some((cooking) => cooking.id === id)) return recipe;
  return withCookings(
    recipe,
    cookings.map((cooking) => (cooking.id === id ? { ...cooking, ...change(cooking) } : cooking)),
  );
};

export const withVerdict = (recipe: Recipe, id: string, verdict: Verdict | undefined): Recipe =>
  changeCooking(recipe, id, () => ({ verdict }));

/** Brings back those that are gone, before any that were cooked since. */
export const putBackCookings = (recipe: Recipe, removed: KnownCooking[]): Recipe => {
  const cookings = cookingsOf(recipe);
  const ids = new Set(cookings.map(({ id }) => id));
  const gone = removed.filter(({ id }) => !ids.has(id));
  const last = gone.at(-1);
  if (!last) return recipe;
  const later = cookings.findIndex(({ at }) => Date.parse(at) > Date.parse(last.at));
  cookings.splice(later < 0 ? cookings.length : later, 0, ...gone);
  return withCookings(recipe, cookings);
};

/** A note that someone wrote after the cook opened theirs is never replaced: the two are joined. */
const mergeNotes = (opened = "", stored = "", typed = ""): string =>
  stored === opened || typed.includes(stored) ? typed : `${stored}\n${typed}`.trim();

/** An empty note deletes it. A note on a cooking that was removed elsewhere brings that back. */
export const withNote = (recipe: Recipe, seen: KnownCooking, note: string): Recipe => {
  const typed = note.trim();
  return changeCooking(typed ? putBackCookings(recipe, [seen]) : recipe, seen.id, (stored) => ({
    note: mergeNotes(seen.note, stored.note, typed) || undefined,
  }));
};

/** Removes the cookings that the cook saw. One that has gained a note since then stays. */
export const removeCookings = (recipe: Recipe, seen: KnownCooking[]): Recipe => {
  const notesSeen = new Map(seen.map(({ id, note }) => [id, note]));
  const kept = cookingsOf(recipe).filter(
    ({ id, note }) => !notesSeen.has(id) || (note !== undefined && note !== notesSeen.get(id)),
  );
  return withCookings(recipe, kept);
};

/** A sender's or another program's mark has no cooking. It returns only where there is no other. */
export const withOutsideMark = (recipe: Recipe, mark: Mark): Recipe =>
  recipe.tested || mark.cookings?.length ? recipe : { ...recipe, ...mark };
