import { namesOwnFood, withStandIns } from "@recipe-writer/core/bases";
import { judgeIngredients, judgeLine } from "@recipe-writer/core/checks";
import { isSameFood } from "@recipe-writer/core/choosing";
import { breachesOf } from "@recipe-writer/core/diets";
import { findFoods } from "@recipe-writer/core/foods";
import { createLinker } from "@recipe-writer/core/links";
import { inMetric } from "@recipe-writer/core/scaling";
import type { Brief } from "./brief";
import type { Entry } from "./read-entries";
import { ruledOut, type Setback, setbackOf } from "./setbacks";
import { bodyOfSheet, type Sheet, withEntry } from "./sheet";
import { lineMeant, lostLines } from "./yardstick";

/** The sheet as it goes on if the model is not asked again, and the reasons to ask. */
export type Ruling = { sheet: Sheet; setbacks: Setback[] };

const breachesIn = (
  { rules, title }: Brief,
  sheet: Sheet,
  { section, text, group = "" }: Entry,
): Setback[] => {
  // A step's "flour" is the list's gluten-free flour, but an ingredient answers for itself.
  const context = [title, ...sheet.ingredients.map((line) => line.text)];
  return [
    ...breachesOf(rules, text, section === "ingredients" ? [] : context),
    ...breachesOf(rules, group, context),
  ].map((breach) => {
    const food = breach.food.toLowerCase();
    const standIn = withStandIns(food, rules);
    const hasStandIn = standIn !== food && section === "ingredients";
    return {
      key: `ruled out ${food}`,
      failure: ruledOut(breach),
      kept: sheet,
      ...(hasStandIn
        ? { advice: `Use ${standIn}.`, nextFood: standIn }
        : { advice: `Leave out ${food}.`, banned: food }),
    };
  });
};

/** Egg noodles are no leak of the example's eggs, nor turkey stock of its turkey. */
const namesItself = (food: string, text: string): boolean =>
  findFoods(text).some(
    ({ name, shelf }) =>
      namesOwnFood({ own: [food] }, name) && shelf === findFoods(food).at(-1)?.shelf,
  );

const leaksIn = ({ unwanted }: Brief, sheet: Sheet, { section, text }: Entry): Setback[] =>
  unwanted
    .filter((food) => section !== "tools" && namesItself(food, text))
    .map((food) => ({
      key: `leak ${food}`,
      kept: sheet,
      advice: `Leave out ${food}.`,
      banned: food,
      needsLine: section === "steps",
    }));

/** A line that kept one of the example's foods meant the one that stands in for it. */
const recast = ({ plan, unwanted, outline }: Brief, { section, text }: Entry): string =>
  findFoods(text).reduceRight((rest, { name, start, end }) => {
    const own = unwanted.find((food) => namesItself(food, name));
    const meant = own && plan.parts.get(own)?.name.toLowerCase();
    if (!meant || namesOwnFood({ own: [meant] }, text)) return rest;
    return section === "steps"
      ? rest.slice(0, start) + meant + rest.slice(end)
      : (outline.find((line) => namesItself(meant, line)) ?? rest);
  }, text);

const ruleOnLine = (brief: Brief, sheet: Sheet, entry: Entry): Ruling => {
  const unwanted = [...breachesIn(brief, sheet, entry), ...leaksIn(brief, sheet, entry)];
  if (unwanted.length > 0) return { sheet, setbacks: unwanted };
  const judged = judgeLine(bodyOfSheet(sheet, brief.title), entry, brief);
  if (judged.verdict === "drop") return { sheet, setbacks: [] };
  const mended =
    judged.verdict === "mend"
      ? { ...entry, text: judged.text, section: judged.section ?? entry.section }
      : entry;
  const setbacks =
    judged.verdict === "again" ? [{ ...setbackOf(judged.fault, sheet), needsLine: true }] : [];
  return { sheet: withEntry(sheet, mended), setbacks };
};

/** Judges a line as it ends, before anyone sees it. */
export const ruleOnEntry = (
  brief: Brief,
  sheet: Sheet,
  written: Entry,
  isHeldToMethod: boolean,
): Ruling => {
  const text = brief.units === "metric" ? inMetric(written.text) : written.text;
  const entry = { ...written, text: recast(brief, { ...written, text }) };
  const meant = isHeldToMethod && lineMeant(brief, sheet, entry);
  if (!meant) return ruleOnLine(brief, sheet, entry);
  const { sheet: kept, setbacks } = ruleOnLine(brief, sheet, { ...entry, text: meant });
  // The model goes on from the mended line, or it would repeat its slip or make up for it.
  const isLast = kept.steps.length === brief.method.length;
  const goOn = isLast ? [] : [{ key: `meant ${meant}`, kept, isMend: true }];
  return { sheet: kept, setbacks: [...setbacks, ...goOn] };
};

/** Judges the list of ingredients once it is whole, before any step is written from it. */
export const ruleOnList = (brief: Brief, sheet: Sheet): Setback[] => {
  const body = bodyOfSheet(sheet, brief.title);
  const linker = createLinker(body.ingredients);
  const isListed = (name: string): boolean =>
    linker.meaning({ name }).length > 0 ||
    body.ingredients.some((line) => isSameFood(line.name, name));
  const kept = { ...sheet, tools: [] };
  const lost = lostLines(brief, sheet, isListed).map((text) => ({ text }));
  return [
    ...(lost.length > 0
      ? [{ key: "lost lines", kept: { ...kept, ingredients: [...kept.ingredients, ...lost] } }]
      : []),
    ...brief.plan.uses
      .filter((food) => !isListed(food))
      .map((food) => ({
        key: `missing ${food}`,
        kept,
        advice: `List the ${food} too.`,
        nextFood: food,
      })),
    ...judgeIngredients(body, brief).map((fault) => {
      const mend = fault.mend && withStandIns(fault.mend, brief.rules);
      if (!mend || breachesOf(brief.rules, mend).length > 0)
        return { ...setbackOf(fault, kept), needsLine: true };
      // The model is asked on only so that its steps use the new line.
      return { key: `mend ${mend}`, kept: withEntry(kept, { section: "ingredients", text: mend }) };
    }),
  ];
};
