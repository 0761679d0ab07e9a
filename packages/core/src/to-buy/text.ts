import { describeName, isPlural } from "../foods";
import { nameForCount } from "../lines";
import type { UnitSystem } from "../schemas";
import { formatAmount } from "../units";
import { amountsToBuy } from "./buy";
import type { Kin } from "./finder";
import type { Row } from "./rows";
import { OPEN_SECTIONS, sectionOf } from "./sections";

/** "2 tbsp + 60 g", "2 tins (400 g)", or nothing for a line with no amount. */
export const amountText = (row: Row, system?: UnitSystem): string => {
  const text = amountsToBuy(row)
    .map((amount) => formatAmount(amount, system))
    .join(" + ");
  return text && row.packSize ? `${text} (${formatAmount(row.packSize, system)})` : text;
};

/** The name as it reads after that amount: short of 3 eggs by one, it is "egg". */
export const nameText = (row: Row): string =>
  row.status === "short" && !row.shortfall.unit
    ? nameForCount(row.name, row.shortfall.quantity ?? 0)
    : row.name;

/** "200 g flour" */
export const rowText = (row: Row, system?: UnitSystem): string =>
  `${amountText(row, system)} ${nameText(row)}`.trim();

/** "have 2, need 6" */
export const shortText = (row: Row & { status: "short" }, system?: UnitSystem): string =>
  `have ${formatAmount(row.have, system)}, need ${formatAmount(row.need, system)}`;

/** "You have spring onions. Use those?" */
export const questionText = ({ item, question }: Kin): string => {
  // "Mint leaves" is plural, but mint is not counted.
  const isCounted = isPlural(question.need) && describeName(question.need).traits.length === 0;
  // Where the names are the same, the doubt lies in the amount or the note.
  const asides = question.form ? [item.unit && formatAmount(item), item.note].filter(Boolean) : [];
  const held = asides.length > 0 ? `${item.name} (${asides.join(", ")})` : item.name;
  return `You have ${held}. Use ${isPlural(item.name) || isCounted ? "those" : "that"}?`;
};

const lineFor = (row: Row, system?: UnitSystem): string => {
  const remarks = [row.status === "short" && shortText(row, system), row.optional && "optional"];
  const aside = remarks.filter(Boolean).join("; ");
  return `- ${rowText(row, system)}${aside && ` (${aside})`}`;
};

/** What is still to buy, as plain text for a message. */
export const listAsText = (title: string, rows: Row[], system?: UnitSystem): string => {
  const blocks = OPEN_SECTIONS.flatMap(({ section, heading }) => {
    const lines = rows
      .filter((row) => sectionOf(row) === section)
      .map((row) => lineFor(row, system));
    return lines.length > 0 ? [...(heading ? [`${heading}:`] : []), ...lines].join("\n") : [];
  });
  return [`To buy for ${title}`, ...blocks].join("\n\n");
};
