import { scaleBody, withWrittenSteps } from "../scaling";
import { bodyOf, type NewId, type Recipe } from "../schemas";
import { changeCooking, isSameVersion, OWN_REQUESTS } from "../tested";
import { editBody, type LineEdit, lineText } from "./line-edit";
import { type ListedRef, moveLine, putBackLine } from "./line-order";
import type { Editable } from "./outline";
import { quote, withRevision } from "./revision";
import { entriesOf } from "./typed-text";

/** `base` and `from` are what the cook was looking at. `corrects` names the cooking put right. */
export type HandWork = { corrects?: string } & (
  | { type: "edited"; base: Editable; edit: LineEdit }
  | { type: "moved"; line: ListedRef; by: 1 | -1 }
  | { type: "linePutBack"; line: ListedRef; from: Editable }
);

/** The line that the cook edited was also changed by someone else. */
export class EditConflict extends Error {}

const assertUntouched = (recipe: Recipe, base: Editable, edit: LineEdit): void => {
  const written = (body: Editable): string | undefined =>
    withWrittenSteps(body).steps.find(({ id }) => id === edit.key)?.text ??
    lineText(scaleBody(body, base.servings), edit);
  const now = written(recipe);
  const isAlreadyDeleted = now === undefined && edit.text.trim() === "";
  if (now !== written(base) && !isAlreadyDeleted) throw new EditConflict();
};

const perform = <Body extends Editable>(body: Body, work: HandWork, newId: NewId): Body => {
  if (work.type === "moved") return moveLine(body, work.line, work.by);
  if (work.type === "linePutBack") return putBackLine(body, work.line, work.from);
  // Amounts were typed for the servings that were on screen then.
  const seen = scaleBody(body, work.base.servings);
  const edited = editBody(seen, work.edit, newId);
  return edited === seen ? body : scaleBody(edited, body.servings);
};

const summarise = (work: HandWork, after: Editable): string => {
  if (work.type !== "edited") {
    const line = quote(lineText(after, work.line) ?? "");
    return work.type === "moved" ? `Moved ${line} ${work.by < 0 ? "up" : "down"}` : `Added ${line}`;
  }
  const old = lineText(work.base, work.edit, work.edit.units);
  const typed = entriesOf(work.edit.text).join("; ");
  if (!old) return `Added ${quote(typed)}`;
  return typed ? `Changed ${quote(old)} to ${quote(typed)}` : `Removed ${quote(old)}`;
};

const requestOf = ({ type, corrects }: HandWork): string => {
  if (type === "linePutBack") return OWN_REQUESTS.undone;
  return corrects ? OWN_REQUESTS.corrected : OWN_REQUESTS.edited;
};

/** A correction also goes into the cooked copy, where only what others changed still differs. */
export const applyHandWork = (recipe: Recipe, work: HandWork, now: Date, newId: NewId): Recipe => {
  if (work.type === "edited") assertUntouched(recipe, work.base, work.edit);
  const ids: string[] = [];
  const after = perform(recipe, work, () => {
    const id = newId();
    ids.push(id);
    return id;
  });
  if (after === recipe) return recipe;

  const revision = { request: requestOf(work), summary: summarise(work, after) };
  const revised = withRevision(recipe, after, revision, now);
  if (!work.corrects) return revised;
  return changeCooking(revised, work.corrects, ({ copy }) => ({
    copy: bodyOf(
      isSameVersion(copy, recipe) ? after : perform(copy, work, () => ids.shift() ?? newId()),
    ),
  }));
};
