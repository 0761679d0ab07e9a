import type { LiveProgress } from "./contract";
import { showOn } from "./show-on";

const appTitle = document.title;

/** A browser has no lock screen, so progress shows in the tab's title. */
export const liveProgress = {
  start: (title) =>
    showOn({
      update: ({ stage, percent }) => {
        document.title = `${percent}% · ${stage} · ${title}`;
      },
      end: () => {
        document.title = appTitle;
      },
    }),
  endLeftovers: () => undefined,
} satisfies LiveProgress;
