import { descriptorNamed, wordForCount } from "../foods";

const BEFORE_A_QUALIFIER = /(?<![a-zà-ž])[a-zà-ž]+(?= (in|of|with|from|on) )/gi;
const LAST_NOUN = /(?<![a-zà-ž])[a-zà-ž]+(?=$| or )/gi;

/** The name as it reads after a count: "leg of lamb" after 1, "legs of lamb" after 2. */
export const nameForCount = (name: string, count: number): string => {
  // The "bone in" of "bone in chicken thighs" only describes.
  const noun = [...name.matchAll(BEFORE_A_QUALIFIER)].find(
    ([word, link]) => !descriptorNamed(`${word} ${link}`.toLowerCase()),
  );
  const head = noun ? name.slice(0, noun.index + noun[0].length) : name;
  const inflected = head.replace(LAST_NOUN, (word, at: number) => {
    const isLast = at + word.length === head.length;
    return !isLast && descriptorNamed(word.toLowerCase()) ? word : wordForCount(word, count);
  });
  return inflected + name.slice(head.length);
};
