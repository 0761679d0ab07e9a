const BULLET = /^(?:[-–—*+•·◦▪▫●○■□▢☐✓✔] ?)+/;
/** "Garnish: parsley" and "to taste salt" are foods with a remark. */
const LABELLED =
  /^((?:optional|garnish|(?:to|for) (?:serve|serving|garnish))(?=:)|to (?:your )?taste|as (?:needed|required|desired|you like))[:,]? (.+)/i;

/** Evens out what differs between keyboards and web pages, and drops list marks. */
export const tidy = (text: string): string =>
  text
    .normalize("NFC")
    .replace(/\*\*|[\u200b\u00ad\ufeff]/g, "")
    .replace(/[⁄∕]/g, "/")
    .replace(/\s+/g, " ")
    .trim()
    .replace(BULLET, "")
    .replace(/ ?[.,;:]$/, "")
    .replace(/ ([,)])/g, "$1")
    .replace(/\((?:, ?| )/g, "(")
    .replace(/\(\(([^()]{1,400})\)\)/g, "($1)")
    .replace(/ \+ ?(?=[\d¼-¾⅐-⅞]|more|extra)/g, " plus ")
    .replace(/^([1-9])\.(\d{3}) ?(?=(?:g|ml) )/, "$1$2 ")
    .replace(/^(\d+), (?=\d+[ -])/, "$1 ")
    .replace(/^~ ?/, "about ")
    .replace(/ ~ ?(?=\d)/, ", about ")
    .replace(LABELLED, (_, label: string, line: string) => `${line}, ${label.toLowerCase()}`);
