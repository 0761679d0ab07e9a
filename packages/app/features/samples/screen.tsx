import { Text } from "@recipe-writer/ui";
import { type ReactElement, useState } from "react";
import { useLibrary } from "../../library";
import { Page } from "../page";
import { listSamples } from "./add-sample";
import { SampleRow } from "./sample-row";

export const SamplesScreen = (): ReactElement => {
  const [samples] = useState(listSamples);
  const { recipes } = useLibrary();

  return (
    <Page title="Samples">
      <Text tone="muted">
        Add one and it's yours to edit. None counts as tested until you have cooked it.
      </Text>
      {samples.map((sample) => (
        <SampleRow
          key={sample.title}
          sample={sample}
          isInLibrary={recipes.some(({ title }) => title === sample.title)}
        />
      ))}
    </Page>
  );
};
