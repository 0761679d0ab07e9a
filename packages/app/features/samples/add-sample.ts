import { drawIcon, garnishesOf } from "@recipe-writer/core/icon";
import { SAMPLES, sampleBody } from "@recipe-writer/core/samples";
import type { Recipe, RecipeBody } from "@recipe-writer/core/schemas";
import { randomUUID } from "expo-crypto";
import { svgToPng } from "../../device/rasterise";
import { addRecipe, updateRecipe } from "../../library";

export const listSamples = (): RecipeBody[] => SAMPLES.map((text) => sampleBody(text, randomUUID));

/** Drawn on the device, so that a first recipe needs no network and uses no quota. */
export const drawSampleIcon = (sample: RecipeBody): Promise<string> =>
  svgToPng(drawIcon({ title: sample.title, garnishes: garnishesOf(sample) }));

export const addSample = async (sample: RecipeBody): Promise<Recipe> => {
  const recipe = await addRecipe(sample, { source: "sample" });
  // The recipe is saved either way, and its screen offers to draw a missing icon.
  return drawSampleIcon(sample)
    .then((iconPng) => updateRecipe(recipe.id, { type: "iconDrawn", iconPng }))
    .catch(() => recipe);
};
