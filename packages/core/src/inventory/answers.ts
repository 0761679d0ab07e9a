import { changeItems, type Kitchen, type Question, questionKey, type Verdict } from "./kitchen";

export const forgetAnswer = (kitchen: Kitchen, question: Question): Kitchen => {
  const key = questionKey(question);
  return { ...kitchen, answers: kitchen.answers.filter((answer) => answer.key !== key) };
};

export const rememberAnswer = (kitchen: Kitchen, question: Question, use: boolean): Kitchen => {
  const key = questionKey(question);
  const earlier = kitchen.answers.find((answer) => answer.key === key && answer.use === use);
  const recipeIds = question.recipeIds && [
    ...new Set([...(earlier?.recipeIds ?? []), ...question.recipeIds]),
  ];
  const { answers } = forgetAnswer(kitchen, question);
  return { ...kitchen, answers: [...answers, { ...question, recipeIds, use, key }] };
};

/** The answer to "Is that enough?", or with no verdict, the taking back of it. */
export const judgeStock = (
  kitchen: Kitchen,
  id: string,
  need: string,
  verdict?: Omit<Verdict, "need">,
): Kitchen =>
  changeItems(kitchen, [id], (item) => {
    const others = (item.verdicts ?? []).filter(
      (other) => other.need !== need || (verdict && other.enough !== verdict.enough),
    );
    // A jar that still holds enough is as good as a new one, since no one knows what it held.
    const used = verdict?.enough && item.quantity === undefined ? undefined : item.used;
    return { ...item, used, verdicts: verdict ? [{ need, ...verdict }, ...others] : others };
  });
