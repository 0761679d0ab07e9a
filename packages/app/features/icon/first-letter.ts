/** Quotes and emoji before it are passed over, unless the title has nothing else. */
export const firstLetter = (title: string): string => {
  const [letter = ""] = title.match(/[\p{L}\p{N}]\p{M}*/u) ?? title;
  return letter.toUpperCase();
};
