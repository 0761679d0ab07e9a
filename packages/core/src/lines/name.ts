import { PHRASES } from "../foods";
import { findUnit, measureAtStart, NUMBER, unitAtStart, unitForCount } from "../units";
import { atStart, BRACKETED, type Stage } from "./line-reading";
import { measuresAtStart } from "./unit";
import { ADJECTIVE, ADVERB, END, PREPARATION, PROCESS, REMARK_START } from "./words";

const TASK = `(?:${ADVERB} ){0,2}(?:${PREPARATION}|${PROCESS})${END}`;
const TASK_END = `$|[,;.]| \\(| (?:and|or|in|into|to|with|for|on|at|then|until|if|but|fine|thin|small|well|lengthwise|lengthways|crosswise|overnight|up|[a-zà-ž]+ly)${END}| \\d`;

/** A task ends a name only as a clause ("onion chopped"), not inside one ("dried pitted dates"). */
const REMARK = atStart(
  `[,;:(\\[*]| [-–—(\\[]|[–—]|\\. | ${REMARK_START}${END}| (?:or|and|with|from) (?:about )?${NUMBER}(?![%\\d])| ${TASK}(?=${TASK_END})| (?:\\d+ ?)?[x×] ?\\d`,
);
const ONLY_ADJECTIVES = atStart(`(?:(?:${ADJECTIVE}|${PREPARATION}|${ADVERB}|and|or),? ?){1,6}$`);
const ASIDE = atStart(
  String.raw` ?\([a-zà-ž '’-]{1,30}\)(?=(?: [a-zà-ž-]+){1,3}(?:$|[,;]| \(| (?:for|to|plus) ))`,
);
const BRACKET = atStart(` ?${BRACKETED}`);
const BOUNDARY = /[ ,;:([*–—.]/g;

const withoutPack = (text: string): string => {
  const found = text.startsWith(" ") ? unitAtStart(text.slice(1)) : undefined;
  return found?.unit.kind === "pack" ? text.slice(1 + found.text.length) : text;
};

/** An amount that closes the line or a clause: "salt 5 ml", "eggs 6", but not "flour 405". */
const startsAmount = (text: string): boolean => {
  const measures = measuresAtStart(text);
  const end = measures || (measureAtStart(text)?.text ?? "");
  const isLast = /^(?:$|[,;]| \()/.test(withoutPack(text.slice(end.length)));
  return /^[\d¼-¾⅐-⅞]/.test(end) && isLast && (measures !== "" || /^[1-9]\d?$/.test(end));
};

const nameLength = (text: string): number => {
  let resume = 1;
  for (const { index } of text.matchAll(BOUNDARY)) {
    if (index < resume) continue;
    const ahead = text.slice(index, index + 100);
    const behind = text.slice(Math.max(0, index - 100), index);
    // "Plain (all-purpose) flour" is one name.
    const aside = ASIDE.exec(ahead)?.[0];
    if (aside && !REMARK.test(ahead.slice(aside.length))) {
      resume = index + aside.length;
    } else if (REMARK.test(ahead) || (ahead.startsWith(" ") && startsAmount(ahead.slice(1)))) {
      const isAbbreviation = ahead.startsWith(".") && /(?:^| )\S{1,3}$/.test(behind);
      const isUnfinished =
        !BRACKET.test(ahead) &&
        (ONLY_ADJECTIVES.test(behind) || / (?:or|and|no\.?|type)$/i.test(behind));
      if (!isAbbreviation && !isUnfinished) return index;
    }
  }
  return text.length;
};

/** Leaves only the name in `rest`. What follows it is kept as it was written. */
export const readName: Stage = (reading) => {
  const length = nameLength(reading.rest);
  const remark = reading.rest.slice(length).replace(/^[ ,;:.*–—-]+/, "");
  return {
    ...reading,
    rest: reading.rest.slice(0, length),
    after: remark ? [...reading.after, remark] : reading.after,
  };
};

const LAST_WORD_UNIT = new RegExp(` (${PHRASES.UNIT_AFTER_NAME})$`, "i");

/** "2 garlic cloves" is two cloves of garlic. */
export const readUnitAfterName: Stage = (reading) => {
  const found = LAST_WORD_UNIT.exec(reading.rest);
  if (!found?.[1] || reading.unit || reading.quantity === undefined) return reading;
  const unit = unitForCount(found[1].toLowerCase(), 1);
  return findUnit(unit) ? { ...reading, unit, rest: reading.rest.slice(0, found.index) } : reading;
};
