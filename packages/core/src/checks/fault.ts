export type FaultKind =
  /** Subject: "ingredients" or "steps". */
  | "empty_section"
  /** Subject: the ingredient's name. */
  | "unused_ingredient"
  | "repeated_ingredient"
  | "implausible_amount"
  | "misplaced_tool"
  | "uncooked_food"
  | "too_short"
  | "undercooked_meat"
  /** Subject: the ingredient's name, or the thing as a step names it. */
  | "household_product"
  | "hazard"
  /** Subject: the food as the step names it. */
  | "unlisted_food"
  /** Subject: the step's text. */
  | "repeated_step"
  | "cut_off_step"
  | "chatter"
  | "unsafe_temperature"
  /** Subject: the food that the dish lacks, or the other dish's title. */
  | "wrong_dish"
  /** Subject: what the technique lacks, such as "yeast" or "oven heat". */
  | "wrong_technique";

export type Fault = {
  kind: FaultKind;
  /** For the cook, and for the model that is asked to write it again. */
  message: string;
  /** It would spoil the dish or harm the cook, so a recipe that has it is never saved. */
  blocking: boolean;
  subject?: string;
  /** The index of the first step to write again. Without one, the fault lies in the list. */
  fromStep?: number;
  /** The ingredient line to add, where there is a sure one. */
  mend?: string;
};

/** `title` is the dish that was asked for. */
export type DishContext = { title: string };
