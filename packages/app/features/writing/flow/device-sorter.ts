import { findFaults } from "@recipe-writer/core/checks";
import type { NewId, RecipeBody } from "@recipe-writer/core/schemas";
import { buildBody, SECTION_NAMES, type SortedRecipe } from "@recipe-writer/core/sorting";
import type { OnDeviceAi } from "../../../device/on-device-ai/contract";
import { isBeingWritten, type WriteJob } from "./job";
import { type SortedLines, sortSoFar, sortWhole } from "./sorted-lines";

/** How long the system model gets after the last line. */
export const GRACE_MS = 3_000;

type DeviceSorter = {
  /** Hears each state of the job, and hands the model each section that has ended. */
  follow(job: WriteJob | null): void;
  finish(job: WriteJob): Promise<RecipeBody>;
};

/** The system model's sorting of each section, with the rules' wherever it refuses or is late. */
export const createDeviceSorter = (sort: OnDeviceAi["sort"], newId: NewId): DeviceSorter => {
  // Keyed by text, so that a repair sends back only the sections that it changed.
  const answers = new Map<string, Promise<SortedRecipe | undefined>>();
  let asking = new AbortController();

  const ask = (text: string): Promise<SortedRecipe | undefined> => {
    const answer = answers.get(text) ?? sort(text, asking.signal);
    answers.set(text, answer);
    return answer;
  };

  const collect = async (texts: SortedLines["texts"]): Promise<Partial<SortedRecipe>> => {
    const sections: Partial<SortedRecipe> = {};
    const asked = SECTION_NAMES.map(async (name) => {
      const lines = texts[name] && (await ask(texts[name]))?.[name];
      if (lines?.length) Object.assign(sections, { [name]: lines });
    });
    let timer: ReturnType<typeof setTimeout> | undefined;
    const late = new Promise((resolve) => {
      timer = setTimeout(resolve, GRACE_MS);
    });
    await Promise.race([Promise.all(asked), late]);
    clearTimeout(timer);
    return { ...sections };
  };

  return {
    follow: (job) => {
      if (job && isBeingWritten(job)) {
        const { texts, section } = sortSoFar(job.lines);
        for (const name of SECTION_NAMES) if (name !== section && texts[name]) ask(texts[name]);
      } else if (job?.status.kind !== "sorting") {
        asking.abort();
        asking = new AbortController();
        answers.clear();
      }
    },

    finish: async ({ lines, request }) => {
      const { texts } = sortSoFar(lines);
      const whole = { ...sortWhole(lines), title: request.title, summary: request.description };
      const byRules = buildBody(whole, request, newId);
      const sections = await collect(texts);
      if (Object.keys(sections).length === 0) return byRules;

      const byModel = buildBody({ ...whole, ...sections }, request, newId);
      // The writer's checks passed the rules' reading, so the model's must hold up as well.
      return findFaults(byModel, {}).length > findFaults(byRules, {}).length ? byRules : byModel;
    },
  };
};
