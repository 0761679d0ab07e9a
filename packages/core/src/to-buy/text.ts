import { describeName, isPlural } from "../foods";
import {
  ageText,
  contentOf,
  isLowerBound,
  isRunningLow,
  isSomePack,
  type KitchenItem,
  lotsText,
  stockText,
} from "../inventory";
import { nameForCount } from "../lines";
import type { UnitSystem } from "../schemas";
import { formatAmount } from "../units";
import type { Kin } from "./finder";
import type { Section } from "./lines";
import { isOpen, type Row } from "./rows";
import type { Tally } from "./tally";

/** What there is to buy, or for a row that is met, what the recipe takes. */
export const amountText = (row: Row, system?: UnitSystem): string =>
  lotsText(isOpen(row) ? row.toBuy : row.amounts, system);

/** The name as it reads after that amount: short of 3 eggs by one, it is "egg". */
export const nameText = (row: Row): string => {
  const [amount, ...others] = isOpen(row) && row.toBuy !== row.amounts ? row.toBuy : [];
  return amount && !amount.unit && others.length === 0
    ? nameForCount(row.name, amount.quantityMax ?? amount.quantity)
    : row.name;
};

/** "200 g flour" */
export const rowText = (row: Row, system?: UnitSystem): string =>
  `${amountText(row, system)} ${nameText(row)}`.trim();

const neededText = ({ amounts }: Row, system?: UnitSystem): string =>
  lotsText(
    amounts.map((amount) => ({
      ...(amount.unit ? contentOf(amount) : amount),
      quantityMax: undefined,
    })),
    system,
  );

/** "have 2, need 6" */
export const shortText = (row: Row & { status: "short" }, system?: UnitSystem): string =>
  row.match.item.used || row.have.length === 0
    ? `need ${neededText(row, system)}`
    : `have ${lotsText(row.have, system)}, need ${neededText(row, system)}`;

const themOrIt = ({ name }: KitchenItem): string => (isPlural(name) ? "them" : "it");

const kinQuestion = ({ item, standIn }: Kin): string => {
  // "Mint leaves" is plural, but mint is not counted.
  const isCounted = isPlural(standIn.need) && describeName(standIn.need).traits.length === 0;
  // Where the names are the same, the doubt lies in the amount or the note.
  const asides = standIn.form ? [item.unit && formatAmount(item), item.note].filter(Boolean) : [];
  const held = asides.length > 0 ? `${item.name} (${asides.join(", ")})` : item.name;
  return `You have ${held}. Use ${isPlural(item.name) || isCounted ? "those" : "that"}?`;
};

const stockSentence = (item: KitchenItem, system?: UnitSystem): string => {
  if (item.used) return `You have cooked with your ${item.name}.`;
  if (isRunningLow(item)) return `You have ${item.name} (${item.note}).`;
  if (isSomePack(item)) return `You bought some ${item.name}.`;
  const stock = stockText(item, system);
  const name = item.unit || item.besides ? item.name : nameForCount(item.name, item.quantity ?? 0);
  return `You have ${isLowerBound(item) ? "at least " : ""}${stock} ${name}.`;
};

/** "You have olive oil. Use that?" */
export const questionText = (
  row: Row & { status: "ask" },
  now: number,
  system?: UnitSystem,
): string => {
  const { doubt } = row;
  const { item } = doubt;
  if (doubt.about === "kin") return kinQuestion(doubt);
  if (doubt.about === "age") {
    return `Your ${item.name} ${isPlural(item.name) ? "are" : "is"} ${ageText(item, now)}. Still have ${themOrIt(item)}?`;
  }
  const question =
    row.toBuy.every((amount) => row.amounts.includes(amount)) &&
    row.toBuy.length === row.amounts.length
      ? "Is that enough?"
      : `Is there ${neededText(row, system)} in all?`;
  return `${stockSentence(item, system)} ${item.used ? "Is there enough left?" : question}`;
};

const counted = (count: number, one: string, several: string): string[] =>
  count === 0 ? [] : [`${count} ${count === 1 ? one : several}`];

/** "3 things to get, 1 tool, 1 question", or nothing where nothing is open. */
export const tallyText = ({ toBuy, tools, questions }: Tally): string =>
  [
    ...counted(toBuy, "thing to get", "things to get"),
    ...counted(tools, "tool", "tools"),
    ...counted(questions, "question", "questions"),
  ].join(", ");

const lineText = (row: Row, system?: UnitSystem): string => {
  const remarks = [
    row.status === "short" && shortText(row, system),
    row.status === "ask" && "check at home first",
    row.optional && "optional",
  ];
  const aside = remarks.filter(Boolean).join("; ");
  return `- ${rowText(row, system)}${aside && ` (${aside})`}`;
};

/** What is still to buy, as plain text for a message. */
export const listAsText = (heading: string, sections: Section[], system?: UnitSystem): string => {
  const blocks = sections.flatMap(({ title, lines }) => {
    const open = lines.flatMap(({ row }) => (row && isOpen(row) ? lineText(row, system) : []));
    return open.length > 0 ? [...(title ? [`${title}:`] : []), ...open].join("\n") : [];
  });
  return [heading, ...blocks].join("\n\n");
};
