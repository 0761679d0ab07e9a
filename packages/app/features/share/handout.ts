import { formatIngredient } from "@recipe-writer/core/lines";
import { headOfGroup } from "@recipe-writer/core/recipe";
import { otherServingsOf } from "@recipe-writer/core/scaling";
import type { Recipe, UnitSystem } from "@recipe-writer/core/schemas";
import { describeState, testedState } from "@recipe-writer/core/tested";
import { showTemperatures } from "@recipe-writer/core/units";
import type { PALETTES } from "@recipe-writer/ui";
import { pngAddress } from "../icon/png-address";

export type HandoutLine = {
  /** Set on the first line under a sub-heading. */
  group?: string;
  number?: string;
  text: string;
  caution?: string;
};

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

const MARK_TONES = { untested: "muted", tested: "success", changed: "warning" } as const;

/** Paper outlives the year, so dates are worded as if from another one. */
const LONG_AGO = new Date(0);

const sectionsOf = (recipe: Recipe, units: UnitSystem): HandoutSection[] => [
  {
    heading: "Ingredients",
    lines: recipe.ingredients.map((ingredient, place, all) => ({
      group: headOfGroup(all, place),
      text: formatIngredient(ingredient, units),
    })),
  },
  { heading: "Tools", lines: recipe.tools.map((text) => ({ text })) },
  {
    heading: "Steps",
    lines: recipe.steps.map((step, place, all) => {
      const writtenFor = otherServingsOf(step, recipe.servings);
      return {
        group: headOfGroup(all, place),
        number: `${place + 1}.`,
        text: showTemperatures(step.text, units),
        caution:
          writtenFor === undefined
            ? undefined
            : `This step's amounts serve ${writtenFor}. For ${recipe.servings}, go by the ingredients.`,
      };
    }),
  },
];

export const handoutOf = (
  recipe: Recipe,
  units: UnitSystem,
  palette: typeof PALETTES.light,
): Handout => {
  const state = testedState(recipe);
  const tone = MARK_TONES[state.kind];
  return {
    title: recipe.title,
    summary: recipe.summary,
    icon: pngAddress(recipe.iconPng),
    servings: `Serves ${recipe.servings}`,
    // To the next reader, "by the sender" would name this cook, who did not test it.
    mark: describeState(
      state.kind === "untested" ? state : { ...state, bySender: false },
      LONG_AGO,
    ),
    sections: sectionsOf(recipe, units).filter(({ lines }) => lines.length > 0),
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
