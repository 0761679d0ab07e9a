import {
  CUT_TIMES,
  cooks,
  dishSays,
  findWording,
  type HeatTag,
  isAnimal,
  isPlural,
  isWord,
  type Phrase,
  playsPart,
  SAFE_HEATS,
  type SafeHeat,
  says,
  type Tag,
  tagsOf,
} from "../../foods";
import { type Edit, type Finding, insertAt } from "../edits";
import {
  doesAny,
  isInWater,
  type Line,
  type Move,
  type Passage,
  type Reading,
  type Rule,
  timedMinutes,
} from "../reading";
import { cutOfLine } from "./cooking-time";

type Meat = Line & { safe: SafeHeat; line: Line };

const BODY_CELSIUS = 35;
const BOILING_CELSIUS = 100;
/** Any heat for this long cooks a piece through. */
const SURE_MINUTES = 120;

/** The raw meats that are not safe to eat rare, strictest first. */
const meatsOf = ({ lines, dish }: Reading): Meat[] =>
  [...SAFE_HEATS].flatMap(([risk, safe]) =>
    lines
      .filter((line) => line.risk === risk && (risk === "poultry" || !dishSays(dish, "rawFlesh")))
      .map((line) => ({ ...line, safe, line })),
  );

/** The meat that a sentence is about. One that names no flesh is about the recipe's own. */
const meatIn = (sentence: Passage, meats: Meat[]): Meat | undefined =>
  meats.find(({ line }) => sentence.lines.includes(line)) ??
  (sentence.lines.some(({ food }) => food && isAnimal(food)) ? undefined : meats[0]);

/** A probe's reading. Cooked meat is never 100 °C inside, so a bare figure above that is Fahrenheit. */
type Probe = { tag: HeatTag; celsius: number; isFahrenheit: boolean; isInside: boolean };

const probesIn = (move: Move): Probe[] =>
  tagsOf(move.tags, "heat").flatMap((tag) => {
    const [lowest = 0] = tag.degrees;
    const isFahrenheit = tag.scale ? tag.scale === "imperial" : lowest >= BOILING_CELSIUS;
    const celsius = isFahrenheit ? Math.round((lowest - 32) / 1.8) : lowest;
    if (tag.scale === "gas" || celsius < BODY_CELSIUS || celsius >= BOILING_CELSIUS) return [];
    const before = move.text.slice(0, tag.start - move.start);
    const foods = tagsOf(move.tags, "food").filter(({ start }) => start < tag.start);
    const isOfAnother =
      (foods.length > 0 && !foods.some(({ food }) => isAnimal(food))) ||
      says(before, "otherHeat") ||
      doesAny(move, "cools", "stores");
    const isSaidInside = says(move.sentence.text, "inside");
    const isTarget = says(before, "reading") || isWord(move.tags[move.tags.indexOf(tag) - 1], "to");
    if (isOfAnother && !isSaidInside) return [];
    return { tag, celsius, isFahrenheit, isInside: isSaidInside || isTarget };
  });

/** A reading on a probe has one safe value. An oven that is too cool has no such mend. */
export const unsafeHeats: Rule = (reading) => {
  const meats = meatsOf(reading);
  return reading.moves.flatMap((move) => {
    const meat = meatIn(move.sentence, meats);
    if (!meat) return [];
    const { step } = move;
    const cooksIt =
      move.lines.includes(meat.line) && reading.heats.some((heat) => heat.move === move);
    return probesIn(move)
      .filter(({ celsius, isInside }) => celsius < meat.safe.celsius && (isInside || cooksIt))
      .map(({ tag: { start, end, text: said }, isFahrenheit, isInside }): Finding => {
        const text = isFahrenheit ? `${meat.safe.fahrenheit}°F` : `${meat.safe.celsius}°C`;
        return {
          kind: "unsafe_temperature",
          message: `${meat.safe.what} must reach ${text} inside, but step ${step + 1} says ${said}.`,
          blocking: true,
          subject: reading.body.steps[step]?.text,
          fromStep: step,
          edits: isInside ? [{ kind: "splice", step, start, end, text }] : undefined,
        };
      });
  });
};

const LINKS = ["for", "to", "until", "till", "and", "but", "so", "or", "when", "while"];

/** Cuts "for medium-rare" or ", still pink in the middle" from its sentence, or all of one that says no more. */
const without = (sentence: Passage, phrase: Phrase): Edit => {
  const { step, tags } = sentence;
  const at = tags.findIndex(({ end }) => end > sentence.start + phrase.start);
  const clause = tags.filter((tag) => tag.clause === tags[at]?.clause);
  const isKept = (tag: Tag): boolean =>
    tag.kind === "time" ||
    tag.kind === "heat" ||
    (tag.kind === "verb" &&
      tag.form === "base" &&
      (cooks(tag.verb) || tag.verb.does.includes("serves")));
  const lead = clause.filter(({ end }) => end <= sentence.start + phrase.start);
  const first =
    lead.findLast(
      (tag) =>
        isWord(tag, ...LINKS) && lead.slice(lead.indexOf(tag)).every((each) => !isKept(each)),
    ) ?? (lead.some(isKept) ? tags[at] : clause[0]);
  const tail = clause.filter(({ start }) => start >= sentence.start + phrase.end);
  const end = tail.some(isKept)
    ? sentence.start + phrase.end
    : (clause.at(-1)?.end ?? sentence.end);
  const previous = first && tags[tags.indexOf(first) - 1];
  if (!previous)
    return {
      kind: "splice",
      step,
      start: Math.max(0, sentence.start - 1),
      end: sentence.end,
      text: "",
    };
  // A bracket goes with its words only when both of its ends do.
  const cut = sentence.text.slice(previous.end - sentence.start, end - sentence.start);
  const isClosed = sentence.text[end - sentence.start] === ")";
  const kept =
    cut.includes(")") && !cut.includes("(") ? ")" : cut.includes("(") && !isClosed ? " (" : "";
  return {
    kind: "splice",
    step,
    start: previous.end,
    end: end + Number(cut.includes("(") && isClosed),
    text: kept,
  };
};

/** A safe temperature never stands beside words that contradict it. Pork may keep a blush. */
export const servedRare: Rule = (reading) => {
  const meats = meatsOf(reading);
  return reading.sentences.flatMap((sentence) => {
    const meat = meatIn(sentence, meats);
    const namesOnlyOthers =
      sentence.lines.length > 0 && !sentence.lines.some((line) => line === meat?.line);
    if (!meat || (namesOnlyOthers && !says(sentence.text, "middle"))) return [];
    const { text, step } = sentence;
    const isCookedOn = reading
      .journeyOf(meat.line)
      .heats.some(
        ({ move }) => move.step > step || (move.step === step && move.start >= sentence.end),
      );
    const isDenied = ({ start, end }: Phrase): boolean =>
      says(
        text
          .slice(0, start)
          .split(/[,;]| but | and /)
          .at(-1) ?? "",
        "denial",
      ) || says(text.slice(end), "gone");
    const pink = meat.risk === "pork" || isCookedOn ? [] : findWording(text, "pink");
    const isFood = ({ end }: Phrase): boolean =>
      tagsOf(sentence.tags, "food").some(
        (tag) =>
          tag.start < sentence.start + end &&
          sentence.start + end <= tag.end + 1 &&
          tag.end > sentence.start + end,
      );
    return [...findWording(text, "rare"), ...pink]
      .filter((phrase) => !isDenied(phrase) && !isFood(phrase))
      .slice(0, 1)
      .map(
        (phrase): Finding => ({
          kind: "unsafe_temperature",
          message: `${meat.safe.what} must be cooked through, but step ${step + 1} says "${phrase.text}".`,
          blocking: true,
          subject: reading.body.steps[step]?.text,
          fromStep: step,
          edits: [without(sentence, phrase)],
        }),
      );
  });
};

const isShownDone = ({ line, safe }: Meat, reading: Reading): boolean => {
  const { named, heats } = reading.journeyOf(line);
  const about = new Set(
    [...named, ...heats.map(({ move }) => move)].map(({ sentence }) => sentence),
  );
  const moves = reading.moves.filter(
    ({ sentence }) =>
      about.has(sentence) ||
      (says(sentence.text, "inside") &&
        ((sentence.lines.length === 0 && sentence.step >= (heats[0]?.move.step ?? 0)) ||
          about.has(reading.sentences[reading.sentences.indexOf(sentence) - 1] ?? sentence))),
  );
  if (moves.flatMap(probesIn).some(({ celsius, isInside }) => isInside && celsius >= safe.celsius))
    return true;
  const cut = cutOfLine(line, reading);
  const simmered = timedMinutes(
    heats.filter(
      (heat) => isInWater(heat) || (heat.isWet && says(heat.move.sentence.text, "covered")),
    ),
  );
  if (simmered >= (cut === "whole" ? CUT_TIMES.whole[1] : safe.simmered)) return true;
  if (cut === "whole") return false;
  const saysDone = ({ text }: Passage): boolean =>
    findWording(text, "done").some(
      ({ start }) => !says(text.slice(Math.max(0, start - 16), start), "notYet"),
    );
  const minutes = timedMinutes(heats);
  // "Two minutes, until cooked through" leaves the cook to trust the clock.
  return (
    minutes >= SURE_MINUTES ||
    ([...about].some(saysDone) && (minutes === 0 || minutes >= CUT_TIMES[cut][0]))
  );
};

/** The sentence that ends the longest spell of cooking: not the browning before it, nor a toss in the sauce after. */
const mainCooking = (line: Line, reading: Reading): Passage | undefined => {
  const { heats, possibleHeats } = reading.journeyOf(line);
  const own = heats.filter(
    ({ method, object }) => method !== "warm" && !playsPart(object?.food, "egg"),
  );
  const longest = Math.max(...own.map(({ minutes = 0 }) => minutes));
  const [main, ...later] = own.slice(own.findLastIndex(({ minutes = 0 }) => minutes === longest));
  const joined = later.findIndex(
    ({ move }) =>
      move.sentence.lines.some((other) => other !== line) || doesAny(move.sentence, "serves"),
  );
  return (later.slice(0, joined < 0 ? undefined : joined).at(-1) ?? main ?? possibleHeats.at(-1))
    ?.move.sentence;
};

/** What the steps call a meat: "the chicken", where the list has "free-range chicken thighs". */
const nounFor = ({ item, line }: Meat, { linker, journeyOf }: Reading): string =>
  journeyOf(line)
    .named.flatMap(({ tags }) => tagsOf(tags, "food"))
    .findLast((tag) => isAnimal(tag.food) && linker.meaning(tag).includes(item))
    ?.name.toLowerCase() ?? item.name;

const cueFor = ({ safe, risk }: Meat, noun: string, sentence: Passage): string => {
  const [is, it] = isPlural(noun) ? ["are", "them"] : ["is", "it"];
  const check = says(sentence.text, "served") ? "Before serving, check" : "Check";
  const stop = /[.!?]\W?$/.test(sentence.text) ? "" : ".";
  const rest = risk === "pork" ? " Allow a rest of 3 minutes." : "";
  return `${stop} ${check} that the ${noun} ${is} cooked through, ${safe.celsius}°C (${safe.fahrenheit}°F) inside, and cook ${it} longer if not.${rest}`;
};

/** The safe temperature follows the sentence that last cooks the meat. Meats that are cooked together share it. */
export const missingCues: Rule = (reading) => {
  const cued = new Map<Passage, SafeHeat>();
  return meatsOf(reading).flatMap((meat): Finding[] => {
    const last = mainCooking(meat.line, reading);
    if (!last || cued.get(last) === meat.safe || isShownDone(meat, reading)) return [];
    cued.set(last, meat.safe);
    const { name } = meat.item;
    return [
      {
        kind: "undercooked_meat",
        message: `No step makes sure that the ${name} gets to ${meat.safe.celsius}°C inside.`,
        blocking: false,
        subject: name,
        fromStep: last.step,
        edits: [insertAt(last.step, last.end, cueFor(meat, nounFor(meat, reading), last))],
      },
    ];
  });
};
