import type { ListSection } from "@recipe-writer/core/recipe";
import { Card, Deferred, Text, useAfterPaint } from "@recipe-writer/ui";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { AddLine } from "../edit/add-line";
import { EditableLine } from "../edit/editable-line";
import { SECTION_HEADINGS } from "../recipe-lines/shown-lines";

/** Drawn in the frame that answers the tap. The rest follow in the next. */
const FIRST_ROWS = 6;

export type SectionRow = { key: string; heading?: string; content?: ReactNode };

type SectionProps = {
  section: ListSection;
  editing: boolean;
  rows: SectionRow[];
  /** Stands beside the section's name. */
  aside?: ReactNode;
};

export const Section = ({ section, editing, rows, aside }: SectionProps): ReactElement => {
  const drawn = useAfterPaint() ? rows : rows.slice(0, FIRST_ROWS);
  return (
    <Card className="gap-0 px-3 pt-1 pb-1">
      <View className="-mr-2 min-h-11 flex-row flex-wrap content-center items-center">
        <Text variant="heading">{SECTION_HEADINGS[section]}</Text>
        {aside}
      </View>
      {drawn.map(({ key, heading, content }, place) => (
        <Deferred key={key} when={place >= FIRST_ROWS}>
          <EditableLine
            line={{ section, key }}
            editing={editing}
            isHeading={heading !== undefined}
            className={content && rows[place + 1] ? "border-border border-b py-2.5" : "py-2.5"}
          >
            {content ?? (
              <Text
                role={editing ? undefined : "heading"}
                aria-level={editing ? undefined : 3}
                variant="label"
                tone="accent"
                className="-mb-2 flex-1"
              >
                {heading}
              </Text>
            )}
          </EditableLine>
        </Deferred>
      ))}
      <AddLine section={section} offered={editing || !rows.some(({ content }) => content)} />
    </Card>
  );
};
