import { listedFood, normName } from "../../foods";
import { Failure } from "../../protocol";
import { LIMITS } from "../../schemas";
import { type Entry, type Listed, readItem } from "./entry";
import type { ListItem } from "./item";
import { readOutline } from "./outline";
import { isKindLast, piecesOf, withoutAmount } from "./pieces";
import { namesThing } from "./remarks";

export type KitchenList = {
  listed: Listed[];
  /** Headings and talk, which name no item. */
  leftOut: string[];
};

const TALK =
  /\?$|^https?:|^[^(,]*\b(?:i|we|you|it|they|this|that|here|there|what|if|let|should|will|can['’]t|not sure|maybe|might|probably|possibly)\b/i;
const SIGN_OFF =
  /^(?:hi|hey|hello|dear|thanks|thank|cheers|love|regards|bye|sent from|x+|ok(?:ay)?|etc|nothing|none|empty|n\/a|(?:week|day) \d+|(?:sub|grand )?total|page \d|(?:last )?(?:updated|checked|exported)|as of)\b/i;
const LONGEST_UNKNOWN_NAME_WORDS = 5;

/** A question, a greeting or a sentence. What it may say of a food is for the cook to judge. */
const isTalk = ({ text }: ListItem): boolean =>
  TALK.test(text) ||
  (!namesThing(text) &&
    (SIGN_OFF.test(text) ||
      text.replace(/[,(].*/, "").split(" ").length > LONGEST_UNKNOWN_NAME_WORDS));

/**
 * Where a list says both, its last word holds: "bought milk … used up the milk". To lack a number
 * of something, as in "threw away 2 eggs", leaves the rest in stock.
 */
const settle = (all: Listed[]): Listed[] => {
  const isHeld = new Map<string, boolean>();
  for (const { entry, isLacking } of all) {
    const key = normName(entry.name);
    if (!isLacking || entry.quantity === undefined || !isHeld.has(key)) isHeld.set(key, !isLacking);
  }
  return all.filter(({ entry, isLacking }) => isHeld.get(normName(entry.name)) !== isLacking);
};

const tooLong = (): Failure =>
  new Failure("too_large", { message: "That list is too long. Add it in parts." });

/** Reads what a cook types or pastes: "6 eggs", "Red lentils 500g", or a whole list of such. */
export const readKitchenList = (text: string): KitchenList => {
  if (text.length > LIMITS.textChars || (text.match(/\S.*/g)?.length ?? 0) > LIMITS.kitchenItems)
    throw tooLong();
  const { items, headings } = readOutline(text);
  if (items.length > LIMITS.kitchenItems) throw tooLong();
  // A checklist with no tick at all is just a list.
  const hasTicks = items.some(({ ticked }) => ticked);
  const all = items
    .filter((item) => !isTalk(item))
    .flatMap((item) =>
      readItem(
        hasTicks && item.ticked === false
          ? { ...item, setting: { ...item.setting, lacking: true } }
          : item,
      ),
    );
  return {
    listed: settle(all),
    leftOut: [...items.filter(isTalk).map((item) => item.text), ...headings],
  };
};

export const runOut = ({ name, kind }: Entry): Entry => ({ name, kind, quantity: 0 });

/** The same with no review: what the text says is lacking has a quantity of 0. */
export const readEntries = (text: string): Entry[] =>
  readKitchenList(text).listed.map(({ entry, isLacking }) => (isLacking ? runOut(entry) : entry));

/** "Flour, rice" is read as one item. This is the other reading, where both are foods. */
export const entriesApart = (text: string): Entry[] | undefined => {
  const pieces = piecesOf(text);
  const isInDoubt = isKindLast(pieces) && pieces.map(withoutAmount).every(listedFood);
  return isInDoubt ? pieces.flatMap(readEntries) : undefined;
};
