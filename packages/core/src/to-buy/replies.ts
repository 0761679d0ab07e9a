import {
  forgetAnswer,
  judgeStock,
  type Kitchen,
  markNeeded,
  markStillGood,
  rememberAnswer,
} from "../inventory";
import type { Kin } from "./finder";
import type { Row } from "./rows";

/** The cook's Yes or No to the question on a row. */
export const answer = (
  kitchen: Kitchen,
  row: Row & { status: "ask" },
  yes: boolean,
  now: string,
): Kitchen => {
  const { doubt, key, amounts } = row;
  const { id } = doubt.item;
  if (doubt.about === "kin") return rememberAnswer(kitchen, doubt.standIn, yes);
  if (doubt.about === "amount") return judgeStock(kitchen, id, key, { amounts, enough: yes });
  return yes ? markStillGood(kitchen, [id], now) : markNeeded(kitchen, [id], true);
};

/** A Yes that the cook gave becomes a question again, and one given in advance becomes a No. */
export const stopUsing = (kitchen: Kitchen, { standIn, isSettled }: Kin): Kitchen =>
  isSettled ? rememberAnswer(kitchen, standIn, false) : forgetAnswer(kitchen, standIn);
