import { descriptorNamed, wordForCount } from "../foods";

/** The noun stands before these, but "bone in chicken thighs" opens with an adjective. */
const QUALIFIER = /(?<!\bbone|\bshell)(?= (?:in|of|with|from|on) )/i;
const LAST_NOUN = /(?<![a-zà-ž])[a-zà-ž]+(?=$| or )/gi;

/** The name as it reads after a count: "leg of lamb" after 1, "legs of lamb" after 2. */
export const nameForCount = (name: string, count: number): string => {
  const [head = name, ...tail] = name.split(QUALIFIER);
  const inflected = head.replace(LAST_NOUN, (word, at: number) => {
    const isLast = at + word.length === head.length;
    return !isLast && descriptorNamed(word.toLowerCase()) ? word : wordForCount(word, count);
  });
  return inflected + tail.join("");
};
