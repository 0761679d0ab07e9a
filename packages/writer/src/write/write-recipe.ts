import { settle } from "@recipe-writer/core/checks";
import { isSameFood } from "@recipe-writer/core/choosing";
import { breachesInBody } from "@recipe-writer/core/diets";
import type { WriteEvent, WriteRequest } from "@recipe-writer/core/protocol";
import { scaleBody } from "@recipe-writer/core/scaling";
import type { RecipeBody } from "@recipe-writer/core/schemas";
import { relink } from "@recipe-writer/core/sorting";
import { breachesOnCard } from "../card-breaches";
import { type ChatModel, Overrun } from "../chat/model";
import { refuseHouseholdProduct } from "../not-food";
import { type Brief, briefOf } from "./brief";
import { ruleOnEntry, ruleOnList } from "./gate";
import { writePrompt } from "./prompt";
import { readEntries } from "./read-entries";
import {
  createPatience,
  keepsToMethod,
  ruledOut,
  type Setback,
  setbackOf,
  unsound,
} from "./setbacks";
import {
  blankSheet,
  bodyOfSheet,
  countedId,
  createDisplay,
  type Sheet,
  textOfSheet,
} from "./sheet";
import { writtenText } from "./written-body";

type Write = {
  model: ChatModel;
  brief: Brief;
  signal: AbortSignal;
  show(text: string): WriteEvent[];
  isWorthAsking(setback: Setback): boolean;
};

/** One reply, shown line by line, up to its end or to the first reason to ask again. */
async function* attempt(
  write: Write,
  earlier: Setback[],
): AsyncGenerator<WriteEvent, { sheet: Sheet; setback?: Setback }> {
  const { model, brief, signal, show, isWorthAsking } = write;
  let sheet = earlier.at(-1)?.kept ?? blankSheet(brief.servings);
  let isListJudged = sheet.steps.length > 0;
  if (earlier.length > 0) yield* show(textOfSheet(sheet));
  const entries = readEntries(model, { ...writePrompt(brief, earlier), signal }, () => {
    sheet = blankSheet(brief.servings);
    isListJudged = false;
  });
  try {
    for await (const entry of entries) {
      sheet = { ...sheet, servings: entry.servings ?? sheet.servings };
      const endsList: boolean =
        !isListJudged && entry.section !== "ingredients" && sheet.ingredients.length > 0;
      isListJudged ||= endsList;
      const ruling = ruleOnEntry(brief, sheet, entry, keepsToMethod(earlier));
      const setback = [...(endsList ? ruleOnList(brief, sheet) : []), ...ruling.setbacks].find(
        isWorthAsking,
      );
      if (setback) return { sheet, setback };
      sheet = ruling.sheet;
      yield* show(textOfSheet(sheet));
    }
    return { sheet };
  } catch (error) {
    if (!(error instanceof Overrun)) throw error;
    const failure = unsound("The recipe ran on and never finished.");
    const setback = {
      key: "overrun",
      failure,
      kept: blankSheet(brief.servings),
      advice: "Keep it short.",
    };
    return { sheet, setback: [setback].find(isWorthAsking) };
  }
}

/** A finished sheet after every sure mend, and what is still wrong with it. */
const review = (brief: Brief, sheet: Sheet): { body: RecipeBody; setbacks: Setback[] } => {
  const written = relink(bodyOfSheet(sheet, brief.title));
  const { body, faults } = settle(written, brief, countedId);
  const blank = blankSheet(brief.servings);
  const breaches = breachesInBody(brief.rules, body).map((breach) => ({
    key: `ruled out ${breach.food.toLowerCase()}`,
    failure: ruledOut(breach),
    kept: blank,
    advice: `Leave out ${breach.food}.`,
  }));
  const flaws = faults.map((fault) => {
    const kept =
      fault.fromStep === undefined
        ? blank
        : { ...sheet, steps: sheet.steps.slice(0, fault.fromStep) };
    const main = brief.plan.foods.find(({ name }) => !isSameFood(name, fault.subject ?? ""));
    // Told only that a food is unused, a small model writes the same steps again.
    const isForgotten = fault.kind === "unused_ingredient" && main;
    const advice = isForgotten ? `Add the ${fault.subject} with the ${main.name}.` : fault.message;
    return { ...setbackOf(fault, kept), advice, needsLine: true };
  });
  const isIn = ({ ingredients }: RecipeBody, food: string): boolean =>
    ingredients.some(({ name }) => isSameFood(name, food));
  // A line that no step uses is dropped as a stray, but these are what makes it this dish.
  const forgotten = brief.plan.foods
    .filter(({ name }) => isIn(written, name) && !isIn(body, name))
    .map(({ name }) => ({
      key: `forgotten ${name}`,
      kept: { ...sheet, steps: [] },
      advice: `Add the ${name} in a step.`,
    }));
  return { body, setbacks: [...breaches, ...flaws, ...forgotten] };
};

/**
 * Sends each line once it has been judged, and asks the model again from any line that fails.
 * `replace` carries the whole recipe when an earlier line has changed. `end` follows only a recipe
 * that keeps the cook's rules and holds together; otherwise this throws.
 */
export async function* writeRecipe(
  model: ChatModel,
  request: WriteRequest,
  signal: AbortSignal,
): AsyncGenerator<WriteEvent> {
  refuseHouseholdProduct(request.title);
  const brief = briefOf(request);
  const breach = breachesOnCard(brief.rules, brief).find(({ isDish }) => !isDish);
  if (breach) throw ruledOut(breach);

  const write = { model, brief, signal, show: createDisplay(), isWorthAsking: createPatience() };
  const earlier: Setback[] = [];
  let best: { body: RecipeBody; flaws: number } | undefined;
  try {
    for (;;) {
      let { sheet, setback } = yield* attempt(write, earlier);
      if (!setback) {
        const { body, setbacks } = review(brief, sheet);
        const isFit = setbacks.every(({ failure }) => !failure);
        if (isFit && setbacks.length < (best?.flaws ?? Infinity))
          best = { body, flaws: setbacks.length };
        setback = setbacks.find(write.isWorthAsking);
      }
      if (!setback) break;
      earlier.push(setback);
    }
  } catch (error) {
    // A try at polishing that goes wrong costs a fit recipe nothing.
    if (!best || signal.aborted) throw error;
  }
  if (!best) throw unsound("");
  yield* write.show(
    writtenText(brief.isServingsFixed ? scaleBody(best.body, brief.servings) : best.body),
  );
  yield { type: "end" };
}
