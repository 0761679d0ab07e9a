import { type Kitchen, type Question, questionKey } from "./kitchen";

export const forgetAnswer = (kitchen: Kitchen, question: Question): Kitchen => {
  const key = questionKey(question);
  return { ...kitchen, answers: kitchen.answers.filter((answer) => answer.key !== key) };
};

export const rememberAnswer = (kitchen: Kitchen, question: Question, use: boolean): Kitchen => {
  const { answers } = forgetAnswer(kitchen, question);
  return { ...kitchen, answers: [...answers, { ...question, use, key: questionKey(question) }] };
};
