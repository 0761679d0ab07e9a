import { headOfGroup, type ListSection } from "@recipe-writer/core/recipe";
import { Card, Text } from "@recipe-writer/ui";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { AddLine } from "../edit/add-line";
import { EditableLine } from "../edit/editable-line";

type SectionProps = {
  heading: string;
  section: ListSection;
  editing: boolean;
  lines: { key: string; group?: string; content: ReactNode }[];
};

export const Section = ({ heading, section, editing, lines }: SectionProps): ReactElement => (
  <Card className="gap-0 pb-2">
    <Text variant="heading" className="pb-1">
      {heading}
    </Text>
    {lines.map(({ key, group, content }, place) => (
      <Fragment key={key}>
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
      </Fragment>
    ))}
    <AddLine section={section} offered={editing || lines.length === 0} />
  </Card>
);
