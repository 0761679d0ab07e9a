import { Text } from "@recipe-writer/ui";
import type { ReactElement } from "react";

export const StepNumber = ({ place }: { place: number }): ReactElement => (
  <Text variant="label" tone="accent" className="min-w-5">
    {place + 1}
  </Text>
);
