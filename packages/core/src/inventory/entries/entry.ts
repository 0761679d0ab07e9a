import { describeName, guessKind, isCutUnit, listedFood } from "../../foods";
import { isFoodInVessel, nameUnder, opensWithPair, packedState } from "../../foods/listing";
import { readIngredientLine, splitNote } from "../../lines";
import { Failure } from "../../protocol";
import { type IngredientFields, type ItemKind, LIMITS } from "../../schemas";
import { type Amount, findMeasures, findUnit } from "../../units";
import type { Setting } from "./headings";
import type { ListItem } from "./item";
import { BARE_STATUS, readStatus } from "./lack";
import { amountIn, isAside } from "./remarks";

/** One thing to put in the kitchen. A quantity of 0 says that it has run out. */
export type Entry = {
  name: string;
  kind: ItemKind;
  quantity?: number;
  unit?: string;
  note?: string;
};

/** A thing that a text names. Where the text says that it is lacking, `entry` is what it would be. */
export type Listed = { entry: Entry; isLacking: boolean };

/** An aside with nothing to set it off: "spinach use by Friday". */
const BARE_ASIDE =
  /(?<=[^,(]) (?:(?:is|are) )?(?=(?:use by|best before|bbe?|exp(?:ires|iry|ired)?|opened|bought|(?:left )?in the (?:fridge|freezer|pantry|cupboard))\b|left$)/i;
const PRICE_AT_END = / [$£€] ?\d[\d.,]*$/;
/** A receipt's "2 x Baked Beans 415G". */
const COUNT_NAME_SIZE = /^(\d{1,3} ?[x×] \D+) (\d[\d.]* ?(?:k?g|m?l|oz|lb))$/i;
const SIZE_THEN_COUNT = / (\d[\d.]* ?[a-z]{1,3}) ?[x×] ?(\d{1,3})$/i;
/** Words before a name that say neither what it is nor just how much. */
const VAGUE_OPENING =
  /^(?:(?:the|my|our|some|only|just|several|(?:a )?(?:few|little(?! gem))|(?:a )?(?:tiny |little )?(?:bit|couple|lots?|loads|plenty|tons) of) ){1,3}/i;

const remarksIn = (text: string): string[] =>
  text
    .split(/,(?!\d)|[;()]/)
    .map((remark) => remark.trim())
    .filter(Boolean);

/** A remark that would do as the amount before a name: "2 l", "3 left", "1 box of 6". */
const readAsAmount = (remark: string): IngredientFields | undefined => {
  const [fields] = readIngredientLine(
    `${amountIn(remark) ?? remark.replace(/^(?:an? )?(?=\p{L}+ of \d+$)/iu, "1 ")} thing`,
  );
  const isAmount = fields?.name === "thing" && fields.quantity !== undefined;
  return isAmount && findUnit(fields.unit)?.kind !== "length" ? fields : undefined;
};

/** The line's own amount, or else the first remark that is one: "Milk (oat), 2 l". */
const takeAmount = ({ quantity, unit }: Amount, remarks: string[]): [Amount, string[]] => {
  if (quantity !== undefined) return [{ quantity, unit }, remarks];
  const remark = remarks.find(readAsAmount);
  const stated = remark && readAsAmount(remark);
  // "Tin of peaches" is one tin.
  if (!stated) return [findUnit(unit)?.kind === "pack" ? { quantity: 1, unit } : {}, remarks];
  const others = [...remarksIn(stated.note ?? ""), ...remarks.filter((other) => other !== remark)];
  return [{ quantity: stated.quantity, unit: stated.unit ?? unit }, others];
};

const kindOf = (name: string, { areTools }: Setting): ItemKind => {
  if (areTools && !listedFood(name)) return "tool";
  return isFoodInVessel(name) ? "ingredient" : guessKind(name);
};

/** Under "Tins", tomatoes are tinned, and in the spice rack thyme is dried. Tuna is tinned anyway. */
const nameIn = (name: string, { food, keptAs }: Setting): string => {
  const named = (food && nameUnder(food, name)) || name;
  const isHerb = describeName(named).food?.shelf === "herb";
  const isPacked = keptAs === "tinned" || (keptAs === "dried" && isHerb);
  const state = isPacked ? packedState(named, "tinned") : undefined;
  return state ? `${state} ${named}` : named;
};

/** A remark stays in the name unless it is plainly an aside: "Milk (oat)" must not pass for milk. */
const toListed = (fields: IngredientFields, { text, setting, notes = [] }: ListItem): Listed => {
  const { lead, tail } = splitNote(fields);
  const before = remarksIn(lead);
  const [amount, remarks] = takeAmount(fields, [...before, ...remarksIn(tail)]);
  const kinds = remarks.filter((remark) => !isAside(remark));
  const last = kinds.filter((kind) => !before.includes(kind)).join(", ");
  const name = [
    ...kinds.filter((kind) => before.includes(kind)),
    nameIn(fields.name, setting),
    last && `(${last})`,
  ]
    .join(" ")
    .trim();
  const kind = kindOf(fields.name, setting);

  const asides = [...remarks.filter(isAside), ...notes];
  const said = asides.map(readStatus);
  const isWanted = said.includes("wanted") && !amount.quantity && !said.includes("low");
  const isLacking =
    setting.lacking === true || amount.quantity === 0 || said.includes("gone") || isWanted;

  // The size of a tool is part of its name, and no amount. Nor are the "cubes" of "cubes of beef".
  const isSized =
    kind === "tool" && findMeasures(text).some(({ unit }) => findUnit(unit)?.kind === "length");
  const isCut =
    fields.quantity === undefined &&
    isCutUnit(fields.unit) &&
    findUnit(fields.unit)?.kind === "piece";
  if (isSized || isCut) return { entry: { name: text, kind }, isLacking };

  const kept = asides.filter((_, at) => said[at] === undefined || said[at] === "low");
  const isFrozen = setting.keptAs === "frozen" && !/\b(?:frozen|freezer)\b/i.test(text);
  const note = [...kept, ...(isFrozen ? ["freezer"] : [])].join(", ");
  return {
    entry: { name, kind, ...(amount.quantity && amount), ...(note && { note }) },
    isLacking,
  };
};

export const readItem = (item: ListItem): Listed[] => {
  if (item.text.length > LIMITS.nameChars) {
    const message = `“${item.text.slice(0, 30)}…” is too long for a name. Put one item on each line.`;
    throw new Failure("too_large", { message });
  }
  const isPair = opensWithPair(item.text) && item.text.split(" ").length === 3;
  const text = listedFood(item.text)
    ? item.text
    : item.text
        .replace(VAGUE_OPENING, "")
        .replace(PRICE_AT_END, "")
        .replace(COUNT_NAME_SIZE, "$1 ($2 each)")
        .replace(SIZE_THEN_COUNT, ", $2 x $1")
        .replace(BARE_STATUS, ", $1")
        .replace(BARE_ASIDE, ", ")
        .replace(/,+/g, ",");
  const lines = isPair ? [{ name: item.text, scalable: false }] : readIngredientLine(text);
  return lines.map((fields) => toListed(fields, item));
};
