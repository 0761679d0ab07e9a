import { readOccasion, wordsOf } from "@recipe-writer/core/foods";
import { Failure } from "@recipe-writer/core/protocol";
import { type Suggestion, suggestionSchema } from "@recipe-writer/core/schemas";
import { isRefusal } from "../not-food";

const MARKER = /^(?:\d{1,2}[.)]|[-•]) ?/;
const DIVIDER = /: | [-–|] | ?— ?/;
/** A title is a name. "Great choice! Five ideas for you: enjoy." is talk. */
const TALK = /[!?]|\. |^(?:here|sure|note|tip|of course)\b|\b(?:five|ideas|suggestions|you)\b/i;

const cardOf = (title: string, description: string): Suggestion[] => {
  const name = title.replace(/:$/, "").replace(/^["“](.+)["”]$/, "$1");
  const { data } = suggestionSchema.safeParse({ title: name, description: description.trim() });
  // "Starter" and "Dessert" head the courses of a menu, and name no dish.
  const { meal, saysMore } = readOccasion(name);
  const isCourse = meal && !saysMore && wordsOf(name).length <= 2;
  return data && !isCourse ? [data] : [];
};

/** The cards of a model's list, written as "1. Title: description" or as models stray from that. */
export async function* readCards(lines: AsyncIterable<string>): AsyncGenerator<Suggestion> {
  /** A title whose description may be the next line. */
  let waiting: string | undefined;
  for await (const line of lines) {
    if (isRefusal(line)) throw new Failure("not_food");
    const plain = line.replace(/^\* /, "- ").replace(/[*#`]/g, "").trim();
    const item = plain.replace(MARKER, "");
    const isNumbered = /^\d/.test(plain) && item !== plain;
    const title = waiting;
    waiting = undefined;
    if (title) yield* cardOf(title, isNumbered ? "" : item);
    if (title && !isNumbered) continue;

    const divider = DIVIDER.exec(item);
    const name = item.slice(0, divider?.index);
    if (item === plain && TALK.test(name)) continue;
    if (divider) yield* cardOf(name, item.slice(divider.index + divider[0].length));
    else if (isNumbered || /^(?:\*\*|#)/.test(line)) waiting = item;
  }
  if (waiting) yield* cardOf(waiting, "");
}
