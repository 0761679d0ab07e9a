import type { Row } from "./rows";

export type Section = "ingredients" | "short" | "tools" | "kitchen";

/** The sections that hold something to buy, in the order shown. */
export const OPEN_SECTIONS = [
  { section: "ingredients", heading: undefined },
  { section: "short", heading: "Running short" },
  { section: "tools", heading: "Tools" },
] as const;

export const sectionOf = ({ status, kind }: Row): Section => {
  if (status === "have") return "kitchen";
  if (status === "short") return "short";
  return kind === "tool" ? "tools" : "ingredients";
};
