import { isAnimal, isMadeThing, isWord, playsPart, says, tagsOf, wordsOf } from "../../foods";
import { type Edit, type Finding, insertAt } from "../edits";
import { doesAny, type Line, type Move, playing, type Reading, type Rule } from "../reading";
import { namesakesOf } from "./dish";
import { withoutCovered } from "./other-names";

/** What is made in one pan or bowl, before the cook starts on another. */
type Stage = { moves: Move[]; lines: Line[]; isForStarch: boolean };

const isSubstantial = ({ food, isWater }: Line): boolean =>
  !isWater && food?.shelf !== "spice" && !playsPart(food, "fat");

const boilsStarch = (move: Move, { heats }: Reading): boolean =>
  heats.some(
    (heat) => heat.move === move && playsPart(heat.object?.food, "starch") && heat.method !== "fry",
  );

/** "Heat the oil in a wok", "Meanwhile…" and "Boil the rice" each start on something new. */
const startsAfresh = (move: Move, reading: Reading): boolean => {
  const inANewVessel = move.tags.some(
    (tag, at) =>
      tag.kind === "tool" &&
      move.tags.slice(Math.max(0, at - 4), at).some((each) => isWord(each, "in")) &&
      !says(move.text, "sameVessel"),
  );
  return (
    says(move.text, "elsewhere") ||
    boilsStarch(move, reading) ||
    (inANewVessel && move.lines.length > 0 && !doesAny(move, "removes", "serves", "shapes"))
  );
};

/** A move without the dish's own name: "Serve the fried rice" brings no rice to it. */
const besidesTheDish = (move: Move, { dish }: Reading): string | undefined => {
  const ending = wordsOf(dish).slice(-2).join(" ");
  const said = wordsOf(move.text).join(" ");
  const at = said.indexOf(ending);
  if (at < 0 || !doesAny(move, "serves")) return undefined;
  return (
    said.slice(0, at).replace(/(.*)\b(?:the|your|this) .*/, "$1") + said.slice(at + ending.length)
  );
};

/** The lines that a move acts on. "Until the potatoes are tender" adds no potatoes. */
const linesActedOn = (move: Move, reading: Reading): Line[] => {
  const until = move.tags.find((tag) => isWord(tag, "until", "till"));
  const text =
    besidesTheDish(move, reading) ??
    (until &&
      move.text.slice(0, until.start - move.start) +
        (move.text.slice(until.end - move.start).split(/\bthen\b/)[1] ?? ""));
  const items = text === undefined ? undefined : reading.linker.usedBy({ text });
  return move.lines.filter(({ item }) => items?.includes(item) ?? true);
};

const stagesOf = (reading: Reading): Stage[] => {
  const stages: Stage[] = [];
  for (const move of reading.moves) {
    if (stages.length === 0 || startsAfresh(move, reading))
      stages.push({ moves: [], lines: [], isForStarch: boilsStarch(move, reading) });
    stages.at(-1)?.moves.push(move);
    stages.at(-1)?.lines.push(...linesActedOn(move, reading).filter(isSubstantial));
  }
  return stages;
};

/** "Add the sauce", "toss together" and "pour over" fetch what was made before, whatever it was. */
const reachesBack = (move: Move, reading: Reading): boolean => {
  if (
    !doesAny(
      move,
      "adds",
      "mixes",
      "serves",
      "tops",
      "coats",
      "portions",
      "heats",
      "removes",
      "shapes",
    ) ||
    besidesTheDish(move, reading) !== undefined
  )
    return false;
  const isMade = move.tags.some(
    (tag, at) =>
      (tag.kind === "word" || (tag.kind === "food" && reading.linker.meaning(tag).length === 0)) &&
      wordsOf(tag.text).some(
        (word) => isMadeThing(word) || says(word, "everything") || says(word, "theMeat"),
      ) &&
      !move.tags
        .slice(0, at)
        .some(
          (each) =>
            isWord(each, "until") ||
            (each.kind === "food" &&
              each.end + 1 === tag.start &&
              reading.linker.meaning(each).length > 0),
        ),
  );
  const hasNoObject = tagsOf(move.tags, "verb").some(
    ({ verb, object }) =>
      verb.does.some((each) => each === "adds" || each === "tops" || each === "coats") &&
      !verb.does.includes("mixes") &&
      !object,
  );
  return (
    isMade ||
    says(move.text, "broughtTogether") ||
    says(move.text, "keptAside") ||
    (hasNoObject && move.lines.length === 0)
  );
};

/** On the hob, a forgotten part has one place: in the pan, at the end. */
const addedLast = (text: string, after: Move[], { heats }: Reading): Edit[] | undefined => {
  const last = heats.at(-1)?.move;
  if (
    !last ||
    after.includes(last) ||
    heats.some(({ method }) => method === "oven" || method === "grill")
  )
    return undefined;
  return [insertAt(last.step, last.sentence.end, ` ${text}`)];
};

const stranded = (
  { item: { name } }: Line,
  more: Pick<Finding, "blocking" | "fromStep" | "edits">,
): Finding[] => [
  {
    kind: "unused_ingredient",
    message: `No step brings the ${name} together with the rest.`,
    subject: name,
    ...more,
  },
];

/** "The sauce" is never the noodles. They have to be drained, or tossed with everything. */
const fetchesStarch = (move: Move): boolean =>
  (doesAny(move, "drains") && move.lines.length === 0) ||
  says(move.text, "broughtTogether") ||
  says(move.text, "allOfIt");

/** Noodles that are boiled late and then added, or served under something, join what was made before them. So does a side. */
const fetches = ({ moves, lines, isForStarch }: Stage, earlier: Stage, reading: Reading): boolean =>
  lines.length === 0 ||
  lines.some((line) => earlier.lines.includes(line)) ||
  (reading.sides !== "" && moves.some((move) => doesAny(move, "serves"))) ||
  moves.some(
    (move) =>
      (earlier.isForStarch && earlier.lines.every(({ food }) => playsPart(food, "starch"))
        ? fetchesStarch(move)
        : reachesBack(move, reading)) ||
      (isForStarch &&
        doesAny(move, "serves", "adds", "mixes") &&
        playing(linesActedOn(move, reading), "starch").length > 0),
  );

/** Rice that is boiled and never fried with the rest, or a sauce that stays in its bowl. */
export const strandedFoods: Rule = (reading) => {
  const stages = stagesOf(reading).filter(
    ({ lines }, at, all) => lines.length > 0 || at === all.length - 1,
  );
  const namesakes = namesakesOf(reading);
  return stages.slice(0, -1).flatMap((stage, at): Finding[] => {
    const { moves, lines } = stage;
    const isSauce =
      lines.length > 1 &&
      lines.every(({ food }) => food?.shelf === "pantry" || playsPart(food, "inASauce")) &&
      !reading.heats.some(({ move }) => moves.includes(move));
    const line =
      lines.find((each) => namesakes.includes(each)) ??
      playing(lines, "main").find(({ risk }) => risk !== "egg") ??
      (isSauce ? lines[0] : undefined);
    const isSide = line && !namesakes.includes(line) && playsPart(line.food, "rice");
    if (!line || isSide || stages.slice(at + 1).some((later) => fetches(later, stage, reading)))
      return [];
    const isStarch = playsPart(line.food, "starch") && lines.every((each) => each === line);
    const text = isSauce
      ? `Stir in the ${line.item.name} mixture, and cook for 1 minute.`
      : `Add the cooked ${line.item.name}, and stir over the heat for 2 minutes, until hot.`;
    return stranded(line, {
      blocking: namesakes.includes(line),
      fromStep: (moves.at(-1)?.step ?? 0) + 1,
      edits: isSauce || isStarch ? addedLast(text, moves, reading) : undefined,
    });
  });
};

/** Beef that is browned and set aside, and never put back. */
export const forgottenMeat: Rule = (reading) =>
  playing(reading.lines, "main").flatMap((line) => {
    const { isLeftOut, heats, named } = reading.journeyOf(line);
    const last = [named.at(-1), heats.at(-1)?.move].map((move) => (move ? move.place : 0));
    const since = reading.moves.slice(Math.max(...last) + 1);
    if (
      !line.food ||
      !isAnimal(line.food) ||
      !isLeftOut ||
      heats.length === 0 ||
      since.some((move) => reachesBack(move, reading))
    )
      return [];
    const text = `Return the ${line.item.name} to the pan, and heat through for 2 minutes.`;
    return stranded(line, {
      blocking: namesakesOf(reading).includes(line),
      fromStep: since[0]?.step,
      edits: addedLast(
        text,
        heats.map(({ move }) => move),
        reading,
      ),
    });
  });

/** A main food that the steps only speak of. */
export const neverAdded: Rule = (reading) => {
  const { lines, moves } = reading;
  const namesakes = namesakesOf(reading);
  const added = new Set(moves.flatMap((move) => linesActedOn(move, reading)));
  const named = new Set(moves.flatMap((move) => move.lines));
  const idle = lines.filter(
    (line) =>
      named.has(line) &&
      !added.has(line) &&
      (namesakes.includes(line) || playsPart(line.food, "main")),
  );
  return withoutCovered(idle, reading).map(({ item: { name } }) => ({
    kind: "unused_ingredient",
    message: `No step adds the ${name}.`,
    blocking: true,
    subject: name,
    fromStep: 0,
  }));
};

/** Noodles that are already in the wok cannot also be what it is served over. */
export const servedTwice: Rule = (reading) =>
  playing(reading.lines, "starch").flatMap((line): Finding[] => {
    const { named } = reading.journeyOf(line);
    const last = named.at(-1);
    const boiled = named.findIndex((move) => boilsStarch(move, reading));
    const isMixedIn =
      boiled >= 0 &&
      named
        .slice(boiled + 1, -1)
        .some((move) => doesAny(move, "adds", "mixes") && says(move.text, "mixedIn"));
    const under = last?.tags.find((tag) => isWord(tag, "over", "on", "with"));
    const food =
      last && tagsOf(last.tags, "food").find(({ start }) => under && start > under.start);
    if (
      !last ||
      !isMixedIn ||
      !under ||
      !food ||
      !doesAny(last, "serves") ||
      last.lines.length > 1 ||
      !playsPart(food.food, "starch") ||
      food !== last.tags.at(-1)
    )
      return [];
    const { step } = last;
    const { name } = line.item;
    return [
      {
        kind: "wrong_technique",
        message: `The ${name} went into the pan before step ${step + 1}.`,
        blocking: false,
        subject: name,
        fromStep: step,
        edits: [{ kind: "splice", step, start: under.start - 1, end: food.end, text: "" }],
      },
    ];
  });
