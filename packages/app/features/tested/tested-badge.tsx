import { describeState, type TestedState } from "@recipe-writer/core/tested";
import { Badge } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { lookOf } from "./looks";

/** The mark in few words, for the Library. */
export const TestedBadge = ({ state }: { state: TestedState }): ReactElement | null =>
  state.kind === "untested" ? null : (
    <Badge
      label={describeState({ ...state, at: undefined, servings: undefined })}
      {...lookOf(state)}
    />
  );
