import { keyOf } from "../vocabulary";
import { lineageOf, namesIn } from "./attribute";
import { isContent, type Part, UNKNOWN, withDependents, withImplied } from "./contents";
import { type Known, knownAs, knownFor, knownNamed } from "./lexicon";
import { STAND_INS } from "./tables/stand-ins";

/** What a food has in it. */
export type Makeup = {
  /** Itself, what it is a kind of, and all that it is usually made with. */
  parts: Set<Part>;
  /** The contents that its very name says: no "nut-free" before "peanut sauce" takes those away. */
  named: Set<Part>;
};

export const partNamed = (name: string): Part =>
  isContent(name) || name === UNKNOWN ? name : knownNamed(name).id;

export const kinOf = ({ id, food }: Known): Part[] =>
  food ? lineageOf(food).map((above) => above.id) : [id];

/** The foods within a name of several words, longest first: "walnut" and "oil". */
export const foodsWithin = (name: string, whole: Known): Known[] => {
  const words = name.split(" ").map(keyOf);
  const within: Known[] = [];
  for (let from = 0; from < words.length; from++) {
    for (let to = words.length; to > from; to--) {
      const known = to - from < words.length ? knownAs(words.slice(from, to)) : undefined;
      if (!known || known.isDish || known.food?.shelf === "tool") continue;
      if (known !== whole) within.push(known);
      from = to - 1;
      break;
    }
  }
  return within;
};

const REPLACED: Record<(typeof STAND_INS)[number]["replaces"], Part[]> = {
  dairy: ["#milk"],
  egg: ["#egg"],
  gluten: ["#gluten"],
  meat: ["#meat", "#gelatine"],
  rennet: ["#rennet"],
};

type StandIn = { first: Set<Part>; second: Set<Part>; replaced: Part[] };

let standIns: StandIn[] | undefined;

const idsIn = (list: string): Set<Part> => new Set(namesIn(list).map(partNamed));

/** What `first` takes the place of in `second`: the milk of oat milk. */
export const replacedBy = (first: Known, second: Known): Part[] => {
  standIns ??= STAND_INS.map((row) => ({
    first: idsIn(row.first),
    second: idsIn(row.second),
    replaced: REPLACED[row.replaces].flatMap(withDependents),
  }));
  const kin = kinOf(first);
  return standIns
    .filter((row) => row.second.has(second.id) && kin.some((id) => row.first.has(id)))
    .flatMap(({ replaced }) => replaced);
};

/** Whether a food is one of these contents in itself, as butter is milk and custard is not. */
const isOneOf = (id: Part, contents: Part[]): boolean => {
  const known = knownAs([id]);
  const kin = known?.food ? lineageOf(known.food).map(knownFor) : [known];
  const row = kin.find((each) => each?.madeWith)?.madeWith ?? [];
  return row
    .filter(isContent)
    .flatMap(withImplied)
    .some((content) => contents.includes(content));
};

/** Parts less some, and less the foods that brought those in. */
export const partsWithout = (parts: ReadonlySet<Part>, gone: Part[]): Set<Part> =>
  new Set([...parts].filter((part) => !gone.includes(part) && !isOneOf(part, gone)));

const addAll = (to: Set<Part>, parts: Iterable<Part>): void => {
  for (const part of parts) to.add(part);
};

const fillFromRow = ({ parts, named }: Makeup, known: Known, madeWith: string[]): void => {
  for (const name of madeWith) {
    if (isContent(name)) addAll(named, withImplied(name));
    else if (name === UNKNOWN) parts.add(name);
    else if (knownNamed(name) !== known) addAll(parts, makeupOf(knownNamed(name)).parts);
  }
  addAll(parts, named);
  const said = foodsWithin(known.names[0] ?? "", known).flatMap(({ madeWith = [] }) => madeWith);
  for (const part of said.filter(isContent).flatMap(withImplied)) {
    if (parts.has(part)) named.add(part);
  }
};

const fillFromKin = (makeup: Makeup, known: Known): void => {
  const above = [...(known.food?.parents ?? []), ...(known.food?.wholes ?? [])].map(knownFor);
  const spellings = known.names.map((name) => foodsWithin(name, known));
  const [usual = []] = spellings;
  for (const source of [...above, ...spellings.flat()]) {
    const { parts, named } = makeupOf(source);
    // Coriander is also "Chinese parsley" and has no parsley, and apple sauce is no unknown sauce.
    const passesOn = (part: Part): boolean =>
      above.includes(source) || isContent(part) || (usual.includes(source) && part !== UNKNOWN);
    addAll(makeup.parts, [...parts].filter(passesOn));
    addAll(makeup.named, named);
  }
  for (const [first, second, ...more] of spellings) {
    const replaced = first && second && more.length === 0 ? replacedBy(first, second) : [];
    if (!first || replaced.length === 0) continue;
    const own = makeupOf(first);
    makeup.parts = new Set([known.id, ...partsWithout(makeup.parts, replaced), ...own.parts]);
    makeup.named = new Set(own.named);
  }
};

const makeups = new Map<Known, Makeup>();
const beingFilled = new Set<Known>();

/**
 * A food's own row says what is in it. With no row, it has what its parents have and what the words
 * of its name have, so that a new entry errs towards caution: "walnut oil" needs no row.
 */
export const makeupOf = (known: Known): Makeup => {
  const done = makeups.get(known);
  if (done) return done;
  if (beingFilled.has(known)) throw new Error(`"${known.id}" is made with itself`);
  beingFilled.add(known);
  const makeup: Makeup = { parts: new Set(kinOf(known)), named: new Set() };
  if (known.madeWith) fillFromRow(makeup, known, known.madeWith);
  else if (known.food?.shelf !== "tool") fillFromKin(makeup, known);
  beingFilled.delete(known);
  makeups.set(known, makeup);
  return makeup;
};
