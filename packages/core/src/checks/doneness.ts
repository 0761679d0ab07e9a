import type { RecipeBody } from "../schemas";
import { relink } from "../sorting";
import type { Fault } from "./fault";
import { type Doubt, findDoubts } from "./follow-meat";
import type { Meat } from "./meats";

const safeHeat = ({ metric, imperial }: Meat): string => `${metric}°C (${imperial}°F) inside`;

export const undercookedMeat = (body: RecipeBody): Fault[] =>
  findDoubts(body).map(({ item, meat, noun }) => ({
    kind: "undercooked_meat",
    message: `No step makes sure that the ${noun} reaches ${safeHeat(meat)}.`,
    blocking: false,
    subject: item.name,
  }));

const withCue = (text: string, { meat, noun, last }: Doubt): string => {
  const rest = meat.what === "Pork" ? " It needs a rest of 3 minutes." : "";
  if (!last) return `Cook the ${noun} through first, to ${safeHeat(meat)}.${rest} ${text}`;
  const check = /\bserve\b/i.test(text) ? "Before serving, check" : "Check";
  const ended = /[.!?]\W?$/.test(text) ? text : `${text}.`;
  return `${ended} ${check} that the ${noun} is cooked through, ${safeHeat(meat)}, and cook it longer if not.${rest}`;
};

/**
 * Adds the safe temperature for each `undercooked_meat` among these faults. It stands apart from
 * `mendBody` so that a change can leave the cook's own steps, with the faults they had, alone.
 */
export const addDonenessCues = (body: RecipeBody, faults: Fault[]): RecipeBody => {
  const subjects = faults.flatMap(({ kind, subject }) =>
    kind === "undercooked_meat" ? subject : [],
  );
  if (subjects.length === 0) return body;
  const doubts = findDoubts(body).filter(({ item }) => subjects.includes(item.name));
  const steps = body.steps.map((step, at) => {
    const text = doubts.reduce((whole, doubt) => {
      const sentence = doubt.last ?? doubt.first;
      const end = sentence.step === at ? whole.lastIndexOf(sentence.text) : -1;
      if (end < 0) return whole;
      return (
        whole.slice(0, end) +
        withCue(sentence.text, doubt) +
        whole.slice(end + sentence.text.length)
      );
    }, step.text);
    return text === step.text ? step : { ...step, text, asWritten: undefined };
  });
  return relink({ ...body, steps });
};
