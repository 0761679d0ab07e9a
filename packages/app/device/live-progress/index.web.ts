import type { LiveProgress } from "./contract";

/** A browser has no lock screen, so progress shows in the tab's title. */
export const liveProgress = {
  start: (title) => {
    const before = document.title;
    let ended = false;
    return {
      update: ({ stage, percent }) => {
        if (!ended) document.title = `${Math.round(percent)}% · ${stage} · ${title}`;
      },
      end: () => {
        if (!ended) document.title = before;
        ended = true;
      },
    };
  },
  endLeftovers: () => undefined,
} satisfies LiveProgress;
