import type { TestedState } from "@recipe-writer/core/tested";
import type { Glyph, GroundTone } from "@recipe-writer/ui";
import { BadgeCheck, CircleDashed, History, UserCheck } from "@recipe-writer/ui/icons";

/** Green is kept for what this cook made, exactly as it stands. */
export const lookOf = (state: TestedState): { tone: GroundTone; icon: Glyph } => {
  if (state.kind === "untested") return { tone: "muted", icon: CircleDashed };
  if (state.kind === "changed") return { tone: "warning", icon: History };
  return state.bySender
    ? { tone: "accent", icon: UserCheck }
    : { tone: "success", icon: BadgeCheck };
};
