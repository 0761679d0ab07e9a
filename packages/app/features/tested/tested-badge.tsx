import { describeBriefly, type TestedState } from "@recipe-writer/core/tested";
import { Badge, Text } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { lookOf } from "./looks";

/** The mark without its day and servings. That there is none is only read out. */
export const TestedBadge = ({ state }: { state: TestedState }): ReactElement => {
  const label = describeBriefly(state);
  if (state.kind === "untested")
    return <Text className="absolute h-px w-px overflow-hidden">{label}</Text>;
  return <Badge label={label} {...lookOf(state)} />;
};
