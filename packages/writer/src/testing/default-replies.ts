import type { PromptKind } from "../prompt";

const field = (question: string, label: string) =>
  new RegExp(`^${label}: (.*)$`, "m").exec(question)?.[1] ?? "";

const STYLES = [
  "Quick",
  "Classic",
  "Rustic",
  "Weeknight",
  "Golden",
  "Easy",
  "Hearty",
  "Simple",
  "Sunday",
  "Homely",
];

const suggestions = (question: string) => {
  const kitchen = field(question, "Kitchen").split(", ").slice(0, 2).join(" and ");
  const dish = field(question, "Wanted") || `${kitchen} skillet`;
  const seen = field(question, "Not these");
  return STYLES.map((style) => `${style} ${dish}`)
    .filter((title) => !seen.includes(title))
    .slice(0, 5)
    .map((title, index) => `${index + 1}. ${title}: Ready in half an hour, in one pan.`)
    .join("\n");
};

/** The recipe that the scripted model writes for a title. It passes every check. */
export const scriptedRecipe = (_title: string) =>
  [
    "Serves 2",
    "Ingredients:",
    "- 200 g rice",
    "- 1 tbsp olive oil",
    "- 4 eggs",
    "- 100 g spinach",
    "- salt, to taste",
    "Tools:",
    "- saucepan",
    "- frying pan",
    "Steps:",
    "1. Put the rice in a saucepan of boiling water and simmer 10 min.",
    "2. Heat the olive oil in a frying pan and cook the eggs and spinach for 5 minutes, until cooked through.",
    "3. Stir in the rice, season with salt and serve.",
  ].join("\n");

export const defaultReply = (kind: PromptKind | "other", question: string) => {
  if (kind === "suggest") return suggestions(question);
  if (kind === "write") return scriptedRecipe(field(question, "Dish"));
  return "OK";
};
