/** The sub-heading to show above a line, which only the first line of a group has. */
export const headOfGroup = (
  lines: readonly { group?: string }[],
  place: number,
): string | undefined =>
  lines[place]?.group === lines[place - 1]?.group ? undefined : lines[place]?.group;
