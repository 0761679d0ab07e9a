import { foodAttribute } from "../attributes/attribute";
import type { Food } from "../vocabulary";

/** What is put on the table beside a dish for four: as it comes, stirred with its flavourings, or thinned too. */
export type Condiment = { amount: string; served: "plain" | "stirred" | "thinned" };

export const condimentOf: (food: Food) => Condiment | undefined = foodAttribute<Condiment>([
  [{ amount: "150 g", served: "stirred" }, "yogurt, sour cream, creme fraiche"],
  [{ amount: "6 tbsp", served: "stirred" }, "mayonnaise"],
  [{ amount: "4 tbsp", served: "thinned" }, "tahini"],
  [{ amount: "200 g", served: "plain" }, "salsa, guacamole, hummus, tzatziki"],
  [
    { amount: "6 tbsp", served: "plain" },
    "aioli, chimichurri, salsa verde, chutney, relish, jam, maple syrup, sweet chilli sauce, tartare sauce, apple sauce",
  ],
  [{ amount: "400 ml", served: "plain" }, "custard, ice cream"],
  [{ amount: "4", served: "plain" }, "naan, pita"],
]);
