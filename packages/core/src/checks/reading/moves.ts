import {
  type Action,
  bySentence,
  type CookingPart,
  does,
  isWord,
  playsPart,
  type Tag,
  tagSentence,
} from "../../foods";
import type { Step } from "../../schemas";
import type { Line } from "./line";

/** A stretch of a step, with the ingredients that it names. */
export type Passage = {
  step: number;
  start: number;
  end: number;
  text: string;
  tags: Tag[];
  lines: Line[];
};

/** One thing that the cook does: "Add the rice" and then "and simmer for 10 minutes". */
export type Move = Passage & { sentence: Passage; place: number };

export const doesAny = ({ tags }: Passage, ...actions: Action[]): boolean =>
  tags.some((tag) => actions.some((action) => does(tag, action)));

export const namesPart = ({ tags }: Passage, part: CookingPart): boolean =>
  tags.some((tag) => (tag.kind === "food" || tag.kind === "tool") && playsPart(tag.food, part));

/** Tags end a sentence at a semicolon, and nothing can be added to a step there. */
const wholeSentences = (text: string): Tag[][] =>
  bySentence(tagSentence(text)).reduce<Tag[][]>((sentences, tags) => {
    const last = sentences.at(-1);
    if (last && text.slice(last.at(-1)?.end, tags[0]?.start).includes(";")) last.push(...tags);
    else sentences.push(tags);
    return sentences;
  }, []);

/** An order opens a move, unless it only ends the one before: "until the juices run clear". */
const splitAtOrders = (tags: Tag[]): Tag[][] => {
  const moves: Tag[][] = [[]];
  let [hasOrder, untilClause] = [false, -1];
  for (const tag of tags) {
    if (isWord(tag, "until", "till")) untilClause = tag.clause;
    const isOrder = tag.kind === "verb" && tag.form === "base" && tag.clause !== untilClause;
    if (isOrder && hasOrder) moves.push([]);
    hasOrder ||= isOrder;
    moves.at(-1)?.push(tag);
  }
  return moves;
};

export const readMoves = (steps: Step[], linesIn: (text: string, step: Step) => Line[]): Move[] =>
  steps
    .flatMap((step, at) => {
      const passageOf = (tags: Tag[], following: Tag[] | undefined): Omit<Passage, "lines"> => {
        const start = tags[0]?.start ?? 0;
        const text = step.text.slice(start, following?.[0]?.start).replace(/[\s("“]+$/, "");
        return { step: at, start, end: start + text.length, text, tags };
      };
      return wholeSentences(step.text).flatMap((tags, place, sentences) => {
        const next = sentences[place + 1];
        const moves = splitAtOrders(tags)
          .map((own, turn, all) => passageOf(own, all[turn + 1] ?? next))
          .map((move) => ({ ...move, lines: linesIn(move.text, step) }));
        const sentence = {
          ...passageOf(tags, next),
          lines: [...new Set(moves.flatMap(({ lines }) => lines))],
        };
        return moves.map((move) => ({ ...move, sentence }));
      });
    })
    .map((move, place) => ({ ...move, place }));
