import { SECTION_NAMES, type Section } from "@recipe-writer/core/sorting";
import { SkeletonLine } from "@recipe-writer/ui";
import { useAtomValue } from "jotai";
import type { ReactElement, ReactNode } from "react";
import { settingsAtom } from "../../atoms/settings";
import { DraftSection } from "../recipe-lines/draft-section";
import { shownLines } from "../recipe-lines/shown-lines";
import { isBeingWritten, isStuck, type WriteJob } from "./flow/job";
import { isPast } from "./flow/progress";
import { sortSoFar } from "./flow/sorted-lines";
import { FollowingScroller } from "./following-scroller";

const SKELETON_WIDTHS: Record<Section, string[]> = {
  ingredients: ["w-1/2", "w-2/3", "w-2/5", "w-3/5"],
  tools: ["w-1/3", "w-2/5"],
  steps: ["w-full", "w-5/6", "w-11/12"],
};

/** Skeletons only ever trail the lines, so nothing that the cook is reading moves. */
const skeletonsAfter = (section: Section, lineCount: number): ReactNode => {
  const widths = SKELETON_WIDTHS[section];
  return widths
    .slice(Math.min(lineCount, widths.length - 1))
    .map((width) => <SkeletonLine key={width} className={`my-1 ${width}`} />);
};

type WrittenLinesProps = { job: WriteJob; header: ReactNode };

/** The recipe so far, by section, with its newest line kept in view. */
export const WrittenLines = ({ job, header }: WrittenLinesProps): ReactElement => {
  const { sorted, section: reached = "ingredients" } = sortSoFar(job.lines);
  const shown = shownLines(sorted, useAtomValue(settingsAtom).units);
  const isWhole = isPast(job.progress.stage, "steps");
  const isMoreComing = isBeingWritten(job) && !isStuck(job);

  const sections = SECTION_NAMES.map((section) => {
    const lines = shown[section];
    const isDone = isWhole || isPast(reached, section);
    if (isMoreComing && !isDone) {
      return (
        <DraftSection key={section} section={section} lines={lines} writing="awaited">
          {skeletonsAfter(section, lines.length)}
        </DraftSection>
      );
    }
    const writing = isDone ? "done" : undefined;
    return (
      lines.length > 0 && (
        <DraftSection key={section} section={section} lines={lines} writing={writing} />
      )
    );
  });

  const begun = SECTION_NAMES.indexOf(reached) + 1;
  return (
    <FollowingScroller ahead={sections.slice(begun)}>
      {header}
      {sections.slice(0, begun)}
    </FollowingScroller>
  );
};
