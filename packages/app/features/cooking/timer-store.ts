import { runningTimerSchema } from "@recipe-writer/core/schemas";
import { atom } from "jotai";
import { z } from "zod";
import { storedAtom } from "../../atoms/stored-atom";

/** It carries its own words, so that it can ring without opening the recipe's file. */
const cookTimerSchema = runningTimerSchema.extend({
  recipeTitle: z.string(),
  stepNumber: z.int(),
  label: z.string(),
  /** Which of the step's timers it is, since a step can say "5 min" twice. */
  place: z.int(),
});

export type CookTimer = z.infer<typeof cookTimerSchema>;

/** A timer stays here after it ends, until the cook has seen that it did. */
export const timersAtom = storedAtom<CookTimer[]>({
  key: "timers",
  version: 1,
  schema: z.array(cookTimerSchema),
  initial: [],
});

export const warnedOfNoAlarmsAtom = storedAtom({
  key: "timer-warning",
  version: 1,
  schema: z.boolean(),
  initial: false,
});

export const showsNoAlarmsAtom = atom(false);

export const endOf = ({ endsAt }: CookTimer): number => Date.parse(endsAt);

export const stepHref = ({ recipeId, stepNumber }: CookTimer): `/cook/${string}` =>
  `/cook/${recipeId}?step=${stepNumber}`;

export const describeTimer = ({ label, stepNumber }: CookTimer): string =>
  `${label}, step ${stepNumber}`;
