import { isMadeThing, isWord, playsPart, says, tagsOf, wordsOf } from "../../foods";
import { type Finding, insertAt } from "../edits";
import { doesAny, isInWater, type Line, type Move, type Reading, type Rule } from "../reading";
import { namesakesOf } from "./dish";

/** What is made in one pan or bowl, before the cook starts on another. */
type Stage = { moves: Move[]; lines: Line[] };

const isSubstantial = ({ food, isWater }: Line): boolean =>
  !isWater && food?.shelf !== "spice" && !playsPart(food, "fat");

/** "Heat the oil in a wok", "Meanwhile…" and "Boil the rice" each start on something new. */
const startsAfresh = (move: Move, { heats }: Reading): boolean => {
  const heat = heats.find((each) => each.move === move);
  const inANewVessel = move.tags.some(
    (tag, at) =>
      tag.kind === "tool" &&
      move.tags.slice(Math.max(0, at - 4), at).some((each) => isWord(each, "in")) &&
      !says(move.text, "sameVessel"),
  );
  const boilsStarch =
    heat !== undefined &&
    playsPart(heat.object?.food, "starch") &&
    (isInWater(heat) || says(move.sentence.text, "byThePacket"));
  return (
    says(move.text, "elsewhere") ||
    boilsStarch ||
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
    if (stages.length === 0 || startsAfresh(move, reading)) stages.push({ moves: [], lines: [] });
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

/** Rice that is boiled and never fried with the rest, or a sauce that stays in its bowl. */
export const strandedFoods: Rule = (reading) => {
  const stages = stagesOf(reading).filter(
    ({ lines }, at, all) => lines.length > 0 || at === all.length - 1,
  );
  const namesakes = namesakesOf(reading);
  return stages.slice(0, -1).flatMap((stage, at): Finding[] => {
    const later = stages.slice(at + 1);
    const isFetched = later.some(
      ({ moves, lines }) =>
        lines.length === 0 ||
        lines.some((line) => stage.lines.includes(line)) ||
        moves.some((move) => reachesBack(move, reading)),
    );
    const line =
      stage.lines.find((each) => namesakes.includes(each)) ??
      stage.lines.find(({ food }) => playsPart(food, "main"));
    const isSide = line && !namesakes.includes(line) && playsPart(line.food, "rice");
    const last = reading.heats.at(-1);
    if (isFetched || !line || isSide || !last) return [];
    const { name } = line.item;
    // On the hob there is one place for a boiled starch: in the pan, at the end.
    const isSure =
      playsPart(line.food, "starch") &&
      stage.lines.every((each) => each === line) &&
      !stage.moves.includes(last.move) &&
      reading.heats.every(({ method }) => method !== "oven");
    const { step, end } = last.move.sentence;
    return [
      {
        kind: "unused_ingredient",
        message: `No step brings the ${name} together with the rest.`,
        blocking: namesakes.includes(line),
        subject: name,
        fromStep: (stage.moves.at(-1)?.step ?? 0) + 1,
        edits: isSure
          ? [
              insertAt(
                step,
                end,
                ` Add the cooked ${name}, and stir over the heat for 2 minutes, until hot.`,
              ),
            ]
          : undefined,
      },
    ];
  });
};
