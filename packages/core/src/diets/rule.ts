import {
  type Avoidable,
  avoidableNamed,
  capitalised,
  foldText,
  type Part,
  singular,
} from "../foods";

/** Something that a cook does not eat. */
export type Rule = {
  /** What settings store and requests carry: "vegan", "nuts", "mushrooms". */
  name: string;
  kind: "diet" | "allergen" | "food";
  /** "No nuts", "Vegan". */
  label: string;
  /** What a line that breaks it says: "Has nuts", "Not vegan". */
  flag: string;
  /** What a dish that keeps it is called: "nut-free", "vegan". */
  claim: string;
  /** Empty for a food that the tables lack, which is looked for by its name. */
  covers: readonly Part[];
  /** The ids of foods that the same request asks for: the shallots of "no onions, use shallots". */
  spares?: readonly string[];
};

export const ruleFor = ({ name, kind, covers }: Avoidable): Rule =>
  kind === "diet"
    ? {
        name,
        kind,
        covers,
        label: capitalised(name),
        flag: `Not ${name}`,
        claim: name,
      }
    : {
        name,
        kind: kind === "allergen" ? kind : "food",
        covers,
        label: `No ${name}`,
        flag: `Has ${name}`,
        claim: `${singular(name)}-free`,
      };

/** The rule that a stored name stands for. Any name makes one. */
export const ruleNamed = (name: string): Rule =>
  ruleFor(avoidableNamed(name) ?? { name: foldText(name).trim(), kind: "food", covers: [] });

const meaningOf = ({ covers, name }: Rule): string => covers.join() || name;

export const isSameRule = (one: Rule, other: Rule): boolean =>
  one.name === other.name || meaningOf(one) === meaningOf(other);

export const distinctRules = (rules: Rule[]): Rule[] =>
  rules.filter((rule, at) => rules.findIndex((other) => isSameRule(rule, other)) === at);
