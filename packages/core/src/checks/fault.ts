export type FaultKind =
  /** Subject: "ingredients", "tools" or "steps". */
  | "empty_section"
  /** Subject: the ingredient's name. */
  | "unused_ingredient"
  | "repeated_ingredient"
  | "implausible_amount"
  | "undercooked_meat"
  /** Subject: the ingredient's name, or the product as a step names it. */
  | "household_product"
  /** Subject: the food as the step names it. */
  | "unlisted_food"
  /** Subject: the step's text. */
  | "repeated_step"
  | "cut_off_step"
  | "unsafe_temperature"
  /** Subject: the food that the dish lacks, or the other dish's title. */
  | "wrong_dish";

export type Fault = {
  kind: FaultKind;
  /** One sentence, for the cook and for the model that is asked to repair it. */
  message: string;
  /** A blocking fault that survives its repair refuses the recipe. */
  blocking: boolean;
  subject?: string;
  /** The index of the first step to write again. Without one, the fault lies in the list. */
  fromStep?: number;
  /** The ingredient line that puts it right, where there is a sure one. */
  mend?: string;
};

/** `title` is the dish that was asked for. */
export type DishContext = { title: string };
