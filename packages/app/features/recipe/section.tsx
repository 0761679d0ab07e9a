import { headOfGroup, type ListSection } from "@recipe-writer/core/recipe";
import { Card, Deferred, Text } from "@recipe-writer/ui";
import type { ReactElement, ReactNode } from "react";
import { AddLine } from "../edit/add-line";
import { EditableLine } from "../edit/editable-line";
import { SECTION_HEADINGS } from "./shown-lines";

/** As many as a phone shows under the recipe's header. */
const LINES_IN_SIGHT = 6;

type SectionProps = {
  section: ListSection;
  editing: boolean;
  lines: { key: string; group?: string; content: ReactNode }[];
};

export const Section = ({ section, editing, lines }: SectionProps): ReactElement => (
  <Card className="gap-0 pb-2">
    <Text variant="heading" className="pb-1">
      {SECTION_HEADINGS[section]}
    </Text>
    {lines.map(({ key, group, content }, place) => (
      <Deferred key={key} when={place >= LINES_IN_SIGHT}>
        {headOfGroup(lines, place) ? (
          <Text variant="small" tone="accent" className="pt-3 font-semibold">
            {group}
          </Text>
        ) : null}
        <EditableLine
          line={{ section, key }}
          editing={editing}
          className={place < lines.length - 1 ? "border-border border-b py-2.5" : "py-2.5"}
        >
          {content}
        </EditableLine>
      </Deferred>
    ))}
    <AddLine section={section} offered={editing || lines.length === 0} />
  </Card>
);
