import { type Rule, rulesNamed } from "@recipe-writer/core/diets";
import { atom, useAtomValue } from "jotai";
import { settingsAtom } from "../../atoms/settings";

const NONE: string[] = [];

const namesAtom = atom((get) => get(settingsAtom).rules ?? NONE);
const rulesAtom = atom((get) => rulesNamed(get(namesAtom)));

/** "We don't eat", as Settings stores it and a request carries it. */
export const useSavedRuleNames = (): string[] => useAtomValue(namesAtom);

export const useSavedRules = (): Rule[] => useAtomValue(rulesAtom);
