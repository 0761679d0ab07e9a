import { findUnit } from "../../units";
import { wordsOf } from "../words";
import { nounOf, type Setting, settingOf } from "./figure-setting";
import { PORTIONED, SERVING_WARE, SHAPED, SPOONED_OUT, VESSELS } from "./tables/nouns";
import { type AmountTag, does, isWord, type Tag } from "./tags";

type Rule = (setting: Setting) => boolean;

const isMeasured: Rule = ({ unitKind }) => unitKind === "mass" || unitKind === "volume";

/** "Of" makes it an amount, whatever stands around it: "a ½ cup of milk". */
const saysOf: Rule = ({ after }) => isWord(after[0], "of");

/** "20 cm", '8"' and either side of "9 x 13". */
const isLength: Rule = ({ figure, unitKind, touching: [before, after] }) =>
  unitKind === "length" ||
  (!figure.packSize &&
    (/^(?:["”]|-? ?(?:[x×]|by) ?\d)/i.test(after) || /\d["”]? ?(?:[x×]|by) ?$/i.test(before)));

const isPercentage: Rule = ({ touching: [, after] }) => /^ ?(?:%|per ?cent)/i.test(after);

/** "Shape into 8 balls", "divide among 4 bowls", "makes 12 buns". Not "cut the onion into 8 pieces". */
const isYield: Rule = (setting) => {
  const { figure, before, phrase } = setting;
  const isSharedOut = isWord(before[0], "among", "amongst", "between");
  if (figure.quantity < 2 || (isMeasured(setting) && !isSharedOut)) return false;
  const counted =
    wordsOf(figure.unit ?? "")[0] ??
    phrase.map(nounOf).findLast((word) => SHAPED.has(word) || SERVING_WARE.has(word)) ??
    setting.noun;
  const verb = before.find((tag) => tag.kind === "verb" && tag.form !== "past");
  const isShared = isSharedOut || isWord(before[0], "into", "in", "onto", "on");
  if (SERVING_WARE.has(counted)) return isShared && (does(verb, "portions") || does(verb, "adds"));
  if (counted === "") return isShared && figure.quantity > 2 && does(verb, "portions");
  const cutsDough = does(verb, "cuts") && before.some((tag) => PORTIONED.has(nounOf(tag)));
  const isMade = /^(?:makes?|form|shape)$/i.test(before[0]?.text ?? "");
  return (
    SHAPED.has(counted) &&
    (isMade || (isShared && (does(verb, "shapes") || does(verb, "portions") || cutsDough)))
  );
};

const isVessel = (tag: Tag | undefined): boolean =>
  tag?.kind === "tool" || VESSELS.has(nounOf(tag));

/** "A 2 litre dish", "a scoop (3 tbsp)". */
const isVesselSize: Rule = (setting) => {
  const { phrase, earlier, touching } = setting;
  const followsIt = touching[0].endsWith("(") && phrase.length === 0 && isVessel(earlier[0]);
  return isMeasured(setting) && !saysOf(setting) && (followsIt || phrase.some(isVessel));
};

/** "A 2 kg chicken", "6-ounce fillets", "400 g tins". */
const isWeightOfOne: Rule = (setting) => {
  const { figure, before, phrase } = setting;
  const isDescribing =
    /^(?:an?|one|each)$/i.test(before[0]?.text ?? "") ||
    (/[^ ]-[a-z]+\.?$/i.test(figure.text) && figure.quantity >= 1 && phrase.length > 0) ||
    findUnit(phrase[0]?.text)?.kind === "pack";
  return isMeasured(setting) && !figure.isImplied && !saysOf(setting) && isDescribing;
};

/** "Into 60 g balls", "in ½ cup increments", "pieces of about 1 tsp". */
const isWeightOfAPiece: Rule = (setting) => {
  const { before, phrase, food, noun } = setting;
  const namesPieces =
    phrase.length === 1
      ? !food || isWord(before[0], "into")
      : isWord(before[0], "into") || isWord(phrase[0], "sized");
  const follows = isWord(before[0], "of") && SHAPED.has(nounOf(before[1])) && !food;
  return isMeasured(setting) && !saysOf(setting) && (follows || (namesPieces && SHAPED.has(noun)));
};

/** "Half the flour", "⅓ of the cream" and "a quarter of it" hold for any servings. */
const isShare: Rule = ({ figure, after }) =>
  !figure.unit &&
  figure.quantity < 1 &&
  (/\bof$/i.test(figure.text) || isWord(after[0], "of", "the", "your"));

/** "The size of a walnut" and "like a pancake" use neither. */
const isLikeness: Rule = ({ before }) =>
  before.slice(0, 2).some((tag) => /^(?:size|like|as|resembles?|thickness)$/i.test(tag.text));

/** Each onion is cut "into 8 wedges", however many onions there are. */
const isWhatItIsCutInto: Rule = (setting) =>
  !isMeasured(setting) &&
  isWord(setting.before[0], "into", "in") &&
  setting.before.some((tag) => does(tag, "cuts") || does(tag, "shapes"));

/** "A boil", "a little oil", "an egg mixture", "in a cup". */
const isOnlyAnArticle: Rule = (setting) => {
  const { figure, food, phrase } = setting;
  if (!figure.isImplied) return false;
  if (figure.unit) return !food && !(isMeasured(setting) && saysOf(setting));
  const lead = phrase.slice(0, -1);
  return (
    phrase.at(-1) !== food ||
    !food ||
    lead.some((tag) => tag.kind !== "descriptor" || /^little$/i.test(tag.text))
  );
};

/** "Season each steak with ½ tsp salt", but not "½ tsp each of salt and pepper" or "on each side". */
const isForEachPiece: Rule = ({ after, before, earlier }) => {
  // "For each pancake, pour in…" holds for the whole sentence.
  const opensWithEach = isWord(earlier.at(-2), "each", "every");
  const around = [...(opensWithEach ? earlier : before)].reverse().concat(after);
  return around.some((tag, at) => {
    const next = around[at + 1];
    if (isWord(tag, "time"))
      return around.slice(Math.max(0, at - 2), at).some((each) => isWord(each, "at"));
    if (isWord(next, "side", "time", "addition")) return false;
    return (
      isWord(tag, "per", "apiece", "each", "every") &&
      (tag !== after[0] || tag.text !== "each" || !next)
    );
  });
};

/** "Ladle ¼ cup of batter into the pan" makes one pancake of many. "Reserve 1 cup of it" does not. */
const isOneScoop: Rule = ({ figure, noun, before, after }) => {
  if (!PORTIONED.has(noun) || before.some((tag) => does(tag, "removes") || does(tag, "mixes")))
    return false;
  const isSpoonful = /^(?:tsp|tbsp)$/.test(findUnit(figure.unit)?.name ?? "");
  const isPutBy = after.some((tag) => SERVING_WARE.has(nounOf(tag)));
  return (
    isSpoonful || (SPOONED_OUT.has(noun) && !isPutBy) || before.some((tag) => does(tag, "portions"))
  );
};

/** The 2 of "the juice of 1 lemon and the zest of 2". */
const leavesOutItsFood: Rule = ({ before, phrase, earlier }) =>
  isWord(before[0], "of") &&
  phrase.length === 0 &&
  earlier.some((tag) => tag.kind === "amount" && !tag.unit);

/** "Half a tin of water" is an amount, though water is no listed food. */
const fillsAPack: Rule = (setting) =>
  setting.unitKind === "pack" && saysOf(setting) && !setting.figure.isImplied;

const countsNoKnownFood: Rule = (setting) =>
  !isMeasured(setting) && !setting.food && !leavesOutItsFood(setting) && !fillsAPack(setting);

type Reading = "size" | "number" | "unknown" | AmountTag["role"];

/** The first rule that fits says what a number is. One that no rule fits is a total. */
const RULES: [Rule, Reading][] = [
  [isLength, "size"],
  [isPercentage, "number"],
  [isYield, "yield"],
  [isVesselSize, "size"],
  [isWeightOfOne, "size"],
  [isWeightOfAPiece, "size"],
  [isOnlyAnArticle, "number"],
  [isShare, "number"],
  [isLikeness, "number"],
  [isWhatItIsCutInto, "number"],
  [(setting) => countsNoKnownFood(setting) && isForEachPiece(setting), "number"],
  [countsNoKnownFood, "unknown"],
  [isForEachPiece, "each"],
  [isOneScoop, "each"],
];

const readAs = (reading: Reading, { figure, food }: Setting): Tag => {
  if (reading === "size") return { ...figure, kind: "size" };
  if (reading === "unknown") return { ...figure, isUnknownCount: true };
  if (reading !== "number") return { ...figure, kind: "amount", role: reading, of: food };
  const { text, start, end, sentence, clause } = figure;
  const word = text.toLowerCase();
  return /^an?$/.test(word)
    ? { kind: "word", word, lemma: word, text, start, end, sentence, clause }
    : figure;
};

/** Tells amounts of food from sizes and other numbers. */
export const placeFigures = (placed: Tag[], text: string): Tag[] => {
  const tags = [...placed];
  placed.forEach((figure, at) => {
    if (figure.kind !== "number") return;
    const setting = settingOf(tags, at, figure, text);
    tags[at] = readAs(RULES.find(([fits]) => fits(setting))?.[1] ?? "total", setting);
  });
  return tags;
};
