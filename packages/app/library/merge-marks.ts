import type { Recipe } from "@recipe-writer/core/schemas";
import {
  cookingsOf,
  markOf,
  putBackCookings,
  removeCookings,
  withNote,
  withOutsideMark,
  withVerdict,
} from "@recipe-writer/core/tested";

/** Does to `theirs` whatever was done to the cookings between `base` and `mine`. */
export const mergeMarks = (base: Recipe | undefined, mine: Recipe, theirs: Recipe): Recipe => {
  const [before, after] = [base ? cookingsOf(base) : [], cookingsOf(mine)];
  const undone = before.filter(({ id }) => !after.some((cooking) => cooking.id === id));
  let merged = undone.length > 0 ? removeCookings(theirs, undone) : theirs;

  for (const cooking of after) {
    const was = before.find(({ id }) => id === cooking.id);
    if (!was) merged = putBackCookings(merged, [cooking]);
    if (cooking.note !== was?.note) {
      merged = withNote(merged, { ...cooking, note: was?.note }, cooking.note ?? "");
    }
    if (cooking.verdict !== was?.verdict) merged = withVerdict(merged, cooking.id, cooking.verdict);
  }
  return withOutsideMark(merged, markOf(mine));
};
