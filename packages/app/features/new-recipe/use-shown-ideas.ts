import { useLibrary } from "../../library";
import { allIdeas, type Idea, type Ideas } from "../ideas/reduce-ideas";
import { useInventory } from "../inventory/use-inventory";
import { type CardFoods, cardFoods } from "./card-foods";

export type ShownIdea = {
  idea: Idea;
  foods: CardFoods;
  /** It is the first of an earlier round's cards, which go under a heading. */
  opensEarlier: boolean;
};

/** The cards to show, held against the kitchen and the Library as they are now. */
export const useShownIdeas = (ideas: Ideas): ShownIdea[] => {
  const kitchen = new Set(useInventory().map(({ normName }) => normName));
  const { recipes } = useLibrary();
  // A card whose recipe was deleted can be written again.
  const isKept = ({ recipeId }: Idea): boolean =>
    recipeId === undefined || recipes.some(({ id }) => id === recipeId);

  const { fresh, isAsking } = ideas;
  return (isAsking ? fresh : allIdeas(ideas)).map((idea, at, all) => ({
    opensEarlier: at === fresh.length || (at > fresh.length && idea.brief !== all[at - 1]?.brief),
    idea: isKept(idea) ? idea : { ...idea, recipeId: undefined },
    foods: cardFoods(idea.card, kitchen),
  }));
};
