import { Button, Text } from "@recipe-writer/ui";
import { type ReactElement, useState } from "react";

const SHORT_LINES = 4;
/** More than this may not fit in those lines. */
const SHORT_CHARS = 200;

/** A paste's story and notes end up here, so all of it can be read before saving. */
export const DraftSummary = ({ text }: { text: string }): ReactElement | null => {
  const [isOpen, setOpen] = useState(false);
  if (!text) return null;
  const isLong = text.length > SHORT_CHARS || text.split("\n").length > SHORT_LINES;

  return (
    <>
      <Text tone="muted" numberOfLines={isLong && !isOpen ? SHORT_LINES : undefined}>
        {text}
      </Text>
      {isLong && (
        <Button
          label={isOpen ? "Show less" : "Show the whole summary"}
          variant="ghost"
          size="small"
          className="-ml-3 self-start"
          onPress={() => setOpen(!isOpen)}
        />
      )}
    </>
  );
};
