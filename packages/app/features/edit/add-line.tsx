import type { ListSection } from "@recipe-writer/core/recipe";
import { Button } from "@recipe-writer/ui";
import { Plus } from "@recipe-writer/ui/icons";
import { type ReactElement, useState } from "react";
import { LINE_KINDS, LineForm } from "./line-form";

type AddLineProps = { section: ListSection; offered: boolean };

export const AddLine = ({ section, offered }: AddLineProps): ReactElement | null => {
  const [isOpen, setOpen] = useState(false);
  if (isOpen) return <LineForm line={{ section }} onClose={() => setOpen(false)} />;
  if (!offered) return null;
  return (
    <Button
      label={`Add ${LINE_KINDS[section].noun}`}
      icon={Plus}
      size="small"
      variant="soft"
      className="my-2"
      onPress={() => setOpen(true)}
    />
  );
};
