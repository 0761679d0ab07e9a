// Where a list of foods starts and ends.
import { APPROVAL } from "./phrases";
import {
  FILLED,
  isAllergen,
  isFood,
  isGroup,
  lengthAt,
  opening,
  spell,
  type Token,
} from "./tokens";

export const FREE = opening("free");
const JOINER = opening(`(?:(?:, )?(?:and / or|and|or|nor|plus|as well as)|,|/)${FILLED}`);
/** The "cats" of "allergic to nuts, cats and eggs". */
const UNKNOWN_ITEM = opening(
  "(?:,|and|or)(?: (?!no |not |with |some)[a-z]+){1,2}(?: ,)? (?:and|or)",
);
const CHOICE = /\b(?:or|nor)\b|\//;
const APPROVED = opening(APPROVAL);

/** The places of the foods that run on from one: "nuts, eggs or dairy". */
export const listFrom = (tokens: Token[], first: number): number[] => {
  const list = [first];
  for (let last = first; ; ) {
    const detour = lengthAt(UNKNOWN_ITEM, tokens, last + 1);
    const isDetour = detour > 0 && isAllergen(tokens[last + 1 + detour]);
    const joiner = isDetour ? detour : lengthAt(JOINER, tokens, last + 1);
    const next = last + 1 + joiner;
    const runsOn = joiner > 0 || (isAllergen(tokens[last]) && isAllergen(tokens[next]));
    if (!isFood(tokens[next]) || !runsOn) return list;
    list.push(next);
    last = next;
  }
};

/** A list ends where the wish goes on: "no nuts, chicken curry" and "no pork, beef is fine". */
export const withoutWishAfter = (list: number[], tokens: Token[]): number[] => {
  const joinerTo = (place: number): string =>
    spell(tokens.slice((list[place - 1] ?? 0) + 1, list[place]));
  const closer = list.findIndex((_, place) => place > 0 && /and|or/.test(joinerTo(place)));
  // After "a, b or c", a comma starts something new.
  const cut = list.findIndex((_, place) => closer > 0 && place > closer && joinerTo(place) === ",");
  const kept = cut > 0 && !isAllergen(tokens[list[cut] ?? 0]) ? list.slice(0, cut) : list;

  const last = kept.at(-1) ?? 0;
  const joiner = joinerTo(kept.length - 1);
  if (kept.length === 1 || CHOICE.test(joiner)) return kept;
  const isApproved = lengthAt(APPROVED, tokens, last + 1) > 0;
  if (isApproved && /^(?:is|are|fine|ok|okay)$/.test(tokens[last + 1]?.text ?? "")) {
    const comma = kept.findLastIndex((_, place) => place > 0 && joinerTo(place).startsWith(","));
    return kept.slice(0, comma > 0 ? comma : -1);
  }
  const isDish = kept.length === 2 && tokens[last]?.thing?.kind === "dish";
  const goesOn = isFood(tokens[last + 1]) || (joiner === "," && (isApproved || isDish));
  return goesOn ? kept.slice(0, -1) : kept;
};

/** A list starts where the wish ends: "chicken curry, nut allergy" and "rice and egg-free mayo". */
export const withoutWishBefore = (list: number[], tokens: Token[]): number[] => {
  const start = list.findLastIndex(
    (at, place) => place < list.length - 1 && (!isGroup(tokens[at]) || isFood(tokens[at - 1])),
  );
  const isJoinedByAnd = list.length === 2 && tokens[(list[0] ?? 0) + 1]?.text === "and";
  const isFree = lengthAt(FREE, tokens, (list.at(-1) ?? 0) + 1) > 0;
  return isJoinedByAnd && !isFree ? list : list.slice(start + 1);
};
