import { stepAtServings } from "@recipe-writer/core/scaling";
import type { Recipe, UnitSystem } from "@recipe-writer/core/schemas";
import { type ListedLine, SECTION_NAMES } from "@recipe-writer/core/sorting";
import { describeState, standingOf, testedState } from "@recipe-writer/core/tested";
import type { PALETTES } from "@recipe-writer/ui";
import { pngAddress } from "../icon/png-address";
import { SECTION_HEADINGS, shownLines } from "../recipe-lines/shown-lines";
import { STANDING_TONES } from "../tested/looks";

export type HandoutLine = ListedLine & { number?: string };

export type HandoutSection = { heading: string; lines: HandoutLine[] };

export type HandoutColours = Record<
  "page" | "text" | "muted" | "accent" | "rule" | "markGround" | "markText",
  string
>;

/** A recipe as someone without the app reads it. The PDF and the image both show exactly this. */
export type Handout = {
  title: string;
  summary: string;
  icon?: string;
  servings: string;
  mark: string;
  sections: HandoutSection[];
  source?: string;
  colours: HandoutColours;
};

/** Paper outlives the year, so dates are worded as if from another one. */
const LONG_AGO = new Date(0);

/** To the next reader, "by the sender" would name this cook, who did not test it. */
export const sharedMark = (recipe: Recipe): string => {
  const state = testedState(recipe);
  return describeState(state.kind === "untested" ? state : { ...state, bySender: false }, LONG_AGO);
};

const sectionsOf = (recipe: Recipe, units: UnitSystem): HandoutSection[] => {
  const scaledSteps = recipe.steps.map((step) => stepAtServings(step, recipe));
  const shown = shownLines({ ...recipe, steps: scaledSteps }, units);
  const steps = shown.steps.map((line, place) => ({
    ...line,
    number: `${place + 1}.`,
  }));
  return SECTION_NAMES.map((section) => ({
    heading: SECTION_HEADINGS[section],
    lines: { ...shown, steps }[section],
  })).filter(({ lines }) => lines.length > 0);
};

export const handoutOf = (
  recipe: Recipe,
  units: UnitSystem,
  palette: typeof PALETTES.light,
): Handout => {
  const tone = STANDING_TONES[standingOf(testedState(recipe))];
  return {
    title: recipe.title,
    summary: recipe.summary,
    icon: pngAddress(recipe.iconPng),
    servings: `Serves ${recipe.servings}`,
    mark: sharedMark(recipe),
    sections: sectionsOf(recipe, units),
    source: recipe.sourceUrl && `From ${recipe.sourceUrl}`,
    colours: {
      page: palette.background,
      text: palette.foreground,
      muted: palette["muted-foreground"],
      accent: palette["accent-foreground"],
      rule: palette.border,
      markGround: palette[tone],
      markText: palette[`${tone}-foreground`],
    },
  };
};
