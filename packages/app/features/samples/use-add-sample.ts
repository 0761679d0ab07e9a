import { useLibrary } from "../../library";
import { addSample, listSamples } from "./add-sample";

/** Adds the first sample that is not in the Library yet. */
export const useAddSample = (): (() => Promise<void>) => {
  const { recipes } = useLibrary();
  return async () => {
    const sample = listSamples().find(({ title }) => !recipes.some((own) => own.title === title));
    if (!sample) throw new Error("Every sample is already in your Library");
    await addSample(sample);
  };
};
