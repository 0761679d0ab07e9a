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

/** "Serve the fried rice" names the dish, and brings no rice to it. */
const onlyNamesTheDish = (move: Move, { dish }: Reading): boolean =>
  doesAny(move, "serves") &&
  wordsOf(move.text).join(" ").includes(wordsOf(dish).slice(-2).join(" "));

const stagesOf = (reading: Reading): Stage[] => {
  const stages: Stage[] = [];
  for (const move of reading.moves) {
    if (stages.length === 0 || startsAfresh(move, reading))
      stages.push({ moves: [], lines: [], isForStarch: boilsStarch(move, reading) });
    stages.at(-1)?.moves.push(move);
    if (!onlyNamesTheDish(move, reading))
      stages.at(-1)?.lines.push(...move.lines.filter(isSubstantial));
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
    onlyNamesTheDish(move, reading)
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
    ({ verb, object }) => verb.does.includes("adds") && !verb.does.includes("mixes") && !object,
  );
  return isMade || says(move.text, "broughtTogether") || (hasNoObject && move.lines.length === 0);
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

/** Noodles that are boiled late and then added, or served under something, join what was made before them. */
const fetches = ({ moves, lines, isForStarch }: Stage, earlier: Stage, reading: Reading): boolean =>
  lines.length === 0 ||
  lines.some((line) => earlier.lines.includes(line)) ||
  moves.some(
    (move) =>
      reachesBack(move, reading) ||
      (isForStarch &&
        doesAny(move, "serves", "adds", "mixes") &&
        playing(move.lines, "starch").length > 0 &&
        !onlyNamesTheDish(move, reading)),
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

/** "Simmer until the potatoes are tender" adds no potatoes, and nor does "serve your potato soup". */
export const neverAdded: Rule = (reading) => {
  const { lines, moves, linker } = reading;
  const adds = (move: Move, line: Line): boolean => {
    const until = move.tags.find((tag) => isWord(tag, "until", "till"));
    const order = until ? move.text.slice(0, until.start - move.start) : move.text;
    return (
      !onlyNamesTheDish(move, reading) &&
      (!until || linker.usedBy({ text: order }).includes(line.item))
    );
  };
  const namesakes = namesakesOf(reading);
  const idle = lines.filter((line) => {
    const named =
      namesakes.includes(line) || playsPart(line.food, "main")
        ? moves.filter((move) => move.lines.includes(line))
        : [];
    return named.length > 0 && !named.some((move) => adds(move, line));
  });
  return withoutCovered(idle, reading).map(({ item: { name } }) => ({
    kind: "unused_ingredient",
    message: `No step adds the ${name}.`,
    blocking: true,
    subject: name,
    fromStep: 0,
  }));
};
