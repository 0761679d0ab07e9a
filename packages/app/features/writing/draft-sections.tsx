import { SECTION_NAMES, type Section } from "@recipe-writer/core/sorting";
import { SkeletonLine } from "@recipe-writer/ui";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { settingsAtom } from "../../atoms/settings";
import { DraftSection } from "../recipe/draft-section";
import { shownLines } from "../recipe/shown-lines";
import { readDraft } from "./flow/draft";
import { isBeingWritten, isStuck, type WriteJob } from "./flow/job";
import { isPast } from "./flow/progress";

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

export const DraftSections = ({ job }: { job: WriteJob }): ReactNode => {
  const { sorted, section: reached = "starting" } = readDraft(job.lines);
  const shown = shownLines(sorted, useAtomValue(settingsAtom).units);
  const isWhole = isPast(job.progress.stage, "steps");
  const isMoreComing = isBeingWritten(job) && !isStuck(job);

  return SECTION_NAMES.map((section) => {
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
};
