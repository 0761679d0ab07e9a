import { formatIngredient } from "@recipe-writer/core/lines";
import { Failure } from "@recipe-writer/core/protocol";
import {
  classifyLine,
  createSorter,
  type ListedLine,
  SECTION_NAMES,
  type Section,
  type SortedRecipe,
} from "@recipe-writer/core/sorting";
import type { ChatModel, ChatRequest } from "../chat/model";
import { readLines } from "../chat/read-lines";
import { isRefusal } from "../not-food";

/** An ingredient, a tool or a step, and the servings that the reply has given. */
export type Entry = ListedLine & { section: Section; servings?: number };

const LIST_MARKER = /^(?:[-*•] |\d)/;

const listedIn = (sorted: SortedRecipe, section: Section, from: number): ListedLine[] => {
  if (section === "steps") return sorted.steps.slice(from);
  if (section === "tools") return sorted.tools.slice(from).map((text) => ({ text }));
  return sorted.ingredients
    .slice(from)
    .map((item) => ({ text: formatIngredient(item), group: item.group }));
};

/** Sorts the lines that follow `begun`, and gives what each adds. */
const sorterAfter = (begun: string): { take(line: string): Entry[]; end(): Entry[] } => {
  const sorter = createSorter();
  const counts = { ingredients: 0, tools: 0, steps: 0 };
  const newIn = (sorted: SortedRecipe): Entry[] =>
    SECTION_NAMES.flatMap((section) => {
      const added = listedIn(sorted, section, counts[section]);
      counts[section] = sorted[section].length;
      return added.map((line) => ({ ...line, section, servings: sorted.servings }));
    });
  const take = (line: string): Entry[] => {
    sorter.push(`${line}\n`);
    return newIn(sorter.current());
  };
  take(begun);
  return { take, end: () => newIn(sorter.end()) };
};

/**
 * What a reply adds to a recipe, as each line ends, whatever its layout. Chatter is left out.
 * `onStartOver` says that all so far is void, `begun` included.
 */
export async function* readEntries(
  model: ChatModel,
  request: ChatRequest,
  onStartOver: () => void,
): AsyncGenerator<Entry> {
  let sorter = sorterAfter(request.begun ?? "");
  let isResuming = request.begun !== undefined;
  const startOver = (): void => {
    sorter = sorterAfter("");
    onStartOver();
  };
  for await (const line of readLines(model, request, startOver)) {
    if (isRefusal(line)) throw new Failure("not_food");
    if (isResuming) {
      // A hosted model that is asked to go on may say a word first, or start from the top.
      const { heading, servings } = classifyLine(line);
      if (heading === "ingredients" || servings) startOver();
      else if (!heading && !LIST_MARKER.test(line)) continue;
      isResuming = false;
    }
    yield* sorter.take(line);
  }
  yield* sorter.end();
}
