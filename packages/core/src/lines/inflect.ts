import pluralize from "pluralize";
import { atStart } from "./draft";
import { ADJECTIVE } from "./words";

const QUALIFIER = /(?= (?:in|of|with|from) )/;
const LAST_NOUN = /(?<![a-zà-ž])[a-zà-ž]+(?=$| or )/gi;
const DESCRIBES = atStart(`${ADJECTIVE}$`);

/** Kitchen words that the library's general rules get wrong, as [one, several]. */
const IRREGULAR = [
  ["chilli", "chillies"],
  ["chili", "chilies"],
  ["brioche", "brioches"],
  ["quiche", "quiches"],
  ["pita", "pitas"],
];

const inflect = (noun: string, isPlural: boolean): string => {
  const form = IRREGULAR.find((forms) => forms.includes(noun.toLowerCase()))?.[isPlural ? 1 : 0];
  return form ? noun.charAt(0) + form.slice(1) : pluralize(noun, isPlural ? 2 : 1);
};

/** The name as it reads after a count: "leg of lamb" after 1, "legs of lamb" after 2. */
export const nameForCount = (name: string, count: number): string => {
  const [head = name, ...tail] = name.split(QUALIFIER);
  const inflected = head.replace(LAST_NOUN, (word, at: number) => {
    const isLast = at + word.length === head.length;
    return !isLast && DESCRIBES.test(word) ? word : inflect(word, count > 1);
  });
  return inflected + tail.join("");
};
