import type { FailureInfo } from "@recipe-writer/core/protocol";
import { SUGGESTION_COUNT, type Suggestion } from "@recipe-writer/core/schemas";
import { match } from "ts-pattern";
import type { IdeasBrief } from "./brief";

/** A card, with what it was an answer to, and its recipe once that is written. */
export type Idea = { card: Suggestion; brief: IdeasBrief; recipeId?: string };

export type Ideas = {
  /** What was asked last. */
  brief: IdeasBrief;
  /** The cards that have come for it. */
  fresh: Idea[];
  /** The cards from before, kept until five new ones have come. */
  earlier: Idea[];
  /** Every title that this brief has had, oldest first. */
  seenTitles: string[];
  isAsking: boolean;
  failure?: FailureInfo;
  /** The cook closed the Library's link to them. */
  isDismissed?: boolean;
};

export type IdeasEvent =
  | { type: "asked"; brief: IdeasBrief }
  | { type: "cardArrived"; card: Suggestion }
  | { type: "answered"; cards: Suggestion[] }
  | { type: "failed"; failure: FailureInfo }
  /** The cook took a card, or left. */
  | { type: "stopped" }
  | { type: "written"; title: string; recipeId: string }
  | { type: "dismissed" };

/** The newest cards first. A title stands once. */
export const allIdeas = ({ fresh, earlier }: Ideas): Idea[] => [
  ...fresh,
  ...earlier.filter(({ card }) => !fresh.some((idea) => idea.card.title === card.title)),
];

const withCards = (ideas: Ideas, cards: Suggestion[]): Ideas => ({
  ...ideas,
  fresh: cards.map((card) => ({ card, brief: ideas.brief })),
  seenTitles: [...new Set([...ideas.seenTitles, ...cards.map(({ title }) => title)])],
});

const withRecipe = (ideas: Idea[], title: string, recipeId: string): Idea[] =>
  ideas.map((idea) => (idea.card.title === title ? { ...idea, recipeId } : idea));

const stop = (ideas: Ideas): Ideas | undefined => {
  const settled = { ...ideas, isAsking: false, failure: undefined };
  if (ideas.fresh.length > 0) return settled;
  // With nothing to show for it, the last brief gives way to the one that has cards.
  const { brief } = ideas.earlier[0] ?? {};
  const fresh = ideas.earlier.filter((idea) => idea.brief === brief);
  const earlier = ideas.earlier.filter((idea) => idea.brief !== brief);
  const seenTitles = brief === ideas.brief ? ideas.seenTitles : fresh.map(({ card }) => card.title);
  return brief && { ...settled, brief, fresh, earlier, seenTitles };
};

/** A round that is cut short never takes away the cards before it. */
export const reduceIdeas = (ideas: Ideas | undefined, event: IdeasEvent): Ideas | undefined => {
  if (event.type === "asked") {
    const { brief } = event;
    return {
      brief,
      fresh: [],
      earlier: ideas ? allIdeas(ideas).slice(0, 2 * SUGGESTION_COUNT) : [],
      seenTitles: ideas?.brief === brief ? ideas.seenTitles : [],
      isAsking: true,
    };
  }
  if (!ideas) return undefined;

  return match<typeof event, Ideas | undefined>(event)
    .with({ type: "cardArrived" }, ({ card }) =>
      withCards(ideas, [...ideas.fresh.map((idea) => idea.card), card]),
    )
    .with({ type: "answered" }, ({ cards }) => ({
      ...withCards(ideas, cards),
      earlier: [],
      isAsking: false,
    }))
    .with({ type: "failed" }, ({ failure }) => ({ ...ideas, isAsking: false, failure }))
    .with({ type: "stopped" }, () => stop(ideas))
    .with({ type: "written" }, ({ title, recipeId }) => ({
      ...ideas,
      fresh: withRecipe(ideas.fresh, title, recipeId),
      earlier: withRecipe(ideas.earlier, title, recipeId),
    }))
    .with({ type: "dismissed" }, () => ({ ...ideas, isDismissed: true }))
    .exhaustive();
};
